import {
  clipLayer,
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceEllipse,
  traceLine,
  traceRect,
  traceRepeated,
  traceScattered,
  type Layer,
} from '@/art/drawing';
import { drawGlowingMoon } from '@/art/layers/moon';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const BEAVER =
  'M138 338Q150 300 196 292Q238 288 256 326Q332 346 348 440Q356 500 320 524H206Q196 508 226 502Q190 470 190 420Q186 396 190 380Q146 378 138 338Z';
const PADDLE_TAIL = 'M326 500Q360 490 380 462Q420 416 456 432Q480 462 440 500Q400 530 326 524Z';
const FORELEG = 'M236 396Q200 430 150 414Q134 420 144 434Q200 462 246 432Z';
const FUR_CONTOURS =
  'M232 500Q226 444 284 436M270 362l12 18M292 386l10 20M256 378l8 14M316 430l4 20';
const WHISKERS = 'M168 348l44-4M168 353l42 10';
const UPPER_TRUNK = 'M44 0H112L124 346L96 394H86L54 350Z';
const STUMP = 'M86 392H96L128 440L138 530H48L56 442Z';
const GNAWED_WOOD = 'M54 346l18 6 16-8 18 6 18-6L97 393L128 440l-20 6-16-6-18 8-18-6L85 393Z';
const BANK = 'M0 506Q200 496 340 522Q440 530 500 570V700H0Z';
const LODGE = 'M340 376Q372 318 420 316T500 376Z';

function drawBeaver(): Layer {
  const tailScales = traceRepeated(
    10,
    (index) => `M${290 + index * 18} 420l60 110M320 ${420 + index * 16}l160-40`,
  );
  const incisors = traceRect(150, 360, 10, 28, 3) + traceRect(161, 360, 10, 28, 3);
  return [
    drawRimLitShape({
      pathData: PADDLE_TAIL,
      fill: '#3A2A36',
      rimColor: '#E8C9A8',
      shadowOffset: [0, 4],
      markings: strokePath(tailScales, '#8A6F7580', 1.5),
    }),
    fillPath(incisors, '#FFB454'),
    fillPath(traceCircle(230, 298, 13), '#4A281E', { stroke: '#E0A972', strokeWidth: 3 }),
    drawRimLitShape({
      pathData: BEAVER,
      fill: createGradient(['#B06C3A', '#4A261E'], [0.8, 0], [0.3, 1]),
      rimColor: '#FFE0B0',
      shadowOffset: [-4, 4],
      markings: [
        fillEllipse(162, 354, 32, 22, '#D9A877'),
        strokePath(FUR_CONTOURS, '#3A1C1699', 3),
      ],
    }),
    fillPath(FORELEG, createGradient(['#3A1C16', '#80492C'], [0, 0], [1, 0])),
    fillPath(traceEllipse(143, 333, 12, 10) + traceCircle(188, 320, 6.5), '#1A0F14'),
    fillCircle(190, 318, 2.2, '#FFFFFF'),
    strokePath(WHISKERS, '#FFF0D990', 1.3),
  ];
}

function drawPond(): Layer {
  const sticks = traceScattered(
    { seed: 3, count: 40, bounds: [340, 316, 150, 60] },
    (x, y, getRandom) => traceLine([x - 16, y], [x + 16, y + getRandom(-16, 16)]),
  );
  return [
    drawPines({ seed: 6, fromX: 0, toX: 510, y: 356, height: 100, count: 18, fill: '#4A4F80' }),
    fillRect(0, 346, 500, 354, createGradient(['#B493A8', [0.5, '#2F3A69']])),
    drawWaterHighlights({ seed: 2, x: 340, y: 384, width: 130, height: 120, color: '#FFEFD1B3' }),
    fillPath(LODGE, '#33263F'),
    clipLayer(LODGE, strokePath(sticks, '#9C7B78', 2.5)),
  ];
}

export default function drawBeaverMoon(): CardArt {
  const woodChips = traceScattered(
    { seed: 8, count: 20, bounds: [30, 522, 190, 40] },
    (x, y, getRandom) => traceLeaf([x, y], 16, getRandom(-40, 40)),
  );
  const barkMarks = traceRepeated(8, (index) => `M${58 + (index % 2) * 26} ${30 + index * 40}h20`);
  return {
    background: [
      drawSky('#1A2147', [0.28, '#4F568C'], [0.5, '#E8B3A3']),
      drawStars({ seed: 91, count: 40, bounds: [0, 0, 500, 200] }),
      drawGlowingMoon({ x: 330, y: 172, radius: 78, glowColor: '#FFE6C7' }),
      drawPond(),
      fillPath(BANK, createGradient(['#3F3040', '#171222'])),
      fillPath(UPPER_TRUNK + STUMP, createGradient(['#4A4666', '#CFC5C2'], [0, 0], [1, 0])),
      strokePath(barkMarks, '#2A2540', 4),
      fillPath(GNAWED_WOOD + woodChips, createGradient(['#D19A5C', '#FFE3AD'], [0, 0], [0.5, 0])),
    ],
    subject: drawBeaver(),
  };
}
