import {
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceLine,
  traceRect,
  traceScattered,
  transformLayer,
  type Bounds,
  type Color,
  type Layer,
} from '@/art/drawing';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const BACKLIT_COLOR = '#2A0F35';

function drawLitClouds(): Layer {
  const traceStreaks = (seed: number, bounds: Bounds, thickness: number): string =>
    traceScattered({ seed, count: 18, bounds }, (x, y, getRandom) =>
      traceLeaf([x, y], getRandom(140, 280), -7, thickness * getRandom(0.5, 1)),
    );
  return [
    fillPath(traceStreaks(3, [-120, 60, 560, 240], 40), createGradient(['#FF6F91', '#FFB067'])),
    fillPath(traceStreaks(3, [-122, 51, 560, 240], 34), createGradient(['#5F2A8A', '#D6407F'])),
    fillPath(traceStreaks(8, [-120, 320, 560, 130], 11), createGradient(['#FFA463', '#FFF0A8'])),
  ];
}

function drawPainting(): Layer {
  const canvas = traceRect(84, 226, 216, 168, 3);
  const brushStrokes: [pathData: string, color: Color][] = [
    ['M110 254Q190 244 274 252', '#7A3FC2'],
    ['M110 280Q190 284 274 274', '#F0458F'],
    ['M110 304Q190 298 274 302', '#FF7F3D'],
    ['M110 328Q190 332 274 326', '#FFC43D'],
  ];
  const paintedSea = 'M108 352Q190 346 276 352M108 370H206';
  return [
    fillPath(canvas, '#FFF0DC', { stroke: '#5A2440', strokeWidth: 4 }),
    brushStrokes.map(([pathData, color]) => strokePath(pathData, color, 29)),
    fillCircle(220, 330, 23, '#FFFDEB'),
    strokePath(paintedSea, '#4F35A0', 23),
    strokePath(traceLine([204, 350], [238, 350]), '#FFD98A', 4),
  ];
}

function drawEasel(): Layer {
  const legs = 'M182 190L106 570M202 190L280 570M192 170V548M126 476H260';
  const ledgeAndClamp = traceRect(70, 392, 270, 14, 4) + traceRect(164, 214, 56, 18, 4);
  const rimLight = 'M252 410L285 566';
  const brushes = 'M316 370l-4-40M324 370l12-44';
  const bristles = traceLeaf([312, 332], 20, -96, 9) + traceLeaf([336, 328], 20, -74, 9);
  return [
    strokePath(legs, '#43183D', 12),
    strokePath(rimLight, '#FFB86B', 2.4),
    drawPainting(),
    strokePath(brushes, BACKLIT_COLOR, 3.5),
    fillPath(ledgeAndClamp + bristles + traceRect(307, 362, 26, 32, 4), BACKLIT_COLOR),
  ];
}

function drawPalette(): Layer {
  const board = 'M-50 0C-50-44 44-50 54-8C58 12 30 4 26 18C30 44-50 46-50 0Z';
  const paintBlobs = ['#7A3FC2', '#F0458F', '#FF7F3D', '#FFD23D'].map((color, index) =>
    fillCircle(...getPolarPoint([-6, 2], 26, 130 + index * 52), 9, color),
  );
  return transformLayer({ x: 112, y: 452, rotationDeg: -64 }, [
    fillPath(board + traceCircle(34, -12, 7), '#E8B58A', { fillRule: 'evenodd' }),
    paintBlobs,
  ]);
}

export default function drawSunsetGlow(): CardArt {
  const sky = drawSky('#35207A', [0.28, '#B02F86'], [0.48, '#FA5F55'], [0.67, '#FFC857']);
  const sea = [
    fillRect(0, 470, 500, 230, createGradient(['#F5806B', [0.4, '#852C7A'], '#35207A'])),
    drawWaterHighlights({ seed: 3, x: 400, y: 476, width: 130, height: 110, color: '#FFE9A8' }),
  ];
  const clifftop = 'M0 536Q200 526 320 562Q400 600 500 620V700H0Z';
  return {
    background: [
      sky,
      drawLitClouds(),
      drawSun({ x: 400, y: 452, radius: 44, color: '#FFF8D6' }),
      sea,
      fillPath(clifftop, BACKLIT_COLOR),
      drawDistantBirds(
        [
          [400, 250, 16],
          [440, 280, 10],
        ],
        BACKLIT_COLOR,
      ),
    ],
    subject: [drawEasel(), drawPalette()],
    foreground: drawGrassBlades(
      { seed: 3, count: 60, bounds: [0, 560, 340, 20], height: 60 },
      BACKLIT_COLOR,
    ),
  };
}
