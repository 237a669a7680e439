/** The iOS lock screen is monochrome, so it displays SF Symbols. All of these exist in iOS 16. */
import type { SkyEventType } from '../sky/skyEvent';
import type { WeatherCondition } from '../weather/conditions';
import type { Outfit } from '../weather/outfit';

/** The symbol by day, followed by the symbol at night if that differs. */
const CONDITION_SYMBOLS = {
  clear: ['sun.max.fill', 'moon.stars.fill'],
  mostlyClear: ['sun.max.fill', 'moon.fill'],
  partlyCloudy: ['cloud.sun.fill', 'cloud.moon.fill'],
  overcast: ['cloud.fill'],
  fog: ['cloud.fog.fill'],
  freezingFog: ['cloud.fog.fill'],
  drizzle: ['cloud.drizzle.fill'],
  freezingRain: ['cloud.sleet.fill'],
  rain: ['cloud.rain.fill'],
  heavyRain: ['cloud.heavyrain.fill'],
  rainShowers: ['cloud.sun.rain.fill', 'cloud.moon.rain.fill'],
  snow: ['cloud.snow.fill'],
  heavySnow: ['cloud.snow.fill'],
  snowGrains: ['cloud.hail.fill'],
  snowShowers: ['cloud.snow.fill'],
  thunderstorm: ['cloud.bolt.rain.fill'],
  hailstorm: ['cloud.bolt.rain.fill'],
  unknown: ['circle.dashed'],
} as const satisfies Record<WeatherCondition, string[]>;

export const OUTFIT_SYMBOLS = {
  tShirt: 'tshirt.fill',
  sunglasses: 'sun.max.fill',
  sunHat: 'thermometer.sun.fill',
  jumper: 'tshirt.fill',
  jacket: 'thermometer.low',
  layers: 'square.3.layers.3d',
  windbreaker: 'wind',
  umbrella: 'umbrella.fill',
  raincoat: 'drop.fill',
  hatAndScarf: 'thermometer.snowflake',
  snowGear: 'snowflake',
  indoors: 'house.fill',
} as const satisfies Record<Outfit, string>;

export const EVENT_SYMBOLS = {
  meteorShower: 'sparkles',
  fullMoon: 'moon.stars.fill',
  supermoon: 'moon.stars.fill',
  lunarEclipse: 'moon.circle.fill',
  solarEclipse: 'sun.max.circle.fill',
  planet: 'sparkle',
  other: 'binoculars.fill',
} as const satisfies Record<SkyEventType, string>;

export type SystemSymbol =
  | (typeof CONDITION_SYMBOLS)[WeatherCondition][number]
  | (typeof OUTFIT_SYMBOLS)[Outfit]
  | (typeof EVENT_SYMBOLS)[SkyEventType]
  | 'arrow.clockwise'
  | 'hand.wave.fill'
  | 'lightbulb.fill'
  | 'wifi.slash';

export function getConditionSymbol(condition: WeatherCondition, isDay: boolean): SystemSymbol {
  const [daySymbol, nightSymbol = daySymbol] = CONDITION_SYMBOLS[condition];
  return isDay ? daySymbol : nightSymbol;
}
