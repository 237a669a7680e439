import {
  fillCircle,
  fillPath,
  getPolarPoint,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawMoon, traceMoonPhase } from '@/art/layers/moon';

import { DIAGRAM_HEIGHT, type Diagram, type DiagramOptions } from '../diagram';
import { drawArrow, drawRay, LIGHT_COLOR } from '../parts/arrows';
import { drawSpace } from '../parts/backdrops';
import { drawEarth, drawSolarDisc } from '../parts/bodies';
import { drawCloseUp } from '../parts/closeUp';

const ORBIT_CENTER: Point = [280, DIAGRAM_HEIGHT / 2];
const ORBIT_RADIUS = 104;

/** `phaseDeg` is as in `traceMoonPhase`. The positions are for the view from the north. */
const PHASES: { phaseDeg: number; closeUp: Point; marker: Point }[] = [
  { phaseDeg: 0, closeUp: [130, 58], marker: [78, 40] },
  { phaseDeg: 90, closeUp: [140, 284], marker: [88, 302] },
  { phaseDeg: 180, closeUp: [440, 280], marker: [468, 230] },
  { phaseDeg: 270, closeUp: [430, 56], marker: [468, 98] },
];

function drawHalfLitMoon([x, y]: Point): Layer {
  return transformLayer({ x, y }, [
    fillCircle(0, 0, 18, '#465083'),
    fillPath(traceMoonPhase(18, 270), '#FFFBE8'),
  ]);
}

/** Seen from the south, the Moon orbits clockwise and each phase is rotated by 180°. */
export default function drawMoonPhasesDiagram({ isSouthernHemisphere }: DiagramOptions): Diagram {
  const orientPoint = ([x, y]: Point): Point => [x, isSouthernHemisphere ? DIAGRAM_HEIGHT - y : y];
  const getOrbitPoint = (phaseDeg: number, radius = ORBIT_RADIUS): Point =>
    orientPoint(getPolarPoint(ORBIT_CENTER, radius, 180 - phaseDeg));
  const rotationDeg = isSouthernHemisphere ? 180 : 0;

  const phases = PHASES.map(({ phaseDeg, closeUp }) => {
    const [x, y] = orientPoint(closeUp);
    return [
      drawCloseUp(
        { x, y, radius: 44, backdrop: ['#0B1030', '#16295C'], target: getOrbitPoint(phaseDeg) },
        drawMoon({ x: 0, y: 0, radius: 31, phaseDeg, rotationDeg, shadowColor: '#3A4578' }),
      ),
      drawHalfLitMoon(getOrbitPoint(phaseDeg)),
      drawArrow(
        '#A5B4FC',
        5,
        getOrbitPoint(phaseDeg + 22),
        getOrbitPoint(phaseDeg + 43, 112),
        getOrbitPoint(phaseDeg + 64),
      ),
    ];
  });
  return {
    layers: [
      drawSpace(1, '#2B3585'),
      drawSolarDisc(-20, 170, 66),
      [140, 170, 200].map((y) => drawRay(LIGHT_COLOR, 5, [60, y], [112, y])),
      drawEarth({
        x: ORBIT_CENTER[0],
        y: ORBIT_CENTER[1],
        radius: 42,
        center: [170, isSouthernHemisphere ? -90 : 90],
      }),
      phases,
    ],
    markers: PHASES.map(({ marker }) => orientPoint(marker)),
  };
}
