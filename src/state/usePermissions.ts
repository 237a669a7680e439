import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionState } from '@/domain/settings/permission';

import { useRuntime } from './RuntimeContext';

interface Permissions {
  location: PermissionState;
  notifications: PermissionState;
}

/** Returns the system's permission states, or `null` until they have been read. */
export function usePermissions(): Permissions | null {
  const { database, services } = useRuntime();
  const [permissions, setPermissions] = useState<Permissions | null>(null);

  useEffect(() => {
    async function readPermissions(): Promise<void> {
      setPermissions({
        location: await services.locationProvider.getPermission(),
        notifications: await services.notifier.permission(),
      });
    }
    void readPermissions();
    // A permission changes in the system settings, or in a prompt that precedes one of these writes.
    const appStateSubscription = AppState.addEventListener('change', readPermissions);
    const unsubscribeFunctions = [database.place, database.reminders, database.settings].map(
      (repository) => repository.subscribe(readPermissions),
    );
    return () => {
      appStateSubscription.remove();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }, [database, services]);

  return permissions;
}

interface NotificationPermissionRequest {
  /** Shows the system prompt if necessary and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Whether the last request was denied; the caller then shows `NotificationsDeniedSheet`. */
  isDenied: boolean;
  dismissDenial(): void;
}

export function useNotificationPermissionRequest(): NotificationPermissionRequest {
  const { notifier } = useRuntime().services;
  const [isDenied, setIsDenied] = useState(false);

  const requestPermission = useCallback(async () => {
    const isGranted = (await notifier.requestPermission()) === 'granted';
    setIsDenied(!isGranted);
    return isGranted;
  }, [notifier]);

  return { requestPermission, isDenied, dismissDenial: () => setIsDenied(false) };
}
