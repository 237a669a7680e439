/** The keys of widget art. The set is finite, because iOS displays images rendered at build time. */
import type { WeatherCondition } from '../weather/conditions';
import type { Expression } from '../weather/expression';
import type { Outfit } from '../weather/outfit';
import type { MoonlessScene } from '../weather/weatherScene';

export const SCENE_SUN_ALTITUDES_DEG = { day: 25, lowSun: 1, night: -16 };

const MIN_DAY_ALTITUDE_DEG = 6;

/** Conditions that share the scene of a similar one. */
const SCENE_SUBSTITUTES: Partial<Record<WeatherCondition, WeatherCondition>> = {
  freezingFog: 'fog',
  drizzle: 'rain',
  freezingRain: 'rain',
  heavyRain: 'rain',
  heavySnow: 'snow',
  snowGrains: 'snow',
  snowShowers: 'snow',
  hailstorm: 'thunderstorm',
  unknown: 'overcast',
};

const LOW_SUN_CONDITIONS: WeatherCondition[] = ['clear', 'mostlyClear', 'partlyCloudy'];

export interface SceneVariant extends Pick<MoonlessScene, 'condition' | 'groundCover'> {
  lighting: keyof typeof SCENE_SUN_ALTITUDES_DEG;
}

/** Returns the variant that is closest to `scene`. */
export function getSceneVariant(scene: MoonlessScene, isDay: boolean): SceneVariant {
  const { condition, groundCover, sunAltitudeDeg } = scene;
  const isSunLow = sunAltitudeDeg < MIN_DAY_ALTITUDE_DEG && LOW_SUN_CONDITIONS.includes(condition);
  const dayLighting = isSunLow ? 'lowSun' : 'day';
  return {
    condition: SCENE_SUBSTITUTES[condition] ?? condition,
    groundCover: groundCover === 'spring' ? 'summer' : groundCover,
    lighting: isDay ? dayLighting : 'night',
  };
}

export function getSceneKey({ condition, lighting, groundCover }: SceneVariant): string {
  return `scene-${condition}-${lighting}-${groundCover}`;
}

export function getSymbolKey(condition: WeatherCondition, isDay: boolean): string {
  return `symbol-${condition}-${isDay ? 'day' : 'night'}`;
}

export function getCardKey(cardId: string): string {
  return `card-${cardId}`;
}

export function getMascotKey(expression: Expression, outfit?: Outfit): string {
  return outfit ? `mascot-${expression}-${outfit}` : `mascot-${expression}`;
}
