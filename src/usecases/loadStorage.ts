import type { StorageError } from '@/storage/storageError';

import type { Runtime } from './runtime';

/** Loads every aggregate and records the outcome in the session. Resolves to `true` on success. */
export async function loadStorage({ database, session }: Runtime): Promise<boolean> {
  if (session.getState().isStorageLoaded) return true;
  const results = await Promise.allSettled(
    Object.values(database).map((repository) => repository.load()),
  );
  const loadErrors = results.flatMap((result): StorageError[] =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  session.setState({ isStorageLoaded: loadErrors.length === 0, loadErrors });
  return loadErrors.length === 0;
}

/** Moves each invalid value to an archive key, so the app starts with the remaining ones. */
export async function archiveInvalidValues(runtime: Runtime): Promise<void> {
  const suffix = String(runtime.services.clock.getTime());
  await Promise.all(
    Object.values(runtime.database).map((repository) => repository.archiveInvalidValue(suffix)),
  );
}
