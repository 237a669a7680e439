import { assert, constantFrom, integer, property, record } from 'fast-check';

import weatherCards from '@/data/cards/weather.json';

import { BERLIN, DENVER, SYDNEY, TROMSO } from '../../../test/builders';
import { WEATHER_CARD_EXAMPLES } from '../../../test/weatherCardExamples';
import { findAwardedCardId } from '../../../test/weatherDays';

const FROSTY_CLEAR_CALM = { temp: -3, dewPoint: -4, code: 0, cloudCover: 0, windKmh: 3 };

const dayOptions = record({
  place: constantFrom(BERLIN, DENVER, SYDNEY, TROMSO),
  date: constantFrom('2026-12-21', '2027-03-28', '2027-06-21'),
});

function createRange(min, max) {
  return integer({ min, max });
}

function assertAward(days, expectedCardId) {
  assert(
    property(days, dayOptions, (day, options) => {
      expect(findAwardedCardId(day, options)).toBe(expectedCardId);
    }),
    { seed: 1, numRuns: 50 },
  );
}

it.each(weatherCards.map(({ id }) => id))('awards %s for its example day', (cardId) => {
  expect(findAwardedCardId(WEATHER_CARD_EXAMPLES[cardId])).toBe(cardId);
});

it('awards nothing for an unknown daily code', () => {
  expect(findAwardedCardId([FROSTY_CLEAR_CALM], { daily: { code: 42 } })).toBeUndefined();
});

describe('hoarfrost', () => {
  it('is awarded at the limit of every condition', () => {
    expect(findAwardedCardId([{ temp: 0, dewPoint: 0, cloudCover: 30, windKmh: 9.9 }])).toBe(
      'hoarfrost',
    );
  });

  it.each([
    ['temp', 0.1],
    ['dewPoint', 0.1],
    ['cloudCover', 31],
    ['windKmh', 10],
    ['dewPoint', undefined],
    ['cloudCover', undefined],
    ['windKmh', undefined],
  ])('is not awarded when %s is %s', (field, value) => {
    expect(findAwardedCardId([FROSTY_CLEAR_CALM, { [field]: value }])).not.toBe('hoarfrost');
  });

  it('is not outranked after a frosty, clear and calm night', () => {
    const daytimes = record({
      from: createRange(7, 12),
      temp: createRange(-5, 16),
      dewPoint: createRange(-8, 3),
    });

    assertAward(
      daytimes.map((daytime) => [FROSTY_CLEAR_CALM, daytime]),
      'hoarfrost',
    );
  });
});

it('awards rainy-day for ordinary rain in every hour', () => {
  const hours = record({
    code: constantFrom(61, 63),
    precipMm: constantFrom(undefined, 0.2, 1, 3),
    temp: createRange(1, 30),
    dewPoint: createRange(0, 24),
    cloudCover: createRange(50, 100),
    windKmh: createRange(0, 40),
  });

  assertAward(
    hours.map((hour) => [hour]),
    'rainy-day',
  );
});

it('awards thunderstorm for daytime thunder, even with a downpour and strong gusts', () => {
  const storms = record({
    from: createRange(8, 19),
    temp: createRange(5, 36),
    gustKmh: createRange(0, 100),
  });

  assertAward(
    storms.map(({ from, temp, gustKmh }) => [
      { temp },
      { code: 65, precipMm: 12, from, to: from + 2 },
      { code: 95, gustKmh, from, to: from + 1 },
    ]),
    'thunderstorm',
  );
});
