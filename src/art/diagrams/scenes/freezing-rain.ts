import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircles,
  traceEllipse,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawSnowCrystals, traceIceSpikes } from '@/art/layers/iceCrystals';
import { drawPines } from '@/art/layers/trees';

import type { Diagram } from '../diagram';
import { drawGuide } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';

function drawGlazedBranch(): Layer {
  const branch = 'M500 300L430 292L366 300M440 293L410 274M400 296L380 314';
  return [
    fillPath(
      traceIceSpikes({ seed: 3, from: [400, 300], to: [500, 304], count: 9, length: 28 }),
      '#E3F6FF',
    ),
    strokePath(branch, '#E3F6FFD9', 15),
    strokePath(branch, '#5B3A2E', 5),
  ];
}

export default function drawFreezingRainDiagram(): Diagram {
  const mildAir = createGradient(['#FF9A4D00', [0.25, '#FFA35C'], [0.75, '#FFA35C'], '#FF9A4D00']);
  const drops = traceCircles([
    [222, 286, 6],
    [276, 296, 6],
    [388, 150, 6],
    [424, 166, 7],
    [462, 148, 6],
    [396, 218, 6],
    [462, 226, 6],
    [432, 254, 7],
  ]);
  return {
    layers: [
      drawBackdrop('#27459B', '#3F74CC', '#6FA3E0'),
      fillRect(167, 258, 166, 84, mildAir),
      fillRect(333, 76, 167, 140, mildAir),
      fillRect(167, 318, 166, 22, createGradient(['#9FB3A8', '#56756B'])),
      fillPath(traceEllipse(210, 322, 26, 5) + traceEllipse(290, 328, 30, 5), '#EEF3FA'),
      fillRect(333, 326, 167, 14, createGradient(['#DDF3FF', '#4F79B0'])),
      drawPines({ seed: 2, fromX: 0, toX: 70, y: 316, height: 66, count: 3, fill: '#1F3F80' }),
      drawGround(['#FFFFFF', '#C5D8F7'], [0, 310], [80, 298], [167, 314]),
      drawGuide('M167 60V340M333 60V340'),
      drawSnowCrystals(
        [
          [48, 96, 14],
          [116, 118, 16],
          [62, 164, 16],
          [122, 200, 14],
          [50, 226, 13],
          [132, 268, 15],
          [212, 98, 15],
          [286, 116, 14],
          [228, 164, 16],
          [290, 196, 15],
          [208, 222, 13],
          [300, 272, 10],
          [250, 304, 8],
          [380, 86, 14],
          [450, 92, 13],
          [416, 120, 8],
        ],
        2.2,
      ),
      fillPath(drops, '#1D8FE8', { stroke: '#FFFFFF', strokeWidth: 2 }),
      fillRect(0, 0, 500, 30, '#C2CCE6'),
      drawBillows({ seed: 4, from: [-10, 26], to: [510, 26], radius: 38 }, '#D5DDF0', '#8497C9'),
      drawGlazedBranch(),
    ],
    markers: [
      [88, 262],
      [248, 256],
      [360, 180],
      [364, 262],
    ],
  };
}
