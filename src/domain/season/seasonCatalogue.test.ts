import { BERLIN, SYDNEY } from '../../../test/builders';
import { CARDS } from '../cards/catalogue';
import { buildEdition } from './edition';
import { CALENDAR_QUARTERS, SEASON_NAMES } from './season';

const COUNTED_CARDS = CARDS.filter(({ seasonId, isSeasonBonus }) => seasonId && !isSeasonBonus);

const findIds = (cards, predicate) => cards.filter(predicate).map(({ id }) => id);
const findCardsByTrigger = (pattern) =>
  CARDS.filter(({ trigger }) => pattern.test(trigger.condition));

describe.each([BERLIN, SYDNEY])('in $label', (place) => {
  const { pages } = buildEdition(1, { cards: CARDS, ownedCards: {}, place, today: '2026-12-01' });

  it.each(pages)('counts 22 to 26 cards on the $name page', ({ entries }) => {
    expect(entries.length).toBeGreaterThanOrEqual(22);
    expect(entries.length).toBeLessThanOrEqual(26);
  });

  it.each(pages)('counts weather, sky and fact cards on the $name page', ({ entries }) => {
    expect(entries.map(({ card }) => card.trigger.kind)).toEqual(
      expect.arrayContaining(['weather', 'sky', 'fact']),
    );
  });
});

it('has only known season ids', () => {
  const validIds = [null, ...SEASON_NAMES, ...CALENDAR_QUARTERS];

  expect(findIds(CARDS, ({ seasonId }) => !validIds.includes(seasonId))).toEqual([]);
});

it('counts only common and uncommon cards', () => {
  expect(findIds(COUNTED_CARDS, ({ rarity }) => !['common', 'uncommon'].includes(rarity))).toEqual(
    [],
  );
});

it('counts no planet card', () => {
  expect(findIds(COUNTED_CARDS, ({ theme }) => theme === 'planets')).toEqual([]);
});

it.each([
  [/month ==|shower ==|earthApsis/, CALENDAR_QUARTERS],
  [/seasonStart|sunTimeExtreme/, SEASON_NAMES],
])('lists the one-date events %s as bonus cards of %j', (pattern, seasonIds: readonly string[]) => {
  const isListed = (card) => card.isSeasonBonus && seasonIds.includes(card.seasonId);

  expect(findIds(findCardsByTrigger(pattern), (card) => !isListed(card))).toEqual([]);
});
