import {
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircles,
  traceRect,
  transformLayer,
  type Circle,
  type Color,
  type Layer,
} from '@/art/drawing';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawDots } from '@/art/layers/particles';
import { drawGlow } from '@/art/layers/sky';
import { drawWaterBeads } from '@/art/layers/water';

import type { Diagram } from '../diagram';
import {
  COLD_COLOR,
  drawArrow,
  drawGuide,
  drawRay,
  LIGHT_COLOR,
  MOTION_COLOR,
} from '../parts/arrows';
import { drawBackdrop } from '../parts/backdrops';
import { drawThermometer, drawVapor } from '../parts/scenery';

const CONDENSED_DROPS: Circle[] = [
  [-52, -112, 5],
  [-49, -68, 7],
  [-45, -28, 5],
  [52, -98, 6],
  [47, -48, 7],
  [-14, -50, 8],
  [22, -28, 7],
];

function drawGlass(x: number, drinkStops: Color[], content: Layer): Layer {
  return transformLayer({ x, y: 296 }, [
    fillEllipse(6, 2, 54, 8, '#3A1F1A4D'),
    fillPath('M-52-164H52L42-6Q41 0 34 0H-34Q-41 0-42-6Z', '#FFFFFF26', {
      stroke: '#FFFFFFCC',
      strokeWidth: 2.5,
    }),
    fillPath('M-46-134H46L38-10H-38Z', createGradient(drinkStops)),
    content,
    strokePath('M-40-150L-33-30', '#FFFFFF59', 5),
  ]);
}

export default function drawDewPointDiagram(): Diagram {
  const iceCubes = [-20, 17].map((x) =>
    transformLayer(
      { x, y: -124, rotationDeg: x },
      fillPath(traceRect(-15, -15, 30, 30, 6), '#F0FAFFD9'),
    ),
  );
  const condensation = [
    fillPath('M-50-134H50L42-4H-42Z', '#FFFFFF4D'),
    strokePath('M-14-96v44M22-80v50', '#1F7FD680', 6),
    drawDots({
      seed: 4,
      count: 90,
      bounds: [-40, -108, 80, 98],
      maxRadius: 1.8,
      color: '#FFFFFFB3',
    }),
    fillPath(traceCircles(CONDENSED_DROPS), '#5BBDF5'),
    drawWaterBeads(CONDENSED_DROPS, '#0B4F9E'),
  ];
  return {
    layers: [
      drawBackdrop('#0F4A66', '#1F8A94'),
      strokePath(
        traceMarkGrid({ origin: [0, 0], step: [56, 56], columnCount: 9, rowCount: 5 }, 'h56v56'),
        '#FFFFFF12',
        2,
      ),
      drawGlow({ x: 320, y: 180, radius: 190, color: '#BFF3FF', opacity: 0.35 }),
      fillRect(0, 274, 500, 66, createGradient(['#E9B575', '#A8683A'])),
      strokePath('M0 292H500M0 320H500', '#7A452633', 2),
      drawGlass(96, ['#FFB04D', '#D9601F'], []),
      fillEllipse(322, 299, 60, 7, '#BFE9FF99'),
      drawGlass(322, ['#7FD6FA', '#1F7FD6'], [iceCubes, condensation]),
      drawVapor({ seed: 7, count: 30, bounds: [20, 18, 460, 84] }, '#BFF3FF'),
      drawRay(MOTION_COLOR, 3, [196, 140], [150, 184], [188, 222]),
      drawArrow(MOTION_COLOR, 5, [220, 140], [260, 176]),
      drawArrow(MOTION_COLOR, 5, [218, 200], [262, 224]),
      drawThermometer({ x: 432, y: 270, scale: 1.9 }, 0.2, COLD_COLOR),
      drawGuide('M392 196H490', LIGHT_COLOR),
      drawWaterBeads(
        [
          [468, 218, 8],
          [478, 240, 5],
        ],
        '#38BDF8',
      ),
    ],
    markers: [
      [208, 84],
      [234, 262],
      [472, 168],
    ],
  };
}
