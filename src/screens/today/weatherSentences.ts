/** The sentences that a screen reader speaks for rows and charts. */
import { isSnowCode } from '@/domain/weather/codeGroups';
import { getConditionMessageKey } from '@/domain/weather/conditionLabel';
import type { CurrentWeather, DailyWeather, HourlyWeather } from '@/domain/weather/forecast';
import type { Localizer } from '@/translations/localizer';

type Clause = string | false | undefined;

export function joinClauses(...clauses: Clause[]): string {
  return `${clauses.filter(Boolean).join(', ')}.`;
}

export function getChanceName(code: number | undefined): 'snowChance' | 'rainChance' {
  return isSnowCode(code) ? 'snowChance' : 'rainChance';
}

export function describeChance(
  { code, precipProb }: DailyWeather | HourlyWeather,
  { t, formatQuantity }: Localizer,
): Clause {
  if (precipProb === undefined) return undefined;
  const chance = formatQuantity(precipProb, 'percent');
  return t(`weather.spoken.${getChanceName(code)}`, { chance });
}

export function describeHighAndLow(day: DailyWeather, { t, formatQuantity }: Localizer): string {
  return t('weather.spoken.highAndLow', {
    max: formatQuantity(day.max, 'celsius'),
    min: formatQuantity(day.min, 'celsius'),
  });
}

export function describeConditions(
  weather: CurrentWeather,
  isDay: boolean,
  { t, formatQuantity }: Localizer,
): string {
  return `${t(getConditionMessageKey(weather, isDay))}, ${formatQuantity(weather.temp, 'celsius')}`;
}

/** `hours` must not be empty. */
export function describeTemperatureChart(
  hours: HourlyWeather[],
  timezone: string,
  { t, formatQuantity, formatTime }: Localizer,
): string {
  const coldest = hours.reduce((result, hour) => (hour.temp < result.temp ? hour : result));
  const warmest = hours.reduce((result, hour) => (hour.temp > result.temp ? hour : result));
  return t('today.hours.chart', {
    start: formatTime(hours[0].time, timezone),
    end: formatTime(hours[hours.length - 1].time, timezone),
    min: formatQuantity(coldest.temp, 'celsius'),
    minTime: formatTime(coldest.time, timezone),
    max: formatQuantity(warmest.temp, 'celsius'),
    maxTime: formatTime(warmest.time, timezone),
  });
}
