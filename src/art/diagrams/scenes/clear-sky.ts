import { createAbsoluteGradient, fadeLayer } from '@/art/drawing';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawHills, drawRidge } from '@/art/layers/terrain';

import type { Diagram } from '../diagram';
import { COLD_COLOR, drawArrow, drawGuide, WARM_COLOR } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';
import { drawHeapedCloud } from '../parts/clouds';
import { drawCottage, drawRoundTree, drawThermometer, drawVapor } from '../parts/scenery';

export default function drawClearSkyDiagram(): Diagram {
  const sinkingAir = createAbsoluteGradient(['#C9ECFF', '#FFE9B8', WARM_COLOR], [0, 50], [0, 230]);
  const fadingCloud = [
    drawHeapedCloud({ x: 408, y: 128, width: 132, seed: 3 }),
    fadeLayer(0.7, drawHeapedCloud({ x: 400, y: 186, width: 84 })),
    drawGuide('M366 244q-14-16 4-22q4-20 24-14q16-8 22 10q22 4 10 26Z', '#FFFFFF'),
    drawVapor({ seed: 5, count: 7, bounds: [372, 216, 48, 22] }, '#FFFFFF'),
  ];
  return {
    layers: [
      drawBackdrop('#1257BF', [0.5, '#3A9CEB'], [0.85, '#A7DFFA']),
      drawRidge({ seed: 4, y: 290, height: 50, peakCount: 4, fill: '#7FB2DE' }),
      drawHills({ seed: 7, y: 304, height: 36, fill: '#6CBF8B' }),
      drawGround(['#F7D95C', '#D99A2B'], [0, 316], [160, 294], [360, 312], [500, 300]),
      drawCottage({ x: 86, y: 314, scale: 0.85 }),
      drawRoundTree({ x: 36, y: 320, scale: 0.9 }),
      drawGrassBlades({ seed: 2, count: 90, bounds: [0, 334, 500, 10], height: 22 }, '#B87A1E'),
      fadingCloud,
      drawArrow(sinkingAir, 17, [16, 50], [170, 30], [170, 90], [162, 236]),
      drawArrow(sinkingAir, 17, [440, 30], [280, 26], [280, 90], [288, 236]),
      drawThermometer({ x: 226, y: 128, scale: 0.72 }, 0.15, COLD_COLOR),
      drawThermometer({ x: 226, y: 244, scale: 0.72 }, 0.9),
      drawDistantBirds(
        [
          [56, 130, 12],
          [86, 150, 8],
        ],
        '#FFFFFF',
      ),
    ],
    markers: [
      [226, 42],
      [120, 190],
      [462, 214],
    ],
  };
}
