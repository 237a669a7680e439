import { assert, integer, property } from 'fast-check';

import { BERLIN, SYDNEY } from '../../../test/builders';
import { addDays } from '../time';
import { getSeason } from './season';
import { getSeasonIndex } from './seasonIndex';

it.each([
  [-1, '2026-09-01', '2026-11-30'],
  [0, '2026-12-01', '2027-02-28'],
  [1, '2027-03-01', '2027-05-31'],
  [2, '2027-06-01', '2027-08-31'],
  [3, '2027-09-01', '2027-11-30'],
  [4, '2027-12-01', '2028-02-29'],
])('runs season %i from %s to %s', (seasonIndex, startDate, endDate) => {
  expect(getSeason(seasonIndex, BERLIN)).toMatchObject({ startDate, endDate });
});

it.each([
  [-1, 'sep-nov', 'autumn', 'spring'],
  [0, 'dec-feb', 'winter', 'summer'],
  [1, 'mar-may', 'spring', 'autumn'],
  [2, 'jun-aug', 'summer', 'winter'],
  [7, 'sep-nov', 'autumn', 'spring'],
])(
  'names season %i (%s) %s in Berlin and %s in Sydney',
  (seasonIndex, quarter, northernName, southernName) => {
    expect(getSeason(seasonIndex, BERLIN)).toMatchObject({ quarter, name: northernName });
    expect(getSeason(seasonIndex, SYDNEY)).toMatchObject({ quarter, name: southernName });
  },
);

it('contains every date in the season of that date', () => {
  assert(
    property(integer({ min: -1000, max: 20_000 }), (dayCount) => {
      const date = addDays('2026-12-01', dayCount);
      const { startDate, endDate } = getSeason(getSeasonIndex(date), BERLIN);
      return startDate <= date && date <= endDate;
    }),
    { seed: 1, numRuns: 500 },
  );
});
