import { useSyncExternalStore } from 'react';

import { getLocalDate, MINUTE_MS, type EpochMs, type IsoDate } from '@/domain/time';

import { useRuntime } from './RuntimeContext';
import { usePlace } from './usePlace';

/** Returns the start of the current minute. */
export function useNow(): EpochMs {
  const { clock } = useRuntime().services;
  return useSyncExternalStore(
    clock.subscribe,
    () => Math.floor(clock.getTime() / MINUTE_MS) * MINUTE_MS,
  );
}

/** Returns the date at the current place. The caller re-renders only when the date changes. */
export function useToday(): IsoDate {
  const { clock } = useRuntime().services;
  const { timezone } = usePlace();
  return useSyncExternalStore(clock.subscribe, () => getLocalDate(clock.getTime(), timezone));
}
