import {
  createGradient,
  fillEllipse,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCurve,
  traceRepeated,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { traceBillows } from '@/art/layers/billows';
import { traceLand } from '@/art/layers/globe';
import { drawScatteredLeaves } from '@/art/layers/plants';
import { drawGlow } from '@/art/layers/sky';

import type { Diagram } from '../diagram';
import { drawArrow, WARM_COLOR } from '../parts/arrows';
import { drawBackdrop } from '../parts/backdrops';
import { drawCloseUp } from '../parts/closeUp';
import { drawRoundTree } from '../parts/scenery';

const STORM_CENTER: Point = [200, 168];

/** Returns the control points of an anticlockwise inward spiral, as in the northern hemisphere. */
function listSpiralPoints(startDeg: number, ...distances: number[]): Point[] {
  return distances.map((distance, index) =>
    getPolarPoint(STORM_CENTER, distance, startDeg - index * 42),
  );
}

function drawCloudBand(startDeg: number): Layer {
  const spine = listSpiralPoints(startDeg, 215, 160, 122, 94, 72, 54, 40, 28, 18);
  const lobes = spine.map(([x, y], index): Circle => [
    x,
    y,
    5 + 11 * Math.sin((index * Math.PI) / 9),
  ]);
  const wisps = traceRepeated(3, (index) =>
    traceTaperedCurve(
      listSpiralPoints(startDeg + 14 + index * 16, 220, 180, 140, 104, 74).reverse(),
      13 - index * 3,
    ),
  );
  return [
    fillPath(wisps, '#FFFFFF59'),
    strokePath(traceCurve(...spine), '#FFFFFF38', 46),
    fillPath(traceBillows(startDeg, ...lobes), createGradient(['#FFFFFF', '#D5E4F7'])),
  ];
}

export default function drawGaleDiagram(): Diagram {
  const bentTree = [
    fillEllipse(0, 62, 90, 24, '#2F7A4F'),
    drawRoundTree({ x: -14, y: 44, scale: 1.1, rotationDeg: 26 }),
    drawScatteredLeaves({ seed: 2, count: 9, bounds: [26, -40, 34, 66] }, 9, '#E9A23B'),
    strokePath('M-58-14h30M-50-30h36M-60 4h28M-52 22h24', '#FFFFFF', 3),
  ];
  return {
    layers: [
      drawBackdrop('#0C3577', '#1273B5'),
      fillPath(
        traceLand({ x: 250, y: 170, radius: 620, center: [-14, 53] }),
        createGradient(['#6BA889', '#5C9B5A']),
      ),
      drawGlow({ x: 200, y: 168, radius: 130, color: '#FFFFFF' }),
      [20, 140, 260].map(drawCloudBand),
      drawArrow('#38BDF8', 13, ...listSpiralPoints(290, 170, 134, 100, 66)),
      drawArrow('#38BDF8', 13, ...listSpiralPoints(196, 200, 176, 124, 82)),
      drawArrow(WARM_COLOR, 14, ...listSpiralPoints(68, 184, 166, 118, 76)),
      drawCloseUp(
        { x: 424, y: 262, radius: 60, backdrop: ['#55688F', '#B3C4D6'], target: [330, 200] },
        bentTree,
      ),
    ],
    markers: [[272, 270], STORM_CENTER, [54, 150], [462, 206]],
  };
}
