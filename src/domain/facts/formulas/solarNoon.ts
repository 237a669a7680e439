import { Body, Equator } from 'astronomy-engine';

import type { Measurements } from '../../cards/condition';
import { convertToRadians, roundToMultiple } from '../../numeric';
import { createObserver, getSunPosition } from '../../sky/positions';
import { getLocalHour, MINUTE_MS } from '../../time';
import { getMeridianArcKm } from './ellipsoid';
import { describeDirection, type FormulaInput } from './liveFormula';
import { findSolarNoon } from './solarDay';

/** The length of the upright stick that the text of the fact assumes. */
const STICK_LENGTH_CM = 100;

/** Outside these solar altitudes a shadow is too faint or too short to measure. */
const MIN_SHADOW_ALTITUDE_DEG = 3;
const MAX_SHADOW_ALTITUDE_DEG = 88;

export function computeTrueNoon({ place, date }: FormulaInput): Measurements | null {
  const noon = findSolarNoon(place, date);
  if (noon === null || getSunPosition(place, noon).altitudeDeg <= 0) return null;
  return { trueNoonHour: getLocalHour(roundToMultiple(noon, MINUTE_MS), place.timezone) };
}

export function computeNoonShadow({ place, date }: FormulaInput): Measurements | null {
  const noon = findSolarNoon(place, date);
  if (noon === null) return null;
  const { altitudeDeg } = getSunPosition(place, noon);
  if (altitudeDeg < MIN_SHADOW_ALTITUDE_DEG || altitudeDeg > MAX_SHADOW_ALTITUDE_DEG) return null;
  return {
    noonAltitudeDeg: Math.round(altitudeDeg),
    shadowLengthCm: Math.round(STICK_LENGTH_CM / Math.tan(convertToRadians(altitudeDeg))),
  };
}

/** Returns the distance to the subsolar point at solar noon, when it is on the same meridian. */
export function computeOverheadSunDistance({ place, date }: FormulaInput): Measurements | null {
  const noon = findSolarNoon(place, date);
  if (noon === null) return null;
  const declinationDeg = Equator(Body.Sun, new Date(noon), createObserver(place), true, true).dec;
  const northwardOffsetKm = getMeridianArcKm(declinationDeg) - getMeridianArcKm(place.latRounded);
  const overheadDistanceKm = roundToMultiple(Math.abs(northwardOffsetKm), 10);
  if (overheadDistanceKm === 0) return null;
  return { overheadDistanceKm, ...describeDirection(northwardOffsetKm) };
}
