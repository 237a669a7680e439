import { fillPath, traceCircles, type Circle } from '@/art/drawing';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawDots } from '@/art/layers/particles';
import { drawHills } from '@/art/layers/terrain';

import type { Diagram } from '../diagram';
import { drawArrow, drawGuide, MOTION_COLOR, WARM_COLOR } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';
import { drawCloseUp } from '../parts/closeUp';
import { drawRainShaft, drawThundercloud } from '../parts/clouds';
import { drawCottage } from '../parts/scenery';

const GROWING_STONES: Circle[] = [
  [134, 128, 4],
  [154, 94, 6],
  [190, 76, 8],
  [230, 86, 10],
  [258, 122, 12],
  [272, 168, 14],
];
const LAYER_COLORS = ['#F4FAFF', '#86C5EE', '#F4FAFF', '#86C5EE', '#FFFFFF'];

export default function drawHailDiagram(): Diagram {
  const crossSection = LAYER_COLORS.map((color, index) =>
    fillPath(
      traceRoundedOutline({
        seed: index + 2,
        x: 0,
        y: 0,
        radius: 52 - index * 10.5,
        vertexCount: 14,
        roughness: 0.08,
      }),
      color,
    ),
  );
  return {
    layers: [
      drawBackdrop('#12304A', [0.55, '#2F6A78'], [0.92, '#C9D9A0']),
      drawHills({ seed: 7, y: 310, height: 40, fill: '#4A8070' }),
      drawRainShaft(6, [246, 214, 84, 100]),
      drawThundercloud({
        x: 192,
        y: 220,
        width: 300,
        height: 206,
        palette: ['#C5DCE8', '#1F3F5E'],
        seed: 9,
      }),
      drawGround(['#2F6B4C', '#143A30'], [0, 312], [250, 304], [500, 314]),
      drawCottage({ x: 420, y: 322, scale: 0.9 }, '#D9DFD0', '#8A3B35'),
      drawDots({
        seed: 3,
        count: 60,
        bounds: [140, 58, 116, 84],
        maxRadius: 2.6,
        color: '#0B7BD1',
      }),
      drawArrow(WARM_COLOR, 16, [20, 296], [126, 296], [128, 164]),
      drawArrow(WARM_COLOR, 11, [110, 300], [190, 280], [188, 150]),
      drawGuide('M134 128Q156 70 200 76T272 168', '#FFFFFF'),
      fillPath(traceCircles(GROWING_STONES), '#FFFFFF', { stroke: '#2B6CA8', strokeWidth: 2 }),
      drawArrow(MOTION_COLOR, 8, [274, 188], [278, 230], [276, 276]),
      drawDots({ seed: 5, count: 14, bounds: [236, 228, 84, 76], maxRadius: 6 }),
      drawDots({ seed: 7, count: 30, bounds: [200, 310, 170, 22], maxRadius: 5.5 }),
      drawCloseUp({ x: 416, y: 140, radius: 64, target: [286, 166] }, crossSection),
    ],
    markers: [
      [74, 240],
      [196, 38],
      [456, 200],
      [340, 270],
    ],
  };
}
