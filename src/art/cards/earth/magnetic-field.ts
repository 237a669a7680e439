import {
  createGradient,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCurve,
  traceEllipse,
  transformLayer,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { drawGlobe } from '@/art/layers/globe';
import { drawGlow, drawSky, drawStars, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

/** A dipole field line, r = `reach` · cos²(latitude), stretched horizontally by `stretch`. */
function traceFieldLine(reach: number, stretch: number): string {
  const points = Array.from({ length: 31 }, (_, index): Point => {
    const latitudeDeg = index * 5 - 75;
    const [x, y] = getPolarPoint(
      [0, 0],
      reach * Math.cos((latitudeDeg * Math.PI) / 180) ** 2,
      latitudeDeg,
    );
    return [x * stretch, y * 1.5];
  });
  return traceCurve(...points);
}

function drawField(): Layer {
  const lines = [130, 180, 235, 295]
    .map((reach) => traceFieldLine(reach, -0.86 + reach / 1100) + traceFieldLine(reach, 0.95))
    .join('');
  return [
    fillPath(lines, '#4FC9FF1A'),
    strokePath(lines, '#4FD8FF2E', 11),
    strokePath(lines, createGradient(['#9FFFE8', '#5CC2FF', '#B58AFF'], [0, 0], [1, 0]), 3.2),
  ];
}

function drawCompassNeedle(): Layer {
  return [
    fillPath(
      'M-20-60L0-196L20-60Z',
      createGradient(
        [
          [0.5, '#FF7A66'],
          [0.5, '#D91F3F'],
        ],
        [0, 0],
        [1, 0],
      ),
    ),
    fillPath(
      'M-20 60L0 196L20 60Z',
      createGradient(
        [
          [0.5, '#FFFFFF'],
          [0.5, '#A5B4DB'],
        ],
        [0, 0],
        [1, 0],
      ),
    ),
  ];
}

export default function drawMagneticField(): CardArt {
  const position: Transform = { x: 268, y: 330, rotationDeg: 20 };
  const bowShock = 'M160-460C-340-260-340 260 160 460';
  const solarWind = [20, 44, 70].map((offset) =>
    transformLayer(
      { x: -offset },
      strokePath(bowShock, '#FFC46BB3', 3, { dashPattern: [offset / 2, 18] }),
    ),
  );
  const auroras = strokePath(
    traceEllipse(0, -66, 28, 8) + traceEllipse(0, 68, 24, 6),
    '#7FFFB0',
    4,
  );

  return {
    background: [
      drawSky('#12082E', '#101A56', '#060A24'),
      drawStars({ seed: 19, count: 80 }),
      drawGlow({ x: -10, y: 200, radius: 280, color: '#FF7A2E', opacity: 0.95 }),
      transformLayer(position, [
        strokePath(bowShock, '#FF9A5C33', 26),
        strokePath(bowShock, '#FFE0A8', 3),
        solarWind,
      ]),
      drawSun({ x: -10, y: 150, radius: 54, glowColor: '#FFB03D' }),
    ],
    subject: transformLayer(position, [
      drawField(),
      drawCompassNeedle(),
      drawGlobe({ x: 0, y: 0, radius: 78, center: [-70, 5], lightAngleDeg: 190 }),
      auroras,
    ]),
  };
}
