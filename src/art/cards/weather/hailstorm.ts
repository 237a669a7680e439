import {
  createGradient,
  createRadialGradient,
  createRandomGenerator,
  fillEllipse,
  fillPath,
  fillRect,
  getPolarPoint,
  interpolatePoint,
  strokePath,
  traceArc,
  traceCurve,
  tracePolygon,
  transformLayer,
  type Circle,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawGrassBlades, traceLeaf } from '@/art/layers/leavesAndGrass';
import { drawSky } from '@/art/layers/sky';
import { drawDots, drawRain } from '@/art/layers/weather';

import type { CardArt } from '../cardArt';

/** A lumpy outline at the origin; equal seeds give similar outlines at every `radius`. */
function traceHailstone(seed: number, radius: number): string {
  const getRandom = createRandomGenerator(seed);
  const points = Array.from({ length: 18 }, (_, index) =>
    getPolarPoint([0, 0], radius * (index % 2 === 0 ? getRandom(1, 1.14) : 0.93), index * 20),
  );
  const start = interpolatePoint(points[17], points[0], 0.5);
  return `${traceCurve(start, ...points, start)}Z`;
}

function drawFallingHailstone([x, y, radius]: Circle): Layer {
  const trail = tracePolygon(
    [-radius, 0],
    [-radius * 0.6, -radius * 4],
    [radius * 0.6, -radius * 4],
    [radius, 0],
  );
  return transformLayer({ x, y, rotationDeg: 20 }, [
    fillPath(trail, createGradient(['#DFFBFF00', '#DFFBFF55'])),
    fillPath(
      traceHailstone(x, radius),
      createRadialGradient(['#FFFFFF', '#C6ECF7', '#5FA3CC'], [0.3, 0.3], 0.8),
    ),
  ]);
}

/** Alternating clear and opaque growth layers. */
function drawGrowthRings([x, y, radius]: Circle): Layer {
  const rings = [0.8, 0.66, 0.52, 0.38, 0.25, 0.13].map((fraction, index) =>
    fillPath(
      traceHailstone(x + index, radius * fraction),
      index % 2 === 0 ? '#6FB9DE88' : '#FFFFFFCC',
    ),
  );
  return transformLayer({ x, y }, [
    rings,
    strokePath(traceArc([0, 0], radius * 0.9, 196, 256), '#FFFFFF', 6),
  ]);
}

function drawGreenhouse(): Layer {
  const glass = 'M-10 500V420L60 368L130 420V500Z';
  const glazingBars = 'M-10 420H130M-10 460H130M25 394V500M60 368V500M95 394V500';
  return [fillPath(glass, '#C8F0D855'), strokePath(glass + glazingBars, '#CFE8DC', 3)];
}

export default function drawHailstorm(): CardArt {
  const largestStone: Circle = [262, 430, 108];
  const stones: Circle[] = [
    [110, 240, 46],
    [410, 236, 36],
    [250, 150, 26],
    [432, 396, 22],
    [70, 122, 16],
    largestStone,
  ];
  const sky = [
    drawSky('#0D2530', '#1F5E62', '#8FBF9A', '#8FBF9A'),
    drawBillows({ seed: 2, from: [-10, 170], to: [510, 130], radius: 60 }, '#12343F', '#3F8580'),
    drawBillows({ seed: 6, from: [-10, 70], to: [510, 50], radius: 66 }, '#081820', '#1F5560'),
  ];
  const lawn = [
    drawBillows({ seed: 4, from: [100, 490], to: [510, 480], radius: 36 }, '#3A7D68', '#1F5548'),
    drawGreenhouse(),
    fillRect(0, 496, 500, 204, createGradient(['#3F8F55', '#0E2F2A'])),
    fillEllipse(268, 544, 130, 16, '#08201FAA'),
  ];
  const splinters = [190, 204, 218, 322, 336, 350]
    .map((angleDeg) => traceLeaf(getPolarPoint([262, 546], 128, angleDeg), 62, angleDeg, 8))
    .join('');
  return {
    background: [
      sky,
      lawn,
      drawRain({
        seed: 3,
        count: 70,
        bounds: [0, 60, 540, 420],
        slant: -0.36,
        length: 60,
        color: '#DFFBFF44',
      }),
      drawDots({ seed: 5, count: 60, bounds: [0, 80, 500, 430], maxRadius: 5, color: '#DFF6FBCC' }),
    ],
    subject: [
      stones.map(drawFallingHailstone),
      drawGrowthRings(largestStone),
      fillPath(splinters, '#F0FDFF'),
    ],
    foreground: [
      drawGrassBlades({ seed: 8, count: 70, bounds: [0, 548, 500, 30], height: 34 }, '#1F6340'),
      drawDots({ seed: 7, count: 50, bounds: [0, 540, 500, 70], maxRadius: 10, color: '#D5F0F8' }),
    ],
  };
}
