import { MINUTE_MS, type EpochMs } from '@/domain/time';

import { useNow } from './useNow';

/** The sky turns by 1.25° in this time. */
const UPDATE_PERIOD_MS = 5 * MINUTE_MS;

/** Returns the current time rounded down to `UPDATE_PERIOD_MS`, for pictures that are costly to draw. */
export function useSkyTime(): EpochMs {
  return Math.floor(useNow() / UPDATE_PERIOD_MS) * UPDATE_PERIOD_MS;
}
