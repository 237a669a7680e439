import { BERLIN, TROMSO } from '../../../test/builders';
import { buildForecastCache } from '../../../test/forecastCache';
import { getSunStatus } from './sunTimes';

describe('getSunStatus', () => {
  it.each([
    ['2027-01-08T06:00+01:00', 'sunrise', BERLIN],
    ['2027-01-08T12:00+01:00', 'sunset', BERLIN],
    ['2027-01-08T20:00+01:00', 'sunrise', BERLIN],
    ['2027-06-21T12:00+02:00', 'polarDay', TROMSO],
    ['2027-12-21T12:00+01:00', 'polarNight', TROMSO],
  ])('at %s returns %s', (instant, kind, place) => {
    const cache = buildForecastCache(instant, [], place);

    expect(getSunStatus(cache, place, cache.fetchedAt).kind).toBe(kind);
  });

  it.each(['2027-01-11', '2027-05-14', '2027-07-21', '2027-11-23'])(
    'is known at every hour around the polar transition after %s',
    (date) => {
      const cache = buildForecastCache(date, [], TROMSO);

      const kinds = cache.hourly
        .slice(0, 200)
        .map(({ time }) => getSunStatus(cache, TROMSO, time).kind);

      expect(kinds).not.toContain('unknown');
    },
  );

  it('does not report omitted times in Berlin as a polar period', () => {
    const forecast = { daily: [{ date: '2027-12-21', min: 0, max: 2 }] };

    expect(getSunStatus(forecast, BERLIN, Date.parse('2027-12-21T12:00Z')).kind).toBe('unknown');
  });
});
