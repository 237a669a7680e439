import {
  createGradient,
  createRadialGradient,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceEllipse,
  traceLine,
  tracePolygon,
  traceRepeated,
  transformLayer,
  type Circle,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { drawGlowingMoon } from '@/art/layers/moon';
import { traceBlossoms, traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const BERRY = 'M0-62C40-84 84-56 76-4C70 40 30 88 0 94C-30 88-70 40-76-4C-84-56-40-84 0-62Z';
const STALKS =
  'M-10 130Q150 60 176 250M60 110Q300 40 388 176M200 88Q270 100 276 150M420 30Q414 10 430-10M70 116Q50 160 58 214';
const BLOSSOMS: Circle[] = [
  [276, 160, 36],
  [58, 214, 26],
];
const SEED_ROW_COUNTS = [5, 6, 5, 4, 3, 2];

function drawStrawberry(transform: Transform): Layer {
  const seeds = SEED_ROW_COUNTS.map((count, rowIndex) =>
    traceRepeated(count, (index) => {
      const x = (index - (count - 1) / 2) * 24;
      return traceEllipse(x, rowIndex * 21 - 30 - (x * x) / 500, 2.4, 4);
    }),
  );
  const sepals = [-8, 24, 62, 112, 154, 188].map((angleDeg) => traceLeaf([0, -70], 56, angleDeg));
  return transformLayer(transform, [
    drawRimLitShape({
      pathData: BERRY,
      fill: createRadialGradient(['#FF6257', [0.5, '#E11D3F'], '#7D0C35'], [0.7, 0.4], 0.75),
      rimColor: '#FFC48A',
      shadowOffset: [-4, -1],
    }),
    fillPath(seeds.join(''), '#FFE39A'),
    fillPath(sepals.join(''), createGradient(['#1E6B45', '#7CCB62'], [0, 0], [1, 1])),
  ]);
}

function drawTrifoliateLeaf(base: Point, length: number, angleDeg: number): Layer {
  const anglesDeg = [angleDeg - 62, angleDeg, angleDeg + 62];
  const leaflets = anglesDeg
    .map((leafletDeg) => traceLeaf(base, length, leafletDeg, length * 0.5))
    .join('');
  const midribs = anglesDeg.map((leafletDeg) =>
    traceLine(base, getPolarPoint(base, length * 0.85, leafletDeg)),
  );
  return [
    strokePath(leaflets, '#2C7D52', 8, { dashPattern: [0.1, 11] }),
    fillPath(leaflets, createGradient(['#164A3C', '#35915A'])),
    strokePath(midribs.join(''), '#9AD98199', 2),
  ];
}

export default function drawStrawberryMoon(): CardArt {
  const fieldRows = traceRepeated(9, (index) =>
    tracePolygon([130 + index * 50, 500], [-560 + index * 220, 700], [-680 + index * 220, 700]),
  );
  return {
    background: [
      drawSky('#1E1B4F', [0.35, '#5E3277'], [0.6, '#E36F6B'], [0.72, '#FFB871']),
      drawStars({ seed: 51, count: 40, bounds: [0, 0, 500, 300] }),
      drawGlowingMoon({
        x: 362,
        y: 412,
        radius: 92,
        glowColor: '#FFD08A',
        highlightColor: '#FFF3C9',
        limbColor: '#FFC477',
        mariaColor: '#D0834F',
      }),
      drawHills({ seed: 3, y: 505, height: 44, fill: '#8A3F66' }),
      fillRect(0, 500, 500, 200, createGradient(['#B8645E', '#3A1C36'])),
      fillPath(fieldRows, '#1B3D3A'),
      strokePath(STALKS, '#69B35B', 7),
      drawTrifoliateLeaf([50, 112], 108, 50),
      drawTrifoliateLeaf([420, 30], 100, 100),
      fillPath(traceBlossoms(BLOSSOMS), '#FFF4EC'),
      fillPath(traceBlossoms(BLOSSOMS, 9, 0.36), '#F7B928'),
    ],
    subject: [
      drawStrawberry({ x: 396, y: 216, scale: 0.62, rotationDeg: -12 }),
      drawStrawberry({ x: 166, y: 346, scale: 1.42, rotationDeg: 6 }),
    ],
  };
}
