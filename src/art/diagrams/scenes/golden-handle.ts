import {
  clipLayer,
  createAbsoluteGradient,
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceArc,
  traceEllipse,
} from '@/art/drawing';
import { drawMoon } from '@/art/layers/moon';
import { drawGlow } from '@/art/layers/sky';

import type { Diagram } from '../diagram';
import { drawRay, LIGHT_COLOR } from '../parts/arrows';
import { drawSpace } from '../parts/backdrops';
import { drawSolarDisc } from '../parts/bodies';
import { drawCloseUp } from '../parts/closeUp';

export default function drawGoldenHandleDiagram(): Diagram {
  const mountains = 'M318 268L352 222L366 228L398 172L416 196L440 164L470 214L500 204V330Z';
  const craters =
    traceEllipse(56, 262, 30, 7) +
    traceEllipse(140, 304, 40, 10) +
    traceEllipse(160, 240, 16, 4) +
    traceEllipse(34, 318, 18, 5) +
    traceEllipse(270, 318, 22, 6);
  const moonView = [
    drawMoon({ x: 26, y: 30, radius: 84, phaseDeg: 122 }),
    fillCircle(-17, -21, 10, '#222F63'),
    drawGlow({ x: -20, y: -26, radius: 30, color: '#FFC933', opacity: 0.5 }),
    strokePath(traceArc([-12, -20], 16, 110, 300), '#FFD23F', 4),
  ];
  return {
    layers: [
      drawSpace(12, '#1D1F55'),
      fillRect(0, 130, 500, 84, createGradient(['#8A7FD600', '#9A86DBB3'])),
      fillPath('M250 250L296 222L318 230L344 204L380 230L470 176L500 190V300Z', '#4A4A85'),
      drawSolarDisc(14, 180, 32),
      drawGlow({ x: 420, y: 186, radius: 80, color: '#FFC933' }),
      fillPath(mountains, '#565A94'),
      clipLayer(mountains, [
        fillRect(300, 150, 200, 62, createGradient(['#FFF4C2', '#FFB02E'])),
        fillPath('M398 172l4 60 14-36ZM440 164l8 110 52 30V190Z', '#565A94'),
      ]),
      fillCircle(
        110,
        820,
        604,
        createAbsoluteGradient(
          ['#E9E2CF', [0.35, '#A9A4A8'], [0.55, '#3F426B'], '#2B2D5C'],
          [0, 0],
          [500, 0],
        ),
      ),
      fillPath(craters, '#23254A66', { stroke: '#FFFFFF40', strokeWidth: 2 }),
      drawRay(LIGHT_COLOR, 5, [60, 190], [368, 190]),
      drawCloseUp(
        { x: 270, y: 76, radius: 62, backdrop: ['#0B1030', '#16295C'], target: [398, 168] },
        moonView,
      ),
    ],
    markers: [
      [110, 152],
      [296, 274],
      [446, 128],
      [206, 48],
    ],
  };
}
