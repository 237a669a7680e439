import {
  clipLayer,
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceCircles,
  traceEllipse,
  traceRepeated,
  transformLayer,
  type Circle,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawMoon } from '@/art/layers/moon';
import { drawDots } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const PALM_COLOR = '#150F35';

function drawPalm(transform: Transform): Layer {
  const trunk = 'M-6 0Q-50 200-34 470H0Q-24 200 8 0Z';
  const crown = [-170, -130, -90, -52, -16, 22, 150].map((angleDeg) =>
    traceRepeated(8, (index) => {
      const [x, y] = getPolarPoint([0, 0], index * 15, angleDeg);
      const base: Point = [x, y + index * index * 0.6];
      return (
        traceLeaf(base, 46 - index * 2, angleDeg - 26, 8) +
        traceLeaf(base, 46 - index * 2, angleDeg + 42, 8)
      );
    }),
  );
  return transformLayer(transform, [
    fillPath(trunk, createGradient([PALM_COLOR, '#4A2450', PALM_COLOR])),
    fillPath(crown.join(''), PALM_COLOR),
  ]);
}

function drawHammock(): Layer {
  const ropes = 'M40 366L104 414M462 366L396 414';
  const farSide = 'M100 412Q250 470 400 412Q250 560 100 412Z';
  const nearSide = 'M100 412Q250 520 400 412C340 550 160 550 100 412Z';
  const stripes = 'M112 428Q250 544 388 428M134 458Q250 550 366 458';
  const limbs = 'M250 462L296 412L340 446M258 464L322 420L360 392l4-14M182 432L160 378L134 398';
  const shirt = 'M180 436L234 466';
  const shorts = 'M244 466L276 434';
  const hair = 'M132 416C116 384 156 366 172 392Q146 392 144 422Z';
  const sleepingFace = 'M152 404q5 3 8-3M163 417q6 0 7-6';
  return [
    strokePath(ropes, '#F5D6A0', 3),
    fillPath(farSide, '#8F2450'),
    strokePath(limbs, '#D9946A', 15),
    strokePath(shirt, '#FFF3DC', 38),
    strokePath(shorts, '#2FB8B0', 28),
    fillCircle(153, 406, 22, '#EBAA7A'),
    fillPath(hair, '#2B1720'),
    strokePath(sleepingFace, '#2B1720', 2),
    fillPath(nearSide, createGradient(['#FF8A4F', '#C92F62'])),
    clipLayer(nearSide, strokePath(stripes, '#FFE08A', 6)),
  ];
}

function drawLanterns(): Layer {
  const cord = 'M52 250Q250 350 448 250';
  const lanterns: Circle[] = [
    [120, 294, 15],
    [204, 315, 18],
    [296, 315, 18],
    [380, 294, 15],
  ];
  const ribs = lanterns.map(([x, y, radius]) => traceEllipse(x, y, radius * 0.45, radius)).join('');
  return [
    strokePath(cord, PALM_COLOR, 2),
    lanterns.map(([x, y]) => drawGlow({ x, y, radius: 70, color: '#FFB84D', opacity: 0.8 })),
    fillPath(traceCircles(lanterns), createGradient(['#FFF8D1', '#FFB43D'])),
    strokePath(ribs, '#E0701C88', 1.4),
  ];
}

export default function drawTropicalNight(): CardArt {
  const beach = 'M0 556Q250 530 500 560V700H0Z';
  return {
    background: [
      drawSky('#1B1760', [0.3, '#4F2385'], [0.58, '#B83F85'], [0.66, '#E8667A']),
      drawStars({ seed: 7, count: 50, bounds: [0, 0, 500, 300] }),
      drawGlow({ x: 252, y: 206, radius: 140, color: '#FFE3C2' }),
      drawMoon({ x: 252, y: 206, radius: 38 }),
      drawGlow({ x: 250, y: 440, radius: 260, radiusY: 130, color: '#FF9A4A', opacity: 0.9 }),
      drawBuildingRow({
        seed: 5,
        y: 441,
        height: 96,
        count: 14,
        roofPitch: 0,
        fill: '#6B2A70',
        windowColor: '#FFC878',
      }),
      fillRect(0, 440, 500, 130, createGradient(['#5A2F85', '#1F2A66'])),
      drawWaterHighlights({ seed: 3, x: 252, y: 446, width: 180, height: 100, color: '#FFD9B888' }),
      fillPath(beach, createGradient(['#6B3560', PALM_COLOR])),
    ],
    subject: [
      drawPalm({ x: 68, y: 150 }),
      drawPalm({ x: 432, y: 140, isMirrored: true }),
      drawHammock(),
    ],
    foreground: [
      drawLanterns(),
      drawDots({
        seed: 5,
        count: 20,
        bounds: [60, 340, 380, 230],
        maxRadius: 2.6,
        color: '#F0FF9A',
      }),
    ],
  };
}
