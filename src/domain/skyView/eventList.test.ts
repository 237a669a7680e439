import { BERLIN } from '../../../test/builders';
import { findSkyEvents } from '../sky/findSkyEvents';
import { findNextEvent, groupEvents } from './eventList';

const EVENTS = findSkyEvents(BERLIN, '2027-01-08', 30);
const NOW = Date.parse('2027-01-08T09:00+01:00');

function listOrionDates(remindedEventIds) {
  return groupEvents(EVENTS, NOW, BERLIN.timezone, remindedEventIds)
    .flatMap(({ events }) => events)
    .filter(({ cardTemplateId }) => cardTemplateId === 'orion')
    .map(({ packDate }) => packDate);
}

it('lists a weekly event once', () => {
  expect(listOrionDates([])).toEqual(['2027-01-08']);
});

it('also lists a repeat that has a reminder', () => {
  expect(listOrionDates(['constellation-Orion-2027-01-22'])).toEqual(['2027-01-08', '2027-01-22']);
});

it('prefers a one-off event to an earlier routine one as the next event', () => {
  expect(findNextEvent(EVENTS, NOW).cardTemplateId).toBe('earthshine');
});
