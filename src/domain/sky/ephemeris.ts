import {
  AngleBetween,
  Body,
  C_AUDAY,
  Ecliptic,
  HelioVector,
  KM_PER_AU,
  MakeTime,
  RotateVector,
  Rotation_EQJ_EQD,
  Vector,
  type AstroTime,
} from 'astronomy-engine';

import type { EpochMs } from '../time';
import { getJ2000Vector, isBody, type SkyTarget } from './positions';

/** Apparent geocentric positions from astronomy-engine, cached so that the finders share them. */
export interface Ephemeris {
  /** In AU, in the equatorial frame of date. */
  getVector(target: SkyTarget, time: EpochMs): Vector;
  /** The ecliptic longitude for the equinox of date. */
  getLongitudeDeg(target: SkyTarget, time: EpochMs): number;
  /** The longitude east of the Sun, from 0 to 360; below 180 is the evening sky. */
  getLongitudeFromSunDeg(target: SkyTarget, time: EpochMs): number;
  getSeparationDeg(first: SkyTarget, second: SkyTarget, time: EpochMs): number;
  getDistanceKm(body: Body, time: EpochMs): number;
}

interface CacheEntry {
  vector: Vector;
  longitudeDeg: number;
}

function getGeometricVector(body: Body, time: AstroTime): Vector {
  const { x, y, z } = HelioVector(body, time);
  const earth = HelioVector(Body.Earth, time);
  return new Vector(x - earth.x, y - earth.y, z - earth.z, time);
}

/** Corrects for light time once: within 1″ of `GeoVector`, which iterates and takes twice as long. */
function estimateJ2000Vector(target: SkyTarget, time: EpochMs): Vector {
  if (!isBody(target) || target === Body.Moon) return getJ2000Vector(target, time);

  const astroTime = MakeTime(new Date(time));
  const distanceAu = target === Body.Sun ? 1 : getGeometricVector(target, astroTime).Length();
  const { x, y, z } = getGeometricVector(target, astroTime.AddDays(-distanceAu / C_AUDAY));
  return new Vector(x, y, z, astroTime);
}

function computeEntry(target: SkyTarget, time: EpochMs): CacheEntry {
  const j2000Vector = estimateJ2000Vector(target, time);
  return {
    vector: RotateVector(Rotation_EQJ_EQD(j2000Vector.t), j2000Vector),
    longitudeDeg: Ecliptic(j2000Vector).elon,
  };
}

export function createEphemeris(): Ephemeris {
  const cache = new Map<SkyTarget, Map<EpochMs, CacheEntry>>();

  function getEntry(target: SkyTarget, time: EpochMs): CacheEntry {
    const entries = cache.get(target) ?? new Map<EpochMs, CacheEntry>();
    const entry = entries.get(time) ?? computeEntry(target, time);
    cache.set(target, entries.set(time, entry));
    return entry;
  }

  function getVector(target: SkyTarget, time: EpochMs): Vector {
    return getEntry(target, time).vector;
  }

  function getLongitudeDeg(target: SkyTarget, time: EpochMs): number {
    return getEntry(target, time).longitudeDeg;
  }

  return {
    getVector,
    getLongitudeDeg,
    getLongitudeFromSunDeg: (target, time) =>
      (getLongitudeDeg(target, time) - getLongitudeDeg(Body.Sun, time) + 360) % 360,
    getSeparationDeg: (first, second, time) =>
      AngleBetween(getVector(first, time), getVector(second, time)),
    getDistanceKm: (body, time) => getVector(body, time).Length() * KM_PER_AU,
  };
}
