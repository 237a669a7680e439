import { fillPath, strokePath, traceCircle } from '@/art/drawing';

import type { Diagram } from '../diagram';
import { drawArrow } from '../parts/arrows';
import { drawSpace } from '../parts/backdrops';
import { drawEarth, drawSolarDisc } from '../parts/bodies';

export default function drawEarthOrbitDiagram(): Diagram {
  // In January, at perihelion, the North Pole leans away from the Sun.
  const tiltDeg = -23.4;
  return {
    layers: [
      drawSpace(9, '#173A6B'),
      fillPath(traceCircle(250, 170, 148), '#7DD3FC0F', { stroke: '#FFFFFF80', strokeWidth: 2 }),
      strokePath('M130 170H200', '#FF9A5C', 5),
      strokePath('M244 170H372', '#7DD3FC', 5),
      drawSolarDisc(218, 170, 25),
      strokePath('M250 160v20', '#FFFFFF', 2.5),
      drawEarth({ x: 102, y: 170, radius: 31, tiltDeg, center: [-10, 0], sunAngleDeg: 0 }),
      drawEarth({ x: 398, y: 170, radius: 31, tiltDeg, center: [50, 0] }),
      drawArrow('#FF9A5C', 10, [112, 224], [146, 304], [228, 316]),
      drawArrow('#7DD3FC', 10, [388, 116], [380, 96], [366, 78]),
    ],
    markers: [
      [232, 108],
      [42, 170],
      [458, 170],
      [432, 236],
    ],
  };
}
