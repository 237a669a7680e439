import {
  createGradient,
  fillPath,
  traceCircle,
  traceRect,
  transformLayer,
  type Color,
  type Layer,
} from '@/art/drawing';
import { drawMoon } from '@/art/layers/moon';
import { drawGlow } from '@/art/layers/sky';

import type { Diagram } from '../diagram';
import { drawRay, LIGHT_COLOR } from '../parts/arrows';
import { drawSpace } from '../parts/backdrops';
import { drawEarth, drawSolarDisc } from '../parts/bodies';

const MONTH_COLORS = [
  '#7DB8F5',
  '#A5C8F7',
  '#7CD69A',
  '#F59AC0',
  '#A5DE5E',
  '#F2605C',
  '#FFC933',
  '#3FC1C9',
  '#F5A13D',
  '#D9703A',
  '#A8795A',
  '#3B82F6',
];

function drawCalendarPage(color: Color, index: number): Layer {
  const hasBlueMoon = index === MONTH_COLORS.length - 1;
  const moons = hasBlueMoon
    ? traceCircle(-12, 5, 9) + traceCircle(12, 5, 9)
    : traceCircle(0, 5, 10);
  return transformLayer({ x: 95 + (index % 6) * 62, y: 250 + Math.floor(index / 6) * 54 }, [
    fillPath(
      traceRect(-27, -23, 54, 46, 7),
      createGradient([
        [0.24, color],
        [0.25, '#111845'],
      ]),
      { stroke: hasBlueMoon ? '#FFFFFF' : '#FFFFFF33', strokeWidth: 2 },
    ),
    fillPath(moons, '#FFF8DC'),
  ]);
}

export default function drawFullMoonDiagram(): Diagram {
  return {
    layers: [
      drawSpace(14, '#3A3F9E'),
      drawGlow({ x: 200, y: 120, radius: 420, radiusY: 150, color: '#8FA0FF', opacity: 0.45 }),
      fillPath('M240 104L500 122V166L240 184Z', '#04061FB3'),
      drawSolarDisc(-6, 120, 64),
      drawEarth({ x: 240, y: 144, radius: 40 }),
      drawGlow({ x: 424, y: 70, radius: 90, color: '#DDE6FF' }),
      drawMoon({ x: 424, y: 70, radius: 36 }),
      drawRay(LIGHT_COLOR, 6, [70, 62], [368, 62]),
      drawRay(LIGHT_COLOR, 6, [76, 144], [178, 144]),
      drawRay('#FFFFFF', 3, [382, 88], [294, 124]),
      MONTH_COLORS.map(drawCalendarPage),
    ],
    markers: [
      [150, 30],
      [346, 140],
      [38, 276],
      [462, 304],
    ],
  };
}
