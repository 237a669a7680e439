import { createGradient, fillPath, traceCircles, type Circle, type Point } from '@/art/drawing';
import { getBezierOffsetPoint, traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawSparkles, drawStars, drawSun } from '@/art/layers/sky';
import { drawWaterBeads } from '@/art/layers/water';

import type { Diagram } from '../diagram';
import { drawArrow, drawWave, MOTION_COLOR } from '../parts/arrows';
import { drawHorizontalBackdrop } from '../parts/backdrops';
import { drawVapor } from '../parts/scenery';

const LEAF_CURVE: Point[] = [
  [70, 350],
  [90, 150],
  [300, 150],
  [470, 236],
];

export default function drawDewDiagram(): Diagram {
  const beads = [4, 7, 11, 18, 12, 6].map((radius, index): Circle => [
    ...getBezierOffsetPoint(LEAF_CURVE, 0.47 + index * 0.085, -radius - 9 + index * 1.6),
    radius,
  ]);
  return {
    layers: [
      drawHorizontalBackdrop('#0F1D55', [0.5, '#3D5FA8'], [0.82, '#E9A98F'], '#FFD98F'),
      drawStars({ seed: 8, count: 40, bounds: [0, 0, 270, 190] }),
      drawSun({ x: 470, y: 170, radius: 24 }),
      drawGrassBlades({ seed: 3, count: 70, bounds: [0, 340, 500, 10], height: 130 }, '#2C7A78'),
      drawGrassBlades({ seed: 6, count: 60, bounds: [0, 340, 500, 10], height: 86 }, '#14504F'),
      fillPath(
        traceTaperedCurve(LEAF_CURVE, 46, 2),
        createGradient(['#1F8A62', '#A5E05A'], [0, 0], [1, 0]),
      ),
      fillPath(traceTaperedCurve(LEAF_CURVE, 4, 1), '#0F5A4280'),
      fillPath(traceCircles(beads), '#8FDCFF8C'),
      drawWaterBeads(beads, '#1673B8'),
      drawWave('#FF9A4D', [58, 262], [34, 110], 34),
      drawWave('#FF9A4D', [94, 212], [78, 84], 34),
      drawVapor({ seed: 4, count: 15, bounds: [160, 50, 130, 56] }),
      drawArrow(MOTION_COLOR, 5, [196, 116], [202, 148]),
      drawArrow(MOTION_COLOR, 5, [256, 112], [264, 140]),
      drawWave(MOTION_COLOR, [374, 160], [380, 84], 24),
      drawWave(MOTION_COLOR, [416, 182], [422, 106], 24),
      drawSparkles([[344, 150, 11]]),
    ],
    markers: [
      [46, 56],
      [226, 28],
      [316, 224],
      [420, 60],
    ],
  };
}
