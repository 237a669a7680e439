import {
  Body,
  Equator,
  GeoVector,
  Horizon,
  HorizonFromVector,
  MoonPhase,
  Observer,
  ObserverVector,
  RotateVector,
  Rotation_EQJ_HOR,
  Spherical,
  Vector,
  VectorFromSphere,
} from 'astronomy-engine';

import type { Coordinates } from '../place/place';
import type { EpochMs } from '../time';

export interface HorizontalPosition {
  altitudeDeg: number;
  /** 0 is north and 90 is east. */
  azimuthDeg: number;
}

/** Right ascension and declination for the equinox J2000. */
export interface SkyCoordinates {
  raDeg: number;
  decDeg: number;
}

export type SkyTarget = Body | SkyCoordinates;

/** Large enough that parallax is negligible. */
const STAR_DISTANCE_AU = 1e9;

export function isBody(target: SkyTarget): target is Body {
  return typeof target === 'string';
}

export function createObserver({ latRounded, lonRounded }: Coordinates): Observer {
  return new Observer(latRounded, lonRounded, 0);
}

/** Returns the apparent position of the center of `body`, refraction included. */
export function getBodyPosition(body: Body, place: Coordinates, time: EpochMs): HorizontalPosition {
  const observer = createObserver(place);
  const date = new Date(time);
  const { ra, dec } = Equator(body, date, observer, true, true);
  const { altitude, azimuth } = Horizon(date, observer, ra, dec, 'normal');
  return { altitudeDeg: altitude, azimuthDeg: azimuth };
}

/** Returns the apparent geocentric vector of `target` in AU, in the J2000 equatorial frame. */
export function getJ2000Vector(target: SkyTarget, time: EpochMs): Vector {
  const date = new Date(time);
  if (isBody(target)) return GeoVector(target, date, true);
  return VectorFromSphere(new Spherical(target.decDeg, target.raDeg, STAR_DISTANCE_AU), date);
}

/** Returns the vector of `getJ2000Vector` with `place` as its origin. */
export function getTopocentricVector(target: SkyTarget, place: Coordinates, time: EpochMs): Vector {
  const { x, y, z, t } = getJ2000Vector(target, time);
  const origin = ObserverVector(t, createObserver(place), false);
  return new Vector(x - origin.x, y - origin.y, z - origin.z, t);
}

/** Returns the apparent position of a body or of fixed coordinates, refraction included. */
export function getTargetPosition(
  target: SkyTarget,
  place: Coordinates,
  time: EpochMs,
): HorizontalPosition {
  if (isBody(target)) return getBodyPosition(target, place, time);
  const rotation = Rotation_EQJ_HOR(new Date(time), createObserver(place));
  return convertToPosition(RotateVector(rotation, getJ2000Vector(target, time)));
}

export function getSunPosition(place: Coordinates, time: EpochMs): HorizontalPosition {
  return getBodyPosition(Body.Sun, place, time);
}

export function getMoonPosition(place: Coordinates, time: EpochMs): HorizontalPosition {
  return getBodyPosition(Body.Moon, place, time);
}

/** Returns 0 at new moon, 90 at first quarter, 180 at full moon and 270 at last quarter. */
export function getMoonPhaseDeg(time: EpochMs): number {
  return MoonPhase(new Date(time));
}

/** Returns the direction of `horizontalVector`, refraction included. */
export function convertToPosition(horizontalVector: Vector): HorizontalPosition {
  const { lat, lon } = HorizonFromVector(horizontalVector, 'normal');
  return { altitudeDeg: lat, azimuthDeg: lon };
}
