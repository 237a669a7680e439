interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Calls `createValue` once for each key. With a `WeakMap` as `cache`, keys are not retained. */
export function memoize<Key, Value>(
  createValue: (key: Key) => Value,
  cache: NoInfer<Cache<Key, Value>> = new Map(),
): (key: Key) => Value {
  return (key) => {
    const value = cache.get(key) ?? createValue(key);
    cache.set(key, value);
    return value;
  };
}
