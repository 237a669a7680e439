import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceRect,
  traceRepeated,
  type Layer,
} from '@/art/drawing';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawCat(): Layer {
  const body =
    'M96 424C70 380 96 318 136 284Q146 272 144 258Q128 236 138 210L134 164 168 188Q182 184 194 188L220 164 222 208Q230 220 232 232L240 240Q234 262 212 268C230 306 214 346 210 408Q228 412 224 424Z';
  const tail = 'M104 414C50 420 44 466 58 500Q66 530 42 534';
  const stripes =
    'M132 290q20 4 32 20q-22-6-42-10ZM110 316q26 2 42 22q-26-8-48-10ZM94 348q24-2 40 14q-22-4-44-2ZM140 226l26 8-24 4Z';
  return [
    strokePath(tail, '#2E2448', 18),
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#241C40', '#5E4468'], [0, 0], [1, 0.3]),
      rimColor: '#FFC48A',
      shadowOffset: [-4, -1],
    }),
    fillPath(stripes, '#17122E'),
    fillPath(
      'M212 268C224 294 221 322 215 352Q186 316 194 268ZM190 424q-2-16 20-16q18 4 14 16Z',
      '#F7D9C4',
    ),
    fillPath('M142 178L160 192 145 204ZM214 180L215 202 202 193Z', '#D9808E'),
    fillPath('M196 224q10-12 22 0q-10 12-22 0Z', '#D9F56A'),
    strokePath('M210 220v8M132 376Q176 366 176 420', '#17122E', 3.5),
    strokePath('M218 250l44-2M216 254l40 12M206 252l-34 8', '#FFE7CFB3', 1.4),
  ];
}

function drawRooftop(): Layer {
  const mortar = traceRepeated(
    6,
    (index) =>
      `M90 ${466 + index * 20}h140M${118 + (index % 2) * 22} ${446 + index * 20}v20m44 0v-20m44 0v20`,
  );
  const tiles = traceRepeated(
    5,
    (row) => `M${-20 - (row % 2) * 18} ${560 + row * 26}` + 'q16 24 36 7'.repeat(15),
  );
  return [
    fillRect(90, 440, 140, 160, createGradient(['#4E2238', '#B4523E'], [0, 0], [1, 0])),
    strokePath(mortar, '#2A142E73', 2),
    drawRimLitShape({
      pathData: traceRect(78, 424, 164, 22, 3),
      fill: '#5A4460',
      rimColor: '#FFC48A',
      shadowOffset: [-4, 0],
    }),
    drawRimLitShape({
      pathData: 'M0 540L500 638V700H0Z',
      fill: '#4A1E34',
      rimColor: '#F08A5A',
      shadowOffset: [0, 4],
    }),
    strokePath(tiles, '#96443E', 2.5),
  ];
}

export default function drawEveningMercury(): CardArt {
  return {
    background: [
      drawSky([0, '#1F3560'], [0.34, '#56608F'], [0.6, '#C77C78'], [0.76, '#FFAE5C']),
      drawStars({ seed: 71, count: 30, bounds: [0, 0, 500, 220] }),
      drawCloudStreaks(
        [
          [380, 210, 120],
          [50, 300, 90],
        ],
        '#F7A98C59',
      ),
      drawGlowingPlanet({ planet: 'mercury', x: 372, y: 356, radius: 76, sunAngleDeg: 65 }),
      drawBuildingRow({
        seed: 12,
        y: 650,
        height: 150,
        count: 11,
        fill: '#7A4460',
        windowColor: '#FFD98A',
      }),
      drawRooftop(),
    ],
    subject: drawCat(),
  };
}
