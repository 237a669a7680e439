import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircles,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawGlobe } from '@/art/layers/globe';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawTrack(): Layer {
  const outerRail = 'M250 112C470 84 560 250 420 420S60 610-40 620';
  const innerRail = 'M250 120C440 100 510 240 390 390S60 550-40 552';
  const farRail = 'M250 116C120 132 50 190 96 250';
  const ties = 'M250 116C455 92 535 245 405 405S60 580-40 586';
  return [
    strokePath(farRail, '#FFB0C880', 4, { dashPattern: [3, 8] }),
    strokePath(ties, '#8A4FC9', 34, { dashPattern: [6, 20], lineCap: 'butt' }),
    strokePath(outerRail + innerRail, createGradient(['#FFD0A0', '#FF5FA2', '#5FD8FF']), 8),
  ];
}

function drawCoasterCar(): Layer {
  const shell = fillPath(
    'M-132-30Q-150-74-108-84Q-60-50 20-58Q80-62 96-112H122Q130-50 112-14H-110Q-126-16-132-30Z',
    createGradient(['#FF7A59', '#D91F4A', '#8A1240']),
  );
  const scarf = fillPath(
    'M60-104Q120-150 150-136T214-160L204-134L220-118Q180-100 150-112T70-80Z',
    createGradient(['#FFB62E', '#FFE98A'], [0, 0], [1, 0]),
  );
  return transformLayer({ x: 236, y: 500, rotationDeg: -24 }, [
    scarf,
    drawGlobe({ x: -4, y: -138, radius: 102, center: [-50, 5], lightAngleDeg: -40 }),
    shell,
    strokePath('M-118-48Q0-22 108-50', '#FFE08A', 6),
    fillPath(
      traceCircles([
        [-72, -8, 21],
        [70, -8, 21],
      ]),
      '#1E1644',
    ),
    fillPath(
      traceCircles([
        [-72, -8, 9],
        [70, -8, 9],
        [-130, -60, 9],
      ]),
      '#FFE08A',
    ),
  ]);
}

export default function drawOrbitRide(): CardArt {
  return {
    background: [
      drawSky('#2A0F52', '#3F1670', '#0C0A34'),
      drawGlow({ x: 290, y: 180, radius: 330, color: '#FF6B5A', opacity: 0.6 }),
      drawStars({ seed: 41, count: 80, bounds: [0, 0, 500, 640] }),
      drawGlow({ x: 290, y: 190, radius: 150, color: '#FFD25A', opacity: 1 }),
      fillCircle(290, 190, 54, createRadialGradient(['#FFFFFF', '#FFF0A0', '#FFB62E'])),
      drawTrack(),
    ],
    subject: drawCoasterCar(),
    foreground: [
      strokePath('M352 372l64-44M364 404l50-36', '#FFFFFF8C', 3),
      drawSparkles(
        [
          [332, 470, 13],
          [356, 452, 7],
          [60, 150, 10],
          [440, 520, 9],
        ],
        '#FFF0A8',
      ),
    ],
  };
}
