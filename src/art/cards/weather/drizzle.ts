import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillEllipse,
  fillPath,
  getPolarPoint,
  interpolatePoint,
  strokePath,
  traceArc,
  traceCircle,
  traceCurve,
  traceLine,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawDots, drawRain } from '@/art/layers/particles';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawWaterBeads, traceDrip } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const SHELL_CENTER: Point = [204, 334];

function drawShell(): Layer {
  const getSpiralPoint = (angleDeg: number): Point =>
    getPolarPoint(SHELL_CENTER, 128 * Math.exp(-angleDeg / 520), 50 - angleDeg);
  const spiralPoints = Array.from({ length: 84 }, (_, index) => getSpiralPoint(index * 15));
  const outline = `${traceCurve(...spiralPoints.slice(0, 25))}Z`;
  const band = traceCurve(
    ...spiralPoints.slice(0, 60).map((point) => interpolatePoint(SHELL_CENTER, point, 0.76)),
  );
  const growthLines = traceRepeated(48, (index) =>
    traceLine(spiralPoints[index], spiralPoints[index + 24]),
  );
  return [
    fillPath(outline, createRadialGradient(['#FFE9A8', '#F2A03D', '#9A3F1C'], [0.4, 0.25], 0.8)),
    clipLayer(outline, [
      strokePath(band, '#8A341899', 11),
      strokePath(growthLines, '#7A2E1430', 2),
    ]),
    strokePath(traceCurve(...spiralPoints), '#6B2812', 3.5),
    strokePath(traceArc([216, 340], 88, 262, 312), '#FFFFFFB0', 6),
  ];
}

function drawSnail(): Layer {
  const body =
    'M62 470Q130 440 170 390L290 400C322 392 322 350 338 320C352 292 398 296 402 330C404 360 388 384 384 410Q384 430 396 438C320 468 190 474 62 470Z';
  const eyeStalks = 'M358 310Q354 270 338 244M380 310Q394 272 414 254';
  const feelers = 'M398 338l22 2M392 350l16 12';
  const footEdge = 'M84 467C200 468 310 460 384 436';
  const smile = 'M366 342q10 12 22 4';
  return [
    strokePath(eyeStalks + feelers, '#F0DBB8', 8),
    fillPath(body, createGradient(['#FBEBCB', '#E0BE98', '#A9826A'])),
    drawDots({
      seed: 3,
      count: 22,
      bounds: [334, 364, 42, 66],
      color: '#A9826A66',
      maxRadius: 3.4,
    }),
    strokePath(footEdge, '#FFF3DC', 4),
    fillPath(traceCircle(337, 241, 11) + traceCircle(416, 251, 11), '#FBEBCB'),
    fillPath(traceCircle(339, 239, 5) + traceCircle(418, 249, 5), '#33201A'),
    strokePath(smile, '#8A5A44', 2.4),
    transformLayer({ x: -4, y: 14 }, drawShell()),
  ];
}

function drawLeafPerch(): Layer {
  const blade = 'M-20 500C60 410 300 400 482 446C420 560 170 620-20 540Z';
  const veins =
    'M-20 520Q240 510 474 449' +
    traceRepeated(
      5,
      (index) => `M${20 + index * 76} ${518 - index * index * 2}q40 12 66 ${48 - index * 5}`,
    );
  return [
    fillPath(blade, createGradient(['#A3DB5A', '#3C9A47', '#1B6340'])),
    strokePath(veins, '#D6F5A088', 3),
    fillEllipse(230, 466, 170, 14, '#14503266'),
    fillPath(traceDrip(480, 468, 8), '#E3FAF4'),
  ];
}

export default function drawDrizzle(): CardArt {
  const garden = [
    drawSky('#6E9FA0', '#A9CDBE', '#4F8F78', '#123C36'),
    drawGlow({ x: 200, y: 180, radius: 280, color: '#F4FFE8' }),
    drawDots({ seed: 5, count: 18, bounds: [0, 60, 500, 360], color: '#FFFFFF1C', maxRadius: 34 }),
    drawGrassBlades({ seed: 2, count: 16, bounds: [-20, 640, 520, 30], height: 560 }, '#4C8F7855'),
    drawGrassBlades({ seed: 7, count: 18, bounds: [-20, 700, 520, 10], height: 420 }, '#23664F99'),
  ];
  const beads = drawWaterBeads(
    [
      [110, 512, 15],
      [300, 512, 12],
      [380, 480, 9],
      [200, 540, 9],
      [40, 490, 7],
      [176, 280, 7],
      [262, 290, 5],
      [280, 372, 6],
    ],
    '#14402E',
  );
  return {
    background: [garden, drawLeafPerch()],
    subject: drawSnail(),
    foreground: [
      beads,
      drawRain({
        seed: 6,
        count: 380,
        bounds: [0, 0, 500, 560],
        length: 9,
        slant: -0.1,
        strokeWidth: 1.3,
        color: '#FFFFFF99',
      }),
    ],
  };
}
