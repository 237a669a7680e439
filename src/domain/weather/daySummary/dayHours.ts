import { Body, Equator, Horizon } from 'astronomy-engine';

import type { Place } from '../../place/place';
import { createObserver } from '../../sky/positions';
import { addDays, getInstant, getLocalHour, type IsoDate } from '../../time';
import { getWeatherCondition, type WeatherCondition } from '../conditions';
import type { HourlyWeather } from '../forecast';
import { countMatches } from '../statistics';

export interface DayHour extends HourlyWeather {
  condition: WeatherCondition;
  localHour: number;
  sunAltitudeDeg: number;
}

/** Local hours; the end is exclusive. */
export type Period = readonly [startHour: number, endHour: number];

export const OVERNIGHT: Period = [0, 6];
export const EARLY_MORNING: Period = [4, 10];
export const MORNING: Period = [6, 11];
export const DAYTIME: Period = [8, 20];
export const AFTERNOON: Period = [13, 18];
export const AFTER_MIDDAY: Period = [12, 24];

/** Returns the entries of `hourly` whose local date at `place` is `date`. */
export function getDayHours(hourly: HourlyWeather[], date: IsoDate, place: Place): DayHour[] {
  const startTime = getInstant(date, 0, place.timezone);
  const endTime = getInstant(addDays(date, 1), 0, place.timezone);
  const observer = createObserver(place);
  // The Sun stays within 0.5° of its midday position among the stars, so it is computed once.
  const { ra, dec } = Equator(Body.Sun, new Date((startTime + endTime) / 2), observer, true, true);

  return hourly
    .filter(({ time }) => startTime <= time && time < endTime)
    .map((hour) => ({
      ...hour,
      condition: getWeatherCondition(hour.code),
      localHour: getLocalHour(hour.time, place.timezone),
      sunAltitudeDeg: Horizon(new Date(hour.time), observer, ra, dec, 'normal').altitude,
    }));
}

export function isInPeriod({ localHour }: DayHour, [startHour, endHour]: Period): boolean {
  return startHour <= localHour && localHour < endHour;
}

export function selectPeriod(hours: DayHour[], period: Period): DayHour[] {
  return hours.filter((hour) => isInPeriod(hour, period));
}

export function selectDaylight(hours: DayHour[]): DayHour[] {
  return hours.filter(({ sunAltitudeDeg }) => sunAltitudeDeg > 0);
}

/** An hour is unknown if its weather code is unknown or `predicate` returns `undefined`. */
export function countHours(
  hours: DayHour[],
  predicate: (hour: DayHour) => boolean | undefined,
): number | undefined {
  return countMatches(
    hours.map((hour) => (hour.condition === 'unknown' ? undefined : predicate(hour))),
  );
}
