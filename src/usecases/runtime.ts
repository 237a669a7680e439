import { createStore, type StoreApi } from 'zustand/vanilla';

import { resolveLocale, type DeviceLocale } from '@/domain/locale/locale';
import { memoize } from '@/domain/memoize';
import type { EpochMs } from '@/domain/time';
import type { Services } from '@/services/services';
import { createDatabase, type Database } from '@/storage/database';
import type { StorageError } from '@/storage/storageError';
import { createTaskQueue, type TaskQueue } from '@/storage/taskQueue';
import { createLocalizer, type Localizer } from '@/translations/localizer';

/** State that lasts for one process and is not stored. */
export interface SessionState {
  isStorageLoaded: boolean;
  /** The errors of the last attempt to load storage. */
  loadErrors: StorageError[];
  /** The forecast request in progress. `completion` settles after its result is stored. */
  forecastRequest: { placeId: string; requestedAt: EpochMs; completion: Promise<void> } | null;
  /** The place for which the last forecast request failed. */
  failedForecastPlaceId: string | null;
  /** The last operation that could not be saved; the user can run it again. */
  failedOperation: (() => Promise<unknown>) | null;
}

/** The dependencies of every use case. The UI and background tasks of one process share it. */
export interface Runtime {
  services: Services;
  database: Database;
  session: StoreApi<SessionState>;
  /** Serializes changes to the system's notification schedule. */
  enqueueNotificationTask: TaskQueue;
}

export function createRuntime(services: Services): Runtime {
  return {
    services,
    database: createDatabase(services.keyValueStore),
    session: createStore<SessionState>(() => ({
      isStorageLoaded: false,
      loadErrors: [],
      forecastRequest: null,
      failedForecastPlaceId: null,
      failedOperation: null,
    })),
    enqueueNotificationTask: createTaskQueue(),
  };
}

const getCachedLocalizer = memoize(
  (deviceLocale: DeviceLocale) => createLocalizer(resolveLocale(deviceLocale)),
  new WeakMap(),
);

/** Returns the localizer for the device's settings; the reference changes only with them. */
export function getLocalizer({ services }: Runtime): Localizer {
  return getCachedLocalizer(services.localeProvider.getState());
}
