import { HOUR_MS, type EpochMs, type IsoDate } from '../time';
import type {
  CurrentWeather,
  DailyWeather,
  Forecast,
  ForecastCache,
  HourlyWeather,
} from './forecast';

/** `current` describes the instants within this time of `fetchedAt`. */
const MAX_CURRENT_AGE_MS = HOUR_MS;

export interface InstantWeather extends CurrentWeather {
  /** Whether the values are the cache's recent `current`. Only those may be labelled "now". */
  isCurrent: boolean;
}

/** Returns the entry of the hour that contains `time`. */
export function findHour({ hourly }: Forecast, time: EpochMs): HourlyWeather | undefined {
  return hourly.find((hour) => hour.time <= time && time < hour.time + HOUR_MS);
}

/** Returns `current` while it is recent, otherwise the entry of that hour, otherwise `null`. */
export function getWeatherAt(cache: ForecastCache, time: EpochMs): InstantWeather | null {
  if (Math.abs(time - cache.fetchedAt) <= MAX_CURRENT_AGE_MS) {
    return { ...cache.current, isCurrent: true };
  }
  const hour = findHour(cache, time);
  return hour ? { ...hour, isCurrent: false } : null;
}

/** Returns the hours that overlap the interval from `startTime` to the exclusive `endTime`. */
export function selectHours(
  { hourly }: Forecast,
  startTime: EpochMs,
  endTime: EpochMs,
): HourlyWeather[] {
  return hourly.filter(({ time }) => time + HOUR_MS > startTime && time < endTime);
}

/** Returns up to `hourCount` consecutive hours, starting with the one that contains `time`. */
export function getUpcomingHours(
  forecast: Forecast,
  time: EpochMs,
  hourCount: number,
): HourlyWeather[] {
  return selectHours(forecast, time, Infinity).slice(0, hourCount);
}

export function getUpcomingDays({ daily }: Forecast, today: IsoDate): DailyWeather[] {
  return daily.filter(({ date }) => date >= today);
}
