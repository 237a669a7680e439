import type { EpochMs } from '@/domain/time';
import type { NotificationContent, Notifier } from '@/services/notifier';

interface ScheduledNotification extends NotificationContent {
  fireAt: EpochMs;
  repeatsDaily: boolean;
}

export interface MemoryNotifier extends Notifier {
  /** By notification id. */
  scheduled: Map<string, ScheduledNotification>;
}

/** A notifier with permission granted that records its schedule and delivers nothing. */
export function createMemoryNotifier(): MemoryNotifier {
  const scheduled = new Map<string, ScheduledNotification>();
  return {
    scheduled,
    permission: async () => 'granted',
    requestPermission: async () => 'granted',
    async schedule(eventId, fireAt, content) {
      scheduled.set(eventId, { ...content, fireAt, repeatsDaily: false });
      return eventId;
    },
    async scheduleDaily(notificationId, fireAt, content) {
      scheduled.set(notificationId, { ...content, fireAt, repeatsDaily: true });
    },
    cancel: async (notificationId) => void scheduled.delete(notificationId),
    listScheduledIds: async () => [...scheduled.keys()],
    consumeLaunchUrl: () => null,
    subscribeToTaps: () => () => {},
  };
}
