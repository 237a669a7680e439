import {
  createGradient,
  fillPath,
  fillRect,
  roundCoordinate,
  strokePath,
  traceRect,
  traceRepeated,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawPerson } from '@/art/layers/person';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawCircusTent(): Layer {
  const roof = 'M250 320Q320 420 446 452H54Q180 420 250 320Z';
  const roofStripes = traceRepeated(4, (index) => {
    const left = 54 + index * 112;
    const getControlX = (x: number): number => roundCoordinate(250 + (x - 250) * 0.357);
    return `M250 320Q${getControlX(left)} 420 ${left} 452h56Q${getControlX(left + 56)} 420 250 320Z`;
  });
  const wall = traceRect(76, 452, 348, 108);
  const shading = createGradient(['#1E1450A6', '#1E145000'], [0, 0], [0.7, 0]);
  return [
    strokePath('M250 324V280M58 456L22 562M442 456L478 562', '#E8C9A0', 3),
    fillPath('M250 280q-18-6-26 4t-24 2q12 16 26 12t24 2Z', '#FFC53D'),
    fillPath(wall + roof, '#FFEBD0'),
    fillPath(
      roofStripes + traceRepeated(6, (index) => traceRect(76 + index * 63.3, 452, 31.6, 108)),
      '#E02E4A',
    ),
    fillPath(wall + roof, shading),
    fillPath(
      'M250 468Q262 530 304 560H196Q238 530 250 468Z',
      createGradient(['#FFB02E', '#FFF6C2']),
      { stroke: '#8A1838', strokeWidth: 5 },
    ),
    fillPath('M54 450' + 'a14 17 0 0 0 28 0'.repeat(14) + 'Z', '#1F7F9A'),
    strokePath('M54 451H446Q320 420 250 320Q180 420 54 451', '#FFF3A8', 6, {
      dashPattern: [0.1, 16],
    }),
  ];
}

export default function drawEveningSaturn(): CardArt {
  const entranceLight = fillPath(
    'M198 560H302L400 700H100Z',
    createGradient(['#FFD56ACC', '#FFD56A00']),
  );
  return {
    background: [
      drawSky([0, '#16124A'], [0.42, '#3C2C8A'], [0.64, '#9A4E9E'], [0.78, '#FF9A7A']),
      drawStars({ seed: 80, count: 80, bounds: [0, 0, 500, 380] }),
      fillPath(
        'M110 520L-30 160 70 120ZM390 520L440 120 540 170Z',
        createGradient(['#FFF3C400', '#FFF3C459']),
      ),
      drawGlowingPlanet({
        planet: 'saturn',
        x: 262,
        y: 172,
        radius: 74,
        tiltDeg: -14,
        sunAngleDeg: 50,
      }),
      drawBillows({ seed: 6, from: [0, 545], to: [500, 545], radius: 30 }, '#5A3078', '#32205A'),
      fillRect(0, 556, 500, 144, '#1E1642'),
      entranceLight,
    ],
    subject: drawCircusTent(),
    foreground: drawPerson({ x: 250, y: 572, height: 50, pose: 'pointing', color: '#2A1438' }),
  };
}
