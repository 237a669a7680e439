import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircle,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawMoon } from '@/art/layers/moon';
import { drawPerson } from '@/art/layers/person';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars, traceRays } from '@/art/layers/sky';
import { drawHills, drawRidge } from '@/art/layers/terrain';
import { tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

/** The +x axis of this frame points at the Sun, below the horizon. */
const BOW_FRAME: Transform = { x: 208, y: 248, rotationDeg: 52 };
const MOON_RADIUS = 150;

function drawBowAndArrow(): Layer {
  const bowstring = traceLine([0, -MOON_RADIUS], [-120, 0], [0, MOON_RADIUS]);
  const arrowhead = 'M252 0L196 24 208 0 196-24Z';
  const fletching = 'M-62 0L-88 22H-150L-126 0-150-22H-88Z';
  const barbs = traceRepeated(3, (index) => `M${index * 16 - 130}-21l22 21-22 21`);
  return transformLayer(BOW_FRAME, [
    drawGlow({ x: 110, y: 0, radius: 150, radiusY: 220, color: '#FFF0C2', opacity: 0.45 }),
    drawMoon({
      x: 0,
      y: 0,
      radius: MOON_RADIUS,
      phaseDeg: 50,
      limbColor: '#FFE6A8',
      mariaColor: '#B8A07F',
      shadowColor: '#1A5878',
    }),
    strokePath(bowstring, '#E0FAFF', 3),
    drawSparkles([
      [0, -MOON_RADIUS, 18],
      [0, MOON_RADIUS, 18],
    ]),
    fillPath(fletching, createGradient(['#FF8A5A', '#E0305A'])),
    strokePath(barbs, '#FFE9D1', 3),
    fillPath(
      traceRect(-128, -4.5, 340, 9, 4) + arrowhead,
      createGradient(['#FFF0A8', '#F5A524', '#B8541E']),
    ),
  ]);
}

export default function drawWaxingCrescent(): CardArt {
  const river =
    'M392 520C330 534 420 546 330 566S200 620 150 700H380C330 640 400 610 420 574S370 536 402 520Z';
  const knoll = 'M-10 528Q90 500 190 570T300 710H-10Z';
  return {
    background: [
      drawSky(
        '#0A2447',
        [0.36, '#17708A'],
        [0.58, '#8FBFA0'],
        [0.68, '#FFC078'],
        [0.76, '#FF7F54'],
      ),
      drawStars({ seed: 8, count: 60, bounds: [0, 0, 500, 320] }),
      drawGlow({ x: 410, y: 520, radius: 240, radiusY: 170, color: '#FFF0A8', opacity: 1 }),
      clipLayer(
        traceCircle(424, 540, 260),
        fillPath(traceRays([424, 540], 260, 16), createRadialGradient(['#FFF6D180', '#FFF6D100'])),
      ),
      transformLayer(BOW_FRAME, fillCircle(0, 0, MOON_RADIUS - 1, '#14587A')),
      drawCloudStreaks(
        [
          [90, 450, 120],
          [450, 340, 70],
        ],
        '#FFD1A899',
      ),
      drawRidge({ seed: 3, y: 524, height: 44, fill: '#B85A74', peakCount: 4 }),
      drawHills({ seed: 6, y: 534, height: 16, fill: createGradient(['#6B3A6B', '#241A44']) }),
      fillPath(river, createGradient(['#FFE0A0', '#C9587A'])),
      drawRimLitShape({
        pathData: knoll,
        fill: '#1C1638',
        rimColor: '#F59A6A',
        shadowOffset: [-2, 3],
      }),
      fillPath(tracePine(28, 530, 130), '#1C1638'),
      drawPerson({ x: 104, y: 532, height: 62, pose: 'pointing', color: '#1C1638' }),
    ],
    subject: drawBowAndArrow(),
  };
}
