import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getHourStart } from '@/domain/time';
import { republishState, runDailyJob } from '@/usecases/runDailyJob';
import type { Runtime } from '@/usecases/runtime';

/** Calls `listener` when a new hour begins at the current place, which includes 00:00 and 05:00. */
function subscribeToHourChange({ database, services }: Runtime, listener: () => void): () => void {
  let previousTime = services.clock.getTime();
  return services.clock.subscribe(() => {
    const time = services.clock.getTime();
    const timezone = database.place.getState()?.timezone ?? 'UTC';
    const isNewHour = getHourStart(time, timezone) !== getHourStart(previousTime, timezone);
    previousTime = time;
    if (isNewHour) listener();
  });
}

/** Runs the daily job at launch, on each return to the foreground and at the start of each hour. */
export function useDailyJobTriggers(runtime: Runtime): void {
  useEffect(() => {
    void runDailyJob(runtime, 'foreground');
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void runDailyJob(runtime, 'foreground');
    });
    const unsubscribeFunctions = [
      () => appStateSubscription.remove(),
      subscribeToHourChange(runtime, () => void runDailyJob(runtime, 'hourChange')),
      runtime.database.settings.subscribe(() => void republishState(runtime)),
      runtime.services.localeProvider.subscribe(() => void republishState(runtime)),
      runtime.services.displayProvider.subscribe(() => void republishState(runtime)),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [runtime]);
}
