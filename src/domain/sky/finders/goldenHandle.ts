import { Body, Libration } from 'astronomy-engine';

import { HOUR_MS, type EpochMs } from '../../time';
import { createSkyEvent } from '../createSkyEvent';
import type { Ephemeris } from '../ephemeris';
import { createIntervalAround } from '../intervals';
import { measureMoon } from '../moon';
import { findNightViewing } from '../nightViewing';
import { findAngleCrossing } from '../search';
import type { SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';
import { MOON_RULE } from '../visibilityRules';

/** At this colongitude Montes Jura are sunlit and the floor of Sinus Iridum below them is not. */
const HANDLE_COLONGITUDE_DEG = 32.5;
const SEMI_DURATION_MS = 5 * HOUR_MS;

/** The range of the Moon's phase at the preceding noon, for any libration. */
const MIN_NOON_PHASE_DEG = 98;
const MAX_NOON_PHASE_DEG = 132;

/** Returns the selenographic longitude of the sunrise terminator, measured westward. */
function getColongitudeDeg(ephemeris: Ephemeris, time: EpochMs): number {
  return ephemeris.getLongitudeFromSunDeg(Body.Moon, time) - 90 - Libration(new Date(time)).elon;
}

export function findGoldenHandle(day: SkyDay): SkyEvent[] {
  const { ephemeris, night } = day;
  const noonPhaseDeg = ephemeris.getLongitudeFromSunDeg(Body.Moon, night.start);
  if (noonPhaseDeg < MIN_NOON_PHASE_DEG || noonPhaseDeg > MAX_NOON_PHASE_DEG) return [];

  const maximumAt = findAngleCrossing(
    (time) => getColongitudeDeg(ephemeris, time) - HANDLE_COLONGITUDE_DEG,
    night,
  );
  if (maximumAt === undefined) return [];

  const range = createIntervalAround(maximumAt, SEMI_DURATION_MS);
  return [
    createSkyEvent(day, {
      kind: 'goldenHandle',
      maximumAt,
      targets: [Body.Moon],
      viewing: findNightViewing(day, [Body.Moon], MOON_RULE, { range }),
      globalWindow: range,
      measurements: measureMoon(ephemeris, maximumAt),
    }),
  ];
}
