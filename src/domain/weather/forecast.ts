/** Temperatures are in °C, `code` is a WMO weather code, and an unknown value is absent. */
import { HOUR_MS, MINUTE_MS, type EpochMs, type IsoDate } from '../time';

export interface CurrentWeather {
  temp: number;
  feelsLike?: number;
  code?: number;
  windKmh?: number;
  gustKmh?: number;
  /** Relative humidity in percent. */
  humidity?: number;
  dewPoint?: number;
  /** Percent of the sky. */
  cloudCover?: number;
}

export interface HourlyWeather extends CurrentWeather {
  /** The start of the hour. */
  time: EpochMs;
  /** Probability of precipitation in percent. */
  precipProb?: number;
  /** Precipitation during the hour. */
  precipMm?: number;
  /** The direction that the wind comes from; 0 is north and 90 is east. */
  windDirectionDeg?: number;
  visibilityKm?: number;
  snowDepthCm?: number;
}

export interface DailyWeather {
  date: IsoDate;
  min: number;
  max: number;
  code?: number;
  precipProb?: number;
  /** Absent during polar day and polar night, like `sunset`. */
  sunrise?: EpochMs;
  sunset?: EpochMs;
}

export interface Forecast {
  current: CurrentWeather;
  /** From 00:00 of the first day at the place to the end of the last day, ascending. */
  hourly: HourlyWeather[];
  /** `FORECAST_DAY_COUNT` consecutive days, starting with the day of the request. */
  daily: DailyWeather[];
}

export interface ForecastCache extends Forecast {
  placeId: string;
  fetchedAt: EpochMs;
}

export const FORECAST_DAY_COUNT = 10;

const STALE_AGE_MS = 12 * HOUR_MS;
const REFRESH_AGE_MS = 15 * MINUTE_MS;

/** The age is absolute, so a cache written while the clock was set ahead also expires. */
function getAgeMs(fetchedAt: EpochMs, now: EpochMs): number {
  return Math.abs(now - fetchedAt);
}

/** A stale forecast is labelled as such and awards no card. */
export function isStale(cache: ForecastCache, now: EpochMs): boolean {
  return getAgeMs(cache.fetchedAt, now) > STALE_AGE_MS;
}

export function isRefreshDue(fetchedAt: EpochMs, now: EpochMs): boolean {
  return getAgeMs(fetchedAt, now) >= REFRESH_AGE_MS;
}

/** Returns `cache` only if it was fetched for `placeId`. */
export function selectForecast(cache: ForecastCache | null, placeId: string): ForecastCache | null {
  return cache?.placeId === placeId ? cache : null;
}
