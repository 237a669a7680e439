/**
 * - `read`: the store rejected the read; a retry may succeed.
 * - `invalid`: the value does not match its schema.
 * - `newerVersion`: a later app version wrote the value.
 * - `write`: the store rejected the write, for example because the disk is full.
 */
export type StorageErrorKind = 'read' | 'invalid' | 'newerVersion' | 'write';

export class StorageError extends Error {
  constructor(
    readonly kind: StorageErrorKind,
    readonly key: string,
    cause?: unknown,
  ) {
    super(`storage error of kind "${kind}" for key "${key}"`, { cause });
  }
}
