import { fillPath, strokePath, type Layer, type Point } from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { traceDendrite, traceFrostNeedles } from '@/art/layers/iceCrystals';
import { drawMoon } from '@/art/layers/moon';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawGlow, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { Diagram } from '../diagram';
import { drawArrow, drawWave, MOTION_COLOR, WARM_COLOR } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';
import { drawVapor } from '../parts/scenery';

function drawFrostedBlade(from: Point, to: Point): Layer {
  return [
    strokePath(traceFrostNeedles({ seed: to[0], from, to, count: 46, length: 15 }), '#EAF6FF', 2),
    fillPath(traceTaperedCurve([from, to], 9, 2), '#3FA391'),
    strokePath(traceDendrite(to, 42, -90 + (to[0] - from[0]) / 2), '#FFFFFF', 2.6),
  ];
}

export default function drawFrostDiagram(): Diagram {
  return {
    layers: [
      drawBackdrop('#0B1245', [0.55, '#27408F'], [0.85, '#8E8FD1']),
      drawStars({ seed: 4, count: 70, bounds: [0, 0, 500, 220] }),
      drawGlow({ x: 250, y: 52, radius: 70, color: '#BFD4FF', opacity: 0.4 }),
      drawMoon({ x: 250, y: 52, radius: 22, phaseDeg: 295 }),
      drawHills({ seed: 6, y: 284, height: 44, fill: '#5A68B5' }),
      drawPines({ seed: 3, fromX: 150, toX: 330, y: 286, height: 44, count: 9, fill: '#3A4893' }),
      drawGround(['#DCE8FF', '#8FA6E3'], [0, 286], [250, 274], [500, 288]),
      drawGrassBlades({ seed: 5, count: 130, bounds: [0, 296, 500, 48], height: 24 }, '#F4F9FF'),
      drawGlow({ x: 92, y: 282, radius: 100, radiusY: 30, color: WARM_COLOR, opacity: 0.45 }),
      [52, 92, 132].map((x, index) =>
        drawWave('#FF9A4D', [x, 272], [x, index === 1 ? 84 : 116], 40),
      ),
      drawVapor({ seed: 11, count: 16, bounds: [186, 126, 100, 104] }),
      drawArrow(MOTION_COLOR, 6, [288, 184], [314, 186], [336, 200]),
      drawGlow({ x: 414, y: 200, radius: 120, color: '#BFE3FF', opacity: 0.4 }),
      drawFrostedBlade([402, 316], [370, 196]),
      drawFrostedBlade([426, 316], [460, 186]),
      drawFrostedBlade([414, 318], [414, 134]),
      drawSparkles([
        [376, 122, 9],
        [456, 112, 7],
        [486, 232, 6],
      ]),
    ],
    markers: [
      [92, 304],
      [238, 262],
      [358, 300],
    ],
  };
}
