import { clamp } from '../numeric';
import { HOUR_MS } from '../time';
import { getMidpoint, type Interval } from './intervals';
import { findDarkIntervals } from './nightViewing';
import type { SkyDay } from './skyDay';
import { CIVIL_TWILIGHT_ALTITUDE_DEG } from './sunAltitudes';

const MIN_DARK_DURATION_MS = 2 * HOUR_MS;

/** Where dawn is late or absent, the morning begins this long after solar midnight. */
const MAX_MORNING_DELAY_MS = 6 * HOUR_MS;

/** The evening ends at 22:00 or two hours after dusk, whichever is later, and by solar midnight. */
export function getEvening(day: SkyDay): Interval {
  const midnight = getMidpoint(day.night);
  const dusk = findDarkIntervals(day, CIVIL_TWILIGHT_ALTITUDE_DEG).at(0)?.start ?? midnight;
  const end = Math.min(midnight, Math.max(day.eveningEnd, dusk + MIN_DARK_DURATION_MS));
  return { start: day.night.start, end };
}

/** The morning begins two hours before dawn, and not before solar midnight. */
export function getMorning(day: SkyDay): Interval {
  const midnight = getMidpoint(day.night);
  const dawn = findDarkIntervals(day, CIVIL_TWILIGHT_ALTITUDE_DEG).at(-1)?.end ?? midnight;
  const start = clamp(dawn - MIN_DARK_DURATION_MS, midnight, midnight + MAX_MORNING_DELAY_MS);
  return { start, end: day.night.end };
}
