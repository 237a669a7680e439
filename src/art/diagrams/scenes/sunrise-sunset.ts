import {
  clipLayer,
  createGradient,
  fillCircle,
  fillRect,
  getPolarPoint,
  traceCircle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawMapPin } from '@/art/layers/mapPin';

import type { Diagram } from '../diagram';
import { drawArrow, drawRay, LIGHT_COLOR, MOTION_COLOR } from '../parts/arrows';
import { drawSpace } from '../parts/backdrops';
import { drawEarth, drawSolarDisc } from '../parts/bodies';

const EARTH_CENTER: Point = [310, 170];
const EARTH_RADIUS = 112;

function drawPinAt(angleDeg: number): Layer {
  const [x, y] = getPolarPoint(EARTH_CENTER, EARTH_RADIUS - 2, angleDeg);
  return drawMapPin({ x, y, scale: 0.62, rotationDeg: angleDeg + 90 });
}

/** Seen from above the North Pole, the Earth turns anticlockwise. */
function drawSpinArrow(middleDeg: number): Layer {
  return drawArrow(
    MOTION_COLOR,
    9,
    getPolarPoint(EARTH_CENTER, 138, middleDeg + 22),
    getPolarPoint(EARTH_CENTER, 150, middleDeg),
    getPolarPoint(EARTH_CENTER, 138, middleDeg - 22),
  );
}

export default function drawSunriseSunsetDiagram(): Diagram {
  const [x, y] = EARTH_CENTER;
  const twilight = fillRect(
    x - 8,
    40,
    40,
    260,
    createGradient(['#FF9A5C00', '#FF8A6B8C', '#8B5CF600'], [0, 0], [1, 0]),
  );
  return {
    layers: [
      drawSpace(2, '#25307A'),
      fillRect(x, y - EARTH_RADIUS, 190, 2 * EARTH_RADIUS, '#03051A80'),
      drawSolarDisc(-6, 170, 70),
      [116, 170, 224].map((rayY) => drawRay(LIGHT_COLOR, 5, [84, rayY], [156, rayY])),
      drawEarth({ x, y, radius: EARTH_RADIUS, center: [80, 90] }),
      clipLayer(traceCircle(x, y, EARTH_RADIUS + 6), twilight),
      fillCircle(x, y, 4, '#FFFFFF'),
      drawSpinArrow(232),
      drawSpinArrow(124),
      drawSpinArrow(0),
      drawPinAt(268),
      drawPinAt(90),
    ],
    markers: [
      [232, 170],
      [346, 26],
      [350, 312],
      [330, 226],
    ],
  };
}
