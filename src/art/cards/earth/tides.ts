import {
  clipLayer,
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  interpolatePoint,
  strokePath,
  traceCircle,
  traceEllipse,
  tracePolygon,
  traceRect,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawMoon } from '@/art/layers/moon';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawTidalIsland(): Layer {
  const rock =
    'M230 352Q262 320 290 300V276h14V252h26V230l12-10 6-58 6 58 12 10v24h28v30Q430 312 470 352Z';
  const houses = traceRepeated(
    8,
    (index) => `M${268 + index * 21} ${346 - (index % 3) * 9}v-14l8-8 8 8v14Z`,
  );
  return [
    fillPath(rock, createGradient(['#C79AB8', '#5E5496'], [0, 0], [1, 0])),
    fillPath(houses, '#F2CDC2'),
    strokePath('M314 268v12M338 244v14M356 244v14M378 268v12', '#FFE9A8', 4),
  ];
}

function drawStrandedBoat(): Layer {
  const hull = 'M-140-74Q0-44 146-96Q130-20 84 0H-100Q-134-26-140-74Z';
  const bunting = traceRepeated(6, (index) => {
    const [x, y] = interpolatePoint([22, -240], [142, -100], 0.1 + index * 0.14);
    return tracePolygon([x, y], [x + 11, y + 13], [x - 8, y + 20]);
  });
  return transformLayer({ x: 196, y: 524, rotationDeg: -9 }, [
    strokePath('M22-60V-250M22-150L-70-176', '#5A3428', 6),
    strokePath('M-134-76L22-240L142-100', '#4A3450', 1.6),
    fillPath(bunting, '#FFD24D'),
    fillPath(
      traceRect(-92, -136, 82, 86, 5),
      createGradient(['#FFFFFF', '#D9C9D9'], [0, 0], [1, 0]),
    ),
    fillPath(
      traceRect(-100, -144, 98, 12, 4) +
        traceRect(-80, -120, 24, 24, 4) +
        traceRect(-46, -120, 24, 24, 4),
      '#1F4A78',
    ),
    fillPath(hull, createGradient(['#22B0C4', '#11578A'])),
    clipLayer(hull, [
      fillPath('M-150-34Q0-14 150-48V4H-150Z', '#D9453A'),
      strokePath('M-150-34Q0-14 150-48', '#FFF3E0', 5),
    ]),
    strokePath('M-140-74Q0-44 146-96', '#FFF3E0', 8),
    strokePath(traceCircle(50, -50, 13), '#FFFFFF', 8),
    strokePath(traceCircle(50, -50, 13), '#FF6B35', 8, {
      dashPattern: [10, 10.4],
      lineCap: 'butt',
    }),
  ]);
}

export default function drawTides(): CardArt {
  const sandFlat = fillPath(
    'M0 384Q160 364 300 380T500 372V700H0Z',
    createGradient(['#F5CFA8', '#C98F7A', '#5E4460']),
  );
  const pools = fillPath(
    'M500 400C380 396 330 420 400 440S380 490 350 520S420 570 500 580V540C420 530 430 510 470 476S430 426 500 416Z' +
      traceEllipse(70, 410, 80, 8),
    createGradient(['#FFE9D0', '#7FC2E0']),
  );
  const sandRipples = strokePath(
    traceScattered(
      { seed: 3, count: 36, bounds: [-10, 420, 380, 190] },
      (x, y) => `M${x} ${y}q10-5 20 0t20 0`,
    ),
    '#7A4A5A40',
    2,
  );
  const starfish = fillPath(
    traceRepeated(5, (index) => traceLeaf([312, 552], 22, index * 72 - 80, 10)),
    '#FF6B4A',
  );

  return {
    background: [
      drawSky([0, '#2F4A9E'], [0.3, '#9A8FD0'], [0.5, '#FFCFB8']),
      drawGlow({ x: 130, y: 160, radius: 150, color: '#FFF6E0', opacity: 0.6 }),
      drawMoon({ x: 130, y: 160, radius: 54 }),
      fillRect(0, 346, 500, 50, createGradient(['#3F8FC0', '#A5E3E3'])),
      drawTidalIsland(),
      sandFlat,
      strokePath('M0 384Q160 364 300 380T500 372', '#FFFFFF', 4),
      pools,
      sandRipples,
      fillEllipse(210, 526, 150, 16, '#3F2A5066'),
      drawDistantBirds(
        [
          [420, 150, 14],
          [450, 180, 9],
        ],
        '#FFFFFF',
      ),
    ],
    subject: drawStrandedBoat(),
    foreground: [
      strokePath('M324 412Q340 520 404 506', '#5A3428', 2),
      fillCircle(412, 502, 12, createGradient(['#FFB04D', '#E0452A'], [0, 0], [1, 1])),
      starfish,
    ],
  };
}
