import {
  createGradient,
  createRadialGradient,
  createRandomGenerator,
  fillCircle,
  fillPath,
  strokePath,
  traceCircles,
  traceLine,
  traceRepeated,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawGlowingMoon } from '@/art/layers/moon';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawHills, drawRidge } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const MOON_CENTER: Point = [290, 190];
const TWIG_ARMS = 'M240 412L304 366l10-26M304 366l28-2M130 420L76 446l-22-6M76 446l-8 22';
const SCARF =
  'M142 368Q186 388 226 362L230 382Q200 402 168 396Q130 424 84 404L96 384Q124 396 144 386Z';
const TOP_HAT = 'M122 316L200 276l5 10-78 40ZM136 310L114 262L162 238L186 286Z';
const CARROT = 'M200 320L252 296L208 334Z';
const COAL: Circle[] = [
  [176, 320, 4.5],
  [198, 308, 4.5],
  [184, 350, 2.5],
  [194, 353, 2.5],
  [204, 351, 2.5],
  [212, 345, 2.5],
  [206, 418, 5],
  [210, 442, 5],
  [212, 496, 5],
];

function drawSnowman(): Layer {
  const snowballs: Circle[] = [
    [184, 504, 76],
    [184, 420, 58],
    [182, 334, 44],
  ];
  const snow = createRadialGradient(['#FFFFFF', [0.5, '#D3F1F7'], '#5FA3C2'], [0.72, 0.2], 0.9);
  return [
    strokePath(TWIG_ARMS, '#3A2630', 5),
    snowballs.map((snowball) => fillCircle(...snowball, snow)),
    fillPath(SCARF, createGradient(['#FF6B5E', '#B01E3C'])),
    fillPath(TOP_HAT + traceCircles(COAL), '#0A1626'),
    strokePath(traceLine([133, 302], [182, 277]), '#E0414B', 8, { lineCap: 'butt' }),
    fillPath(CARROT, '#FF9433'),
  ];
}

function drawIcicles(): Layer {
  const getRandom = createRandomGenerator(12);
  const icicles = traceRepeated(19, (index) => {
    const x = index * 28;
    const length = Math.round((50 + (x - 260) ** 2 / 230) * getRandom(0.6, 1.1));
    return `M${x - 17} 0h34q-12 ${length / 3}-17 ${length}q-5 ${-length * 0.75}-17 ${-length}Z`;
  });
  return drawRimLitShape({
    pathData: icicles,
    fill: createGradient(['#A8E4F2', '#3C9CC4']),
    rimColor: '#F2FEFF',
    shadowOffset: [-5, 0],
  });
}

export default function drawColdMoon(): CardArt {
  const iceHalo = createRadialGradient([
    [0.74, '#FFC9B000'],
    [0.8, '#FFD9C773'],
    [0.84, '#E0FBFF8C'],
    [1, '#A5F3FC00'],
  ]);
  return {
    background: [
      drawSky('#03141F', [0.4, '#0A4260'], [0.72, '#3FA9BD']),
      drawStars({ seed: 101, count: 80 }),
      fillCircle(...MOON_CENTER, 170, iceHalo),
      drawGlowingMoon({
        x: MOON_CENTER[0],
        y: MOON_CENTER[1],
        radius: 50,
        glowColor: '#CFFAFE',
        highlightColor: '#FFFFFF',
        limbColor: '#CFEAF2',
      }),
      drawRidge({
        seed: 7,
        y: 500,
        height: 90,
        fill: createGradient(['#B5E6EE', [0.4, '#2F84A6']]),
      }),
      drawPines({ seed: 3, fromX: 310, toX: 510, y: 545, height: 100, count: 7, fill: '#0F4563' }),
      drawHills({
        seed: 2,
        y: 550,
        height: 36,
        peakCount: 2,
        fill: createGradient(['#D9F5FA', '#3F86AD']),
      }),
    ],
    subject: drawSnowman(),
    foreground: [
      drawHills({ seed: 5, y: 580, height: 24, fill: createGradient(['#B5E0EE', '#3F86AD']) }),
      drawIcicles(),
      drawSparkles([
        [30, 200, 12],
        [474, 196, 10],
        [420, 96, 8],
        [340, 548, 8],
      ]),
    ],
  };
}
