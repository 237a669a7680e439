import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  mixColors,
  strokePath,
  traceCircle,
  traceCircles,
  traceEllipse,
  traceRect,
  transformLayer,
  type Color,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { drawConstellationStars } from '@/art/layers/constellations';
import { drawFaintMeteors, drawMeteors } from '@/art/layers/meteorShower';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const RADIANT: Point = [276, 104];
const GEMINI = {
  pollux: [214, 142, 7],
  wasat: [206, 212, 3],
  mekbuda: [196, 246, 2.5],
  alhena: [204, 296, 4],
  castor: [280, 128, 6.5],
  tau: [280, 176, 2.5],
  mebsuta: [284, 236, 3],
  tejat: [296, 284, 3.5],
} as const;
/** A twin is seen from behind, with the origin at the center of the seat. */
const COAT = 'M-54 0Q-66-50-44-88Q-30-104 0-104T44-88Q66-50 54 0Z';
const QUILTING = 'M-60-66Q0-52 60-66M-62-40Q0-26 62-40M-62-16Q0-2 62-16';
const HAT = 'M-33-134Q-34-176 0-178Q34-176 33-134Z';
const SCARF = 'M-28-104Q0-92 28-104M-12-98q-8 20-2 42';
const RAISED_ARM = 'M40-82Q74-96 88-140';
const SLEDGE_RUNNER = 'M110 562H380Q420 560 412 526M160 536V562M340 536V562';

function drawTwin(transform: Transform, coatColor: Color, woolColor: Color): Layer {
  const shadowColor = mixColors(coatColor, '#1A1447', 0.55);
  return transformLayer(transform, [
    strokePath(RAISED_ARM, coatColor, 25),
    drawRimLitShape({
      pathData: COAT,
      fill: createGradient([coatColor, shadowColor]),
      rimColor: '#F0F4FF',
      shadowOffset: [0, 3],
      markings: strokePath(QUILTING, shadowColor, 2),
    }),
    fillPath(
      traceCircles([
        [-31, -124, 7],
        [31, -124, 7],
      ]),
      '#D9946B',
    ),
    fillCircle(0, -130, 31, '#40241F'),
    fillPath(HAT + traceEllipse(92, -156, 12, 16) + traceCircle(79, -156, 6), woolColor),
    strokePath(SCARF, woolColor, 16),
    fillPath(traceCircle(0, -184, 13) + traceRect(-36, -144, 72, 18, 8), '#F4F1FF'),
  ]);
}

export default function drawGeminids(): CardArt {
  return {
    background: [
      drawSky('#0A0A2B', [0.45, '#22246B'], [0.72, '#6B6BC4']),
      drawStars({ seed: 212 }),
      drawFaintMeteors({
        radiant: RADIANT,
        seed: 9,
        count: 26,
        bounds: [0, 40, 500, 380],
        color: '#E0E7FF99',
      }),
      drawMeteors({
        radiant: RADIANT,
        heads: [
          [56, 132, 5],
          [66, 290, 7],
          [434, 300, 7],
          [456, 160, 4.5],
        ],
        colors: ['#FF8FB8', '#FFE066', '#6BF5A8', '#6BC9FF'],
        trailFraction: 0.66,
      }),
      drawConstellationStars(GEMINI, [
        ['pollux', 'wasat', 'mekbuda', 'alhena'],
        ['castor', 'tau', 'mebsuta', 'tejat'],
        ['wasat', 'tau'],
      ]),
      drawPines({ seed: 4, fromX: -10, toX: 510, y: 520, height: 90, count: 16, fill: '#33378A' }),
      fillEllipse(250, 640, 480, 146, createGradient(['#D9DEFF', [0.6, '#6B70C4']])),
      fillEllipse(256, 564, 180, 12, '#4A4FA380'),
    ],
    subject: [
      strokePath(SLEDGE_RUNNER, '#6B3526', 8),
      drawTwin({ x: 196, y: 528, rotationDeg: 4, isMirrored: true }, '#F0544F', '#2FC4B2'),
      drawTwin({ x: 304, y: 528, rotationDeg: -4 }, '#2FC4B2', '#F0544F'),
      fillPath(traceRect(112, 522, 304, 16, 7), createGradient(['#E0A05C', '#8F4F2E'])),
    ],
  };
}
