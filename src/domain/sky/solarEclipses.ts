import {
  AngleBetween,
  Body,
  EclipseKind,
  KM_PER_AU,
  SearchGlobalSolarEclipse,
} from 'astronomy-engine';

import { EARTH_RADIUS_KM, roundCoordinates, type Coordinates } from '../place/place';
import { HOUR_MS, MINUTE_MS, type EpochMs } from '../time';
import {
  getAngularRadiusDeg,
  getInnerContactDeg,
  getOuterContactDeg,
  MOON_RADIUS_KM,
  SUN_RADIUS_KM,
  type DiscPair,
} from './discs';
import type { Ephemeris } from './ephemeris';
import { createIntervalAround, type Interval, type TimeFunction } from './intervals';
import { getTopocentricVector } from './positions';
import { findExtremum, findZeroCrossing } from './search';
import { getPartialEclipseViewpoint } from './viewpoint';

export interface GlobalSolarEclipse {
  /** The instant and the position of greatest eclipse. */
  maximumAt: EpochMs;
  viewpoint: Coordinates;
}

/** The circumstances at one place, whether or not the Sun is above its horizon. */
export interface LocalSolarEclipse {
  maximumAt: EpochMs;
  partialPhase: Interval;
  /** The total or annular phase. */
  centralPhase?: Interval;
}

/** No place is in the Moon's penumbra for longer than this before or after greatest eclipse. */
export const MAX_SEMI_DURATION_MS = 3.5 * HOUR_MS;

const MAX_CENTRAL_SEMI_DURATION_MS = 10 * MINUTE_MS;

/** A central phase can last only seconds, and its search starts at the maximum. */
const MAXIMUM_TOLERANCE_SECONDS = 1;

/** The Moon's path is inclined, so its least separation is slightly less than that at new moon. */
const MIN_SEPARATION_RATIO = 0.99;

export function getSolarDiscs(place: Coordinates, time: EpochMs): DiscPair {
  const sun = getTopocentricVector(Body.Sun, place, time);
  const moon = getTopocentricVector(Body.Moon, place, time);
  return {
    radiusDeg: getAngularRadiusDeg(SUN_RADIUS_KM, sun.Length() * KM_PER_AU),
    coverRadiusDeg: getAngularRadiusDeg(MOON_RADIUS_KM, moon.Length() * KM_PER_AU),
    separationDeg: AngleBetween(sun, moon),
  };
}

export function getSolarEclipseKind(discs: DiscPair): EclipseKind {
  if (discs.separationDeg >= getInnerContactDeg(discs)) return EclipseKind.Partial;
  return discs.coverRadiusDeg > discs.radiusDeg ? EclipseKind.Total : EclipseKind.Annular;
}

function canPenumbraReachEarth(ephemeris: Ephemeris, newMoonAt: EpochMs): boolean {
  const moonDistanceKm = ephemeris.getDistanceKm(Body.Moon, newMoonAt);
  const limitDeg =
    getAngularRadiusDeg(EARTH_RADIUS_KM + MOON_RADIUS_KM, moonDistanceKm) +
    getAngularRadiusDeg(SUN_RADIUS_KM, ephemeris.getDistanceKm(Body.Sun, newMoonAt));
  return (
    MIN_SEPARATION_RATIO * ephemeris.getSeparationDeg(Body.Moon, Body.Sun, newMoonAt) < limitDeg
  );
}

/** Returns the eclipse that the new moon at `newMoonAt` causes anywhere on Earth. */
export function findGlobalSolarEclipse(
  ephemeris: Ephemeris,
  newMoonAt: EpochMs,
): GlobalSolarEclipse | undefined {
  if (!canPenumbraReachEarth(ephemeris, newMoonAt)) return undefined;
  const { peak, latitude, longitude } = SearchGlobalSolarEclipse(new Date(newMoonAt - HOUR_MS));
  const maximumAt = peak.date.getTime();
  // After a near miss the search continues to the next eclipse.
  if (maximumAt > newMoonAt + HOUR_MS) return undefined;

  const isCentral = latitude !== undefined && longitude !== undefined;
  const viewpoint = isCentral
    ? roundCoordinates(latitude, longitude)
    : getPartialEclipseViewpoint(ephemeris, maximumAt);
  return { maximumAt, viewpoint };
}

/** Returns the interval around `maximumAt` in which the separation is below `getContactDeg`. */
function findPhase(
  place: Coordinates,
  maximumAt: EpochMs,
  getContactDeg: (discs: DiscPair) => number,
  maxSemiDurationMs: number,
): Interval | undefined {
  // The squares are nearly quadratic in time, so the search converges in few steps.
  const getGap: TimeFunction = (time) => {
    const discs = getSolarDiscs(place, time);
    return discs.separationDeg ** 2 - getContactDeg(discs) ** 2;
  };
  const start = findZeroCrossing(getGap, { start: maximumAt - maxSemiDurationMs, end: maximumAt });
  if (start === undefined) return undefined;
  const end = findZeroCrossing(getGap, { start: maximumAt, end: maximumAt + maxSemiDurationMs });
  return end === undefined ? undefined : { start, end };
}

/**
 * Returns the circumstances of `eclipse` at `place`. `SearchLocalSolarEclipse` is unsuitable: where
 * the eclipse is not visible it searches years ahead, and it skips an eclipse that begins before
 * sunrise and ends after sunset.
 */
export function findLocalSolarEclipse(
  place: Coordinates,
  eclipse: GlobalSolarEclipse,
): LocalSolarEclipse | undefined {
  const maximumAt = findExtremum(
    (time) => getSolarDiscs(place, time).separationDeg ** 2,
    createIntervalAround(eclipse.maximumAt, MAX_SEMI_DURATION_MS),
    MAXIMUM_TOLERANCE_SECONDS,
  );
  if (maximumAt === undefined) return undefined;

  const partialPhase = findPhase(place, maximumAt, getOuterContactDeg, MAX_SEMI_DURATION_MS);
  if (!partialPhase) return undefined;
  const centralPhase = findPhase(
    place,
    maximumAt,
    getInnerContactDeg,
    MAX_CENTRAL_SEMI_DURATION_MS,
  );
  return { maximumAt, partialPhase, centralPhase };
}
