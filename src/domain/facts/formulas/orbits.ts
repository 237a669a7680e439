import { Body, C_AUDAY, GeoVector, HelioState, KM_PER_AU } from 'astronomy-engine';

import type { Measurements } from '../../cards/condition';
import { roundToMultiple } from '../../numeric';
import { countDaysBetween, getInstant, getYear } from '../../time';
import type { FormulaInput } from './liveFormula';

const HOURS_PER_DAY = 24;
const SECONDS_PER_DAY = 86_400;
const LIGHT_SPEED_KM_PER_SECOND = (C_AUDAY * KM_PER_AU) / SECONDS_PER_DAY;
const MEAN_ORBIT_SPEED_KM_PER_SECOND = 29.78;

/** The speed of the car that the text of the Moon fact assumes. */
const DRIVING_SPEED_KMH = 100;

function getMidday({ place, date }: FormulaInput): Date {
  return new Date(getInstant(date, 12, place.timezone));
}

function getGeocentricDistanceKm(body: Body, input: FormulaInput): number {
  return GeoVector(body, getMidday(input), false).Length() * KM_PER_AU;
}

export function computeOrbitSpeed(input: FormulaInput): Measurements {
  const { vx, vy, vz } = HelioState(Body.Earth, getMidday(input));
  const speedKmPerDay = Math.hypot(vx, vy, vz) * KM_PER_AU;
  return { orbitSpeedKmh: roundToMultiple(speedKmPerDay / HOURS_PER_DAY, 100) };
}

/** Returns the length of Earth's path from 1 January to the start of `date`. */
export function computeOrbitDistance({ date }: FormulaInput): Measurements | null {
  const dayCount = countDaysBetween(`${getYear(date)}-01-01`, date);
  if (dayCount === 0) return null;
  const distanceKm = dayCount * SECONDS_PER_DAY * MEAN_ORBIT_SPEED_KM_PER_SECOND;
  return { orbitDistanceKm: Number(distanceKm.toPrecision(3)) };
}

export function computeMoonDistance(input: FormulaInput): Measurements {
  const distanceKm = getGeocentricDistanceKm(Body.Moon, input);
  return {
    moonDistanceKm: roundToMultiple(distanceKm, 1000),
    drivingDays: Math.round(distanceKm / DRIVING_SPEED_KMH / HOURS_PER_DAY),
  };
}

export function computeSunlightAge(input: FormulaInput): Measurements {
  const distanceKm = getGeocentricDistanceKm(Body.Sun, input);
  return {
    sunDistanceKm: roundToMultiple(distanceKm, 100_000),
    sunlightAgeSeconds: Math.round(distanceKm / LIGHT_SPEED_KM_PER_SECOND),
  };
}

export function computeMarsSignalDelay(input: FormulaInput): Measurements {
  const distanceKm = getGeocentricDistanceKm(Body.Mars, input);
  return {
    marsDistanceKm: roundToMultiple(distanceKm, 1_000_000),
    signalDelayMinutes: Math.round(distanceKm / LIGHT_SPEED_KM_PER_SECOND / 60),
  };
}
