import { createGradient, fillPath, fillRect, type Layer } from '@/art/drawing';
import { drawBillows, traceBillows } from '@/art/layers/billows';
import { drawGlow, drawStars, drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { Diagram } from '../diagram';
import { drawArrow, drawWave, MOTION_COLOR } from '../parts/arrows';
import { drawGround, drawHorizontalBackdrop } from '../parts/backdrops';
import { drawCottage, drawRoundTree } from '../parts/scenery';

function drawChurch(): Layer {
  return [
    fillPath('M238 320V176h26v96h44v48Z', createGradient(['#A9A6C9', '#FFF1DE'], [0, 0], [0.4, 0])),
    fillPath(
      'M234 178l17-50 17 50ZM264 254h38l10 20h-48ZM246 204v-12a5 5 0 0 1 10 0v12Z',
      '#7A3B55',
    ),
  ];
}

export default function drawFogDiagram(): Diagram {
  return {
    layers: [
      drawHorizontalBackdrop('#141C5C', [0.45, '#6467B8'], [0.78, '#E8A6A6'], '#FFD9A0'),
      drawStars({ seed: 3, count: 40, bounds: [0, 0, 230, 170] }),
      drawSun({ x: 456, y: 74, radius: 23 }),
      drawHills({ seed: 4, y: 244, height: 60, fill: '#7A76B8' }),
      drawBillows({ seed: 3, from: [90, 242], to: [400, 246], radius: 26 }, '#E4E0F7', '#B9B9E3'),
      fillRect(0, 250, 500, 90, '#B9B9E3'),
      drawChurch(),
      drawCottage({ x: 200, y: 322, scale: 0.7 }),
      drawGround(['#2F5C7A', '#16304F'], [0, 176], [90, 170], [150, 290], [220, 340]),
      drawGround(['#9ACB6B', '#3A7F5C'], [290, 340], [380, 296], [450, 226], [500, 220]),
      fillPath(
        traceBillows(7, [140, 262, 26], [380, 268, 26]),
        createGradient(['#FFFFFF', '#FFFFFFE6', '#FFFFFF00']),
      ),
      drawGlow({ x: 256, y: 300, radius: 220, radiusY: 70, color: '#FFFFFF', opacity: 1 }),
      drawPines({ seed: 2, fromX: 0, toX: 110, y: 340, height: 90, count: 4, fill: '#0E2140' }),
      drawRoundTree({ x: 462, y: 300, scale: 0.8 }),
      [26, 62].map((x) => drawWave('#FF9A4D', [x, 168], [x, 70], 32)),
      drawArrow('#7DD3FC', 11, [78, 170], [126, 172], [146, 236]),
      [366, 396].map((x) => drawWave(MOTION_COLOR, [x, 218], [x + 6, 150], 24)),
    ],
    markers: [
      [102, 92],
      [92, 232],
      [318, 256],
      [440, 170],
    ],
  };
}
