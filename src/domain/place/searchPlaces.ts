import type { Language } from '../locale/locale';
import { createCityPlace } from './createCityPlace';
import { readCity, type Gazetteer } from './gazetteerFormat';
import type { Place } from './place';
import { findCityIndexes } from './searchIndex';
import { createSearchKey, listKeySpellings } from './searchKey';

export const MAX_SEARCH_TEXT_LENGTH = 100;

const MAX_RESULT_COUNT = 20;
const MAX_QUALIFIED_NAME_WORD_COUNT = 4;

/** A shorter key occurs in too many unrelated names. */
const MIN_PARTIAL_KEY_LENGTH = 4;

const PATTERN_BUILDERS = {
  exact: (key: string) => `|${key}|`,
  prefix: (key: string) => `|${key}`,
  substring: (key: string) => key,
};

interface Query {
  matchType: keyof typeof PATTERN_BUILDERS;
  nameKey: string;
  /** The start of a region or country; empty to match any. */
  qualifierKey: string;
}

/** Reads `words` as a name followed by a region or country, with the longest name first. */
function listQualifiedQueries(words: string[], matchType: Query['matchType']): Query[] {
  return words
    .slice(1, MAX_QUALIFIED_NAME_WORD_COUNT + 1)
    .map((_, index) => ({
      matchType,
      nameKey: createSearchKey(words.slice(0, index + 1).join('')),
      qualifierKey: createSearchKey(words.slice(index + 1).join('')),
    }))
    .reverse();
}

/** Returns the interpretations of `text`, from the most to the least specific. */
function listQueries(text: string): Query[] {
  const words = text.split(/[\s,|-]+/).filter((word) => createSearchKey(word) !== '');
  if (words.length === 0) return [];

  const wholeText = { nameKey: createSearchKey(words.join('')), qualifierKey: '' };
  const [firstWord, ...otherWords] = words;
  const partialQueries: Query[] = [
    // The region comes first in "Berlin-Spandau".
    {
      matchType: 'prefix',
      nameKey: createSearchKey(otherWords.join('')),
      qualifierKey: createSearchKey(firstWord),
    },
    ...listQualifiedQueries(words, 'prefix'),
    { matchType: 'substring', ...wholeText },
  ];
  return [
    { matchType: 'exact', ...wholeText },
    { matchType: 'prefix', ...wholeText },
    ...listQualifiedQueries(words, 'exact'),
    ...partialQueries.filter(({ nameKey }) => nameKey.length >= MIN_PARTIAL_KEY_LENGTH),
  ];
}

/** Returns city indexes in ascending order, which is descending population. */
function runQuery(cities: Gazetteer, { matchType, nameKey, qualifierKey }: Query): number[] {
  const keys = matchType === 'substring' ? [nameKey] : listKeySpellings(nameKey);
  return keys
    .map(PATTERN_BUILDERS[matchType])
    .flatMap((pattern) => findCityIndexes(cities, pattern, qualifierKey, MAX_RESULT_COUNT))
    .sort((first, second) => first - second);
}

/**
 * Finds cities by English or German name, optionally followed by a region or country, ignoring
 * case, accents and spacing. Returns places in fixed mode: better matches first, then larger cities.
 */
export function searchPlaces(cities: Gazetteer, text: string, language: Language): Place[] {
  const queries = listQueries(text.slice(0, MAX_SEARCH_TEXT_LENGTH));
  const cityIndexes = new Set(queries.flatMap((query) => runQuery(cities, query)));
  const places = [...cityIndexes]
    .slice(0, MAX_RESULT_COUNT)
    .map((cityIndex) => createCityPlace(readCity(cities, cityIndex), language));
  // A city and its central district can have the same rounded coordinates, and so the same id.
  return places.filter(({ id }, index) => places.findIndex((place) => place.id === id) === index);
}
