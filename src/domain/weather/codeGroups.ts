import { getWeatherCondition, type WeatherCondition } from './conditions';

type CodePredicate = (code: number | undefined) => boolean;

function createCodePredicate(...conditions: WeatherCondition[]): CodePredicate {
  return (code) => conditions.includes(getWeatherCondition(code));
}

export const isClearCode = createCodePredicate('clear', 'mostlyClear');

/** Liquid precipitation of any kind, without thunder. */
export const isRainCode = createCodePredicate(
  'drizzle',
  'rain',
  'heavyRain',
  'rainShowers',
  'freezingRain',
);
export const isSnowCode = createCodePredicate('snow', 'heavySnow', 'snowGrains', 'snowShowers');
export const isThunderCode = createCodePredicate('thunderstorm', 'hailstorm');
export const isFogCode = createCodePredicate('fog', 'freezingFog');

export function isPrecipitationCode(code: number | undefined): boolean {
  return isRainCode(code) || isSnowCode(code) || isThunderCode(code);
}
