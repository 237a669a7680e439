import { Body, C_AUDAY } from 'astronomy-engine';

import type { Measurements } from '../cards/condition';
import { roundTo } from '../numeric';
import { DAY_MS, MINUTE_MS, type EpochMs } from '../time';
import type { Ephemeris } from './ephemeris';
import type { SkyTarget } from './positions';

/** The planets that are visible without a telescope, from the easiest to the hardest to find. */
export const BRIGHT_PLANETS = [
  Body.Venus,
  Body.Jupiter,
  Body.Mars,
  Body.Saturn,
  Body.Mercury,
] as const;

export type BrightPlanet = (typeof BRIGHT_PLANETS)[number];

const MIN_ELONGATION_DEG = 15;

export function listPairs(planets: readonly Body[]): [Body, Body][] {
  return planets.flatMap((first, index) =>
    planets.slice(index + 1).map((second): [Body, Body] => [first, second]),
  );
}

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
    elongationDeg: roundTo(ephemeris.getSeparationDeg(planet, Body.Sun, time), 1),
  };
}
