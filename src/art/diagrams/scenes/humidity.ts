import {
  clipLayer,
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { traceLeaf } from '@/art/layers/plants';
import { traceDrip } from '@/art/layers/water';

import type { Diagram } from '../diagram';
import { drawArrow, drawWave, MOTION_COLOR } from '../parts/arrows';
import { drawGround } from '../parts/backdrops';
import { drawSweatingChild, drawVapor } from '../parts/scenery';

const SHIRT = 'M-22 0q22 14 44 0l26 18-12 18-12-8v50h-48v-50l-12 8-12-18Z';
const RETURN_COLOR = '#1746B8';

function drawDesert(): Layer {
  return [
    fillRect(0, 0, 250, 340, createGradient(['#3D9BE9', [0.75, '#FFE2B0']])),
    fillPath('M110 280l16-44h46l8 20h26l14 24Z', '#E39A6B'),
    drawGround(['#F7CB7A', '#D98A3D'], [0, 272], [120, 286], [250, 274]),
    strokePath('M44 316V244M44 290H26V266M44 280H62V256', '#3F9A5C', 13),
  ];
}

function drawJungle(): Layer {
  return clipLayer(traceRect(250, 0, 250, 340), [
    fillRect(250, 0, 250, 340, createGradient(['#3F9A9E', [0.7, '#B5E0CF']])),
    drawBillows({ seed: 3, from: [250, 268], to: [500, 250], radius: 38 }, '#6DBB98', '#2F8565'),
    drawGround(['#3F9A55', '#1A5E40'], [250, 284], [380, 270], [500, 276]),
    fillPath(
      traceRepeated(5, (index) => traceLeaf([274, 346], 78, -140 + index * 28, 20)),
      '#124D38',
    ),
    drawVapor({ seed: 5, count: 46, bounds: [256, 8, 240, 230] }, '#E6FAFF'),
  ]);
}

export default function drawHumidityDiagram(): Diagram {
  return {
    layers: [
      drawDesert(),
      drawJungle(),
      drawVapor({ seed: 2, count: 5, bounds: [10, 10, 230, 110] }, '#E6FAFF'),
      strokePath('M250 0V340', '#FFFFFF', 3),
      strokePath('M0 132Q250 164 500 132', '#5B3A2E', 2.5),
      transformLayer({ x: 134, y: 142 }, fillPath(SHIRT, createGradient(['#FF9A85', '#F2604D']))),
      transformLayer({ x: 346, y: 144 }, fillPath(SHIRT, createGradient(['#D9453F', '#8F2238']))),
      fillPath(
        traceDrip(328, 234, 4) + traceDrip(362, 236, 4) + traceCircle(346, 254, 4),
        '#1D8FE8',
      ),
      strokePath('M112 136v14M156 139v14M324 140v14M368 137v14', '#FFD23F', 5),
      [98, 128, 158, 288, 312, 336].map((x) => drawWave(MOTION_COLOR, [x, 126], [x, 46], 26)),
      [188, 362, 386, 410].map((x) => drawArrow(RETURN_COLOR, 5, [x, 40], [x, 118])),
      drawSweatingChild({ x: 446, y: 330, scale: 0.66 }),
    ],
    markers: [
      [56, 86],
      [134, 252],
      [454, 80],
      [392, 296],
    ],
  };
}
