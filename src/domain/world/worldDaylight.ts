import { Body, RAD2DEG } from 'astronomy-engine';

import referenceCities from '@/data/referenceCities.json';

import type { LocalizedFields } from '../locale/locale';
import { wrapDegrees } from '../numeric';
import { EARTH_RADIUS_KM, getDistanceKm, roundCoordinates, type Coordinates } from '../place/place';
import { createEphemeris } from '../sky/ephemeris';
import { SUNRISE_ALTITUDE_DEG } from '../sky/sunAltitudes';
import { getSubpoint } from '../sky/viewpoint';
import type { EpochMs } from '../time';
import { findRegion } from './regions';

type NamedPoint = Coordinates & LocalizedFields<'name'>;

export interface WorldDaylight {
  /** The subsolar point, named after its region. */
  overhead: NamedPoint;
  /** A city at sunrise or, without one, the region in which the Sun is rising on the equator. */
  sunrise: NamedPoint;
  polarDay?: NamedPoint;
  polarNight?: NamedPoint;
}

/** Six minutes at the equator. */
const SUNRISE_TOLERANCE_DEG = 1.5;

/** By ascending distance from the equator, so that the first match is the best known. */
const POLAR_PLACES: NamedPoint[] = [
  { nameEn: 'Tromsø', nameDe: 'Tromsø', latRounded: 69.65, lonRounded: 18.96 },
  { nameEn: 'Svalbard', nameDe: 'Spitzbergen', latRounded: 78.22, lonRounded: 15.65 },
  { nameEn: 'North Pole', nameDe: 'Nordpol', latRounded: 90, lonRounded: 0 },
  { nameEn: 'South Pole', nameDe: 'Südpol', latRounded: -90, lonRounded: 0 },
];

function isInPolarDay({ latRounded }: Coordinates, subsolarPoint: Coordinates): boolean {
  return Math.abs(latRounded + subsolarPoint.latRounded) - 90 > SUNRISE_ALTITUDE_DEG;
}

function isInPolarNight({ latRounded }: Coordinates, subsolarPoint: Coordinates): boolean {
  return 90 - Math.abs(latRounded - subsolarPoint.latRounded) < SUNRISE_ALTITUDE_DEG;
}

function addRegionName(point: Coordinates): NamedPoint {
  const { nameEn, nameDe } = findRegion(point);
  return { ...point, nameEn, nameDe };
}

function findSunrise(subsolarPoint: Coordinates): NamedPoint {
  const nearest = referenceCities
    .filter((city) => wrapDegrees(city.lonRounded - subsolarPoint.lonRounded) < 0)
    .filter((city) => !isInPolarDay(city, subsolarPoint) && !isInPolarNight(city, subsolarPoint))
    .map((city) => {
      const altitudeDeg = 90 - (getDistanceKm(city, subsolarPoint) / EARTH_RADIUS_KM) * RAD2DEG;
      return { city, errorDeg: Math.abs(altitudeDeg - SUNRISE_ALTITUDE_DEG) };
    })
    .filter(({ errorDeg }) => errorDeg <= SUNRISE_TOLERANCE_DEG)
    .sort((first, second) => first.errorDeg - second.errorDeg)
    .at(0);
  if (!nearest) {
    return addRegionName(roundCoordinates(0, wrapDegrees(subsolarPoint.lonRounded - 90)));
  }
  const { cityEn: nameEn, cityDe: nameDe, latRounded, lonRounded } = nearest.city;
  return { nameEn, nameDe, latRounded, lonRounded };
}

export function computeWorldDaylight(time: EpochMs): WorldDaylight {
  const { latitude, longitude } = getSubpoint(createEphemeris().getVector(Body.Sun, time));
  const subsolarPoint = roundCoordinates(latitude, longitude);
  return {
    overhead: addRegionName(subsolarPoint),
    sunrise: findSunrise(subsolarPoint),
    polarDay: POLAR_PLACES.find((place) => isInPolarDay(place, subsolarPoint)),
    polarNight: POLAR_PLACES.find((place) => isInPolarNight(place, subsolarPoint)),
  };
}
