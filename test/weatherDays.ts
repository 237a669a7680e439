import { findMatchingCards } from '@/domain/cards/catalogue';
import type { Place } from '@/domain/place/place';
import { getLocalHour, type IsoDate } from '@/domain/time';
import type { DailyWeather, HourlyWeather } from '@/domain/weather/forecast';
import { summarizeWeatherDay } from '@/domain/weather/summarizeWeatherDay';

import { buildForecastDay } from '../dev/weather/assembleForecast';
import { BERLIN } from './builders';

/** Values for the local hours from `from` up to `to`; by default for the whole day. */
export type HourOverrides = Partial<HourlyWeather> & { from?: number; to?: number };

interface DayOptions {
  place?: Place;
  date?: IsoDate;
  daily?: Partial<DailyWeather>;
}

const OVERCAST_HOUR = {
  temp: 10,
  dewPoint: 5,
  humidity: 70,
  code: 3,
  cloudCover: 100,
  windKmh: 12,
  precipMm: 0,
};

/** Summarises a mild, dry, overcast day after applying `overrides` in order. */
export function summarizeDay(overrides: HourOverrides[], options: DayOptions = {}) {
  const { place = BERLIN, date = '2027-03-20' } = options;
  const { hourly, daily } = buildForecastDay(place, date, (time) => {
    const hour = getLocalHour(time, place.timezone);
    const matching = overrides.filter(({ from = 0, to = 24 }) => from <= hour && hour < to);
    return Object.assign({ time }, OVERCAST_HOUR, ...matching);
  });
  const forecast = { current: hourly[0], hourly, daily: [{ ...daily, ...options.daily }] };
  return summarizeWeatherDay(forecast, date, place);
}

/** Returns the id of the weather card that the day awards. */
export function findAwardedCardId(overrides: HourOverrides[], options?: DayOptions) {
  return findMatchingCards('weather', summarizeDay(overrides, options) ?? {}).at(0)?.id;
}
