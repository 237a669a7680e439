import {
  clipLayer,
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceEllipse,
  traceRect,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { traceCloud } from '@/art/layers/clouds';
import { drawMoon } from '@/art/layers/moon';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawGlow, drawSparkles, drawStars, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const UPPER_BULB = 'M150 128C120 240 200 290 240 326H260C300 290 380 240 350 128Z';
const LOWER_BULB = 'M240 326C200 362 120 412 150 524H350C380 412 300 362 260 326Z';

function drawDayBulb(): Layer {
  const goldenSand = fillPath(
    'M140 250Q200 246 250 268Q300 246 360 250V330H140Z',
    createGradient(['#FFE27A', '#F59E2B']),
  );
  return clipLayer(UPPER_BULB, [
    fillPath(UPPER_BULB, createGradient(['#1E9BEA', '#C8F1FF', '#FFFFFF'])),
    drawSun({ x: 250, y: 204, radius: 30, color: '#FFE14D' }),
    strokePath(
      traceRadialTicks({ center: [250, 204], radius: 39, length: 12, count: 12 }),
      '#FFF6B8',
      4,
    ),
    fillPath(traceCloud(180, 222, 70) + traceCloud(322, 182, 62), '#FFFFFF'),
    goldenSand,
  ]);
}

function drawNightBulb(): Layer {
  const dune = fillPath(
    'M140 524Q210 506 250 468Q290 506 360 524Z',
    createGradient(['#FFD866', '#C9772E'], [0, 0], [1, 0]),
  );
  return clipLayer(LOWER_BULB, [
    fillPath(LOWER_BULB, createGradient(['#4B2E9E', '#0E1450', '#1C2A7A'])),
    drawStars({ seed: 6, count: 50, bounds: [140, 350, 220, 160] }),
    drawMoon({ x: 302, y: 440, radius: 24, phaseDeg: 65, rotationDeg: 20 }),
    drawGlow({ x: 250, y: 470, radius: 70, color: '#FFD866', opacity: 0.6 }),
    strokePath('M250 326V470', '#FFE27A', 4, { dashPattern: [5, 7] }),
    dune,
    drawSparkles([
      [198, 440, 10],
      [222, 398, 6],
    ]),
  ]);
}

function drawFrame(): Layer {
  const posts = [112, 388]
    .map(
      (x) =>
        traceRect(x - 6, 124, 12, 404) +
        traceEllipse(x, 326, 13, 22) +
        traceCircle(x, 156, 11) +
        traceCircle(x, 496, 11),
    )
    .join('');
  const wood = createGradient(['#E8A25A', '#A3552C', '#5E2C22'], [0, 0], [1, 0]);
  return [
    fillPath(posts, wood),
    fillPath(
      traceRect(88, 104, 324, 26, 10) +
        traceRect(112, 90, 276, 18, 8) +
        traceRect(88, 522, 324, 28, 10),
      wood,
    ),
    strokePath('M100 109H330M100 527H330', '#FFE0A899', 3),
  ];
}

export default function drawDayLength(): CardArt {
  const glassHighlights = strokePath(
    'M162 150Q156 200 176 238M160 496Q154 450 180 410',
    '#FFFFFF8C',
    6,
  );

  return {
    background: [
      fillRect(
        0,
        0,
        500,
        700,
        createGradient(['#FFC56B', '#E8617A', '#5A2A86', '#1A1450'], [0, 0], [0.8, 0.9]),
      ),
      drawGlow({ x: 20, y: 120, radius: 260, color: '#FFF0B8', opacity: 0.7 }),
      drawStars({ seed: 14, count: 40, bounds: [330, 200, 170, 320] }),
      drawBillows(
        { seed: 4, from: [0, 470], to: [500, 520], radius: 56 },
        '#F7A0A880',
        '#5A2A8600',
      ),
      fillRect(0, 536, 500, 164, createGradient(['#5E2C4A', '#1E1030'])),
      fillEllipse(290, 552, 200, 14, '#14082899'),
    ],
    subject: [
      drawDayBulb(),
      drawNightBulb(),
      strokePath(UPPER_BULB + LOWER_BULB, '#FFFFFFCC', 3),
      glassHighlights,
      drawFrame(),
    ],
  };
}
