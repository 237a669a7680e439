import { getCountdown } from './countdown';

it.each([
  ['2026-11-28T20:30:00+01:00', 'Europe/Berlin', { days: 2, hours: 3, minutes: 30 }],
  ['2026-11-30T23:59:30+01:00', 'Europe/Berlin', { days: 0, hours: 0, minutes: 1 }],
  ['2026-12-01T00:00:00+01:00', 'Europe/Berlin', null],
  ['2026-12-01T00:00:00+01:00', 'America/Denver', { days: 0, hours: 8, minutes: 0 }],
])('counts from %s to 1 December in %s', (time, timezone, expectedCountdown) => {
  expect(getCountdown('2026-12-01', Date.parse(time), timezone)).toEqual(expectedCountdown);
});
