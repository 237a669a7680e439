import type { WeatherCondition } from '@/domain/weather/conditions';

import {
  strokePath,
  traceCircle,
  type Circle,
  type Drawing,
  type Layer,
  type Point,
} from '../drawing';
import { drawSparkles } from '../layers/sky';
import {
  drawIcePellets,
  drawRainStreaks,
  drawSnowflakes,
  drawSymbolBolt,
  drawSymbolCloud,
  drawSymbolMoon,
  drawSymbolSun,
  type CloudShade,
} from './symbolParts';

const SYMBOL_SIZE = 48;
const NEUTRAL_COLOR = '#94A3B8';

const NIGHT_SPARKLES: Circle[] = [
  [35, 14, 6],
  [43, 23, 3.4],
];

function drawSunOrMoon(disc: Circle, isDay: boolean): Layer {
  return isDay ? drawSymbolSun(disc) : drawSymbolMoon(disc);
}

/** A cloud that leaves room for precipitation below it. */
function drawRaisedCloud(shade: CloudShade): Layer {
  return drawSymbolCloud({ x: 24, y: 30 }, shade);
}

function drawShowerCloud(isDay: boolean): Layer {
  return [
    drawSunOrMoon([33, 14, 6.5], isDay),
    drawSymbolCloud({ x: 21, y: 32, scale: 0.88 }, 'medium'),
  ];
}

/** Returns a point at each of `columns`; every second one is lower by `stagger`. */
function createRow(columns: number[], y: number, stagger = 0): Point[] {
  return columns.map((x, index) => [x, y + (index % 2) * stagger]);
}

const SYMBOL_DRAWERS: Record<WeatherCondition, (isDay: boolean) => Layer> = {
  clear: (isDay) =>
    isDay
      ? drawSymbolSun([24, 24, 10.5])
      : [drawSymbolMoon([22, 26, 10.5]), drawSparkles(NIGHT_SPARKLES, '#FBBF24')],
  mostlyClear: (isDay) => [
    drawSunOrMoon([26, 22, 9.5], isDay),
    drawSymbolCloud({ x: 16, y: 41, scale: 0.64 }, 'light'),
  ],
  partlyCloudy: (isDay) => [
    drawSunOrMoon([31, 18, 8], isDay),
    drawSymbolCloud({ x: 21, y: 40, scale: 0.92 }, 'light'),
  ],
  overcast: () => [
    drawSymbolCloud({ x: 31, y: 28, scale: 0.76 }, 'dark'),
    drawSymbolCloud({ x: 21, y: 39, scale: 0.94 }, 'light'),
  ],
  fog: () => [drawRaisedCloud('light'), strokePath('M7 36h28M15 42.5h26', NEUTRAL_COLOR, 3)],
  freezingFog: () => [
    drawRaisedCloud('light'),
    strokePath('M6 36h21M11 42.5h16', NEUTRAL_COLOR, 3),
    drawSnowflakes([[37, 39]], 5),
  ],
  drizzle: () => [
    drawRaisedCloud('light'),
    drawRainStreaks(createRow([13, 18, 24, 29, 35], 35, 6), 1.6),
  ],
  freezingRain: () => [
    drawRaisedCloud('medium'),
    drawRainStreaks(createRow([14, 23], 35), 8),
    drawSnowflakes([[33, 39]], 5),
  ],
  rain: () => [drawRaisedCloud('medium'), drawRainStreaks(createRow([16, 25, 34], 35), 8)],
  heavyRain: () => [
    drawRaisedCloud('dark'),
    drawRainStreaks(createRow([12, 19, 26, 33, 40], 34), 11),
  ],
  rainShowers: (isDay) => [drawShowerCloud(isDay), drawRainStreaks(createRow([14, 22, 30], 37), 7)],
  snow: () => [drawRaisedCloud('medium'), drawSnowflakes(createRow([17, 31], 39), 5)],
  heavySnow: () => [drawRaisedCloud('dark'), drawSnowflakes(createRow([11, 24, 37], 38, 3), 5)],
  snowGrains: () => [
    drawRaisedCloud('medium'),
    drawIcePellets(createRow([12, 18, 24, 30, 36], 36, 6), 1.9),
  ],
  snowShowers: (isDay) => [drawShowerCloud(isDay), drawSnowflakes(createRow([15, 28], 40.5), 4.6)],
  thunderstorm: () => [
    drawRaisedCloud('dark'),
    drawRainStreaks(createRow([12, 37], 35), 7),
    drawSymbolBolt(),
  ],
  hailstorm: () => [
    drawRaisedCloud('dark'),
    drawIcePellets(createRow([9, 13, 39, 32], 36, 6.5), 2.6),
    drawSymbolBolt(),
  ],
  unknown: () => [
    strokePath(traceCircle(24, 24, 15), NEUTRAL_COLOR, 3, { dashPattern: [3, 6.42] }),
    strokePath('M19 24h10', NEUTRAL_COLOR, 3),
  ],
};

export function drawWeatherSymbol(condition: WeatherCondition, isDay: boolean): Drawing {
  return { width: SYMBOL_SIZE, height: SYMBOL_SIZE, layers: SYMBOL_DRAWERS[condition](isDay) };
}
