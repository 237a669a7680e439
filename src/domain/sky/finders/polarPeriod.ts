import { Body } from 'astronomy-engine';

import { roundTo } from '../../numeric';
import { DAY_MS, HOUR_MS, type EpochMs } from '../../time';
import { createApparentTrack, createGeometricTrack, TRACK_TOLERANCE_DEG } from '../altitudeTrack';
import { getSunPath, measureDaylight } from '../daylight';
import { createIntervalAround } from '../intervals';
import { getWeekday, listRoutineEvent } from '../routineEvents';
import type { SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';
import { DARK_SKY_RULE } from '../visibilityRules';

interface PolarPeriod {
  period: 'whiteNights' | 'midnightSun' | 'polarNight';
  /** Solar noon in polar night, otherwise solar midnight. */
  peak: EpochMs;
}

const SEMI_DURATION_MS = HOUR_MS;

function findPeriod(day: SkyDay): PolarPeriod | undefined {
  const { transitAt, dayLengthMs } = getSunPath(day, day.night.start);
  if (dayLengthMs === 0) return { period: 'polarNight', peak: transitAt };

  const peak = transitAt + DAY_MS / 2;
  const isSunUp = createApparentTrack(day, Body.Sun)(peak) > TRACK_TOLERANCE_DEG;
  if (isSunUp) return { period: 'midnightSun', peak };
  const isDark = createGeometricTrack(day, Body.Sun)(peak) < DARK_SKY_RULE.maxSunAltitudeDeg;
  return isDark ? undefined : { period: 'whiteNights', peak };
}

export function findPolarPeriod(day: SkyDay): SkyEvent[] {
  if (getWeekday(day.date) !== 'sunday') return [];
  const polarPeriod = findPeriod(day);
  if (!polarPeriod) return [];

  const { period, peak } = polarPeriod;
  const sunDepthDeg = Math.max(0, -createGeometricTrack(day, Body.Sun)(peak));
  return listRoutineEvent(day, {
    kind: 'polarPeriod',
    variant: period,
    targets: period === 'midnightSun' ? [Body.Sun] : [],
    viewing: { ...createIntervalAround(peak, SEMI_DURATION_MS), peak },
    measurements: { period, sunDepthDeg: roundTo(sunDepthDeg, 1), ...measureDaylight(day) },
  });
}
