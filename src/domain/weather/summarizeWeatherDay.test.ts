import { assert, constantFrom, double, integer, option, property, record, array } from 'fast-check';

import { BERLIN, DENVER, KATHMANDU, KIRITIMATI, TROMSO } from '../../../test/builders';
import { summarizeDay } from '../../../test/weatherDays';
import { summarizeWeatherDay } from './summarizeWeatherDay';

const DAILY_ONLY_FORECAST = {
  current: { temp: 5 },
  hourly: [],
  daily: [{ date: '2027-03-20', min: 2, max: 9, code: 61 }],
};

it('returns null for a date outside the forecast', () => {
  expect(summarizeWeatherDay(DAILY_ONLY_FORECAST, '2027-03-21', BERLIN)).toBeNull();
});

it('counts the hours of each kind of weather', () => {
  const summary = summarizeDay([
    { code: 45, to: 4 },
    { code: 71, from: 4, to: 7 },
    { code: 61, from: 7, to: 9 },
    { code: 95, from: 9, to: 10 },
  ]);

  expect(summary).toMatchObject({ fogHours: 4, snowHours: 3, rainHours: 2, thunderHours: 1 });
});

it('reports the strongest wind and gust', () => {
  const summary = summarizeDay([{ windKmh: 30.26, gustKmh: 48, from: 14, to: 15 }]);

  expect(summary).toMatchObject({ maxWindKmh: 30.3, maxGustKmh: 48 });
});

it('takes minimum temperature and dew point and mean cloud and wind from 00:00 to 06:00', () => {
  const summary = summarizeDay([
    { temp: -2, dewPoint: -3, cloudCover: 0, windKmh: 4, from: 3, to: 6 },
    { temp: -5, dewPoint: -6, cloudCover: 0, windKmh: 0, from: 6, to: 8 },
  ]);

  expect(summary).toMatchObject({
    overnightMinTempC: -2,
    overnightMinDewPointC: -3,
    overnightCloudPercent: 50,
    overnightWindKmh: 8,
  });
});

it.each([
  [13, 0],
  [18, 1],
])(
  'counts a sunlit shower at %i:00 in a Berlin June as %i rainbow hours',
  (from, expectedCount) => {
    const summary = summarizeDay([{ code: 80, cloudCover: 50, from, to: from + 1 }], {
      date: '2027-06-21',
    });

    expect(summary.rainbowHours).toBe(expectedCount);
  },
);

describe('time zones', () => {
  it.each([DENVER, KATHMANDU, KIRITIMATI])('uses the local night in $label', (place) => {
    expect(summarizeDay([{ code: 61, to: 6 }], { place }).overnightRainHours).toBe(6);
  });

  it.each([
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('covers %s in Berlin with %i hours', (date, expectedCount) => {
    expect(summarizeDay([{ code: 61 }], { date }).rainHours).toBe(expectedCount);
  });

  it.each([
    ['2027-06-21', 24],
    ['2027-12-21', 0],
  ])('has no sunset on %s in Tromsø, with %i sunny hours', (date, expectedCount) => {
    const summary = summarizeDay([{ code: 0, cloudCover: 0 }], { place: TROMSO, date });

    expect(summary.sunnyHours).toBe(expectedCount);
    expect(summary).not.toHaveProperty('sunsetCloudPercent');
  });
});

describe('unknown values', () => {
  it('has only the daily values without hourly entries', () => {
    const summary = summarizeWeatherDay(DAILY_ONLY_FORECAST, '2027-03-20', BERLIN);

    expect(summary).toStrictEqual({ condition: 'rain', minTempC: 2, maxTempC: 9 });
  });

  it('omits an overnight mean when one of its six hours is unknown', () => {
    expect(summarizeDay([{ cloudCover: undefined, to: 1 }])).not.toHaveProperty(
      'overnightCloudPercent',
    );
  });

  it('averages the known hours when one of 24 is unknown', () => {
    expect(summarizeDay([{ cloudCover: undefined, to: 1 }]).meanCloudPercent).toBe(100);
  });

  it('omits a count of 0 when half of the hourly codes are unknown', () => {
    expect(summarizeDay([{ code: undefined, from: 12 }])).not.toHaveProperty('precipHours');
  });

  it('keeps a positive count when half of the hourly codes are unknown', () => {
    const summary = summarizeDay([
      { code: 95, to: 1 },
      { code: undefined, from: 12 },
    ]);

    expect(summary.thunderHours).toBe(1);
  });

  it('omits the sunny hours when the cloud cover is unknown', () => {
    expect(summarizeDay([{ code: 0, cloudCover: undefined }])).not.toHaveProperty('sunnyHours');
  });

  it('has only the condition for an unknown daily code', () => {
    expect(summarizeDay([], { daily: { code: 42 } })).toStrictEqual({ condition: 'unknown' });
  });
});

it('is unchanged by JSON serialisation for any mix of known and unknown values', () => {
  const amounts = option(double({ min: 0, max: 100, noNaN: true }), { nil: undefined });
  const overrides = record({
    from: integer({ min: 0, max: 23 }),
    temp: double({ min: -40, max: 45, noNaN: true }),
    code: constantFrom(undefined, 0, 42, 45, 61, 71, 95),
    cloudCover: amounts,
    windKmh: amounts,
    precipMm: amounts,
    visibilityKm: amounts,
  });

  assert(
    property(array(overrides), (day) => {
      const summary = summarizeDay(day);
      expect(JSON.parse(JSON.stringify(summary))).toStrictEqual(summary);
    }),
    { seed: 1, numRuns: 50 },
  );
});
