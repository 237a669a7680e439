import {
  createGradient,
  fillPath,
  strokePath,
  traceCircle,
  traceCircles,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawGlobe } from '@/art/layers/globe';
import { drawWithOffsetEdge } from '@/art/layers/offsetEdge';
import { drawPlanet } from '@/art/layers/planets';
import { drawGlow, drawSky, drawStars, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawMartianMoon(transform: Transform): Layer {
  const outline = 'M-40-6C-42-28-14-36 8-32S46-18 42 6S16 34-8 30S-38 16-40-6Z';
  return transformLayer(transform, [
    fillPath(outline, createGradient(['#D9BCA4', '#54404A'], [0.2, 1], [0.8, 0])),
    drawWithOffsetEdge(
      traceCircles([
        [-16, -4, 13],
        [18, 10, 6],
        [14, -16, 4],
        [0, 20, 3],
      ]),
      '#6A5254',
      '#E6CDB4',
      [1, -1.5],
    ),
  ]);
}

function drawMarsRelief(): Layer {
  const dustClouds = 'M150 196q40-18 84-6M330 214q40 2 74 26M176 216q22-8 44-4';
  return strokePath(dustClouds, '#FFD9B44D', 6);
}

export default function drawMarsOpposition(): CardArt {
  const orbits = traceCircle(48, 556, 96) + traceCircle(48, 556, 372);
  return {
    background: [
      drawSky('#0A0A1E', '#1C0E26', '#2A1020'),
      drawGlow({ x: 280, y: 266, radius: 340, color: '#F0452A', opacity: 0.85 }),
      drawStars({ seed: 77, count: 130, bounds: [0, 0, 500, 680] }),
      strokePath(orbits, '#FFC9A659', 2),
      strokePath('M48 556L280 266', '#FFE9C9', 3.5, { dashPattern: [1, 10] }),
      drawSun({ x: 48, y: 556, radius: 30 }),
    ],
    subject: [
      drawPlanet({ planet: 'mars', x: 280, y: 266, radius: 168, tiltDeg: 16, sunAngleDeg: 129 }),
      drawMarsRelief(),
      drawGlobe({ x: 108, y: 481, radius: 32, center: [10, 20], lightAngleDeg: 129 }),
      drawMartianMoon({ x: 410, y: 480, rotationDeg: -20 }),
      drawMartianMoon({ x: 70, y: 140, scale: 0.56, rotationDeg: 20 }),
    ],
  };
}
