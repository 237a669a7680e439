import { BERLIN, buildOwnedCard, SYDNEY } from '../../../test/builders';
import { CARDS } from '../cards/catalogue';
import { buildSeasonPage } from './seasonPage';

const TEST_CARDS = [
  { id: 'frost', seasonId: 'winter' },
  { id: 'heat', seasonId: 'summer' },
  { id: 'constellation', seasonId: 'dec-feb' },
  { id: 'shower', seasonId: 'dec-feb', isSeasonBonus: true },
  { id: 'comet', seasonId: null },
];

function buildPage(seasonIndex, overrides = {}) {
  return buildSeasonPage(seasonIndex, {
    cards: TEST_CARDS,
    ownedCards: {},
    place: BERLIN,
    today: '2027-01-15',
    ...overrides,
  });
}

function buildOwnedCards(cardIds, seasonIndexes) {
  return Object.fromEntries(
    cardIds.map((templateId) => [templateId, buildOwnedCard({ templateId, seasonIndexes })]),
  );
}

function getCardIds(entries) {
  return entries.map(({ card }) => card.id);
}

describe('cards', () => {
  it('lists winter cards and calendar cards on the December page in Berlin', () => {
    expect(getCardIds(buildPage(0).entries)).toEqual(['frost', 'constellation']);
  });

  it('lists summer cards and the same calendar cards on the December page in Sydney', () => {
    expect(getCardIds(buildPage(0, { place: SYDNEY }).entries)).toEqual(['heat', 'constellation']);
  });

  it('lists bonus cards separately', () => {
    expect(getCardIds(buildPage(0).bonusEntries)).toEqual(['shower']);
  });

  it('gives the December page in Sydney the summer weather of the catalogue', () => {
    const cardIds = getCardIds(buildPage(0, { place: SYDNEY, cards: CARDS }).entries);

    expect(cardIds).toContain('summer-day');
    expect(cardIds).not.toContain('hoarfrost');
  });
});

describe('completion', () => {
  it('counts a card that was seen within the dates of the page', () => {
    const page = buildPage(0, { ownedCards: buildOwnedCards(['frost'], [0]) });

    expect(page).toMatchObject({ collectedCount: 1, completionShare: 0.5, isComplete: false });
  });

  it('does not count sightings of another season or edition', () => {
    const page = buildPage(4, { ownedCards: buildOwnedCards(['frost'], [0, 3]) });

    expect(page.collectedCount).toBe(0);
  });

  it('marks a collected bonus card without counting it', () => {
    const page = buildPage(0, { ownedCards: buildOwnedCards(['shower'], [0]) });

    expect(page).toMatchObject({ bonusEntries: [{ isCollected: true }], completionShare: 0 });
  });

  it('completes a page without its bonus cards', () => {
    const page = buildPage(0, { ownedCards: buildOwnedCards(['frost', 'constellation'], [0]) });

    expect(page).toMatchObject({ completionShare: 1, isComplete: true });
  });
});

it.each([
  ['2026-11-30', { kind: 'upcoming', daysUntilStart: 1 }],
  ['2026-12-01', { kind: 'current', daysLeft: 90 }],
  ['2027-02-28', { kind: 'current', daysLeft: 1 }],
  ['2027-03-01', { kind: 'ended' }],
])('gives the first page on %s the status %j', (today, expectedStatus) => {
  expect(buildPage(0, { today }).status).toEqual(expectedStatus);
});
