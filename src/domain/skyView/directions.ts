import { DEG2RAD, RAD2DEG } from 'astronomy-engine';

import { isSouthernHemisphere, type Coordinates } from '../place/place';
import type { HorizontalPosition } from '../sky/positions';

export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export const COMPASS_STEP_DEG = 45;

/** The angular width of a fist at arm's length. */
export const FIST_DEG = 10;

/** One band for each multiple of `FIST_DEG`; the last extends to the zenith. */
const ALTITUDE_BANDS = [
  'horizon',
  'fists1',
  'fists2',
  'fists3',
  'fists4',
  'fists5',
  'fists6',
  'fists7',
  'zenith',
] as const;

export type AltitudeBand = (typeof ALTITUDE_BANDS)[number];

/** `azimuthDeg` can be any angle, negative or beyond 360. */
export function getCompassPoint(azimuthDeg: number): CompassPoint {
  const { length } = COMPASS_POINTS;
  return COMPASS_POINTS[((Math.round(azimuthDeg / COMPASS_STEP_DEG) % length) + length) % length];
}

export function getAltitudeBand(altitudeDeg: number): AltitudeBand {
  return ALTITUDE_BANDS[Math.round(Math.max(0, altitudeDeg) / FIST_DEG)] ?? 'zenith';
}

/** Returns the center of a view without a subject: halfway up, towards the equator. */
export function getDefaultTarget(place: Coordinates): HorizontalPosition {
  return { azimuthDeg: isSouthernHemisphere(place) ? 0 : 180, altitudeDeg: 45 };
}

/** Returns the direction of `to` for an observer who faces `from`: 0 is up and 90 is right. */
export function getPositionAngleDeg(from: HorizontalPosition, to: HorizontalPosition): number {
  const fromAltitude = from.altitudeDeg * DEG2RAD;
  const toAltitude = to.altitudeDeg * DEG2RAD;
  const azimuthDifference = (to.azimuthDeg - from.azimuthDeg) * DEG2RAD;
  const right = Math.cos(toAltitude) * Math.sin(azimuthDifference);
  const up =
    Math.sin(toAltitude) * Math.cos(fromAltitude) -
    Math.cos(toAltitude) * Math.sin(fromAltitude) * Math.cos(azimuthDifference);
  return Math.atan2(right, up) * RAD2DEG;
}
