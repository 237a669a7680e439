import {
  createGradient,
  fillCircle,
  fillPath,
  type Circle,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawMoon } from '@/art/layers/moon';
import { drawGlow } from '@/art/layers/sky';

import type { Diagram } from '../diagram';
import { drawSpace } from '../parts/backdrops';
import { drawEarth, drawNightSide, drawSolarDisc } from '../parts/bodies';
import { drawCloseUp } from '../parts/closeUp';

function drawEclipseView(
  x: number,
  target: Point | undefined,
  skyColor: Color,
  moon: Circle,
): Layer {
  return drawCloseUp({ x, y: 280, radius: 44, backdrop: [skyColor, skyColor], target }, [
    drawGlow({ x: 0, y: 0, radius: 66, color: '#DCE8FF', opacity: 1 }),
    fillCircle(0, 0, 26.5, '#FFFFFFB3'),
    fillCircle(0, 0, 24, '#FFD23F'),
    fillCircle(...moon, '#0B1030'),
  ]);
}

export default function drawSolarEclipseDiagram(): Diagram {
  const earth = { x: 452, y: 116, radius: 88 };
  return {
    layers: [
      drawSpace(7, '#2A2466'),
      fillPath(
        'M30 50L452 28V204L30 182Z',
        createGradient(['#FFC27A', '#8A7FD6', '#5F6FD0'], [0, 0], [1, 0]),
      ),
      drawSolarDisc(24, 116, 68),
      drawEarth({ ...earth, center: [60, 20] }),
      fillPath('M240 96L384 62Q408 116 384 170L240 136Z', '#0B103073'),
      fillPath('M240 96L376 112Q382 116 376 120L240 136Z', '#05081F'),
      drawMoon({ x: 240, y: 116, radius: 20 }),
      drawNightSide([240, 116, 20], 180),
      drawEclipseView(130, [300, 142], '#27509E', [13, -9, 25]),
      drawEclipseView(270, [378, 117], '#0B1030', [0, 0, 24.5]),
      drawEclipseView(410, undefined, '#1F3A80', [0, 0, 20]),
    ],
    markers: [
      [232, 66],
      [78, 296],
      [218, 296],
      [358, 296],
    ],
  };
}
