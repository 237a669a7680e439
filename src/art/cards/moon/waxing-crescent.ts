import {
  createGradient,
  fillPath,
  strokePath,
  traceCurve,
  traceRect,
  traceRepeated,
  type Layer,
} from '@/art/drawing';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawMoon } from '@/art/layers/moon';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const CAT =
  'M92 470Q72 420 108 378Q128 356 130 334Q116 318 120 300L110 266L142 282L156 254L170 284Q184 288 194 298Q196 320 180 334Q198 366 184 404L182 456Q196 458 194 470Z';
const CAT_TAIL = 'M98 458C50 462 44 500 58 524S50 566 34 550';
const WHISKERS = 'M186 310l34-12M186 314l36 0M184 318l30 10';
const ROOF = 'M0 520H250L380 700H0Z';

function drawRooftop(): Layer {
  const tiles = traceRepeated(
    7,
    (rowIndex) => `M${(rowIndex % 2) * -16} ${530 + rowIndex * 24}${'q16 22 32 0'.repeat(12)}`,
  );
  const mortar =
    'M90 504h104M90 522h104M90 540h104M124 486v18M160 486v18M142 504v18M124 522v18M160 522v18';
  return [
    drawRimLitShape({
      pathData: ROOF,
      fill: createGradient(['#7A3445', '#2B1633']),
      rimColor: '#FFB27A',
      shadowOffset: [-3, 3],
      markings: strokePath(tiles, '#2B1633AA', 2.5),
    }),
    fillPath(
      traceRect(90, 480, 104, 78) + traceRect(78, 468, 128, 18, 3),
      createGradient(['#3E1F3D', '#C4634E'], [0, 0], [1, 0]),
    ),
    strokePath(mortar, '#2B163380', 2),
  ];
}

export default function drawWaxingCrescent(): CardArt {
  return {
    background: [
      drawSky('#0D2A52', [0.35, '#1F6F8B'], [0.6, '#E8B08A'], [0.76, '#FF8A5B']),
      drawStars({ seed: 2, count: 36, bounds: [0, 0, 200, 230] }),
      drawGlow({ x: 480, y: 530, radius: 280, color: '#FFE29A', opacity: 0.95 }),
      drawGlow({ x: 370, y: 256, radius: 150, color: '#FFF3D1', opacity: 0.35 }),
      drawCloudStreaks(
        [
          [390, 396, 130],
          [60, 420, 120],
        ],
        '#FFD9B8AA',
      ),
      drawBuildingRow({
        seed: 3,
        y: 580,
        height: 110,
        count: 11,
        fill: '#B8606A',
        windowColor: '#FFE3A3',
      }),
      drawBuildingRow({
        seed: 6,
        y: 700,
        height: 170,
        count: 7,
        fill: '#5E3056',
        windowColor: '#FFD27A',
      }),
      drawRooftop(),
    ],
    subject: [
      drawMoon({
        x: 322,
        y: 206,
        radius: 112,
        phaseDeg: 56,
        rotationDeg: 42,
        limbColor: '#FFE9B8',
        shadowColor: '#1B4A73',
      }),
      strokePath(CAT_TAIL, '#17122E', 15),
      drawRimLitShape({
        pathData: CAT,
        fill: createGradient(['#17122E', '#33234A'], [0, 0], [1, 0]),
        rimColor: '#FFC48F',
        shadowOffset: [-3, 0],
        markings: strokePath(traceCurve([128, 334], [156, 348], [184, 336]), '#F0544F', 6),
      }),
      fillPath(traceLeaf([166, 304], 15, -28, 8), '#E8F77A'),
      strokePath(WHISKERS, '#FFF3D190', 1.4),
    ],
  };
}
