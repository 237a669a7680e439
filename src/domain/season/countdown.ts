import { DAY_MS, getInstant, HOUR_MS, MINUTE_MS, type EpochMs, type IsoDate } from '../time';

export interface Countdown {
  days: number;
  hours: number;
  minutes: number;
}

/**
 * Returns the time from `now` to 00:00 on `startDate` in `timezone`, rounded up to whole minutes,
 * or `null` from that instant on.
 */
export function getCountdown(startDate: IsoDate, now: EpochMs, timezone: string): Countdown | null {
  const remainingMs = Math.ceil((getInstant(startDate, 0, timezone) - now) / MINUTE_MS) * MINUTE_MS;
  if (remainingMs <= 0) return null;
  return {
    days: Math.floor(remainingMs / DAY_MS),
    hours: Math.floor((remainingMs % DAY_MS) / HOUR_MS),
    minutes: (remainingMs % HOUR_MS) / MINUTE_MS,
  };
}
