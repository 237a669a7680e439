import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceScattered,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const RING = traceCircle(344, 186, 84);

/** A moai of Rapa Nui in profile, facing right, with its base on the origin. */
const MOAI =
  'M-92 0L-84-70Q-66-92-62-120L-66-290Q-62-326-30-332L30-336Q50-330 56-296L62-280 40-268Q56-226 88-194Q86-180 58-178L58-166 74-158 62-150 72-142 60-132Q76-110 68-92L22-84Q30-64 60-50L74 0Z';

function drawNearMoai(): Layer {
  const recesses =
    'M58-282L40-268 44-250Q10-238-10-262Q10-284 58-282ZM68-92L22-84 28-68Q-26-80-36-130Q-6-94 68-92ZM58-178V-168Q34-168 28-184Q40-176 58-178Z';
  const ear = 'M-44-272Q-28-280-26-258L-28-170Q-36-156-44-170Z';
  const pores = traceScattered(
    { seed: 5, count: 46, bounds: [-54, -320, 84, 310] },
    (x, y, getRandom) => traceCircle(x, y, getRandom(1, 3.6)),
  );
  return transformLayer({ x: 130, y: 580, scale: 1.06, rotationDeg: -4 }, [
    drawRimLitShape({
      pathData: MOAI,
      fill: createGradient(['#9A5A44', '#4E2C34', '#22162A'], [1, 0.2], [0, 0.6]),
      rimColor: '#FFC15E',
      shadowOffset: [-4, 3],
    }),
    fillPath(recesses, '#1E1022B3'),
    drawRimLitShape({ pathData: ear, fill: '#5E3638', rimColor: '#1E1022', shadowOffset: [4, -3] }),
    strokePath('M62-150L22-148M30-186Q26-204 44-204', '#24132499', 4),
    fillPath(pores, '#1E10224D'),
  ]);
}

export default function drawAnnularSolarEclipse(): CardArt {
  const distantMoai = [300, 358, 416].map((x) =>
    transformLayer(
      { x, y: 532, scale: 0.5 - x / 1700 },
      drawRimLitShape({
        pathData: MOAI,
        fill: '#4A2430',
        rimColor: '#FFB04E',
        shadowOffset: [-5, 7],
      }),
    ),
  );
  return {
    background: [
      drawSky([0, '#22101E'], [0.3, '#5E2420'], [0.55, '#C25A1E'], [0.7, '#F5A93A']),
      drawGlow({ x: 344, y: 186, radius: 250, color: '#FF8A1F', opacity: 1 }),
      drawCloudStreaks(
        [
          [400, 340, 130],
          [90, 150, 110],
          [290, 390, 70],
        ],
        '#FFB45E4D',
      ),
      fillRect(0, 478, 500, 222, createGradient(['#C9702E', [0.3, '#4A2A3A']])),
      drawWaterHighlights({ seed: 3, x: 350, y: 484, width: 220, height: 40, color: '#FFD27A' }),
      distantMoai,
      drawRimLitShape({
        pathData: 'M0 520Q140 540 260 528T500 532V700H0Z',
        fill: createGradient(['#4A4424', '#161A1A']),
        rimColor: '#D9A03A',
        shadowOffset: [0, 3],
      }),
    ],
    subject: [
      strokePath(RING, '#FFB02E66', 28),
      fillPath(RING, '#1A0C16'),
      strokePath(RING, '#FFC53D', 14),
      strokePath(RING, '#FFFBE0', 7),
      drawNearMoai(),
    ],
    foreground: drawGrassBlades(
      { seed: 2, count: 90, bounds: [0, 586, 500, 20], height: 52 },
      '#24261C',
    ),
    silhouette: [strokePath(RING, '#000000', 18), drawNearMoai(), distantMoai],
  };
}
