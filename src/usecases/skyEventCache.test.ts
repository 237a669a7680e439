import { BERLIN, buildPlace } from '../../test/builders';
import { getEventCache } from './skyEventCache';

it('keeps the cache when only the location mode changes', () => {
  expect(getEventCache(buildPlace({ mode: 'device' }))).toBe(getEventCache(BERLIN));
});

it.each([{ latRounded: 53.55 }, { lonRounded: 9.99 }, { timezone: 'Europe/London' }])(
  'creates a new cache after a change to %j',
  (overrides) => {
    expect(getEventCache(buildPlace(overrides))).not.toBe(getEventCache(BERLIN));
  },
);
