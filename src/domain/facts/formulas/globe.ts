import type { Measurements } from '../../cards/condition';
import { convertToRadians, roundToMultiple } from '../../numeric';
import { isSouthernHemisphere } from '../../place/place';
import { getMeridianArcKm, getParallelLengthKm } from './ellipsoid';
import { describeDirection, type FormulaInput } from './liveFormula';

const EQUATOR_SPIN_SPEED_KMH = 1670;
const WALKING_KM_PER_DAY = 20;
const AIRLINER_SPEED_KMH = 900;
const MINUTES_PER_LONGITUDE_DEGREE = 4;

/** Nearer to a pole or the equator than this, speeds and distances round to almost 0. */
const MIN_SEPARATION_DEG = 1;

/** Below this altitude, haze and terrain hide a celestial pole. */
const MIN_POLE_ALTITUDE_DEG = 5;

export function isNearPole(latitudeDeg: number): boolean {
  return 90 - Math.abs(latitudeDeg) < MIN_SEPARATION_DEG;
}

export function computeSpinSpeed({ place }: FormulaInput): Measurements | null {
  if (isNearPole(place.latRounded)) return null;
  const speedKmh = EQUATOR_SPIN_SPEED_KMH * Math.cos(convertToRadians(place.latRounded));
  return { spinSpeedKmh: Math.round(speedKmh) };
}

export function computeLatitudeCircle({ place }: FormulaInput): Measurements | null {
  if (isNearPole(place.latRounded)) return null;
  return { circleLengthKm: roundToMultiple(getParallelLengthKm(place), 10) };
}

export function computePoleDistance({ place }: FormulaInput): Measurements | null {
  if (isNearPole(place.latRounded)) return null;
  const distanceKm = getMeridianArcKm(90) - getMeridianArcKm(Math.abs(place.latRounded));
  return {
    poleDistanceKm: roundToMultiple(distanceKm, 10),
    walkingDays: Math.round(distanceKm / WALKING_KM_PER_DAY),
    ...(isSouthernHemisphere(place)
      ? { poleEn: 'South Pole', poleDe: 'Südpol' }
      : { poleEn: 'North Pole', poleDe: 'Nordpol' }),
  };
}

export function computeEquatorDistance({ place }: FormulaInput): Measurements | null {
  if (Math.abs(place.latRounded) < MIN_SEPARATION_DEG) return null;
  const distanceKm = getMeridianArcKm(Math.abs(place.latRounded));
  return {
    equatorDistanceKm: roundToMultiple(distanceKm, 10),
    flightMinutes: roundToMultiple((distanceKm / AIRLINER_SPEED_KMH) * 60, 5),
    ...describeDirection(-place.latRounded),
  };
}

function describePoleAltitude(altitudeDeg: number): Measurements | null {
  return altitudeDeg < MIN_POLE_ALTITUDE_DEG ? null : { poleAltitudeDeg: Math.round(altitudeDeg) };
}

export function computeNorthPoleAltitude({ place }: FormulaInput): Measurements | null {
  return describePoleAltitude(place.latRounded);
}

export function computeSouthPoleAltitude({ place }: FormulaInput): Measurements | null {
  return describePoleAltitude(-place.latRounded);
}

/** Returns the difference in solar time to Greenwich; the text needs at least 2 minutes. */
export function computeGreenwichOffset({ place }: FormulaInput): Measurements | null {
  const offsetMinutes = Math.round(Math.abs(place.lonRounded) * MINUTES_PER_LONGITUDE_DEGREE);
  if (offsetMinutes < 2 || isNearPole(place.latRounded)) return null;
  return place.lonRounded > 0
    ? { offsetMinutes, orderEn: 'earlier', orderDe: 'früher' }
    : { offsetMinutes, orderEn: 'later', orderDe: 'später' };
}
