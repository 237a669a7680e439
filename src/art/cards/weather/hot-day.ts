import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceEllipse,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Color,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawScatteredLeaves } from '@/art/layers/plants';
import { drawSky, drawSun, traceRays } from '@/art/layers/sky';
import { drawWaterHighlights, traceDrip } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawCone(): Layer {
  const cone = 'M-72 20H72L6 216Q0 226-6 216Z';
  const waffleGrid = traceRepeated(
    11,
    (index) => `M-90 ${index * 28 - 90}l180 130M90 ${index * 28 - 90}l-180 130`,
  );
  return [
    fillPath(cone, createGradient(['#B5651F', '#F0B25A', '#FFDB94'], [0, 0], [1, 0])),
    clipLayer(cone, strokePath(waffleGrid, '#8F4A1677', 3)),
  ];
}

function drawHand(): Layer {
  const forearmAndPalm = 'M-10 110Q50 84 66 132Q74 170 96 200L200 400H110L36 226Q-6 206-10 170Z';
  const fingers = [0, 1, 2, 3].map((index) =>
    fillPath(
      traceRect(-50 + index * 7, 112 + index * 21, 72 - index * 6, 23, 11),
      createGradient(['#E8A877', '#C27F4F']),
      { stroke: '#A8653D', strokeWidth: 1.4 },
    ),
  );
  const thumb = 'M54 140Q50 104 14 100';
  return [
    fillPath(forearmAndPalm, createGradient(['#C27F4F', '#E8A877'], [0, 0.4], [0.6, 0.2])),
    strokePath(thumb, '#DE9C6A', 24),
    fingers,
  ];
}

function drawScoop(transform: Transform, colors: Color[]): Layer {
  const meltingScoop =
    'M-76 0C-88-104 88-104 76 0Q94 14 74 26Q66 28 66 40V66a8 8 0 0 1-16 0V42Q46 28 34 34Q20 44 8 36Q-4 32-4 46a9 9 0 0 1-18 0Q-24 32-38 34Q-46 36-46 50V88a9 9 0 0 1-18 0V40Q-64 28-76 26Q-94 14-76 0Z';
  const gloss = 'M20-62Q50-52 58-24M60 44V62M-53 60V84';
  return transformLayer(transform, [
    fillPath(meltingScoop, createRadialGradient(colors, [0.7, 0.2], 0.85)),
    strokePath(gloss, '#FFFFFF99', 4.5),
  ]);
}

function drawIceCream(hand: Layer): Layer {
  const cherryStalk = 'M4-232q2-18 18-24';
  return transformLayer({ x: 240, y: 348, rotationDeg: -8 }, [
    drawCone(),
    hand,
    drawScoop({ y: 6, scale: 1.04 }, ['#B5754A', '#7A4025', '#4F2415']),
    drawScoop({ y: -80, scale: 0.94 }, ['#FFFFF0', '#FFF0BD', '#E8BF73']),
    drawScoop({ y: -154, scale: 0.82 }, ['#FFD1DC', '#FF7FA5', '#DB3A73']),
    drawScatteredLeaves({ seed: 4, count: 16, bounds: [-42, -196, 76, 50] }, 11, '#FFFFFF'),
    strokePath(cherryStalk, '#4F6B22', 3),
    fillCircle(2, -224, 14, createRadialGradient(['#FF7A7A', '#B80F35'], [0.7, 0.3], 0.7)),
    fillPath(traceDrip(-62, 138, 8) + traceDrip(-68, 180, 6), '#6B3620'),
  ]);
}

function drawParasol(transform: Transform): Layer {
  const canopy = 'M-60-70Q0-130 60-70Z';
  const stripe = 'M-22-70Q-14-94 0-100Q14-94 22-70Z';
  return transformLayer(transform, [
    fillEllipse(-14, 0, 52, 7, '#B5652F55'),
    strokePath(traceLine([0, 0], [0, -104]), '#7A4528', 3.5),
    fillPath(canopy, '#0E9AAD'),
    fillPath(stripe, '#FFFFFF'),
  ]);
}

export default function drawHotDay(): CardArt {
  const beach = 'M0 500Q250 524 500 488V700H0Z';
  return {
    background: [
      drawSky('#F5683D', '#FFA83D', '#FFE9A8', '#FFE9A8'),
      fillPath(traceRays([410, 150], 720, 14), '#FFF6C426'),
      drawSun({ x: 410, y: 150, radius: 50 }),
      fillRect(0, 450, 500, 80, createGradient(['#1FA9C2', '#8FEBD9'])),
      drawWaterHighlights({ seed: 2, x: 410, y: 456, width: 100, height: 40, color: '#FFFFFFBB' }),
      fillPath(beach, createGradient(['#FFE9B8', '#E09A4F'])),
      drawParasol({ x: 436, y: 530, rotationDeg: 6 }),
      drawParasol({ x: 66, y: 524, scale: 0.72, rotationDeg: 6 }),
      fillPath(traceEllipse(200, 566, 34, 7) + traceEllipse(178, 572, 24, 5), '#7A4025'),
    ],
    subject: drawIceCream(drawHand()),
    silhouette: drawIceCream([]),
  };
}
