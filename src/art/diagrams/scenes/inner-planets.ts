import {
  fillEllipse,
  fillPath,
  strokePath,
  traceEllipse,
  type Color,
  type Layer,
} from '@/art/drawing';
import { drawPlanet } from '@/art/layers/planets';
import { drawGlow, drawSparkles } from '@/art/layers/sky';
import { tracePine } from '@/art/layers/trees';

import type { Diagram } from '../diagram';
import { drawArrow, drawGuide, MOTION_COLOR } from '../parts/arrows';
import { drawSpace } from '../parts/backdrops';
import { drawEarth, drawSolarDisc } from '../parts/bodies';
import { drawCloseUp } from '../parts/closeUp';

function drawTwilightView(x: number, backdrop: Color[], planetX: number): Layer {
  return drawCloseUp({ x, y: 274, radius: 50, backdrop }, [
    drawGlow({ x: planetX, y: -16, radius: 24, color: '#FFFFFF', opacity: 0.8 }),
    drawSparkles([[planetX, -16, 11]]),
    fillEllipse(0, 54, 80, 24, '#1B1640'),
    fillPath(tracePine(-planetX * 2, 38, 36), '#1B1640'),
  ]);
}

export default function drawInnerPlanetsDiagram(): Diagram {
  const venus = { planet: 'venus', shadowColor: '#4A4585' } as const;
  return {
    layers: [
      drawSpace(20, '#33246E'),
      strokePath(
        traceEllipse(250, 112, 170, 76) + traceEllipse(250, 108, 80, 34),
        '#FFFFFF66',
        1.8,
      ),
      drawGuide('M250 290L86 134M250 290L414 134'),
      drawSolarDisc(250, 104, 26),
      drawPlanet({
        planet: 'mercury',
        x: 329,
        y: 112,
        radius: 9,
        litFraction: 0.5,
        sunAngleDeg: 180,
        shadowColor: '#4A4585',
      }),
      drawPlanet({ ...venus, x: 204, y: 39, radius: 10, sunAngleDeg: 50 }),
      drawPlanet({ ...venus, x: 84, y: 128, radius: 19, litFraction: 0.5, sunAngleDeg: -6 }),
      drawPlanet({ ...venus, x: 200, y: 184, radius: 28, litFraction: 0.25, sunAngleDeg: -40 }),
      drawPlanet({ ...venus, x: 416, y: 128, radius: 19, litFraction: 0.5, sunAngleDeg: 186 }),
      drawArrow(MOTION_COLOR, 6, [272, 188], [310, 186], [342, 176]),
      drawEarth({ x: 250, y: 300, radius: 34, center: [180, 70], sunAngleDeg: 270 }),
      drawTwilightView(70, ['#23246E', '#A8559E', '#FF9A4D'], -12),
      drawTwilightView(430, ['#1B3F9E', '#6FA8E0', '#FFE2A8'], 12),
      strokePath('M80 152L74 222M420 152L426 222', '#FFFFFF', 2),
    ],
    markers: [
      [340, 66],
      [40, 128],
      [236, 222],
      [460, 128],
    ],
  };
}
