import { BERLIN, buildOwnedCard, DENVER } from '../../../test/builders';
import { findSkyEvents } from '../sky/findSkyEvents';
import { selectSkySlot } from './selectSkySlot';

const findEvent = (place, date, type) =>
  findSkyEvents(place, date, 1).find((event) => event.type === type);

const SUPERMOON = findEvent(BERLIN, '2027-02-20', 'supermoon');

/** Two visible events of equal rarity, moved to one date. */
const PHASE_EVENTS = ['first-quarter', 'last-quarter'].map((cardId) => ({
  ...findSkyEvents(BERLIN, '2027-03-01', 31).find((event) => event.cardTemplateId === cardId),
  packDate: '2027-03-15',
}));

it('selects the rarest card', () => {
  const events = findSkyEvents(BERLIN, '2028-12-30', 2);

  expect(selectSkySlot(events, '2028-12-31', {}).templateId).toBe('total-lunar-eclipse');
});

it('selects no card for an event that is not visible', () => {
  const eclipse = findSkyEvents(DENVER, '2028-12-30', 2).find(
    ({ type }) => type === 'lunarEclipse',
  );

  expect(selectSkySlot([eclipse], eclipse.packDate, {}).templateId).toBeNull();
});

it('prefers a card that has not been found', () => {
  const ownedCards = { 'first-quarter': buildOwnedCard() };

  expect(selectSkySlot(PHASE_EVENTS, '2027-03-15', ownedCards).templateId).toBe('last-quarter');
});

it('prefers the least recently seen card', () => {
  const ownedCards = {
    'first-quarter': buildOwnedCard({ lastSeenDate: '2027-02-14' }),
    'last-quarter': buildOwnedCard({ lastSeenDate: '2027-01-29' }),
  };

  expect(selectSkySlot(PHASE_EVENTS, '2027-03-15', ownedCards).templateId).toBe('last-quarter');
});

it('gives the next night to the displaced card instead of repeating the awarded one', () => {
  const ownedCards = { supermoon: buildOwnedCard({ lastEventId: SUPERMOON.id }) };

  expect(selectSkySlot([SUPERMOON], '2027-02-21', ownedCards).templateId).toBe('snow-moon');
});

it('does not award a displaced card two nights later', () => {
  expect(selectSkySlot([SUPERMOON], '2027-02-22', {}).templateId).toBeNull();
});
