import { Body, SearchRiseSet } from 'astronomy-engine';

import type { Coordinates } from '@/domain/place/place';
import { createObserver } from '@/domain/sky/positions';
import {
  addDays,
  getInstant,
  getLocalDate,
  HOUR_MS,
  listDatesFrom,
  type EpochMs,
  type IsoDate,
} from '@/domain/time';
import {
  FORECAST_DAY_COUNT,
  type DailyWeather,
  type Forecast,
  type HourlyWeather,
} from '@/domain/weather/forecast';
import { getMax } from '@/domain/weather/statistics';

import { deriveDailyCode } from './deriveDailyCode';

export interface Site extends Coordinates {
  timezone: string;
}

export interface ForecastDay {
  hourly: HourlyWeather[];
  daily: DailyWeather;
}

const RISE_DIRECTION = 1;
const SET_DIRECTION = -1;

/** Returns the start of each hour of `date`; there are 23 or 25 when the clocks change. */
export function listHourTimes(date: IsoDate, timezone: string): EpochMs[] {
  const startTime = getInstant(date, 0, timezone);
  const hourCount = (getInstant(addDays(date, 1), 0, timezone) - startTime) / HOUR_MS;
  return Array.from({ length: hourCount }, (_, index) => startTime + index * HOUR_MS);
}

/** Searches the 24 hours from `startTime`; `undefined` during polar day and polar night. */
function findSunCrossing(site: Site, direction: number, startTime: EpochMs): EpochMs | undefined {
  const observer = createObserver(site);
  return SearchRiseSet(Body.Sun, observer, direction, new Date(startTime), 1)?.date.getTime();
}

/** Samples `getHourWeather` for each hour of `date` and derives the daily entry from the hours. */
export function buildForecastDay(
  site: Site,
  date: IsoDate,
  getHourWeather: (time: EpochMs) => HourlyWeather,
): ForecastDay {
  const hourly = listHourTimes(date, site.timezone).map((time) => getHourWeather(time));
  const temps = hourly.map(({ temp }) => temp);
  const sunrise = findSunCrossing(site, RISE_DIRECTION, hourly[0].time);
  return {
    hourly,
    daily: {
      date,
      min: Math.min(...temps),
      max: Math.max(...temps),
      code: deriveDailyCode(hourly, site.timezone),
      precipProb: getMax(hourly.map(({ precipProb }) => precipProb)),
      sunrise,
      sunset: findSunCrossing(site, SET_DIRECTION, sunrise ?? hourly[0].time),
    },
  };
}

/** Joins `FORECAST_DAY_COUNT` days from the local date of `now`; `current` is the hour of `now`. */
export function assembleForecast(
  now: EpochMs,
  timezone: string,
  getDay: (date: IsoDate) => ForecastDay,
): Forecast {
  const today = getLocalDate(now, timezone);
  const days = listDatesFrom(today, FORECAST_DAY_COUNT).map((date) => getDay(date));
  const [currentHour] = days[0].hourly.filter(({ time }) => time <= now).slice(-1);
  const { temp, feelsLike, code, windKmh, gustKmh, humidity, dewPoint, cloudCover } = currentHour;
  return {
    current: { temp, feelsLike, code, windKmh, gustKmh, humidity, dewPoint, cloudCover },
    hourly: days.flatMap((day) => day.hourly),
    daily: days.map((day) => day.daily),
  };
}
