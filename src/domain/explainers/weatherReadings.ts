import type { Measurements } from '../cards/condition';
import type { Place } from '../place/place';
import { getLocalDate, getLocalHour, type EpochMs } from '../time';
import type { ForecastCache } from '../weather/forecast';
import { summarizeWeatherDay } from '../weather/summarizeWeatherDay';
import { getWeatherAt } from '../weather/weatherAt';
import type { ReadingFormat } from './readingFormat';

/** The readings that need a forecast, by their name in `measureWeather`. */
export const WEATHER_READINGS = {
  tempC: { topic: 'temperature', unit: 'celsius' },
  feelsLikeC: { topic: 'temperature', unit: 'celsius' },
  minTempC: { topic: 'temperature', unit: 'celsius' },
  maxTempC: { topic: 'temperature', unit: 'celsius' },
  overnightMinTempC: { topic: 'temperature', unit: 'celsius' },
  dewPointC: { topic: 'humidity', unit: 'celsius' },
  overnightMinDewPointC: { topic: 'humidity', unit: 'celsius' },
  humidityPercent: { topic: 'humidity', unit: 'percent' },
  minHumidityPercent: { topic: 'humidity', unit: 'percent' },
  overnightMaxHumidityPercent: { topic: 'humidity', unit: 'percent' },
  windKmh: { topic: 'wind', unit: 'kmh' },
  maxWindKmh: { topic: 'wind', unit: 'kmh' },
  maxGustKmh: { topic: 'wind', unit: 'kmh' },
  overnightWindKmh: { topic: 'wind', unit: 'kmh' },
  cloudPercent: { topic: 'cloud', unit: 'percent' },
  meanCloudPercent: { topic: 'cloud', unit: 'percent' },
  overnightCloudPercent: { topic: 'cloud', unit: 'percent' },
  sunsetCloudPercent: { topic: 'cloud', unit: 'percent' },
  eveningCloudPercent: { topic: 'cloud', unit: 'percent' },
  fogHours: { topic: 'cloud', unit: 'hours' },
  sunnyHours: { topic: 'sun', unit: 'hours' },
  rainbowHours: { topic: 'sun', unit: 'hours' },
  precipChancePercent: { topic: 'precipitation', unit: 'percent' },
  precipMm: { topic: 'precipitation', unit: 'mm' },
  precipHours: { topic: 'precipitation', unit: 'hours' },
  rainHours: { topic: 'precipitation', unit: 'hours' },
  snowHours: { topic: 'snow', unit: 'hours' },
  maxSnowDepthCm: { topic: 'snow', unit: 'cm' },
  freezingRainHours: { topic: 'snow', unit: 'hours' },
  freezingFogHours: { topic: 'snow', unit: 'hours' },
  thunderHours: { topic: 'thunder', unit: 'hours' },
  hailHours: { topic: 'thunder', unit: 'hours' },
} satisfies Record<string, ReadingFormat>;

/** Returns the day's summary and the values at `now`, or `null` if `forecast` does not cover the day. */
export function measureWeather(
  forecast: ForecastCache,
  place: Place,
  now: EpochMs,
): Measurements | null {
  const today = getLocalDate(now, place.timezone);
  const day = forecast.daily.find(({ date }) => date === today);
  if (!day) return null;

  const instant = getWeatherAt(forecast, now);
  return {
    ...summarizeWeatherDay(forecast, today, place),
    // The summary omits the extremes on a day with an unknown code.
    minTempC: day.min,
    maxTempC: day.max,
    precipChancePercent: day.precipProb,
    sunriseHour: day.sunrise && getLocalHour(day.sunrise, place.timezone),
    sunsetHour: day.sunset && getLocalHour(day.sunset, place.timezone),
    tempC: instant?.temp,
    feelsLikeC: instant?.feelsLike,
    dewPointC: instant?.dewPoint,
    humidityPercent: instant?.humidity,
    windKmh: instant?.windKmh,
    cloudPercent: instant?.cloudCover,
  };
}
