import { fillEllipse } from '@/art/drawing';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { Diagram } from '../diagram';
import { COLD_COLOR, drawArrow, WARM_COLOR } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';
import { drawHeapedCloud, drawRainShaft, RAIN_CLOUD_PALETTE } from '../parts/clouds';
import { drawCottage, drawRoundTree, drawVapor } from '../parts/scenery';

export default function drawShowersDiagram(): Diagram {
  return {
    layers: [
      drawBackdrop('#1F74D1', '#74C0F2', '#DDF3F8'),
      drawSun({ x: 456, y: 60, radius: 22 }),
      drawHills({ seed: 8, y: 290, height: 40, fill: '#84C4AE' }),
      drawRainShaft(5, [272, 186, 100, 112]),
      drawGround(['#9EDB63', '#2E8F52'], [0, 288], [160, 280], [360, 298], [500, 284]),
      fillEllipse(432, 300, 30, 4, '#CDEEFF'),
      drawRoundTree({ x: 108, y: 298, scale: 0.6 }),
      drawCottage({ x: 236, y: 300, scale: 0.6 }),
      drawHeapedCloud({ x: 52, y: 190, width: 78 }),
      drawHeapedCloud({ x: 168, y: 190, width: 124, height: 128, seed: 4 }),
      drawHeapedCloud({
        x: 318,
        y: 190,
        width: 146,
        height: 172,
        palette: RAIN_CLOUD_PALETTE,
        seed: 7,
      }),
      drawCloudStreaks(
        [
          [444, 112, 44],
          [456, 148, 32],
          [436, 180, 24],
        ],
        '#FFFFFFCC',
      ),
      drawArrow(WARM_COLOR, 7, [52, 278], [52, 210]),
      drawArrow(WARM_COLOR, 13, [168, 278], [168, 156]),
      drawVapor({ seed: 8, count: 11, bounds: [142, 96, 54, 36] }, '#1D8FE0'),
      drawArrow(COLD_COLOR, 13, [322, 120], [320, 200], [312, 258]),
    ],
    markers: [
      [52, 312],
      [168, 312],
      [312, 312],
      [444, 232],
    ],
  };
}
