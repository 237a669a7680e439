import {
  createGradient,
  fillPath,
  strokePath,
  traceCircles,
  traceLine,
  traceRepeated,
  transformLayer,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { getBezierOffsetPoint, traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawMeteors } from '@/art/layers/meteorShower';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const RADIANT: Point = [30, 70];
const FIREBALL: Circle = [394, 204, 20];
const IBEX =
  'M96 372Q130 350 190 356Q226 346 240 306L222 290L246 290Q262 278 280 290L316 318Q318 332 304 334L300 358L286 334L276 334' +
  'Q282 384 256 420L252 462L256 504H240L236 464L228 432Q180 442 146 424Q138 446 120 462L122 516H106L100 460Q108 440 94 414Q88 396 92 384L76 366Z';
const FAR_LEGS =
  'M246 412L286 430L280 470L268 468L270 442L232 436ZM130 420L164 424L146 464L156 512H140L128 462Z';
const HORN: Point[] = [
  [268, 292],
  [262, 190],
  [150, 190],
  [156, 286],
];
const CRAG = 'M0 560L70 516L262 500L290 530L280 570L350 700H0Z';
const CRAG_LIT_FACE = 'M70 516L262 500L290 530L280 570L350 700L236 580L246 528Z';

function drawIbex(): Layer {
  const hornRidges = traceRepeated(12, (index) =>
    traceLine(
      getBezierOffsetPoint(HORN, index / 14, -14),
      getBezierOffsetPoint(HORN, index / 14, 14),
    ),
  );
  const horn = traceTaperedCurve(HORN, 23, 3);
  const lighting = { rimColor: '#FFE28A', shadowOffset: [-3, 3] } as const;
  return [
    fillPath(FAR_LEGS, '#38241F'),
    transformLayer({ x: 14, y: 2 }, fillPath(traceTaperedCurve(HORN, 14, 3), '#4F3524')),
    drawRimLitShape({
      ...lighting,
      pathData: horn,
      fill: '#B88A4A',
      markings: strokePath(hornRidges, '#4F3524', 2.5),
    }),
    drawRimLitShape({
      ...lighting,
      pathData: IBEX,
      fill: createGradient(['#B07A3F', '#38241F'], [0.9, 0], [0.3, 0.9]),
    }),
    fillPath(
      traceCircles([
        [277, 305, 4],
        [311, 321, 3],
      ]),
      '#170F14',
    ),
  ];
}

export default function drawAlphaCapricornids(): CardArt {
  return {
    background: [
      drawSky('#0C1420', [0.45, '#26383F'], [0.8, '#8F8A4F']),
      drawStars({ seed: 205, count: 80 }),
      drawGlow({ x: FIREBALL[0], y: FIREBALL[1], radius: 320, color: '#FFB82E', opacity: 0.6 }),
      drawMeteors({
        radiant: RADIANT,
        heads: [[330, 208, 4], [350, 160, 3], FIREBALL],
        colors: ['#FFC933'],
        trailFraction: 0.85,
      }),
      drawSparkles(
        [
          [FIREBALL[0], FIREBALL[1], 62],
          [270, 128, 7],
          [300, 214, 6],
          [220, 112, 5],
        ],
        '#FFFBE0',
      ),
      drawRidge({
        seed: 12,
        y: 540,
        height: 130,
        fill: createGradient(['#E0C277', [0.35, '#5C6350']]),
      }),
      drawRidge({ seed: 5, y: 600, height: 100, fill: '#2F3F3D' }),
      fillPath(CRAG, '#161C24'),
      fillPath(CRAG_LIT_FACE, createGradient(['#C29A4F', [0.5, '#38382F']])),
    ],
    subject: drawIbex(),
  };
}
