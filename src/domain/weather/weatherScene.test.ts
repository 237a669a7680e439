import { BERLIN, SYDNEY } from '../../../test/builders';
import { buildForecastCache } from '../../../test/forecastCache';
import { getWeatherScene } from './weatherScene';

const JANUARY_NOON = '2027-01-08T12:00+01:00';

describe('getWeatherScene', () => {
  it.each([
    ['winter', [{ temp: 5 }]],
    ['frost', [{ temp: -1 }]],
    ['snow', [{ temp: 4, snowDepthCm: 12 }]],
    ['snow', [{ temp: -1 }, { to: 3, code: 73 }]],
    ['frost', [{ temp: -1 }, { to: 3, code: 73 }, { from: 5, to: 9, temp: 4 }]],
    [
      'frost',
      [
        { temp: -1, snowDepthCm: 0 },
        { to: 3, code: 71 },
      ],
    ],
  ])('selects the ground cover %s for %j', (groundCover, overrides) => {
    const cache = buildForecastCache(JANUARY_NOON, overrides);

    expect(getWeatherScene(cache, BERLIN, cache.fetchedAt).groundCover).toBe(groundCover);
  });

  it.each([
    [61, false],
    [62, true],
  ])('maps gustKmh %d to hasGusts %s', (gustKmh, hasGusts) => {
    const cache = buildForecastCache(JANUARY_NOON, [{ gustKmh }]);

    expect(getWeatherScene(cache, BERLIN, cache.fetchedAt).hasGusts).toBe(hasGusts);
  });

  it('describes a southern summer in Sydney in January, also without a forecast', () => {
    expect(getWeatherScene(null, SYDNEY, Date.parse(JANUARY_NOON))).toMatchObject({
      condition: 'unknown',
      groundCover: 'summer',
      isSouthern: true,
    });
  });
});
