import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillPath,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawSnowCrystals, traceDendrite } from '@/art/layers/iceCrystals';
import { drawDots } from '@/art/layers/particles';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const BUBBLE_CENTER: Point = [250, 330];
const BUBBLE_RADIUS = 184;

function drawFrostFerns(): Layer {
  const ferns = [
    [30, 110],
    [56, 150],
    [80, 120],
    [102, 170],
    [128, 130],
    [154, 120],
    [184, 70],
    [2, 70],
  ]
    .map(([angleDeg, length]) =>
      traceDendrite(
        getPolarPoint(BUBBLE_CENTER, BUBBLE_RADIUS, angleDeg),
        length,
        angleDeg + 188,
        8,
      ),
    )
    .join('');
  return clipLayer(traceCircle(...BUBBLE_CENTER, BUBBLE_RADIUS), [
    strokePath(ferns, '#CDEBFF33', 10),
    strokePath(ferns, '#F0FAFF', 2),
    drawSnowCrystals(
      [
        [188, 240, 58],
        [326, 246, 42],
        [262, 180, 20],
      ],
      3,
    ),
  ]);
}

function drawBubble(): Layer {
  const outline = traceCircle(...BUBBLE_CENTER, BUBBLE_RADIUS);
  return [
    fillPath(
      outline,
      createRadialGradient([
        [0, '#7FD6FF11'],
        [0.7, '#7FC4FF44'],
        [0.92, '#C9B8FF99'],
        [1, '#F0FAFFDD'],
      ]),
    ),
    drawGlow({ x: 300, y: 420, radius: 130, color: '#FFB86B', opacity: 0.7 }),
    drawFrostFerns(),
    strokePath(outline, createGradient(['#8FF0FF', '#F5B8FF', '#FFE3A0'], [0, 0], [1, 1]), 5),
    strokePath(traceArc(BUBBLE_CENTER, 166, 204, 244), '#FFFFFF88', 8),
  ];
}

export default function drawDeepFreeze(): CardArt {
  const snowbank = 'M0 540Q100 500 250 502T500 530V700H0Z';
  return {
    background: [
      drawSky('#070F38', [0.4, '#182F85'], [0.62, '#5A4AA8'], [0.76, '#F29A8A']),
      drawStars({ seed: 5, count: 50, bounds: [0, 0, 500, 260] }),
      drawPines({
        seed: 6,
        fromX: -20,
        toX: 520,
        y: 560,
        height: 170,
        count: 11,
        fill: '#2A2C7A88',
      }),
      drawDots({
        seed: 3,
        count: 20,
        bounds: [0, 80, 500, 440],
        maxRadius: 18,
        color: '#BBD9FF1A',
      }),
    ],
    subject: drawBubble(),
    foreground: [
      fillPath(snowbank, createGradient(['#E3ECFF', '#5566C2', '#222C75'])),
      drawGlow({ x: 256, y: 524, radius: 170, radiusY: 26, color: '#FFE3B8', opacity: 0.9 }),
      drawDots({ seed: 8, count: 90, bounds: [0, 520, 500, 90], maxRadius: 2.2 }),
      drawSparkles([
        [384, 204, 28],
        [70, 520, 12],
        [440, 540, 14],
        [60, 150, 10],
      ]),
    ],
  };
}
