import {
  clipLayer,
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
} from '@/art/drawing';
import { drawMoon } from '@/art/layers/moon';
import { drawGlow } from '@/art/layers/sky';

import type { Diagram } from '../diagram';
import { drawGuide, drawRay, drawWave, LIGHT_COLOR } from '../parts/arrows';
import { DIAGRAM_BOUNDS, drawSpace } from '../parts/backdrops';
import { drawEarth, drawSolarDisc } from '../parts/bodies';

export default function drawLunarEclipseDiagram(): Diagram {
  const umbra = 'M190 140L500 160V240L190 260Z';
  const copperTones = { highlightColor: '#F08A4D', limbColor: '#9E2F22', mariaColor: '#4A1210' };
  return {
    layers: [
      drawSpace(16, '#23286B'),
      fillRect(...DIAGRAM_BOUNDS, createGradient(['#8F6FD699', '#5F7FF099'], [0, 0], [1, 0])),
      drawSolarDisc(-24, 200, 84),
      fillPath('M190 140L500 44V356L190 260Z', '#0B10308C'),
      fillPath(umbra, '#070920'),
      drawGuide('M376 0Q470 190 410 340'),
      drawMoon({ x: 390, y: 32, radius: 21 }),
      drawMoon({ x: 414, y: 100, radius: 21, highlightColor: '#CFCBC5', limbColor: '#918E99' }),
      drawMoon({ x: 426, y: 152, radius: 21, highlightColor: '#BDB8B3', limbColor: '#85828F' }),
      clipLayer(traceCircle(426, 152, 21.5), fillCircle(430, 200, 48, '#3A1418')),
      drawGlow({ x: 430, y: 208, radius: 56, color: '#F2603C' }),
      drawMoon({ x: 430, y: 208, radius: 21, ...copperTones }),
      drawEarth({ x: 190, y: 200, radius: 57 }),
      strokePath(traceCircle(190, 200, 60), '#FF7A4DB3', 4),
      strokePath('M66 139H190M66 261H190', LIGHT_COLOR, 4),
      drawRay('#FF5A45', 4, [190, 139], [394, 198]),
      drawRay('#FF5A45', 4, [190, 261], [394, 218]),
      drawWave('#8FDCFF', [184, 130], [166, 78], 16),
      drawWave('#8FDCFF', [184, 270], [166, 320], 16),
    ],
    markers: [
      [284, 202],
      [462, 92],
      [472, 164],
      [310, 268],
    ],
  };
}
