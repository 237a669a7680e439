import { Body, SearchHourAngle, SearchRiseSet } from 'astronomy-engine';

import type { Place } from '../../place/place';
import { createObserver } from '../../sky/positions';
import { getInstant, type EpochMs, type IsoDate } from '../../time';

export interface Daylight {
  sunrise: EpochMs;
  sunset: EpochMs;
}

/** Beyond this latitude the Sun's daily arc is too flat for a distinct noon, sunrise or sunset. */
const MAX_LATITUDE_DEG = 85;

/** Returns the Sun's meridian transit on the local `date`, or `null` near a pole. */
export function findSolarNoon(place: Place, date: IsoDate): EpochMs | null {
  if (Math.abs(place.latRounded) > MAX_LATITUDE_DEG) return null;
  const dayStart = new Date(getInstant(date, 0, place.timezone));
  return SearchHourAngle(Body.Sun, createObserver(place), 0, dayStart).time.date.getTime();
}

/** Returns the sunrise and sunset around the solar noon of `date`, or `null` if one is missing. */
export function findDaylight(place: Place, date: IsoDate): Daylight | null {
  const noon = findSolarNoon(place, date);
  if (noon === null) return null;
  const observer = createObserver(place);
  const sunrise = SearchRiseSet(Body.Sun, observer, +1, new Date(noon), -0.5);
  const sunset = SearchRiseSet(Body.Sun, observer, -1, new Date(noon), 0.5);
  return sunrise && sunset && { sunrise: sunrise.date.getTime(), sunset: sunset.date.getTime() };
}
