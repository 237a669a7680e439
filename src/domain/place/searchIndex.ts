import { memoize } from '../memoize';
import { readNumber, readRegions, type Gazetteer, type Region } from './gazetteerFormat';
import { createSearchKey } from './searchKey';

interface SearchIndex {
  /** A line per city, with `|` before and after each name: `|munich|munchen|`. */
  nameKeys: string;
  /** For each city, the offset in `nameKeys` at which its line ends. */
  lineEndOffsets: number[];
  /** For each region, the qualifiers that select it, with `|` before each. */
  regionKeys: string[];
}

/** Removes the county from "Essex County, New Jersey". */
function removeCounty(regionName: string): string {
  return regionName.slice(regionName.indexOf(',') + 1);
}

/** A qualifier is a county, a region and a country in that order, or the last one or two of them. */
function joinQualifiers({ regionName, countryName, countryCode }: Region): string {
  const countryAlias = countryName.alias ?? countryName.en;
  const qualifiers = [
    [regionName.en, countryName.en],
    [regionName.de, countryName.de],
    [regionName.en, countryAlias],
    [regionName.alias ?? '', countryAlias],
  ].flatMap(([region, country]) => [region + country, removeCounty(region) + country, country]);
  return ['', countryCode, ...new Set(qualifiers)].join('|');
}

const getSearchIndex = memoize((cities: Gazetteer): SearchIndex => {
  const lines = createSearchKey(decodeURIComponent(cities.names)).split('\n');
  const lineSeparator = '|\n|';
  let offset = 0;
  return {
    nameKeys: `|${lines.join(lineSeparator)}|`,
    lineEndOffsets: lines.map((line) => (offset += line.length + lineSeparator.length)),
    regionKeys: createSearchKey(readRegions(cities).map(joinQualifiers).join('\n')).split('\n'),
  };
});

/** Finds the line that contains `offset` by binary search. */
function findLineIndex(lineEndOffsets: number[], offset: number): number {
  let low = 0;
  let high = lineEndOffsets.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (lineEndOffsets[middle] <= offset) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Returns the first `maxCount` indexes of the cities whose line of name keys contains `pattern`
 * and whose region or country starts with `qualifierKey`.
 */
export function findCityIndexes(
  cities: Gazetteer,
  pattern: string,
  qualifierKey: string,
  maxCount: number,
): number[] {
  const { nameKeys, lineEndOffsets, regionKeys } = getSearchIndex(cities);
  const qualifierPattern = `|${qualifierKey}`;
  const cityIndexes: number[] = [];
  let offset = nameKeys.indexOf(pattern);
  while (offset !== -1 && cityIndexes.length < maxCount) {
    const cityIndex = findLineIndex(lineEndOffsets, offset);
    const regionKey = regionKeys[readNumber(cities, cityIndex, 'regionIndex')];
    if (regionKey.includes(qualifierPattern)) cityIndexes.push(cityIndex);
    offset = nameKeys.indexOf(pattern, lineEndOffsets[cityIndex]);
  }
  return cityIndexes;
}
