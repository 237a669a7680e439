import { addDays, type IsoDate } from '../time';

/** Inclusive. A set of dates is stored as ranges, so daily use does not grow the stored value. */
export type DateRange = [firstDate: IsoDate, lastDate: IsoDate];

export function includesDate(ranges: DateRange[], date: IsoDate): boolean {
  return ranges.some(([firstDate, lastDate]) => firstDate <= date && date <= lastDate);
}

/** Adds `date`, which must not be in `ranges`, and merges it with adjacent ranges. */
export function insertDate(ranges: DateRange[], date: IsoDate): DateRange[] {
  const previousDate = addDays(date, -1);
  const nextDate = addDays(date, 1);
  const previousRange = ranges.find(([, lastDate]) => lastDate === previousDate);
  const nextRange = ranges.find(([firstDate]) => firstDate === nextDate);
  return [
    ...ranges.filter((range) => range !== previousRange && range !== nextRange),
    [previousRange?.[0] ?? date, nextRange?.[1] ?? date],
  ];
}
