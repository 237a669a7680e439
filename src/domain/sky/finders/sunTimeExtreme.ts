import { Body } from 'astronomy-engine';

import { roundTo } from '../../numeric';
import { DAY_MS, getLocalHour, MINUTE_MS } from '../../time';
import { createSkyEvent } from '../createSkyEvent';
import { getSunPath, measureDaylight } from '../daylight';
import {
  findHorizonCrossing,
  findHorizonViewing,
  HORIZON_CROSSING_SIGNS,
  type HorizonCrossing,
} from '../horizonViewing';
import { createIntervalAround } from '../intervals';
import type { SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';

interface Extreme {
  name: string;
  crossing: HorizonCrossing;
  /** 1 for the latest time of day and -1 for the earliest. */
  sign: number;
}

const EXTREMES: Extreme[] = [
  { name: 'earliestSunrise', crossing: 'rise', sign: -1 },
  { name: 'latestSunrise', crossing: 'rise', sign: 1 },
  { name: 'earliestSunset', crossing: 'set', sign: -1 },
  { name: 'latestSunset', crossing: 'set', sign: 1 },
];

/** The adjacent days, then the rest of the year, because the tropics have two local extremes. */
const COMPARED_DAY_OFFSETS = [-1, 1, ...Array.from({ length: 21 }, (_, index) => 80 + 10 * index)];

const VIEWING_DURATION_MS = 30 * MINUTE_MS;

/** Returns the time from mean noon to the crossing, `dayOffset` days after `day`. */
function estimateCrossingOffsetMs(
  day: SkyDay,
  crossing: HorizonCrossing,
  dayOffset: number,
): number {
  const noon = day.night.start + dayOffset * DAY_MS;
  const side = -HORIZON_CROSSING_SIGNS[crossing];
  const { transitAt, dayLengthMs } = getSunPath(day, noon + (side * DAY_MS) / 4);
  return transitAt - noon + (side * dayLengthMs) / 2;
}

/** Compares mean solar times, so daylight saving time has no effect. */
function isYearlyExtreme(day: SkyDay, { crossing, sign }: Extreme): boolean {
  const value = sign * estimateCrossingOffsetMs(day, crossing, 0);
  return COMPARED_DAY_OFFSETS.every(
    (dayOffset) => sign * estimateCrossingOffsetMs(day, crossing, dayOffset) < value,
  );
}

export function findSunTimeExtremes(day: SkyDay): SkyEvent[] {
  return EXTREMES.filter((extreme) => isYearlyExtreme(day, extreme)).flatMap(
    ({ name, crossing }) => {
      const estimate = day.night.start + estimateCrossingOffsetMs(day, crossing, 0);
      const range = createIntervalAround(estimate, VIEWING_DURATION_MS);
      const maximumAt = findHorizonCrossing(Body.Sun, crossing, day.place, range);
      // Polar day and polar night have no crossing.
      if (maximumAt === undefined) return [];
      const viewing = findHorizonViewing(day, Body.Sun, range, maximumAt);
      if (!viewing) return [];

      const hour = roundTo(getLocalHour(maximumAt, day.place.timezone), 4);
      return createSkyEvent(day, {
        kind: 'sunTimeExtreme',
        variant: name,
        maximumAt,
        targets: [Body.Sun],
        viewing,
        measurements: {
          extreme: name,
          [crossing === 'rise' ? 'sunriseHour' : 'sunsetHour']: hour,
          ...measureDaylight(day),
        },
      });
    },
  );
}
