import {
  createGradient,
  fillPath,
  strokePath,
  traceCircle,
  traceCircles,
  traceRepeated,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawGlobe } from '@/art/layers/globe';
import { drawPlanet } from '@/art/layers/planets';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawMartianMoon(transform: Transform): Layer {
  const outline = 'M-40-6C-42-28-14-36 8-32S46-18 42 6S16 34-8 30S-38 16-40-6Z';
  return transformLayer(transform, [
    fillPath(outline, createGradient(['#D9BCA4', '#54404A'], [0.2, 1], [0.8, 0])),
    drawRimLitShape({
      pathData: traceCircles([
        [-16, -4, 13],
        [18, 10, 6],
        [14, -16, 4],
        [0, 20, 3],
      ]),
      fill: '#6A5254',
      rimColor: '#E6CDB4',
      shadowOffset: [-1, 1.5],
    }),
  ]);
}

export default function drawMarsOpposition(): CardArt {
  const orbits = traceCircle(60, 540, 112) + traceCircle(60, 540, 352);
  return {
    background: [
      drawSky('#0A0A1E', '#1C0E26', '#2A1020'),
      drawGlow({ x: 280, y: 266, radius: 340, color: '#F0452A', opacity: 0.85 }),
      drawStars({ seed: 77, count: 130, bounds: [0, 0, 500, 680] }),
      strokePath(orbits, '#FFC9A659', 2),
    ],
    subject: [
      strokePath('M52 550L280 266', '#FFE9C9', 4, { dashPattern: [1, 9] }),
      fillPath(
        traceRepeated(14, (index) => traceLeaf([60, 540], 50, (index * 360) / 14)),
        '#FFC53D',
      ),
      drawSun({ x: 60, y: 540, radius: 30 }),
      drawPlanet({ planet: 'mars', x: 280, y: 266, radius: 168, tiltDeg: 16, sunAngleDeg: 129 }),

      drawGlobe({ x: 130, y: 452, radius: 32, center: [10, 20], lightAngleDeg: 129 }),
      drawMartianMoon({ x: 410, y: 480, rotationDeg: -20 }),
      drawMartianMoon({ x: 70, y: 140, scale: 0.56, rotationDeg: 20 }),
    ],
  };
}
