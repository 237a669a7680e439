import { Body, PlanetOrbitalPeriod } from 'astronomy-engine';

import type { Measurements } from '../../cards/condition';
import { roundToMultiple } from '../../numeric';
import { countDaysBetween } from '../../time';
import type { FormulaInput } from './liveFormula';

const DAYS_PER_YEAR = 365.25;

/** Voyager 1 is one light-day from the Sun on this date and recedes at 16.9 km/s. */
const VOYAGER_EPOCH = { date: '2027-01-28', distanceKm: 25_902_000_000 };
const VOYAGER_KM_PER_DAY = 1_460_000;

/** The text places Voyager 1 in interstellar space, which it entered on this date. */
const HELIOPAUSE_CROSSING_DATE = '2012-08-25';

const HALLEY_PERIHELION_DATE = '2061-07-28';
const PLUTO_DISCOVERY_DATE = '1930-02-18';

/** Returns the distance from the Sun by linear extrapolation from `VOYAGER_EPOCH`. */
export function computeVoyagerDistance({ date }: FormulaInput): Measurements | null {
  if (date < HELIOPAUSE_CROSSING_DATE) return null;
  const dayCount = countDaysBetween(VOYAGER_EPOCH.date, date);
  const distanceKm = VOYAGER_EPOCH.distanceKm + dayCount * VOYAGER_KM_PER_DAY;
  return { voyagerDistanceKm: roundToMultiple(distanceKm, 10_000_000) };
}

/** Returns the years until the next perihelion; the text needs at least 2. */
export function computeHalleyCountdown({ date }: FormulaInput): Measurements | null {
  const remainingYears = Math.round(countDaysBetween(date, HALLEY_PERIHELION_DATE) / DAYS_PER_YEAR);
  return remainingYears >= 2 ? { remainingYears } : null;
}

/** Returns the elapsed share of Pluto's first orbital period since its discovery. */
export function computePlutoYearShare({ date }: FormulaInput): Measurements | null {
  const elapsedDays = countDaysBetween(PLUTO_DISCOVERY_DATE, date);
  const plutoYearPercent = Math.round((elapsedDays / PlanetOrbitalPeriod(Body.Pluto)) * 100);
  return plutoYearPercent < 100 ? { plutoYearPercent } : null;
}
