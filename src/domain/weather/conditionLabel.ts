import { isClearCode } from './codeGroups';
import { getWeatherCondition, type WeatherCondition } from './conditions';
import type { CurrentWeather } from './forecast';

type ConditionLabel = WeatherCondition | 'sunny' | 'mostlySunny' | 'clearAndFrosty';

function getConditionLabel(
  { code, temp }: Partial<CurrentWeather>,
  isDay: boolean,
): ConditionLabel {
  const condition = getWeatherCondition(code);
  if (!isClearCode(code)) return condition;
  if (temp !== undefined && temp <= 0) return 'clearAndFrosty';
  if (!isDay) return condition;
  return condition === 'clear' ? 'sunny' : 'mostlySunny';
}

/** Returns the message key that names `weather`, which is an instant, an hour or a day. */
export function getConditionMessageKey(
  weather: Partial<CurrentWeather>,
  isDay: boolean,
): `weather.condition.${ConditionLabel}` {
  return `weather.condition.${getConditionLabel(weather, isDay)}`;
}
