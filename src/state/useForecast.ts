import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { selectForecast, type ForecastCache } from '@/domain/weather/forecast';
import { useLocalizer } from '@/hooks/useLocalizer';
import { runDailyJob } from '@/usecases/runDailyJob';
import type { SessionState } from '@/usecases/runtime';

import { useObservable, useRuntime, useSession } from './RuntimeContext';
import { usePlace } from './usePlace';

/** Returns the cached forecast for the current place, whatever its age. */
export function useForecast(): ForecastCache | null {
  return selectForecast(useObservable(useRuntime().database.forecast), usePlace().id);
}

interface ForecastRefresh {
  /** Whether the last request for the current place failed. Otherwise a missing forecast is loading. */
  hasFailed: boolean;
  /** Whether a refresh started by `refreshForecast` is in progress. */
  isRefreshing: boolean;
  /** Runs the daily job with a new forecast request and announces the result to screen readers. */
  refreshForecast(): Promise<void>;
}

export function useForecastRefresh(): ForecastRefresh {
  const runtime = useRuntime();
  const place = usePlace();
  const { t } = useLocalizer();
  const selectHasFailed = (session: SessionState): boolean =>
    session.failedForecastPlaceId === place.id;
  const hasFailed = useSession(selectHasFailed);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshForecast(): Promise<void> {
    setIsRefreshing(true);
    await runDailyJob(runtime, 'userRefresh');
    setIsRefreshing(false);
    const result = selectHasFailed(runtime.session.getState()) ? 'failed' : 'succeeded';
    AccessibilityInfo.announceForAccessibility(t(`today.updated.${result}`));
  }

  return { hasFailed, isRefreshing, refreshForecast };
}
