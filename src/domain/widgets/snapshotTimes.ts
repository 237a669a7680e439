import { getHourStart, HOUR_MS, type EpochMs } from '../time';

/** Long enough that one launch a day keeps the widgets current without any background run. */
const TIMELINE_HOUR_COUNT = 36;

/** At this age, a timeline or the forecast in it is out of date. */
export const MAX_WIDGET_AGE_MS = TIMELINE_HOUR_COUNT * HOUR_MS;

/** Returns `now` and the start of each later hour before `getTimelineEnd`. */
export function listSnapshotTimes(now: EpochMs, timezone: string): EpochMs[] {
  const hourStart = getHourStart(now, timezone);
  return Array.from({ length: TIMELINE_HOUR_COUNT }, (_, hourIndex) =>
    Math.max(now, hourStart + hourIndex * HOUR_MS),
  );
}

/** Returns the instant from which a timeline built at `now` is out of date. */
export function getTimelineEnd(now: EpochMs, timezone: string): EpochMs {
  return getHourStart(now, timezone) + MAX_WIDGET_AGE_MS;
}
