import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircles,
  type Circle,
} from '@/art/drawing';
import { drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawWaterBeads } from '@/art/layers/water';

import type { Diagram } from '../diagram';
import { drawArrow, drawGuide, drawRay, LIGHT_COLOR, WARM_COLOR } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';
import { drawCloseUp } from '../parts/closeUp';
import { drawHeapedCloud } from '../parts/clouds';
import { drawCottage, drawRoundTree } from '../parts/scenery';

const DROPLETS: Circle[] = [
  [-20, -18, 16],
  [20, -20, 12],
  [8, 16, 18],
  [-28, 22, 10],
  [38, 8, 7],
];

export default function drawCloudsDiagram(): Diagram {
  const bubbleFill = createRadialGradient([[0.4, '#FFB36B33'], '#FF9A4DB3']);
  return {
    layers: [
      drawBackdrop('#1F82DB', '#7CCBF5', '#E2F6FA'),
      drawSun({ x: 48, y: 50, radius: 25 }),
      drawHills({ seed: 2, y: 286, height: 46, fill: '#8CCDB5' }),
      drawGround(['#9EDB63', '#2E8F52'], [0, 290], [250, 270], [500, 294]),
      fillPath('M170 286H290L350 340H100Z', createGradient(['#F8D265', '#D98A2B'])),
      strokePath(
        'M194 288L150 340M218 288L200 340M242 288L250 340M266 288L300 340',
        '#A85F1A66',
        3,
      ),
      drawCottage({ x: 404, y: 308, scale: 0.85 }),
      drawRoundTree({ x: 458, y: 314 }),
      drawRay(LIGHT_COLOR, 6, [64, 88], [158, 280]),
      drawGuide('M0 142H500', '#FFFFFF'),
      drawHeapedCloud({ x: 236, y: 142, width: 210, height: 116, seed: 4 }),
      fillCircle(222, 264, 17, bubbleFill),
      fillCircle(246, 222, 23, bubbleFill),
      fillCircle(222, 174, 29, bubbleFill),
      drawArrow(WARM_COLOR, 9, [282, 280], [298, 226], [286, 164]),
      drawCloseUp({ x: 426, y: 74, radius: 54, target: [300, 100] }, [
        drawWaterBeads(DROPLETS, '#38BDF8'),
        fillPath(traceCircles(DROPLETS.map(([x, y]) => [x + 1, y, 2.6])), '#F59E0B'),
      ]),
    ],
    markers: [
      [118, 300],
      [330, 222],
      [360, 160],
      [462, 128],
    ],
  };
}
