import {
  createGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceArc,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawExplorerChild } from '@/art/layers/explorerChild';
import { drawMoon } from '@/art/layers/moon';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const TAPE = 'M186 522C330 540 440 480 380 420S150 400 170 330S270 290 296 250';

function drawTapeMeasure(): Layer {
  const housing = fillPath(
    'M74 536V482a58 58 0 0 1 116 0v54Z',
    createGradient(['#FF7A59', '#B81F3A'], [0, 0], [1, 1]),
  );
  return [
    strokePath(TAPE, '#B9781E', 27, { lineCap: 'butt' }),
    strokePath(TAPE, createGradient(['#FFF6C2', '#FFC92E']), 22, { lineCap: 'butt' }),
    strokePath(TAPE, '#4A2C14', 8, { dashPattern: [1.5, 6.5], lineCap: 'butt' }),
    strokePath(TAPE, '#4A2C14', 19, { dashPattern: [2.5, 37.5], lineCap: 'butt' }),
    strokePath('M281 240L311 256', '#8A94B0', 8),
    housing,
    fillCircle(132, 484, 34, '#2A1E48'),
    fillCircle(132, 484, 22, createGradient(['#FFFFFF', '#8A94B0'], [0, 0], [1, 1])),
    strokePath(traceArc([132, 482], 51, -80, -10), '#FFD9C2', 3),
  ];
}

export default function drawMoonDistance(): CardArt {
  return {
    background: [
      drawSky([0, '#0A1238'], [0.5, '#1F3F8A'], [0.8, '#5A8FD0']),
      drawStars({ seed: 51 }),
      drawGlow({ x: 330, y: 180, radius: 240, color: '#DCE9FF', opacity: 0.65 }),
      drawBillows(
        { seed: 8, from: [300, 350], to: [520, 320], radius: 32 },
        '#B9CCF580',
        '#3A5FAE00',
      ),
      drawBillows(
        { seed: 2, from: [-10, 260], to: [130, 280], radius: 28 },
        '#B9CCF566',
        '#2A4A9A00',
      ),
      drawRidge({ seed: 4, y: 560, height: 70, fill: '#2A4688' }),
      fillPath('M0 534Q160 520 300 560T500 580V700H0Z', createGradient(['#1F4A62', '#081630'])),
    ],
    subject: [
      drawMoon({ x: 330, y: 180, radius: 94 }),
      drawTapeMeasure(),
      drawExplorerChild({
        x: 118,
        y: 428,
        scale: 0.56,
        coatColor: '#3AD0B0',
        hatColor: '#FF8A3D',
        skinColor: '#B9784E',
        rightArm: [
          [40, -142],
          [60, -170],
        ],
      }),
    ],
  };
}
