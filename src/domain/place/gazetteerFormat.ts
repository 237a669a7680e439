import type { Language } from '../locale/locale';
import { memoize } from '../memoize';
import type { Coordinates } from './place';

/**
 * Cities by descending population, packed into four ASCII strings: Hermes stores a string with any
 * other character as UTF-16, and each separate string adds a table entry. A table has one
 * percent-encoded row per line, with fields separated by `FIELD_SEPARATOR`.
 */
export interface Gazetteer {
  /** A table with a row per city: English name, German name if it differs, other search names. */
  names: string;
  /** For each city, the `NUMBER_FIELDS` as fixed-width numbers in `RADIX`. */
  numbers: string;
  /** A table: index into `zones`, English name, German name if it differs, abbreviation. */
  regions: string;
  /** A table: time zone, country code, English and German country name, abbreviation. */
  zones: string;
}

export const FIELD_SEPARATOR = '|';
export const RADIX = 36;

/** A value is stored as `(value + bias) * scale` in `width` digits, from the digit at `offset`. */
export const NUMBER_FIELDS = {
  latRounded: { offset: 0, width: 3, bias: 90, scale: 100 },
  lonRounded: { offset: 3, width: 3, bias: 180, scale: 100 },
  regionIndex: { offset: 6, width: 3, bias: 0, scale: 1 },
  radiusKm: { offset: 9, width: 1, bias: 0, scale: 1 },
};

const DIGITS_PER_CITY = 10;

export interface LocalizedName extends Record<Language, string> {
  /** A name or abbreviation that is searchable but not displayed. */
  alias?: string;
}

export interface Region {
  timezone: string;
  countryCode: string;
  countryName: LocalizedName;
  /** Empty strings if the region is unknown. */
  regionName: LocalizedName;
}

export interface City extends Coordinates, Region {
  name: LocalizedName;
  /** The extent of the built-up area; 0 for a district of a larger city. */
  radiusKm: number;
}

const getRows = memoize(({ names, regions, zones }: Gazetteer) => ({
  names: names.split('\n'),
  regions: regions.split('\n'),
  zones: zones.split('\n'),
}));

function decodeRow(row: string): string[] {
  return decodeURIComponent(row).split(FIELD_SEPARATOR);
}

function decodeName([en = '', de, alias]: string[]): LocalizedName {
  return { en, de: de || en, alias };
}

export function countCities(cities: Gazetteer): number {
  return cities.numbers.length / DIGITS_PER_CITY;
}

export function readNumber(
  cities: Gazetteer,
  cityIndex: number,
  field: keyof typeof NUMBER_FIELDS,
): number {
  const { offset, width, bias, scale } = NUMBER_FIELDS[field];
  const start = cityIndex * DIGITS_PER_CITY + offset;
  return (parseInt(cities.numbers.slice(start, start + width), RADIX) - bias * scale) / scale;
}

function decodeRegion(cities: Gazetteer, row: string): Region {
  const [zoneIndex, ...regionNames] = decodeRow(row);
  const [timezone, countryCode, ...countryNames] = decodeRow(
    getRows(cities).zones[Number(zoneIndex)],
  );
  return {
    timezone,
    countryCode,
    countryName: decodeName(countryNames),
    regionName: decodeName(regionNames),
  };
}

/** Returns every region, in the order of `regionIndex`. */
export function readRegions(cities: Gazetteer): Region[] {
  return getRows(cities).regions.map((row) => decodeRegion(cities, row));
}

export function readCity(cities: Gazetteer, cityIndex: number): City {
  const { names, regions } = getRows(cities);
  return {
    ...decodeRegion(cities, regions[readNumber(cities, cityIndex, 'regionIndex')]),
    name: decodeName(decodeRow(names[cityIndex])),
    latRounded: readNumber(cities, cityIndex, 'latRounded'),
    lonRounded: readNumber(cities, cityIndex, 'lonRounded'),
    radiusKm: readNumber(cities, cityIndex, 'radiusKm'),
  };
}
