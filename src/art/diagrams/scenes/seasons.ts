import { fillCircle, strokePath, traceArc, traceEllipse } from '@/art/drawing';

import type { Diagram } from '../diagram';
import { drawArrow, drawGuide, drawRay, LIGHT_COLOR, MOTION_COLOR } from '../parts/arrows';
import { drawSpace } from '../parts/backdrops';
import { drawEarth, drawSolarDisc } from '../parts/bodies';

const AXIAL_TILT_DEG = 23.4;

export default function drawSeasonsDiagram(): Diagram {
  const tiltDeg = AXIAL_TILT_DEG;
  return {
    layers: [
      drawSpace(4, '#2C2470'),
      strokePath(traceEllipse(250, 164, 180, 104), '#FFFFFF59', 2),
      drawEarth({ x: 250, y: 58, radius: 26, tiltDeg, center: [20, 0], sunAngleDeg: null }),
      drawSolarDisc(250, 164, 34),
      drawEarth({ x: 70, y: 164, radius: 50, tiltDeg, center: [-20, 0], sunAngleDeg: 0 }),
      drawEarth({ x: 430, y: 164, radius: 50, tiltDeg, center: [55, 0] }),
      drawEarth({ x: 250, y: 272, radius: 36, tiltDeg, center: [-70, 0], sunAngleDeg: null }),
      fillCircle(250, 273, 35, '#060A2699'),
      drawGuide('M70 110V66', '#FFFFFF'),
      strokePath(traceArc([70, 164], 84, 270, 270 + tiltDeg) + 'M96 104L109 74', '#FF9A5C', 3),
      drawRay(LIGHT_COLOR, 6, [204, 164], [140, 164]),
      drawRay(LIGHT_COLOR, 6, [296, 164], [360, 164]),
      drawArrow(MOTION_COLOR, 6, [122, 237], [150, 254], [186, 261]),
      drawArrow(MOTION_COLOR, 6, [378, 91], [350, 74], [314, 67]),
    ],
    markers: [
      [90, 42],
      [70, 256],
      [316, 298],
      [440, 252],
    ],
  };
}
