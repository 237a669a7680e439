import type { Place } from '@/domain/place/place';
import { isPending, MORNING_NOTICE_HOUR, type Reminder } from '@/domain/reminders/reminder';
import { updateReminders } from '@/domain/reminders/updateReminders';
import { addDays, getInstant, getLocalDate } from '@/domain/time';

import { createMorningNoticeContent, createReminderContent } from './notificationContent';
import { getLocalizer, type Runtime } from './runtime';

const MORNING_NOTICE_ID = 'morning-notice';

async function scheduleReminder(
  runtime: Runtime,
  reminder: Reminder,
  { timezone }: Place,
): Promise<Reminder> {
  const { clock, notifier } = runtime.services;
  if (!isPending(reminder, clock.getTime())) return reminder;
  const content = createReminderContent(reminder, timezone, getLocalizer(runtime));
  return {
    ...reminder,
    notificationId: await notifier.schedule(reminder.eventId, reminder.fireAt, content),
  };
}

function scheduleMorningNotice(runtime: Runtime, { timezone }: Place): Promise<void> {
  const { clock, notifier } = runtime.services;
  const tomorrow = addDays(getLocalDate(clock.getTime(), timezone), 1);
  const fireAt = getInstant(tomorrow, MORNING_NOTICE_HOUR, timezone);
  return notifier.scheduleDaily(
    MORNING_NOTICE_ID,
    fireAt,
    createMorningNoticeContent(getLocalizer(runtime)),
  );
}

async function cancelObsoleteNotifications(
  { services: { notifier } }: Runtime,
  expectedIds: (string | null)[],
): Promise<void> {
  const obsoleteIds = (await notifier.listScheduledIds()).filter((id) => !expectedIds.includes(id));
  await Promise.all(obsoleteIds.map((id) => notifier.cancel(id)));
}

async function reconcileSchedule(runtime: Runtime): Promise<void> {
  const { database, services } = runtime;
  const { clock, notifier } = services;
  const place = database.place.getState();
  if (!place) return;
  const { reminderLeadMin: preferredLeadMin, morningNotice } = database.settings.getState();

  let reminders = updateReminders(database.reminders.getState(), {
    place,
    preferredLeadMin,
    now: clock.getTime(),
  });
  const expectedIds = reminders.map(({ notificationId }) => notificationId);
  if (morningNotice) expectedIds.push(MORNING_NOTICE_ID);
  await cancelObsoleteNotifications(runtime, expectedIds);

  // Reminders are scheduled last, so one that the system refuses blocks no other notification.
  if ((await notifier.permission()) === 'granted') {
    if (morningNotice) await scheduleMorningNotice(runtime, place);
    reminders = await Promise.all(
      reminders.map((reminder) => scheduleReminder(runtime, reminder, place)),
    );
  }

  await database.reminders.update((stored) =>
    JSON.stringify(stored) === JSON.stringify(reminders) ? stored : reminders,
  );
}

/** Makes the system's schedule match the stored reminders and the morning notice setting. */
export function syncReminders(runtime: Runtime): Promise<void> {
  return runtime.enqueueNotificationTask(() => reconcileSchedule(runtime));
}

/** Stores the result of `transform` and reconciles, with no other change of reminders in between. */
export function changeReminders(
  runtime: Runtime,
  transform: (reminders: Reminder[]) => Reminder[],
): Promise<void> {
  return runtime.enqueueNotificationTask(async () => {
    await runtime.database.reminders.update(transform);
    await reconcileSchedule(runtime);
  });
}
