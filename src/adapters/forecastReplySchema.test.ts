import { assert, constantFrom, jsonValue, oneof, property } from 'fast-check';

import { forecastSchema as storedForecastSchema } from '@/storage/schemas';

import { buildForecastReply } from '../../test/forecastReply';
import { forecastReplySchema } from './forecastReplySchema';

/** Parses a valid reply after merging `fields` into the first entry of `listName`. */
function parseWithFields(listName, fields) {
  const reply = buildForecastReply();
  Object.assign(reply[listName][0], fields);
  return forecastReplySchema.safeParse(reply);
}

it('converts a time with an offset to epoch milliseconds', () => {
  const { data } = parseWithFields('daily', { sunrise: '2026-12-02T07:56:00+01:00' });

  expect(data.daily[0].sunrise).toBe(Date.UTC(2026, 11, 2, 6, 56));
});

it('reads null as absent and keeps 0', () => {
  const { data } = parseWithFields('hourly', { gustKmh: null, precipMm: 0 });

  expect(data.hourly[0]).toEqual({ time: Date.UTC(2026, 11, 1, 23), temp: -3, precipMm: 0 });
});

it('keeps an unknown weather code', () => {
  expect(parseWithFields('daily', { code: 42 }).data.daily[0].code).toBe(42);
});

it('drops an unknown field', () => {
  expect(parseWithFields('daily', { uvIndex: 3 }).data.daily[0]).not.toHaveProperty('uvIndex');
});

it.each([
  ['a null temperature', 'hourly', { temp: null }],
  ['a temperature in kelvin', 'hourly', { temp: 270 }],
  ['a number in a string', 'hourly', { windKmh: '12' }],
  ['a negative marker for a missing value', 'hourly', { cloudCover: -999 }],
  ['a time without an offset', 'hourly', { time: '2026-12-02T00:00:00' }],
  ['a gap between hours', 'hourly', { time: '2026-12-01T22:00:00Z' }],
  ['a repeated date', 'daily', { date: '2026-12-03' }],
  ['a minimum above the maximum', 'daily', { min: 5 }],
])('rejects %s', (_, listName, fields) => {
  expect(parseWithFields(listName, fields).success).toBe(false);
});

it.each([
  ['daily', 3],
  ['daily', 0],
  ['hourly', 72],
])('rejects %s with %i entries', (listName, entryCount) => {
  const reply = buildForecastReply();
  reply[listName].length = entryCount;

  expect(forecastReplySchema.safeParse(reply).success).toBe(false);
});

it('accepts 239 hours, as when the clocks go forward', () => {
  const reply = buildForecastReply();
  reply.hourly.length = 239;

  expect(forecastReplySchema.safeParse(reply).success).toBe(true);
});

it('either rejects an arbitrary field value or returns a forecast that can be stored', () => {
  const listNames = constantFrom('hourly', 'daily');
  const fieldNames = constantFrom('time', 'temp', 'code', 'precipMm', 'date', 'min', 'sunrise');
  const values = oneof(
    jsonValue({ maxDepth: 1 }),
    constantFrom('0001-01-01T00:00:00Z', '9999-12-31T00:00:00Z', Infinity),
  );

  assert(
    property(listNames, fieldNames, values, (listName, fieldName, value) => {
      const { success, data } = parseWithFields(listName, { [fieldName]: value });
      return (
        !success || storedForecastSchema.safeParse({ ...data, placeId: '', fetchedAt: 0 }).success
      );
    }),
    { seed: 1 },
  );
});
