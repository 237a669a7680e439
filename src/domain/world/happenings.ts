import happeningData from '@/data/seasonalHappenings.json';

import type { LocalizedFields } from '../locale/locale';
import { DAY_MS, getMonth, type IsoDate } from '../time';

/** Something that recurs each year in `months`, where 1 is January. It is not a live report. */
export interface SeasonalHappening extends LocalizedFields<'text'> {
  months: number[];
}

/** Cycles through the happenings of the month of `date`, one each day. */
export function selectHappening(date: IsoDate): SeasonalHappening {
  const happenings = happeningData.filter(({ months }) => months.includes(getMonth(date)));
  return happenings[Math.abs(Date.parse(date) / DAY_MS) % happenings.length];
}
