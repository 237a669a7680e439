import { getMonth } from '../../time';
import { getEvening } from '../nightParts';
import { findNightViewing } from '../nightViewing';
import { getWeekday, listRoutineEvent } from '../routineEvents';
import type { SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';
import { CONSTELLATION_RULE } from '../visibilityRules';

/** The evening sky of a month is the same in both hemispheres. */
const CONSTELLATIONS = [
  { name: 'Orion', months: [12, 1, 2], center: { raDeg: 84, decDeg: -1 } },
  { name: 'Leo', months: [3, 4, 5], center: { raDeg: 162, decDeg: 18 } },
  { name: 'Cygnus', months: [6, 7, 8], center: { raDeg: 304, decDeg: 38 } },
  { name: 'Pegasus', months: [9, 10, 11], center: { raDeg: 354, decDeg: 22 } },
];

export function findConstellation(day: SkyDay): SkyEvent[] {
  if (getWeekday(day.date) !== 'friday') return [];

  return CONSTELLATIONS.filter(({ months }) => months.includes(getMonth(day.date))).flatMap(
    ({ name, center }) =>
      listRoutineEvent(day, {
        kind: 'constellation',
        variant: name,
        targets: [center],
        viewing: findNightViewing(day, [center], CONSTELLATION_RULE, { range: getEvening(day) }),
        measurements: { constellation: name },
      }),
  );
}
