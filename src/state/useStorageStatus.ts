import { STORAGE_KEYS } from '@/storage/database';
import { archiveInvalidValues } from '@/usecases/loadStorage';
import { runDailyJob } from '@/usecases/runDailyJob';
import { runRetryable } from '@/usecases/runRetryable';
import type { Runtime } from '@/usecases/runtime';

import { useAction, useRuntime, useSession, type Action } from './RuntimeContext';

export type LoadFailure = 'read' | 'newerVersion' | 'invalidAlbum' | 'invalidOther';

export function useIsStorageLoaded(): boolean {
  return useSession((session) => session.isStorageLoaded);
}

/** Returns why storage could not be loaded, or `null` while loading and after a success. */
export function useLoadFailure(): LoadFailure | null {
  const errors = useSession((session) => session.loadErrors);
  if (errors.length === 0) return null;
  if (errors.some(({ kind }) => kind === 'newerVersion')) return 'newerVersion';
  if (errors.some(({ kind }) => kind === 'read')) return 'read';
  return errors.some(({ key }) => key === STORAGE_KEYS.album) ? 'invalidAlbum' : 'invalidOther';
}

function retryLoad(runtime: Runtime): Promise<boolean> {
  return runDailyJob(runtime, 'foreground');
}

async function continueWithoutInvalidValues(runtime: Runtime): Promise<void> {
  await archiveInvalidValues(runtime);
  await retryLoad(runtime);
}

export function useStorageRecovery(): { retryLoad: Action; continueWithoutInvalidValues: Action } {
  return {
    retryLoad: useAction(retryLoad),
    continueWithoutInvalidValues: useAction(continueWithoutInvalidValues),
  };
}

interface SaveFailure {
  retrySave(): void;
  dismissFailure(): void;
}

/** Returns the controls for the last change that could not be saved, or `null` if there is none. */
export function useSaveFailure(): SaveFailure | null {
  const runtime = useRuntime();
  const failedOperation = useSession((session) => session.failedOperation);
  if (!failedOperation) return null;
  return {
    retrySave: () => void runRetryable(runtime, failedOperation),
    dismissFailure: () => runtime.session.setState({ failedOperation: null }),
  };
}
