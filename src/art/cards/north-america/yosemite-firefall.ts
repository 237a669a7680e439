import {
  clipLayer,
  createGradient,
  createRandomGenerator,
  fillPath,
  fillRect,
  strokePath,
  traceRepeated,
  traceScattered,
  type Layer,
  type Point,
} from '@/art/drawing';
import { getBezierOffsetPoint, traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawDots } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';
import { drawPines, tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const CLIFF =
  'M70 700L96 420L88 330L112 220L134 168L200 138L262 134L286 144L312 118L400 92L510 76V700Z';
const FALL_CURVE: Point[] = [
  [286, 144],
  [268, 240],
  [300, 360],
  [258, 520],
];

function drawCliff(): Layer {
  const buttresses =
    'M134 168L176 200L160 330L186 420L150 620H70L96 420L88 330L112 220ZM400 92L372 210L396 300L366 420L390 620H510V76Z';
  const streaks = traceScattered(
    { seed: 4, count: 56, bounds: [100, 100, 400, 400] },
    (x, y, getRandom) => traceLeaf([x, y], getRandom(60, 170), getRandom(90, 96), 5),
  );
  const snowLedges =
    'M130 174L200 136L262 132L250 146L204 150L170 168ZM312 116L400 90L510 74V96L410 104L380 116L350 114ZM400 300l60-14-20 16ZM104 332l48-6-30 16Z';
  return [
    fillPath(CLIFF, createGradient(['#4A4470', '#1E1C40'])),
    clipLayer(CLIFF, [
      drawGlow({ x: 280, y: 290, radius: 170, radiusY: 380, color: '#F0401A', opacity: 1 }),
      drawGlow({ x: 282, y: 290, radius: 70, radiusY: 260, color: '#FFA030', opacity: 0.9 }),
      fillPath(buttresses, '#1A183C88'),
      fillPath(streaks, '#1A102E44'),
    ]),
    strokePath('M176 200L160 330L186 420M384 160L372 210L396 300L366 420', '#FF8A4A66', 2.5),
    fillPath(snowLedges, '#C8C4EC'),
  ];
}

function drawFall(): Layer {
  const getRandom = createRandomGenerator(3);
  const traceStrands = (spread: number): string =>
    traceRepeated(40, (index) => {
      const fraction = index / 46;
      const offset = getRandom(-1, 1);
      return traceLeaf(
        getBezierOffsetPoint(FALL_CURVE, fraction, offset * spread * (fraction + 0.1)),
        getRandom(40, 90),
        93 + offset * 7,
        4.5,
      );
    });
  return [
    fillPath(
      traceTaperedCurve(FALL_CURVE, 14, 70),
      createGradient(['#FFE070', '#FF9420', '#E8381A']),
    ),
    fillPath(traceStrands(64), createGradient(['#FFC040', '#FF5A1E'])),
    fillPath(traceStrands(26), createGradient(['#FFFFFF', '#FFEE90', '#FFB030'])),
  ];
}

export default function drawYosemiteFirefall(): CardArt {
  const framingPines = drawRimLitShape({
    pathData: tracePine(60, 640, 330) + tracePine(444, 650, 300),
    fill: '#0C1028',
    rimColor: '#8A88C4',
    shadowOffset: [0, 9],
  });
  return {
    background: [
      drawSky('#1C2660', '#7A5CA0', '#F5A08A', '#F5A08A'),
      drawStars({ seed: 6, count: 30, bounds: [0, 0, 400, 140] }),
      drawRidge({ seed: 2, y: 420, height: 70, fill: '#6A5490' }),
      drawCliff(),
    ],
    subject: drawFall(),
    foreground: [
      drawGlow({ x: 290, y: 140, radius: 70, radiusY: 44, color: '#FFC060', opacity: 0.9 }),
      drawGlow({ x: 256, y: 510, radius: 170, radiusY: 90, color: '#FF7A3A', opacity: 0.95 }),
      drawDots({
        seed: 8,
        count: 60,
        bounds: [216, 260, 124, 250],
        color: '#FFD27ACC',
        maxRadius: 1.9,
      }),
      drawPines({ seed: 5, fromX: 0, toX: 500, y: 590, height: 120, count: 17, fill: '#22162F' }),
      fillRect(0, 572, 500, 128, '#22162F'),
      framingPines,
    ],
    silhouette: [
      drawFall(),
      fillPath(tracePine(130, 560, 240) + tracePine(390, 560, 200), '#000000'),
    ],
  };
}
