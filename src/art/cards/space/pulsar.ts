import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircle,
  traceEllipse,
  tracePolygon,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const PLACEMENT: Transform = { x: 250, y: 322, rotationDeg: 30 };

function traceFieldLines(sizes: readonly number[]): string {
  return sizes
    .flatMap((size) =>
      [-1, 1].map(
        (side) =>
          `M0-40C${side * size * 0.3} ${-size} ${side * size} ${-size * 0.62} ${side * size} 0S${side * size * 0.3} ${size} 0 40`,
      ),
    )
    .join('');
}

function traceBeams(halfWidth: number, length: number): string {
  return [-1, 1]
    .map((side) => tracePolygon([0, 0], [-halfWidth, side * length], [halfWidth, side * length]))
    .join('');
}

function drawNeutronStar(): Layer {
  const spinStreaks = 'M-58-18Q0 10 58-18M-60 10Q0 40 60 10M-44-42Q0-22 44-42M-46 38Q0 58 46 38';
  return [
    drawGlow({ x: 0, y: 0, radius: 180, color: '#7DE8FF', opacity: 1 }),
    fillPath(
      traceCircle(0, 0, 62),
      createRadialGradient(['#FFFFFF', [0.55, '#CFF4FF'], '#4A9CF8']),
      { stroke: '#E6FCFF', strokeWidth: 3 },
    ),
    strokePath(spinStreaks, '#3C8CF055', 3),
    [-60, 60].map((y) =>
      drawGlow({ x: 0, y, radius: 52, radiusY: 30, color: '#FFFFFF', opacity: 1 }),
    ),
  ];
}

export default function drawPulsar(): CardArt {
  const wavefronts = [-260, -200, -140, 140, 200, 260]
    .map((y) => traceEllipse(0, y, Math.abs(y) * 0.2, Math.abs(y) * 0.05))
    .join('');
  const pulseTrace = `M-20 552${'h40l5-5 5 8 7-50 8 58 6-14 5 3h34'.repeat(5)}`;
  const fieldLines = traceFieldLines([110, 150, 190, 230]);
  return {
    background: [
      drawSky('#04101E', '#0A2444', '#060A20'),
      drawGlow({ x: 110, y: 220, radius: 260, color: '#7C3AED', opacity: 0.6 }),
      drawGlow({ x: 400, y: 440, radius: 240, color: '#0EA5A0', opacity: 0.55 }),
      drawStars({ seed: 61 }),
    ],
    subject: transformLayer(PLACEMENT, [
      strokePath(fieldLines, '#A87CFF22', 11),
      strokePath(fieldLines, createRadialGradient(['#FFFFFF', '#C8A0FF', '#F070D088']), 2.4),
      fillPath(traceBeams(84, 420), createGradient(['#22D3EE00', '#22D3EEAA', '#22D3EE00'])),
      fillPath(traceBeams(42, 420), createGradient(['#A5F3FC00', '#A5F3FC', '#A5F3FC00'])),
      fillPath(traceBeams(13, 420), createGradient(['#FFFFFF44', '#FFFFFF', '#FFFFFF44'])),
      strokePath(wavefronts, '#CFFAFEAA', 2.4),
      drawNeutronStar(),
    ]),
    foreground: [strokePath(pulseTrace, '#86EFAC33', 9), strokePath(pulseTrace, '#A7F3C8', 2.4)],
    silhouette: transformLayer(PLACEMENT, [
      fillCircle(0, 0, 62, '#000000'),
      fillPath(traceBeams(44, 250), '#000000'),
      strokePath(traceFieldLines([130, 190]), '#000000', 10),
    ]),
  };
}
