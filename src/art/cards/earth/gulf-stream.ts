import {
  createAbsoluteGradient,
  createGradient,
  createRadialGradient,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircles,
  traceCurve,
  traceEllipse,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import {
  projectPoint,
  traceGraticule,
  traceLand,
  type GeoPoint,
  type GlobeView,
} from '@/art/layers/globe';
import { traceArrowTip } from '@/art/layers/scaleMarks';
import { drawGlow, drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const VIEW: GlobeView = { x: 250, y: 330, radius: 410, center: [-42, 40] };
const MAIN_CURRENT: GeoPoint[] = [
  [-86, 24],
  [-79, 24],
  [-78, 31],
  [-70, 37],
  [-58, 38],
  [-48, 40],
  [-42, 48],
  [-28, 49],
  [-16, 57],
  [-2, 63],
  [10, 69],
];
const SOUTHERN_BRANCH: GeoPoint[] = [
  [-52, 39],
  [-40, 44],
  [-24, 43],
  [-19, 36],
  [-22, 28],
];

function traceCurrent(route: GeoPoint[]): string {
  return traceCurve(...route.map((point) => projectPoint(VIEW, point)));
}

function drawCurrent(): Layer {
  const route = traceCurrent(MAIN_CURRENT);
  const warmth = createGradient(['#FF3D4F', '#FF8A2E', '#FFDD6B'], [0, 0], [1, 0]);
  const tips =
    traceArrowTip(projectPoint(VIEW, [10, 69]), 30, -78) +
    traceArrowTip(projectPoint(VIEW, [-22, 28]), 16, 92);
  return [
    strokePath(route, '#FF9A5C24', 64),
    strokePath(route, '#FF9A5C40', 44),
    strokePath(traceCurrent(SOUTHERN_BRANCH), '#FFB84D', 10),
    strokePath(route, warmth, 26),
    fillPath(tips, '#FFD866'),
    strokePath(route, '#FFF6D9', 3, { dashPattern: [24, 18] }),
  ];
}

function drawTurtle(): Layer {
  const flippers =
    'M22-26C40-76-4-104-44-100C-14-80-6-60-6-30ZM22 26C50 70 14 104-28 106C-2 84-2 60-6 30ZM-40-20Q-60-50-84-36Q-70-16-50-8ZM-40 20Q-60 50-84 36Q-70 16-50 8Z';
  const scutes =
    'M-40 0l10-15h18l10 15-10 15h-18ZM-2 0l10-15h16l10 15-10 15H8ZM-30-15l-8-16M-12-15l4-26M24-15l6-16M-30 15l-8 16M-12 15l4 26M24 15l6 16';
  return transformLayer({ x: 258, y: 456, rotationDeg: -42, scale: 0.92 }, [
    fillPath(flippers, createGradient(['#B5EBB0', '#4FB08A'])),
    fillEllipse(64, 0, 26, 18, '#A5E3A8'),
    fillEllipse(-6, 0, 56, 43, createRadialGradient(['#F0B04D', '#8A4424'], [0.6, 0.35], 0.7)),
    strokePath(scutes + traceEllipse(-6, 0, 54, 41), '#FFE9B0', 2.4),
    fillPath(
      traceCircles([
        [73, -11, 3],
        [73, 11, 3],
      ]),
      '#12303A',
    ),
  ]);
}

export default function drawGulfStream(): CardArt {
  const land = fillPath(
    traceLand(VIEW),
    createAbsoluteGradient(
      ['#F2FAFF', '#7FD09A', '#4FAE78', '#E3C47A', '#2F8A5E'],
      [0, 90],
      [0, 620],
    ),
  );
  const eddies = strokePath(
    'M150 386a13 13 0 1 1 16 10a7 7 0 1 1 2-12M264 236a12 12 0 1 1 15 9a6 6 0 1 1 2-11',
    '#FFC48A99',
    3,
  );

  return {
    background: [
      drawSky('#12306E', '#0F5AA5', '#0E8FB0'),
      drawGlow({ x: 240, y: 360, radius: 280, color: '#4FD8F0', opacity: 0.4 }),
      strokePath(traceGraticule(VIEW), '#FFFFFF24', 1.2),
      land,
    ],
    subject: [drawCurrent(), drawTurtle()],
    foreground: eddies,
  };
}
