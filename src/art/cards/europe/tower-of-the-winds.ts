import {
  createGradient,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceLine,
  traceRepeated,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawPerson } from '@/art/layers/person';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawWindGod(placement: Transform): Layer {
  const body =
    'M26-6Q14-12 2-6Q-16-2-40-10L-44-5L-26 3L-44 6L-42 11Q-10 16 14 6L30 12L40 6L38 2L30 6Z';
  const wing = 'M14-8Q10-26-18-26L-10-20L-18-18L-8-14L-12-10L0-6Z';
  return transformLayer(
    placement,
    fillPath(body + wing + traceCircle(29, -12, 6.5), '#FFF8E6', {
      stroke: '#8A5A3C',
      strokeWidth: 1.2,
    }),
  );
}

function drawTower(): Layer {
  const leftFace = 'M126 216L196 196V548L126 536Z';
  const rightFace = 'M304 196L374 216V536L304 548Z';
  const frieze = 'M126 222L196 202H304L374 222V282L304 266H196L126 282Z';
  const roof = 'M116 214L250 156L384 214L306 194H194Z';
  const cornices =
    'M118 216L195 196H305L382 216M124 284L196 268H304L376 284M120 536L195 548H305L380 536';
  const masonryJoints = traceRepeated(
    7,
    (index) => `M126 ${314 + index * 31}L196 ${302 + index * 34}H304L374 ${314 + index * 31}`,
  );
  const sundialLines = traceRepeated(7, (index) =>
    traceLine([250, 292], getPolarPoint([250, 292], 74 - Math.abs(index - 3) * 8, 30 + index * 20)),
  );
  const porch = 'M208 446L250 418L292 446ZM214 450h10v96h-10ZM276 450h10v96h-10Z';
  return [
    fillPath(leftFace, createGradient(['#FFF3D6', '#F7D29A'])),
    fillRect(196, 196, 108, 352, createGradient(['#F5D3A0', '#DDA572'])),
    fillPath(rightFace, createGradient(['#B98A7C', '#84606C'])),
    fillPath(frieze, '#8A4A3466'),
    fillPath(roof, createGradient(['#FFE2B0', '#94646A'], [0, 0], [1, 0])),
    strokePath(masonryJoints, '#7A4A3430', 1.5),
    strokePath(cornices, createGradient(['#FFFAEA', '#FFEBC8', '#B9949A'], [0, 0], [1, 0]), 7),
    strokePath(sundialLines, '#7A4A34', 1.8),
    fillRect(228, 456, 44, 90, '#43293A'),
    fillPath(porch, '#FFF3D6'),
    drawWindGod({ x: 252, y: 240, scale: 1.08 }),
    drawWindGod({ x: 162, y: 247, scale: 0.72, rotationDeg: -15 }),
    drawWindGod({ x: 340, y: 247, scale: 0.72, rotationDeg: 15 }),
  ];
}

function drawTritonVane(): Layer {
  const triton =
    'M256 108Q268 108 268 120Q266 144 246 144Q226 144 220 126L206 124L216 118L214 104L226 118Q234 132 246 128Q252 122 250 112Z';
  return [
    fillPath(triton + traceCircle(260, 99, 8), '#F7B538'),
    strokePath('M250 158V142M262 114L282 118L312 128', '#F7B538', 4.5),
  ];
}

function drawAcropolis(): Layer {
  const rock = 'M300 460L350 372L390 356H500V520H0V440Q120 410 300 460Z';
  const parthenon = `M400 322L444 308L488 322V327H400ZM398 351h92v6h-92Z${traceMarkGrid({ origin: [402, 326], step: [11.3, 0], columnCount: 8 }, 'h5v26h-5Z')}`;
  return [fillPath(rock, createGradient(['#C79AA0', '#7C7CA4'])), fillPath(parthenon, '#FFF0D6')];
}

export default function drawTowerOfTheWinds(): CardArt {
  const breezes =
    'M0 190Q60 160 120 168q40 0 36-26q-6-16-22-6M500 250Q450 270 416 250q-16-18 4-26q14 0 12 12M0 310Q50 330 86 306q12-16-6-22M350 140Q420 110 500 140';
  const oliveTrees =
    traceBillows(3, [0, 450, 40], [90, 510, 30]) + traceBillows(8, [410, 516, 28], [500, 470, 40]);
  return {
    background: [
      drawSky([0, '#14609E'], [0.36, '#5CB8D0'], [0.62, '#FFE0A8']),
      drawSun({ x: 40, y: 384, radius: 22 }),
      strokePath(breezes, '#FFFFFFAA', 3.5),
      drawAcropolis(),
      drawRimLitShape({
        pathData: oliveTrees,
        fill: '#35604A',
        rimColor: '#A8BC6A',
        shadowOffset: [6, 9],
      }),
      fillRect(0, 524, 500, 176, createGradient(['#D9A468', '#5A3C40'])),
      fillPath('M200 550L376 534L500 560V630Z', '#43293A55'),
    ],
    subject: [drawTritonVane(), drawTower()],
    foreground: drawPerson({
      x: 84,
      y: 562,
      height: 62,
      pose: 'pointing',
      color: '#2A2848',
      coatColor: '#1D6FD0',
      skinColor: '#E0A878',
    }),
  };
}
