import type { WeatherCondition } from '@/domain/weather/conditions';

export type ParticleKind = 'drizzle' | 'rain' | 'downpour' | 'snow' | 'heavySnow' | 'pellets';

export type OvercastKind = 'grey' | 'rain' | 'snow' | 'storm' | 'fog';

/** How a scene depicts a weather condition. */
export interface ConditionStyle {
  /** Selects the colors of a closed cloud cover, which hides the Sun, the Moon and the stars. */
  overcast?: OvercastKind;
  /** The horizontal distance between separate clouds. */
  cloudSpacing?: number;
  particles?: ParticleKind;
}

export const CONDITION_STYLES: Record<WeatherCondition, ConditionStyle> = {
  clear: {},
  mostlyClear: { cloudSpacing: 340 },
  partlyCloudy: { cloudSpacing: 170 },
  overcast: { overcast: 'grey' },
  fog: { overcast: 'fog' },
  freezingFog: { overcast: 'fog' },
  drizzle: { overcast: 'grey', particles: 'drizzle' },
  freezingRain: { overcast: 'snow', particles: 'rain' },
  rain: { overcast: 'rain', particles: 'rain' },
  heavyRain: { overcast: 'rain', particles: 'downpour' },
  rainShowers: { cloudSpacing: 150, particles: 'rain' },
  snow: { overcast: 'snow', particles: 'snow' },
  heavySnow: { overcast: 'snow', particles: 'heavySnow' },
  snowGrains: { overcast: 'snow', particles: 'pellets' },
  snowShowers: { cloudSpacing: 150, particles: 'snow' },
  thunderstorm: { overcast: 'storm', particles: 'rain' },
  hailstorm: { overcast: 'storm', particles: 'pellets' },
  unknown: { overcast: 'grey' },
};
