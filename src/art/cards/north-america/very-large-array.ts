import {
  createGradient,
  fillPath,
  fillRect,
  getPolarPoint,
  interpolatePoint,
  strokePath,
  traceArc,
  traceCurve,
  traceEllipse,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { drawPerson } from '@/art/layers/person';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawAntenna(placement: Transform): Layer {
  const pedestal =
    'M-70 0L-16-104H16L70 0M-70 0L34-68H-34L70 0M-22-104L-30-190M22-104L34-180M0-104V0';
  const backStructure = 'M160 0Q110 92 0 96T-160 0Z';
  const panelSeams = traceRepeated(16, (index) => {
    const [x, y] = getPolarPoint([0, 0], 1, index * 22.5);
    return traceCurve([0, 22], [x * 90, 22 + y * 34], [x * 160, y * 62]);
  });
  const quadrupod = 'M-116-8L0-136L116-8M-44 50L0-136L40-40';
  return transformLayer(placement, [
    strokePath(pedestal, createGradient(['#FFD9C8', '#6A6CAC'], [0, 0], [1, 0]), 11),
    transformLayer({ x: -20, y: -228, rotationDeg: -32 }, [
      fillPath(
        backStructure + traceRect(-30, 80, 60, 44),
        createGradient(['#A08CBC', '#33356E'], [0, 0], [0, 0.6]),
        { stroke: '#4A4884', strokeWidth: 1 },
      ),
      fillPath(
        traceEllipse(0, 0, 160, 62),
        createGradient(['#8F96D0', '#F0E6F5', '#FFEBD6'], [0, 0], [1, 0]),
        { stroke: '#FFFFFF', strokeWidth: 4 },
      ),
      strokePath(
        panelSeams + traceEllipse(0, 10, 112, 42) + traceEllipse(0, 18, 60, 22),
        '#5A5C9C55',
        1.5,
      ),
      strokePath(quadrupod, '#FFF6EE', 5),
      fillPath(
        `${traceRect(-15, -150, 30, 26, 5)}M-16 24L-10-4H10L16 24Q0 32-16 24Z`,
        createGradient(['#FFE6D6', '#7072B0'], [0, 0], [1, 0]),
      ),
    ]),
  ]);
}

export default function drawVeryLargeArray(): CardArt {
  const radioSource: Point = [96, 110];
  const wavefronts = traceRepeated(5, (index) => traceArc(radioSource, 30 + index * 24, 8, 78));
  const sleepers = traceRepeated(14, (index) => {
    const fraction = (index / 13) ** 1.8;
    return traceLine(
      interpolatePoint([0, 492], [500, 590], fraction),
      interpolatePoint([-6, 496], [430, 650], fraction),
    );
  });
  return {
    background: [
      drawSky([0, '#0A1238'], [0.36, '#17507A'], [0.56, '#5FA8A4'], [0.68, '#FFD79A']),
      drawStars({ seed: 27, count: 120, bounds: [0, 0, 500, 380] }),
      drawGlow({ x: 96, y: 110, radius: 80, color: '#F0ABFC' }),
      drawSparkles([[...radioSource, 18]]),
      strokePath(wavefronts, createGradient(['#F5D0FE', '#7DF0E033'], [0, 0], [1, 1]), 3),
      drawRidge({ seed: 6, y: 486, height: 36, peakCount: 4, fill: '#6A6C9C' }),
      fillRect(0, 484, 500, 216, createGradient(['#B88A64', [0.3, '#54405A'], '#1A1834'])),
      strokePath(sleepers, '#241C38', 4),
      strokePath('M0 493L500 602M0 496L500 660', '#F0C8A8', 2.2),
      drawAntenna({ x: 28, y: 490, scale: 0.14 }),
      drawAntenna({ x: 76, y: 498, scale: 0.25 }),
    ],
    subject: [
      drawAntenna({ x: 158, y: 514, scale: 0.44 }),
      drawAntenna({ x: 352, y: 556, scale: 1.06 }),
    ],
    foreground: drawPerson({ x: 252, y: 540, height: 26, color: '#1A1834', coatColor: '#FB923C' }),
  };
}
