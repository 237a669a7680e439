import { isRefreshDue, selectForecast } from '@/domain/weather/forecast';

import type { Runtime } from './runtime';
import { runWithTimeout } from './runWithTimeout';

const FORECAST_TIMEOUT_MS = 10_000;

/**
 * Fetches and stores the forecast for the current place. A recent cache prevents the request
 * unless `isForced` is set. A failed request leaves the cache unchanged.
 */
export async function refreshForecast(runtime: Runtime, isForced = false): Promise<void> {
  const { database, services, session } = runtime;
  const place = database.place.getState();
  if (!place) return;
  const cache = selectForecast(database.forecast.getState(), place.id);
  if (cache && !isForced && !isRefreshDue(cache, services.clock.getTime())) return;

  const forecast = await runWithTimeout(FORECAST_TIMEOUT_MS, (signal) =>
    services.weatherProvider.getForecast(place.latRounded, place.lonRounded, signal),
  ).catch(() => null);
  if (database.place.getState()?.id !== place.id) return;

  try {
    if (!forecast) return;
    const fetchedAt = services.clock.getTime();
    await database.forecast.update(() => ({ ...forecast, placeId: place.id, fetchedAt }));
  } finally {
    const isUpdated = selectForecast(database.forecast.getState(), place.id) !== cache;
    session.setState({ failedForecastPlaceId: isUpdated ? null : place.id });
  }
}
