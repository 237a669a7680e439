import { buildOwnedCard } from '../../../test/builders';
import { findNewCardDates } from './newCardDates';

const TODAY = '2027-01-08';
const OWNED_CARDS = { 'rainy-day': buildOwnedCard() };

describe('findNewCardDates', () => {
  it('omits past dates, owned cards and days without a card', () => {
    const cardIds = {
      '2027-01-07': 'gale',
      [TODAY]: 'gale',
      '2027-01-09': 'rainy-day',
      '2027-01-10': null,
    };

    expect(findNewCardDates(cardIds, OWNED_CARDS, TODAY, { kind: 'notDue' })).toEqual([TODAY]);
  });

  it('omits today when the forecast changes after the pack was opened', () => {
    const status = {
      kind: 'opened',
      pack: { slots: [{ slot: 'weather', templateId: 'rainy-day' }] },
    };

    expect(findNewCardDates({ [TODAY]: 'gale' }, OWNED_CARDS, TODAY, status)).toEqual([]);
  });
});
