import { createGradient, fillPath, fillRect, strokePath, transformLayer } from '@/art/drawing';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawSun } from '@/art/layers/sky';

import type { Diagram } from '../diagram';
import { drawArrow, drawRay, drawWave, MOTION_COLOR } from '../parts/arrows';
import { drawBackdrop } from '../parts/backdrops';
import { drawHeapedCloud } from '../parts/clouds';

export default function drawHeatDiagram(): Diagram {
  const dome = 'M44 290C50 20 450 20 456 290';
  const cracks =
    'M0 306l40-6 26 12 44-10 40 10 46-8 44 10M40 300l10-18M110 302l-6-20M196 304l8-22M66 312l-16 28M150 312l12 14-8 14M110 302l-4 24 -48 2M162 326l56 2 22-14';
  return {
    layers: [
      drawBackdrop('#2A7FD9', '#9FD5F2'),
      drawHeapedCloud({ x: 28, y: 140, width: 84 }),
      drawHeapedCloud({ x: 476, y: 132, width: 84, seed: 4 }),
      fillPath(dome, createGradient(['#FFD27A', '#FF9A4D', '#F2603C']), {
        stroke: '#FFF4D6',
        strokeWidth: 4,
      }),
      drawSun({ x: 170, y: 36, radius: 24 }),
      transformLayer(
        { x: 262, y: 284, scale: 0.36 },
        drawBuildingRow({
          seed: 4,
          y: 0,
          height: 230,
          count: 6,
          roofPitch: 0,
          fill: createGradient(['#8F3448', '#5B2440']),
          windowColor: '#FFD873',
        }),
      ),
      fillRect(0, 282, 500, 58, createGradient(['#F0BC6B', '#B56A2E'])),
      strokePath(cracks, '#7A3F1F', 2.2),
      fillPath('M256 282H450L500 316V340H290Z', createGradient(['#6B4A55', '#3F2C3F'])),
      strokePath('M356 288L410 340', '#FFE9B8', 3, { dashPattern: [10, 12] }),
      drawArrow(MOTION_COLOR, 13, [250, 8], [250, 66]),
      drawArrow(MOTION_COLOR, 13, [352, 22], [338, 84]),
      drawArrow(MOTION_COLOR, 13, [92, 54], [112, 114]),
      drawRay('#FFFBE0', 7, [174, 70], [204, 266]),
      [104, 140].map((x) => drawWave('#B91C1C', [x, 276], [x, 204], 24)),
      [300, 332, 364].map((x) => drawWave('#B91C1C', [x, 204], [x, 146], 22)),
    ],
    markers: [
      [298, 44],
      [226, 156],
      [122, 310],
      [332, 306],
    ],
  };
}
