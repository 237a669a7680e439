import type { Measurements } from '../cards/condition';
import type { Place } from '../place/place';
import { createEphemeris } from '../sky/ephemeris';
import { createSkyDay } from '../sky/skyDay';
import { getLocalDate, type EpochMs } from '../time';
import { isStale, type ForecastCache } from '../weather/forecast';
import type { ReadingFormat } from './readingFormat';
import { SKY_READINGS } from './skyReadings';
import { measureWeather, WEATHER_READINGS } from './weatherReadings';

type WeatherReadingId = keyof typeof WEATHER_READINGS;

export type ReadingId = WeatherReadingId | keyof typeof SKY_READINGS;

/** One of the user's own values for today. */
export interface Reading extends ReadingFormat {
  id: ReadingId;
  value: number;
}

interface ReadingContext {
  place: Place;
  now: EpochMs;
  forecast: ForecastCache | null;
}

/** `empty` means that the forecast covers today but has none of the requested values. */
export type ForecastProblem = 'missing' | 'stale' | 'empty';

interface ReadingResult {
  /** In the order of the requested ids, without unknown values. */
  readings: Reading[];
  /** `null` also if no requested reading needs a forecast. */
  forecastProblem: ForecastProblem | null;
}

function isWeatherReading(id: ReadingId): id is WeatherReadingId {
  return id in WEATHER_READINGS;
}

function findReading(
  id: ReadingId,
  weather: Measurements | null,
  { place, now }: ReadingContext,
): Reading | null {
  if (isWeatherReading(id)) {
    const value = weather?.[id];
    return typeof value === 'number' ? { id, value, ...WEATHER_READINGS[id] } : null;
  }
  const { computeValue, ...format } = SKY_READINGS[id];
  const day = createSkyDay(place, getLocalDate(now, place.timezone), createEphemeris());
  // The forecast's sunrise and sunset take precedence, so they equal the times shown on Today.
  const value = weather?.[id] ?? computeValue({ ...day, place });
  return typeof value === 'number' ? { id, value, ...format } : null;
}

export function getReadings(readingIds: ReadingId[], context: ReadingContext): ReadingResult {
  const { place, now, forecast } = context;
  const weather = forecast && measureWeather(forecast, place, now);
  const readings = readingIds.flatMap((id) => findReading(id, weather, context) ?? []);

  if (!readingIds.some(isWeatherReading)) return { readings, forecastProblem: null };
  if (!forecast || !weather) return { readings, forecastProblem: 'missing' };
  if (readings.length === 0) return { readings, forecastProblem: 'empty' };
  return { readings, forecastProblem: isStale(forecast, now) ? 'stale' : null };
}
