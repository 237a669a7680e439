import * as fc from 'fast-check';
import { DateTime } from 'luxon';

import { addDays, getInstant, getLocalDate, getLocalHour, HOUR_MS } from '.';

it.each([
  ['Asia/Kathmandu', '2027-01-09', 0],
  ['Pacific/Kiritimati', '2027-01-09', 8.25],
  ['Pacific/Pago_Pago', '2027-01-08', 7.25],
])(
  'converts 2027-01-08T18:15Z to the date and hour in %s',
  (timezone, expectedDate, expectedHour) => {
    const time = Date.parse('2027-01-08T18:15Z');

    expect([getLocalDate(time, timezone), getLocalHour(time, timezone)]).toEqual([
      expectedDate,
      expectedHour,
    ]);
  },
);

it.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('gives %s in Berlin a length of %i hours', (date, expectedHours) => {
  const durationMs =
    getInstant(addDays(date, 1), 0, 'Europe/Berlin') - getInstant(date, 0, 'Europe/Berlin');

  expect(durationMs / HOUR_MS).toBe(expectedHours);
});

it('agrees with uncached Luxon on the local date and hour', () => {
  const times = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2051, 0) });
  const timezones = fc.constantFrom('Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe');

  fc.assert(
    fc.property(times, timezones, (time, zone) => {
      const expected = DateTime.fromMillis(time, { zone });
      expect(getLocalDate(time, zone)).toBe(expected.toISODate());
      expect(Math.floor(getLocalHour(time, zone))).toBe(expected.hour);
    }),
    { seed: 1 },
  );
});
