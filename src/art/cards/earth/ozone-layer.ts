import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircles,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { drawGlobe } from '@/art/layers/globe';
import { drawGlow, drawSparkles, drawStars, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawParasol(): Layer {
  const canopy =
    'M-196 0C-180-100-90-140 0-140S180-100 196 0Q156-28 118 0Q78-28 40 0Q0-28-40 0Q-78-28-118 0Q-156-28-196 0Z';
  const panels =
    'M0-140Q-100-110-118 0Q-78-28-40 0Q-36-90 0-140ZM0-140Q100-110 118 0Q78-28 40 0Q36-90 0-140Z';
  const moleculeCenters: Point[] = [
    [-140, -52],
    [0, -68],
    [140, -52],
  ];
  const ozoneMolecules = moleculeCenters
    .map(([x, y]) =>
      traceCircles([
        [x, y, 8],
        [x - 13, y + 9, 8],
        [x + 13, y + 9, 8],
      ]),
    )
    .join('');
  return transformLayer({ x: 270, y: 290, rotationDeg: 22 }, [
    strokePath('M0-156V90', '#FFF0D0', 7),
    fillPath(canopy, createGradient(['#A5F7FF', '#2F9AF0'])),
    fillPath(panels, createGradient(['#E3D6FF', '#7A66F0'])),
    fillPath(ozoneMolecules, '#FFFFFF'),
    strokePath('M-150-82C-110-126-56-140 0-140C90-140 180-100 196 0', '#FFFFFF', 3.5),
  ]);
}

function drawUltravioletRay(transform: Transform): Layer {
  return transformLayer(transform, [
    strokePath(`M0 0q5-10 10 0${traceRepeated(6, () => 't10 0')}`, '#FF8AF5', 4),
    drawSparkles([[78, 0, 15]]),
  ]);
}

export default function drawOzoneLayer(): CardArt {
  return {
    background: [
      fillRect(
        0,
        0,
        500,
        700,
        createGradient(['#8A2F9E', '#2A1670', '#080C34'], [1, 0], [0.2, 0.8]),
      ),
      drawStars({ seed: 23, count: 80 }),
      drawSun({ x: 420, y: 84, radius: 50, glowColor: '#FFC46B' }),
      drawGlow({ x: 290, y: 240, radius: 250, color: '#6FD8FF', opacity: 0.45 }),
    ],
    subject: [
      drawParasol(),
      drawGlobe({ x: 210, y: 440, radius: 116, center: [20, 0], lightAngleDeg: -55 }),
    ],
    foreground: [
      drawUltravioletRay({ x: 352, y: 100, rotationDeg: 146 }),
      drawUltravioletRay({ x: 396, y: 130, rotationDeg: 112, scale: 0.75 }),
      drawUltravioletRay({ x: 436, y: 156, rotationDeg: 88, scale: 1.1 }),
    ],
  };
}
