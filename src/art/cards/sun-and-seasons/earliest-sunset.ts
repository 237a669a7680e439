import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceRect,
  traceRepeated,
  type Layer,
} from '@/art/drawing';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawDots } from '@/art/layers/particles';
import { drawGlow, drawSky, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const IRON_COLOR = '#1E1230';

function drawLantern(): Layer {
  const glass = 'M170 262H330L302 430H198Z';
  const glazingBars = glass + 'M208 262L222 430M292 262L278 430';
  const roof = 'M152 268L160 250Q216 232 230 192H270Q284 232 340 250L348 268Z';
  const base = 'M190 428H310L300 446Q264 450 258 470L250 494 242 470Q236 450 200 446Z';
  const bracket =
    'M40 138H290q28 0 28-22q-2-18-20-14M40 262Q56 170 150 156q34 0 30 26q-8 20-28 8M250 138v26' +
    traceCircle(250, 178, 13);
  const snow =
    'M154 250Q204 228 224 190Q250 178 276 190Q296 228 346 250Q326 258 306 244Q290 250 276 230Q256 242 242 224Q222 248 204 240Q178 260 154 250ZM44 134Q60 114 120 122T230 120Q280 116 286 134Z';
  return [
    strokePath(bracket, IRON_COLOR, 10),
    fillPath(glass, createRadialGradient(['#FFFFF0', '#FFDF70', '#F7962A'], [0.5, 0.52], 0.66)),
    fillPath('M250 304C276 340 274 376 250 378C226 376 224 340 250 304Z', '#FFFFFF'),
    fillPath('M236 382h28l-8 14v34h-12v-34Z', '#B8601E'),
    strokePath(glazingBars, IRON_COLOR, 7),
    fillPath(roof + base, createGradient([IRON_COLOR, '#4E2A50'], [0, 0], [1, 0])),
    fillPath(snow, createGradient(['#D9C6F2', '#FFF0EA'], [0, 0], [1, 0])),
  ];
}

function drawBrickWall(): Layer {
  const cornerStones = traceRepeated(14, (index) =>
    traceRect(index % 2 === 0 ? 4 : 22, index * 46, index % 2 === 0 ? 46 : 28, 40, 3),
  );
  return [
    fillRect(0, 0, 46, 700, '#2A1432'),
    fillPath(cornerStones, createGradient(['#40204A', '#B25A48', '#2A1432'])),
  ];
}

export default function drawEarliestSunset(): CardArt {
  const sky = drawSky([0, '#2A1458'], [0.35, '#7A2478'], [0.6, '#E2456E'], [0.76, '#FF9C54']);
  const clockTower = [
    fillPath('M414 560V384h-6L440 290 472 384h-6V560Z', '#6A2462'),
    fillCircle(440, 410, 17, '#FFE7A8'),
    strokePath('M440 398v12l8 5', '#4A1848', 3),
  ];
  return {
    background: [
      sky,
      drawCloudStreaks(
        [
          [400, 250, 100],
          [110, 420, 90],
        ],
        '#FF8F9A66',
      ),
      drawSun({ x: 358, y: 498, radius: 36, color: '#FFE2A0', glowColor: '#FFB060' }),
      clockTower,
      drawBuildingRow({
        seed: 3,
        y: 600,
        height: 84,
        count: 10,
        fill: '#6A2462',
        windowColor: '#FFC978',
      }),
      drawBuildingRow({
        seed: 8,
        y: 700,
        height: 140,
        count: 6,
        fill: '#2E1440',
        windowColor: '#FFD166',
      }),
      drawBrickWall(),
      drawGlow({ x: 250, y: 346, radius: 230, color: '#FFC45C', opacity: 0.95 }),
    ],
    subject: drawLantern(),
    foreground: drawDots({
      seed: 11,
      count: 70,
      bounds: [0, 0, 500, 600],
      maxRadius: 3.2,
      color: '#FFF1E6CC',
    }),
  };
}
