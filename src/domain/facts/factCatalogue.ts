import earth from '@/data/facts/earth.json';
import europe from '@/data/facts/europe.json';
import northAmerica from '@/data/facts/north-america.json';
import space from '@/data/facts/space.json';
import yourPlace from '@/data/facts/your-place.json';

import type { Fact } from './fact';

/**
 * Every fact. The index is the last tie-breaker of `selectDailyFact`, so each file starts with the
 * fact that a new user should see first. Tests validate the JSON, so it is not validated at launch.
 */
export const FACTS = [yourPlace, space, earth, europe, northAmerica].flat() as Fact[];

const FACTS_BY_ID = new Map(FACTS.map((fact) => [fact.id, fact]));

/** Returns `undefined` for an id that was stored by a version with other facts. */
export function findFact(factId: string): Fact | undefined {
  return FACTS_BY_ID.get(factId);
}

export function getFact(factId: string): Fact {
  const fact = findFact(factId);
  if (!fact) throw new RangeError(`factId must be in the catalogue, received "${factId}"`);
  return fact;
}
