import type { IconName } from '@/components/Icon';
import type { METRIC_EXPLAINER_IDS } from '@/domain/explainers/explainerIds';
import type { Unit } from '@/domain/locale/units';
import type { Place } from '@/domain/place/place';
import { getDayDetails } from '@/domain/weather/dayDetails';
import type { CurrentWeather, DailyWeather, HourlyWeather } from '@/domain/weather/forecast';
import { getPolarPeriod, SUN_EVENT_KINDS, type SunStatus } from '@/domain/weather/sunTimes';
import { metricColors } from '@/styles/tokens';
import type { Localizer } from '@/translations/localizer';

import { getChanceName } from './weatherSentences';

/** Displayed for a missing value where there is no room for words. */
export const MISSING_VALUE_MARK = '–';

interface MetricStyle {
  icon: IconName;
  iconColor: string;
  topic: keyof typeof METRIC_EXPLAINER_IDS;
}

const METRIC_STYLES = {
  feelsLike: { icon: 'thermometer', iconColor: metricColors.temperature, topic: 'feelsLike' },
  wind: { icon: 'navigate', iconColor: metricColors.wind, topic: 'wind' },
  gusts: { icon: 'flag', iconColor: metricColors.wind, topic: 'wind' },
  humidity: { icon: 'water', iconColor: metricColors.humidity, topic: 'humidity' },
  dewPoint: { icon: 'leaf', iconColor: metricColors.humidity, topic: 'dewPoint' },
  rainChance: { icon: 'umbrella', iconColor: metricColors.precipitation, topic: 'chanceOfRain' },
  snowChance: { icon: 'snow', iconColor: metricColors.precipitation, topic: 'chanceOfRain' },
  precipitation: { icon: 'rainy', iconColor: metricColors.precipitation, topic: 'chanceOfRain' },
  sun: { icon: 'sunny', iconColor: metricColors.sun, topic: 'sunriseSunset' },
  sunrise: { icon: 'sunny', iconColor: metricColors.sun, topic: 'sunriseSunset' },
  sunset: { icon: 'sunny-outline', iconColor: metricColors.sun, topic: 'sunriseSunset' },
} satisfies Record<string, MetricStyle>;

type MetricName = keyof typeof METRIC_STYLES;

/** The formatted value of each metric in display order; `undefined` is a missing value. */
type MetricValues = Partial<Record<MetricName, string>>;

export interface Metric extends MetricStyle {
  label: string;
  /** `label` without abbreviation, for screen readers. */
  spokenLabel: string;
  value: string | undefined;
}

function createMetrics(values: MetricValues, { t }: Localizer): Metric[] {
  return (Object.keys(values) as MetricName[]).map((name) => ({
    ...METRIC_STYLES[name],
    label: t(`weather.metric.${name}`),
    spokenLabel: t(
      name === 'sunrise' || name === 'sunset' ? `weather.spoken.${name}` : `weather.metric.${name}`,
    ),
    value: values[name],
  }));
}

function formatSample(
  sample: number | undefined,
  unit: Unit,
  { formatQuantity, formatTemperature }: Localizer,
): string | undefined {
  if (sample === undefined) return undefined;
  return unit === 'celsius' ? formatTemperature(sample) : formatQuantity(sample, unit);
}

function formatSunStatus(
  status: SunStatus,
  { timezone }: Place,
  { t, formatTime }: Localizer,
): MetricValues {
  if ('time' in status) return { [status.kind]: formatTime(status.time, timezone) };
  return { sun: status.kind === 'unknown' ? undefined : t(`weather.${status.kind}`) };
}

function formatSunTimes(day: DailyWeather, place: Place, localizer: Localizer): MetricValues {
  const polarPeriod = getPolarPeriod(day, place);
  if (polarPeriod) return formatSunStatus({ kind: polarPeriod }, place, localizer);
  return Object.fromEntries(
    SUN_EVENT_KINDS.map((kind) => {
      const time = day[kind];
      return [kind, time === undefined ? undefined : localizer.formatTime(time, place.timezone)];
    }),
  );
}

export function listCurrentMetrics(
  weather: CurrentWeather,
  sunStatus: SunStatus,
  place: Place,
  localizer: Localizer,
): Metric[] {
  const values = {
    feelsLike: formatSample(weather.feelsLike, 'celsius', localizer),
    wind: formatSample(weather.windKmh, 'kmh', localizer),
    humidity: formatSample(weather.humidity, 'percent', localizer),
    ...formatSunStatus(sunStatus, place, localizer),
  };
  return createMetrics(values, localizer);
}

export function listDayMetrics(
  day: DailyWeather,
  hours: HourlyWeather[],
  place: Place,
  localizer: Localizer,
): Metric[] {
  const details = getDayDetails(hours);
  const min = formatSample(details.minFeelsLike, 'celsius', localizer);
  const max = formatSample(details.maxFeelsLike, 'celsius', localizer);
  const values = {
    feelsLike: min && max && localizer.t('weather.range', { min, max }),
    [getChanceName(day.code)]: formatSample(day.precipProb, 'percent', localizer),
    precipitation: formatSample(details.precipMm, 'mm', localizer),
    wind: formatSample(details.maxWindKmh, 'kmh', localizer),
    gusts: formatSample(details.maxGustKmh, 'kmh', localizer),
    humidity: formatSample(details.meanHumidity, 'percent', localizer),
    dewPoint: formatSample(details.meanDewPoint, 'celsius', localizer),
    ...formatSunTimes(day, place, localizer),
  };
  return createMetrics(values, localizer);
}

export function formatHighAndLow(day: DailyWeather, { t, formatTemperature }: Localizer): string {
  return t('weather.highAndLow', {
    max: formatTemperature(day.max),
    min: formatTemperature(day.min),
  });
}
