import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircle,
  traceEllipse,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';
import { drawRippleRings, traceDrip } from '@/art/layers/water';

import type { Diagram } from '../diagram';
import { drawArrow, drawRay, MOTION_COLOR, WARM_COLOR } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';

function drawMeltingSnowman(): Layer {
  const snow = createRadialGradient([[0.4, '#FFFFFF'], '#B5CDEE'], [0.62, 0.3], 0.75);
  return [
    fillPath('M138 282C128 196 262 196 254 282Q196 298 138 282Z', snow),
    transformLayer({ x: 198, y: 226, rotationDeg: 9 }, [
      strokePath('M-32-36L-66-14m12-8l-14-4M32-36L62-10m-10-9l14-2', '#6B4430', 3.5),
      fillEllipse(0, -26, 39, 35, snow),
      fillCircle(3, -78, 27, snow),
      strokePath('M-20-56Q2-46 25-56M-14-52l-4 26', '#E8452F', 9),
      fillPath(
        traceCircle(-3, -84, 3) +
          traceCircle(15, -83, 3) +
          traceCircle(4, -32, 3.4) +
          traceCircle(4, -16, 3.4) +
          'M-14-104l50 14 2-6-9-3 5-20-31-9-6 20-9-2Z',
        '#27304D',
      ),
      fillPath('M7-79l24 14-26-6Z', WARM_COLOR),
    ]),
    fillPath(traceDrip(130, 222, 4) + traceDrip(262, 244, 4), '#38A8F8'),
  ];
}

export default function drawThawDiagram(): Diagram {
  return {
    layers: [
      drawBackdrop('#4FA6E8', [0.45, '#B5E0F7'], [0.7, '#FFF1D6']),
      drawSun({ x: 446, y: 48, radius: 24 }),
      drawHills({ seed: 5, y: 236, height: 50, fill: '#B7CDEB' }),
      drawPines({ seed: 2, fromX: 270, toX: 500, y: 236, height: 54, count: 10, fill: '#4F8A86' }),
      drawGround(['#F4F9FF', '#BCD0F0'], [0, 232], [250, 222], [500, 236]),
      fillPath(
        traceRoundedOutline({ seed: 3, x: 410, y: 262, radius: 80, radiusY: 22, vertexCount: 12 }) +
          traceRoundedOutline({ seed: 5, x: 50, y: 300, radius: 44, radiusY: 12 }),
        createGradient(['#5B4630', '#3F6B35']),
      ),
      drawGrassBlades({ seed: 4, count: 34, bounds: [356, 256, 110, 16], height: 18 }, '#7CC950'),
      fillPath(
        traceTaperedCurve(
          [
            [214, 284],
            [230, 316],
            [300, 314],
          ],
          12,
          18,
        ) + traceEllipse(332, 316, 66, 15),
        createGradient(['#8FD3FA', '#3B94DE']),
      ),
      drawRippleRings([[346, 316, 32]], '#FFFFFFB3'),
      drawMeltingSnowman(),
      drawArrow(MOTION_COLOR, 4, [226, 298], [246, 314], [288, 314]),
      drawArrow(WARM_COLOR, 10, [10, 112], [70, 90], [140, 116]),
      drawArrow(WARM_COLOR, 10, [6, 166], [56, 146], [116, 168]),
      drawRay('#FFC933', 6, [440, 86], [412, 238]),
    ],
    markers: [
      [62, 62],
      [194, 256],
      [464, 288],
      [296, 282],
    ],
  };
}
