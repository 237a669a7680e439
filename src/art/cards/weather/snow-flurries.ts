import {
  clipLayer,
  createGradient,
  fillPath,
  getPolarPoint,
  strokePath,
  tracePolygon,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawSnowCrystals } from '@/art/layers/iceCrystals';
import { drawDots } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const CRYSTAL_CENTER: Point = [276, 214];

function drawMitten(): Layer {
  const sleeve = 'M-62 110H62L78 380H-78Z';
  const mitten =
    'M-56 80C-70 50-78 30-100 4C-128-34-92-60-66-26L-62-70C-60-170 76-170 76-66Q78 20 56 80Z';
  const stitches = traceRepeated(
    130,
    (index) => `M${-110 + (index % 13) * 15} ${-140 + Math.floor(index / 13) * 23}l4 7 4-7`,
  );
  const zigzags = [-92, 34].map((y) => `M-80 ${y}${'l11 12 11-12'.repeat(8)}`).join('');
  const knittedStar = traceRepeated(8, (index) =>
    traceLeaf(getPolarPoint([6, -22], 5, index * 45), 36, index * 45, 14),
  );
  const cuffRibs = traceRepeated(8, (index) => `M${-53 + index * 15} 82v38`);
  return transformLayer({ x: 236, y: 446, rotationDeg: 62, scale: 1.14 }, [
    fillPath(sleeve, createGradient(['#F5B83D', '#A8601A'], [0, 0], [1, 0])),
    fillPath(mitten, createGradient(['#FF6B5C', '#A8163A'], [0.1, 0], [1, 0])),
    clipLayer(mitten, [strokePath(stitches, '#6B0F2A44', 2), strokePath(zigzags, '#FFF3DC', 5)]),
    fillPath(knittedStar + traceRect(-68, 72, 136, 58, 14), '#FFF3DC'),
    strokePath(cuffRibs, '#CDB59A', 4),
  ]);
}

function drawLargeCrystal(): Layer {
  const plate = tracePolygon(
    ...Array.from({ length: 6 }, (_, index) =>
      getPolarPoint(CRYSTAL_CENTER, 28, CRYSTAL_CENTER[0] + index * 60),
    ),
  );
  return [
    drawSnowCrystals([[...CRYSTAL_CENTER, 116]], 11, '#8FD6F5'),
    drawSnowCrystals([[...CRYSTAL_CENTER, 116]], 5.5),
    fillPath(plate, '#CDEFFF99', { stroke: '#FFFFFF', strokeWidth: 4 }),
  ];
}

export default function drawSnowFlurries(): CardArt {
  const gusts =
    'M-10 270C70 280 140 220 120 166C104 130 50 150 66 186C90 230 170 110 260 60M330 560C440 540 490 440 456 390C436 364 400 386 420 410';
  return {
    background: [
      drawSky('#12354F', '#2F6F85', '#9ABFBD', '#C9DADB'),
      drawGlow({ x: 276, y: 214, radius: 220, color: '#C9F0FF', opacity: 0.5 }),
      drawPines({
        seed: 8,
        fromX: -30,
        toX: 530,
        y: 640,
        height: 320,
        count: 6,
        fill: '#2F667555',
      }),
      drawHills({ seed: 3, y: 600, height: 40, fill: '#D3E3F0' }),
      drawDots({
        seed: 9,
        count: 22,
        bounds: [0, 40, 500, 500],
        maxRadius: 17,
        color: '#FFFFFF1F',
      }),
      strokePath(gusts, '#FFFFFF18', 16),
      strokePath(gusts, '#FFFFFF', 4.5, { dashPattern: [0.1, 13, 0.1, 24, 0.1, 9] }),
    ],
    subject: [drawMitten(), drawLargeCrystal()],
    foreground: [
      drawDots({ seed: 3, count: 44, bounds: [0, 60, 500, 480], maxRadius: 3.4 }),
      drawSnowCrystals([
        [440, 130, 20],
        [60, 370, 18],
        [430, 310, 13],
      ]),
    ],
  };
}
