import type { Interval } from '../sky/intervals';
import type { SkyEvent } from '../sky/skyEvent';
import { addDays, getLocalDate, HOUR_MS, type IsoDate } from '../time';
import { FORECAST_DAY_COUNT, type Forecast } from '../weather/forecast';
import { getMean } from '../weather/statistics';
import { isCalendarEvent } from './eventList';

export type CloudOutlook = 'good' | 'fair' | 'poor';

export interface CloudHour extends Interval {
  /** Percent of the sky; absent if unknown. */
  cloudCover?: number;
}

type HourlyForecast = Pick<Forecast, 'hourly'>;

const GOOD_MAX_CLOUD_COVER = 30;
const FAIR_MAX_CLOUD_COVER = 70;

/** Rounds `cloudCover`, then returns good up to 30 %, fair up to 70 % and poor above. */
export function classifyCloudCover(cloudCover: number): CloudOutlook {
  if (Math.round(cloudCover) <= GOOD_MAX_CLOUD_COVER) return 'good';
  return Math.round(cloudCover) <= FAIR_MAX_CLOUD_COVER ? 'fair' : 'poor';
}

/** Returns the hours that overlap `window`, or none if it ends after the forecast. */
export function listCloudHours(forecast: HourlyForecast | null, window: Interval): CloudHour[] {
  const hours = (forecast?.hourly ?? [])
    .filter(
      ({ time }) => time + HOUR_MS > window.start && (time < window.end || time === window.start),
    )
    .map(({ time, cloudCover }) => ({ start: time, end: time + HOUR_MS, cloudCover }));
  return hours.some(({ end }) => end >= window.end) ? hours : [];
}

export function dependsOnClouds(event: SkyEvent): boolean {
  return event.visibleHere && !isCalendarEvent(event);
}

/** Classifies the mean cloud cover in the window of `event`. Outside the forecast there is none. */
export function findCloudOutlook(
  event: SkyEvent,
  forecast: HourlyForecast | null,
): CloudOutlook | undefined {
  if (!dependsOnClouds(event)) return undefined;
  const mean = getMean(listCloudHours(forecast, event).map(({ cloudCover }) => cloudCover));
  return mean === undefined ? undefined : classifyCloudCover(mean);
}

/** Returns the first date whose forecast covers all of `window`. */
export function getFirstOutlookDate(window: Interval, timezone: string): IsoDate {
  return addDays(getLocalDate(window.end, timezone), 1 - FORECAST_DAY_COUNT);
}

export interface CloudPeriod extends Interval {
  outlook: CloudOutlook;
}

const OUTLOOK_RANKS: Record<CloudOutlook, number> = { good: 0, fair: 1, poor: 2 };

/** Returns the longest run of hours in `window` that has the best outlook of any hour in it. */
export function findClearestPeriod(
  forecast: HourlyForecast | null,
  window: Interval,
): CloudPeriod | undefined {
  const periods: CloudPeriod[] = [];
  for (const hour of listCloudHours(forecast, window)) {
    if (hour.cloudCover === undefined) continue;
    const outlook = classifyCloudCover(hour.cloudCover);
    const end = Math.min(hour.end, window.end);
    const previous = periods.at(-1);
    if (previous?.outlook === outlook && previous.end === hour.start) previous.end = end;
    else periods.push({ start: Math.max(hour.start, window.start), end, outlook });
  }
  return periods
    .sort(
      (first, second) =>
        OUTLOOK_RANKS[first.outlook] - OUTLOOK_RANKS[second.outlook] ||
        second.end - second.start - (first.end - first.start),
    )
    .at(0);
}
