import { Body, Illumination, SearchPeakMagnitude } from 'astronomy-engine';

import type { EpochMs } from '../../time';
import { createSkyEvent } from '../createSkyEvent';
import { includesTime } from '../intervals';
import { findNightViewing } from '../nightViewing';
import { measurePlanet } from '../planets';
import { hasMaximumNear } from '../search';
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

  const instants = getNearestInstants(day, Body.Venus);
  const maximumAt = SearchPeakMagnitude(Body.Venus, new Date(instants.start)).time.date.getTime();
  if (!includesTime(instants, maximumAt)) return [];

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
