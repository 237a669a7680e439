import {
  clipLayer,
  createGradient,
  createRandomGenerator,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  tracePolygon,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceCloud } from '@/art/layers/clouds';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky, drawSun } from '@/art/layers/sky';
import { drawAcacia } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const GIRAFFE =
  'M150 372C150 340 176 330 214 322C246 314 262 290 280 240L312 150Q316 128 338 128Q354 130 366 144L392 162Q398 176 384 179L342 172C330 220 322 290 310 344Q310 372 302 396L310 462L324 544H310L295 468L276 404Q236 414 198 400L176 462L168 544H155L159 458L162 420Q150 400 150 372Z';

function drawGiraffe(): Layer {
  const farLegs = fillPath(
    'M262 392L276 468L286 532H298L290 464L292 390ZM176 396L190 458L190 532H202L206 456L208 396Z',
    '#B9692B',
  );
  const tail = [
    strokePath('M156 354Q134 380 136 424', '#D98A35', 4),
    fillPath(traceLeaf([136, 416], 36, 94, 12), '#4A2418'),
  ];
  const mane = strokePath('M312 142L277 238Q262 284 240 310', '#7A3A1C', 10);
  const ossicones = strokePath('M326 132L320 108M338 130L337 106', '#7A3A1C', 6);
  const getRandom = createRandomGenerator(4);
  const patches = traceRepeated(120, (index) => {
    const row = Math.floor(index / 10);
    const center: Point = [140 + (index % 10) * 23 + (row % 2) * 11, 184 + row * 21];
    return tracePolygon(
      ...[0, 1, 2, 3, 4].map((corner) =>
        getPolarPoint(center, getRandom(8, 12), corner * 72 + index * 23),
      ),
    );
  });
  return [
    farLegs,
    tail,
    mane,
    ossicones,
    fillPath(traceLeaf([320, 142], 34, 200, 14), '#F2B155'),
    fillPath(GIRAFFE, createGradient(['#E9A24A', '#FFE3A0'], [0, 0], [1, 0])),
    clipLayer(GIRAFFE, [
      fillPath(patches, '#A9501F'),
      fillCircle(392, 172, 18, '#B9773F'),
      fillRect(140, 534, 200, 12, '#3A1E18'),
      drawGlow({ x: 210, y: 410, radius: 110, radiusY: 50, color: '#5A2018', opacity: 0.5 }),
    ]),
    fillCircle(346, 147, 4, '#2A1410'),
  ];
}

export default function drawDistanceToEquator(): CardArt {
  const mountKenya = fillPath(
    'M0 430Q70 400 104 346L116 358L128 338Q170 410 290 440H0Z',
    createGradient(['#FFF3E6', [0.3, '#B98BB0'], '#E9A888']),
  );
  const savanna = fillRect(
    0,
    430,
    500,
    270,
    createGradient(['#F0B550', [0.4, '#B5702A'], '#4A2A1C']),
  );
  const equatorLine = fillPath('M243 430h4L272 700H206Z', createGradient(['#FF7A66', '#E0202E']), {
    stroke: '#FFF6DC',
    strokeWidth: 3,
  });

  return {
    background: [
      drawSky([0, '#0F8F9E'], [0.32, '#8ED8C0'], [0.6, '#FFE29A']),
      drawSun({ x: 420, y: 280, radius: 36 }),
      fillPath(traceCloud(100, 190, 150) + traceCloud(190, 130, 80), '#FFFFFF80'),
      mountKenya,
      savanna,
      drawAcacia({ x: 424, y: 452 }, '#5B5A2A'),
      drawAcacia({ x: 56, y: 440, scale: 0.55 }, '#8A7440'),
      equatorLine,
      fillEllipse(216, 544, 126, 9, '#4A201859'),
    ],
    subject: drawGiraffe(),
    foreground: [
      drawGrassBlades({ seed: 2, count: 50, bounds: [0, 560, 150, 70], height: 80 }, '#6B4A1C'),
      drawGrassBlades({ seed: 3, count: 50, bounds: [340, 560, 160, 70], height: 80 }, '#6B4A1C'),
      drawDistantBirds(
        [
          [80, 270, 11],
          [116, 252, 8],
          [140, 280, 7],
        ],
        '#2A5A5E',
      ),
    ],
  };
}
