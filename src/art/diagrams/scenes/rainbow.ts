import {
  createRadialGradient,
  fadeLayer,
  fillPath,
  strokePath,
  traceArc,
  traceCircle,
  traceLine,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawExplorerChild } from '@/art/layers/explorerChild';
import { drawRain } from '@/art/layers/particles';
import { drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { Diagram } from '../diagram';
import { drawRay } from '../parts/arrows';
import { drawGround, drawHorizontalBackdrop } from '../parts/backdrops';
import { drawCloseUp } from '../parts/closeUp';
import { drawRoundTree } from '../parts/scenery';

/** From the outer edge of the bow to the inner edge. */
const SPECTRUM = ['#F43F4E', '#FF9A2F', '#FFE04D', '#4ADE80', '#38A8F8', '#9B6BF5'];

/** Violet is refracted most, so it leaves at a smaller angle to the incoming ray than red. */
function drawRefraction(): Layer {
  return [
    fillPath(traceCircle(22, -8, 50), createRadialGradient(['#7DD3FC26', '#7DD3FC80']), {
      stroke: '#DFF4FF',
      strokeWidth: 2,
    }),
    SPECTRUM.map((color, index) =>
      strokePath(
        traceLine(
          [-3, -51],
          [69 + index * 0.4, -26 + index * 1.3],
          [33 - index * 2.6, 41],
          [-36 - index * 8, 104 - index * 3.4],
        ),
        color,
        2.8,
      ),
    ),
    strokePath('M-90-51H-3', '#FFFFFF', 5),
  ];
}

export default function drawRainbowDiagram(): Diagram {
  return {
    layers: [
      drawHorizontalBackdrop('#58B5F0', '#5B7FB8', '#3A4775'),
      drawSun({ x: 34, y: 150, radius: 22 }),
      drawRain({ seed: 3, count: 110, bounds: [290, 40, 220, 250], length: 18 }),
      fadeLayer(
        0.9,
        SPECTRUM.map((color, index) =>
          strokePath(traceArc([420, 330], 176 - index * 7, 180, 359), color, 7.5),
        ),
      ),
      drawBillows({ seed: 4, from: [310, 14], to: [510, 30], radius: 42 }, '#8E9BC0', '#3A4570'),
      drawHills({ seed: 6, y: 312, height: 36, fill: '#4E9B7A' }),
      drawGround(['#A5DE5E', '#2E8F52'], [0, 300], [130, 296], [330, 326], [500, 312]),
      drawRoundTree({ x: 446, y: 326, scale: 0.8 }),
      drawRay('#FFFFFF', 4, [62, 158], [296, 202]),
      drawRay('#FF8A8A', 4, [298, 208], [140, 258]),
      drawExplorerChild({
        x: 108,
        y: 330,
        scale: 0.42,
        coatColor: '#FFD23F',
        hatColor: '#EF4444',
        rightArm: [
          [36, -126],
          [58, -136],
        ],
      }),
      transformLayer(
        { x: 216, y: 88, scale: 0.9 },
        drawCloseUp({ x: 0, y: 0, radius: 86, target: [112, 118] }, drawRefraction()),
      ),
    ],
    markers: [
      [40, 206],
      [146, 34],
      [310, 62],
      [226, 264],
    ],
  };
}
