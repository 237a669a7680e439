/** The WMO weather codes that each condition groups. */
export const CODES_BY_CONDITION = {
  clear: [0],
  mostlyClear: [1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45],
  freezingFog: [48],
  drizzle: [51, 53, 55],
  freezingRain: [56, 57, 66, 67],
  rain: [61, 63],
  heavyRain: [65, 82],
  rainShowers: [80, 81],
  snow: [71, 73],
  heavySnow: [75],
  snowGrains: [77],
  snowShowers: [85, 86],
  thunderstorm: [95],
  hailstorm: [96, 99],
};

export type WeatherCondition = keyof typeof CODES_BY_CONDITION | 'unknown';

const CONDITIONS_BY_CODE = new Map<number | undefined, WeatherCondition>(
  Object.entries(CODES_BY_CONDITION).flatMap(([condition, codes]) =>
    codes.map((code) => [code, condition as WeatherCondition] as const),
  ),
);

export function getWeatherCondition(code: number | undefined): WeatherCondition {
  return CONDITIONS_BY_CODE.get(code) ?? 'unknown';
}
