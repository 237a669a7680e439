import {
  CombineRotation,
  MakeTime,
  RotateVector,
  Rotation_EQJ_HOR,
  Rotation_GAL_EQJ,
  Spherical,
  Vector,
  VectorFromSphere,
} from 'astronomy-engine';

import starData from '@/data/generated/stars.json';

import type { Coordinates } from '../place/place';
import { convertToPosition, createObserver, type HorizontalPosition } from '../sky/positions';
import type { EpochMs } from '../time';
import type { ConstellationId, StarCatalogue, StarName } from './starCatalogue';

export interface Star extends HorizontalPosition {
  magnitude: number;
  /** B−V: 0 is blue-white and 1.5 is orange. */
  colorIndex: number;
}

export interface Constellation {
  id: ConstellationId;
  center: HorizontalPosition;
  lines: HorizontalPosition[][];
}

interface MilkyWaySample extends HorizontalPosition {
  /** From 0 at the galactic anticenter to 1 at the center. */
  brightness: number;
}

export interface StarField {
  stars: Star[];
  namedStars: (Star & { name: StarName })[];
  constellations: Constellation[];
  milkyWay: MilkyWaySample[];
}

const CONSTELLATION_MAGNITUDE = 2.5;
const MILKY_WAY_MAGNITUDE = 5.5;
const MILKY_WAY_STEP_DEG = 12;

function addVectors(first: Vector, second: Vector): Vector {
  return new Vector(first.x + second.x, first.y + second.y, first.z + second.z, first.t);
}

export function isAboveHorizon({ altitudeDeg }: HorizontalPosition): boolean {
  return altitudeDeg > 0;
}

function listMilkyWaySamples(place: Coordinates, time: EpochMs): MilkyWaySample[] {
  const astroTime = MakeTime(new Date(time));
  const rotation = CombineRotation(
    Rotation_GAL_EQJ(),
    Rotation_EQJ_HOR(astroTime, createObserver(place)),
  );
  return Array.from({ length: 360 / MILKY_WAY_STEP_DEG }, (_, index) => {
    const longitudeDeg = index * MILKY_WAY_STEP_DEG;
    const vector = VectorFromSphere(new Spherical(0, longitudeDeg, 1), astroTime);
    const brightness = Math.abs(longitudeDeg - 180) / 180;
    return { ...convertToPosition(RotateVector(rotation, vector)), brightness };
  }).filter(isAboveHorizon);
}

/** Returns what is above the horizon and no fainter than `limitingMagnitude`. */
export function computeStarField(
  place: Coordinates,
  time: EpochMs,
  limitingMagnitude: number,
): StarField {
  const catalogue = starData as StarCatalogue;
  const astroTime = MakeTime(new Date(time));
  // One rotation serves all stars; `getTargetPosition` would compute it again for each.
  const rotation = Rotation_EQJ_HOR(astroTime, createObserver(place));
  const vectors = catalogue.stars.map(([raDeg, decDeg]) =>
    RotateVector(rotation, VectorFromSphere(new Spherical(decDeg, raDeg, 1), astroTime)),
  );
  const stars = catalogue.stars.map(([, , magnitude, colorIndex], index): Star => {
    const { altitudeDeg, azimuthDeg } = convertToPosition(vectors[index]);
    return { altitudeDeg, azimuthDeg, magnitude, colorIndex };
  });
  const constellations = catalogue.constellations.map(({ id, lines }) => ({
    id,
    center: convertToPosition(
      [...new Set(lines.flat())].map((index) => vectors[index]).reduce(addVectors),
    ),
    lines: lines.map((line) => line.map((index) => stars[index])),
  }));
  const isVisible = (star: Star): boolean =>
    isAboveHorizon(star) && star.magnitude <= limitingMagnitude;

  return {
    stars: stars.filter(isVisible),
    namedStars: catalogue.namedStars
      .map(({ name, starIndex }) => ({ name, ...stars[starIndex] }))
      .filter(isVisible),
    constellations: constellations.filter(
      ({ center }) => limitingMagnitude >= CONSTELLATION_MAGNITUDE && isAboveHorizon(center),
    ),
    milkyWay: limitingMagnitude >= MILKY_WAY_MAGNITUDE ? listMilkyWaySamples(place, time) : [],
  };
}
