import { isSouthernHemisphere, type Coordinates } from '../place/place';
import { addDays, getMonth, getUtcDate, getYear, type IsoDate } from '../time';
import { FIRST_EDITION_START_DATE, MONTHS_PER_SEASON } from './seasonIndex';

/** In the page order of the northern hemisphere. */
export const SEASON_NAMES = ['winter', 'spring', 'summer', 'autumn'] as const;

/** In page order. */
export const CALENDAR_QUARTERS = ['dec-feb', 'mar-may', 'jun-aug', 'sep-nov'] as const;

export const SEASONS_PER_EDITION = CALENDAR_QUARTERS.length;

export type SeasonName = (typeof SEASON_NAMES)[number];

export type CalendarQuarter = (typeof CALENDAR_QUARTERS)[number];

/**
 * A name follows the hemisphere, which suits weather and daylight. A quarter is the same
 * everywhere, which suits events that are bound to dates, such as meteor showers.
 */
export type SeasonId = SeasonName | CalendarQuarter;

export interface Season {
  /** The value of `getSeasonIndex` for the season's dates. */
  index: number;
  name: SeasonName;
  quarter: CalendarQuarter;
  startDate: IsoDate;
  /** Inclusive. */
  endDate: IsoDate;
}

function getStartDate(seasonIndex: number): IsoDate {
  const monthIndex = getMonth(FIRST_EDITION_START_DATE) - 1 + seasonIndex * MONTHS_PER_SEASON;
  return getUtcDate(Date.UTC(getYear(FIRST_EDITION_START_DATE), monthIndex));
}

/** Returns 0 to 3, also for a negative `seasonIndex`. */
function getPageIndex(seasonIndex: number): number {
  return ((seasonIndex % SEASONS_PER_EDITION) + SEASONS_PER_EDITION) % SEASONS_PER_EDITION;
}

export function getSeason(seasonIndex: number, place: Coordinates): Season {
  const hemisphereOffset = isSouthernHemisphere(place) ? SEASONS_PER_EDITION / 2 : 0;
  return {
    index: seasonIndex,
    name: SEASON_NAMES[getPageIndex(seasonIndex + hemisphereOffset)],
    quarter: CALENDAR_QUARTERS[getPageIndex(seasonIndex)],
    startDate: getStartDate(seasonIndex),
    endDate: addDays(getStartDate(seasonIndex + 1), -1),
  };
}
