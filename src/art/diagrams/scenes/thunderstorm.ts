import {
  fillPath,
  formatPoint,
  setAlpha,
  strokePath,
  traceArc,
  traceCircles,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { drawSnowCrystals } from '@/art/layers/iceCrystals';
import { drawLightningBolt } from '@/art/layers/lightningBolt';
import { drawGlow, drawSparkles } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { Diagram } from '../diagram';
import { COLD_COLOR, drawArrow, LIGHT_COLOR, WARM_COLOR } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';
import { drawCloseUp } from '../parts/closeUp';
import { drawRainShaft, drawThundercloud } from '../parts/clouds';
import { drawCottage } from '../parts/scenery';

function drawCharges(centers: Point[], color: Color, relativeSymbol: string): Layer {
  return [
    fillPath(traceCircles(centers.map(([x, y]) => [x, y, 11])), color),
    strokePath(
      centers.map((center) => `M${formatPoint(center)}${relativeSymbol}`).join(''),
      '#FFFFFF',
      2.8,
    ),
  ];
}

export default function drawThunderstormDiagram(): Diagram {
  const soundWaves = [46, 72, 98].map((radius, index) =>
    strokePath(traceArc([268, 258], radius, -26, 24), setAlpha('#FFFFFF', 0.95 - index * 0.22), 4),
  );
  return {
    layers: [
      drawBackdrop('#171845', [0.55, '#4A3A86'], [0.9, '#E58F7E']),
      drawHills({ seed: 4, y: 312, height: 36, fill: '#4A3672' }),
      drawRainShaft(3, [170, 196, 70, 116]),
      drawThundercloud({
        x: 236,
        y: 200,
        width: 290,
        height: 184,
        palette: ['#F6DDF0', '#352F7A'],
        seed: 4,
      }),
      drawGround(['#261E52', '#15112F'], [0, 314], [250, 304], [500, 316]),
      drawGlow({ x: 264, y: 260, radius: 100, color: '#FFF1B8' }),
      drawLightningBolt({
        seed: 5,
        from: [262, 194],
        to: [268, 308],
        branchTips: [[222, 268]],
        glowColor: '#FDE68A',
      }),
      drawCharges(
        [160, 204, 248, 292, 336].map((x, index) => [x, 38 + (index % 2) * 8]),
        '#E8384F',
        'm-5 0h10m-5-5v10',
      ),
      drawCharges(
        [190, 230, 270, 310].map((x, index) => [x, 170 + (index % 2) * 6]),
        COLD_COLOR,
        'm-5 0h10',
      ),
      drawCloseUp({ x: 250, y: 108, radius: 35 }, [
        drawSnowCrystals([[-10, -11, 15]]),
        fillPath(traceBillows(3, [8, 12, 9], [15, 13, 9]), '#E0EAFF'),
        drawSparkles([[2, 1, 10]], LIGHT_COLOR),
      ]),
      drawArrow(WARM_COLOR, 13, [20, 292], [140, 294], [148, 160]),
      soundWaves,
      drawCottage({ x: 436, y: 320 }, '#8E82BD', '#3A2A63'),
    ],
    markers: [
      [70, 250],
      [300, 106],
      [222, 300],
      [400, 232],
    ],
  };
}
