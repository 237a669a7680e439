import type { PermissionState } from '@/domain/settings/permission';
import type { EpochMs } from '@/domain/time';

export interface NotificationContent {
  title: string;
  body: string;
  /** The link that a tap on the notification opens. */
  url: string;
  /** The Android channel. On both platforms `isSilent` disables sound and vibration. */
  channel: { id: string; name: string; isSilent: boolean };
}

/** Local notifications. Scheduling an id that is already scheduled replaces that notification. */
export interface Notifier {
  permission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Resolves to the notification id. Rejects if permission is not granted. */
  schedule(eventId: string, fireAt: EpochMs, content: NotificationContent): Promise<string>;
  /** Repeats every day at the time that the device's clock shows at the instant `fireAt`. */
  scheduleDaily(
    notificationId: string,
    fireAt: EpochMs,
    content: NotificationContent,
  ): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Returns, once, the `url` of the notification whose tap launched the app. */
  consumeLaunchUrl(): string | null;
  /** Calls `listener` with the `url` of each tapped notification. Returns the unsubscribe function. */
  subscribeToTaps(listener: (url: string) => void): () => void;
}
