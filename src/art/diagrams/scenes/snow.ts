import {
  createGradient,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  tracePolygon,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawSnowCrystals, traceDendrite } from '@/art/layers/iceCrystals';
import { drawDots } from '@/art/layers/particles';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawGlow } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';
import { drawWaterBeads } from '@/art/layers/water';

import type { Diagram } from '../diagram';
import { drawArrow, MOTION_COLOR } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';
import { drawCottage } from '../parts/scenery';

function traceHexagon(center: Point, radius: number): string {
  return tracePolygon(
    ...[0, 1, 2, 3, 4, 5].map((index) => getPolarPoint(center, radius, 30 + index * 60)),
  );
}

function drawPlate(center: Point, radius: number): Layer {
  return [
    fillPath(traceHexagon(center, radius), createGradient(['#E6F6FF', '#7CC4F5']), {
      stroke: '#FFFFFF',
      strokeWidth: 2.5,
    }),
    strokePath(
      traceHexagon(center, radius * 0.5) +
        traceRadialTicks({
          center,
          radius: radius * 0.5,
          length: radius * 0.5,
          count: 6,
          startDeg: 30,
        }),
      '#FFFFFF',
      1.5,
    ),
  ];
}

export default function drawSnowDiagram(): Diagram {
  return {
    layers: [
      drawBackdrop('#1B2A6B', '#3F5FB0', '#A9B9E8'),
      drawBillows({ seed: 3, from: [-20, 110], to: [380, 20], radius: 74 }, '#6577BD', '#41549F'),
      drawBillows({ seed: 6, from: [-20, 10], to: [520, -10], radius: 44 }, '#B9C6EE', '#6C7FC4'),
      drawHills({ seed: 2, y: 300, height: 50, fill: '#B7C6F0' }),
      drawPines({ seed: 5, fromX: 0, toX: 260, y: 304, height: 60, count: 11, fill: '#4A5FA6' }),
      drawGround(['#FFFFFF', '#C5D4F7'], [0, 298], [200, 292], [380, 316], [500, 302]),
      drawCottage({ x: 84, y: 318 }, '#C2453A', '#F4F8FF'),
      drawCottage({ x: 168, y: 312, scale: 0.75 }, '#E0A23E', '#F4F8FF'),
      drawDots({
        seed: 4,
        count: 70,
        bounds: [0, 150, 500, 160],
        maxRadius: 2.6,
        color: '#FFFFFFB3',
      }),
      drawGlow({ x: 272, y: 136, radius: 100, color: '#BFE3FF', opacity: 0.5 }),
      drawWaterBeads([[48, 90, 16]], '#7DD3FC'),
      fillCircle(49, 90, 3.4, '#F59E0B'),
      drawPlate([142, 106], 28),
      strokePath(
        traceRepeated(6, (index) => traceDendrite([272, 136], 58, 30 + index * 60)),
        '#FFFFFF',
        4,
      ),
      drawPlate([272, 136], 17),
      drawSnowCrystals(
        [
          [410, 186, 30],
          [446, 204, 28],
          [414, 226, 26],
          [444, 168, 20],
        ],
        2.6,
      ),
      drawArrow(MOTION_COLOR, 5, [72, 94], [102, 99]),
      drawArrow(MOTION_COLOR, 5, [174, 114], [204, 121]),
      drawArrow(MOTION_COLOR, 5, [332, 150], [352, 156], [368, 168]),
    ],
    markers: [
      [48, 138],
      [142, 166],
      [272, 224],
      [428, 120],
    ],
  };
}
