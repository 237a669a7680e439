import { Body, RotateVector, Rotation_EQD_ECL, SphereFromVector } from 'astronomy-engine';

import type { Measurements } from '../../cards/condition';
import { wrapDegrees } from '../../numeric';
import { MINUTE_MS, type EpochMs } from '../../time';
import { createSkyEvent } from '../createSkyEvent';
import type { Ephemeris } from '../ephemeris';
import { listSampleTimes, type Interval } from '../intervals';
import {
  createHourlyCountTrack,
  createMoonlightTrack,
  METEOR_SHOWERS,
  type MeteorShower,
} from '../meteorShowers';
import { measureMoon } from '../moon';
import { findNightViewing } from '../nightViewing';
import { findAngleCrossing } from '../search';
import type { SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';
import { DARK_SKY_RULE } from '../visibilityRules';

/** A shower is major everywhere from this rate, and at one place from this count. */
const MAJOR_MIN_ZENITHAL_RATE = 80;
const MAJOR_MIN_HOURLY_COUNT = 12;

const MAX_SOLAR_MOTION_DEG_PER_DAY = 1.1;
const MOONLIGHT_STEP_MS = 30 * MINUTE_MS;

function getJ2000SolarLongitudeDeg(ephemeris: Ephemeris, time: EpochMs): number {
  const sun = ephemeris.getVector(Body.Sun, time);
  return SphereFromVector(RotateVector(Rotation_EQD_ECL(sun.t), sun)).lon;
}

function measureMoonlight(day: SkyDay, window: Interval): Measurements {
  const samples = listSampleTimes(window, MOONLIGHT_STEP_MS).map(createMoonlightTrack(day));
  const mean = samples.reduce((sum, sample) => sum + sample) / samples.length;
  return { moonlightPercent: Math.round(100 * mean) };
}

function createShowerEvent(day: SkyDay, shower: MeteorShower, maximumAt: EpochMs): SkyEvent {
  const { id, radiant, zenithalHourlyRate } = shower;
  const getHourlyCount = createHourlyCountTrack(day, shower, maximumAt);
  const viewing = findNightViewing(day, [radiant], DARK_SKY_RULE, { getScore: getHourlyCount });
  const hourlyCount = viewing ? Math.ceil(getHourlyCount(viewing.peak)) : 0;
  const isMajor =
    zenithalHourlyRate >= MAJOR_MIN_ZENITHAL_RATE || hourlyCount >= MAJOR_MIN_HOURLY_COUNT;

  return createSkyEvent(day, {
    kind: 'meteorShower',
    variant: id,
    type: 'meteorShower',
    significance: isMajor ? 'major' : 'ordinary',
    maximumAt,
    targets: [radiant],
    viewing,
    canAwardNextNight: true,
    measurements: {
      shower: id,
      zenithalHourlyRate,
      hourlyCount,
      ...measureMoon(day.ephemeris, maximumAt),
      ...(viewing && measureMoonlight(day, viewing)),
    },
  });
}

export function findMeteorShowers(day: SkyDay): SkyEvent[] {
  const { ephemeris, night } = day;
  const noonLongitudeDeg = getJ2000SolarLongitudeDeg(ephemeris, night.start);
  return METEOR_SHOWERS.filter(
    ({ peakSolarLongitudeDeg }) =>
      Math.abs(wrapDegrees(peakSolarLongitudeDeg - noonLongitudeDeg)) <
      MAX_SOLAR_MOTION_DEG_PER_DAY,
  ).flatMap((shower) => {
    const maximumAt = findAngleCrossing(
      (time) => getJ2000SolarLongitudeDeg(ephemeris, time) - shower.peakSolarLongitudeDeg,
      night,
    );
    return maximumAt === undefined ? [] : createShowerEvent(day, shower, maximumAt);
  });
}
