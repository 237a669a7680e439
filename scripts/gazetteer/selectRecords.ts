import type { GeoNamesRecord } from './readRecords';

/** Historical, abandoned and destroyed places. */
const UNINHABITED_FEATURE_CODES = ['PPLH', 'PPLCH', 'PPLQ', 'PPLW'];
const CAPITAL_FEATURE_CODE = 'PPLC';

/** The countries where the app's languages are spoken most. */
const DETAILED_COUNTRY_CODES = ['DE', 'AT', 'CH', 'LI', 'LU', 'GB', 'IE', 'US', 'CA', 'AU', 'NZ'];
const DETAILED_MIN_POPULATION = 2000;
const DEFAULT_MIN_POPULATION = 15_000;

function isNotable({ countryCode, featureCode, population }: GeoNamesRecord): boolean {
  const isDetailed = DETAILED_COUNTRY_CODES.includes(countryCode);
  const minPopulation = isDetailed ? DETAILED_MIN_POPULATION : DEFAULT_MIN_POPULATION;
  return population >= minPopulation || featureCode === CAPITAL_FEATURE_CODE;
}

/**
 * Returns the notable places, and the largest place of each time zone in each one-degree cell so
 * that sparsely populated areas are covered. The result is ordered by descending population.
 */
export function selectRecords(records: GeoNamesRecord[]): GeoNamesRecord[] {
  const coveredCells = new Set<string>();
  return records
    .filter(({ featureCode }) => !UNINHABITED_FEATURE_CODES.includes(featureCode))
    .sort((first, second) => second.population - first.population)
    .filter((record) => {
      const cell = [
        Math.floor(record.latitude),
        Math.floor(record.longitude),
        record.timezone,
      ].join();
      const isLargestInCell = !coveredCells.has(cell);
      coveredCells.add(cell);
      return isLargestInCell || isNotable(record);
    });
}
