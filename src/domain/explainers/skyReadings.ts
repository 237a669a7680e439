import { Body, Illumination, SearchMoonPhase } from 'astronomy-engine';

import type { Measurements } from '../cards/condition';
import { computeMoonDistance, computeSunlightAge } from '../facts/formulas/orbits';
import { findDaylight, findSolarNoon } from '../facts/formulas/solarDay';
import type { Place } from '../place/place';
import { getDayLengthRangeMs, measureDaylight } from '../sky/daylight';
import { measureMoon } from '../sky/moon';
import { measurePlanet } from '../sky/planets';
import type { SkyDay } from '../sky/skyDay';
import { DAY_MS, getLocalHour, MINUTE_MS, type EpochMs } from '../time';
import type { ReadingFormat } from './readingFormat';

type ReadingDay = SkyDay & { place: Place };

export interface SkyReading extends ReadingFormat {
  /** Returns `undefined` if the value does not exist on `day`, such as a sunset in polar day. */
  computeValue(day: ReadingDay): Measurements[string];
}

/** Longer than any synodic month, so a phase search always has a result. */
const PHASE_SEARCH_DAYS = 31;

function findPhaseOffsetDays(phaseDeg: number, start: EpochMs, direction: 1 | -1): number {
  const phaseTime = SearchMoonPhase(phaseDeg, new Date(start), direction * PHASE_SEARCH_DAYS)!;
  return Math.abs(phaseTime.date.getTime() - start) / DAY_MS;
}

function getMoonLitPercent({ ephemeris, eveningEnd }: ReadingDay): number {
  return Number(measureMoon(ephemeris, eveningEnd).illuminationPercent);
}

function defineReading(
  topic: SkyReading['topic'],
  unit: SkyReading['unit'],
  computeValue: SkyReading['computeValue'],
): SkyReading {
  return { topic, unit, computeValue };
}

function defineSunTime(findTime: (day: ReadingDay) => EpochMs | null | undefined): SkyReading {
  return defineReading('sun', 'hourOfDay', (day) => {
    const time = findTime(day);
    return time ? getLocalHour(time, day.place.timezone) : undefined;
  });
}

/** Counts nights from noon, so a phase after midnight belongs to the night that has begun. */
function definePhaseCountdown(phaseDeg: number): SkyReading {
  return defineReading('moon', 'nightsAhead', ({ night }) =>
    Math.floor(findPhaseOffsetDays(phaseDeg, night.start, 1)),
  );
}

function definePlanetReading(planet: Body, name: string, unit: SkyReading['unit']): SkyReading {
  return defineReading(
    'planet',
    unit,
    ({ ephemeris, eveningEnd }) => measurePlanet(ephemeris, planet, eveningEnd)[name],
  );
}

/** The readings that are computed on the device. */
export const SKY_READINGS = {
  sunriseHour: defineSunTime(({ place, date }) => findDaylight(place, date)?.sunrise),
  sunsetHour: defineSunTime(({ place, date }) => findDaylight(place, date)?.sunset),
  trueNoonHour: defineSunTime(({ place, date }) => findSolarNoon(place, date)),
  noonAltitudeDeg: defineReading('sun', 'degrees', (day) => measureDaylight(day).noonAltitudeDeg),
  dayLengthMinutes: defineReading('sun', 'minutes', (day) => measureDaylight(day).dayLengthMinutes),
  nightLengthMinutes: defineReading(
    'moon',
    'minutes',
    (day) => DAY_MS / MINUTE_MS - Number(measureDaylight(day).dayLengthMinutes),
  ),
  minDayLengthMinutes: defineReading(
    'sun',
    'minutes',
    ({ place }) => getDayLengthRangeMs(place).min / MINUTE_MS,
  ),
  maxDayLengthMinutes: defineReading(
    'sun',
    'minutes',
    ({ place }) => getDayLengthRangeMs(place).max / MINUTE_MS,
  ),
  sunDistanceKm: defineReading('sun', 'km', (day) => computeSunlightAge(day).sunDistanceKm),
  sunlightSeconds: defineReading(
    'sun',
    'seconds',
    (day) => computeSunlightAge(day).sunlightAgeSeconds,
  ),
  moonLitPercent: defineReading('moon', 'percent', getMoonLitPercent),
  earthLitPercent: defineReading('earth', 'percent', (day) => 100 - getMoonLitPercent(day)),
  moonDistanceKm: defineReading('moon', 'km', (day) => computeMoonDistance(day).moonDistanceKm),
  moonAgeDays: defineReading('moon', 'days', ({ eveningEnd }) =>
    findPhaseOffsetDays(0, eveningEnd, -1),
  ),
  daysToFullMoon: definePhaseCountdown(180),
  daysToNewMoon: definePhaseCountdown(0),
  mercuryElongationDeg: definePlanetReading(Body.Mercury, 'elongationDeg', 'degrees'),
  venusElongationDeg: definePlanetReading(Body.Venus, 'elongationDeg', 'degrees'),
  venusLitPercent: defineReading(
    'planet',
    'percent',
    ({ eveningEnd }) => 100 * Illumination(Body.Venus, new Date(eveningEnd)).phase_fraction,
  ),
  marsDistanceKm: definePlanetReading(Body.Mars, 'planetDistanceKm', 'km'),
  jupiterDistanceKm: definePlanetReading(Body.Jupiter, 'planetDistanceKm', 'km'),
  marsLightMinutes: definePlanetReading(Body.Mars, 'lightTravelMinutes', 'minutes'),
  jupiterLightMinutes: definePlanetReading(Body.Jupiter, 'lightTravelMinutes', 'minutes'),
  saturnLightMinutes: definePlanetReading(Body.Saturn, 'lightTravelMinutes', 'minutes'),
};
