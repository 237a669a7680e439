import { findSkyEvents } from '@/domain/sky/findSkyEvents';
import type { SkyPlace } from '@/domain/sky/skyDay';
import type { SkyEvent, SkyEventKind } from '@/domain/sky/skyEvent';
import { countDaysBetween, DAY_MS, getUtcDate, getYear, type EpochMs } from '@/domain/time';

import type { Comparer, CsvRow } from './comparer';

export interface ExpectedEvent {
  /** The start of the event's id, which names its kind and variant. */
  idPrefix: string;
  time: EpochMs;
  row: CsvRow;
}

export const FIRST_YEAR = 2026;
export const LAST_YEAR = 2040;

/** Invisible events are listed too, so one place covers every row. */
const GREENWICH: SkyPlace = { latRounded: 51.48, lonRounded: 0, timezone: 'Europe/London' };

export function isInTableYears(time: EpochMs): boolean {
  const year = getYear(getUtcDate(time));
  return year >= FIRST_YEAR && year <= LAST_YEAR;
}

export function findTableEvents(kinds: SkyEventKind[]): SkyEvent[] {
  const startDate = `${FIRST_YEAR - 1}-12-31`;
  const dayCount = countDaysBetween(startDate, `${LAST_YEAR + 1}-01-02`);
  return findSkyEvents(GREENWICH, startDate, dayCount, kinds).filter(({ maximumAt }) =>
    isInTableYears(maximumAt),
  );
}

/** Requires exactly one event for each row and one row for each event, and returns the pairs. */
export function matchEvents(
  comparer: Comparer,
  expectedEvents: ExpectedEvent[],
  events: SkyEvent[],
  toleranceMinutes: number,
): { event: SkyEvent; row: CsvRow }[] {
  const unmatchedEvents = new Set(events);
  const pairs = expectedEvents.flatMap(({ idPrefix, time, row }) => {
    const matches = events.filter(
      ({ id, maximumAt }) =>
        id.startsWith(`${idPrefix}-`) && Math.abs(maximumAt - time) < 2 * DAY_MS,
    );
    comparer.compareValue(`${idPrefix} count on ${getUtcDate(time)}`, matches.length, 1);
    return matches.map((event) => {
      unmatchedEvents.delete(event);
      comparer.compareTime(`${event.id} maximumAt`, event.maximumAt, time, toleranceMinutes);
      return { event, row };
    });
  });
  const unmatchedIds = [...unmatchedEvents].map(({ id }) => id).join(', ');
  comparer.compareValue('events without a row', unmatchedIds || 'none', 'none');
  return pairs;
}
