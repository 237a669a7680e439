import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceCircles,
  traceRect,
  transformLayer,
  type Circle,
  type Layer,
} from '@/art/drawing';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawMoon, traceMoonPhase } from '@/art/layers/moon';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawHills, drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const MOON = { x: 296, y: 212, radius: 136 };
const TERMINATOR_CRATERS: Circle[] = [
  [306, 118, 8],
  [308, 196, 9],
  [311, 232, 13],
  [306, 262, 8],
  [316, 292, 11],
  [305, 322, 8],
  [340, 312, 6],
];

function drawHalfMoon(): Layer {
  const litFloors = TERMINATOR_CRATERS.map(([x, y, radius]): Circle => [
    x - radius * 0.3,
    y,
    radius * 0.68,
  ]);
  return [
    drawMoon({ ...MOON, phaseDeg: 90, mariaColor: '#6A78B8', shadowColor: '#2F4AA0' }),
    fillPath(traceCircles(TERMINATOR_CRATERS), '#5F6BA8'),
    fillPath(traceCircles(litFloors), '#E6E4EE'),
  ];
}

/** Coin-operated binoculars, seen from the side of the eyepieces. */
function drawTowerViewer(): Layer {
  const housing = 'M0-92C56-92 88-62 88-18C88 34 40 80 0 88C-40 80-88 34-88-18C-88-62-56-92 0-92Z';
  const yoke = 'M-102-10C-108 70-50 112 0 112S108 70 102-10';
  const column = 'M-15 108H15L20 200Q56 206 60 226H-60Q-56 206-20 200Z';
  const coinSlot = 'M-14 58h28';
  const chrome = createGradient(
    ['#6A7CB8', [0.3, '#B8C8EB'], [0.72, '#FFFFFF'], '#FFC79A'],
    [0, 0],
    [1, 0],
  );
  const lensImages = [-32, 32].map((x) =>
    transformLayer({ x: x - 3, y: -26 }, fillPath(traceMoonPhase(14, 90), '#FFF8E0')),
  );
  return transformLayer({ x: 162, y: 384 }, [
    fillPath(column, createGradient(['#0F4458', '#2FA3A0', '#FFD0A0'], [0, 0], [1, 0])),
    strokePath(yoke, createGradient(['#0F5468', '#35B5AB'], [0, 0], [1, 0]), 17),
    transformLayer({ rotationDeg: 5 }, [
      fillPath(traceRect(-116, -26, 232, 28, 10), '#E0A03D'),
      drawRimLitShape({
        pathData: housing,
        fill: chrome,
        rimColor: '#46548F',
        shadowOffset: [4, -7],
      }),
      fillPath(traceRect(-68, -60, 136, 68, 34), createGradient(['#E8483D', '#9A1C3C'])),
      fillPath(
        traceCircles([
          [-32, -26, 24],
          [32, -26, 24],
        ]),
        '#16225E',
        { stroke: '#FFE2A0', strokeWidth: 5 },
      ),
      lensImages,
      fillPath(traceCircle(0, 32, 12), '#E8483D', { stroke: '#46548F', strokeWidth: 3 }),
      strokePath(coinSlot, '#2A3268', 5),
    ]),
  ]);
}

export default function drawFirstQuarter(): CardArt {
  const railing =
    'M0 520H500M0 580H500' +
    traceMarkGrid({ origin: [14, 520], step: [34, 0], columnCount: 15 }, 'v80');
  return {
    background: [
      drawSky('#15267A', [0.4, '#3F66C9'], [0.6, '#C9A0D1'], [0.72, '#FFC794']),
      drawGlow({ x: 370, y: 212, radius: 220, color: '#DDE6FF', opacity: 0.4 }),
      drawGlow({ x: 520, y: 480, radius: 240, color: '#FFE2A0', opacity: 0.9 }),
      drawCloudStreaks(
        [
          [420, 384, 100],
          [60, 170, 90],
        ],
        '#FFD9D180',
      ),
      drawRidge({
        seed: 4,
        y: 500,
        height: 90,
        fill: createGradient(['#FFD9CC', [0.25, '#8F84C9']]),
      }),
      drawHills({ seed: 3, y: 560, height: 70, fill: '#54549E' }),
      strokePath(railing, '#232658', 6),
      fillRect(0, 596, 500, 104, createGradient(['#5A4678', '#1C1840'])),
    ],
    subject: [drawHalfMoon(), drawTowerViewer()],
  };
}
