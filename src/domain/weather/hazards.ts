import type { SafetyTopic } from '../cards/cardTemplate';
import { isRainCode, isSnowCode, isThunderCode } from './codeGroups';
import { getWeatherCondition } from './conditions';
import type { CurrentWeather } from './forecast';
import { isAtLeast } from './statistics';

export type Hazard = Exclude<SafetyTopic, 'sun'>;

/** Beaufort 7 for the mean speed and Beaufort 8 for gusts. */
const STORM_WIND_KMH = 50;
const STORM_GUST_KMH = 62;
/** Blowing snow hides the way, so both storm limits are lower by this factor. */
const SNOWSTORM_FACTOR = 0.75;
const SEVERE_COLD_FEELS_LIKE_C = -18;
const HEAT_TEMP_C = 30;
const HEAT_FEELS_LIKE_C = 33;

export function getApparentTempC({ feelsLike, temp }: CurrentWeather): number {
  return feelsLike ?? temp;
}

export function isStormy({ code, windKmh, gustKmh }: CurrentWeather): boolean {
  const factor = isSnowCode(code) ? SNOWSTORM_FACTOR : 1;
  return isAtLeast(windKmh, STORM_WIND_KMH * factor) || isAtLeast(gustKmh, STORM_GUST_KMH * factor);
}

/** In descending order of priority. */
const HAZARD_PREDICATES: [Hazard, (weather: CurrentWeather) => boolean][] = [
  ['thunder', ({ code }) => isThunderCode(code)],
  [
    'ice',
    ({ code, temp }) =>
      getWeatherCondition(code) === 'freezingRain' || (isRainCode(code) && temp <= 0),
  ],
  ['wind', isStormy],
  ['cold', (weather) => getApparentTempC(weather) <= SEVERE_COLD_FEELS_LIKE_C],
  ['heat', ({ temp, feelsLike }) => temp >= HEAT_TEMP_C || isAtLeast(feelsLike, HEAT_FEELS_LIKE_C)],
];

/** Returns the most serious hazard in any of `samples`. */
export function findHazard(samples: CurrentWeather[]): Hazard | undefined {
  return HAZARD_PREDICATES.find(([, isHazardous]) => samples.some(isHazardous))?.[0];
}
