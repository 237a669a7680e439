import { Body, SearchAltitude } from 'astronomy-engine';

import type { Measurements } from '../../cards/condition';
import { getDayLengthRangeMs } from '../../sky/daylight';
import { createObserver } from '../../sky/positions';
import { CIVIL_TWILIGHT_ALTITUDE_DEG } from '../../sky/sunAltitudes';
import { addDays, DAY_MS, MINUTE_MS } from '../../time';
import type { FormulaInput } from './liveFormula';
import { findDaylight, type Daylight } from './solarDay';

/** The texts use the plural "minutes". */
const MIN_DURATION_MINUTES = 2;

function getDaylightMinutes({ sunrise, sunset }: Daylight): number {
  return (sunset - sunrise) / MINUTE_MS;
}

export function computeDayLength({ place, date }: FormulaInput): Measurements | null {
  const daylight = findDaylight(place, date);
  if (!daylight || getDaylightMinutes(daylight) < MIN_DURATION_MINUTES) return null;
  return {
    dayLengthMinutes: Math.round(getDaylightMinutes(daylight)),
    dayLengthPercent: Math.round(((daylight.sunset - daylight.sunrise) / DAY_MS) * 100),
  };
}

/** Compares the day length of `date` with that of 7 days before. */
export function computeDaylightChange({ place, date }: FormulaInput): Measurements | null {
  const current = findDaylight(place, date);
  const previous = findDaylight(place, addDays(date, -7));
  if (!current || !previous) return null;
  const differenceMinutes = getDaylightMinutes(current) - getDaylightMinutes(previous);
  const changeMinutes = Math.round(Math.abs(differenceMinutes));
  if (changeMinutes < MIN_DURATION_MINUTES) return null;
  return differenceMinutes > 0
    ? { changeMinutes, changeEn: 'longer', changeDe: 'länger' }
    : { changeMinutes, changeEn: 'shorter', changeDe: 'kürzer' };
}

export function computeDaylightRange({ place }: FormulaInput): Measurements | null {
  const { min, max } = getDayLengthRangeMs(place);
  const rangeMinutes = Math.round((max - min) / MINUTE_MS);
  return rangeMinutes < MIN_DURATION_MINUTES ? null : { rangeMinutes };
}

/** Returns the time from sunset to the end of civil twilight, or `null` if it does not end. */
export function computeTwilightLength({ place, date }: FormulaInput): Measurements | null {
  const daylight = findDaylight(place, date);
  if (!daylight) return null;
  const sunset = new Date(daylight.sunset);
  const observer = createObserver(place);
  const dusk = SearchAltitude(Body.Sun, observer, -1, sunset, 0.5, CIVIL_TWILIGHT_ALTITUDE_DEG);
  if (!dusk) return null;
  return { twilightMinutes: Math.round((dusk.date.getTime() - daylight.sunset) / MINUTE_MS) };
}
