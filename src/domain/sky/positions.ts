import { Body, Equator, Horizon, MoonPhase, Observer } from 'astronomy-engine';

import type { Coordinates } from '../place/place';
import type { EpochMs } from '../time';

export interface HorizontalPosition {
  altitudeDeg: number;
  /** 0 is north and 90 is east. */
  azimuthDeg: number;
}

export function createObserver({ latRounded, lonRounded }: Coordinates): Observer {
  return new Observer(latRounded, lonRounded, 0);
}

/** Returns the apparent position of the center of `body`, refraction included. */
export function getBodyPosition(body: Body, place: Coordinates, time: EpochMs): HorizontalPosition {
  const observer = createObserver(place);
  const date = new Date(time);
  const { ra, dec } = Equator(body, date, observer, true, true);
  const { altitude, azimuth } = Horizon(date, observer, ra, dec, 'normal');
  return { altitudeDeg: altitude, azimuthDeg: azimuth };
}

export function getSunPosition(place: Coordinates, time: EpochMs): HorizontalPosition {
  return getBodyPosition(Body.Sun, place, time);
}

export function getMoonPosition(place: Coordinates, time: EpochMs): HorizontalPosition {
  return getBodyPosition(Body.Moon, place, time);
}

/** Returns 0 at new moon, 90 at first quarter, 180 at full moon and 270 at last quarter. */
export function getMoonPhaseDeg(time: EpochMs): number {
  return MoonPhase(new Date(time));
}
