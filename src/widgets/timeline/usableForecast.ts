import type { EpochMs } from '@/domain/time';
import type { ForecastCache } from '@/domain/weather/forecast';
import { MAX_WIDGET_AGE_MS } from '@/domain/widgets/snapshotTimes';

import type { NoticeName } from './noticeContent';

export function isForecastUsable(
  forecast: ForecastCache | null,
  time: EpochMs,
): forecast is ForecastCache {
  return forecast !== null && time - forecast.fetchedAt < MAX_WIDGET_AGE_MS;
}

/** Returns the notice for an instant for which `forecast` is too old or has no values. */
export function getForecastNoticeName(forecast: ForecastCache | null): NoticeName {
  return forecast ? 'outOfDate' : 'noForecast';
}
