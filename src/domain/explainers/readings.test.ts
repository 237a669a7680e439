import * as fc from 'fast-check';

import { buildScenarioForecast } from '../../../dev/fakeWeather';
import { BERLIN, buildPlace, TROMSO } from '../../../test/builders';
import { DAY_MS, HOUR_MS } from '../time';
import { EXPLAINERS } from './explainerCatalogue';
import { getReadings } from './readings';
import { SKY_READINGS } from './skyReadings';

const NOW = Date.parse('2027-01-08T06:00+01:00');
const FORECAST = {
  ...buildScenarioForecast('hoarfrost', BERLIN, NOW),
  placeId: BERLIN.id,
  fetchedAt: NOW,
};

const getResult = (readingIds, overrides = {}) =>
  getReadings(readingIds, { place: BERLIN, now: NOW, forecast: FORECAST, ...overrides });
const getValues = (readingIds, overrides?) =>
  getResult(readingIds, overrides).readings.map(({ value }) => value);

it('gives every explainer two or three readings', () => {
  const invalidExplainers = EXPLAINERS.filter(
    ({ readingIds }) => ![2, 3].includes(getValues(readingIds).length),
  );

  expect(invalidExplainers).toEqual([]);
});

describe('weather readings', () => {
  it('follow the order of the ids', () => {
    expect(getValues(['maxTempC', 'minTempC', 'dewPointC'])).toEqual([4, -3, -4]);
  });

  it('keep a value of 0', () => {
    expect(getValues(['rainHours'])).toEqual([0]);
  });

  it('omit a value that the forecast lacks', () => {
    const forecast = { ...FORECAST, current: { temp: 2 } };

    expect(getValues(['tempC', 'windKmh'], { forecast })).toEqual([2]);
  });

  it('include the extremes on a day with an unknown code', () => {
    const forecast = { ...FORECAST, daily: [{ date: '2027-01-08', min: 1, max: 5, code: 42 }] };

    expect(getValues(['minTempC', 'maxTempC'], { forecast })).toEqual([1, 5]);
  });

  it.each([
    ['a recent forecast', null, {}],
    ['no forecast', 'missing', { forecast: null }],
    ['a forecast aged 13 hours', 'stale', { now: NOW + 13 * HOUR_MS }],
    ['a forecast aged 11 days', 'missing', { now: NOW + 11 * DAY_MS }],
    ['a forecast without the value', 'empty', { forecast: { ...FORECAST, current: { temp: 2 } } }],
  ])('with %s have the problem %s', (_, expectedProblem, overrides) => {
    expect(getResult(['windKmh'], overrides).forecastProblem).toBe(expectedProblem);
  });
});

describe('sky readings', () => {
  it('need no forecast', () => {
    expect(getResult(['sunDistanceKm'], { forecast: null })).toMatchObject({
      readings: [{ value: 147_100_000 }],
      forecastProblem: null,
    });
  });

  it('prefer the sunrise of the forecast', () => {
    const daily = [{ ...FORECAST.daily[0], sunrise: Date.parse('2027-01-08T08:30+01:00') }];

    expect(getValues(['sunriseHour'], { forecast: { ...FORECAST, daily } })).toEqual([8.5]);
  });

  it.each([
    ['2027-02-18', 2],
    ['2027-02-20', 0],
  ])('count from %s to the full moon of 2027-02-20T23:24Z as %d nights', (date, expectedCount) => {
    expect(getValues(['daysToFullMoon'], { now: Date.parse(date) })).toEqual([expectedCount]);
  });

  it('have 24 hours of daylight and no sunset in polar day', () => {
    const context = { place: TROMSO, now: Date.parse('2027-06-21'), forecast: null };

    expect(getValues(['sunsetHour', 'dayLengthMinutes'], context)).toEqual([1440]);
  });

  it('are finite at any latitude and date', () => {
    const property = fc.property(
      fc.integer({ min: -90, max: 90 }),
      fc.nat(3650),
      (latRounded, dayOffset) => {
        const context = {
          place: buildPlace({ latRounded }),
          now: NOW + dayOffset * DAY_MS,
          forecast: null,
        };

        expect(getValues(Object.keys(SKY_READINGS), context).every(Number.isFinite)).toBe(true);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 20 });
  });
});
