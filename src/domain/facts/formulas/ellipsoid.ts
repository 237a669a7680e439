import { KM_PER_AU, ObserverGravity, ObserverVector, type Vector } from 'astronomy-engine';

import type { Measurements } from '../../cards/condition';
import { convertToRadians, roundToMultiple } from '../../numeric';
import type { Coordinates } from '../../place/place';
import { createObserver } from '../../sky/positions';
import type { FormulaInput } from './liveFormula';

/** The first two terms of the WGS 84 meridian arc series, accurate to 0.02 km. */
const MEAN_KM_PER_LATITUDE_DEGREE = 111.13295;
const MERIDIAN_ARC_CORRECTION_KM = 16.0385;

/** The scale reading at the equator that the text of the fact assumes. */
const EQUATOR_WEIGHT_G = 40_000;
const WEIGHT_STEP_G = 5;

/** Returns the distance from the equator along a meridian; negative in the south. */
export function getMeridianArcKm(latitudeDeg: number): number {
  return (
    MEAN_KM_PER_LATITUDE_DEGREE * latitudeDeg -
    MERIDIAN_ARC_CORRECTION_KM * Math.sin(2 * convertToRadians(latitudeDeg))
  );
}

/** Returns the sea-level position in AU, with z along Earth's axis. The time only rotates it. */
function getGeocentricVector(place: Coordinates): Vector {
  return ObserverVector(0, createObserver(place), true);
}

export function getParallelLengthKm(place: Coordinates): number {
  const { x, y } = getGeocentricVector(place);
  return 2 * Math.PI * Math.hypot(x, y) * KM_PER_AU;
}

export function computeCenterDistance({ place }: FormulaInput): Measurements {
  return { centerDistanceKm: Math.round(getGeocentricVector(place).Length() * KM_PER_AU) };
}

/** Returns how much more a spring scale shows at `place` than at the equator, both at sea level. */
export function computeWeightGain({ place }: FormulaInput): Measurements | null {
  const gravityRatio = ObserverGravity(place.latRounded, 0) / ObserverGravity(0, 0);
  const weightGainG = roundToMultiple(EQUATOR_WEIGHT_G * (gravityRatio - 1), WEIGHT_STEP_G);
  return weightGainG > WEIGHT_STEP_G ? { weightGainG } : null;
}
