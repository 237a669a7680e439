import * as fc from 'fast-check';

import { buildForecastCache } from '../../../test/forecastCache';
import { DAY_MS, HOUR_MS } from '../time';
import { getUpcomingHours, getWeatherAt } from './weatherAt';

describe('getWeatherAt', () => {
  const cache = {
    ...buildForecastCache('2027-01-08T08:10+01:00', [{ from: 10, to: 11, temp: 7 }]),
    current: { temp: 1 },
  };

  it('returns current while it is recent', () => {
    expect(getWeatherAt(cache, Date.parse('2027-01-08T09:10+01:00'))).toEqual({
      temp: 1,
      isCurrent: true,
    });
  });

  it.each(['2027-01-08T10:00+01:00', '2027-01-08T10:59+01:00', '2027-01-17T10:30+01:00'])(
    'returns the hour that contains %s',
    (instant) => {
      expect(getWeatherAt(cache, Date.parse(instant))).toMatchObject({ temp: 7, isCurrent: false });
    },
  );

  it.each(['2027-01-07T23:59+01:00', '2027-01-18T00:00+01:00'])(
    'returns null for %s',
    (instant) => {
      expect(getWeatherAt(cache, Date.parse(instant))).toBeNull();
    },
  );
});

describe('getUpcomingHours', () => {
  it('returns 24 consecutive hours from any instant, also across a clock change', () => {
    const cache = buildForecastCache('2027-10-28T00:00+02:00');

    fc.assert(
      fc.property(fc.nat(8 * DAY_MS), (ageMs) => {
        const hours = getUpcomingHours(cache, cache.fetchedAt + ageMs, 24);

        expect(hours[0].time).toBe(cache.fetchedAt + ageMs - (ageMs % HOUR_MS));
        expect(hours.at(-1).time - hours[0].time).toBe(23 * HOUR_MS);
      }),
      { seed: 1 },
    );
  });
});
