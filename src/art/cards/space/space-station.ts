import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceRect,
  traceRepeated,
  transformLayer,
  type Bounds,
  type Layer,
} from '@/art/drawing';
import { drawOrbitalClouds } from '@/art/layers/clouds';
import { drawGlobe } from '@/art/layers/globe';
import { drawSky, drawStars, drawSun } from '@/art/layers/sky';
import { drawSolarArrays } from '@/art/layers/solarArrays';

import type { CardArt } from '../cardArt';

function drawStation(): Layer {
  const panels = [-212, -166, 128, 174].flatMap((x): Bounds[] => [
    [x, -146, 38, 132],
    [x, 14, 38, 132],
  ]);
  const truss = [
    fillRect(-214, -8, 428, 16, createGradient(['#F0F3FC', '#7F8AB8'])),
    strokePath(`M-210-7${traceRepeated(21, () => 'l10 14l10-14')}`, '#3F4878', 1.5),
  ];
  const radiators = drawSolarArrays({
    panels: [
      [-104, 14, 48, 70],
      [56, 14, 48, 70],
    ],
    cellSize: 16,
    stops: ['#FFFFFF', '#B4C0E3'],
    gridColor: '#6B78AB',
  });
  const serviceArrays = drawSolarArrays({
    panels: [
      [-74, 116, 58, 18],
      [16, 116, 58, 18],
    ],
    cellSize: 9,
  });
  const spine = fillPath(
    traceRect(-15, -104, 30, 92, 9) +
      traceRect(-16, -14, 32, 62, 9) +
      traceRect(-12, 46, 24, 56, 8) +
      traceRect(-14, 100, 28, 50, 9) +
      traceRect(-7, 148, 14, 24, 6),
    createGradient(['#FFFFFF', '#DDE3F5', '#7F8AB8'], [0, 0], [1, 0]),
  );
  const laboratories = fillPath(
    traceRect(-66, -94, 52, 27, 8) + traceRect(14, -94, 44, 27, 8) + traceRect(-46, 18, 32, 22, 7),
    createGradient(['#FFFFFF', '#8F9AC6']),
  );
  const capsule = fillPath(
    'M-7-104L-14-122V-138H14V-122L7-104Z',
    createGradient(['#FFFFFF', '#AAB4D9'], [0, 0], [1, 0]),
  );
  return transformLayer({ x: 250, y: 300, rotationDeg: -22, scale: 0.94 }, [
    drawSolarArrays({
      panels,
      cellSize: 17,
      stops: ['#FFE08A', '#F0902E', '#8A3A2A'],
      gridColor: '#4A2030B3',
    }),
    radiators,
    serviceArrays,
    truss,
    laboratories,
    spine,
    capsule,
    strokePath('M-14-60h28M-14-36h28M-12 70h24M-13 124h26M-44-93v25M38-93v25', '#5E699E', 2),
    strokePath('M50-8L86-54L66-120', '#FFFFFF', 4.5),
  ]);
}

export default function drawSpaceStation(): CardArt {
  const earth = drawGlobe({
    x: 330,
    y: 970,
    radius: 560,
    center: [20, -12],
    lightAngleDeg: 245,
    landStops: [
      [0.04, '#4FAE78'],
      [0.14, '#F0CE86'],
      [0.3, '#D9A560'],
      [0.45, '#3F9A62'],
    ],
    overlay: drawOrbitalClouds({ seed: 3, count: 9, bounds: [-40, 440, 500, 180] }, -9),
  });

  return {
    background: [
      drawSky('#03051A', '#0E1A52', '#123A8A'),
      drawStars({ seed: 12, count: 90 }),
      drawSun({ x: 70, y: 124, radius: 20, glowColor: '#FFD9A0' }),
      earth,
    ],
    subject: drawStation(),
  };
}
