import { findNightViewing } from '../nightViewing';
import { BRIGHT_PLANETS, listPairs, type BrightPlanet } from '../planets';
import { getWeekday, listRoutineEvent } from '../routineEvents';
import type { SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';
import { HIGH_PLANET_RULE } from '../visibilityRules';

/** All five bright planets, then every group of four. */
const PARADE_GROUPS: BrightPlanet[][] = [
  [...BRIGHT_PLANETS],
  ...BRIGHT_PLANETS.map((omitted) =>
    BRIGHT_PLANETS.filter((planet) => planet !== omitted),
  ).reverse(),
];

function getSpanDeg({ ephemeris, night }: SkyDay, planets: BrightPlanet[]): number {
  return Math.max(
    ...listPairs(planets).map(([first, second]) =>
      ephemeris.getSeparationDeg(first, second, night.start),
    ),
  );
}

/** A parade is four or five bright planets that are high enough to find at the same time. */
export function findPlanetParade(day: SkyDay): SkyEvent[] {
  if (getWeekday(day.date) !== 'saturday') return [];

  for (const planets of PARADE_GROUPS) {
    const viewing = findNightViewing(day, planets, HIGH_PLANET_RULE);
    if (!viewing) continue;
    return listRoutineEvent(day, {
      kind: 'planetParade',
      type: 'planet',
      targets: planets,
      viewing,
      measurements: { planetCount: planets.length, spanDeg: Math.round(getSpanDeg(day, planets)) },
    });
  }
  return [];
}
