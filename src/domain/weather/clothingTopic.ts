import { isClearCode, isRainCode, isSnowCode } from './codeGroups';
import type { HourlyWeather } from './forecast';
import { getApparentTempC } from './hazards';
import { isAtLeast } from './statistics';

export type ClothingTopic =
  | 'snow'
  | 'coldRain'
  | 'windyRain'
  | 'rain'
  | 'shower'
  | 'warmingUp'
  | 'frost'
  | 'breeze'
  | 'cool'
  | 'mild'
  | 'sunny'
  | 'warm';

/** Upper limits of the apparent temperature. */
const FROST_LIMIT_C = 4;
const COLD_RAIN_LIMIT_C = 5;
const COOL_LIMIT_C = 13;
const MILD_LIMIT_C = 20;

const MIN_WARMING_C = 8;
const BREEZE_KMH = 29;
const STEADY_RAIN_HOUR_COUNT = 4;
const DEEP_SNOW_CM = 5;

/** From this probability in percent, precipitation counts as likely. */
export const LIKELY_PRECIP_PROB = 50;

function isWetHour({ code, precipProb }: HourlyWeather): boolean {
  return isRainCode(code) || isAtLeast(precipProb, LIKELY_PRECIP_PROB);
}

function isSnowyHour(hour: HourlyWeather): boolean {
  return isSnowCode(hour.code) || (isWetHour(hour) && hour.temp <= 0);
}

function isMostlySunny(daylightHours: HourlyWeather[]): boolean {
  const sunnyHourCount = daylightHours.filter(({ code }) => isClearCode(code)).length;
  return sunnyHourCount > 0 && sunnyHourCount >= daylightHours.length / 2;
}

/** Returns what matters most when dressing for `hours`, which are consecutive and not empty. */
export function selectClothingTopic(
  hours: HourlyWeather[],
  daylightHours: HourlyWeather[],
): ClothingTopic {
  const tempsC = hours.map(getApparentTempC);
  const minTempC = Math.min(...tempsC);
  const maxTempC = Math.max(...tempsC);
  const wetHourCount = hours.filter(isWetHour).length;
  const isBreezy = hours.some(({ windKmh }) => isAtLeast(windKmh, BREEZE_KMH));
  const isWarmingUp =
    tempsC[0] < COOL_LIMIT_C && maxTempC >= MILD_LIMIT_C && maxTempC - tempsC[0] >= MIN_WARMING_C;

  if (hours.some(isSnowyHour)) return 'snow';
  if (wetHourCount > 0) {
    if (minTempC < COLD_RAIN_LIMIT_C) return 'coldRain';
    if (isBreezy) return 'windyRain';
    return wetHourCount >= Math.min(STEADY_RAIN_HOUR_COUNT, hours.length) ? 'rain' : 'shower';
  }
  if (hours.some(({ snowDepthCm }) => isAtLeast(snowDepthCm, DEEP_SNOW_CM))) return 'snow';
  if (isWarmingUp) return 'warmingUp';
  if (minTempC < FROST_LIMIT_C) return 'frost';
  if (isBreezy && minTempC < MILD_LIMIT_C) return 'breeze';
  if (minTempC < COOL_LIMIT_C) return 'cool';
  if (maxTempC < MILD_LIMIT_C) return 'mild';
  return isMostlySunny(daylightHours) ? 'sunny' : 'warm';
}
