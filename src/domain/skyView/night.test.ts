import { BERLIN, buildPlace, HAMBURG, KATHMANDU, TROMSO } from '../../../test/builders';
import { getLocalHour } from '../time';
import { computeCurrentNight, computeNight, findFeaturedHour, listNightHours } from './night';

const HELSINKI = buildPlace({ latRounded: 60.17, lonRounded: 24.94, timezone: 'Europe/Helsinki' });

it.each([
  ['polarDay', TROMSO, '2027-06-21'],
  ['polarNight', TROMSO, '2027-12-21'],
  ['whiteNight', HELSINKI, '2027-06-21'],
  ['ordinary', HAMBURG, '2027-06-21'],
])('classifies a night as %s', (expectedKind, place, date) => {
  expect(computeNight(place, date).kind).toBe(expectedKind);
});

it('begins the darkest period at moonset at first quarter', () => {
  const { darkestPeriod } = computeNight(BERLIN, '2027-01-15');

  expect(getLocalHour(darkestPeriod.start, BERLIN.timezone)).toBeCloseTo(1.3, 0);
});

it.each([
  ['2027-01-09T02:00+01:00', '2027-01-08'],
  ['2027-01-09T06:00+01:00', '2027-01-09'],
  ['2027-06-21T04:30+02:00', '2027-06-21'],
])('at %s, the current night is that of %s', (instant, expectedDate) => {
  expect(computeCurrentNight(BERLIN, Date.parse(instant)).date).toBe(expectedDate);
});

it('lists whole local hours in a zone with a 45-minute offset', () => {
  const { timezone } = KATHMANDU;
  const now = Date.parse('2027-01-09T02:30+05:45');

  const hours = listNightHours(computeNight(KATHMANDU, '2027-01-08'), now, timezone);

  expect(hours.map((time) => getLocalHour(time, timezone))).toEqual([3, 4, 5, 6]);
});

it.each([
  ['2027-01-08T09:00+01:00', Date.parse('2027-01-08T21:00+01:00')],
  ['2027-06-21T09:00+02:00', Date.parse('2027-06-22T00:00+02:00')],
  ['2027-01-08T22:10+01:00', undefined],
])('at %s, features the hour %p', (instant, expectedHour) => {
  const now = Date.parse(instant);

  expect(findFeaturedHour(computeCurrentNight(BERLIN, now), now, BERLIN.timezone)).toBe(
    expectedHour,
  );
});
