import { Body } from 'astronomy-engine';

import { createSkyEvent } from '../createSkyEvent';
import { findNightViewing } from '../nightViewing';
import { measurePlanet } from '../planets';
import { findAngleCrossing } from '../search';
import type { SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';
import { PLANET_RULE } from '../visibilityRules';

/** Neptune is omitted because it is too faint for a beginner to find. */
const OUTER_PLANETS = [Body.Mars, Body.Jupiter, Body.Saturn, Body.Uranus];

export function findOppositions(day: SkyDay): SkyEvent[] {
  const { ephemeris, night } = day;
  return OUTER_PLANETS.flatMap((planet) => {
    const maximumAt = findAngleCrossing(
      (time) => ephemeris.getLongitudeFromSunDeg(planet, time) - 180,
      night,
    );
    if (maximumAt === undefined) return [];

    return createSkyEvent(day, {
      kind: 'opposition',
      variant: planet,
      type: 'planet',
      significance: planet === Body.Uranus ? 'ordinary' : 'major',
      maximumAt,
      targets: [planet],
      viewing: findNightViewing(day, [planet], PLANET_RULE),
      canAwardNextNight: true,
      measurements: measurePlanet(ephemeris, planet, maximumAt),
    });
  });
}
