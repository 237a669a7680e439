import type { Measurements } from '../cards/condition';
import type { Place } from '../place/place';
import type { IsoDate } from '../time';
import type { Fact } from './fact';
import {
  computeAntipode,
  computeCityBeyondSpace,
  computeLatitudeTwin,
  computeMeridianTwin,
} from './formulas/cities';
import {
  computeDayLength,
  computeDaylightChange,
  computeDaylightRange,
  computeTwilightLength,
} from './formulas/daylight';
import { computeCenterDistance, computeWeightGain } from './formulas/ellipsoid';
import {
  computeEquatorDistance,
  computeGreenwichOffset,
  computeLatitudeCircle,
  computeNorthPoleAltitude,
  computePoleDistance,
  computeSouthPoleAltitude,
  computeSpinSpeed,
} from './formulas/globe';
import type { LiveFormula } from './formulas/liveFormula';
import {
  computeMarsSignalDelay,
  computeMoonDistance,
  computeOrbitDistance,
  computeOrbitSpeed,
  computeSunlightAge,
} from './formulas/orbits';
import {
  computeHalleyCountdown,
  computePlutoYearShare,
  computeVoyagerDistance,
} from './formulas/outerSolarSystem';
import {
  computeNoonShadow,
  computeOverheadSunDistance,
  computeTrueNoon,
} from './formulas/solarNoon';
import { computeSunriseDirection, computeSunriseRange } from './formulas/sunrise';

/** The formulas by the name that `Fact.liveFormula` refers to. */
export const LIVE_FORMULAS: Record<string, LiveFormula> = {
  antipode: computeAntipode,
  centerDistance: computeCenterDistance,
  cityBeyondSpace: computeCityBeyondSpace,
  dayLength: computeDayLength,
  daylightChange: computeDaylightChange,
  daylightRange: computeDaylightRange,
  equatorDistance: computeEquatorDistance,
  greenwichOffset: computeGreenwichOffset,
  halleyCountdown: computeHalleyCountdown,
  latitudeCircle: computeLatitudeCircle,
  latitudeTwin: computeLatitudeTwin,
  marsSignalDelay: computeMarsSignalDelay,
  meridianTwin: computeMeridianTwin,
  moonDistance: computeMoonDistance,
  noonShadow: computeNoonShadow,
  northPoleAltitude: computeNorthPoleAltitude,
  orbitDistance: computeOrbitDistance,
  orbitSpeed: computeOrbitSpeed,
  overheadSunDistance: computeOverheadSunDistance,
  plutoYearShare: computePlutoYearShare,
  poleDistance: computePoleDistance,
  southPoleAltitude: computeSouthPoleAltitude,
  spinSpeed: computeSpinSpeed,
  sunlightAge: computeSunlightAge,
  sunriseDirection: computeSunriseDirection,
  sunriseRange: computeSunriseRange,
  trueNoon: computeTrueNoon,
  twilightLength: computeTwilightLength,
  voyagerDistance: computeVoyagerDistance,
  weightGain: computeWeightGain,
};

/**
 * Returns the values of the placeholders in the texts of `fact`, or `null` if the fact is untrue at
 * `place` on `date`. Every live fact can also use `{place}`.
 */
export function computeLiveValues(fact: Fact, place: Place, date: IsoDate): Measurements | null {
  if (fact.liveFormula === null) return {};
  const values = LIVE_FORMULAS[fact.liveFormula]({ place, date });
  return values && { place: place.label, ...values };
}
