import { listDatesFrom, type IsoDate } from '../time';
import { createEphemeris } from './ephemeris';
import { findConstellation } from './finders/constellation';
import { findDaylightChange } from './finders/daylightChange';
import { findEarthApsis } from './finders/earthApsis';
import { findElongations } from './finders/elongation';
import { findFullMoon } from './finders/fullMoon';
import { findGoldenHandle } from './finders/goldenHandle';
import { findLunarEclipse } from './finders/lunarEclipse';
import { findMeteorShowers } from './finders/meteorShower';
import { findMoonConjunctions } from './finders/moonConjunction';
import { findMoonPhases } from './finders/moonPhase';
import { findOppositions } from './finders/opposition';
import { findPlanetConjunctions } from './finders/planetConjunction';
import { findPlanetParade } from './finders/planetParade';
import { findPolarPeriod } from './finders/polarPeriod';
import { findSeasonStart } from './finders/seasonStart';
import { findSolarEclipse } from './finders/solarEclipse';
import { findSunTimeExtremes } from './finders/sunTimeExtreme';
import { findVenusBrightest } from './finders/venusBrightest';
import { findEveningPlanets, findMorningPlanets } from './finders/weeklyPlanet';
import { createSkyDay, type SkyDay, type SkyPlace } from './skyDay';
import { SKY_EVENT_KINDS, type SkyEvent, type SkyEventKind } from './skyEvent';

/** A finder receives one date at a time, so its result cannot depend on the requested range. */
const FINDERS: Record<SkyEventKind, (day: SkyDay) => SkyEvent[]> = {
  moonPhase: findMoonPhases,
  goldenHandle: findGoldenHandle,
  fullMoon: findFullMoon,
  lunarEclipse: findLunarEclipse,
  moonConjunction: findMoonConjunctions,
  solarEclipse: findSolarEclipse,
  meteorShower: findMeteorShowers,
  eveningPlanet: findEveningPlanets,
  morningPlanet: findMorningPlanets,
  elongation: findElongations,
  venusBrightest: findVenusBrightest,
  opposition: findOppositions,
  planetConjunction: findPlanetConjunctions,
  planetParade: findPlanetParade,
  seasonStart: findSeasonStart,
  earthApsis: findEarthApsis,
  sunTimeExtreme: findSunTimeExtremes,
  daylightChange: findDaylightChange,
  polarPeriod: findPolarPeriod,
  constellation: findConstellation,
};

/**
 * Returns the events whose `packDate` is one of the `dayCount` dates from `startDate`, visible or
 * not, sorted by `peak`. Restricting `kinds` makes a search over a long range faster.
 */
export function findSkyEvents(
  place: SkyPlace,
  startDate: IsoDate,
  dayCount: number,
  kinds: readonly SkyEventKind[] = SKY_EVENT_KINDS,
): SkyEvent[] {
  const ephemeris = createEphemeris();
  return listDatesFrom(startDate, dayCount)
    .map((date) => createSkyDay(place, date, ephemeris))
    .flatMap((day) => kinds.flatMap((kind) => FINDERS[kind](day)))
    .sort((first, second) => first.peak - second.peak || (first.id < second.id ? -1 : 1));
}
