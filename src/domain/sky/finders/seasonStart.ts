import { Body } from 'astronomy-engine';

import { isSouthernHemisphere } from '../../place/place';
import { createCalendarEvent } from '../calendarEvents';
import { findAngleCrossing } from '../search';
import type { SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';

const SEASON_STARTS = [
  { solarLongitudeDeg: 0, northern: 'spring', southern: 'autumn' },
  { solarLongitudeDeg: 90, northern: 'summer', southern: 'winter' },
  { solarLongitudeDeg: 180, northern: 'autumn', southern: 'spring' },
  { solarLongitudeDeg: 270, northern: 'winter', southern: 'summer' },
];

export function findSeasonStart(day: SkyDay): SkyEvent[] {
  return SEASON_STARTS.flatMap(({ solarLongitudeDeg, northern, southern }) => {
    const maximumAt = findAngleCrossing(
      (time) => day.ephemeris.getLongitudeDeg(Body.Sun, time) - solarLongitudeDeg,
      day.calendarDay,
    );
    if (maximumAt === undefined) return [];

    return createCalendarEvent(day, {
      kind: 'seasonStart',
      maximumAt,
      measurements: { season: isSouthernHemisphere(day.place) ? southern : northern },
    });
  });
}
