import {
  createGradient,
  createRadialGradient,
  createRandomGenerator,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircle,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { getBezierOffsetPoint, traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawMeteors } from '@/art/layers/meteorShower';

import type { Diagram } from '../diagram';
import { drawArrow, drawGuide, LIGHT_COLOR, MOTION_COLOR } from '../parts/arrows';
import { drawSpace } from '../parts/backdrops';
import { drawEarth } from '../parts/bodies';
import { drawCloseUp } from '../parts/closeUp';

const TRAIL_CURVE: Point[] = [
  [440, 46],
  [220, 30],
  [-20, 190],
];

function drawDustTrail(): Layer {
  const getRandom = createRandomGenerator(3);
  const grains = traceRepeated(260, () => {
    const fraction = getRandom();
    const offset = getRandom(-1, 1) * getRandom(0.3, 1) * (8 + 44 * fraction);
    return traceCircle(...getBezierOffsetPoint(TRAIL_CURVE, fraction, offset), getRandom(0.7, 2));
  });
  return [
    fillPath(traceTaperedCurve(TRAIL_CURVE, 12, 96), '#FFD9A01F'),
    fillPath(grains, '#FFDDA8'),
  ];
}

export default function drawMeteorShowerDiagram(): Diagram {
  const entryView = [
    fillCircle(0, 190, 200, createRadialGradient([[0.75, '#5BB5F2'], '#5BB5F200'])),
    fillCircle(0, 190, 146, '#1F7A6B'),
    drawMeteors({
      radiant: [-70, -74],
      heads: [[16, 10, 5]],
      colors: ['#FFB04D'],
      trailFraction: 0.9,
    }),
  ];
  const groundView = [
    drawMeteors({
      radiant: [4, -26],
      heads: [
        [-50, -6, 2],
        [-28, 26, 2.4],
        [46, 18, 2.4],
        [54, -34, 1.8],
        [-34, -50, 1.8],
      ],
      colors: ['#8FF0D0', '#BFD4FF'],
    }),
    strokePath(traceCircle(4, -26, 6), LIGHT_COLOR, 2),
    fillEllipse(0, 74, 100, 26, '#0E1030'),
    fillPath('M-12 54L10 26L32 54Z', createGradient(['#FFD873', '#F2803C'])),
    fillPath('M4 54L10 36L16 54Z', '#7A2F22'),
  ];
  return {
    layers: [
      drawSpace(24, '#1D2A6E'),
      drawDustTrail(),
      drawMeteors({
        radiant: [520, -30],
        heads: [[440, 46, 9]],
        colors: ['#8FE8F5'],
        trailFraction: 1,
      }),
      drawGuide('M60 0Q150 130 70 340'),
      drawEarth({ x: 106, y: 130, radius: 36, sunAngleDeg: 0, center: [-20, 20] }),
      drawArrow(MOTION_COLOR, 8, [92, 272], [104, 230], [108, 190]),
      drawCloseUp(
        { x: 246, y: 246, radius: 62, backdrop: ['#080C26', '#16295C'], target: [134, 150] },
        entryView,
      ),
      drawCloseUp({ x: 410, y: 236, radius: 72, backdrop: ['#0B1245', '#45399E'] }, groundView),
    ],
    markers: [
      [420, 90],
      [52, 210],
      [282, 186],
      [452, 168],
    ],
  };
}
