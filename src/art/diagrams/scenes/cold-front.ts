import { createGradient, fillPath, strokePath } from '@/art/drawing';
import { drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { Diagram } from '../diagram';
import { COLD_COLOR, drawArrow, MOTION_COLOR, WARM_COLOR } from '../parts/arrows';
import { drawGround, drawHorizontalBackdrop } from '../parts/backdrops';
import { drawRainShaft, drawThundercloud, RAIN_CLOUD_PALETTE } from '../parts/clouds';
import { drawCottage, drawRoundTree, drawThermometer } from '../parts/scenery';

export default function drawColdFrontDiagram(): Diagram {
  const frontLine = 'M0 128C150 132 290 190 306 310';
  return {
    layers: [
      drawHorizontalBackdrop('#4FA8EE', [0.5, '#8CA3CF'], '#FFD29A'),
      drawSun({ x: 44, y: 44, radius: 18 }),
      drawHills({ seed: 3, y: 306, height: 40, fill: '#7FA89A' }),
      fillPath(`${frontLine}H0Z`, createGradient(['#8FD0FFB3', '#1D5FDBCC'], [0, 0], [1, 0.6])),
      drawRainShaft(2, [236, 164, 76, 144]),
      drawThundercloud({
        x: 290,
        y: 168,
        width: 200,
        height: 152,
        palette: RAIN_CLOUD_PALETTE,
        seed: 2,
      }),
      strokePath(frontLine, '#1746B8', 5),
      drawGround(['#76BE5E', '#246E48'], [0, 304], [250, 302], [500, 306]),
      drawRoundTree({ x: 340, y: 322, scale: 0.7, rotationDeg: 12 }),
      drawCottage({ x: 400, y: 326, scale: 0.7 }),
      drawArrow(MOTION_COLOR, 15, [96, 270], [250, 272]),
      drawArrow(MOTION_COLOR, 9, [90, 208], [140, 210], [188, 226]),
      drawArrow(WARM_COLOR, 15, [440, 268], [340, 274], [314, 150]),
      drawThermometer({ x: 44, y: 268, scale: 0.85 }, 0.15, COLD_COLOR),
      drawThermometer({ x: 464, y: 226, scale: 0.85 }, 0.9),
    ],
    markers: [
      [160, 308],
      [390, 214],
      [290, 76],
      [44, 172],
    ],
  };
}
