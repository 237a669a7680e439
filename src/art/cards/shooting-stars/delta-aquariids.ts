import {
  createGradient,
  createRandomGenerator,
  fillPath,
  fillRect,
  formatPoint,
  strokePath,
  traceCurve,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { getBezierPoint } from '@/art/layers/bezierCurves';
import { drawBillows } from '@/art/layers/billows';
import { drawFaintMeteors, drawMeteors } from '@/art/layers/meteorShower';
import { drawDots } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawRippleRings } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const RADIANT: Point = [250, 50];
const FLUKE =
  'M196 540Q226 470 224 412Q204 384 150 376Q76 356 56 276Q96 304 160 298Q226 296 252 334Q272 290 338 282Q404 280 440 244Q430 330 358 360Q300 376 284 408Q284 480 312 540Z';
const FLUKE_PATCHES =
  'M84 312Q130 326 172 318Q214 322 228 356Q130 368 84 312ZM414 284Q376 306 332 304Q290 314 276 350Q376 344 414 284Z';
const TRAILING_EDGES: Point[][] = [
  [
    [66, 310],
    [100, 380],
    [206, 392],
  ],
  [
    [432, 286],
    [400, 362],
    [304, 388],
  ],
];

function drawRunoff(): Layer {
  const getRandom = createRandomGenerator(3);
  const streams = TRAILING_EDGES.map((edge) =>
    traceRepeated(
      13,
      (index) =>
        `M${formatPoint(getBezierPoint(edge, index / 12))}v${Math.round(getRandom(50, 160))}`,
    ),
  );
  return strokePath(streams.join(''), createGradient(['#C7FBFF', '#5EE6F533']), 2.4, {
    dashPattern: [34, 8, 10, 9, 1, 9, 1, 12],
  });
}

export default function drawDeltaAquariids(): CardArt {
  return {
    background: [
      drawSky('#03121F', [0.4, '#0A3F5C'], [0.68, '#2FA3B0']),
      drawStars({ seed: 206 }),
      drawFaintMeteors({
        radiant: RADIANT,
        seed: 4,
        count: 26,
        bounds: [0, 90, 500, 260],
        color: '#CFFAFEAA',
      }),
      drawMeteors({
        radiant: RADIANT,
        heads: [
          [76, 214, 4],
          [210, 250, 4],
          [350, 226, 5],
          [450, 146, 3],
        ],
        colors: ['#A5F3FC'],
      }),
      fillRect(0, 474, 500, 226, createGradient(['#0F5C7A', '#03142B'])),
      drawGlow({ x: 254, y: 530, radius: 260, radiusY: 70, color: '#3DF5F0', opacity: 0.9 }),
      drawRippleRings([[254, 538, 190]], '#A5F3FC99'),
      drawRunoff(),
    ],
    subject: drawRimLitShape({
      pathData: FLUKE,
      fill: createGradient(['#1F3F6B', '#08142E']),
      rimColor: '#B8F5FF',
      shadowOffset: [0, 5],
      markings: [
        fillPath(FLUKE_PATCHES, createGradient(['#D6EEF5', '#5C94B8'])),
        drawDots({ seed: 2, count: 50, bounds: [80, 296, 340, 70], color: '#1A3560' }),
        strokePath(traceCurve([252, 346], [252, 440], [262, 530]), '#3F6B9E80', 4),
      ],
    }),
    foreground: [
      drawBillows({ seed: 2, from: [176, 540], to: [334, 540], radius: 15 }, '#F0FFFF', '#3DD6E0'),
      drawDots({ seed: 6, count: 50, bounds: [140, 490, 230, 60], color: '#C7FBFF', maxRadius: 3 }),
      drawHills({
        seed: 4,
        y: 600,
        height: 44,
        peakCount: 4,
        fill: createGradient(['#0B4F70', '#03142B']),
      }),
    ],
  };
}
