import { SearchRiseSet, type Body } from 'astronomy-engine';

import { clamp } from '../numeric';
import type { Coordinates } from '../place/place';
import { DAY_MS, type EpochMs } from '../time';
import { createApparentTrack, TRACK_TOLERANCE_DEG } from './altitudeTrack';
import { findIntervals, includesTime, type Interval } from './intervals';
import type { Viewing } from './nightViewing';
import { createObserver } from './positions';
import type { SkyDay } from './skyDay';

export const HORIZON_CROSSING_SIGNS = { rise: 1, set: -1 };

export type HorizonCrossing = keyof typeof HORIZON_CROSSING_SIGNS;

/** Returns the first instant in the interval at which the upper limb of `body` rises or sets. */
export function findHorizonCrossing(
  body: Body,
  crossing: HorizonCrossing,
  place: Coordinates,
  { start, end }: Interval,
): EpochMs | undefined {
  if (start === end) return undefined;
  const sign = HORIZON_CROSSING_SIGNS[crossing];
  const limitDays = (end - start) / DAY_MS;
  return SearchRiseSet(
    body,
    createObserver(place),
    sign,
    new Date(start),
    limitDays,
  )?.date.getTime();
}

/**
 * Clips `phase` to the rise and set of `body`, however bright the sky is. The peak is the instant
 * nearest to `idealTime` at which the center of `body` is above the horizon.
 */
export function findHorizonViewing(
  day: SkyDay,
  body: Body,
  phase: Interval,
  idealTime: EpochMs,
): Viewing | undefined {
  const getAltitudeDeg = createApparentTrack(day, body, phase);
  const nearest = findIntervals(phase, (time) => getAltitudeDeg(time) > TRACK_TOLERANCE_DEG)
    .map((window) => ({ ...window, peak: clamp(idealTime, window.start, window.end) }))
    .sort((first, second) => Math.abs(first.peak - idealTime) - Math.abs(second.peak - idealTime))
    .at(0);
  if (!nearest) return undefined;

  const before = { start: phase.start, end: nearest.start };
  const after = { start: nearest.end, end: phase.end };
  const start = findHorizonCrossing(body, 'rise', day.place, before) ?? phase.start;
  const end = findHorizonCrossing(body, 'set', day.place, after) ?? phase.end;
  const hasEveningTime = includesTime({ start: nearest.start, end: nearest.peak }, day.eveningEnd);
  return { start, peak: nearest.peak, end, eveningAt: hasEveningTime ? day.eveningEnd : undefined };
}
