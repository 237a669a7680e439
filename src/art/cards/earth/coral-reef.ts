import {
  clipLayer,
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  formatPoint,
  strokePath,
  traceCircles,
  traceEllipse,
  traceRect,
  traceScattered,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawSky } from '@/art/layers/sky';
import { traceForkedBranch } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawClownfish(transform: Transform): Layer {
  const body = 'M104 4C90-50 20-70-30-48Q-60-34-80-14V16Q-50 40-20 50C30 66 92 48 104 4Z';
  const fins =
    'M-74-12C-130-62-140 60-74 14ZM50-48Q20-96-14-58Q-50-84-64-26ZM-56 30Q-50 76-16 48ZM6 52Q14 92 44 50Z';
  const bands =
    'M52-70Q26 0 52 70H72Q48 0 72-70ZM-18-70Q-4-20-20 70H4Q6 20 20 0Q4-24 4-70ZM-78-40V40H-66Q-58 0-66-40Z';
  const outline = { stroke: '#24142A', strokeWidth: 4 };
  return transformLayer(transform, [
    fillPath(fins, '#FF7A1F', outline),
    fillPath(body, createGradient(['#FFB03D', '#FF6B1A', '#E0401A'])),
    clipLayer(body, fillPath(bands, '#FFFFFF', outline)),
    fillPath('M34 12C0-4-8 44 14 40Q30 34 34 12Z', '#FF9A2E', outline),
    fillCircle(78, -10, 8, '#24142A'),
    fillCircle(80, -13, 2.8, '#FFFFFF'),
    strokePath('M101 14q-8 5-15 0', '#8A2410', 2.5),
  ]);
}

function drawReef(): Layer {
  const tentacles = traceScattered(
    { seed: 3, count: 44, bounds: [170, 530, 170, 50] },
    (x, y, getRandom) =>
      `M${x} ${y}q${formatPoint([getRandom(-20, 20), -40])} ${formatPoint([(x - 255) * 0.4, getRandom(-100, -60)])}`,
  );
  const sponges = [
    fillPath(
      traceRect(14, 470, 30, 120, 14) +
        traceRect(48, 496, 28, 100, 13) +
        traceRect(80, 520, 26, 80, 12),
      createGradient(['#B07AFF', '#40248A']),
    ),
    fillPath(
      traceEllipse(29, 480, 9, 5) + traceEllipse(62, 505, 8, 4) + traceEllipse(93, 529, 7, 4),
      '#2A1460',
    ),
  ];
  return [
    strokePath(
      traceForkedBranch([84, 540], 62, -92, 4),
      createGradient(['#FFB0A0', '#F0386B']),
      10,
    ),
    strokePath(
      traceForkedBranch([424, 540], 66, -86, 5),
      createGradient(['#FFF08A', '#F58A2E']),
      5,
    ),
    drawBillows({ seed: 2, from: [0, 600], to: [500, 590], radius: 64 }, '#2A4A96', '#101C50'),
    sponges,
    strokePath(tentacles, '#8A2A86', 14),
    strokePath(tentacles, createGradient(['#FFE3F5', '#F06BC0', '#A8349A']), 9),
    fillEllipse(416, 556, 56, 40, createGradient(['#8FF0B8', '#1F8A7A'])),
    strokePath('M376 552q8-26 20-8t18-12t16 12t22 4M384 572q12-18 22-4t20-2t22 4', '#116660', 3),
  ];
}

export default function drawCoralReef(): CardArt {
  const sunbeams = fillPath(
    'M120 0h50L90 520H-20ZM220 0h60L300 520H170ZM330 0h40L520 480H400Z',
    createGradient(['#FFFFFF59', '#FFFFFF00']),
  );
  const shoal = fillPath(
    traceScattered(
      { seed: 6, count: 16, bounds: [40, 90, 240, 90] },
      (x, y) => `M${x} ${y}q-10-9-20 0l-6-5v10l6-5q10 9 20 0Z`,
    ),
    '#0F78B0A6',
  );

  return {
    background: [
      drawSky('#5FEBE0', '#12A0D0', '#0B4A9E', '#0A1C56'),
      sunbeams,
      strokePath('M0 40q40-20 84 0t84 0t84 0t84 0t84 0t84 0', '#FFFFFF66', 4),
      shoal,
      drawBillows({ seed: 8, from: [0, 490], to: [500, 470], radius: 56 }, '#1A78BC', '#0B4090'),
      drawReef(),
    ],
    subject: [
      drawClownfish({ x: 250, y: 290, scale: 1.3, rotationDeg: -8 }),
      drawClownfish({ x: 330, y: 424, scale: 0.38, isMirrored: true }),
    ],
    foreground: fillPath(
      traceCircles([
        [410, 230, 8],
        [426, 194, 12],
        [408, 150, 7],
        [430, 116, 5],
      ]),
      '#FFFFFF33',
      { stroke: '#FFFFFFCC', strokeWidth: 2 },
    ),
  };
}
