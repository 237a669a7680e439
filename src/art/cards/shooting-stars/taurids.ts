import {
  createGradient,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircles,
  transformLayer,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawFogBand } from '@/art/layers/clouds';
import { drawConstellationStars } from '@/art/layers/constellations';
import { drawMeteors } from '@/art/layers/meteorShower';
import { drawDots } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { traceForkedBranch } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const RADIANT: Point = [340, 200];
const BODY =
  'M190 216Q250 128 320 160Q380 184 424 180Q462 196 452 250Q454 272 474 290L482 344 488 358H464L454 308Q418 296 402 274Q368 300 324 296' +
  'Q320 322 310 338L316 376 320 390H294L286 340Q280 320 282 302Q262 312 238 322L252 350 262 360 242 372 210 324Q208 304 226 286Q190 266 190 216Z';
const MUSCLE_CONTOURS = 'M310 214Q336 254 318 292M404 274Q380 240 396 212M262 190Q284 230 262 290';
const FAR_HIND_LEG = 'M366 276Q380 302 402 316L396 356 390 368H416L428 310 420 260Z';
const TAIL = 'M432 188Q474 170 452 128';
/** The head's paths have their origin between its eyes. */
const HEAD =
  'M0-46Q34-48 44-30Q70-40 84-20Q66-4 46-10Q44 26 28 48Q38 82 0 84Q-38 82-28 48Q-44 26-46-10Q-66-4-84-20Q-70-40-44-30Q-34-48 0-46Z';
const HYADES_AND_HORNS = {
  tianguan: [-62, -150, 4],
  aldebaran: [-24, 0, 6],
  primaHyadum: [0, 48, 3],
  ain: [24, 0, 4],
  elnath: [62, -150, 5],
} as const;
const PLEIADES: Circle[] = [
  [300, 190, 8],
  [284, 192, 6],
  [310, 200, 5],
  [322, 192, 6],
  [314, 178, 6],
  [324, 174, 4],
];

function drawBull(): Layer {
  const hide = {
    fill: createGradient(['#D1492E', '#6B1836']),
    rimColor: '#FFC27A',
    shadowOffset: [2, -3],
  } as const;
  const horns = [-1, 1].map((side) =>
    traceTaperedCurve(
      [
        [side * 26, -34],
        [side * 104, -60],
        [side * 62, -150],
      ],
      24,
      2,
    ),
  );
  return [
    fillPath(FAR_HIND_LEG, '#6B1836', { stroke: '#D9784A', strokeWidth: 1.5 }),
    strokePath(TAIL, '#D1492E', 6),
    fillPath(traceLeaf([454, 134], 38, -124), '#FFC27A'),
    drawRimLitShape({
      ...hide,
      pathData: BODY,
      markings: [
        drawDots({
          seed: 4,
          count: 90,
          bounds: [220, 150, 250, 230],
          color: '#FFD9A8B3',
          maxRadius: 1.8,
        }),
        strokePath(MUSCLE_CONTOURS, '#4A0F2A80', 3),
        drawGlow({ x: 206, y: 260, radius: 100, color: '#2B0A1F', opacity: 0.9 }),
      ],
    }),
    drawSparkles(PLEIADES, '#E0F2FE'),
    transformLayer({ x: 182, y: 244, rotationDeg: -26, scale: 0.92 }, [
      fillPath(horns.join(''), createGradient(['#FFF6DC', '#E8A85C'])),
      drawRimLitShape({
        ...hide,
        pathData: HEAD,
        markings: [
          fillEllipse(0, 70, 32, 20, '#F09A6B'),
          fillPath(
            traceCircles([
              [-13, 68, 5],
              [13, 68, 5],
            ]),
            '#4A0F2A',
          ),
        ],
      }),
      drawGlow({ x: -24, y: 0, radius: 44, color: '#FFC233', opacity: 1 }),
      drawConstellationStars(HYADES_AND_HORNS, [
        ['tianguan', 'aldebaran', 'primaHyadum', 'ain', 'elnath'],
      ]),
    ]),
  ];
}

export default function drawTaurids(): CardArt {
  return {
    background: [
      drawSky('#14081F', [0.5, '#3A1230'], [0.8, '#A3452E']),
      drawStars({ seed: 210 }),
      drawGlow({ x: 290, y: 250, radius: 280, color: '#F0602E', opacity: 0.4 }),
      drawMeteors({
        radiant: RADIANT,
        heads: [
          [150, 440, 4],
          [104, 420, 3],
          [88, 474, 16],
          [52, 310, 5],
        ],
        colors: ['#FF9A33'],
        trailFraction: 0.42,
      }),
      drawSparkles(
        [
          [190, 400, 7],
          [128, 372, 6],
          [176, 452, 5],
        ],
        '#FFE0A3',
      ),
      drawHills({ seed: 3, y: 560, height: 50, fill: '#5C1F2B' }),
      drawFogBand(566, 60, '#F0905C80'),
      drawHills({ seed: 6, y: 590, height: 36, peakCount: 2, fill: '#1F0A1A' }),
      [2, 4, 6].map((depth) =>
        strokePath(traceForkedBranch([410, 590], 48, -90, depth - 1), '#1F0A1A', 13 - depth * 1.9),
      ),
    ],
    subject: transformLayer({ x: 56, y: 10, scale: 0.88 }, drawBull()),
  };
}
