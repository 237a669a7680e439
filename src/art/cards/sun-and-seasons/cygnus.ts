import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircles,
  transformLayer,
  type Circle,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawConstellationFigure, drawConstellationStars } from '@/art/layers/constellations';
import { drawDots } from '@/art/layers/particles';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

/** Relative to Sadr, with the swan's neck along +y. */
const STARS = {
  deneb: [0, -92, 8.5],
  sadr: [0, 0, 6],
  eta: [4, 108, 3.5],
  albireo: [0, 216, 4.5],
  aljanah: [-108, 6, 5],
  zeta: [-196, -34, 4],
  fawaris: [116, -2, 5],
  iota: [180, -66, 3.5],
  kappa: [210, -76, 3],
} satisfies Record<string, Circle>;

const FIGURE_TRANSFORM: Transform = { x: 272, y: 280, rotationDeg: -24, scale: 0.98 };

const SWAN =
  'M0-138L14-116 26-120Q26-84 34-58Q52-76 64-60Q82-84 96-66Q120-96 132-78Q166-116 170-94Q206-122 234-116C216-50 170 10 116 30Q70 24 34 36' +
  'Q14 64 12 110L11 190Q22 212 10 230L0 260-10 230Q-20 212-9 190L-8 110Q-14 64-34 36Q-70 24-112 36C-170 22-216-30-236-92Q-206-102-172-80' +
  'Q-166-102-132-70Q-120-90-96-62Q-82-82-64-60Q-52-76-34-58Q-26-84-26-120L-14-116Z';
const FEATHER_LINES =
  'M64-60L54-10M96-66L78-10M132-78L104-20M170-94L132-32M-64-60L-54-10M-96-62L-78-8M-132-70L-106-14M-172-80L-134-20M34-58Q42-10 34 36M-34-58Q-42-10-34 36M-10 230Q0 222 10 230';

function drawMilkyWayBand(): Layer {
  return transformLayer(FIGURE_TRANSFORM, [
    drawGlow({ x: 0, y: 0, radius: 170, radiusY: 480, color: '#2DD4BF', opacity: 0.55 }),
    drawGlow({ x: 20, y: 150, radius: 80, radiusY: 300, color: '#F0ABFC', opacity: 0.45 }),
    drawDots({
      seed: 4,
      count: 190,
      bounds: [-80, -330, 160, 660],
      maxRadius: 1.3,
      color: '#E6FFFAB3',
    }),
  ]);
}

export default function drawCygnus(): CardArt {
  const pattern = drawConstellationStars(STARS, [
    ['deneb', 'sadr', 'eta', 'albireo'],
    ['zeta', 'aljanah', 'sadr', 'fawaris', 'iota', 'kappa'],
  ]);
  const lake = [
    drawHills({ seed: 9, y: 552, height: 44, fill: '#0A3440' }),
    fillRect(0, 552, 500, 148, createGradient(['#3FA89A', '#06222E'])),
    drawWaterHighlights({ seed: 6, x: 360, y: 560, width: 120, height: 60, color: '#CFFAF099' }),
  ];
  const cattails = [
    drawGrassBlades({ seed: 5, count: 26, bounds: [-10, 660, 150, 40], height: 220 }, '#03161E'),
    strokePath('M44 660L36 440M84 660L96 470', '#03161E', 3),
    strokePath('M38 496l-1-38M93 524l2-36', '#03161E', 12),
  ];
  const fireflies = fillPath(
    traceCircles([
      [130, 500, 3],
      [70, 456, 2.5],
      [180, 534, 3],
      [446, 500, 2.5],
      [214, 492, 2],
    ]),
    '#F7FF9E',
    { stroke: '#E4F75A4D', strokeWidth: 10 },
  );
  return {
    background: [
      drawSky('#03141F', '#07384A', '#1C8478'),
      drawMilkyWayBand(),
      drawStars({ seed: 63, count: 80 }),
    ],
    subject: transformLayer(FIGURE_TRANSFORM, [
      drawConstellationFigure(SWAN, FEATHER_LINES, '#D5FFF6'),
      pattern,
    ]),
    foreground: [lake, cattails, fireflies],
    silhouette: transformLayer(FIGURE_TRANSFORM, fillPath(SWAN, '#FFFFFF')),
  };
}
