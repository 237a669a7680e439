import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/keyValueStore';
import type { Observable } from '@/services/services';

import { createTaskQueue } from './taskQueue';
import { StorageError } from './storageError';

/** Every value is stored as `{ version, data }`. See docs/storage.md before changing a schema. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.number().int().positive(), data: z.unknown() });

/** One stored aggregate and its in-memory copy. Operations run in call order. */
export interface Repository<Data> extends Observable<Data> {
  /** Reads the stored value unless it is already loaded. Rejects with a `StorageError`. */
  load(): Promise<void>;
  /**
   * Loads, applies `transform` and writes the result unless it is the same reference. The
   * in-memory copy changes only after a successful write.
   */
  update(transform: (data: Data) => Data): Promise<void>;
  /** If the stored value is invalid, moves its text to `<key>.invalid.<suffix>`. */
  archiveInvalidValue(suffix: string): Promise<void>;
}

export function createRepository<Data>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<Data>,
  defaultData: Data,
): Repository<Data> {
  const store = createStore<Data>(() => defaultData);
  const enqueueTask = createTaskQueue();
  let isLoaded = false;

  function readText(): Promise<string | null> {
    return keyValueStore.getItem(key).catch((cause) => {
      throw new StorageError('read', key, cause);
    });
  }

  function parseText(text: string): Data | StorageError {
    try {
      const { version, data } = envelopeSchema.parse(JSON.parse(text));
      return version > FORMAT_VERSION ? new StorageError('newerVersion', key) : schema.parse(data);
    } catch (cause) {
      return new StorageError('invalid', key, cause);
    }
  }

  async function loadData(): Promise<void> {
    if (isLoaded) return;
    const text = await readText();
    const result = text === null ? defaultData : parseText(text);
    if (result instanceof StorageError) throw result;
    store.setState(result, true);
    isLoaded = true;
  }

  async function updateData(transform: (data: Data) => Data): Promise<void> {
    await loadData();
    const data = transform(store.getState());
    if (data === store.getState()) return;
    // Validation before the write guarantees that the next launch can read the value.
    const text = JSON.stringify({ version: FORMAT_VERSION, data: schema.parse(data) });
    await keyValueStore.setItem(key, text).catch((cause) => {
      throw new StorageError('write', key, cause);
    });
    store.setState(data, true);
  }

  async function archiveInvalidValue(suffix: string): Promise<void> {
    const text = await readText();
    if (text === null) return;
    const result = parseText(text);
    if (!(result instanceof StorageError && result.kind === 'invalid')) return;
    await keyValueStore.setItem(`${key}.invalid.${suffix}`, text);
    await keyValueStore.removeItem(key);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    load: () => enqueueTask(loadData),
    update: (transform) => enqueueTask(() => updateData(transform)),
    archiveInvalidValue: (suffix) => enqueueTask(() => archiveInvalidValue(suffix)),
  };
}
