import { BERLIN, buildOwnedCard } from '../../../test/builders';
import { findSkyEvents } from '../sky/findSkyEvents';
import { predictNewCardDates } from './newCardDates';

const ORION_EVENTS = findSkyEvents(BERLIN, '2027-01-08', 30, ['constellation']);

it('marks only the first of the events that share a card', () => {
  expect([...predictNewCardDates(ORION_EVENTS, '2027-01-08', {}).keys()]).toEqual([
    'constellation-Orion-2027-01-08',
  ]);
});

it('marks no event whose card is in the album', () => {
  const ownedCards = { orion: buildOwnedCard({ templateId: 'orion' }) };

  expect(predictNewCardDates(ORION_EVENTS, '2027-01-08', ownedCards).size).toBe(0);
});

it('moves a full moon that an eclipse displaces to the next pack', () => {
  const events = findSkyEvents(BERLIN, '2028-01-11', 1, ['fullMoon', 'lunarEclipse']);

  expect(Object.fromEntries(predictNewCardDates(events, '2028-01-11', {}))).toEqual({
    'lunarEclipse-2028-01-12': '2028-01-11',
    'fullMoon-2028-01-12': '2028-01-12',
  });
});
