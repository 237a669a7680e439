import referenceCities from '@/data/referenceCities.json';

import type { Measurements } from '../../cards/condition';
import type { LocalizedFields } from '../../locale/locale';
import { roundToMultiple } from '../../numeric';
import { getDistanceKm, type Coordinates } from '../../place/place';
import { isNearPole } from './globe';
import type { FormulaInput } from './liveFormula';

type City = Coordinates & LocalizedFields<'city'>;

/** Well-known cities, spread over all latitudes and longitudes. Coordinates are from GeoNames. */
const CITIES: City[] = referenceCities;

const DISTANCE_STEP_KM = 10;
const MAX_TWIN_DIFFERENCE_DEG = 1.5;
const MIN_TWIN_DISTANCE_KM = 2000;

/** Twice the altitude of the Kármán line, so that space is clearly the nearer of the two. */
const MIN_CITY_DISTANCE_KM = 200;

function findLowestScoringCity(cities: City[], getScore: (city: City) => number): City {
  const scores = cities.map(getScore);
  return cities[scores.indexOf(Math.min(...scores))];
}

function findCitiesBeyond(origin: Coordinates, minDistanceKm: number): City[] {
  return CITIES.filter((city) => getDistanceKm(origin, city) >= minDistanceKm);
}

function describeCity(city: City, origin: Coordinates): Measurements {
  const distanceKm = Math.max(DISTANCE_STEP_KM, getDistanceKm(origin, city));
  const cityDistanceKm = roundToMultiple(distanceKm, DISTANCE_STEP_KM);
  return { cityEn: city.cityEn, cityDe: city.cityDe, cityDistanceKm };
}

function describeTwin(place: Coordinates, coordinate: keyof Coordinates): Measurements | null {
  const getDifferenceDeg = (city: City): number => Math.abs(city[coordinate] - place[coordinate]);
  const twin = findLowestScoringCity(
    findCitiesBeyond(place, MIN_TWIN_DISTANCE_KM),
    getDifferenceDeg,
  );
  return getDifferenceDeg(twin) <= MAX_TWIN_DIFFERENCE_DEG ? describeCity(twin, place) : null;
}

export function computeLatitudeTwin({ place }: FormulaInput): Measurements | null {
  return describeTwin(place, 'latRounded');
}

export function computeMeridianTwin({ place }: FormulaInput): Measurements | null {
  return isNearPole(place.latRounded) ? null : describeTwin(place, 'lonRounded');
}

/** Returns the city nearest to the antipode of `place`, and its distance from the antipode. */
export function computeAntipode({ place }: FormulaInput): Measurements {
  const antipode = { latRounded: -place.latRounded, lonRounded: place.lonRounded + 180 };
  const nearestCity = findLowestScoringCity(CITIES, (city) => getDistanceKm(antipode, city));
  return describeCity(nearestCity, antipode);
}

/** Returns the nearest city that is clearly farther from `place` than space is. */
export function computeCityBeyondSpace({ place }: FormulaInput): Measurements {
  const cities = findCitiesBeyond(place, MIN_CITY_DISTANCE_KM);
  const nearestCity = findLowestScoringCity(cities, (city) => getDistanceKm(place, city));
  return describeCity(nearestCity, place);
}
