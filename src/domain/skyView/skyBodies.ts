import { Body, SphereFromVector } from 'astronomy-engine';

import type { Coordinates } from '../place/place';
import { getEclipseMagnitude, type DiscPair } from '../sky/discs';
import { createEphemeris } from '../sky/ephemeris';
import { getShadowDiscs } from '../sky/lunarEclipses';
import type { BrightPlanet } from '../sky/planets';
import {
  getBodyPosition,
  getJ2000Vector,
  getMoonPhaseDeg,
  getMoonPosition,
  getSunPosition,
  getTargetPosition,
  type HorizontalPosition,
  type SkyCoordinates,
} from '../sky/positions';
import { getSolarDiscs } from '../sky/solarEclipses';
import type { EpochMs } from '../time';
import { getPositionAngleDeg } from './directions';

export type Planet = BrightPlanet | Body.Uranus;

export interface Eclipse extends DiscPair {
  /** The direction from the disc to the center of its cover, as in `getPositionAngleDeg`. */
  positionAngleDeg: number;
}

export interface SunAppearance extends HorizontalPosition {
  body: Body.Sun;
  eclipse?: Eclipse;
}

export interface MoonAppearance extends HorizontalPosition {
  body: Body.Moon;
  phaseDeg: number;
  /** The clockwise rotation of the disc from north up. */
  rotationDeg: number;
  /** The cover is the Earth's umbra, which misses the disc in a penumbral eclipse. */
  eclipse?: Eclipse;
}

export interface PlanetAppearance extends HorizontalPosition {
  body: Planet;
}

export type SkyBody = SunAppearance | MoonAppearance | PlanetAppearance;

/** Within 1.6° of the Moon's north pole. */
const NORTH_ECLIPTIC_POLE: SkyCoordinates = { raDeg: 270, decDeg: 66.56 };

/** This close to full moon, the direction of the Sun is no longer perpendicular to the Moon's axis. */
const NEAR_FULL_PHASE_DEG = 20;

export function computeSunAppearance(place: Coordinates, time: EpochMs): SunAppearance {
  const sun = { body: Body.Sun as const, ...getSunPosition(place, time) };
  const discs = getSolarDiscs(place, time);
  if (getEclipseMagnitude(discs) <= 0) return sun;
  const positionAngleDeg = getPositionAngleDeg(sun, getMoonPosition(place, time));
  return { ...sun, eclipse: { ...discs, positionAngleDeg } };
}

function findLunarShadow(place: Coordinates, time: EpochMs): Eclipse | undefined {
  const { umbra, penumbra } = getShadowDiscs(createEphemeris(), time);
  if (getEclipseMagnitude(penumbra) <= 0) return undefined;

  // Parallax displaces the Moon and the shadow equally, so the geocentric direction applies.
  const moon = SphereFromVector(getJ2000Vector(Body.Moon, time));
  const sun = SphereFromVector(getJ2000Vector(Body.Sun, time));
  const positionAngleDeg = getPositionAngleDeg(
    getTargetPosition({ raDeg: moon.lon, decDeg: moon.lat }, place, time),
    getTargetPosition({ raDeg: sun.lon + 180, decDeg: -sun.lat }, place, time),
  );
  return { ...umbra, positionAngleDeg };
}

export function computeMoonAppearance(place: Coordinates, time: EpochMs): MoonAppearance {
  const phaseDeg = getMoonPhaseDeg(time);
  const moon = { body: Body.Moon as const, phaseDeg, ...getMoonPosition(place, time) };
  if (Math.abs(phaseDeg - 180) < NEAR_FULL_PHASE_DEG) {
    const pole = getTargetPosition(NORTH_ECLIPTIC_POLE, place, time);
    const rotationDeg = getPositionAngleDeg(moon, pole);
    return { ...moon, rotationDeg, eclipse: findLunarShadow(place, time) };
  }
  // With north up, the bright limb is on the right of a waxing Moon and the left of a waning one.
  const brightLimbDeg = phaseDeg < 180 ? 90 : -90;
  const sunAngleDeg = getPositionAngleDeg(moon, getSunPosition(place, time));
  return { ...moon, rotationDeg: sunAngleDeg - brightLimbDeg };
}

export function computePlanetAppearance(
  body: Planet,
  place: Coordinates,
  time: EpochMs,
): PlanetAppearance {
  return { body, ...getBodyPosition(body, place, time) };
}
