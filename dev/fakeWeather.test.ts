import { assert, asyncProperty, integer } from 'fast-check';

import { findMatchingCards } from '@/domain/cards/catalogue';
import { addDays, getLocalHour } from '@/domain/time';
import { isSnowCode } from '@/domain/weather/codeGroups';
import { summarizeWeatherDay } from '@/domain/weather/summarizeWeatherDay';

import { BERLIN, DENVER, KATHMANDU, KIRITIMATI, SYDNEY, TROMSO } from '../test/builders';
import { TEST_CITIES } from '../test/cities';
import { createFakeWeatherProvider } from './fakeWeather';

function createProvider({ date = '2026-12-02', scenario = 'varied', mode = 'ok' }) {
  return createFakeWeatherProvider({
    getTime: () => Date.parse(`${date}T12:00Z`),
    cities: TEST_CITIES,
    getScenario: () => scenario,
    getMode: () => mode,
  });
}

function requestForecast({ place = BERLIN, signal, ...options } = {}) {
  return createProvider(options).getForecast(place.latRounded, place.lonRounded, signal);
}

describe('modes', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each(['offline', 'refuse'])('rejects in mode %s', async (mode) => {
    await expect(requestForecast({ mode })).rejects.toThrow(mode);
  });

  it('replies after more than 10 s in mode slow', async () => {
    const handleReply = jest.fn();
    requestForecast({ mode: 'slow' }).then(handleReply);

    await jest.advanceTimersByTimeAsync(10_000);
    expect(handleReply).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(5000);
    expect(handleReply).toHaveBeenCalled();
  });

  it('rejects and clears its timer on abort in mode slow', async () => {
    const controller = new AbortController();
    const forecast = requestForecast({ mode: 'slow', signal: controller.signal });

    controller.abort();

    await expect(forecast).rejects.toThrow('aborted');
    expect(jest.getTimerCount()).toBe(0);
  });

  it('searches its cities in mode offline', async () => {
    const places = await createProvider({ mode: 'offline' }).searchPlace('muenchen', 'en');

    expect(places).toMatchObject([{ label: 'Munich' }]);
  });
});

it.each([
  ['hoarfrost', 'clear', 'hoarfrost'],
  ['mildClear', 'clear', 'dead-calm'],
  ['rain', 'rain', 'rainy-day'],
  ['clear', 'clear', 'cloudless-sky'],
  ['partlyCloudy', 'partlyCloudy', 'fair-weather-clouds'],
  ['overcast', 'overcast', 'overcast-day'],
  ['fog', 'fog', 'foggy-day'],
  ['drizzle', 'drizzle', 'drizzle'],
  ['snow', 'snow', 'snowy-day'],
  ['thunderstorm', 'thunderstorm', 'thunderstorm'],
  ['gale', 'partlyCloudy', 'gale'],
  ['heat', 'clear', 'hot-day'],
])('gives scenario %s the condition %s and the card %s', async (scenario, condition, cardId) => {
  const summary = summarizeWeatherDay(await requestForecast({ scenario }), '2026-12-02', BERLIN);

  expect(summary.condition).toBe(condition);
  expect(findMatchingCards('weather', summary)[0].id).toBe(cardId);
});

describe('times', () => {
  it.each([
    { place: DENVER, startTime: '2026-12-02T07:00Z' },
    { place: KATHMANDU, startTime: '2026-12-01T18:15Z' },
    { place: KIRITIMATI, startTime: '2026-12-02T10:00Z' },
  ])('starts at midnight in $place.label', async ({ place, startTime }) => {
    const { hourly } = await requestForecast({ place });

    expect(hourly[0].time).toBe(Date.parse(startTime));
  });

  it.each([
    ['2026-12-02', 240],
    ['2027-03-28', 239],
    ['2027-10-31', 241],
  ])('covers the ten days from %s with %i hours', async (date, expectedCount) => {
    expect((await requestForecast({ date })).hourly).toHaveLength(expectedCount);
  });

  it('has sunrise and sunset just before 08:00 and 16:00 in Berlin on 2 December', async () => {
    const [{ sunrise, sunset }] = (await requestForecast()).daily;

    expect(getLocalHour(sunrise, BERLIN.timezone)).toBeCloseTo(7.9, 1);
    expect(getLocalHour(sunset, BERLIN.timezone)).toBeCloseTo(15.9, 1);
  });

  it.each(['2026-12-21', '2027-06-21'])(
    'has no sunrise or sunset in Tromsø on %s',
    async (date) => {
      const { daily } = await requestForecast({ place: TROMSO, date });

      expect(daily[0]).toMatchObject({ sunrise: undefined, sunset: undefined });
    },
  );
});

describe('scenario varied', () => {
  it('has at least five daily codes in ten days', async () => {
    const { daily } = await requestForecast();

    expect(new Set(daily.map(({ code }) => code)).size).toBeGreaterThanOrEqual(5);
  });

  it('has summer in Sydney and winter in Berlin in January', async () => {
    const sydney = await requestForecast({ place: SYDNEY, date: '2027-01-15' });
    const berlin = await requestForecast({ place: BERLIN, date: '2027-01-15' });

    expect(sydney.daily[0].max).toBeGreaterThan(20);
    expect(berlin.daily[0].max).toBeLessThan(12);
  });

  it('gives a date the same weather whenever it is requested', async () => {
    const earlier = await requestForecast({ date: '2026-12-02' });
    const later = await requestForecast({ date: '2026-12-11' });

    expect(later.daily[0]).toEqual(earlier.daily[9]);
    expect(later.hourly.slice(0, 24)).toEqual(earlier.hourly.slice(-24));
  });

  it('is physically plausible at every latitude and date', async () => {
    const isPlausible = ({ temp, dewPoint, humidity, code }) =>
      Math.abs(temp) < 50 && dewPoint <= temp && humidity <= 100 && !(isSnowCode(code) && temp > 2);

    await assert(
      asyncProperty(
        integer({ min: -90, max: 90 }),
        integer({ min: 0, max: 365 }),
        async (latRounded, dayCount) => {
          const place = { latRounded, lonRounded: 10 };
          const { hourly } = await requestForecast({
            place,
            date: addDays('2027-01-01', dayCount),
          });
          return hourly.every(isPlausible);
        },
      ),
      { seed: 1, numRuns: 12 },
    );
  });
});
