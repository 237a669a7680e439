import {
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  formatPoint,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircle,
  traceEllipse,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows, traceBillows } from '@/art/layers/billows';
import { drawFogBand } from '@/art/layers/clouds';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawWaterBeads, generateBeads } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const TUMBLER = 'M150 226H350L328 540Q250 562 172 540Z';

function drawLemonSlice(x: number, y: number, radius: number): Layer {
  const segments = traceRepeated(
    8,
    (index) =>
      `${traceArc([x, y], radius - 10, index * 45 + 4, index * 45 + 41)}L${formatPoint(getPolarPoint([x, y], 5, index * 45 + 22))}Z`,
  );
  return [
    fillPath(traceCircle(x, y, radius), '#FFFBE0', { stroke: '#FACC15', strokeWidth: 7 }),
    fillPath(segments, '#FFDD47'),
  ];
}

function drawColdDrink(): Layer {
  const drink = 'M158 270H342L323 522Q250 540 177 522Z';
  const straw = 'M250 510L298 170L362 128';
  const iceCubes = [
    [204, 292, -16],
    [290, 304, 20],
    [238, 356, 38],
  ].map(([x, y, rotationDeg]) =>
    transformLayer(
      { x, y, rotationDeg },
      fillPath(traceRect(-29, -29, 58, 58, 11), '#FFFFFF55', {
        stroke: '#FFFFFFAA',
        strokeWidth: 2.5,
      }),
    ),
  );
  return [
    drawLemonSlice(154, 224, 50),
    fillPath(TUMBLER, '#E8FBF5A0'),
    strokePath(straw, '#FFFFFF', 13),
    strokePath(straw, '#0E9A94', 13, { dashPattern: [14, 14], lineCap: 'butt' }),
    fillPath(drink, createGradient(['#FF9A55E0', '#E82C5FF0'])),
    fillEllipse(250, 270, 92, 11, '#FFC48F'),
    iceCubes,
    strokePath(traceEllipse(250, 226, 100, 12), '#FFFFFF', 3.5),
    strokePath(traceLine([168, 256], [186, 510]), '#FFFFFF66', 9),
  ];
}

function drawCondensation(): Layer {
  const trails = 'M300 370q5 40-2 96M218 420q-4 40 2 76M344 300l-5 90';
  return [
    strokePath(trails, '#FFFFFF44', 8),
    drawWaterBeads(
      [
        ...generateBeads({ seed: 6, count: 48, bounds: [182, 290, 138, 230] }, 6),
        [298, 470, 11],
        [220, 500, 10],
        [340, 396, 9],
        [160, 360, 7],
      ],
      '#8F1440',
    ),
  ];
}

export default function drawMuggyDay(): CardArt {
  const tableJoints = traceRepeated(7, (index) =>
    traceLine([index * 84, 490], [index * 150 - 200, 700]),
  );
  const hazyGarden = [
    drawSky('#5F6F8F', '#A9AD9A', '#EBDDA0', '#EBDDA0'),
    drawSun({ x: 84, y: 120, radius: 34, color: '#FFF8DCCC', glowColor: '#FFEFB8' }),
    fillPath(
      traceBillows(
        4,
        [220, 330, 60],
        [330, 210, 46],
        [400, 130, 36],
        [470, 200, 44],
        [420, 300, 90],
      ) + traceEllipse(396, 230, 70, 80),
      createGradient(['#FFF0D6', '#A9A0B5', '#7F819E']),
    ),
    drawBillows({ seed: 5, from: [330, 270], to: [510, 250], radius: 42 }, '#EBDDD1', '#8F8DA800'),
    drawBillows({ seed: 7, from: [-10, 370], to: [510, 360], radius: 66 }, '#E3D9C9', '#858AA0'),
    drawHills({ seed: 2, y: 430, height: 50, fill: '#6F9478' }),
    drawBillows({ seed: 2, from: [-10, 470], to: [510, 470], radius: 46 }, '#5F9468', '#2F6350'),
    drawFogBand(400, 160, '#F0EBC2AA'),
  ];
  const table = [
    fillRect(0, 490, 500, 210, createGradient(['#3F8F8A', '#123F4A'])),
    strokePath(tableJoints, '#0C333D77', 3),
    fillPath(
      traceEllipse(250, 548, 128, 22) +
        traceEllipse(360, 562, 56, 11) +
        traceEllipse(90, 540, 20, 5),
      '#CFF5EE88',
    ),
  ];
  return {
    background: [hazyGarden, table],
    subject: drawColdDrink(),
    foreground: drawCondensation(),
  };
}
