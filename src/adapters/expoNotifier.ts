import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationContent, Notifier } from '@/services/notifier';

import { getPermissionState } from './permissionState';

const { DATE, DAILY } = Notifications.SchedulableTriggerInputTypes;

type Trigger = Notifications.DateTriggerInput | Notifications.DailyTriggerInput;

function getResponseUrl(response: Notifications.NotificationResponse | null): string | null {
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Android fixes a channel's importance at creation; a later call only updates its name. */
async function createChannel({
  id,
  name,
  isSilent,
}: NotificationContent['channel']): Promise<void> {
  const { LOW, DEFAULT } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: isSilent ? LOW : DEFAULT,
  });
}

async function scheduleNotification(
  identifier: string,
  trigger: Trigger,
  { title, body, url, channel }: NotificationContent,
): Promise<string> {
  // Without permission, Android accepts the request and never displays it.
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) throw new Error(`notification permission is required to schedule "${identifier}"`);
  if (Platform.OS === 'android') await createChannel(channel);
  return Notifications.scheduleNotificationAsync({
    identifier,
    content: {
      title,
      body,
      data: { url, isSilent: channel.isSilent },
      sound: !channel.isSilent,
      interruptionLevel: channel.isSilent ? 'passive' : 'active',
    },
    trigger: { ...trigger, channelId: channel.id },
  });
}

export function createExpoNotifier(): Notifier {
  // Without a handler, a notification that fires while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // On Android, `false` also suppresses the alert.
      shouldPlaySound: request.content.data?.isSilent !== true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: () => Notifications.getPermissionsAsync().then(getPermissionState),

    requestPermission: () =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }).then(
        getPermissionState,
      ),

    schedule: (eventId, fireAt, content) =>
      scheduleNotification(eventId, { type: DATE, date: fireAt }, content),

    async scheduleDaily(notificationId, fireAt, content) {
      const deviceTime = new Date(fireAt);
      const trigger = {
        type: DAILY,
        hour: deviceTime.getHours(),
        minute: deviceTime.getMinutes(),
      } as const;
      await scheduleNotification(notificationId, trigger, content);
    },

    cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    consumeLaunchUrl() {
      const url = getResponseUrl(Notifications.getLastNotificationResponse());
      Notifications.clearLastNotificationResponse();
      return url;
    },

    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const url = getResponseUrl(response);
        Notifications.clearLastNotificationResponse();
        if (url) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
