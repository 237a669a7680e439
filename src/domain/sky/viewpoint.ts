import { Body, DEG2RAD, SiderealTime, SphereFromVector, Vector } from 'astronomy-engine';

import { wrapDegrees } from '../numeric';
import { roundCoordinates, type Coordinates } from '../place/place';
import type { EpochMs } from '../time';
import type { Ephemeris } from './ephemeris';
import type { SkyTarget } from './positions';

/** Returns the point whose zenith is `vector`, which is in the equatorial frame of date. */
export function getSubpoint(vector: Vector): { latitude: number; longitude: number } {
  const { lat, lon } = SphereFromVector(vector);
  return { latitude: lat, longitude: wrapDegrees(lon - SiderealTime(vector.t) * 15) };
}

/** Returns the subpoint of the direction of `target` minus `sunWeight` times that of the Sun. */
function getPointAwayFromSun(target: Vector, sun: Vector, sunWeight: number): Coordinates {
  const scale = (sunWeight * target.Length()) / sun.Length();
  const { latitude, longitude } = getSubpoint(
    new Vector(target.x - scale * sun.x, target.y - scale * sun.y, target.z - scale * sun.z, sun.t),
  );
  return roundCoordinates(latitude, longitude);
}

/**
 * Returns the point at which `target` is as far above the horizon as the Sun is below it, with both
 * angles at their maximum. Without a target, returns the point at which the Sun is lowest.
 */
export function getNightViewpoint(
  ephemeris: Ephemeris,
  target: SkyTarget | undefined,
  time: EpochMs,
): Coordinates {
  const sun = ephemeris.getVector(Body.Sun, time);
  if (target) return getPointAwayFromSun(ephemeris.getVector(target, time), sun, 1);
  const { latitude, longitude } = getSubpoint(sun);
  return roundCoordinates(-latitude, wrapDegrees(longitude + 180));
}

/** Returns the point of the terminator that is nearest to the axis of the Moon's shadow. */
export function getPartialEclipseViewpoint(ephemeris: Ephemeris, time: EpochMs): Coordinates {
  return getPointAwayFromSun(
    ephemeris.getVector(Body.Moon, time),
    ephemeris.getVector(Body.Sun, time),
    Math.cos(ephemeris.getSeparationDeg(Body.Moon, Body.Sun, time) * DEG2RAD),
  );
}
