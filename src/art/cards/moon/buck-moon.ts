import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawMirroredPair } from '@/art/layers/mirroring';
import { drawGlowingMoon } from '@/art/layers/moon';
import { drawDots } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const NECK = 'M204 400Q196 480 160 540Q130 600 128 700H372Q370 600 340 540Q304 480 296 400Z';
const THROAT_PATCH = 'M214 470H286Q290 520 272 548l-6-14-16 44-16-44-6 14Q210 520 214 470Z';
const HEAD =
  'M250 326Q292 324 302 362Q312 400 290 436Q280 460 278 482Q250 510 222 482Q220 460 210 436Q188 400 198 362Q208 324 250 326Z';
const NOSE_BRIDGE = 'M250 340Q280 344 268 400L264 462H236L232 400Q220 344 250 340Z';
const NOSE = 'M233 462Q250 454 267 462Q268 478 250 484Q232 478 233 462Z';

/** The paired features are drawn for the right side, with x = 0 on the axis of the head. */
const EAR = 'M42 356Q66 312 126 318Q112 372 50 376Z';
const INNER_EAR = 'M58 360Q76 330 112 328Q98 360 58 360Z';
const EYE = 'M26 398Q30 380 48 382Q46 400 26 398Z';
const ANTLER_BEAM: Point[] = [
  [24, 338],
  [60, 270],
  [220, 270],
  [138, 96],
];
const ANTLER_TINES: Point[][] = [
  [
    [44, 314],
    [22, 296],
    [26, 262],
  ],
  [
    [104, 276],
    [78, 250],
    [86, 208],
  ],
  [
    [136, 250],
    [190, 244],
    [208, 196],
  ],
  [
    [156, 200],
    [116, 176],
    [108, 138],
  ],
  [
    [158, 176],
    [192, 152],
    [190, 108],
  ],
];

function drawBuckHead(): Layer {
  const antler =
    traceTaperedCurve(ANTLER_BEAM, 21, 4) +
    ANTLER_TINES.map((tine) => traceTaperedCurve(tine, 14, 3)).join('');
  return [
    drawMirroredPair(250, [
      drawRimLitShape({
        pathData: antler,
        fill: createGradient(['#8A5A38', '#3E2318']),
        rimColor: '#FFE2A3',
        shadowOffset: [3, 1],
      }),
      fillPath(EAR, '#8A4B2A', { stroke: '#F5C98A', strokeWidth: 2 }),
      fillPath(INNER_EAR, '#E3AE8C'),
    ]),
    drawRimLitShape({
      pathData: HEAD,
      fill: createGradient(['#B46A38', '#84462A']),
      rimColor: '#FFE2A3',
      shadowOffset: [0, 4],
      markings: [fillPath(NOSE_BRIDGE, '#5A2E1F80'), fillEllipse(250, 482, 36, 30, '#EBD6BA')],
    }),
    fillPath(NOSE, '#1D1114'),
    drawMirroredPair(250, [
      fillPath(EYE, '#1D1114', { stroke: '#EBD6BA', strokeWidth: 2 }),
      fillCircle(39, 388, 2.2, '#FFFFFF'),
    ]),
  ];
}

export default function drawBuckMoon(): CardArt {
  return {
    background: [
      drawSky('#10231F', [0.4, '#3D5F38'], [0.75, '#C2C56A']),
      drawStars({ seed: 61, count: 40, bounds: [0, 0, 500, 260] }),
      drawGlowingMoon({
        x: 250,
        y: 186,
        radius: 96,
        glowColor: '#FCEFA1',
        limbColor: '#F7DF9A',
        mariaColor: '#B39B5C',
      }),
      drawPines({ seed: 5, fromX: -20, toX: 520, y: 570, height: 220, count: 11, fill: '#5F8449' }),
      drawGlow({ x: 250, y: 560, radius: 420, radiusY: 90, color: '#EEF0B0', opacity: 0.9 }),
      drawPines({ seed: 9, fromX: -50, toX: 550, y: 730, height: 340, count: 7, fill: '#1C3D2C' }),
      fillPath(NECK, createGradient(['#5A2E1F', '#7A4226', '#2E1914']), {
        stroke: '#E8C483',
        strokeWidth: 2.5,
      }),
      fillPath(THROAT_PATCH, createGradient(['#7D5E4A', '#D9C2A3'])),
    ],
    subject: drawBuckHead(),
    foreground: [20, 370].map((x) =>
      drawDots({
        seed: x,
        count: 10,
        bounds: [x, 400, 110, 180],
        color: '#F6FF9E',
        maxRadius: 3.2,
      }),
    ),
  };
}
