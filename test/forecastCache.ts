import { getLocalHour } from '@/domain/time';
import type { ForecastCache } from '@/domain/weather/forecast';

import { assembleForecast, buildForecastDay } from '../dev/weather/assembleForecast';
import { BERLIN } from './builders';
import type { HourOverrides } from './weatherDays';

/** Builds ten dry, calm, overcast days at 15 °C. An override with a `date` applies only to it. */
export function buildForecastCache(
  fetchInstant: string,
  overrides: (HourOverrides & { date?: string })[] = [],
  place = BERLIN,
): ForecastCache {
  const fetchedAt = Date.parse(fetchInstant);
  const forecast = assembleForecast(fetchedAt, place.timezone, (dayDate) =>
    buildForecastDay(place, dayDate, (time) =>
      overrides.reduce(
        (weather, { date = dayDate, from = 0, to = 24, ...values }) => {
          const hour = getLocalHour(time, place.timezone);
          return date === dayDate && from <= hour && hour < to
            ? { ...weather, ...values }
            : weather;
        },
        { time, temp: 15, code: 3, windKmh: 5 },
      ),
    ),
  );
  return { ...forecast, placeId: place.id, fetchedAt };
}
