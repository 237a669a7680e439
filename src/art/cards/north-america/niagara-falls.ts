import {
  createGradient,
  createRandomGenerator,
  fillPath,
  fillRect,
  setAlpha,
  strokePath,
  traceArc,
  traceRect,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { getBezierPoint } from '@/art/layers/bezierCurves';
import { drawBillows, traceBillows } from '@/art/layers/billows';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const BRINK: Point[] = [
  [-10, 290],
  [60, 170],
  [400, 160],
  [510, 270],
];
const CURTAIN = 'M-10 290C60 170 400 160 510 270V520Q250 380-10 540Z';

function traceCascades(seed: number, count: number, maxDrop: number): string {
  const getRandom = createRandomGenerator(seed);
  return traceRepeated(count, (index) => {
    const [x, y] = getBezierPoint(BRINK, (index + getRandom()) / count);
    return traceLeaf([x, y + getRandom(0, maxDrop)], getRandom(110, 240), 90 + (x - 250) * 0.02, 8);
  });
}

function drawFalls(): Layer {
  const rapids = traceScattered(
    { seed: 2, count: 50, bounds: [-20, 166, 520, 100] },
    (x, y) => `M${x} ${y}q14-4 30 0`,
  );
  return [
    fillRect(0, 160, 500, 150, createGradient(['#A8DCDC', '#128A94'])),
    strokePath(rapids, '#FFFFFFAA', 2),
    fillPath(CURTAIN, createGradient(['#14B8A0', [0.3, '#3A9CB4'], [0.7, '#CFEAF5']])),
    fillPath(traceCascades(3, 36, 10), '#0A5C7C66'),
    fillPath(traceCascades(7, 64, 60), '#FFFFFFCC'),
    strokePath('M-10 290C60 170 400 160 510 270', '#CFFFF0', 4),
  ];
}

function drawMistRainbow(): Layer {
  return ['#F43F5E', '#FB923C', '#FDE047', '#4ADE80', '#38BDF8', '#8B5CF6'].map((color, index) =>
    strokePath(
      traceArc([290, 500], 236 - index * 7, 184, 356),
      createGradient([setAlpha(color, 0.7), [0.85, setAlpha(color, 0)]]),
      7.4,
    ),
  );
}

function drawTourBoat(): Layer {
  const hull = 'M-104-22H70L112-36Q102 0 80 12H-94Z';
  const decks = `${traceRect(-92, -58, 156, 8) + traceRect(-98, -30, 176, 10)}M18-58V-88H54L64-58Z`;
  const poncho = 'q0-13 4-15a5 5 0 1 1 6 0q4 2 4 15Z';
  const passengers =
    traceMarkGrid({ origin: [-88, -58], step: [15, 0], columnCount: 7 }, poncho) +
    traceMarkGrid({ origin: [-88, -27], step: [17, 0], columnCount: 10 }, poncho);
  const rails = `M-92-67H18M36-88V-114${traceMarkGrid({ origin: [-92, -67], step: [30, 0], columnCount: 6 }, 'v40')}`;
  return transformLayer({ x: 226, y: 540, rotationDeg: -4, scale: 1.14 }, [
    fillPath(passengers, '#1673E6'),
    strokePath(rails, '#23406A', 2),
    fillPath(decks, '#FFFFFF', { stroke: '#23406A', strokeWidth: 1.5 }),
    fillPath(hull, createGradient(['#24508A', '#0E2444'])),
    fillPath('M24-82H50L54-70H24Z', '#23406A'),
    fillPath('M36-114L12-108L36-100ZM-102-15H74L107-26L104-19L75-9H-100Z', '#EF4444'),
  ]);
}

export default function drawNiagaraFalls(): CardArt {
  return {
    background: [
      drawSky([0, '#3C94DC'], [0.22, '#E6F4F0']),
      drawBillows({ seed: 2, from: [0, 158], to: [500, 158], radius: 17 }, '#E8A83C', '#3F7A54'),
      drawFalls(),
      fillRect(0, 450, 500, 250, createGradient(['#8FD8D8', [0.3, '#128094'], '#08304E'])),
      drawGlow({ x: 250, y: 360, radius: 130, radiusY: 270, color: '#FFFFFF', opacity: 0.85 }),
      fillPath(
        traceBillows(
          4,
          [-10, 490, 50],
          [130, 430, 38],
          [260, 410, 34],
          [390, 430, 38],
          [510, 476, 50],
        ),
        createGradient(['#FFFFFF', [0.5, '#E0F2FA'], '#BFE6F000']),
      ),
      drawMistRainbow(),
      drawDistantBirds(
        [
          [120, 110, 16],
          [164, 90, 10],
          [400, 104, 12],
        ],
        '#FFFFFF',
      ),
    ],
    subject: drawTourBoat(),
    foreground: fillPath(
      traceBillows(3, [40, 570, 3], [130, 564, 8], [320, 550, 7], [350, 534, 10]),
      '#F0FCFF',
    ),
    silhouette: [
      drawTourBoat(),
      transformLayer({ x: 50, y: -20, scale: 0.8 }, fillPath(traceCascades(7, 64, 10), '#000000')),
    ],
  };
}
