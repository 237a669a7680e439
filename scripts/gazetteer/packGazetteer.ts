import {
  FIELD_SEPARATOR,
  NUMBER_FIELDS,
  RADIX,
  type City,
  type Gazetteer,
  type LocalizedName,
} from '@/domain/place/gazetteerFormat';

type NumberField = keyof typeof NUMBER_FIELDS;

/** Omits empty trailing fields and percent-encodes `%` and every character outside ASCII. */
function encodeRow(fields: string[]): string {
  return fields
    .join(FIELD_SEPARATOR)
    .replace(/\|+$/, '')
    .replace(/%|[^ -~]/gu, encodeURIComponent);
}

function getNameFields({ en, de, alias = '' }: LocalizedName): string[] {
  return [en, de === en ? '' : de, alias];
}

function encodeNumbers(values: Record<NumberField, number>): string {
  return Object.entries(NUMBER_FIELDS)
    .map(([field, { width, bias, scale }]) => {
      const value = values[field as NumberField];
      const digits = Math.round((value + bias) * scale).toString(RADIX);
      if (digits.length > width) {
        throw new RangeError(`${field} must fit in ${width} digits, received ${value}`);
      }
      return digits.padStart(width, '0');
    })
    .join('');
}

/** Returns the index of the row of `fields` in `indexesByRow`, which is extended if necessary. */
function internRow(indexesByRow: Map<string, number>, fields: string[]): number {
  const row = encodeRow(fields);
  const index = indexesByRow.get(row) ?? indexesByRow.size;
  indexesByRow.set(row, index);
  return index;
}

/** Packs `cities`, which must be ordered by descending population. */
export function packGazetteer(cities: City[]): Gazetteer {
  const zoneIndexes = new Map<string, number>();
  const regionIndexes = new Map<string, number>();
  const numbers = cities.map((city) => {
    const zoneFields = [city.timezone, city.countryCode, ...getNameFields(city.countryName)];
    const zoneIndex = internRow(zoneIndexes, zoneFields);
    const regionFields = [String(zoneIndex), ...getNameFields(city.regionName)];
    return encodeNumbers({ ...city, regionIndex: internRow(regionIndexes, regionFields) });
  });
  return {
    names: cities.map(({ name }) => encodeRow(getNameFields(name))).join('\n'),
    numbers: numbers.join(''),
    regions: [...regionIndexes.keys()].join('\n'),
    zones: [...zoneIndexes.keys()].join('\n'),
  };
}
