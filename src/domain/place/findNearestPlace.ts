import placeLabels from '@/data/placeLabels.json';

import type { Language } from '../locale/locale';
import { createCityPlace } from './createCityPlace';
import {
  countCities,
  RADIX,
  readCity,
  readNumber,
  type City,
  type Gazetteer,
} from './gazetteerFormat';
import { createPlaceId, getDistanceKm, type Coordinates, type Place } from './place';

/** Distances from the edge of a town up to which a position has its name, or is "near" it. */
const SAME_NAME_DISTANCE_KM = 10;
const NEARBY_DISTANCE_KM = 100;

const KM_PER_LATITUDE_DEGREE = 111;

/** `radiusKm` is stored in one digit. */
const MAX_RADIUS_KM = RADIX - 1;

/**
 * Outside a city, the score is the distance to its edge. Inside, it falls to -1 at the centre, so
 * a town that lies within a larger city's radius keeps its own centre.
 */
function getProximityScore(cities: Gazetteer, cityIndex: number, position: Coordinates): number {
  const radiusKm = readNumber(cities, cityIndex, 'radiusKm');
  const isDistrict = radiusKm === 0;
  if (isDistrict) return Infinity;
  const distanceKm = getDistanceKm(position, {
    latRounded: readNumber(cities, cityIndex, 'latRounded'),
    lonRounded: readNumber(cities, cityIndex, 'lonRounded'),
  });
  return distanceKm > radiusKm ? distanceKm - radiusKm : distanceKm / radiusKm - 1;
}

function findNearestCity(cities: Gazetteer, position: Coordinates): City {
  const cityCount = countCities(cities);
  let bestIndex = 0;
  let bestScore = Infinity;
  for (let cityIndex = 0; cityIndex < cityCount; cityIndex++) {
    // The difference in latitude excludes most cities without any trigonometry.
    const latitudeDifference = readNumber(cities, cityIndex, 'latRounded') - position.latRounded;
    if (Math.abs(latitudeDifference) * KM_PER_LATITUDE_DEGREE > bestScore + MAX_RADIUS_KM) continue;

    const score = getProximityScore(cities, cityIndex, position);
    if (score < bestScore) [bestIndex, bestScore] = [cityIndex, score];
  }
  return readCity(cities, bestIndex);
}

/**
 * Returns a place in device mode at `coordinates`, with the label, time zone and country of the
 * nearest town. Beyond `NEARBY_DISTANCE_KM`, only the town's time zone is used.
 */
export function findNearestPlace(
  cities: Gazetteer,
  coordinates: Coordinates,
  language: Language,
): Place {
  const city = findNearestCity(cities, coordinates);
  const edgeDistanceKm = getDistanceKm(coordinates, city) - city.radiusKm;
  const { latRounded, lonRounded } = coordinates;
  const position = {
    id: createPlaceId(coordinates),
    latRounded,
    lonRounded,
    mode: 'device' as const,
  };
  if (edgeDistanceKm > NEARBY_DISTANCE_KM) {
    return { ...position, label: placeLabels.remote[language], timezone: city.timezone };
  }

  const place = { ...createCityPlace(city, language), ...position };
  if (edgeDistanceKm <= SAME_NAME_DISTANCE_KM) return place;
  return { ...place, label: placeLabels.nearby[language].replace('{name}', place.label) };
}
