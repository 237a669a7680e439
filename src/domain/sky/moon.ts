import { Body, DEG2RAD, SearchLunarApsis, type Apsis } from 'astronomy-engine';

import type { Measurements } from '../cards/condition';
import { roundToMultiple, wrapDegrees } from '../numeric';
import { DAY_MS, type EpochMs } from '../time';
import type { Ephemeris } from './ephemeris';
import type { Interval, TimeFunction } from './intervals';
import { findAngleCrossing } from './search';
import type { SkyDay } from './skyDay';

/** The upper bound of the Moon's motion relative to the Sun, a planet or a star. */
const MAX_MOON_SPEED_DEG_PER_MS = 17 / DAY_MS;

/** Longer than the time from one apsis to the next, and shorter than any whole orbit. */
const APSIS_LOOKBACK_DAYS = 18;

/**
 * Returns the instant in `interval` at which an angle that increases with the Moon's longitude is
 * 0°. The angle at noon, whose positions are cached, excludes most days without a new position.
 */
export function findMoonCrossing(
  { night }: SkyDay,
  getAngleDeg: TimeFunction,
  interval: Interval,
): EpochMs | undefined {
  const minOffsetMs = -wrapDegrees(getAngleDeg(night.start)) / MAX_MOON_SPEED_DEG_PER_MS;
  const nearestTime = night.start + minOffsetMs;
  const isReachable = minOffsetMs > 0 ? nearestTime <= interval.end : nearestTime >= interval.start;
  return isReachable ? findAngleCrossing(getAngleDeg, interval) : undefined;
}

/** Returns the instant in `interval` at which the Moon is `phaseDeg` east of the Sun. */
export function findMoonPhaseTime(
  day: SkyDay,
  phaseDeg: number,
  interval: Interval,
): EpochMs | undefined {
  const getAngleDeg: TimeFunction = (time) =>
    day.ephemeris.getLongitudeFromSunDeg(Body.Moon, time) - phaseDeg;
  return findMoonCrossing(day, getAngleDeg, interval);
}

/** Returns the apsides before and after `time`: one perigee and one apogee. */
export function findAdjacentApsides(time: EpochMs): [previous: Apsis, next: Apsis] {
  const next = SearchLunarApsis(new Date(time));
  return [SearchLunarApsis(next.time.AddDays(-APSIS_LOOKBACK_DAYS)), next];
}

/** Returns the sunlit fraction of the Moon's disc, from 0 to 1. */
export function getMoonIllumination(ephemeris: Ephemeris, time: EpochMs): number {
  return (1 - Math.cos(ephemeris.getSeparationDeg(Body.Moon, Body.Sun, time) * DEG2RAD)) / 2;
}

export function measureMoon(ephemeris: Ephemeris, time: EpochMs): Measurements {
  return {
    moonDistanceKm: roundToMultiple(ephemeris.getDistanceKm(Body.Moon, time), 100),
    illuminationPercent: Math.round(100 * getMoonIllumination(ephemeris, time)),
  };
}
