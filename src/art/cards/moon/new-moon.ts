import {
  createGradient,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircle,
  traceCircles,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawMoon } from '@/art/layers/moon';
import { drawMilkyWayBand } from '@/art/layers/nightSky';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

/** The owl's paths have x = 0 on its axis and y = 0 between its eyes. */
const OWL =
  'M0-56Q30-58 46-50L82-84Q84-54 72-32Q86 4 70 40Q104 110 56 186L34 250L0 262L-34 250L-56 186Q-104 110-70 40Q-86 4-72-32Q-84-54-82-84L-46-50Q-30-58 0-56Z';
const WINGS = 'M70 40Q28 100 54 190L100 150V60ZM-70 40Q-28 100-54 190Q-96 110-70 40Z';
const BROWS = 'M0 2Q-14-34-76-74Q-40-14 0 2ZM0 2Q14-34 76-74Q40-14 0 2Z';
const BEAK = 'M0 6Q14 16 0 42Q-14 16 0 6Z';
const TALONS = 'M-32 182v16M-22 182v19M-12 182v16M12 182v16M22 182v19M32 182v16';
const BOUGH: Point[] = [
  [520, 540],
  [360, 460],
  [220, 560],
  [50, 452],
];
const TWIG: Point[] = [
  [170, 500],
  [130, 470],
  [128, 412],
];

function traceEyes(radius: number, offset = 0): string {
  return traceCircles([
    [offset - 32, offset, radius],
    [offset + 32, offset, radius],
  ]);
}

function drawOwl(): Layer {
  const breastFeathers = traceRepeated(
    15,
    (index) =>
      `M${(index % 3) * 22 - 34 + (Math.floor(index / 3) % 2) * 10} ${66 + Math.floor(index / 3) * 21}q7 12 14 0`,
  );
  return transformLayer({ x: 310, y: 312 }, [
    drawRimLitShape({
      pathData: OWL,
      fill: createGradient(['#4B4380', '#1D1940']),
      rimColor: '#A9A8F0',
      shadowOffset: [3, 3],
      markings: [
        fillEllipse(0, 116, 58, 74, createGradient(['#8A7FB8', '#3E376E'])),
        fillPath(WINGS, '#262052'),
      ],
    }),
    strokePath(breastFeathers, '#262052', 2.5),
    fillPath(traceEyes(38), createGradient(['#6B62A3', '#B1A7D6'])),
    fillPath(traceEyes(20), createGradient(['#F58A1F', '#FFE168']), {
      stroke: '#14102E',
      strokeWidth: 4,
    }),
    fillPath(traceEyes(11.5) + BEAK, '#0B0820'),
    fillPath(traceEyes(3.5, -5), '#FFFFFF'),
    fillPath(BROWS, '#D4CCF0'),
    strokePath(TALONS, '#D9A55B', 6),
  ]);
}

function drawUnlitMoon(): Layer {
  return [
    drawMoon({
      x: 134,
      y: 172,
      radius: 70,
      highlightColor: '#16153A',
      limbColor: '#0A0A24',
      mariaColor: '#000008',
    }),
    strokePath(traceCircle(134, 172, 76), '#C7D2FE', 3, { dashPattern: [0.1, 10.5] }),
  ];
}

export default function drawNewMoon(): CardArt {
  const leaves = [-150, -100, -40].map(
    (angleDeg) => traceLeaf([128, 420], 38, angleDeg) + traceLeaf([58, 458], 38, angleDeg - 60),
  );
  return {
    background: [
      drawSky('#03030F', '#0F0E33', '#27246B'),
      drawMilkyWayBand({
        seed: 3,
        x: 290,
        y: 250,
        rotationDeg: -52,
        color: '#5B54D6',
        coreColor: '#D9CCFF',
      }),
      drawStars({ seed: 1, count: 140 }),
      drawSparkles([
        [420, 120, 12],
        [60, 320, 9],
        [450, 390, 8],
        [262, 110, 7],
      ]),
      drawUnlitMoon(),
      drawPines({ seed: 2, fromX: -20, toX: 520, y: 715, height: 170, count: 9, fill: '#090821' }),
    ],
    subject: [
      fillPath(leaves.join(''), '#35508A'),
      drawRimLitShape({
        pathData: traceTaperedCurve(BOUGH, 48, 6) + traceTaperedCurve(TWIG, 12, 3),
        fill: '#120F2B',
        rimColor: '#7C78CC',
        shadowOffset: [0, 4],
      }),
      drawOwl(),
    ],
  };
}
