import { clamp } from '../numeric';
import type { Coordinates, Place } from '../place/place';
import {
  addDays,
  DAY_MS,
  getInstant,
  getUtcOffsetMs,
  getYear,
  HOUR_MS,
  MINUTE_MS,
  type EpochMs,
  type IsoDate,
} from '../time';
import type { Ephemeris } from './ephemeris';
import type { Interval } from './intervals';
import type { SkyTarget } from './positions';

export type SkyPlace = Coordinates & Pick<Place, 'timezone'>;

/** The input of a finder: one date at one place. */
export interface SkyDay {
  place: SkyPlace;
  date: IsoDate;
  /** From 00:00 to 24:00 on the clock. */
  calendarDay: Interval;
  /** From mean solar noon on `date` to the next. */
  night: Interval;
  /** 22:00 on the clock. */
  eveningEnd: EpochMs;
  ephemeris: Ephemeris;
}

/** The mean Sun moves through one degree of geographic longitude in this time. */
export const MS_PER_DEGREE = DAY_MS / 360;

const EVENING_END_HOUR = 22;

/** Dusk and dawn are typically this far from midnight. */
const MAX_VIEWING_OFFSET_MS = 5 * HOUR_MS;

function getMeanNoon({ lonRounded, timezone }: SkyPlace, date: IsoDate): EpochMs {
  const solarOffsetMs = Math.round((lonRounded * MS_PER_DEGREE) / MINUTE_MS) * MINUTE_MS;
  // A zone across the date line, such as Pacific/Kiritimati, is a whole day from solar time. One
  // offset serves the whole year, so that daylight saving time cannot change the rounded result.
  const zoneOffsetMs = getUtcOffsetMs(Date.UTC(getYear(date), 0), timezone);
  const dateLineOffsetMs = Math.round((zoneOffsetMs - solarOffsetMs) / DAY_MS) * DAY_MS;
  return Date.parse(date) + DAY_MS / 2 - solarOffsetMs - dateLineOffsetMs;
}

export function createSkyDay(place: SkyPlace, date: IsoDate, ephemeris: Ephemeris): SkyDay {
  const noon = getMeanNoon(place, date);
  return {
    place,
    date,
    calendarDay: {
      start: getInstant(date, 0, place.timezone),
      end: getInstant(addDays(date, 1), 0, place.timezone),
    },
    night: { start: noon, end: noon + DAY_MS },
    eveningEnd: getInstant(date, EVENING_END_HOUR, place.timezone),
    ephemeris,
  };
}

/**
 * Returns the instants for which this night offers the nearest view of `target`: `night`, shifted
 * earlier for the evening sky and later for the morning sky. Consecutive results are adjacent.
 */
export function getNearestInstants({ night, ephemeris }: SkyDay, target: SkyTarget): Interval {
  function shiftBoundary(noon: EpochMs): EpochMs {
    const transitOffsetMs = (ephemeris.getLongitudeFromSunDeg(target, noon) - 180) * MS_PER_DEGREE;
    return noon + Math.round(clamp(transitOffsetMs, -MAX_VIEWING_OFFSET_MS, MAX_VIEWING_OFFSET_MS));
  }
  return { start: shiftBoundary(night.start), end: shiftBoundary(night.end) };
}
