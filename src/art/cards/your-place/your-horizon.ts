import {
  createGradient,
  fillEllipse,
  fillPath,
  strokePath,
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { traceCloud } from '@/art/layers/clouds';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawExplorerChild } from '@/art/layers/explorerChild';
import { drawSky, drawSun } from '@/art/layers/sky';
import { tracePalm } from '@/art/layers/trees';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawCrowsNest(): Layer {
  const mast = fillPath(
    traceRect(112, 84, 18, 400) + traceRect(150, 480, 34, 220),
    createGradient(['#5A2E22', '#C9803F'], [0, 0], [1, 0]),
  );
  const pennant = fillPath(
    'M130 88Q170 74 200 92T262 94Q226 122 192 112T130 126Z',
    createGradient(['#C21F3A', '#FF6B57'], [0, 0], [1, 0]),
  );
  const barrel = fillPath(
    'M84 382Q170 402 256 382Q260 450 238 508Q170 528 102 508Q80 450 84 382Z',
    createGradient(['#5A2E22', '#A85E30', '#F2B060'], [0, 0], [1, 0]),
  );
  const staves = strokePath(
    'M116 392Q114 460 126 512M152 396L156 516M190 396L186 516M226 392Q228 460 214 512',
    '#3A1C1866',
    2,
  );
  const hoops = strokePath(
    'M84 384Q170 406 256 384M88 446Q170 468 252 446M100 502Q170 524 240 502',
    '#33304A',
    9,
  );
  const spyglass = transformLayer({ x: 200, y: 258, rotationDeg: 4 }, [
    fillPath(
      'M0-6H40V-9H82V-13H128V13H82V9H40V6H0Z',
      createGradient(['#FFF3B8', '#E0A032', '#8A5220']),
    ),
    fillPath(traceRect(120, -16, 12, 32, 3) + traceRect(78, -13, 7, 26), '#6B3420'),
  ]);
  return [
    mast,
    pennant,
    fillEllipse(170, 384, 86, 14, '#3A1C18'),
    spyglass,
    drawExplorerChild({
      x: 172,
      y: 486,
      scale: 1.4,
      coatColor: '#2F6FE0',
      hatColor: '#F0443C',
      rightArm: [
        [48, -122],
        [58, -154],
      ],
    }),
    barrel,
    staves,
    hoops,
  ];
}

export default function drawYourHorizon(): CardArt {
  const sea = fillPath(
    'M0 336Q250 270 500 316V700H0Z',
    createGradient(['#7FE0D6', [0.3, '#1591B4'], '#0A2C62']),
  );
  const distantIsland = fillPath(
    'M408 304Q440 282 478 313Z' + tracePalm([442, 298], [448, 262], 20),
    '#3F7F8A',
  );
  const rigging = strokePath(
    'M110 510L10 700M130 516L80 700M230 510L330 700M210 516L260 700M92 546h30M72 584h40M218 546h30M228 584h40',
    '#3A2630',
    3,
  );
  const sailingBoat = [
    fillPath('M384 440V384L416 440ZM379 440V398L358 440Z', '#FFF8E8'),
    fillPath('M354 445h66l-12 13h-44Z', '#8A2C30'),
  ];

  return {
    background: [
      drawSky([0, '#4A8FE0'], [0.26, '#FBD0B8'], [0.44, '#FFF0B8']),
      drawSun({ x: 390, y: 200, radius: 26 }),
      fillPath(traceCloud(400, 130, 140) + traceCloud(30, 260, 150), '#FFFFFF99'),
      distantIsland,
      sea,
      strokePath('M0 336Q250 270 500 316', '#FFFBE0', 3),
      drawWaterHighlights({ seed: 3, x: 390, y: 316, width: 130, height: 230, color: '#FFF3C480' }),
      sailingBoat,
      rigging,
      drawDistantBirds(
        [
          [300, 160, 14],
          [336, 184, 9],
        ],
        '#5A4A72',
      ),
    ],
    subject: drawCrowsNest(),
  };
}
