import { Body, Illumination } from 'astronomy-engine';

import type { EpochMs } from '../../time';
import { createSkyEvent } from '../createSkyEvent';
import { findNightViewing } from '../nightViewing';
import { isInSolarGlare, measurePlanet } from '../planets';
import { findExtremum, hasMaximumNear } from '../search';
import { getNearestInstants, type SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';
import { PLANET_RULE } from '../visibilityRules';

/** Venus is always nearer than this at its greatest brilliancy. */
const MAX_DISTANCE_KM = 75e6;

function getBrightness(time: EpochMs): number {
  return -Illumination(Body.Venus, new Date(time)).mag;
}

export function findVenusBrightest(day: SkyDay): SkyEvent[] {
  const { ephemeris, night } = day;
  const isNear = ephemeris.getDistanceKm(Body.Venus, night.start) < MAX_DISTANCE_KM;
  if (!isNear || !hasMaximumNear(getBrightness, night)) return [];

  const maximumAt = findExtremum(getBrightness, getNearestInstants(day, Body.Venus));
  // Forward scattering causes a weaker maximum at inferior conjunction.
  if (maximumAt === undefined || isInSolarGlare(ephemeris, [Body.Venus], maximumAt)) return [];

  return [
    createSkyEvent(day, {
      kind: 'venusBrightest',
      type: 'planet',
      significance: 'major',
      maximumAt,
      targets: [Body.Venus],
      viewing: findNightViewing(day, [Body.Venus], PLANET_RULE),
      measurements: measurePlanet(ephemeris, Body.Venus, maximumAt),
    }),
  ];
}
