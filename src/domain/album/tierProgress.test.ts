import { findNextTier } from './tierProgress';

describe('findNextTier', () => {
  it.each([
    [1, 'silver', 2],
    [2, 'silver', 1],
    [3, 'gold', 4],
    [6, 'gold', 1],
  ])('after %i sightings reaches %s in %i more', (sightingCount, tier, remainingSightings) => {
    expect(findNextTier(sightingCount)).toEqual({ tier, remainingSightings });
  });

  it('returns null for a gold card', () => {
    expect(findNextTier(7)).toBeNull();
  });
});
