import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceRect,
  traceRepeated,
  type Layer,
} from '@/art/drawing';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawGlowingMoon } from '@/art/layers/moon';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const HULL = 'M92 440H150L156 456H330L396 436Q380 490 346 510H128Q100 486 92 440Z';
const JIBS =
  'M330 262Q400 340 446 414L384 414Q372 330 330 262ZM328 310Q364 370 374 424L338 432Q346 370 328 310Z';
const STAYS_AND_BOWSPRIT = 'M380 442L456 416L318 232L238 176L158 262L96 440';
/** `[x, y of the masthead, half width of the lowest sail]` */
const MASTS = [
  [158, 262, 36],
  [318, 226, 40],
  [238, 172, 48],
];

function traceSquareSails(x: number, topY: number, maxHalfWidth: number): string {
  const sailHeight = Math.round((424 - topY) / 3);
  return traceRepeated(3, (index) => {
    const halfWidth = Math.round(maxHalfWidth * (0.56 + index * 0.19));
    const drop = sailHeight - 6;
    return `M${x - halfWidth} ${topY + 20 + index * sailHeight}h${halfWidth * 2}q16 ${drop / 2} 5 ${drop}q${-halfWidth} -18 ${-halfWidth * 2 - 8} 0q12 ${-drop / 2} 3 ${-drop}Z`;
  });
}

function drawTallShip(): Layer {
  return [
    strokePath(STAYS_AND_BOWSPRIT, '#141A3D', 1.8),
    strokePath(MASTS.map(([x, y]) => `M${x} ${y - 12}V460`).join(''), '#141A3D', 5),
    drawRimLitShape({
      pathData: MASTS.map(([x, y, halfWidth]) => traceSquareSails(x, y, halfWidth)).join('') + JIBS,
      fill: createGradient(['#4A5494', '#1E2554']),
      rimColor: '#9AA5DB',
      shadowOffset: [-4, 1],
    }),
    fillPath(MASTS.map(([x, y]) => `M${x} ${y - 14}q18-2 38 8q-20 0-38 6Z`).join(''), '#E0473F'),
    fillPath(HULL, createGradient(['#2A2247', '#0B0F2B'])),
    fillPath(
      traceRepeated(8, (index) => traceCircle(144 + index * 28, 476, 4)) +
        traceRect(108, 448, 28, 9),
      '#FFD27A',
    ),
  ];
}

export default function drawSupermoon(): CardArt {
  return {
    background: [
      drawSky('#070E2E', '#173A78', '#2B6BA8'),
      drawStars({ seed: 12, count: 40, bounds: [0, 0, 500, 150] }),
      drawGlowingMoon({
        x: 250,
        y: 316,
        radius: 252,
        glowColor: '#FFF0C2',
        limbColor: '#FCE3A1',
        mariaColor: '#BFA77D',
      }),
      drawDistantBirds(
        [
          [96, 250, 14],
          [66, 286, 9],
          [400, 190, 11],
        ],
        '#3A4275',
      ),
      fillRect(0, 488, 500, 212, createGradient(['#2C62A0', '#081538'])),
      drawGlow({ x: 250, y: 496, radius: 320, radiusY: 40, color: '#FFF0C2', opacity: 0.9 }),
    ],
    subject: drawTallShip(),
    foreground: [
      drawHills({
        seed: 3,
        y: 514,
        height: 18,
        peakCount: 8,
        fill: createGradient(['#1D4A87', '#081538']),
      }),
      drawWaterHighlights({ seed: 5, x: 250, y: 524, width: 380, height: 90, color: '#FFE9ADCC' }),
      drawHills({ seed: 6, y: 604, height: 40, peakCount: 4, fill: '#0B1F4A' }),
    ],
  };
}
