import { createAbsoluteGradient, createGradient, fillPath, fillRect } from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawSun } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';
import { drawWaterHighlights } from '@/art/layers/water';

import type { Diagram } from '../diagram';
import { drawArrow, drawRay, drawWave, LIGHT_COLOR, MOTION_COLOR } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';
import { drawHeapedCloud, drawRainShaft, RAIN_CLOUD_PALETTE } from '../parts/clouds';
import { drawCottage } from '../parts/scenery';

const WATER_GRADIENT = createAbsoluteGradient(['#35B5EA', '#0B5FB0'], [0, 258], [0, 340]);

export default function drawWeatherDiagram(): Diagram {
  const mountains = [
    fillPath(
      'M230 290L330 190L356 212L420 150L500 226V300Z',
      createGradient(['#8196C9', '#4F8F9A']),
    ),
    fillPath('M420 150L500 226V300H452L428 220L436 196ZM330 190l26 22-8 60-16-48Z', '#27407340'),
    fillPath('M420 150l30 29-17-4-9 12-10-12-19 0Z', '#FFFFFF'),
  ];
  const sea = [
    fillRect(0, 258, 300, 82, WATER_GRADIENT),
    drawWaterHighlights({ seed: 2, x: 66, y: 268, width: 110, height: 60, color: '#FFF7CCB3' }),
  ];
  const land = [
    fillPath('M168 340Q190 280 262 256H330V340Z', '#F7E2A8'),
    drawGround(['#9AD86A', '#2E8F52'], [186, 340], [216, 270], [330, 240], [500, 252]),
    fillPath(
      traceTaperedCurve(
        [
          [410, 246],
          [440, 310],
          [300, 262],
          [290, 330],
          [166, 318],
        ],
        4,
        22,
      ),
      WATER_GRADIENT,
    ),
    drawPines({ seed: 3, fromX: 420, toX: 500, y: 326, height: 64, count: 4, fill: '#14603F' }),
    drawCottage({ x: 300, y: 272, scale: 0.6 }),
  ];
  return {
    layers: [
      drawBackdrop('#2B8FE0', '#8FD3F7', '#E5F7FB'),
      drawSun({ x: 58, y: 58, radius: 27 }),
      mountains,
      sea,
      land,
      drawRainShaft(4, [366, 112, 100, 120]),
      drawHeapedCloud({ x: 186, y: 116, width: 130 }),
      drawHeapedCloud({
        x: 414,
        y: 118,
        width: 156,
        height: 96,
        palette: RAIN_CLOUD_PALETTE,
        seed: 5,
      }),
      drawRay(LIGHT_COLOR, 6, [60, 100], [66, 240]),
      [130, 166, 202].map((x) => drawWave('#0E7AC4', [x - 8, 250], [x + 10, 140])),
      drawArrow(MOTION_COLOR, 8, [250, 68], [286, 50], [326, 60]),
      drawArrow(MOTION_COLOR, 5, [318, 298], [280, 314], [226, 316]),
    ],
    markers: [
      [128, 284],
      [140, 50],
      [290, 98],
      [366, 300],
    ],
  };
}
