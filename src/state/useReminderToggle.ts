import { useCallback } from 'react';

import type { SkyEvent } from '@/domain/sky/skyEvent';

import { useNotificationPermissionRequest } from './usePermissions';
import { useSetReminder } from './useReminders';
import { useOpenSystemSettings } from './useSettings';

interface ReminderToggle {
  /** Asks for the notification permission before it switches a reminder on. */
  toggleReminder(event: SkyEvent, isOn: boolean): Promise<void>;
  /** The props of `NotificationsDeniedSheet` while it must be shown. */
  deniedPrompt: { onOpenSystemSettings(): void; onClose(): void } | null;
}

export function useReminderToggle(): ReminderToggle {
  const setReminder = useSetReminder();
  const onOpenSystemSettings = useOpenSystemSettings();
  const { requestPermission, isDenied, dismissDenial } = useNotificationPermissionRequest();

  const toggleReminder = useCallback(
    async (event: SkyEvent, isOn: boolean) => {
      if (!isOn || (await requestPermission())) await setReminder(event, isOn);
    },
    [requestPermission, setReminder],
  );

  return {
    toggleReminder,
    deniedPrompt: isDenied ? { onOpenSystemSettings, onClose: dismissDenial } : null,
  };
}
