import { createGradient, fillPath, strokePath, traceCircle } from '@/art/drawing';
import { drawSnowCrystals } from '@/art/layers/iceCrystals';
import { drawDots } from '@/art/layers/particles';
import { drawHills } from '@/art/layers/terrain';
import { drawWaterBeads } from '@/art/layers/water';

import type { Diagram } from '../diagram';
import { COLD_COLOR, drawArrow } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';
import { drawCloseUp } from '../parts/closeUp';
import { drawHeapedCloud, drawRainShaft, RAIN_CLOUD_PALETTE } from '../parts/clouds';
import { drawCottage, drawRoundTree } from '../parts/scenery';

const BUN_SHAPED_DROP = 'M-18 10C-22-20 34-20 30 10Q28 20 6 17Q-16 20-18 10Z';

export default function drawRainDiagram(): Diagram {
  const dropFill = createGradient(['#E0F5FF', '#38BDF8']);
  return {
    layers: [
      drawBackdrop('#3E6BB0', '#7FA3CC', '#B9D3DE'),
      drawHills({ seed: 3, y: 312, height: 50, fill: '#6A9FA0' }),
      drawRainShaft(2, [90, 214, 320, 116]),
      drawGround(['#58A968', '#1F6B4C'], [0, 312], [180, 322], [500, 312]),
      drawCottage({ x: 96, y: 326, scale: 0.85 }),
      drawRoundTree({ x: 42, y: 328, scale: 0.9 }),
      drawHeapedCloud({
        x: 250,
        y: 220,
        width: 440,
        height: 206,
        palette: RAIN_CLOUD_PALETTE,
        seed: 3,
      }),
      drawCloseUp(
        { x: 112, y: 158, radius: 42 },
        drawDots({
          seed: 3,
          count: 60,
          bounds: [-42, -42, 84, 84],
          maxRadius: 2.6,
          color: '#BAE6FD',
        }),
      ),
      drawCloseUp(
        { x: 236, y: 72, radius: 42 },
        drawSnowCrystals(
          [
            [-10, -6, 22],
            [20, 18, 12],
            [22, -18, 7],
          ],
          2.2,
        ),
      ),
      drawCloseUp({ x: 346, y: 152, radius: 42 }, [
        strokePath('M-9-36v10M0-40v12M9-36v10', '#FFFFFF80', 2),
        fillPath(
          traceCircle(0, -6, 16) +
            traceCircle(9, 10, 6) +
            traceCircle(-12, 20, 4) +
            traceCircle(4, 29, 3.4) +
            traceCircle(22, 22, 3) +
            traceCircle(-26, 8, 3),
          dropFill,
        ),
      ]),
      drawCloseUp({ x: 424, y: 272, radius: 50 }, [
        fillPath(BUN_SHAPED_DROP, dropFill),
        drawWaterBeads(
          [
            [-28, -16, 8],
            [-6, -31, 5],
            [-16, 32, 6],
          ],
          '#38BDF8',
        ),
        strokePath('M-9 0q4-7 12-7', '#FFFFFF', 3),
      ]),
      drawArrow(COLD_COLOR, 6, [140, 118], [152, 92], [180, 84]),
      drawArrow(COLD_COLOR, 6, [284, 74], [312, 78], [324, 100]),
      drawArrow(COLD_COLOR, 6, [392, 166], [416, 180], [420, 208]),
    ],
    markers: [
      [76, 126],
      [198, 38],
      [306, 182],
      [368, 292],
    ],
  };
}
