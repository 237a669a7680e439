import {
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceRepeated,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawPerson } from '@/art/layers/person';
import { drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { Diagram } from '../diagram';
import { drawBackdrop, drawGround } from '../parts/backdrops';
import { drawCottage, drawRoundTree } from '../parts/scenery';

const HORIZON_Y = 270;

/** Draws the part of the Sun's daily circle that is above the horizon, with `sunCount` marks on it. */
function drawSunArc(height: number, radius: number, sunCount: number, color: Color): Layer {
  const center: Point = [250, HORIZON_Y - height + radius];
  const suns = traceRepeated(sunCount, (index) =>
    traceCircle(...getPolarPoint(center, radius, 270 + (index - (sunCount - 1) / 2) * 19), 7),
  );
  return [
    strokePath(traceCircle(...center, radius), color, 3),
    fillPath(suns, '#FFFBEB', { stroke: color, strokeWidth: 3 }),
    drawSun({ x: 250, y: HORIZON_Y - height, radius: 16 }),
  ];
}

export default function drawDayLengthDiagram(): Diagram {
  return {
    layers: [
      drawBackdrop('#173F9E', [0.5, '#3587DB'], [0.8, '#F5BFA0']),
      drawSunArc(232, 226, 9, '#FFB02E'),
      drawSunArc(152, 178, 7, '#7CE8A0'),
      drawSunArc(76, 134, 5, '#CDEBFF'),
      drawHills({ seed: 3, y: 276, height: 22, fill: '#5F8FA8' }),
      drawGround(['#7CC963', '#236B4A'], [0, 278], [250, 268], [500, 278]),
      drawCottage({ x: 250, y: 314 }),
      drawRoundTree({ x: 306, y: 318, scale: 0.85 }),
      drawPines({ seed: 5, fromX: 410, toX: 500, y: 336, height: 66, count: 4, fill: '#17543F' }),
      drawPerson({
        x: 184,
        y: 324,
        height: 44,
        pose: 'pointing',
        color: '#26325E',
        coatColor: '#E8452F',
        skinColor: '#F6C39A',
      }),
    ],
    markers: [
      [298, 232],
      [334, 172],
      [372, 112],
    ],
  };
}
