import { Body, DEG2RAD } from 'astronomy-engine';

import type { Measurements } from '../cards/condition';
import { clamp, roundTo, wrapDegrees } from '../numeric';
import type { Coordinates } from '../place/place';
import { DAY_MS, MINUTE_MS, type EpochMs, type IsoDate } from '../time';
import { createEphemeris } from './ephemeris';
import { createSkyDay, MS_PER_DEGREE, type SkyDay, type SkyPlace } from './skyDay';
import { SUNRISE_ALTITUDE_DEG } from './sunAltitudes';
import { getSubpoint } from './viewpoint';

/** The Sun's daily path for its position at one instant. It needs no rise or set search. */
export interface SunPath {
  transitAt: EpochMs;
  /** 0 in polar night and `DAY_MS` in polar day. */
  dayLengthMs: number;
  noonAltitudeDeg: number;
}

const OBLIQUITY_DEG = 23.44;

function getDayLengthMs(latitudeDeg: number, declinationDeg: number): number {
  const latitude = latitudeDeg * DEG2RAD;
  const declination = declinationDeg * DEG2RAD;
  const cosHourAngle =
    (Math.sin(SUNRISE_ALTITUDE_DEG * DEG2RAD) - Math.sin(latitude) * Math.sin(declination)) /
    (Math.cos(latitude) * Math.cos(declination));
  return (Math.acos(clamp(cosHourAngle, -1, 1)) / Math.PI) * DAY_MS;
}

export function getDayLengthRangeMs({ latRounded }: Coordinates): { min: number; max: number } {
  return {
    min: getDayLengthMs(Math.abs(latRounded), -OBLIQUITY_DEG),
    max: getDayLengthMs(Math.abs(latRounded), OBLIQUITY_DEG),
  };
}

/** Returns the path whose transit is nearest to `time`. */
export function getSunPath({ place, ephemeris }: SkyDay, time: EpochMs): SunPath {
  const { latitude: declinationDeg, longitude } = getSubpoint(ephemeris.getVector(Body.Sun, time));
  return {
    transitAt: Math.round(time + wrapDegrees(longitude - place.lonRounded) * MS_PER_DEGREE),
    dayLengthMs: getDayLengthMs(place.latRounded, declinationDeg),
    noonAltitudeDeg: 90 - Math.abs(place.latRounded - declinationDeg),
  };
}

export function computeSunPath(place: SkyPlace, date: IsoDate): SunPath {
  const day = createSkyDay(place, date, createEphemeris());
  return getSunPath(day, day.night.start);
}

export function measureDaylight(day: SkyDay): Measurements {
  const { dayLengthMs, noonAltitudeDeg } = getSunPath(day, day.night.start);
  return {
    dayLengthMinutes: Math.round(dayLengthMs / MINUTE_MS),
    noonAltitudeDeg: roundTo(noonAltitudeDeg),
  };
}
