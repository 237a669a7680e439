import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceRect,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawFaintMeteors, drawMeteors } from '@/art/layers/meteorShower';
import { drawMirroredPair } from '@/art/layers/mirroring';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawSplashCrown } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const RADIANT: Point = [250, 96];

function drawFountain(): Layer {
  const stone = createGradient(['#3F7494', [0.4, '#DDF5F0'], '#4A7F9E'], [0, 0], [1, 0]);
  const stem =
    'M250 258Q272 280 258 300L262 330 258 372Q282 400 260 430L264 480Q292 510 274 540H226Q208 510 236 480L240 430Q218 400 242 372L238 330 242 300Q228 280 250 258Z';
  const bowls = 'M182 330H318Q306 366 250 368T182 330ZM128 428H372Q352 478 250 480T128 428Z';
  const fluting =
    'M170 440q10 20 30 30M214 440q4 20 14 34M286 440q-4 20-14 34M330 440q-10 20-30 30M250 440v34M216 340q4 14 14 22M284 340q-4 14-14 22M250 340v22';
  const rims =
    traceRect(176, 324, 148, 11, 5) +
    traceRect(120, 421, 260, 13, 6) +
    traceRect(52, 534, 396, 16, 8);
  const streams = 'M0 262C14 210 52 230 54 322M72 330Q98 336 102 420M128 428Q164 436 168 532';
  return [
    fillPath(stem, stone),
    fillPath(bowls, stone),
    strokePath(fluting, '#2F648566', 3),
    drawMirroredPair(250, [
      strokePath(streams, '#5FF0E633', 22),
      strokePath(streams, '#6FE6EB', 8),
      strokePath(streams, '#FFFFFF', 3, { dashPattern: [16, 14] }),
      drawSplashCrown({ x: 168, y: 536, scale: 0.55 }, '#DDFFFA'),
    ]),
    fillRect(
      64,
      546,
      372,
      44,
      createGradient(['#1F4A6B', [0.4, '#7FB8C2'], '#24547A'], [0, 0], [1, 0]),
    ),
    fillPath(rims, stone),
  ];
}

export default function drawDeltaAquariids(): CardArt {
  return {
    background: [
      drawSky('#03101F', [0.4, '#08405A'], [0.74, '#1F9A9E']),
      drawStars({ seed: 88, count: 90, bounds: [0, 0, 500, 440] }),
      drawFaintMeteors({
        seed: 6,
        count: 34,
        bounds: [10, 110, 480, 270],
        radiant: RADIANT,
        color: '#BFF8FF99',
      }),
      drawMeteors({
        radiant: RADIANT,
        heads: [
          [58, 226, 5],
          [112, 330, 5.5],
          [404, 310, 6],
          [452, 178, 4],
        ],
        colors: ['#8FF5EB', '#B8D9FF'],
      }),
      drawBillows({ seed: 4, from: [0, 510], to: [500, 510], radius: 44 }, '#14707A', '#0A3F54'),
      fillRect(0, 530, 500, 170, createGradient(['#0A3F54', '#04142B'])),
      drawGlow({ x: 250, y: 480, radius: 240, radiusY: 150, color: '#6FF5E6', opacity: 0.5 }),
    ],
    subject: drawFountain(),
    foreground: drawSparkles([
      [160, 380, 9],
      [340, 260, 8],
      [396, 480, 10],
      [110, 500, 7],
    ]),
  };
}
