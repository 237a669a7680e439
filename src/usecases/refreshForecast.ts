import type { Place } from '@/domain/place/place';
import type { EpochMs } from '@/domain/time';
import { isRefreshDue, selectForecast } from '@/domain/weather/forecast';

import type { Runtime } from './runtime';
import { runWithTimeout } from './runWithTimeout';

const FORECAST_TIMEOUT_MS = 10_000;

async function fetchAndStoreForecast(
  { database, services, session }: Runtime,
  place: Place,
  requestedAt: EpochMs,
): Promise<void> {
  const previousCache = selectForecast(database.forecast.getState(), place.id);
  const forecast = await runWithTimeout(FORECAST_TIMEOUT_MS, (signal) =>
    services.weatherProvider.getForecast(place.latRounded, place.lonRounded, signal),
  ).catch(() => null);
  if (database.place.getState()?.id !== place.id) return;

  try {
    const fetchedAt = services.clock.getTime();
    // The timeout does not elapse while the app is suspended, so a reply can be hours old.
    if (!forecast || isRefreshDue(requestedAt, fetchedAt)) return;
    await database.forecast.update(() => ({ ...forecast, placeId: place.id, fetchedAt }));
  } finally {
    const isUpdated = selectForecast(database.forecast.getState(), place.id) !== previousCache;
    session.setState({ failedForecastPlaceId: isUpdated ? null : place.id });
  }
}

/**
 * Fetches and stores the forecast for the current place. A recent cache prevents the request
 * unless `isForced` is set. Overlapping calls share one request, and a failed request leaves the
 * cache unchanged.
 */
export async function refreshForecast(runtime: Runtime, isForced = false): Promise<void> {
  const { database, services, session } = runtime;
  const place = database.place.getState();
  if (!place) return;
  const now = services.clock.getTime();
  const request = session.getState().forecastRequest;
  if (request?.placeId === place.id && !isRefreshDue(request.requestedAt, now)) {
    return request.completion;
  }
  const cache = selectForecast(database.forecast.getState(), place.id);
  if (cache && !isForced && !isRefreshDue(cache.fetchedAt, now)) return;

  const completion = fetchAndStoreForecast(runtime, place, now).finally(() => {
    const isLatestRequest = session.getState().forecastRequest?.completion === completion;
    if (isLatestRequest) session.setState({ forecastRequest: null });
  });
  session.setState({ forecastRequest: { placeId: place.id, requestedAt: now, completion } });
  return completion;
}
