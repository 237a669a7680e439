import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircle,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { traceLeaf } from '@/art/layers/plants';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const DIAL_CENTER: Point = [300, 232];

function drawSunStopwatch(): Layer {
  const gold = createGradient(['#FFF6C2', '#F5A623', '#B9561A'], [0, 0], [1, 1]);
  const flames = fillPath(
    traceRepeated(16, (index) =>
      traceLeaf(getPolarPoint(DIAL_CENTER, 84, index * 22.5 + 11), 66, index * 22.5 + 11, 30),
    ),
    '#FFC13D',
  );
  const crown = fillPath(traceRect(290, 100, 20, 34) + traceRect(274, 82, 52, 24, 7), gold);
  const elapsedSector = fillPath(`${traceArc(DIAL_CENTER, 88, -90, -40)}L300 232Z`, '#FF6B35');
  return [
    flames,
    crown,
    fillCircle(...DIAL_CENTER, 106, gold),
    fillCircle(...DIAL_CENTER, 92, createRadialGradient(['#FFFFFF', '#FFF8D0', '#FFDD6B'])),
    elapsedSector,
    strokePath(
      traceRadialTicks({ center: DIAL_CENTER, radius: 80, length: 6, count: 60 }) +
        traceRadialTicks({ center: DIAL_CENTER, radius: 70, length: 16, count: 12 }),
      '#8A3F14',
      2,
    ),
    strokePath(
      traceLine(getPolarPoint(DIAL_CENTER, -18, -40), getPolarPoint(DIAL_CENTER, 82, -40)),
      '#5A1E2A',
      6,
    ),
    fillCircle(...DIAL_CENTER, 9, '#5A1E2A'),
  ];
}

function drawSunflower(transform: Transform): Layer {
  const petals = traceRepeated(18, (index) =>
    traceLeaf(getPolarPoint([0, 0], 22, index * 20), 46, index * 20, 17),
  );
  const seeds = traceRepeated(40, (index) =>
    traceCircle(...getPolarPoint([0, 0], 4 * Math.sqrt(index), index * 137.5), 1.7),
  );
  return transformLayer(transform, [
    fillPath(
      'M-4 0Q-26 90-18 220h9Q-16 90 5 0Z' +
        traceLeaf([-12, 110], 70, -24, 34) +
        traceLeaf([-16, 124], 64, 204, 32),
      '#2A7F3E',
    ),
    fillPath(petals, createGradient(['#FFF06B', '#F5981E'], [1, 0], [0, 1])),
    fillCircle(0, 0, 29, '#5A2C18'),
    fillPath(seeds, '#D9923A'),
  ]);
}

export default function drawSunlightAge(): CardArt {
  const beam = fillPath(
    'M226 240L330 320L150 500L84 440Z',
    createGradient(['#FFFBE0CC', '#FFFBE01A'], [1, 0], [0, 1]),
  );

  return {
    background: [
      drawSky([0, '#0E2A6B'], [0.45, '#1F84B8'], [0.8, '#BFE8B8']),
      drawStars({ seed: 61, count: 36, bounds: [0, 0, 500, 220] }),
      drawGlow({ x: 300, y: 232, radius: 290, color: '#FFE27A', opacity: 0.9 }),
      beam,
      drawHills({ seed: 3, y: 570, height: 44, fill: createGradient(['#B9C23E', '#17502E']) }),
      drawSunflower({ x: 420, y: 530, scale: 0.5 }),
      drawSunflower({ x: 290, y: 548, scale: 0.4 }),
    ],
    subject: [drawSunStopwatch(), drawSunflower({ x: 122, y: 466, scale: 1.1 })],
    foreground: drawSparkles([
      [196, 372, 12],
      [222, 394, 7],
      [168, 366, 6],
    ]),
  };
}
