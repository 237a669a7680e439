import { clamp } from '@/domain/numeric';
import type { WeatherScene } from '@/domain/weather/weatherScene';

import { mixColors, type Color } from '../drawing';
import { CONDITION_STYLES, type OvercastKind } from './conditionStyles';

/** The first four are sky colors from top to bottom; `upperSky` is at the bottom of the text. */
const COLOR_NAMES = ['zenith', 'upperSky', 'lowerSky', 'horizon', 'cloudTop', 'cloudBase'] as const;

type SkyColors = Record<(typeof COLOR_NAMES)[number], Color>;

/** Colors in the order of `COLOR_NAMES`. */
type ColorList = readonly Color[];

export interface ScenePalette extends SkyColors {
  /** 0 at night to 1 in full daylight. */
  daylight: number;
}

const CLEAR_SKY_KEYFRAMES: [sunAltitudeDeg: number, colors: ColorList][] = [
  [-16, ['#070C26', '#121D4E', '#1F3270', '#3A5296', '#66769F', '#2B3A6E']],
  [-8, ['#0D1642', '#232E78', '#4A4A9C', '#B0749E', '#7775AE', '#4E4488']],
  [-2, ['#1B2A6E', '#4A3F96', '#C26E9C', '#FFA468', '#E7A6C0', '#F08C7E']],
  [3, ['#123580', '#355DBB', '#B9A2D6', '#FFCB8A', '#FFF1E0', '#F7B9A4']],
  [8, ['#0E3F92', '#1C69CB', '#86B8F0', '#FFE9C2', '#FFFFFF', '#EBDDE0']],
  [18, ['#0A419B', '#146BD0', '#62B4F5', '#D2EEFF', '#FFFFFF', '#CFE4F8']],
];

const OVERCAST_DAY_COLORS: Record<OvercastKind, ColorList> = {
  grey: ['#31435F', '#455A7C', '#93A5BE', '#DCE4EC', '#E6ECF4', '#97A8C0'],
  rain: ['#21344E', '#324C6C', '#61809F', '#A9C0D0', '#B3C4D6', '#5D7795'],
  snow: ['#2A3D6C', '#3F568A', '#8499C4', '#C9D5EC', '#D5DEF0', '#8397C0'],
  storm: ['#1B1B3F', '#2F2E5E', '#585585', '#A79BB0', '#9B96C0', '#474373'],
  fog: ['#37475E', '#53667F', '#A3B0BF', '#E0E5EA', '#F1F4F7', '#BAC4CF'],
};

const OVERCAST_NIGHT_COLOR: Color = '#0C1436';
const OVERCAST_NIGHT_FRACTION = 0.6;
/** The weight of the overcast colors against those of a clear sky. */
const OVERCAST_FRACTION = 0.86;
const SHOWER_FRACTION = 0.42;

const NIGHT_ALTITUDE_DEG = -10;
const DAY_ALTITUDE_DEG = 7;

function mixColorLists(from: ColorList, to: ColorList, fraction: number): ColorList {
  return from.map((color, index) => mixColors(color, to[index], fraction));
}

/** Returns the position of `value` from 0 at `start` to 1 at `end`, clamped to that range. */
export function getClampedFraction(value: number, start: number, end: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}

function getClearSkyColors(sunAltitudeDeg: number): ColorList {
  const passedCount = CLEAR_SKY_KEYFRAMES.filter(([keyDeg]) => keyDeg <= sunAltitudeDeg).length;
  const endIndex = clamp(passedCount, 1, CLEAR_SKY_KEYFRAMES.length - 1);
  const [[startDeg, startColors], [endDeg, endColors]] = CLEAR_SKY_KEYFRAMES.slice(endIndex - 1);
  return mixColorLists(
    startColors,
    endColors,
    getClampedFraction(sunAltitudeDeg, startDeg, endDeg),
  );
}

export function getScenePalette({ condition, sunAltitudeDeg }: WeatherScene): ScenePalette {
  const { overcast, particles } = CONDITION_STYLES[condition];
  const daylight = getClampedFraction(sunAltitudeDeg, NIGHT_ALTITUDE_DEG, DAY_ALTITUDE_DEG);
  const overcastColors = OVERCAST_DAY_COLORS[overcast ?? 'rain'].map((color) =>
    mixColors(color, OVERCAST_NIGHT_COLOR, (1 - daylight) * OVERCAST_NIGHT_FRACTION),
  );
  const showerFraction = particles ? SHOWER_FRACTION : 0;
  const colors = mixColorLists(
    getClearSkyColors(sunAltitudeDeg),
    overcastColors,
    overcast ? OVERCAST_FRACTION : showerFraction,
  );
  const skyColors = Object.fromEntries(COLOR_NAMES.map((name, index) => [name, colors[index]]));
  return { ...(skyColors as SkyColors), daylight };
}
