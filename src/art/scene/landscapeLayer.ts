import type { GroundCover, WeatherScene } from '@/domain/weather/weatherScene';

import {
  createGradient,
  fillPath,
  mixColors,
  traceCurve,
  transformLayer,
  type Color,
  type Layer,
  type Paint,
  type Point,
} from '../drawing';
import { drawSparkles } from '../layers/sky';
import { drawPines, tracePine } from '../layers/trees';
import { CONDITION_STYLES } from './conditionStyles';
import { drawCottage, drawDeciduousTree, isFrozen, type ApplyLight } from './landscapeDetails';
import { OPEN_VIEW_HEIGHT, type SceneGeometry, type SceneLayer } from './sceneLayer';
import type { ScenePalette } from './scenePalette';

const GROUND_COLORS: Record<GroundCover, Record<'far' | 'middle' | 'near' | 'pine', Color>> = {
  spring: { far: '#4C93A8', middle: '#5DB36E', near: '#7CC75A', pine: '#1B6B55' },
  summer: { far: '#3F88A6', middle: '#3D9E6A', near: '#55B04E', pine: '#145C4C' },
  autumn: { far: '#6583A8', middle: '#9DA050', near: '#C9A445', pine: '#27594A' },
  winter: { far: '#5F7FA3', middle: '#668C7A', near: '#7F9B6E', pine: '#24534E' },
  frost: { far: '#7C93DC', middle: '#BCD0F2', near: '#E0F0FA', pine: '#6F8FCB' },
  snow: { far: '#9DB1E0', middle: '#D8E3F8', near: '#FFFFFF', pine: '#2B527A' },
};

const NIGHT_COLOR: Color = '#04114A';
const NIGHT_FRACTION = 0.76;
/** Snow and frost reflect the night sky, so they stay brighter and bluer. */
const FROZEN_NIGHT_COLOR: Color = '#1B2B6B';
const OVERCAST_SHADE_FRACTION = 0.16;

/** Heights above the bottom edge at even intervals across the scene. */
const FAR_HILLS = [46, 68, 44, 58, 46, 36, 40, 58, 50];
const MIDDLE_HILLS = [26, 34, 44, 30, 22, 36, 42];
const NEAR_HILLS = [22, 27, 18, 8, 14, 20];

/** `[distance from the right edge, height]` of each foreground pine. */
const NEAR_PINES = [
  [8, 50],
  [27, 66],
  [47, 44],
  [62, 30],
];

function drawHill({ width, height }: SceneGeometry, profile: number[], fill: Paint): Layer {
  const points = profile.map((elevation, index): Point => [
    (index / (profile.length - 1)) * width,
    height - elevation,
  ]);
  return fillPath(`${traceCurve(...points)}V${height}H0Z`, fill);
}

function traceNearPines({ width, height }: SceneGeometry, offsetY: number): string {
  return NEAR_PINES.map(([inset, pineHeight]) =>
    tracePine(width - inset, height - 7 + offsetY, pineHeight),
  ).join('');
}

/** Three ranges of hills with trees and a cottage, lit by the sky in `palette`. */
export function createLandscapeLayer(
  { condition, groundCover }: WeatherScene,
  geometry: SceneGeometry,
  { daylight, horizon, lowerSky }: ScenePalette,
): SceneLayer {
  const { width, height, textBottomY } = geometry;
  const { overcast } = CONDITION_STYLES[condition];
  const { far, middle, near, pine } = GROUND_COLORS[groundCover];
  const nightColor = isFrozen(groundCover) ? FROZEN_NIGHT_COLOR : NIGHT_COLOR;
  const hazeColor = mixColors(lowerSky, horizon, 0.2);
  const applyLight: ApplyLight = (color, haze = 0.04) => {
    const shadedColor = mixColors(color, lowerSky, overcast ? OVERCAST_SHADE_FRACTION : 0);
    const litColor = mixColors(shadedColor, nightColor, (1 - daylight) * NIGHT_FRACTION);
    return mixColors(litColor, hazeColor, overcast === 'fog' ? Math.sqrt(haze) : haze);
  };
  const createHillFill = (color: Color, haze: number): Paint =>
    createGradient([applyLight(color, haze), applyLight(mixColors(color, pine, 0.22), haze)]);
  const drawPineRow = (seed: number, fraction: number, elevation: number): Layer =>
    drawPines({
      seed,
      fromX: width * fraction,
      toX: width * fraction + 44,
      y: height - elevation,
      height: 22,
      count: 6,
      fill: applyLight(pine, 0.34),
    });
  const frostSparkles = drawSparkles(
    [0.05, 0.3, 0.42, 0.58, 0.74].map((fraction, index) => [
      width * fraction,
      height - [9, 7, 24, 17, 6][index],
      3,
    ]),
  );

  return {
    name: 'landscape',
    bounds: [0, textBottomY, width, OPEN_VIEW_HEIGHT],
    shapes: [
      drawHill(geometry, FAR_HILLS, createGradient([applyLight(far, 0.28), applyLight(far, 0.9)])),
      drawHill(geometry, MIDDLE_HILLS, createHillFill(middle, 0.2)),
      drawPineRow(3, 0.34, 31),
      drawPineRow(9, 0.76, 27),
      drawHill(geometry, NEAR_HILLS, createHillFill(near, 0.04)),
      transformLayer({ x: width * 0.2, y: height - 19 }, [
        transformLayer({ x: -32, y: 2 }, drawDeciduousTree(groundCover, applyLight)),
        drawCottage(groundCover, applyLight, daylight < 0.75 || overcast !== undefined),
      ]),
      groundCover === 'snow' ? fillPath(traceNearPines(geometry, -2.5), applyLight(near)) : [],
      fillPath(traceNearPines(geometry, 0), applyLight(pine)),
      groundCover === 'frost' ? frostSparkles : [],
    ],
  };
}
