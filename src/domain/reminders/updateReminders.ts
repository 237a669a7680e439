import type { Place } from '../place/place';
import { findSkyEvents } from '../sky/findSkyEvents';
import { MAX_PACK_DATE_SHIFT_DAYS } from '../sky/skyEvent';
import { addDays, type EpochMs } from '../time';
import { createReminder, planReminder, type Reminder } from './reminder';

export interface ReminderContext {
  place: Place;
  preferredLeadMin: number;
  now: EpochMs;
}

function recomputeForPlace(
  reminder: Reminder,
  { place, preferredLeadMin, now }: ReminderContext,
): Reminder {
  const firstDate = addDays(reminder.packDate, -MAX_PACK_DATE_SHIFT_DAYS);
  const event = findSkyEvents(place, firstDate, 2 * MAX_PACK_DATE_SHIFT_DAYS + 1).find(
    ({ id }) => id === reminder.eventId,
  );
  // The reminder is kept without a notification, so it resumes after a return to the first place.
  if (!event?.visibleHere) {
    return { ...reminder, placeId: place.id, visibleHere: false, notificationId: null };
  }
  return createReminder(event, place.id, preferredLeadMin, now);
}

function updateReminder(reminder: Reminder, context: ReminderContext): Reminder {
  // Planning a delivered reminder again would deliver it a second time with a shorter lead.
  if (reminder.visibleHere && reminder.fireAt <= context.now) return reminder;
  if (reminder.placeId !== context.place.id) return recomputeForPlace(reminder, context);
  return { ...reminder, ...planReminder(reminder.peak, context.preferredLeadMin, context.now) };
}

/** Applies the current place and lead time, and removes reminders whose peak has passed. */
export function updateReminders(reminders: Reminder[], context: ReminderContext): Reminder[] {
  return reminders
    .map((reminder) => updateReminder(reminder, context))
    .filter(({ peak }) => peak > context.now);
}
