import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { traceCloud } from '@/art/layers/clouds';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawHills } from '@/art/layers/terrain';

import type { Diagram } from '../diagram';
import { drawArrow, MOTION_COLOR } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';
import { drawRoundTree } from '../parts/scenery';

const FORECAST_COUNT = 10;
const COLUMN_COUNT = 5;
const RAINY_INDEXES = [1, 4, 7];

function drawForecastTile(index: number): Layer {
  const tile = traceRect(-36, -33, 72, 66, 12);
  const content = RAINY_INDEXES.includes(index)
    ? [
        fillPath(tile, createGradient(['#1E3A8A', '#2563EB']), {
          stroke: '#FFFFFF',
          strokeWidth: 3,
        }),
        fillPath(traceCloud(0, 2, 52), '#DCE6F7'),
        strokePath('M-13 10l-4 13M1 10l-4 13M15 10l-4 13', '#8FDCFF', 4),
      ]
    : [
        fillPath(tile, createGradient(['#BFE6FF', '#FFF6D6'])),
        fillCircle(0, -2, 12, '#FBB324'),
        strokePath(
          traceRadialTicks({ center: [0, -2], radius: 17, length: 5, count: 8 }),
          '#FBB324',
          3,
        ),
        index % 2 === 0 ? fillPath(traceCloud(10, 22, 30 + index * 2), '#FFFFFF') : [],
      ];
  return transformLayer(
    { x: 86 + (index % COLUMN_COUNT) * 82, y: 52 + Math.floor(index / COLUMN_COUNT) * 76 },
    content,
  );
}

function drawInstruments(): Layer {
  return [
    strokePath('M50 316V280M78 316V280M64 250V226M50 226H78M134 246v26', '#F1F5F9', 3),
    fillPath(
      traceRect(42, 250, 44, 34, 3) + traceCircle(48, 226, 5) + traceCircle(80, 226, 5),
      '#FFFFFF',
    ),
    strokePath('M49 259h30M49 267h30M49 275h30', '#94A3B8', 2),
    fillEllipse(134, 224, 20, 23, createRadialGradient(['#FFD9C2', '#F2603C'], [0.35, 0.3], 0.7)),
    fillRect(128, 270, 12, 11, '#FFFFFF'),
  ];
}

function drawComputer(): Layer {
  return [
    fillPath(traceRect(244, 232, 112, 76, 8), '#1E293B'),
    fillRect(251, 239, 98, 62, '#0C4A8E'),
    strokePath(
      'M258 272Q300 270 342 246M258 272Q306 274 342 262M258 272Q300 268 342 280M258 272Q300 276 342 294',
      '#7DD3FC',
      2,
    ),
    fillPath('M238 308H362l12 14H226Z', createGradient(['#F1F5F9', '#94A3B8'])),
  ];
}

export default function drawChanceOfRainDiagram(): Diagram {
  return {
    layers: [
      drawBackdrop('#3558C4', '#4C9BE6', '#A8DDF5'),
      drawHills({ seed: 2, y: 306, height: 44, fill: '#6DB8AE' }),
      drawGround(['#7CC963', '#2E8F52'], [0, 304], [250, 314], [500, 302]),
      drawRoundTree({ x: 458, y: 320, scale: 0.9 }),
      Array.from({ length: FORECAST_COUNT }, (_, index) => drawForecastTile(index)),
      [176, 252, 332, 408].map((x) => drawArrow(MOTION_COLOR, 4, [300, 232], [x, 214], [x, 178])),
      drawInstruments(),
      drawArrow(MOTION_COLOR, 7, [156, 274], [222, 274]),
      drawComputer(),
    ],
    markers: [
      [106, 308],
      [386, 268],
      [460, 90],
    ],
  };
}
