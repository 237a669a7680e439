import { getInstant, getLocalDate, HOUR_MS } from '@/domain/time';
import type { Clock } from '@/services/services';

import { devSettings, subscribeWithSettings } from './devSettings';

/** Returns a clock that runs from the `date` and `hour` settings in the zone from `getTimezone`. */
export function createDevClock(baseClock: Clock, getTimezone: () => string): Clock {
  let startedAt = baseClock.getTime();
  devSettings.subscribe(({ date, hour }, previous) => {
    if (date !== previous.date || hour !== previous.hour) startedAt = baseClock.getTime();
  });

  return {
    getTime() {
      const timezone = getTimezone();
      const { date = getLocalDate(startedAt, timezone), hour } = devSettings.getState();
      const startTime =
        getInstant(date, Math.floor(hour), timezone) + Math.round((hour % 1) * HOUR_MS);
      return startTime + baseClock.getTime() - startedAt;
    },
    subscribe: (listener) => subscribeWithSettings(baseClock, listener),
  };
}
