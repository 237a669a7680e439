import { DEG2RAD, KM_PER_AU, RAD2DEG, Refraction, SiderealTime } from 'astronomy-engine';

import { EARTH_RADIUS_KM } from '../place/place';
import { DAY_MS } from '../time';
import type { Interval, TimeFunction } from './intervals';
import type { SkyTarget } from './positions';
import type { SkyDay } from './skyDay';

/** The upper bound of a track's error, which is largest for the Moon. */
export const TRACK_TOLERANCE_DEG = 0.1;

const EARTH_RADIUS_AU = EARTH_RADIUS_KM / KM_PER_AU;
const EARTH_ROTATION_RAD_PER_MS = (360.985647 * DEG2RAD) / DAY_MS;

/**
 * Returns the topocentric altitude of `target` in degrees, without refraction, for a `range` of up
 * to one day. It interpolates between two positions, because an exact one is too slow to sample.
 */
export function createGeometricTrack(
  { place, night, ephemeris }: SkyDay,
  target: SkyTarget,
  range: Interval = night,
): TimeFunction {
  // The positions at the ends of `night` are already cached.
  const { start, end } = night.start <= range.start && range.end <= night.end ? night : range;
  const first = ephemeris.getVector(target, start);
  const last = ephemeris.getVector(target, end);
  const startAngle = (SiderealTime(first.t) * 15 + place.lonRounded) * DEG2RAD;
  const cosLatitude = Math.cos(place.latRounded * DEG2RAD);
  const sinLatitude = Math.sin(place.latRounded * DEG2RAD);

  return (time) => {
    const fraction = (time - start) / (end - start);
    const x = first.x + (last.x - first.x) * fraction;
    const y = first.y + (last.y - first.y) * fraction;
    const z = first.z + (last.z - first.z) * fraction;
    const angle = startAngle + EARTH_ROTATION_RAD_PER_MS * (time - start);
    const vertical = (x * Math.cos(angle) + y * Math.sin(angle)) * cosLatitude + z * sinLatitude;
    const horizontal = Math.sqrt(Math.abs(x * x + y * y + z * z - vertical * vertical));
    return Math.atan2(vertical - EARTH_RADIUS_AU, horizontal) * RAD2DEG;
  };
}

/** Returns the altitude of `createGeometricTrack` with refraction. */
export function createApparentTrack(
  day: SkyDay,
  target: SkyTarget,
  range?: Interval,
): TimeFunction {
  const getAltitudeDeg = createGeometricTrack(day, target, range);
  return (time) => {
    const altitudeDeg = getAltitudeDeg(time);
    return altitudeDeg + Refraction('normal', altitudeDeg);
  };
}
