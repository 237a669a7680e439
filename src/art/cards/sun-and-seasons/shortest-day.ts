import {
  clipLayer,
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircles,
  type Layer,
} from '@/art/drawing';
import { drawDots } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawLowSunPath(): Layer {
  return [
    strokePath('M290 470Q385 330 480 470', '#FFFFFF', 3, { dashPattern: [1, 9] }),
    fillPath(
      traceCircles([
        [309, 445, 7],
        [338, 417, 9],
        [432, 417, 9],
        [461, 445, 7],
      ]),
      '#FFF6DA',
    ),
    drawSun({ x: 385, y: 400, radius: 25, glowColor: '#FFD9A0' }),
  ];
}

function drawRobin(): Layer {
  const body =
    'M304 200C300 164 274 144 244 146C208 148 192 176 178 204C150 232 112 268 100 322C124 372 170 392 214 386C276 378 316 326 314 266Q314 228 304 200Z';
  const tail = 'M130 280L24 300 30 316 26 330 124 344Z';
  const breast = 'M300 166Q262 160 246 186Q232 214 244 240Q218 280 244 316Q286 336 330 300V170Z';
  const wing = 'M204 232C226 270 190 326 76 338C104 284 150 218 204 232Z';
  const wingFeathers = 'M186 268Q160 306 108 324M168 262Q146 292 116 308M194 290Q176 312 150 322';
  return [
    strokePath(
      'M186 380L194 426M226 378L226 426M180 430l14-4 16 4M214 430l12-4 18 4',
      '#4A2E2E',
      5,
    ),
    fillPath(tail, '#5E4238'),
    fillPath('M298 188L336 198 302 210Z', '#33222A'),
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#A47C58', '#6E4E3E'], [1, 0], [0, 0.6]),
      rimColor: '#FFE6BE',
      shadowOffset: [-4, -1],
    }),
    clipLayer(body, [
      fillEllipse(
        232,
        350,
        126,
        66,
        createGradient(['#FFFAF2', '#BDB4D2'], [0.8, 0.2], [0.2, 0.9]),
      ),
      fillPath(breast, createGradient(['#FF9A3C', '#E2461F'], [1, 0.2], [0, 0.8]), {
        stroke: '#B9BCCF',
        strokeWidth: 7,
      }),
    ]),
    fillPath(wing, createGradient(['#8A6448', '#4A3230'], [1, 0], [0, 1])),
    strokePath(wingFeathers, '#C9A276', 2.5),
    fillCircle(274, 190, 8.5, '#1E1420'),
    fillCircle(277, 187, 2.6, '#FFFFFF'),
  ];
}

function drawFencePost(): Layer {
  const snowCap =
    'M142 456Q138 428 176 426H240Q276 428 272 456Q264 472 250 462Q238 486 222 466Q196 474 182 464Q152 476 142 456Z';
  return [
    fillRect(
      152,
      450,
      110,
      250,
      createGradient(['#3A2C48', [0.8, '#6E4C54'], '#D99A78'], [0, 0], [1, 0]),
    ),
    strokePath('M176 490q6 50-2 120M206 500q-8 24 0 44t0 70M234 492v100', '#281E3880', 3),
    fillPath(snowCap, createGradient(['#BFC8F2', '#FFFFFF'], [0, 1], [0.7, 0])),
  ];
}

function drawBerryBranch(): Layer {
  const twigs = 'M510 96Q430 100 356 140M440 106Q420 140 416 184M480 98Q470 130 474 150';
  const berries = traceCircles([
    [354, 150, 9],
    [370, 154, 8],
    [360, 166, 8],
    [410, 190, 9],
    [426, 194, 8],
    [416, 206, 9],
    [470, 158, 8],
    [484, 162, 8],
  ]);
  return [
    strokePath(twigs, '#33284A', 6),
    strokePath('M510 89Q432 92 366 127', '#FFFFFF', 8),
    drawRimLitShape({
      pathData: berries,
      fill: '#D6253C',
      rimColor: '#FFB3A0',
      shadowOffset: [-1, -2],
    }),
  ];
}

export default function drawShortestDay(): CardArt {
  const sky = drawSky([0, '#27407F'], [0.3, '#6E8FCF'], [0.52, '#E7C3DA'], [0.68, '#FFD7A8']);
  const snowfield = fillPath(
    'M0 462Q250 476 500 466V700H0Z',
    createGradient(['#FFEDE6', [0.4, '#B9C2EE'], '#6672B8']),
  );
  const rail = drawRimLitShape({
    pathData: 'M0 520L500 556V590L0 554Z',
    fill: '#44344E',
    rimColor: '#FFFFFF',
    shadowOffset: [0, 10],
  });
  return {
    background: [
      sky,
      drawLowSunPath(),
      drawPines({ seed: 2, fromX: -10, toX: 280, y: 474, height: 80, count: 12, fill: '#9896C8' }),
      snowfield,
      rail,
      drawBerryBranch(),
    ],
    subject: [drawFencePost(), drawRobin()],
    foreground: drawDots({
      seed: 7,
      count: 46,
      bounds: [0, 0, 500, 560],
      maxRadius: 3,
      color: '#FFFFFFB3',
    }),
  };
}
