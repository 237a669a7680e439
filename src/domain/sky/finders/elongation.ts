import { Body } from 'astronomy-engine';

import { createSkyEvent } from '../createSkyEvent';
import type { TimeFunction } from '../intervals';
import { findNightViewing } from '../nightViewing';
import { measurePlanet } from '../planets';
import { findExtremum, hasMaximumNear } from '../search';
import { getNearestInstants, type SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';
import { PLANET_RULE } from '../visibilityRules';

export function findElongations(day: SkyDay): SkyEvent[] {
  const { ephemeris, night } = day;
  return [Body.Mercury, Body.Venus].flatMap((planet) => {
    const getElongationDeg: TimeFunction = (time) =>
      ephemeris.getSeparationDeg(planet, Body.Sun, time);
    if (!hasMaximumNear(getElongationDeg, night)) return [];
    const maximumAt = findExtremum(getElongationDeg, getNearestInstants(day, planet));
    if (maximumAt === undefined) return [];

    return createSkyEvent(day, {
      kind: 'elongation',
      variant: planet,
      type: 'planet',
      maximumAt,
      targets: [planet],
      viewing: findNightViewing(day, [planet], PLANET_RULE),
      measurements: {
        sky: ephemeris.getLongitudeFromSunDeg(planet, maximumAt) < 180 ? 'evening' : 'morning',
        ...measurePlanet(ephemeris, planet, maximumAt),
      },
    });
  });
}
