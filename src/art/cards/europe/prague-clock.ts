import {
  clipLayer,
  createAbsoluteGradient,
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceCurve,
  traceLine,
  traceRect,
  traceRepeated,
  traceSparkle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawSky, drawSparkles, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const DIAL_CENTER: Point = [250, 346];
const ZODIAC_CENTER: Point = [274, 310];
const GOLD = createAbsoluteGradient(['#FFF1B0', '#F0B63A', '#B0701A'], [100, 160], [400, 540]);

function drawDial(): Layer {
  const face = traceCircle(...DIAL_CENTER, 156);
  const hourLines = traceRepeated(11, (index) =>
    traceCurve(
      getPolarPoint(DIAL_CENTER, 62, 210 + index * 12),
      getPolarPoint(DIAL_CENTER, 116, 195 + index * 15),
      getPolarPoint(DIAL_CENTER, 156, 170 + index * 20),
    ),
  );
  return [
    fillPath(traceCircle(...DIAL_CENTER, 184), '#15142A', { stroke: GOLD, strokeWidth: 6 }),
    strokePath(
      traceRadialTicks({ center: DIAL_CENTER, radius: 165, length: 10, count: 24 }),
      GOLD,
      5,
    ),
    clipLayer(face, [
      fillPath(face, createGradient(['#1558C0', '#6FD0F0', '#6FD0F0'])),
      fillCircle(
        250,
        560,
        220,
        createGradient([
          [0, '#F59A42'],
          [0.3, '#C2411E'],
        ]),
      ),
      fillCircle(250, 462, 80, '#15142A'),
    ]),
    fillCircle(...DIAL_CENTER, 48, createRadialGradient(['#4CC0C8', '#14508E'])),
    strokePath(
      hourLines + face + traceCircle(...DIAL_CENTER, 104) + traceCircle(...DIAL_CENTER, 62),
      GOLD,
      2.4,
    ),
  ];
}

function drawZodiacRing(): Layer {
  const signs = traceRepeated(12, (index) =>
    traceSparkle(...getPolarPoint(ZODIAC_CENTER, 97, index * 30 + 15), 10),
  );
  return [
    strokePath(traceCircle(ZODIAC_CENTER[0] + 5, ZODIAC_CENTER[1] + 8, 97), '#0A0A1E55', 32),
    strokePath(traceCircle(...ZODIAC_CENTER, 97), '#1A1A38', 30),
    strokePath(
      traceCircle(...ZODIAC_CENTER, 112) +
        traceCircle(...ZODIAC_CENTER, 82) +
        traceRadialTicks({ center: ZODIAC_CENTER, radius: 82, length: 30, count: 12 }),
      GOLD,
      3.5,
    ),
    fillPath(signs, '#FFE08A'),
  ];
}

function drawHands(): Layer {
  const sun = getPolarPoint(DIAL_CENTER, 104, 222);
  const moon = getPolarPoint(DIAL_CENTER, 104, 28);
  return [
    strokePath(traceLine(getPolarPoint(DIAL_CENTER, 172, 222), DIAL_CENTER, moon), GOLD, 6),
    strokePath(traceRadialTicks({ center: sun, radius: 16, length: 16, count: 14 }), '#FFD95E', 4),
    fillPath(traceCircle(...sun, 19) + traceCircle(...DIAL_CENTER, 10), '#FFEBA0'),
    drawRimLitShape({
      pathData: traceCircle(...moon, 16),
      fill: '#3A3F60',
      rimColor: '#F1F5F9',
      shadowOffset: [12, 8],
    }),
  ];
}

function drawStoneFrame(): Layer {
  const gable = 'M64 560V190L250 70L436 190V560Z';
  const canopy = 'M48 196L250 56L452 196L436 204L250 80L64 204Z';
  const pinnacles = traceMarkGrid(
    { origin: [30, 560], step: [410, 0], columnCount: 2 },
    'v-310h-5l20-120 20 120h-5v310Z',
  );
  const apostleWindows = traceMarkGrid(
    { origin: [192, 158], step: [84, 0], columnCount: 2 },
    'v-24q16-22 32 0v24Z',
  );
  return [
    fillPath(gable, createGradient(['#C99A6C', '#54394A'], [0, 0], [1, 1])),
    clipLayer(
      gable,
      strokePath(
        traceMarkGrid(
          { origin: [40, 100], step: [60, 56], columnCount: 7, rowCount: 9 },
          'h60v28h-60m30 0v28',
        ),
        '#2A1A2E33',
        2,
      ),
    ),
    fillPath(canopy, createGradient(['#6FC7B0', '#24605E'])),
    drawRimLitShape({
      pathData: pinnacles + traceRect(20, 544, 460, 22),
      fill: '#6A4A50',
      rimColor: '#EBC08A',
      shadowOffset: [9, 4],
    }),
    fillPath(apostleWindows, '#1B4DA0', { stroke: GOLD, strokeWidth: 3 }),
    drawSparkles(
      [
        [250, 120, 14],
        [208, 142, 7],
        [292, 142, 7],
      ],
      '#FFE08A',
    ),
  ];
}

export default function drawPragueClock(): CardArt {
  return {
    background: [
      drawSky('#1D1B4E', '#A4508B', '#3A2440', '#1A1226'),
      drawStars({ seed: 9, count: 40, bounds: [0, 0, 500, 170] }),
    ],
    subject: [
      drawStoneFrame(),
      fillCircle(257, 356, 190, '#1A122666'),
      drawDial(),
      drawZodiacRing(),
      drawHands(),
    ],
    silhouette: [
      strokePath(traceCircle(...DIAL_CENTER, 174), '#000000', 28),
      drawZodiacRing(),
      drawHands(),
    ],
  };
}
