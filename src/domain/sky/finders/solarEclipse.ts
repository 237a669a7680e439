import { Body } from 'astronomy-engine';

import { createSkyEvent } from '../createSkyEvent';
import { getObscurationPercent } from '../discs';
import { findHorizonViewing } from '../horizonViewing';
import { includesTime, padInterval } from '../intervals';
import { findMoonPhaseTime } from '../moon';
import type { SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';
import {
  findGlobalSolarEclipse,
  findLocalSolarEclipse,
  getSolarDiscs,
  getSolarEclipseKind,
  MAX_SEMI_DURATION_MS,
} from '../solarEclipses';

export function findSolarEclipse(day: SkyDay): SkyEvent[] {
  const { place, calendarDay, ephemeris } = day;
  const newMoonAt = findMoonPhaseTime(day, 0, padInterval(calendarDay, MAX_SEMI_DURATION_MS));
  if (newMoonAt === undefined) return [];
  const eclipse = findGlobalSolarEclipse(ephemeris, newMoonAt);
  if (!eclipse) return [];

  const local = findLocalSolarEclipse(place, eclipse);
  const viewing = local && findHorizonViewing(day, Body.Sun, local.partialPhase, local.maximumAt);
  const peak = viewing?.peak ?? eclipse.maximumAt;
  if (!includesTime(calendarDay, peak)) return [];

  const discs = getSolarDiscs(viewing ? place : eclipse.viewpoint, peak);
  return [
    createSkyEvent(day, {
      kind: 'solarEclipse',
      type: 'solarEclipse',
      significance: 'major',
      maximumAt: eclipse.maximumAt,
      targets: [Body.Sun],
      viewing,
      viewpoint: eclipse.viewpoint,
      centralPhase: local?.centralPhase,
      measurements: {
        eclipse: getSolarEclipseKind(discs),
        obscurationPercent: getObscurationPercent(discs),
      },
    }),
  ];
}
