import { DateTime, IANAZone } from 'luxon';

import { memoize } from '../memoize';

/** Milliseconds since 1970-01-01T00:00Z. */
export type EpochMs = number;

/** A calendar date as `YYYY-MM-DD`. Values compare chronologically as strings. */
export type IsoDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Luxon calls `Intl` for every offset, which is slow on Hermes. This zone caches it per UTC day. */
class CachedZone extends IANAZone {
  private readonly offsetsByDayIndex = new Map<number, number>();

  private getOffsetAtDayStart(dayIndex: number): number {
    const offset = this.offsetsByDayIndex.get(dayIndex) ?? super.offset(dayIndex * DAY_MS);
    this.offsetsByDayIndex.set(dayIndex, offset);
    return offset;
  }

  override offset(time: EpochMs): number {
    const dayIndex = Math.floor(time / DAY_MS);
    const offset = this.getOffsetAtDayStart(dayIndex);
    return offset === this.getOffsetAtDayStart(dayIndex + 1) ? offset : super.offset(time);
  }
}

const getZone = memoize((timezone: string) => new CachedZone(timezone));

export function isValidTimezone(timezone: string): boolean {
  return getZone(timezone).isValid;
}

export function getUtcOffsetMs(time: EpochMs, timezone: string): number {
  return getZone(timezone).offset(time) * MINUTE_MS;
}

export function getUtcDate(time: EpochMs): IsoDate {
  return new Date(time).toISOString().slice(0, 10);
}

export function getLocalDate(time: EpochMs, timezone: string): IsoDate {
  return getUtcDate(time + getUtcOffsetMs(time, timezone));
}

/** Returns the wall-clock time of day in hours: 16:30 is 16.5. */
export function getLocalHour(time: EpochMs, timezone: string): number {
  const localTime = time + getUtcOffsetMs(time, timezone);
  return (localTime - Math.floor(localTime / DAY_MS) * DAY_MS) / HOUR_MS;
}

/** Returns the instant at which clocks in `timezone` show the integer `hour` on `date`. */
export function getInstant(date: IsoDate, hour: number, timezone: string): EpochMs {
  const [year, month, day] = date.split('-').map(Number);
  return DateTime.fromObject({ year, month, day, hour }, { zone: getZone(timezone) }).toMillis();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns `endDate` minus `startDate` in days. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 for January to 12 for December. */
export function getMonth(date: IsoDate): number {
  return Number(date.slice(5, 7));
}

/** Returns the start of the hour on the clocks of `timezone`, whose offset can be fractional. */
export function getHourStart(time: EpochMs, timezone: string): EpochMs {
  return time - ((time + getUtcOffsetMs(time, timezone)) % HOUR_MS);
}

export function listDatesFrom(startDate: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex));
}
