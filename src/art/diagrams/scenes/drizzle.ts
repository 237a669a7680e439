import {
  createGradient,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircle,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawExplorerChild } from '@/art/layers/explorerChild';
import { drawRain } from '@/art/layers/particles';
import { drawHills } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';
import { drawWaterBeads } from '@/art/layers/water';

import type { Diagram } from '../diagram';
import { drawArrow, MOTION_COLOR } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';
import { drawCloseUp } from '../parts/closeUp';

function drawUmbrella(): Layer {
  return transformLayer({ x: 262, y: 228, rotationDeg: 8 }, [
    strokePath('M0-34V46', '#3B2A3A', 3),
    fillPath(
      'M-48 0Q-42-32 0-32T48 0Q32-9 16 0Q0-9-16 0Q-32-9-48 0Z',
      createGradient(['#FF7A5C', '#D9303E']),
    ),
    strokePath('M0-32Q-14-22-16-1M0-32Q14-22 16-1', '#FFFFFF66', 1.6),
  ]);
}

export default function drawDrizzleDiagram(): Diagram {
  return {
    layers: [
      drawBackdrop('#6DB6EE', [0.22, '#BFE1F7'], [0.34, '#5F7F9C'], '#9DB8C2'),
      drawHills({ seed: 5, y: 276, height: 60, fill: '#7A9FA6' }),
      drawPines({ seed: 3, fromX: 0, toX: 170, y: 296, height: 80, count: 7, fill: '#5A858A' }),
      drawGround(['#5C9E7A', '#245E4C'], [0, 292], [250, 282], [500, 298]),
      fillEllipse(170, 322, 62, 8, '#BFDDE8B3'),
      drawBillows({ seed: 6, from: [-10, 84], to: [510, 84], radius: 22 }, '#FFFFFF', '#C3D0E0'),
      drawBillows({ seed: 2, from: [-10, 108], to: [510, 108], radius: 19 }, '#CFDAE8', '#8797B2'),
      drawRain({
        seed: 4,
        count: 380,
        bounds: [-10, 122, 510, 200],
        length: 4,
        slant: 0.9,
        color: '#F0FAFFCC',
      }),
      drawUmbrella(),
      drawExplorerChild({
        x: 240,
        y: 328,
        scale: 0.5,
        coatColor: '#FFD23F',
        hatColor: '#0E9F8E',
        rightArm: [
          [24, -100],
          [32, -112],
        ],
      }),
      drawArrow(MOTION_COLOR, 6, [90, 180], [110, 246], [196, 252]),
      drawArrow(MOTION_COLOR, 5, [60, 220], [90, 278], [180, 284]),
      drawCloseUp({ x: 220, y: 96, radius: 38 }, [
        fillPath(
          traceCircle(-5, -8, 7) +
            traceCircle(6, -12, 5) +
            traceCircle(-22, -14, 3) +
            traceCircle(22, 0, 3) +
            traceCircle(8, -28, 3),
          '#BAE6FD',
        ),
        drawArrow(MOTION_COLOR, 3, [-3, 3], [-3, 22]),
      ]),
      drawCloseUp(
        { x: 410, y: 212, radius: 62, target: [324, 168] },
        drawWaterBeads(
          [
            [20, 2, 30],
            [-36, -16, 6],
            [-32, 18, 7],
          ],
          '#38BDF8',
        ),
      ),
    ],
    markers: [
      [70, 94],
      [260, 66],
      [366, 264],
      [64, 274],
    ],
  };
}
