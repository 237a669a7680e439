import { createGradient, fillEllipse, fillPath, strokePath } from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawFogBand } from '@/art/layers/clouds';
import { traceFrostNeedles, traceIceSpikes } from '@/art/layers/iceCrystals';
import { drawGlow } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';
import { drawWaterBeads, generateBeads } from '@/art/layers/water';

import type { Diagram } from '../diagram';
import { COLD_COLOR, drawArrow, MOTION_COLOR } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';
import { drawThermometer } from '../parts/scenery';

export default function drawFreezingFogDiagram(): Diagram {
  const fence = [
    strokePath('M380 150Q440 164 500 156M380 240Q440 254 500 246', '#3D4566', 3),
    strokePath(
      traceFrostNeedles({ seed: 2, from: [410, 155], to: [500, 158], count: 36, length: 9 }) +
        traceFrostNeedles({ seed: 5, from: [410, 245], to: [500, 248], count: 36, length: 9 }),
      '#FFFFFF',
      1.8,
    ),
    fillPath(
      'M366 330V72l22-16 22 16V330Z',
      createGradient(['#8A6753', '#4A342F'], [0, 0], [1, 0]),
    ),
    strokePath('M386 90v70M398 130v90M384 210v80', '#2E1F1F66', 2),
  ];
  const rime = [
    fillPath(
      traceIceSpikes({ seed: 4, from: [368, 72], to: [368, 296], count: 15, length: 104 }, 180),
      '#BFDDF7',
    ),
    fillPath(
      traceIceSpikes({ seed: 9, from: [372, 68], to: [372, 300], count: 21, length: 78 }, 180),
      '#FFFFFF',
    ),
    drawBillows({ seed: 3, from: [368, 72], to: [368, 310], radius: 9 }, '#FFFFFF', '#E3F0FF'),
  ];
  return {
    layers: [
      drawBackdrop('#4A5F94', '#7389B5', '#B4C4DE'),
      drawGlow({ x: 110, y: 50, radius: 110, color: '#FFF3DC' }),
      drawPines({ seed: 7, fromX: 0, toX: 500, y: 304, height: 130, count: 11, fill: '#5C72A3' }),
      drawFogBand(286, 130, '#D3DFF0CC'),
      drawGround(['#F4F8FF', '#B7C8EA'], [0, 312], [250, 298], [500, 310]),
      fence,
      rime,
      fillEllipse(386, 330, 60, 12, '#E6EEFC'),
      drawWaterBeads(
        generateBeads({ seed: 6, count: 46, bounds: [70, 70, 210, 190] }, 7),
        '#38BDF8',
      ),
      drawArrow(MOTION_COLOR, 8, [120, 124], [180, 108], [250, 120]),
      drawArrow(MOTION_COLOR, 8, [110, 214], [170, 226], [244, 212]),
      drawArrow('#9BE7FF', 7, [356, 44], [290, 44]),
      drawThermometer({ x: 36, y: 270, scale: 0.9 }, 0.05, COLD_COLOR),
    ],
    markers: [
      [48, 150],
      [190, 168],
      [392, 196],
      [246, 44],
    ],
  };
}
