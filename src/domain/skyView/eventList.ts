import type { SkyEvent, SkyEventKind } from '../sky/skyEvent';
import { addDays, DAY_MS, getLocalDate, HOUR_MS, type EpochMs, type IsoDate } from '../time';

export const LISTED_DAY_COUNT = 30;

const WEEK_DAY_COUNT = 7;

/** An event with a long window stops being the next one this long after its peak. */
const MAX_PEAK_AGE_MS = 3 * HOUR_MS;

const CALENDAR_KINDS: SkyEventKind[] = ['seasonStart', 'earthApsis', 'daylightChange'];

const SECTION_IDS = ['week', 'later', 'routine'] as const;

export interface EventSection {
  id: (typeof SECTION_IDS)[number];
  events: SkyEvent[];
}

/** A calendar event has nothing to look at, so it has no window and no cloud outlook. */
export function isCalendarEvent({ kind }: SkyEvent): boolean {
  return CALENDAR_KINDS.includes(kind);
}

/** Returns the local date on which the window opens, which can be the day after `packDate`. */
export function getEventDate({ start }: SkyEvent, timezone: string): IsoDate {
  return getLocalDate(start, timezone);
}

export function canSetReminder({ visibleHere, peak }: SkyEvent, now: EpochMs): boolean {
  return visibleHere && peak > now;
}

/** An event that is not visible has no local window, so it is listed until the end of its date. */
function listRemainingEvents(events: SkyEvent[], now: EpochMs, timezone: string): SkyEvent[] {
  const today = getLocalDate(now, timezone);
  return events.filter(
    (event) => event.end > now || (!event.visibleHere && getEventDate(event, timezone) === today),
  );
}

/**
 * Groups the remaining `events`, in the order of their windows. Of the weekly repeats of a routine
 * event it keeps the first and those in `remindedEventIds`.
 */
export function groupEvents(
  events: SkyEvent[],
  now: EpochMs,
  timezone: string,
  remindedEventIds: string[],
): EventSection[] {
  const remainingEvents = listRemainingEvents(events, now, timezone).sort(
    (first, second) => first.start - second.start,
  );
  const firstLaterDate = addDays(getLocalDate(now, timezone), WEEK_DAY_COUNT);

  function findSectionId(event: SkyEvent): EventSection['id'] | undefined {
    if (event.significance !== 'routine') {
      return getEventDate(event, timezone) < firstLaterDate ? 'week' : 'later';
    }
    const first = remainingEvents.find((other) => other.cardTemplateId === event.cardTemplateId);
    return event === first || remindedEventIds.includes(event.id) ? 'routine' : undefined;
  }

  const sectionIds = remainingEvents.map(findSectionId);
  return SECTION_IDS.map((id) => ({
    id,
    events: remainingEvents.filter((_, index) => sectionIds[index] === id),
  })).filter((section) => section.events.length > 0);
}

/** Returns the next visible event. A routine one is chosen only if no other is within a week. */
export function findNextEvent(events: SkyEvent[], now: EpochMs): SkyEvent | undefined {
  const visibleEvents = events.filter(
    ({ visibleHere, peak, end }) => visibleHere && Math.min(end, peak + MAX_PEAK_AGE_MS) > now,
  );
  const weekEnd = now + WEEK_DAY_COUNT * DAY_MS;
  return (
    visibleEvents.find(
      ({ significance, start }) => significance !== 'routine' && start < weekEnd,
    ) ?? visibleEvents.at(0)
  );
}
