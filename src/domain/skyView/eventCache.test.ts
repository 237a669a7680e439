import { BERLIN } from '../../../test/builders';
import { findSkyEvents } from '../sky/findSkyEvents';
import { createEventCache } from './eventCache';

it('returns the events of a range only after one step for each date', () => {
  const cache = createEventCache(BERLIN);

  cache.computeNextDate('2027-01-22', 2);
  expect(cache.readEvents('2027-01-22', 2)).toBeNull();

  cache.computeNextDate('2027-01-22', 2);
  expect(cache.readEvents('2027-01-22', 2)).toEqual(findSkyEvents(BERLIN, '2027-01-22', 2));
});

it('shares a date between overlapping ranges', () => {
  const cache = createEventCache(BERLIN);
  cache.computeNextDate('2027-01-22', 1);
  const [event] = cache.readEvents('2027-01-22', 1);

  cache.computeNextDate('2027-01-21', 2);

  expect(cache.readEvents('2027-01-21', 2)).toContain(event);
});
