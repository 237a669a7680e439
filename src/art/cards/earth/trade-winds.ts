import {
  clipLayer,
  createGradient,
  fillPath,
  fillRect,
  formatPoint,
  strokePath,
  traceCircles,
  traceEllipse,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { traceCloud } from '@/art/layers/clouds';
import { drawDots } from '@/art/layers/particles';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { tracePalm } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawMast(x: number, top: number, width: number): Layer {
  const sailHeight = (430 - top - 24) / 3;
  const sails = [0, 1, 2].map((index) => {
    const halfWidth = width * (0.3 + index * 0.1);
    const y = top + 24 + index * sailHeight;
    const bottom = y + sailHeight - 8;
    return fillPath(
      `M${formatPoint([x - halfWidth, y + 5])}L${formatPoint([x + halfWidth, y - 5])}Q${formatPoint([x + halfWidth + 40, y + sailHeight / 2])} ${formatPoint([x + halfWidth + 12, bottom - 5])}` +
        `Q${formatPoint([x + 10, bottom - 22])} ${formatPoint([x - halfWidth - 6, bottom + 5])}Q${formatPoint([x - halfWidth + 20, y + sailHeight / 2])} ${formatPoint([x - halfWidth, y + 5])}Z`,
      createGradient(['#C4B8C9', '#FFF3DC', '#FFFFFF'], [0, 0], [1, 0]),
    );
  });
  return [
    strokePath(`M${x} 460V${top}`, '#5A3020', 6),
    fillPath(`M${x} ${top - 6}q16-6 26 0t24 2q-14 10-26 7t-24 5Z`, '#F0353C'),
    sails,
  ];
}

function drawShip(): Layer {
  const hull = 'M76 420H140L146 446Q270 466 392 428Q376 490 336 520H116Q84 480 76 420Z';
  const jib = fillPath(
    'M326 190Q430 290 456 396L386 408Q392 300 326 190Z',
    createGradient(['#D9CCD0', '#FFFFFF'], [0, 0], [1, 0]),
  );
  return [
    strokePath('M80 420L134 196L226 104L322 170L464 400', '#4A3040', 1.5),
    strokePath('M380 436L468 400', '#5A3020', 6),
    jib,
    drawMast(134, 196, 70),
    drawMast(318, 164, 82),
    drawMast(224, 100, 104),
    fillPath(hull, createGradient(['#9A5430', '#3F1E1E'])),
    clipLayer(hull, strokePath('M70 456Q260 500 396 450', '#FFC95A', 16)),
    fillPath(
      traceCircles([
        [140, 469, 4],
        [184, 474, 4],
        [228, 476, 4],
        [272, 475, 4],
        [316, 470, 4],
        [354, 463, 4],
      ]),
      '#2A1420',
    ),
  ];
}

export default function drawTradeWinds(): CardArt {
  const gusts = strokePath(
    'M-10 170Q50 150 90 160C124 166 126 128 102 130M-10 270Q30 256 60 262C90 266 90 234 70 236M-10 350Q30 338 76 346M-10 196Q40 182 80 188',
    '#FFFFFFCC',
    4,
  );
  const nearWave = 'M0 500Q60 476 130 502T270 506T400 492T500 500';

  return {
    background: [
      drawSky([0, '#0F6FD0'], [0.4, '#5CC6F2'], [0.64, '#E3FAF0']),
      drawGlow({ x: 460, y: 120, radius: 220, color: '#FFFBE0', opacity: 0.8 }),
      fillPath(
        traceCloud(420, 180, 120) + traceCloud(50, 420, 130) + traceCloud(450, 430, 110),
        '#FFFFFFCC',
      ),
      fillPath(tracePalm([470, 450], [478, 410], 24) + traceEllipse(476, 452, 44, 8), '#2F9A7E'),
      fillRect(0, 450, 500, 250, createGradient(['#1FA5C9', '#0A4A8F'])),
      gusts,
    ],
    subject: transformLayer({ x: 14, y: -10, rotationDeg: 3 }, drawShip()),
    foreground: [
      fillPath(`${nearWave}V700H0Z`, createGradient(['#1FD0D0', [0.5, '#0B64A8'], '#08306B'])),
      strokePath(nearWave, '#FFFFFF', 6),
      drawDots({ seed: 3, count: 30, bounds: [340, 466, 80, 40], maxRadius: 5 }),
      strokePath('M40 548q30-14 60 0M200 556q36-14 72 0M370 540q30-14 60 0', '#BFF7FF99', 3),
    ],
  };
}
