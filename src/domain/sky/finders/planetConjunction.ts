import { roundTo } from '../../numeric';
import { createSkyEvent } from '../createSkyEvent';
import { findNightViewing } from '../nightViewing';
import { BRIGHT_PLANETS, isInSolarGlare, listPairs } from '../planets';
import { findAngleCrossing } from '../search';
import { getNearestInstants, type SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';
import { PLANET_RULE } from '../visibilityRules';

const MAX_SEPARATION_DEG = 3;
const MAJOR_MAX_SEPARATION_DEG = 0.5;

/** A pair that is wider than this at noon cannot reach `MAX_SEPARATION_DEG` during the night. */
const MAX_NOON_SEPARATION_DEG = 6;

const PLANET_PAIRS = listPairs(BRIGHT_PLANETS);

export function findPlanetConjunctions(day: SkyDay): SkyEvent[] {
  const { ephemeris, night } = day;
  return PLANET_PAIRS.filter(
    ([first, second]) =>
      ephemeris.getSeparationDeg(first, second, night.start) < MAX_NOON_SEPARATION_DEG,
  ).flatMap((planets) => {
    const [first, second] = planets;
    const maximumAt = findAngleCrossing(
      (time) => ephemeris.getLongitudeDeg(first, time) - ephemeris.getLongitudeDeg(second, time),
      getNearestInstants(day, first),
    );
    if (maximumAt === undefined || isInSolarGlare(ephemeris, planets, maximumAt)) return [];
    if (ephemeris.getSeparationDeg(first, second, maximumAt) > MAX_SEPARATION_DEG) return [];

    const viewing = findNightViewing(day, planets, PLANET_RULE);
    const separationDeg = ephemeris.getSeparationDeg(first, second, viewing?.peak ?? maximumAt);
    return createSkyEvent(day, {
      kind: 'planetConjunction',
      variant: planets.join('-'),
      type: 'planet',
      significance: separationDeg <= MAJOR_MAX_SEPARATION_DEG ? 'major' : 'ordinary',
      maximumAt,
      targets: planets,
      viewing,
      measurements: { separationDeg: roundTo(separationDeg, 1) },
    });
  });
}
