import { getDistanceKm, roundCoordinates } from '@/domain/place/place';

import type { GeoNamesRecord } from './readRecords';

const DISTRICT_FEATURE_CODE = 'PPLX';
const URBAN_POPULATION_PER_SQUARE_KM = 4000;

/** Covers outskirts and the error of an approximate device position. */
const RADIUS_MARGIN_KM = 2;
const MAX_RADIUS_KM = 25;

const MIN_PARENT_POPULATION = 20_000;
const MIN_PARENT_POPULATION_RATIO = 3;

/** Estimates the extent of a place as a disc of uniform urban density. */
export function estimateRadiusKm({ population }: GeoNamesRecord): number {
  const discRadiusKm = Math.sqrt(population / URBAN_POPULATION_PER_SQUARE_KM / Math.PI);
  return Math.min(MAX_RADIUS_KM, Math.round(discRadiusKm + RADIUS_MARGIN_KM));
}

function isInSameDivision(record: GeoNamesRecord, parent: GeoNamesRecord): boolean {
  const levels = ['admin1Code', 'admin2Code', 'admin3Code', 'admin4Code'] as const;
  return levels.every((level) => !parent[level] || parent[level] === record[level]);
}

/** GeoNames lists many districts, such as Brooklyn and Islington, as ordinary places. */
function isDistrictOf(record: GeoNamesRecord, parent: GeoNamesRecord): boolean {
  if (parent.countryCode !== record.countryCode || parent.population <= record.population)
    return false;
  const distanceKm = getDistanceKm(
    roundCoordinates(record.latitude, record.longitude),
    roundCoordinates(parent.latitude, parent.longitude),
  );
  if (record.featureCode === DISTRICT_FEATURE_CODE) return distanceKm <= estimateRadiusKm(parent);
  return (
    distanceKm <= estimateRadiusKm(parent) - RADIUS_MARGIN_KM &&
    parent.population >= record.population * MIN_PARENT_POPULATION_RATIO &&
    isInSameDivision(record, parent)
  );
}

/** Returns the entries of `records` that are part of a larger entry. */
export function findDistricts(records: GeoNamesRecord[]): Set<GeoNamesRecord> {
  const parents = records.filter(
    ({ featureCode, population }) =>
      featureCode !== DISTRICT_FEATURE_CODE && population >= MIN_PARENT_POPULATION,
  );
  return new Set(
    records.filter((record) => parents.some((parent) => isDistrictOf(record, parent))),
  );
}
