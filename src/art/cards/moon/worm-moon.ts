import {
  clipLayer,
  createGradient,
  fillPath,
  strokePath,
  traceCurve,
  traceEllipse,
  traceLine,
  traceRect,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawBacklitShape } from '@/art/layers/backlitShape';
import { traceLeaf } from '@/art/layers/leavesAndGrass';
import { drawGlowingMoon } from '@/art/layers/moonlitSky';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawDots } from '@/art/layers/weather';

import type { CardArt } from '../cardArt';

const WORM =
  'M92 520C130 570 190 540 200 500S290 500 290 440C290 390 226 370 230 304C232 256 270 232 306 246';
const BURROW = 'M-10 470Q60 470 92 520C130 570 190 540 200 500S290 500 290 440Q290 420 276 400';
const SOIL = 'M0 400Q120 376 250 392T500 384V700H0Z';
const SUBSOIL = 'M0 540Q140 580 280 540T500 520V700H0Z';
const MELTING_SNOW =
  'M0 388Q60 368 150 378q22 8-4 14q-30 0-40 10q-20 6-40-2L0 410ZM370 392Q430 378 500 372V400q-40 12-70 4t-60-12Z';
const ROOTS =
  'M82 430q-14 14-12 30M86 430q8 12 4 24M422 440q-18 30-8 64M426 440q4 40 22 60M430 438q22 10 30 34';

function drawWorm(): Layer {
  return [
    strokePath(WORM, '#B9506B', 42),
    transformLayer({ x: 2, y: -3 }, strokePath(WORM, createGradient(['#FFB9AE', '#E9798A']), 33)),
    strokePath(WORM, '#9E3E5C70', 41, { dashPattern: [2, 13], lineCap: 'butt' }),
    strokePath(traceCurve([230, 308], [230, 326], [238, 344]), '#FFD2BC', 46, { lineCap: 'butt' }),
    transformLayer({ x: 5, y: -9 }, strokePath(WORM, '#FFFFFF70', 4, { dashPattern: [46, 26] })),
  ];
}

function drawCrocus(transform: Transform): Layer {
  const leaves = [-112, -98, -72].map((angleDeg) => traceLeaf([0, 0], 92, angleDeg, 8));
  const frontPetals = [-112, -68].map((angleDeg) => traceLeaf([0, -62], 76, angleDeg, 35));
  const stemAndCorm = traceRect(-3, -66, 6, 96) + traceEllipse(0, 32, 14, 12);
  return transformLayer(transform, [
    fillPath(leaves.join(''), '#4FB286'),
    fillPath(stemAndCorm, createGradient(['#E9E2FF', '#C99A63'])),
    fillPath(traceLeaf([0, -62], 86, -90, 43), '#6B3FC4'),
    strokePath(traceLine([-5, -124], [0, -96], [5, -126]), '#FFB627', 4),
    fillPath(frontPetals.join(''), createGradient(['#DCC0FF', '#8250DF'])),
  ]);
}

export default function drawWormMoon(): CardArt {
  return {
    background: [
      drawSky('#0B2B3A', [0.3, '#1F6A6A'], [0.56, '#B5DDA4']),
      drawStars({ seed: 21, count: 50, bounds: [0, 0, 500, 260] }),
      drawGlowingMoon({
        x: 300,
        y: 196,
        radius: 110,
        glowColor: '#E6F7C4',
        limbColor: '#E3EBC0',
        mariaColor: '#7FA08C',
      }),
      drawHills({ seed: 5, y: 390, height: 60, fill: '#4C9580' }),
      drawBacklitShape({
        pathData: SOIL,
        fill: createGradient(['#5E3728', '#2A1618']),
        rimColor: '#7CC47A',
        shadowOffset: [0, 10],
      }),
      fillPath(SUBSOIL, '#24121666'),
      drawDots({
        seed: 3,
        count: 70,
        bounds: [0, 420, 500, 240],
        color: '#A8765466',
        maxRadius: 7,
      }),
      clipLayer(SOIL, strokePath(BURROW, '#1F0F12', 56)),
      strokePath(ROOTS, '#E4C79A', 2),
      fillPath(MELTING_SNOW, '#E4F5EE'),
    ],
    subject: [
      drawCrocus({ x: 82, y: 388, rotationDeg: -6 }),
      drawCrocus({ x: 428, y: 398, scale: 0.95, rotationDeg: 6 }),
      drawWorm(),
    ],
  };
}
