import { Body, EclipseKind, SearchLunarEclipse, type LunarEclipseInfo } from 'astronomy-engine';

import { HOUR_MS, MINUTE_MS, type EpochMs } from '../../time';
import { createSkyEvent } from '../createSkyEvent';
import {
  EARTH_RADIUS_KM,
  getAngularRadiusDeg,
  getEclipseMagnitude,
  getObscurationPercent,
  MOON_RADIUS_KM,
  SUN_RADIUS_KM,
  type DiscPair,
} from '../discs';
import type { Ephemeris } from '../ephemeris';
import { findHorizonViewing } from '../horizonViewing';
import { createIntervalAround, includesTime, padInterval } from '../intervals';
import { findMoonPhaseTime, measureMoon } from '../moon';
import type { SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';

/** A fainter eclipse is not noticeable. */
const MIN_PENUMBRAL_MAGNITUDE = 0.6;

/** The atmosphere enlarges the Earth's shadow; astronomy-engine uses the same height. */
const ATMOSPHERE_HEIGHT_KM = 88;

/** The upper bound of the time between full moon and greatest eclipse. */
const MAX_PEAK_OFFSET_MS = HOUR_MS / 2;

function getShadowDiscs(
  ephemeris: Ephemeris,
  time: EpochMs,
): Record<'umbra' | 'penumbra', DiscPair> {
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

function findNoticeableEclipse(day: SkyDay): LunarEclipseInfo | undefined {
  const fullMoonAt = findMoonPhaseTime(day, 180, padInterval(day.night, MAX_PEAK_OFFSET_MS));
  if (fullMoonAt === undefined) return undefined;
  // The magnitude at full moon is within 0.02 of that at greatest eclipse.
  const { penumbra } = getShadowDiscs(day.ephemeris, fullMoonAt);
  if (getEclipseMagnitude(penumbra) < MIN_PENUMBRAL_MAGNITUDE) return undefined;

  const eclipse = SearchLunarEclipse(new Date(fullMoonAt - HOUR_MS));
  return includesTime(day.night, eclipse.peak.date.getTime()) ? eclipse : undefined;
}

export function findLunarEclipse(day: SkyDay): SkyEvent[] {
  const eclipse = findNoticeableEclipse(day);
  if (!eclipse) return [];

  const maximumAt = eclipse.peak.date.getTime();
  const isPenumbral = eclipse.kind === EclipseKind.Penumbral;
  const semiDurationMinutes = isPenumbral ? eclipse.sd_penum : eclipse.sd_partial;
  const globalWindow = createIntervalAround(maximumAt, semiDurationMinutes * MINUTE_MS);
  const totality = createIntervalAround(maximumAt, eclipse.sd_total * MINUTE_MS);

  const horizonViewing = findHorizonViewing(day, Body.Moon, globalWindow, maximumAt);
  // A penumbral eclipse is noticeable only around its maximum.
  const viewing = isPenumbral && horizonViewing?.peak !== maximumAt ? undefined : horizonViewing;
  const peak = viewing?.peak ?? maximumAt;
  const missesTotality = eclipse.kind === EclipseKind.Total && !includesTime(totality, peak);
  const { umbra } = getShadowDiscs(day.ephemeris, peak);

  return [
    createSkyEvent(day, {
      kind: 'lunarEclipse',
      type: 'lunarEclipse',
      significance: isPenumbral ? 'ordinary' : 'major',
      maximumAt,
      targets: [Body.Moon],
      viewing,
      globalWindow,
      centralPhase: totality,
      measurements: {
        eclipse: missesTotality ? EclipseKind.Partial : eclipse.kind,
        obscurationPercent: isPenumbral ? 0 : getObscurationPercent(umbra),
        ...measureMoon(day.ephemeris, peak),
      },
    }),
  ];
}
