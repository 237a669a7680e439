import { GOLD_MIN_SIGHTINGS, SILVER_MIN_SIGHTINGS, type Tier } from './tier';

export interface NextTier {
  tier: Exclude<Tier, 'base'>;
  remainingSightings: number;
}

/** Returns the tier that follows the tier of `sightingCount`, or `null` for a gold card. */
export function findNextTier(sightingCount: number): NextTier | null {
  if (sightingCount >= GOLD_MIN_SIGHTINGS) return null;
  return sightingCount >= SILVER_MIN_SIGHTINGS
    ? { tier: 'gold', remainingSightings: GOLD_MIN_SIGHTINGS - sightingCount }
    : { tier: 'silver', remainingSightings: SILVER_MIN_SIGHTINGS - sightingCount };
}
