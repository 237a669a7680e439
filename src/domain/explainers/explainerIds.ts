import type { WeatherCondition } from '../weather/conditions';
import { EXPLAINERS } from './explainerCatalogue';

export const METRIC_EXPLAINER_IDS = {
  feelsLike: 'feels-like',
  wind: 'wind',
  humidity: 'humidity',
  dewPoint: 'dew-point',
  chanceOfRain: 'chance-of-rain',
  sunriseSunset: 'sunrise-sunset',
} as const;

const FROST_EXPLAINER_ID = 'frost';
const FROST_CONDITIONS: WeatherCondition[] = ['clear', 'mostlyClear'];

/** Returns the explainer of `condition`, or that of frost for a clear sky at or below 0 °C. */
export function getConditionExplainerId(condition: WeatherCondition, temperatureC: number): string {
  if (FROST_CONDITIONS.includes(condition) && temperatureC <= 0) return FROST_EXPLAINER_ID;
  const explainer = EXPLAINERS.find(({ conditions }) => conditions.includes(condition));
  if (!explainer) throw new RangeError(`condition must have an explainer, received "${condition}"`);
  return explainer.id;
}

/** Every weather and sky card has an explainer; a fact card has one only where a topic fits. */
export function findCardExplainerId(cardId: string): string | undefined {
  return EXPLAINERS.find(({ cardIds }) => cardIds.includes(cardId))?.id;
}
