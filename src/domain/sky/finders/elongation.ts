import { Body, SearchMaxElongation } from 'astronomy-engine';

import { createSkyEvent } from '../createSkyEvent';
import { includesTime } from '../intervals';
import { findNightViewing } from '../nightViewing';
import { measurePlanet } from '../planets';
import { hasMaximumNear } from '../search';
import { getNearestInstants, type SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';
import { PLANET_RULE } from '../visibilityRules';

export function findElongations(day: SkyDay): SkyEvent[] {
  const { ephemeris, night } = day;
  return [Body.Mercury, Body.Venus]
    .filter((planet) =>
      hasMaximumNear((time) => ephemeris.getSeparationDeg(planet, Body.Sun, time), night),
    )
    .flatMap((planet) => {
      const instants = getNearestInstants(day, planet);
      const elongation = SearchMaxElongation(planet, new Date(instants.start));
      const maximumAt = elongation.time.date.getTime();
      if (!includesTime(instants, maximumAt)) return [];

      return createSkyEvent(day, {
        kind: 'elongation',
        variant: planet,
        type: 'planet',
        maximumAt,
        targets: [planet],
        viewing: findNightViewing(day, [planet], PLANET_RULE),
        measurements: {
          sky: elongation.visibility,
          ...measurePlanet(ephemeris, planet, maximumAt),
        },
      });
    });
}
