import { buildOwnedCard } from '../../../test/builders';
import { getAlbumProgress, getThemeProgress } from './albumProgress';

const buildOwnedCards = (...ids) =>
  Object.fromEntries(ids.map((templateId) => [templateId, buildOwnedCard({ templateId })]));

it('does not count a stored card that is not in the catalogue', () => {
  const ownedCards = buildOwnedCards('hoarfrost', 'card-of-a-later-version');

  expect(getAlbumProgress(ownedCards)).toEqual({ foundCount: 1, totalCount: 240 });
});

it('counts only the cards of the theme', () => {
  const ownedCards = buildOwnedCards('hoarfrost', 'rainy-day', 'supermoon');

  expect(getThemeProgress('weather', ownedCards)).toEqual({ foundCount: 2, totalCount: 48 });
});
