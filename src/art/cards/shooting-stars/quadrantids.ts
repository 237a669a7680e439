import {
  createGradient,
  fillEllipse,
  fillPath,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircle,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawFaintMeteors, drawMeteors } from '@/art/layers/meteorShower';
import { drawPerson } from '@/art/layers/person';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills, drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const RADIANT: Point = [400, 130];
/** The quadrant's paths have their origin at its apex. */
const LIMB = 'M0 232A232 232 0 0 1-232 0H-198A198 198 0 0 0 0 198Z';
const SIGHTING_TUBE = 'M-256-16L26-24V-2L-256-6Z';
const STAND =
  'M240 370H260L264 490Q280 500 266 514L316 556H292L250 532L208 556H184L234 514Q220 500 236 490Z';
const APEX: Point = [292, 214];

function drawQuadrant(): Layer {
  const brass = createGradient(['#FFF0B8', [0.45, '#E3A93C'], '#94541F'], [1, 0], [0.1, 0.9]);
  const spokes = [90, 120, 150, 180]
    .map((angleDeg) => traceLine([0, 0], getPolarPoint([0, 0], 220, angleDeg)))
    .join('');
  const frame = spokes + traceArc([0, 0], 84, 90, 180) + traceArc([0, 0], 140, 90, 180);
  const rings = [105, 135, 165]
    .map((angleDeg) => traceCircle(...getPolarPoint([0, 0], 170, angleDeg), 24))
    .join('');
  const graduations = traceRepeated(29, (index) =>
    traceLine(
      getPolarPoint([0, 0], 229, 93 + index * 3),
      getPolarPoint([0, 0], index % 5 === 4 ? 204 : 217, 93 + index * 3),
    ),
  );
  return [
    fillPath(STAND, createGradient(['#2A1A2E', '#94583A'], [0, 0], [1, 0])),
    transformLayer({ x: APEX[0], y: APEX[1], rotationDeg: -38 }, [
      strokePath(frame, '#6B3A1C', 13),
      strokePath(rings, '#D1953A', 5),
      strokePath(frame, brass, 8),
      fillPath(LIMB, brass, { stroke: '#FFE39A', strokeWidth: 2 }),
      strokePath(graduations, '#4F2814', 2),
      fillPath(
        SIGHTING_TUBE + traceRect(14, -28, 18, 30, 3),
        createGradient(['#FFF6D6', '#B8752A']),
      ),
    ]),
    strokePath(traceLine(APEX, [APEX[0], 470]), '#F0F9FF', 2),
    fillPath(traceLeaf([APEX[0], 464], 36, 90, 22) + traceCircle(...APEX, 9), '#FFD66B'),
  ];
}

export default function drawQuadrantids(): CardArt {
  return {
    background: [
      drawSky('#050F2E', [0.5, '#0E3575'], [0.8, '#3C86C4']),
      drawStars({ seed: 201 }),
      drawGlow({ x: RADIANT[0], y: RADIANT[1], radius: 160, color: '#6BC2FF' }),
      drawFaintMeteors({
        radiant: RADIANT,
        seed: 1,
        count: 22,
        bounds: [10, 20, 490, 420],
        color: '#BAE6FDAA',
      }),
      drawMeteors({
        radiant: RADIANT,
        heads: [
          [80, 116, 6],
          [56, 240, 4],
          [446, 400, 6],
          [220, 66, 3],
        ],
        colors: ['#7DD3FC'],
      }),
      drawRidge({
        seed: 9,
        y: 540,
        height: 80,
        fill: createGradient(['#A9D0F0', [0.4, '#3568A8']]),
      }),
      drawHills({
        seed: 1,
        y: 556,
        height: 24,
        peakCount: 2,
        fill: createGradient(['#E3F2FF', '#5C88C4']),
      }),
      fillEllipse(244, 557, 96, 8, '#5C88C499'),
      drawPerson({
        x: 96,
        y: 556,
        height: 84,
        pose: 'pointing',
        color: '#14204A',
        coatColor: '#E0473F',
        skinColor: '#F0C2A0',
      }),
    ],
    subject: drawQuadrant(),
  };
}
