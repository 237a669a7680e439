import type { Measurements } from '../../cards/condition';
import type { Place } from '../../place/place';
import { getSunPosition } from '../../sky/positions';
import { getYear, type IsoDate } from '../../time';
import { describeDirection, type FormulaInput } from './liveFormula';
import { findDaylight } from './solarDay';

const EAST_AZIMUTH_DEG = 90;

/** The text says that the Sun does not rise due east, which needs a noticeable offset. */
const MIN_OFFSET_DEG = 3;

function findSunriseAzimuthDeg(place: Place, date: IsoDate): number | null {
  const daylight = findDaylight(place, date);
  return daylight && getSunPosition(place, daylight.sunrise).azimuthDeg;
}

export function computeSunriseDirection({ place, date }: FormulaInput): Measurements | null {
  const azimuthDeg = findSunriseAzimuthDeg(place, date);
  if (azimuthDeg === null) return null;
  const northwardOffsetDeg = EAST_AZIMUTH_DEG - azimuthDeg;
  const sunriseOffsetDeg = Math.round(Math.abs(northwardOffsetDeg));
  if (sunriseOffsetDeg < MIN_OFFSET_DEG) return null;
  return { sunriseOffsetDeg, ...describeDirection(northwardOffsetDeg) };
}

/**
 * Returns the angle along the horizon between the sunrises of the two solstices. The 21st is close
 * enough to each solstice that the Sun's declination differs by less than 0.02°.
 */
export function computeSunriseRange({ place, date }: FormulaInput): Measurements | null {
  const juneAzimuthDeg = findSunriseAzimuthDeg(place, `${getYear(date)}-06-21`);
  const decemberAzimuthDeg = findSunriseAzimuthDeg(place, `${getYear(date)}-12-21`);
  if (juneAzimuthDeg === null || decemberAzimuthDeg === null) return null;
  return { sunriseRangeDeg: Math.round(decemberAzimuthDeg - juneAzimuthDeg) };
}
