import { createGradient, fillPath, fillRect, transformLayer, type Layer } from '@/art/drawing';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawGlow, drawSun } from '@/art/layers/sky';
import { drawWaterHighlights } from '@/art/layers/water';

import type { Diagram } from '../diagram';
import { COLD_COLOR, drawArrow, drawRay, MOTION_COLOR, WARM_COLOR } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';
import { drawHeapedCloud } from '../parts/clouds';
import { drawCottage } from '../parts/scenery';

function drawSailingBoat(): Layer {
  return transformLayer({ x: 150, y: 312 }, [
    fillPath('M0-52Q30-34 26-8H0ZM-4-44Q-8-24-22-8H-4Z', '#FFFFFF'),
    fillPath('M-28-5H32L22 7H-22Z', '#E8452F'),
  ]);
}

export default function drawWindDiagram(): Diagram {
  return {
    layers: [
      drawBackdrop('#3A9FE8', [0.5, '#9ADAF7'], [0.8, '#F2FAF2']),
      drawSun({ x: 456, y: 42, radius: 24 }),
      fillRect(0, 268, 500, 72, createGradient(['#2FB7DE', '#0A62AE'])),
      drawWaterHighlights({ seed: 4, x: 80, y: 280, width: 130, height: 56, color: '#FFFFFF66' }),
      drawGround(['#FFFFFF', '#D5F3FA'], [212, 340], [250, 280], [340, 260], [500, 262]),
      drawGround(['#FFE6A3', '#E9A94D'], [226, 340], [264, 276], [380, 248], [500, 254]),
      drawGlow({ x: 400, y: 256, radius: 120, radiusY: 50, color: WARM_COLOR }),
      drawGrassBlades(
        { seed: 3, count: 40, bounds: [390, 326, 110, 16], height: 36, slant: 0.6 },
        '#5E9A45',
      ),
      drawCottage({ x: 340, y: 308, scale: 0.75 }, '#FFFFFF', '#0E8FA8'),
      drawSailingBoat(),
      drawHeapedCloud({ x: 366, y: 58, width: 84 }),
      drawRay('#FFC933', 6, [460, 80], [464, 236]),
      drawArrow(WARM_COLOR, 14, [366, 236], [416, 200], [392, 98]),
      drawArrow(MOTION_COLOR, 10, [356, 80], [240, 48], [122, 76]),
      drawArrow(COLD_COLOR, 12, [92, 86], [52, 130], [78, 204]),
      drawArrow(COLD_COLOR, 18, [102, 228], [200, 248], [322, 232]),
      drawDistantBirds(
        [
          [210, 130, 14],
          [250, 150, 10],
        ],
        '#FFFFFF',
      ),
    ],
    markers: [
      [452, 284],
      [358, 156],
      [112, 146],
      [222, 204],
    ],
  };
}
