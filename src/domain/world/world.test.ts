import { addDays, getMonth } from '../time';
import { selectHappening } from './happenings';
import { findRegion } from './regions';
import { computeWorldDaylight } from './worldDaylight';

it.each([
  [-31.29, -48.47, 'South America'],
  [25.5, 33.2, 'North Africa'],
  [65.2, -25.2, 'Iceland'],
  [-15.6, 126.7, 'Australia'],
  [0, 180, 'Pacific'],
  [-20, 70, 'Indian Ocean'],
])('puts %d, %d in %s', (latRounded, lonRounded, expectedName) => {
  expect(findRegion({ latRounded, lonRounded }).nameEn).toBe(expectedName);
});

it('has the Sun over the Sahara and polar day in Tromsø at noon UTC on the June solstice', () => {
  expect(computeWorldDaylight(Date.parse('2027-06-21T12:00Z'))).toMatchObject({
    overhead: { nameEn: 'North Africa', latRounded: 23.44 },
    polarDay: { nameEn: 'Tromsø' },
    polarNight: { nameEn: 'South Pole' },
  });
});

it('has no polar night at an equinox', () => {
  expect(computeWorldDaylight(Date.parse('2027-03-20T20:00Z')).polarNight).toBeUndefined();
});

it('finds the sunrise in Sydney at 07:00 on the June solstice', () => {
  expect(computeWorldDaylight(Date.parse('2027-06-21T07:00+10:00')).sunrise.nameEn).toBe('Sydney');
});

it('has a happening in season on every date of a year', () => {
  const dates = Array.from({ length: 365 }, (_, index) => addDays('2027-01-01', index));

  expect(dates.filter((date) => !selectHappening(date).months.includes(getMonth(date)))).toEqual(
    [],
  );
});
