import { Body } from 'astronomy-engine';

import { EARTH_RADIUS_KM } from '../place/place';
import { HOUR_MS, type EpochMs } from '../time';
import {
  getAngularRadiusDeg,
  getEclipseMagnitude,
  getInnerContactDeg,
  getOuterContactDeg,
  MOON_RADIUS_KM,
  SUN_RADIUS_KM,
  type DiscPair,
} from './discs';
import type { Ephemeris } from './ephemeris';
import { createIntervalAround, type Interval } from './intervals';

export type ShadowDiscs = Record<'umbra' | 'penumbra', DiscPair>;

export interface GlobalLunarEclipse {
  maximumAt: EpochMs;
  /** The partial phase, or the penumbral phase of an eclipse that has none. */
  noticeablePhase: Interval;
  totalPhase?: Interval;
  isPenumbral: boolean;
}

/** A fainter eclipse is not noticeable. */
const MIN_PENUMBRAL_MAGNITUDE = 0.6;

/** The atmosphere enlarges the Earth's shadow; astronomy-engine uses the same height. */
const ATMOSPHERE_HEIGHT_KM = 88;

export function getShadowDiscs(ephemeris: Ephemeris, time: EpochMs): ShadowDiscs {
  const moonDistanceKm = ephemeris.getDistanceKm(Body.Moon, time);
  const sunDistanceKm = ephemeris.getDistanceKm(Body.Sun, time);
  const earthRadiusKm = EARTH_RADIUS_KM + ATMOSPHERE_HEIGHT_KM;
  const parallaxSumDeg =
    getAngularRadiusDeg(earthRadiusKm, moonDistanceKm) +
    getAngularRadiusDeg(earthRadiusKm, sunDistanceKm);
  const sunRadiusDeg = getAngularRadiusDeg(SUN_RADIUS_KM, sunDistanceKm);
  const moon = {
    radiusDeg: getAngularRadiusDeg(MOON_RADIUS_KM, moonDistanceKm),
    separationDeg: 180 - ephemeris.getSeparationDeg(Body.Moon, Body.Sun, time),
  };
  return {
    umbra: { ...moon, coverRadiusDeg: parallaxSumDeg - sunRadiusDeg },
    penumbra: { ...moon, coverRadiusDeg: parallaxSumDeg + sunRadiusDeg },
  };
}

/** The Moon crosses the shadow at a constant velocity, so its squared separation is a parabola. */
function fitShadowCrossing(
  ephemeris: Ephemeris,
  fullMoonAt: EpochMs,
): { maximumAt: EpochMs; speedDegPerMs: number } {
  const [before, middle, after] = [-HOUR_MS, 0, HOUR_MS].map(
    (offsetMs) => getShadowDiscs(ephemeris, fullMoonAt + offsetMs).umbra.separationDeg ** 2,
  );
  const quadraticCoefficient = (before + after) / 2 - middle;
  const linearCoefficient = (after - before) / 2;
  return {
    maximumAt: Math.round(fullMoonAt - (HOUR_MS * linearCoefficient) / (2 * quadraticCoefficient)),
    speedDegPerMs: Math.sqrt(quadraticCoefficient) / HOUR_MS,
  };
}

/**
 * Returns the noticeable eclipse of the full moon at `fullMoonAt`. It needs four positions, whereas
 * `SearchLunarEclipse` alone would use most of the time budget of a pack.
 */
export function findGlobalLunarEclipse(
  ephemeris: Ephemeris,
  fullMoonAt: EpochMs,
): GlobalLunarEclipse | undefined {
  const { maximumAt, speedDegPerMs } = fitShadowCrossing(ephemeris, fullMoonAt);
  const { umbra, penumbra } = getShadowDiscs(ephemeris, maximumAt);
  if (getEclipseMagnitude(penumbra) < MIN_PENUMBRAL_MAGNITUDE) return undefined;

  function getPhase(contactDeg: number): Interval {
    const halfChordDeg = Math.sqrt(contactDeg ** 2 - umbra.separationDeg ** 2);
    return createIntervalAround(maximumAt, halfChordDeg / speedDegPerMs);
  }

  const umbralMagnitude = getEclipseMagnitude(umbra);
  const isPenumbral = umbralMagnitude <= 0;
  return {
    maximumAt,
    noticeablePhase: getPhase(getOuterContactDeg(isPenumbral ? penumbra : umbra)),
    totalPhase: umbralMagnitude >= 1 ? getPhase(getInnerContactDeg(umbra)) : undefined,
    isPenumbral,
  };
}
