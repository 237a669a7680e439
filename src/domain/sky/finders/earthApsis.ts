import { ApsisKind, Body, SearchPlanetApsis } from 'astronomy-engine';

import { getMonth } from '../../time';
import { createCalendarEvent } from '../calendarEvents';
import { includesTime } from '../intervals';
import type { SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';

const APSIS_MONTHS = [1, 7];

export function findEarthApsis(day: SkyDay): SkyEvent[] {
  if (!APSIS_MONTHS.includes(getMonth(day.date))) return [];

  const apsis = SearchPlanetApsis(Body.Earth, new Date(day.calendarDay.start));
  const maximumAt = apsis.time.date.getTime();
  if (!includesTime(day.calendarDay, maximumAt)) return [];

  return [
    createCalendarEvent(day, {
      kind: 'earthApsis',
      maximumAt,
      measurements: {
        apsis: apsis.kind === ApsisKind.Pericenter ? 'perihelion' : 'aphelion',
        sunDistanceKm: Number(apsis.dist_km.toPrecision(4)),
      },
    }),
  ];
}
