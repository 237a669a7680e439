import { buildOwnedCard } from '../../../test/builders';
import { EMPTY_FILTER, filterCards, isFilterActive } from './albumFilter';

const listCardIds = (filter, ownedCards = {}) =>
  filterCards({ ...EMPTY_FILTER, ...filter }, ownedCards).map(({ id }) => id);

it('returns every card for an empty filter', () => {
  expect(listCardIds({})).toHaveLength(240);
});

it('includes missing cards when filtering by theme', () => {
  expect(listCardIds({ theme: 'shooting-stars' })).toHaveLength(14);
});

it('requires every criterion to match', () => {
  expect(listCardIds({ theme: 'planets', rarity: 'legendary' })).toEqual(['mars-opposition']);
});

it('matches a tier only for found cards of that tier', () => {
  const ownedCards = {
    hoarfrost: buildOwnedCard({ templateId: 'hoarfrost', tier: 'base' }),
    'rainy-day': buildOwnedCard({ tier: 'gold' }),
  };

  expect(listCardIds({ tier: 'base' }, ownedCards)).toEqual(['hoarfrost']);
});

it('is active only with a criterion', () => {
  expect(isFilterActive(EMPTY_FILTER)).toBe(false);
  expect(isFilterActive({ ...EMPTY_FILTER, tier: 'gold' })).toBe(true);
});
