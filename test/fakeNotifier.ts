import type { PermissionState } from '@/domain/settings/permission';

import { createMemoryNotifier } from '../dev/memoryNotifier';

/** An in-memory notifier whose permission and notification taps the test controls. */
export function createFakeNotifier() {
  const memoryNotifier = createMemoryNotifier();
  const tapListeners = new Set<(url: string) => void>();

  function assertPermission() {
    if (notifier.permissionState !== 'granted') {
      throw new Error(`permissionState must be "granted", received "${notifier.permissionState}"`);
    }
  }

  const notifier = {
    ...memoryNotifier,
    permissionState: 'undetermined' as PermissionState,
    /** The user's answer to the permission prompt. */
    promptResult: 'granted' as PermissionState,
    launchUrl: null as string | null,

    permission: async () => notifier.permissionState,
    async requestPermission() {
      if (notifier.permissionState === 'undetermined')
        notifier.permissionState = notifier.promptResult;
      return notifier.permissionState;
    },
    async schedule(eventId, fireAt, content) {
      assertPermission();
      return memoryNotifier.schedule(eventId, fireAt, content);
    },
    async scheduleDaily(notificationId, fireAt, content) {
      assertPermission();
      return memoryNotifier.scheduleDaily(notificationId, fireAt, content);
    },
    consumeLaunchUrl() {
      const url = notifier.launchUrl;
      notifier.launchUrl = null;
      return url;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    emitTap: (url: string) => tapListeners.forEach((listener) => listener(url)),
  };
  return notifier;
}
