import { convertToRadians } from '../numeric';

/** Degrees, rounded to two decimals; north and east are positive. */
export interface Coordinates {
  latRounded: number;
  lonRounded: number;
}

export type LocationMode = 'device' | 'fixed';

export interface Place extends Coordinates {
  id: string;
  label: string;
  /** An IANA time zone name. */
  timezone: string;
  mode: LocationMode;
  /** ISO 3166-1 alpha-2. */
  countryCode?: string;
  /** The region and country that distinguish places with the same `label`. */
  regionLabel?: string;
}

export const EARTH_RADIUS_KM = 6371;

/** A position within this distance of a place keeps that place's id, forecast and pack. */
const SAME_PLACE_RADIUS_KM = 10;

function roundDegrees(degrees: number): number {
  // Adding 0 converts -0 to 0.
  return Math.round(degrees * 100) / 100 + 0;
}

export function roundCoordinates(latitude: number, longitude: number): Coordinates {
  return { latRounded: roundDegrees(latitude), lonRounded: roundDegrees(longitude) };
}

export function createPlaceId({ latRounded, lonRounded }: Coordinates): string {
  return `${latRounded.toFixed(2)},${lonRounded.toFixed(2)}`;
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const fromLatitude = convertToRadians(from.latRounded);
  const toLatitude = convertToRadians(to.latRounded);
  const longitudeDifference = convertToRadians(to.lonRounded - from.lonRounded);
  const haversine =
    Math.sin((toLatitude - fromLatitude) / 2) ** 2 +
    Math.cos(fromLatitude) * Math.cos(toLatitude) * Math.sin(longitudeDifference / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function isSamePlace(first: Coordinates, second: Coordinates): boolean {
  return getDistanceKm(first, second) <= SAME_PLACE_RADIUS_KM;
}

export function isSouthernHemisphere({ latRounded }: Coordinates): boolean {
  return latRounded < 0;
}
