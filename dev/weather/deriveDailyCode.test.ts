import { HOUR_MS } from '@/domain/time';

import { deriveDailyCode } from './deriveDailyCode';

/** A partly cloudy day with `codes` in consecutive hours from `startHour`. */
function buildHours(startHour, codes) {
  return Array.from({ length: 24 }, (_, hour) => ({
    time: hour * HOUR_MS,
    temp: 10,
    cloudCover: 60,
    code: codes[hour - startHour] ?? 2,
  }));
}

it.each([
  ['one wet hour at night', 3, [63], 2],
  ['one hour of thunder at night', 3, [95], 95],
  ['thunder and hail', 14, [95, 95, 96], 96],
  ['two wet hours in the afternoon', 14, [61, 61], 61],
  ['more snow than rain', 10, [71, 71, 80], 71],
  ['fog that lifts early', 5, [45, 45, 45, 45], 2],
  ['fog until midday', 8, [45, 45, 45, 45], 45],
])('describes a day with %s', (_, startHour, codes, expectedCode) => {
  expect(deriveDailyCode(buildHours(startHour, codes), 'UTC')).toBe(expectedCode);
});

it('is absent without codes and cloud cover', () => {
  expect(deriveDailyCode([{ time: 12 * HOUR_MS, temp: 10 }], 'UTC')).toBeUndefined();
});
