import { AngleBetween, Body } from 'astronomy-engine';

import { roundTo } from '../../numeric';
import { HOUR_MS, type EpochMs } from '../../time';
import { createSkyEvent } from '../createSkyEvent';
import { findMoonCrossing, measureMoon } from '../moon';
import { findNightViewing, type ScoreFunction } from '../nightViewing';
import { BRIGHT_PLANETS, isInSolarGlare } from '../planets';
import { getTopocentricVector, isBody, type SkyTarget } from '../positions';
import { getNearestInstants, type SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';
import { PLANET_RULE } from '../visibilityRules';

interface Companion {
  name: string;
  target: SkyTarget;
  maxSeparationDeg: number;
}

const COMPANIONS: Companion[] = [
  ...BRIGHT_PLANETS.map((planet) => ({ name: planet, target: planet, maxSeparationDeg: 6 })),
  // The Moon passes up to 9.5° from the Pleiades during the 18.6-year cycle of its nodes.
  { name: 'Pleiades', target: { raDeg: 56.87, decDeg: 24.11 }, maxSeparationDeg: 10 },
];

const SUFFICIENT_ALTITUDE_DEG = 15;
const HALF_SCORE_OFFSET_MS = 6 * HOUR_MS;

/** Once the pair is high enough, the best moment is the nearest to the conjunction. */
function createScoreFunction(maximumAt: EpochMs): ScoreFunction {
  return (time, clearanceDeg, darkness) =>
    (Math.min(clearanceDeg, SUFFICIENT_ALTITUDE_DEG) * darkness) /
    (1 + Math.abs(time - maximumAt) / HALF_SCORE_OFFSET_MS);
}

/** Parallax displaces the Moon by up to 1° from its geocentric position. */
function getLocalSeparationDeg({ place }: SkyDay, target: SkyTarget, time: EpochMs): number {
  return AngleBetween(
    getTopocentricVector(Body.Moon, place, time),
    getTopocentricVector(target, place, time),
  );
}

export function findMoonConjunctions(day: SkyDay): SkyEvent[] {
  const { ephemeris } = day;
  return COMPANIONS.flatMap(({ name, target, maxSeparationDeg }) => {
    const targets = [Body.Moon, target];
    const maximumAt = findMoonCrossing(
      day,
      (time) =>
        ephemeris.getLongitudeDeg(Body.Moon, time) - ephemeris.getLongitudeDeg(target, time),
      getNearestInstants(day, target),
    );
    if (maximumAt === undefined || isInSolarGlare(ephemeris, targets, maximumAt)) return [];
    const minSeparationDeg = ephemeris.getSeparationDeg(Body.Moon, target, maximumAt);
    if (minSeparationDeg > maxSeparationDeg) return [];

    const viewing = findNightViewing(day, targets, PLANET_RULE, {
      getScore: createScoreFunction(maximumAt),
    });
    const separationDeg = viewing
      ? getLocalSeparationDeg(day, target, viewing.peak)
      : minSeparationDeg;
    return createSkyEvent(day, {
      kind: 'moonConjunction',
      variant: name,
      type: isBody(target) ? 'planet' : 'other',
      maximumAt,
      targets,
      viewing,
      measurements: {
        companion: name,
        separationDeg: roundTo(separationDeg, 1),
        ...measureMoon(ephemeris, maximumAt),
      },
    });
  });
}
