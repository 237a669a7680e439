import { Body, EclipseKind } from 'astronomy-engine';

import { HOUR_MS, type EpochMs } from '../../time';
import { createSkyEvent } from '../createSkyEvent';
import { getObscurationPercent } from '../discs';
import { findHorizonViewing } from '../horizonViewing';
import { includesTime, padInterval } from '../intervals';
import { findGlobalLunarEclipse, getShadowDiscs, type GlobalLunarEclipse } from '../lunarEclipses';
import { findMoonPhaseTime, measureMoon } from '../moon';
import type { SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';

/** The upper bound of the time between full moon and greatest eclipse. */
const MAX_PEAK_OFFSET_MS = HOUR_MS / 2;

function getPhaseKind({ isPenumbral, totalPhase }: GlobalLunarEclipse, time: EpochMs): EclipseKind {
  if (isPenumbral) return EclipseKind.Penumbral;
  return totalPhase && includesTime(totalPhase, time) ? EclipseKind.Total : EclipseKind.Partial;
}

export function findLunarEclipse(day: SkyDay): SkyEvent[] {
  const { ephemeris, night } = day;
  const fullMoonAt = findMoonPhaseTime(day, 180, padInterval(night, MAX_PEAK_OFFSET_MS));
  if (fullMoonAt === undefined) return [];
  const eclipse = findGlobalLunarEclipse(ephemeris, fullMoonAt);
  if (!eclipse || !includesTime(night, eclipse.maximumAt)) return [];

  const { maximumAt, noticeablePhase, isPenumbral } = eclipse;
  const horizonViewing = findHorizonViewing(day, Body.Moon, noticeablePhase, maximumAt);
  // A penumbral eclipse is noticeable only around its maximum.
  const viewing = isPenumbral && horizonViewing?.peak !== maximumAt ? undefined : horizonViewing;
  const peak = viewing?.peak ?? maximumAt;
  const { umbra } = getShadowDiscs(ephemeris, peak);

  return [
    createSkyEvent(day, {
      kind: 'lunarEclipse',
      type: 'lunarEclipse',
      significance: isPenumbral ? 'ordinary' : 'major',
      maximumAt,
      targets: [Body.Moon],
      viewing,
      globalWindow: noticeablePhase,
      centralPhase: eclipse.totalPhase,
      measurements: {
        eclipse: getPhaseKind(eclipse, peak),
        obscurationPercent: isPenumbral ? 0 : getObscurationPercent(umbra),
        ...measureMoon(ephemeris, peak),
      },
    }),
  ];
}
