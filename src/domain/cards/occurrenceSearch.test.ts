import { BERLIN, DENVER, SYDNEY, TROMSO } from '../../../test/builders';
import { CARDS, getCard } from './catalogue';
import { parseCondition } from './condition';
import { createOccurrenceSearch, listEventKinds } from './occurrenceSearch';

const PLACES = { Berlin: BERLIN, Denver: DENVER, Sydney: SYDNEY, Tromsø: TROMSO };
const SKY_CARDS = CARDS.filter(({ trigger }) => trigger.kind === 'sky');

function runSearch(cardId, place, firstPackDate = '2027-03-01') {
  const search = createOccurrenceSearch(getCard(cardId), place, firstPackDate);
  while (search.getResult().status === 'searching') search.examineNextDate();
  return search.getResult();
}

it.each([
  ['mars-opposition', 'Berlin', '2029-03-24'],
  ['total-lunar-eclipse', 'Berlin', '2028-12-31'],
  ['total-lunar-eclipse', 'Denver', '2029-06-25'],
  ['partial-solar-eclipse', 'Berlin', '2027-08-02'],
  ['total-solar-eclipse', 'Sydney', '2028-07-22'],
  ['blue-moon', 'Berlin', '2028-12-31'],
  ['blue-moon', 'Sydney', '2029-01-30'],
  ['planet-parade', 'Berlin', '2028-10-14'],
  ['midnight-sun', 'Tromsø', '2027-05-23'],
])('finds the next %s in %s on %s', (cardId, placeName, date) => {
  expect(runSearch(cardId, PLACES[placeName])).toEqual({ status: 'found', date });
});

it.each([
  ['midnight-sun', 'Berlin'],
  ['total-solar-eclipse', 'Berlin'],
  ['ursids', 'Sydney'],
])('reports that %s is not visible from %s', (cardId, placeName) => {
  expect(runSearch(cardId, PLACES[placeName])).toEqual({ status: 'notVisible' });
});

it('includes firstPackDate', () => {
  expect(runSearch('total-lunar-eclipse', BERLIN, '2028-12-31').date).toBe('2028-12-31');
});

it('excludes an event of the day before firstPackDate', () => {
  expect(runSearch('longest-day', BERLIN, '2027-06-22').date).toBe('2028-06-20');
});

it('includes the second night of an event with canAwardNextNight', () => {
  expect(runSearch('perseids', BERLIN, '2027-08-13').date).toBe('2027-08-13');
});

it('keeps its result when it is advanced after the end', () => {
  const search = createOccurrenceSearch(getCard('orion'), BERLIN, '2027-01-08');

  Array.from({ length: 20 }, search.examineNextDate);

  expect(search.getResult()).toEqual({ status: 'found', date: '2027-01-08' });
});

it('needs exactly one finder for every sky card', () => {
  expect(SKY_CARDS.filter((card) => listEventKinds(card).length !== 1)).toEqual([]);
});

it('can rely on a kind in every alternative of a sky trigger', () => {
  const alternatives = SKY_CARDS.flatMap(({ trigger }) => parseCondition(trigger.condition));
  const isKindComparison = ({ name, operator }) => name === 'kind' && operator === '==';

  expect(alternatives.filter((comparisons) => !comparisons.some(isKindComparison))).toEqual([]);
});
