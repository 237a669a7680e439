import type { Coordinates, Place } from '../place/place';
import { computeSunPath } from '../sky/daylight';
import { getSunPosition } from '../sky/positions';
import { DAY_MS, getLocalDate, HOUR_MS, type EpochMs, type IsoDate } from '../time';
import type { DailyWeather, Forecast, HourlyWeather } from './forecast';

/** The apparent altitude of the Sun's center when its upper limb touches the horizon. */
const MIN_DAYLIGHT_ALTITUDE_DEG = -0.27;

/** Providers model refraction differently, so their polar periods can start a day or two earlier. */
const POLAR_TOLERANCE_MS = 2 * HOUR_MS;

export const SUN_EVENT_KINDS = ['sunrise', 'sunset'] as const;

export type PolarPeriod = 'polarDay' | 'polarNight';

export type SunStatus =
  { kind: (typeof SUN_EVENT_KINDS)[number]; time: EpochMs } | { kind: PolarPeriod | 'unknown' };

export function isDaylightAltitude(sunAltitudeDeg: number): boolean {
  return sunAltitudeDeg > MIN_DAYLIGHT_ALTITUDE_DEG;
}

export function isDaylight(place: Coordinates, time: EpochMs): boolean {
  return isDaylightAltitude(getSunPosition(place, time).altitudeDeg);
}

/** Returns the entries of `hours`, all on `date`, at whose midpoint the Sun is up. */
export function selectDaylightHours(
  hours: HourlyWeather[],
  date: IsoDate,
  place: Place,
): HourlyWeather[] {
  const { transitAt, dayLengthMs } = computeSunPath(place, date);
  return hours.filter(({ time }) => Math.abs(time + HOUR_MS / 2 - transitAt) < dayLengthMs / 2);
}

/** Returns `null` if `day` has a sunrise or sunset, or if the provider only omitted them. */
export function getPolarPeriod(day: DailyWeather, place: Place): PolarPeriod | null {
  if (day.sunrise !== undefined || day.sunset !== undefined) return null;
  const { dayLengthMs } = computeSunPath(place, day.date);
  if (dayLengthMs <= POLAR_TOLERANCE_MS) return 'polarNight';
  return dayLengthMs >= DAY_MS - POLAR_TOLERANCE_MS ? 'polarDay' : null;
}

export function hasDaylight(day: DailyWeather, place: Place): boolean {
  return getPolarPeriod(day, place) !== 'polarNight';
}

/** Returns the next sunrise or sunset within 24 hours of `now`, or the reason why there is none. */
export function getSunStatus({ daily }: Forecast, place: Place, now: EpochMs): SunStatus {
  const nextEvent = daily
    .flatMap((day) => SUN_EVENT_KINDS.map((kind) => ({ kind, time: day[kind] ?? Infinity })))
    .filter(({ time }) => now <= time && time < now + DAY_MS)
    .sort((first, second) => first.time - second.time)
    .at(0);
  if (nextEvent) return nextEvent;

  // After the last sunset or sunrise of a season, only the next date is polar.
  const dates = [now, now + DAY_MS].map((time) => getLocalDate(time, place.timezone));
  const polarPeriod = daily
    .filter(({ date }) => dates.includes(date))
    .map((day) => getPolarPeriod(day, place))
    .find((period) => period !== null);
  return { kind: polarPeriod ?? 'unknown' };
}
