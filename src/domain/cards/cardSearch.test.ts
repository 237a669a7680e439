import * as fc from 'fast-check';

import { createCardSearch } from './cardSearch';
import { CARDS } from './catalogue';

const searchCards = createCardSearch((card) => card.titleDe);
const listCardIds = (searchText) => searchCards(searchText).map(({ id }) => id);

it.each(['Störmond', 'stoermond', 'stormond', '  STÖRMOND '])('finds Störmond for "%s"', (text) => {
  expect(listCardIds(text)).toEqual(['sturgeon-moon']);
});

it('treats ß as ss', () => {
  expect(listCardIds('weisse naechte')).toEqual(['white-nights']);
});

it('matches parts of words in any order', () => {
  expect(listCardIds('finsternis total')).toEqual(['total-solar-eclipse', 'total-lunar-eclipse']);
});

it.each(['38', '038', '#38'])('finds a card by its number for "%s"', (text) => {
  expect(listCardIds(text)).toEqual(['total-solar-eclipse']);
});

it('returns every card for blank text', () => {
  expect(searchCards('  ')).toHaveLength(240);
});

it.each(['🌙', '.*', 'луна'])(
  'returns no card for "%s", which has no searchable letter',
  (text) => {
    expect(searchCards(text)).toEqual([]);
  },
);

it('keeps a card in the results while its title is being typed', () => {
  fc.assert(
    fc.property(fc.constantFrom(...CARDS), fc.integer({ min: 1, max: 30 }), (card, length) => {
      expect(searchCards(card.titleDe.slice(0, length))).toContain(card);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('returns cards in album order for arbitrary text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ maxLength: 3 }), fc.string({ unit: 'binary' })), (text) => {
      const results = searchCards(text);

      expect(results).toEqual(CARDS.filter((card) => results.includes(card)));
    }),
    { seed: 1 },
  );
});
