import * as fc from 'fast-check';

import { addDays } from '../time';
import { includesDate, insertDate } from './dateRanges';

it('merges consecutive dates into one range', () => {
  const ranges = ['2026-12-31', '2027-01-02', '2027-01-01'].reduce(insertDate, []);

  expect(ranges).toEqual([['2026-12-31', '2027-01-02']]);
});

it('includes exactly the inserted dates, in any order of insertion', () => {
  const allDates = Array.from({ length: 20 }, (_, index) => addDays('2028-02-20', index));

  fc.assert(
    fc.property(fc.shuffledSubarray(allDates), (dates) => {
      const ranges = dates.reduce(insertDate, []);
      expect(allDates.filter((date) => includesDate(ranges, date))).toEqual([...dates].sort());
    }),
    { seed: 1 },
  );
});
