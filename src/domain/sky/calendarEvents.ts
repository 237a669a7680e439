import { createSkyEvent, type EventDraft } from './createSkyEvent';
import { measureDaylight } from './daylight';
import type { SkyDay } from './skyDay';
import type { SkyEvent } from './skyEvent';

/** A calendar event has no direction, counts everywhere and lasts for its local date. */
export function createCalendarEvent(
  day: SkyDay,
  draft: Omit<EventDraft, 'targets' | 'viewing'>,
): SkyEvent {
  return createSkyEvent(day, {
    ...draft,
    targets: [],
    viewing: { ...day.calendarDay, peak: draft.maximumAt },
    measurements: { ...draft.measurements, ...measureDaylight(day) },
  });
}
