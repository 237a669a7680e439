import { PLACEHOLDER_PATTERN } from '@/translations/contentTemplate';

import { buildLocalizer, buildOwnedCard } from '../../../test/builders';
import { SKY_CARD_EXAMPLES } from '../../../test/skyCardExamples';
import { CARDS, getCard } from '../cards/catalogue';
import { getRecordFields } from '../cards/recordFields';
import { selectSkySlot } from '../pack/selectSkySlot';
import { addDays } from '../time';
import { findSkyEvents } from './findSkyEvents';

const SKY_CARDS = CARDS.filter(({ trigger }) => trigger.kind === 'sky');
const LOCALIZERS = [
  buildLocalizer({ regionCode: 'US' }),
  buildLocalizer({ languageCodes: ['de'] }),
];

/** Opens the previous day's pack first, so that its card is not carried over. */
function awardSkyCard(place, date) {
  const previousDate = addDays(date, -1);
  const events = findSkyEvents(place, previousDate, 2);
  const { templateId, eventId } = selectSkySlot(events, previousDate, {});
  const ownedCards = { [templateId]: buildOwnedCard({ templateId, lastEventId: eventId }) };
  const slot = selectSkySlot(events, date, ownedCards);
  return { slot, event: events.find(({ id }) => id === slot.eventId) };
}

// A German ordinal, as in "21. März", does not end a sentence.
const splitSentences = (text) => text.split(/(?<=[.!?])(?<!\b\d\d?\.) /);
const findCardIds = (predicate) => SKY_CARDS.filter(predicate).map(({ id }) => id);

it('has an example for each of the 88 sky cards', () => {
  expect(SKY_CARDS).toHaveLength(88);
  expect(SKY_CARD_EXAMPLES.map(([cardId]) => cardId)).toEqual(SKY_CARDS.map(({ id }) => id));
});

describe.each(SKY_CARD_EXAMPLES)('%s', (cardId, place, date) => {
  const card = getCard(cardId);
  const { slot, event } = awardSkyCard(place, date);

  it(`is awarded on ${date}`, () => {
    expect(slot.templateId).toBe(cardId);
  });

  it('has a value for each placeholder of its reason', () => {
    const reasons = LOCALIZERS.map(({ formatContent }) =>
      formatContent(card, 'reason', event.measurements),
    );

    expect(reasons.join(' ')).not.toMatch(/[{}]|NaN|units\./);
  });

  it('has a value for each of its records', () => {
    const values = getRecordFields(card).map(({ measurement }) => event.measurements[measurement]);

    expect(values).toEqual(card.recordFields.map(() => expect.any(Number)));
  });

  it('has the eye-safety topic exactly if its event points at the Sun', () => {
    expect(card.safetyTopic === 'sun').toBe(event.bodies.includes('Sun'));
  });
});

it('gives each sky card two or three records', () => {
  expect(findCardIds(({ recordFields }) => ![2, 3].includes(recordFields.length))).toEqual([]);
});

describe.each(LOCALIZERS)('sky card texts in $locale.language', ({ formatContent }) => {
  it.each(['title', 'description', 'kidsDescription', 'hint'])('have a complete %s', (field) => {
    expect(findCardIds((card) => /^$|[{}]|units\./.test(formatContent(card, field)))).toEqual([]);
  });
});

describe.each(['En', 'De'])('sky card templates with the suffix %s', (suffix) => {
  it('have a description of two sentences', () => {
    expect(
      findCardIds((card) => splitSentences(card[`description${suffix}`]).length !== 2),
    ).toEqual([]);
  });

  it('have no sentence of more than 12 words in kids mode', () => {
    const sentences = SKY_CARDS.flatMap((card) => splitSentences(card[`kidsDescription${suffix}`]));

    expect(sentences.filter((sentence) => sentence.split(' ').length > 12)).toEqual([]);
  });
});

it.each(['description', 'hint', 'reason'])(
  'has the same quantities in both languages in each %s',
  (field) => {
    const listPlaceholders = (text) => (text.match(PLACEHOLDER_PATTERN) ?? []).sort().join();

    expect(
      findCardIds(
        (card) => listPlaceholders(card[`${field}En`]) !== listPlaceholders(card[`${field}De`]),
      ),
    ).toEqual([]);
  },
);
