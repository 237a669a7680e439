import { Body } from 'astronomy-engine';

import { createSkyEvent } from '../createSkyEvent';
import { findMoonPhaseTime, measureMoon } from '../moon';
import { findNightViewing } from '../nightViewing';
import { getNearestInstants, type SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';
import { DARK_SKY_RULE, MOON_RULE } from '../visibilityRules';

/** The Moon's longitude east of the Sun. The full moon has its own finder. */
const PHASE_ANGLES_DEG = {
  newMoon: 0,
  earthshine: 35,
  waxingCrescent: 55,
  firstQuarter: 90,
  waxingGibbous: 140,
  waningGibbous: 220,
  lastQuarter: 270,
  waningCrescent: 310,
};

export function findMoonPhases(day: SkyDay): SkyEvent[] {
  const nearestInstants = getNearestInstants(day, Body.Moon);
  return Object.entries(PHASE_ANGLES_DEG).flatMap(([phase, angleDeg]) => {
    // At new moon the subject is the dark sky, not the Moon.
    const isNewMoon = angleDeg === PHASE_ANGLES_DEG.newMoon;
    const maximumAt = findMoonPhaseTime(day, angleDeg, isNewMoon ? day.night : nearestInstants);
    if (maximumAt === undefined) return [];

    const targets = isNewMoon ? [] : [Body.Moon];
    const viewing = findNightViewing(day, targets, isNewMoon ? DARK_SKY_RULE : MOON_RULE);
    return createSkyEvent(day, {
      kind: 'moonPhase',
      variant: phase,
      maximumAt,
      targets,
      viewing,
      measurements: { phase, ...measureMoon(day.ephemeris, viewing?.peak ?? maximumAt) },
    });
  });
}
