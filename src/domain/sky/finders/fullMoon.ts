import { Body } from 'astronomy-engine';

import { DAY_MS, getInstant, getLocalDate, getMonth, type EpochMs } from '../../time';
import { createSkyEvent } from '../createSkyEvent';
import { findAdjacentApsides, findMoonPhaseTime, measureMoon } from '../moon';
import { findNightViewing } from '../nightViewing';
import type { SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';
import { MOON_RULE } from '../visibilityRules';

type MoonSize = 'supermoon' | 'micromoon' | 'ordinary';

/** Proximity is 0 at the apogee of the current orbit and 1 at its perigee. */
const SUPERMOON_MIN_PROXIMITY = 0.9;
const MICROMOON_MAX_PROXIMITY = 0.1;

/** A distance in this range is ordinary in every orbit, so the apsides are not searched. */
const ORDINARY_MIN_DISTANCE_KM = 374_000;
const ORDINARY_MAX_DISTANCE_KM = 399_000;

const MIN_LUNATION_MS = 29 * DAY_MS;

function getMoonSize({ ephemeris }: SkyDay, time: EpochMs): MoonSize {
  const distanceKm = ephemeris.getDistanceKm(Body.Moon, time);
  if (distanceKm > ORDINARY_MIN_DISTANCE_KM && distanceKm < ORDINARY_MAX_DISTANCE_KM) {
    return 'ordinary';
  }
  const apsisDistancesKm = findAdjacentApsides(time).map((apsis) => apsis.dist_km);
  const apogeeKm = Math.max(...apsisDistancesKm);
  const proximity = (apogeeKm - distanceKm) / (apogeeKm - Math.min(...apsisDistancesKm));
  if (proximity >= SUPERMOON_MIN_PROXIMITY) return 'supermoon';
  return proximity <= MICROMOON_MAX_PROXIMITY ? 'micromoon' : 'ordinary';
}

/** Whether the full moon at `time` is the second of its local calendar month. */
function isBlueMoon({ place, ephemeris }: SkyDay, time: EpochMs): boolean {
  const firstDate = `${getLocalDate(time, place.timezone).slice(0, 7)}-01`;
  const monthStart = getInstant(firstDate, 0, place.timezone);
  // About one lunation before `time`, a Moon that is still waxing is about to be full.
  return (
    time - monthStart > MIN_LUNATION_MS &&
    ephemeris.getLongitudeFromSunDeg(Body.Moon, monthStart) < 180
  );
}

export function findFullMoon(day: SkyDay): SkyEvent[] {
  const maximumAt = findMoonPhaseTime(day, 180, day.night);
  if (maximumAt === undefined) return [];

  const size = getMoonSize(day, maximumAt);
  const isSecondInMonth = isBlueMoon(day, maximumAt);
  return [
    createSkyEvent(day, {
      kind: 'fullMoon',
      type: size === 'supermoon' ? 'supermoon' : 'fullMoon',
      significance: size === 'supermoon' || isSecondInMonth ? 'major' : 'ordinary',
      maximumAt,
      targets: [Body.Moon],
      viewing: findNightViewing(day, [Body.Moon], MOON_RULE),
      canAwardNextNight: true,
      measurements: {
        month: getMonth(getLocalDate(maximumAt, day.place.timezone)),
        ordinalInMonth: isSecondInMonth ? 2 : 1,
        size,
        ...measureMoon(day.ephemeris, maximumAt),
      },
    }),
  ];
}
