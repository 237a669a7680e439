import { createReminder } from '@/domain/reminders/reminder';
import type { SkyEvent } from '@/domain/sky/skyEvent';

import type { Runtime } from './runtime';
import { changeReminders } from './syncReminders';

/** Adds or removes the reminder for `event`, which must have been computed for the current place. */
export async function setReminder(runtime: Runtime, event: SkyEvent, isOn: boolean): Promise<void> {
  const { database, services } = runtime;
  const place = database.place.getState();
  if (!place) return;
  const { reminderLeadMin } = database.settings.getState();
  await changeReminders(runtime, (reminders) => [
    ...reminders.filter(({ eventId }) => eventId !== event.id),
    ...(isOn ? [createReminder(event, place.id, reminderLeadMin, services.clock.getTime())] : []),
  ]);
}
