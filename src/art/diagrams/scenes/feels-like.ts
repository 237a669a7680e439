import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceRect,
  traceRepeated,
  type Color,
  type Layer,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawExplorerChild } from '@/art/layers/explorerChild';
import { drawSun } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH, type Diagram } from '../diagram';
import { COLD_COLOR, drawArrow, MOTION_COLOR } from '../parts/arrows';
import { drawGround } from '../parts/backdrops';
import { drawSweatingChild, drawThermometer, drawVapor } from '../parts/scenery';

const PANEL_WIDTH = DIAGRAM_WIDTH / 3;

function drawPanel(index: number, skyStops: Color[], groundStops: Color[]): Layer {
  const x = index * PANEL_WIDTH;
  return [
    fillRect(x, 0, PANEL_WIDTH, DIAGRAM_HEIGHT, createGradient(skyStops)),
    drawGround(groundStops, [x, 272], [x + 70, 254], [x + PANEL_WIDTH, 272]),
  ];
}

export default function drawFeelsLikeDiagram(): Diagram {
  const clothes = { coatColor: '#0E9F8E', hatColor: '#E8452F', scale: 0.82 };
  const displacedAir = traceRepeated(4, (index) =>
    traceTaperedCurve(
      [
        [254, 150 + index * 34],
        [286, 132 + index * 34],
        [300, 160 + index * 34],
        [330, 140 + index * 34],
      ],
      20,
    ),
  );
  return {
    layers: [
      drawPanel(0, ['#2F5FBF', '#B5D5F7'], ['#FFFFFF', '#B7CBF0']),
      drawPanel(1, ['#27408F', '#93AEDD'], ['#F0F6FF', '#A3B9E6']),
      drawPanel(2, ['#F58A4D', '#FFEBB0'], ['#8FD35F', '#2E8F52']),
      drawPines({ seed: 3, fromX: 0, toX: 160, y: 268, height: 64, count: 5, fill: '#6A8FD1' }),
      fillPath(traceRect(36, 116, 92, 192, 46), '#FF9A4D8C', {
        stroke: '#FF9A4D4D',
        strokeWidth: 16,
      }),
      drawExplorerChild({ x: 86, y: 298, ...clothes }),
      fillPath(displacedAir, createGradient(['#FF9A4DE6', '#FF9A4D59'], [0, 0], [1, 0])),
      drawExplorerChild({ x: 254, y: 298, isMirrored: true, rotationDeg: -5, ...clothes }),
      [150, 196, 242].map((y) => drawArrow(MOTION_COLOR, 7, [172, y], [190, y - 8], [208, y - 2])),
      drawArrow(MOTION_COLOR, 7, [180, 116], [240, 90], [306, 106]),
      drawSun({ x: 466, y: 40, radius: 18 }),
      drawVapor({ seed: 3, count: 22, bounds: [342, 90, 150, 160] }, '#FFFFFF'),
      drawSweatingChild({ x: 416, y: 298, scale: 0.86 }),
      [84, 250].map((x) => drawThermometer({ x, y: 72, scale: 0.75 }, 0.25, COLD_COLOR)),
      drawThermometer({ x: 404, y: 72, scale: 0.75 }, 0.85),
      strokePath('M167 0V340M333 0V340', '#FFFFFF', 3),
    ],
    markers: [
      [34, 310],
      [198, 310],
      [364, 310],
    ],
  };
}
