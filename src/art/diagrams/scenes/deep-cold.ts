import { createGradient, fillRect } from '@/art/drawing';
import { drawGlow, drawSparkles, drawStars, drawSun } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { Diagram } from '../diagram';
import { drawArrow, drawRay, drawWave } from '../parts/arrows';
import { drawGround, drawHorizontalBackdrop } from '../parts/backdrops';
import { drawCottage } from '../parts/scenery';

export default function drawDeepColdDiagram(): Diagram {
  return {
    layers: [
      drawHorizontalBackdrop('#F2A98F', [0.3, '#7C8FD6'], [0.6, '#232F7D'], '#0B1245'),
      drawStars({ seed: 2, count: 50, bounds: [250, 0, 250, 200] }),
      drawSun({ x: 34, y: 186, radius: 19 }),
      drawRidge({ seed: 3, y: 268, height: 56, peakCount: 4, fill: '#8E9BDB' }),
      drawGround(
        ['#FFFFFF', '#A9BCF0'],
        [0, 262],
        [200, 256],
        [290, 270],
        [340, 330],
        [410, 300],
        [450, 200],
        [500, 170],
      ),
      fillRect(230, 0, 270, 340, createGradient(['#1B247000', '#1B247059'], [0, 0], [1, 0])),
      drawGlow({ x: 360, y: 296, radius: 90, radiusY: 40, color: '#38BDF8', opacity: 0.9 }),
      drawPines({ seed: 4, fromX: 6, toX: 96, y: 336, height: 70, count: 4, fill: '#4A5CA8' }),
      drawPines({ seed: 6, fromX: 430, toX: 500, y: 336, height: 76, count: 3, fill: '#1F2B6E' }),
      drawCottage({ x: 356, y: 320, scale: 0.75 }, '#B5433A', '#FFFFFF'),
      drawRay('#FFD23F', 7, [60, 202], [146, 258], [226, 196]),
      [272, 312].map((x) => drawWave('#FF9A4D', [x, 250], [x, 96], 38)),
      drawArrow('#7DD3FC', 14, [498, 120], [420, 130], [424, 220], [388, 262]),
      drawSparkles([
        [180, 290, 7],
        [226, 310, 5],
        [126, 316, 5],
      ]),
    ],
    markers: [
      [44, 130],
      [146, 292],
      [292, 56],
      [410, 122],
    ],
  };
}
