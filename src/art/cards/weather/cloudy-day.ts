import {
  createGradient,
  fillPath,
  fillRect,
  tracePolygon,
  traceRect,
  traceRepeated,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

/** `[x, top, width]` of each tower. */
const TOWERS = [
  [196, 344, 34],
  [262, 284, 42],
  [338, 356, 32],
];

function drawCastle(): Layer {
  const hall = traceRect(200, 366, 130, 76);
  const hallRoof = 'M206 368l14-28h92l16 28Z';
  const towers = TOWERS.map(([x, top, width]) => [
    fillRect(
      x - width / 2,
      top,
      width,
      444 - top,
      createGradient(['#FFF3D0', '#EBCB98', '#8C8196'], [0, 0], [1, 0]),
    ),
    fillPath(
      tracePolygon(
        [x - width * 0.66, top + 2],
        [x, top - width * 1.5],
        [x + width * 0.66, top + 2],
      ),
      createGradient(['#FF9560', '#8E2F3A'], [0.2, 0], [0.9, 0]),
    ),
  ]);
  const curtainWall =
    traceRect(166, 416, 204, 36) +
    traceRepeated(11, (index) => traceRect(166 + index * 19.3, 407, 11, 10));
  const windows = [
    [258, 300],
    [258, 336],
    [192, 360],
    [334, 370],
    [224, 380],
    [294, 380],
    [308, 380],
  ]
    .map(([x, y]) => traceRect(x, y, 8, 16, 4))
    .join('');
  const gate = 'M250 452v-16a12 12 0 0 1 24 0v16Z';
  const pennant = 'M261 226v-28q16-2 34 8q-18 2-32 8v12Z';
  return [
    fillPath(hall, '#C9AE94'),
    fillPath(hallRoof + pennant, '#C4503F'),
    towers,
    fillPath(curtainWall, createGradient(['#FBE5B4', '#9A8B94'], [0, 0], [1, 0])),
    fillPath(windows + gate, '#3D3550'),
  ];
}

function drawCrag(): Layer {
  const rock = 'M160 450H376L392 490L420 516L446 600H84L116 520L144 498Z';
  const litFaces =
    'M160 450H250L226 490L236 520L196 580L190 510L160 540L100 560L116 520L144 498ZM280 452h30l-8 40-24 30 8-40Z';
  return [
    fillPath(rock, createGradient(['#5B6078', '#27374D'])),
    fillPath(litFaces, createGradient(['#D7BC8E', '#566273'])),
  ];
}

function drawCloudCover(): Layer {
  return [
    drawBillows(
      { seed: 4, from: [-20, 300], to: [520, 270], radius: 46 },
      '#B9C6D8',
      '#8FA2BC',
      '#A9B8C900',
    ),
    drawBillows({ seed: 8, from: [270, 146], to: [520, 160], radius: 66 }, '#FFF3D6', '#FFF3D600'),
    drawBillows(
      { seed: 8, from: [276, 152], to: [526, 166], radius: 66 },
      '#8797B5',
      '#6A7C9E',
      '#8497B3',
    ),
    drawBillows(
      { seed: 5, from: [-30, 200], to: [70, 214], radius: 52 },
      '#F3ECDD',
      '#8797B5',
      '#7F92B0',
    ),
    drawBillows({ seed: 2, from: [-20, 46], to: [520, 30], radius: 72 }, '#FFF3D6', '#FFF3D6'),
    drawBillows({ seed: 2, from: [-20, 40], to: [520, 28], radius: 72 }, '#36436A', '#66779C'),
  ];
}

export default function drawCloudyDay(): CardArt {
  const sky = drawSky('#3E8FD6', [0.22, '#7FBDE8'], [0.42, '#93A6C0'], [0.72, '#E5DFC8']);
  const sunbeams =
    'M128 128L130 560H210L142 124ZM152 124L250 560H370L172 122ZM182 120L410 540H490L194 116Z';
  return {
    background: [
      sky,
      drawGlow({ x: 140, y: 100, radius: 150, color: '#FFF8DC', opacity: 1 }),
      drawCloudCover(),
      drawHills({ seed: 4, y: 490, height: 80, fill: '#8B9FB2' }),
      drawHills({ seed: 7, y: 540, height: 70, peakCount: 2, fill: '#587888' }),
      fillPath(sunbeams, createGradient(['#FFF3C400', [0.12, '#FFF3C499'], '#FFF3C400'])),
    ],
    subject: [drawCrag(), drawCastle()],
    foreground: [
      drawPines({ seed: 3, fromX: -10, toX: 510, y: 620, height: 110, count: 20, fill: '#1F4048' }),
      fillRect(0, 590, 500, 110, '#1F4048'),
      drawDistantBirds(
        [
          [86, 350, 14],
          [56, 378, 10],
          [420, 340, 10],
        ],
        '#36436A',
      ),
    ],
  };
}
