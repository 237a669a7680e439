import { Body } from 'astronomy-engine';

import { createApparentTrack } from '../sky/altitudeTrack';
import { getSunPath } from '../sky/daylight';
import { createEphemeris } from '../sky/ephemeris';
import {
  createIntervalAround,
  findIntervals,
  listSampleTimes,
  type Interval,
} from '../sky/intervals';
import { getMoonIllumination } from '../sky/moon';
import { findDarkIntervals } from '../sky/nightViewing';
import { createSkyDay, type SkyDay, type SkyPlace } from '../sky/skyDay';
import { DARK_SKY_RULE, MOON_RULE, PLANET_RULE } from '../sky/visibilityRules';
import {
  addDays,
  DAY_MS,
  getInstant,
  getLocalDate,
  getLocalHour,
  getUtcOffsetMs,
  HOUR_MS,
  type EpochMs,
  type IsoDate,
} from '../time';

type NightKind = 'ordinary' | 'whiteNight' | 'polarDay' | 'polarNight';

export interface Night {
  /** The local date on which the night begins. */
  date: IsoDate;
  kind: NightKind;
  /** From sunset to sunrise, within `MIN_SEMI_DURATION_MS` and `MAX_SEMI_DURATION_MS`. */
  span: Interval;
  /** The part of `span` that is dark enough for stars, or else its least bright hours. */
  viewingPeriod: Interval;
  /** Absent in polar day and in a white night. */
  darkestPeriod?: Interval;
}

/** The bounds of the time from solar midnight to either end of `Night.span`. */
const MIN_SEMI_DURATION_MS = 3 * HOUR_MS;
const MAX_SEMI_DURATION_MS = 9 * HOUR_MS;

/** A thinner Moon does not noticeably brighten the sky. */
const MIN_BRIGHT_MOON_ILLUMINATION = 0.25;

const FEATURED_HOUR = 21;

/** Until this local hour, the current night is the one that began on the previous date. */
const NIGHT_END_HOUR = 5;

function findDarkestPeriod(day: SkyDay, darkPeriod: Interval): Interval {
  const sunlessPeriod =
    findDarkIntervals(day, DARK_SKY_RULE.idealSunAltitudeDeg, darkPeriod).at(0) ?? darkPeriod;
  if (getMoonIllumination(day.ephemeris, sunlessPeriod.start) < MIN_BRIGHT_MOON_ILLUMINATION) {
    return sunlessPeriod;
  }
  const getMoonAltitudeDeg = createApparentTrack(day, Body.Moon);
  const moonlessPeriods = findIntervals(sunlessPeriod, (time) => getMoonAltitudeDeg(time) < 0);
  return moonlessPeriods.find(({ start, end }) => end - start >= HOUR_MS) ?? sunlessPeriod;
}

export function computeNight(place: SkyPlace, date: IsoDate): Night {
  const day = createSkyDay(place, date, createEphemeris());
  const { transitAt, dayLengthMs } = getSunPath(day, day.night.start);
  const midnight = transitAt + DAY_MS / 2;
  const maxSpan = createIntervalAround(midnight, MAX_SEMI_DURATION_MS);
  const [sunDown, twilight, dark] = [MOON_RULE, PLANET_RULE, DARK_SKY_RULE].map((rule) =>
    findDarkIntervals(day, rule.maxSunAltitudeDeg, maxSpan).at(0),
  );
  const minSpan = createIntervalAround(midnight, MIN_SEMI_DURATION_MS);
  const span = sunDown && sunDown.start < minSpan.start ? sunDown : minSpan;
  const viewingPeriod = dark ?? twilight ?? createIntervalAround(midnight, HOUR_MS);

  if (!dark) {
    return { date, kind: dayLengthMs === DAY_MS ? 'polarDay' : 'whiteNight', span, viewingPeriod };
  }
  const kind = dayLengthMs === 0 ? 'polarNight' : 'ordinary';
  return { date, kind, span, viewingPeriod, darkestPeriod: findDarkestPeriod(day, dark) };
}

/** Returns the night in progress or, from dawn or `NIGHT_END_HOUR`, the next one. */
export function computeCurrentNight(place: SkyPlace, now: EpochMs): Night {
  const today = getLocalDate(now, place.timezone);
  if (getLocalHour(now, place.timezone) < NIGHT_END_HOUR) {
    const previousNight = computeNight(place, addDays(today, -1));
    if (now < previousNight.viewingPeriod.end) return previousNight;
  }
  return computeNight(place, today);
}

/** Returns the whole local hours of `night` that are after `now`. */
export function listNightHours({ span }: Night, now: EpochMs, timezone: string): EpochMs[] {
  const offsetMs = getUtcOffsetMs(span.start, timezone);
  const localSpan = { start: span.start + offsetMs, end: span.end + offsetMs };
  return listSampleTimes(localSpan, HOUR_MS)
    .filter((localTime) => localTime % HOUR_MS === 0)
    .map((localTime) => localTime - offsetMs)
    .filter((time) => time > now);
}

/**
 * Returns `FEATURED_HOUR` or, if the sky is still bright then, the first hour of the viewing period.
 * Returns `undefined` once that hour has passed; the current sky is featured instead.
 */
export function findFeaturedHour(
  night: Night,
  now: EpochMs,
  timezone: string,
): EpochMs | undefined {
  const earliestTime = Math.max(
    getInstant(night.date, FEATURED_HOUR, timezone),
    night.viewingPeriod.start,
  );
  if (now >= earliestTime) return undefined;
  return listNightHours(night, now, timezone).find((time) => time >= earliestTime);
}
