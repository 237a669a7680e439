import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircle,
  traceCircles,
  traceEllipse,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { traceCloud } from '@/art/layers/clouds';
import { drawDots } from '@/art/layers/particles';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawCumulus(x: number, y: number, width: number): Layer {
  return [
    fillPath(
      traceCloud(x, y, width),
      createGradient([
        [0.3, '#FFFFFF'],
        [1, '#BBD5F5'],
      ]),
    ),
    fillPath(
      traceCloud(x - width * 0.14, y, width * 0.52) + traceCloud(x + width * 0.2, y, width * 0.4),
      createGradient(['#FFFFFF', '#C7DCF7']),
    ),
  ];
}

function drawSheep(): Layer {
  const legs = 'M-44 30l-4 58M-22 34l2 56M34 34l-3 56M54 28l5 60';
  const fleece =
    traceEllipse(0, 0, 72, 44) +
    traceRepeated(14, (index) => {
      const [x, y] = getPolarPoint([0, 0], 68, (index * 360) / 14);
      return traceCircle(x, y * 0.58, 21);
    });
  const curls = traceScattered({ seed: 9, count: 9, bounds: [-36, -26, 96, 58] }, (x, y) =>
    traceArc([x, y], 8, 10, 160),
  );
  const head = 'M-58-50C-66-70-92-70-118-62C-136-56-132-36-116-30C-98-22-82-12-68-20Q-54-30-58-50Z';
  const ears = traceLeaf([-64, -50], 40, 22, 18) + traceLeaf([-88, -62], 30, -130, 14);
  const forelock = traceCircles([
    [-80, -68, 11],
    [-66, -66, 12],
    [-56, -57, 9],
  ]);
  const muzzle = 'M-126-52l5 2M-124-39q9 4 16-1';
  return [
    strokePath(legs, '#35303F', 10),
    fillPath(
      fleece + traceCircle(92, -12, 13),
      createGradient(
        [
          [0.35, '#FFFDF5'],
          [1, '#CFC5C9'],
        ],
        [0.3, 0],
        [0.6, 1],
      ),
    ),
    strokePath(curls, '#C9BDB8', 2.2),
    fillPath(head + ears, createGradient(['#574F63', '#2B2635'])),
    fillPath(forelock + traceCircle(-92, -50, 5.5), '#FFFDF5'),
    fillCircle(-93, -52, 3, '#17141F'),
    strokePath(muzzle, '#B7A9BC', 1.8),
  ];
}

export default function drawFairWeatherClouds(): CardArt {
  const sky = drawSky('#2A9DE8', '#7DD0F7', '#E2F7FA', '#E2F7FA');
  const farClouds = fillPath(
    traceCloud(64, 350, 110) +
      traceCloud(420, 328, 124) +
      traceCloud(210, 330, 64) +
      traceCloud(470, 390, 66) +
      traceCloud(20, 400, 60),
    createGradient(['#FFFFFF', '#F1F9FF']),
  );
  const meadow = 'M0 548Q240 474 500 528V700H0Z';
  const landscape = [
    drawHills({ seed: 2, y: 462, height: 60, peakCount: 2, fill: '#94D3C3' }),
    drawHills({
      seed: 5,
      y: 510,
      height: 70,
      peakCount: 2,
      fill: createGradient(['#9BD878', '#2E9460']),
    }),
    drawBillows({ seed: 3, from: [0, 500], to: [130, 514], radius: 17 }, '#4AA45C', '#23764E'),
    fillPath(meadow, createGradient(['#B5E04E', '#2A8640', '#17563A'])),
    fillEllipse(310, 546, 104, 11, '#17563A55'),
  ];
  return {
    background: [
      sky,
      drawGlow({ x: 20, y: 40, radius: 280, color: '#FFFBE0' }),
      farClouds,
      landscape,
    ],
    subject: [
      drawCumulus(240, 264, 380),
      transformLayer({ x: 300, y: 446, scale: 1.1 }, drawSheep()),
    ],
    foreground: [
      drawGrassBlades({ seed: 2, count: 80, bounds: [0, 552, 500, 60], height: 30 }, '#3A9440'),
      drawDots({ seed: 6, count: 40, bounds: [0, 545, 500, 80], maxRadius: 4 }),
    ],
  };
}
