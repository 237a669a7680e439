import { getMonth, getYear, type IsoDate } from '../time';

export const FIRST_EDITION_START_DATE: IsoDate = '2026-12-01';
export const MONTHS_PER_SEASON = 3;

/** Counts three-month seasons from `FIRST_EDITION_START_DATE`: 0 is December 2026 to February 2027. */
export function getSeasonIndex(date: IsoDate): number {
  const yearDifference = getYear(date) - getYear(FIRST_EDITION_START_DATE);
  const monthDifference = getMonth(date) - getMonth(FIRST_EDITION_START_DATE);
  return Math.floor((yearDifference * 12 + monthDifference) / MONTHS_PER_SEASON);
}
