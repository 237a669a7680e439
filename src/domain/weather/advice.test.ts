import * as fc from 'fast-check';

import { BERLIN } from '../../../test/builders';
import { buildForecastCache } from '../../../test/forecastCache';
import { DAY_MS, HOUR_MS } from '../time';
import { getAdvice } from './advice';

const TODAY = '2027-05-10';
const TOMORROW = '2027-05-11';

function getAdviceAt(clockTime, overrides) {
  const cache = buildForecastCache(`${TODAY}T${clockTime}+02:00`, overrides);
  return getAdvice(cache, cache.fetchedAt, BERLIN);
}

describe('getAdvice', () => {
  it.each([
    ['mild', 'jumper', []],
    ['cool', 'jacket', [{ temp: 9 }]],
    ['frost', 'hatAndScarf', [{ temp: 6, feelsLike: 1 }]],
    ['warm', 'tShirt', [{ temp: 23 }]],
    ['sunny', 'sunglasses', [{ temp: 23, code: 0 }]],
    ['warmingUp', 'layers', [{ temp: 7 }, { from: 13, temp: 21 }]],
    ['breeze', 'windbreaker', [{ windKmh: 35 }]],
    ['shower', 'raincoat', [{ from: 15, to: 16, precipProb: 60 }]],
    ['rain', 'umbrella', [{ code: 61 }]],
    ['windyRain', 'raincoat', [{ code: 61, windKmh: 35 }]],
    ['coldRain', 'raincoat', [{ code: 61, temp: 3 }]],
    ['snow', 'snowGear', [{ code: 73, temp: -2 }]],
    ['snow', 'snowGear', [{ snowDepthCm: 20, temp: -2 }]],
    ['heat', 'sunHat', [{ from: 14, to: 16, temp: 33 }]],
    ['cold', 'snowGear', [{ temp: -12, feelsLike: -22 }]],
    ['thunder', 'indoors', [{ from: 16, to: 17, code: 95 }]],
    ['ice', 'indoors', [{ from: 16, to: 17, code: 66 }]],
    ['ice', 'indoors', [{ from: 16, to: 17, code: 61, temp: -1 }]],
    ['wind', 'indoors', [{ from: 16, to: 17, gustKmh: 80 }]],
    ['wind', 'indoors', [{ from: 16, to: 17, code: 73, windKmh: 40 }]],
  ])('selects %s with the outfit %s for %j', (topic, outfit, overrides) => {
    expect(getAdviceAt('08:00', overrides)).toMatchObject({
      outfit,
      messageKey: `mascot.today.${topic}`,
    });
  });

  it.each([
    ['warm', 'only after sunset', '12:00', [{ from: 16, code: 0 }]],
    ['warm', 'but the Sun has set', '17:00', [{ code: 0 }]],
    ['sunny', 'for most of the remaining daylight', '12:00', [{ to: 15, code: 0 }]],
  ])('selects %s when the sky is clear %s', (topic, _description, clockTime, overrides) => {
    const cache = buildForecastCache(`2027-12-10T${clockTime}+01:00`, [{ temp: 23 }, ...overrides]);

    expect(getAdvice(cache, cache.fetchedAt, BERLIN).messageKey).toBe(`mascot.today.${topic}`);
  });

  it('ignores hours that have passed', () => {
    expect(getAdviceAt('13:00', [{ to: 13, code: 95 }]).messageKey).toBe('mascot.today.mild');
  });

  it('describes tomorrow from 18:00', () => {
    expect(getAdviceAt('18:00', [{ date: TOMORROW, code: 61 }]).messageKey).toBe(
      'mascot.tomorrow.rain',
    );
  });

  it('describes the coming day with a sleepy expression after midnight', () => {
    expect(getAdviceAt('02:00', [{ to: 6, temp: -2 }])).toEqual({
      outfit: 'jumper',
      expression: 'sleepy',
      messageKey: 'mascot.today.mild',
    });
  });

  it('puts an evening thunderstorm before a sunny tomorrow', () => {
    const advice = getAdviceAt('19:00', [
      { temp: 24, code: 0 },
      { date: TODAY, from: 20, to: 21, code: 95 },
    ]);

    expect(advice.messageKey).toBe('mascot.shelter.thunder');
  });

  it('advises shelter during thunder, ice or storm at any hour and temperature', () => {
    const cache = buildForecastCache(`${TODAY}T00:00+02:00`, [{ temp: 24, code: 0 }]);
    const hazards = fc.constantFrom(
      { code: 95 },
      { code: 99 },
      { code: 56 },
      { windKmh: 50 },
      { gustKmh: 62 },
    );

    fc.assert(
      fc.property(fc.nat(23), fc.integer({ min: -30, max: 45 }), hazards, (hour, temp, hazard) => {
        const fetchedAt = cache.fetchedAt + hour * HOUR_MS;

        const advice = getAdvice(
          { ...cache, fetchedAt, current: { temp, ...hazard } },
          fetchedAt,
          BERLIN,
        );

        expect(advice.outfit).toBe('indoors');
        expect(advice.messageKey).toMatch(/^mascot\.shelter\./);
      }),
      { seed: 1 },
    );
  });

  it('returns null after the end of the forecast', () => {
    const cache = buildForecastCache(`${TODAY}T08:00+02:00`);

    expect(getAdvice(cache, cache.fetchedAt + 11 * DAY_MS, BERLIN)).toBeNull();
  });
});
