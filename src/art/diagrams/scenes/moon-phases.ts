import {
  fillCircle,
  fillPath,
  getPolarPoint,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawMoon, traceMoonPhase } from '@/art/layers/moon';

import type { Diagram } from '../diagram';
import { drawArrow, drawRay, LIGHT_COLOR } from '../parts/arrows';
import { drawSpace } from '../parts/backdrops';
import { drawEarth, drawSolarDisc } from '../parts/bodies';
import { drawCloseUp } from '../parts/closeUp';

const ORBIT_CENTER: Point = [280, 170];
const ORBIT_RADIUS = 104;

/** `phaseDeg` is as in `traceMoonPhase`. The Sun is on the left, and the Moon moves anticlockwise. */
function getOrbitPoint(phaseDeg: number, radius = ORBIT_RADIUS): Point {
  return getPolarPoint(ORBIT_CENTER, radius, 180 - phaseDeg);
}

function drawOrbitingMoon(phaseDeg: number): Layer {
  const [x, y] = getOrbitPoint(phaseDeg);
  return [
    fillCircle(x, y, 18, '#465083'),
    transformLayer({ x, y }, fillPath(traceMoonPhase(18, 270), '#FFFBE8')),
    drawArrow(
      '#A5B4FC',
      5,
      getOrbitPoint(phaseDeg + 22),
      getOrbitPoint(phaseDeg + 43, 112),
      getOrbitPoint(phaseDeg + 64),
    ),
  ];
}

function drawViewFromEarth(phaseDeg: number, x: number, y: number): Layer {
  return drawCloseUp(
    { x, y, radius: 44, backdrop: ['#0B1030', '#16295C'], target: getOrbitPoint(phaseDeg) },
    drawMoon({ x: 0, y: 0, radius: 31, phaseDeg, shadowColor: '#3A4578' }),
  );
}

export default function drawMoonPhasesDiagram(): Diagram {
  return {
    layers: [
      drawSpace(1, '#2B3585'),
      drawSolarDisc(-20, 170, 66),
      [140, 170, 200].map((y) => drawRay(LIGHT_COLOR, 5, [60, y], [112, y])),
      drawEarth({ x: ORBIT_CENTER[0], y: ORBIT_CENTER[1], radius: 42, center: [170, 90] }),
      drawViewFromEarth(0, 130, 58),
      drawViewFromEarth(90, 140, 284),
      drawViewFromEarth(180, 440, 280),
      drawViewFromEarth(270, 430, 56),
      [0, 90, 180, 270].map(drawOrbitingMoon),
    ],
    markers: [
      [78, 40],
      [88, 302],
      [468, 230],
      [468, 98],
    ],
  };
}
