import type { Interval } from '../intervals';
import { getEvening, getMorning } from '../nightParts';
import { findNightViewing } from '../nightViewing';
import { BRIGHT_PLANETS, measurePlanet, type BrightPlanet } from '../planets';
import { getWeekday, listRoutineEvent, type Weekday } from '../routineEvents';
import type { SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';
import { HIGH_PLANET_RULE } from '../visibilityRules';

type WeeklyPlanetKind = 'eveningPlanet' | 'morningPlanet';

/** Spread so that most days have a planet. Friday belongs to the constellation. */
const PLANET_WEEKDAYS: Record<BrightPlanet, Record<WeeklyPlanetKind, Weekday>> = {
  Mercury: { eveningPlanet: 'sunday', morningPlanet: 'tuesday' },
  Venus: { eveningPlanet: 'wednesday', morningPlanet: 'wednesday' },
  Mars: { eveningPlanet: 'monday', morningPlanet: 'sunday' },
  Jupiter: { eveningPlanet: 'saturday', morningPlanet: 'tuesday' },
  Saturn: { eveningPlanet: 'thursday', morningPlanet: 'monday' },
};

function findWeeklyPlanets(
  day: SkyDay,
  kind: WeeklyPlanetKind,
  getRange: (day: SkyDay) => Interval,
): SkyEvent[] {
  const weekday = getWeekday(day.date);
  return BRIGHT_PLANETS.filter((planet) => PLANET_WEEKDAYS[planet][kind] === weekday).flatMap(
    (planet) =>
      listRoutineEvent(day, {
        kind,
        variant: planet,
        type: 'planet',
        targets: [planet],
        viewing: findNightViewing(day, [planet], HIGH_PLANET_RULE, { range: getRange(day) }),
        measurements: measurePlanet(day.ephemeris, planet, day.night.start),
      }),
  );
}

export function findEveningPlanets(day: SkyDay): SkyEvent[] {
  return findWeeklyPlanets(day, 'eveningPlanet', getEvening);
}

export function findMorningPlanets(day: SkyDay): SkyEvent[] {
  return findWeeklyPlanets(day, 'morningPlanet', getMorning);
}
