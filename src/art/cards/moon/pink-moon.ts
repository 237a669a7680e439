import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCurve,
  traceLine,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Color,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawGlowingMoon } from '@/art/layers/moon';
import { drawDots } from '@/art/layers/particles';
import { traceBlossoms } from '@/art/layers/plants';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const NOTCHED_PETAL: Point[] = [
  [0, 0],
  [30, -7],
  [62, -36],
  [100, -30],
  [102, -6],
  [76, 0],
  [102, 6],
  [100, 30],
  [62, 36],
  [30, 7],
  [0, 0],
];
const STEMS = 'M170 400Q160 540 200 700M350 470Q340 580 290 700M66 520Q80 620 130 700';
const WINDING_PATH = 'M330 330Q420 350 380 376T500 450V480Q320 420 356 378T322 330Z';

function traceCorolla(scale: number): string {
  return traceRepeated(5, (index) =>
    traceCurve(
      ...NOTCHED_PETAL.map(([radial, lateral]) =>
        getPolarPoint(
          getPolarPoint([0, 0], radial * scale, index * 72),
          lateral * scale,
          index * 72 + 90,
        ),
      ),
    ),
  );
}

function drawPhlox(transform: Transform, color: Color): Layer {
  const veins = traceRepeated(5, (index) =>
    traceLine([0, 0], getPolarPoint([0, 0], 64, index * 72)),
  );
  return transformLayer(transform, [
    fillPath(
      traceCorolla(1),
      createRadialGradient([
        [0.15, '#FFF0F7'],
        [1, color],
      ]),
      { stroke: '#FFE0F0', strokeWidth: 2 },
    ),
    strokePath(veins, '#D6338466', 2),
    fillPath(traceCorolla(0.3), '#A3125F'),
    fillCircle(0, 0, 7, '#FFD95A'),
  ]);
}

function drawPhloxCarpet(): Layer {
  return [
    drawHills({ seed: 2, y: 350, height: 70, peakCount: 2, fill: '#B460A8' }),
    drawHills({
      seed: 7,
      y: 350,
      height: 30,
      peakCount: 2,
      fill: createGradient(['#F58CC0', [0.3, '#B23A8A']]),
    }),
    fillPath(WINDING_PATH, '#FFD3E499'),
    drawHills({
      seed: 4,
      y: 460,
      height: 70,
      peakCount: 2,
      fill: createGradient(['#9E2777', '#37103F']),
    }),
    drawDots({
      seed: 6,
      count: 110,
      bounds: [0, 350, 500, 220],
      color: '#FFB8DCB3',
      maxRadius: 3.5,
    }),
    fillPath(
      traceScattered({ seed: 8, count: 22, bounds: [0, 500, 500, 170] }, (x, y, getRandom) =>
        traceBlossoms([[x, y, getRandom(9, 18)]]),
      ),
      '#E45AA6',
    ),
    strokePath(STEMS, '#2F6B5E', 7),
  ];
}

export default function drawPinkMoon(): CardArt {
  return {
    background: [
      drawSky('#2C1553', [0.28, '#7B3486'], [0.5, '#F7A1B5']),
      drawStars({ seed: 31, count: 50, bounds: [0, 0, 500, 240] }),
      drawGlowingMoon({
        x: 330,
        y: 178,
        radius: 86,
        glowColor: '#FFD6E4',
        limbColor: '#F5E3D6',
        mariaColor: '#A88CA3',
      }),
      drawCloudStreaks(
        [
          [110, 200, 130],
          [420, 262, 120],
        ],
        '#FFC2DA70',
      ),
      drawPhloxCarpet(),
    ],
    subject: [
      drawPhlox({ x: 72, y: 520, scale: 0.52, rotationDeg: 10 }, '#C77DF0'),
      drawPhlox({ x: 356, y: 474, scale: 0.86, rotationDeg: 30 }, '#FF7DB8'),
      drawPhlox({ x: 166, y: 372, scale: 1.22, rotationDeg: -10 }, '#FF4FA3'),
    ],
  };
}
