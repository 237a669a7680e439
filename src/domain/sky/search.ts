import { MakeTime, Search } from 'astronomy-engine';

import { wrapDegrees } from '../numeric';
import { DAY_MS, MINUTE_MS, type EpochMs } from '../time';
import type { Interval, TimeFunction } from './intervals';

/** Halves the number of positions that a search for a phase of the Moon needs, compared to 1 s. */
const COARSE_TOLERANCE_SECONDS = 20;

/** Returns the zero of `getValue` if its sign differs at `start` and `end`. */
export function findZeroCrossing(
  getValue: TimeFunction,
  { start, end }: Interval,
  toleranceSeconds = 1,
): EpochMs | undefined {
  const isNegativeAtStart = getValue(start) < 0;
  const isNegativeAtEnd = getValue(end) < 0;
  if (isNegativeAtStart === isNegativeAtEnd) return undefined;

  // `Search` finds ascending zeros only.
  const sign = isNegativeAtStart ? 1 : -1;
  return Search(
    ({ date }) => sign * getValue(date.getTime()),
    MakeTime(new Date(start)),
    MakeTime(new Date(end)),
    { dt_tolerance_seconds: toleranceSeconds },
  )?.date.getTime();
}

/** Returns the instant at which an angle that changes by less than 90° in `interval` is 0°. */
export function findAngleCrossing(
  getAngleDeg: TimeFunction,
  interval: Interval,
): EpochMs | undefined {
  const getWrappedAngleDeg: TimeFunction = (time) => wrapDegrees(getAngleDeg(time));
  // The sign also changes at the discontinuity at ±180°.
  if (Math.abs(getWrappedAngleDeg(interval.start)) > 90) return undefined;
  return findZeroCrossing(getWrappedAngleDeg, interval, COARSE_TOLERANCE_SECONDS);
}

/** Returns the instant in `interval` at which the slope of `getValue` changes sign. */
export function findExtremum(
  getValue: TimeFunction,
  interval: Interval,
  toleranceSeconds = COARSE_TOLERANCE_SECONDS,
): EpochMs | undefined {
  const getSlope: TimeFunction = (time) => getValue(time + MINUTE_MS) - getValue(time - MINUTE_MS);
  return findZeroCrossing(getSlope, interval, toleranceSeconds);
}

/** A pre-check: whether `getValue` has a maximum within about half a day of the interval. */
export function hasMaximumNear(getValue: TimeFunction, { start, end }: Interval): boolean {
  return getValue(start) > getValue(start - DAY_MS) && getValue(end) > getValue(end + DAY_MS);
}
