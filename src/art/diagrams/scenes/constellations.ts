import {
  createGradient,
  fadeLayer,
  fillPath,
  strokePath,
  traceCircles,
  traceEllipse,
  traceLine,
  transformLayer,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { drawStars } from '@/art/layers/sky';

import type { Diagram } from '../diagram';
import { drawArrow, drawGuide, MOTION_COLOR } from '../parts/arrows';
import { DIAGRAM_BOUNDS, drawBackdrop } from '../parts/backdrops';
import { drawEarth, drawSolarDisc } from '../parts/bodies';

/** Draws the stars of `chains` and joins those of each chain. */
function drawConstellation(transform: Transform, ...chains: Point[][]): Layer {
  return transformLayer(transform, [
    strokePath(chains.map((chain) => traceLine(...chain)).join(''), '#A5C8FF', 1.6),
    fillPath(traceCircles(chains.flat().map(([x, y]) => [x, y, 2.8])), '#FFFFFF', {
      stroke: '#FFFFFF33',
      strokeWidth: 6,
    }),
  ]);
}

// prettier-ignore
const STAR_CHAINS: Record<string, Point[][]> = {
  orion: [[[0, -50], [-24, -36], [-9, 5], [-18, 46], [26, 40], [9, -2], [17, -31], [0, -50]], [[-9, 5], [0, 2], [9, -2]]],
  leo: [[[46, -18], [36, -24], [20, -12], [22, 0], [34, 6], [36, 22], [-26, 14], [-54, 16], [-28, -4], [22, 0]]],
  cygnus: [[[0, -38], [0, -12], [2, 16], [4, 46]], [[-38, 2], [-20, -2], [0, -12], [22, -16], [34, -32]]],
  pegasus: [[[-4, -16], [-40, -18], [-42, 16], [-4, 16], [-4, -16], [14, -24], [34, -22]], [[-4, 16], [16, 24], [32, 26], [48, 12]], [[-4, -16], [12, -8], [34, -8]]],
};

export default function drawConstellationsDiagram(): Diagram {
  return {
    layers: [
      drawBackdrop('#0A0F33', '#262A7A'),
      fadeLayer(0.35, drawStars({ seed: 26, count: 70, bounds: DIAGRAM_BOUNDS })),
      fillPath('M356 170L500 66V274Z', createGradient(['#A5B4FC80', '#A5B4FC14'], [0, 0], [1, 0])),
      strokePath(traceEllipse(236, 170, 116, 74), '#FFFFFF66', 2),
      drawGuide('M330 170H90', '#FFE06699'),
      drawSolarDisc(236, 170, 26),
      drawEarth({ x: 236, y: 96, radius: 12, sunAngleDeg: 90 }),
      drawEarth({ x: 120, y: 170, radius: 12, sunAngleDeg: 0 }),
      drawEarth({ x: 236, y: 244, radius: 12, sunAngleDeg: 270 }),
      drawEarth({ x: 352, y: 170, radius: 26 }),
      drawArrow(MOTION_COLOR, 7, [338, 134], [318, 108], [276, 100]),
      drawConstellation({ x: 450, y: 170 }, ...STAR_CHAINS.orion),
      drawConstellation({ x: 236, y: 42 }, ...STAR_CHAINS.leo),
      fadeLayer(0.55, drawConstellation({ x: 54, y: 166 }, ...STAR_CHAINS.cygnus)),
      drawConstellation({ x: 236, y: 296 }, ...STAR_CHAINS.pegasus),
    ],
    markers: [
      [386, 222],
      [56, 246],
      [336, 86],
      [320, 296],
    ],
  };
}
