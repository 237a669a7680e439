import { Body, C_AUDAY } from 'astronomy-engine';

import type { Measurements } from '../cards/condition';
import { DAY_MS, MINUTE_MS, type EpochMs } from '../time';
import type { Ephemeris } from './ephemeris';
import type { SkyTarget } from './positions';

/** The planets that are easily visible without a telescope. */
export const BRIGHT_PLANETS = [
  Body.Mercury,
  Body.Venus,
  Body.Mars,
  Body.Jupiter,
  Body.Saturn,
] as const;

export type BrightPlanet = (typeof BRIGHT_PLANETS)[number];

const MIN_ELONGATION_DEG = 15;

/** Whether one of `targets` is too close to the Sun to be seen from anywhere. */
export function isInSolarGlare(ephemeris: Ephemeris, targets: SkyTarget[], time: EpochMs): boolean {
  return targets.some(
    (target) => ephemeris.getSeparationDeg(target, Body.Sun, time) < MIN_ELONGATION_DEG,
  );
}

export function measurePlanet(ephemeris: Ephemeris, planet: Body, time: EpochMs): Measurements {
  const lightTravelMs = (ephemeris.getVector(planet, time).Length() / C_AUDAY) * DAY_MS;
  return {
    planet,
    planetDistanceKm: Number(ephemeris.getDistanceKm(planet, time).toPrecision(3)),
    lightTravelMinutes: Math.round(lightTravelMs / MINUTE_MS),
    elongationDeg: Math.round(ephemeris.getSeparationDeg(planet, Body.Sun, time)),
  };
}
