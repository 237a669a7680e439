import type { Measurements } from '../../cards/condition';
import { getSunPosition } from '../../sky/positions';
import { describeDirection, type FormulaInput } from './liveFormula';
import { findDaylight, measureSolsticeDifference } from './solarDay';

const EAST_AZIMUTH_DEG = 90;

/** The text says that the Sun does not rise due east, which needs a noticeable offset. */
const MIN_OFFSET_DEG = 3;

export function computeSunriseDirection({ place, date }: FormulaInput): Measurements | null {
  const daylight = findDaylight(place, date);
  if (!daylight) return null;
  const northwardOffsetDeg = EAST_AZIMUTH_DEG - getSunPosition(place, daylight.sunrise).azimuthDeg;
  const sunriseOffsetDeg = Math.round(Math.abs(northwardOffsetDeg));
  if (sunriseOffsetDeg < MIN_OFFSET_DEG) return null;
  return { sunriseOffsetDeg, ...describeDirection(northwardOffsetDeg) };
}

/** Returns the angle along the horizon between the sunrises of the two solstices. */
export function computeSunriseRange({ place, date }: FormulaInput): Measurements | null {
  const rangeDeg = measureSolsticeDifference(
    place,
    date,
    ({ sunrise }) => getSunPosition(place, sunrise).azimuthDeg,
  );
  return rangeDeg === null ? null : { sunriseRangeDeg: Math.round(rangeDeg) };
}
