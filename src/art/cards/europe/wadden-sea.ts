import {
  clipLayer,
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceEllipse,
  traceScattered,
  type Layer,
} from '@/art/drawing';
import { traceCloud } from '@/art/layers/clouds';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawSeal(): Layer {
  const body =
    'M92 352C92 316 124 298 154 304C192 312 198 350 214 380C250 410 330 410 380 432Q400 432 408 412Q408 384 428 368Q440 388 432 410Q450 394 472 398Q464 430 432 442C416 510 330 540 230 538C140 536 104 490 106 420Q106 392 98 378Q90 368 92 352Z';
  const flipper = 'M196 474Q230 484 252 540Q226 550 202 536Q184 508 196 474Z';
  const eyes = traceEllipse(116, 343, 8, 9.5) + traceEllipse(158, 343, 9, 10);
  const nose = 'M124 360Q134 355 144 360Q141 370 134 372Q127 370 124 360Z';
  const mouth = 'M134 370V377M120 381Q130 384 134 377Q139 384 150 380';
  const whiskers =
    'M116 370L80 364M116 374L78 378M118 378L86 392M152 370L190 364M152 374L194 378M151 378L184 392';
  const spots = traceScattered(
    { seed: 5, count: 60, bounds: [190, 390, 220, 100] },
    (x, y, getRandom) => traceEllipse(x, y, getRandom(2, 6), getRandom(1.5, 3)),
  );
  return [
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#6F7890', '#9A9AA8', '#E6D5C4'], [0.7, 0.1], [0.3, 1]),
      rimColor: '#FFEBC4',
      shadowOffset: [-3, 5],
    }),
    clipLayer(body, fillPath(spots, '#3D435C66')),
    fillPath(flipper, createGradient(['#8C8C9E', '#474C66'])),
    fillPath(traceEllipse(124, 373, 15, 12) + traceEllipse(145, 373, 16, 12), '#EFE3D6'),
    fillPath(eyes + nose, '#1A1A2C'),
    strokePath(mouth, '#1A1A2C', 2),
    fillPath(traceCircle(119, 339, 2.8) + traceCircle(161, 339, 3), '#FFFFFF'),
    strokePath(whiskers, '#FFFFFFDD', 1.3),
  ];
}

function drawWesterheverLighthouse(): Layer {
  const tower = 'M356 282L363 150H381L388 282Z';
  const lantern = 'M357 152v-7h6v-16l9-11 9 11v16h6v7Z';
  const houses = { origin: [308, 268], step: [92, 0], columnCount: 2 } as const;
  return [
    fillPath(tower + traceMarkGrid(houses, 'l10-15h16l10 15Z'), '#D6363A'),
    fillPath(
      `M361 178h22l1 24h-24ZM359 228h26l2 24h-30Z${traceMarkGrid(houses, 'm2 0h32v15h-32Z')}`,
      '#FFF8EC',
    ),
    fillPath(lantern, '#2E3550'),
    fillRect(366, 132, 12, 11, '#FFE58A'),
    fillPath('M230 292Q370 270 500 284V294H230Z', '#55785E'),
  ];
}

export default function drawWaddenSea(): CardArt {
  const sandbanks =
    'M0 306Q160 298 230 310Q120 326 190 344Q80 372 0 366ZM500 300Q330 304 290 324Q380 340 300 366Q380 400 500 392Z';
  const nearSandbank = 'M0 440Q120 410 280 440T500 470V700H0Z';
  const ripples = traceScattered(
    { seed: 3, count: 56, bounds: [-40, 476, 520, 170] },
    (x, y) => `M${x} ${y}q14-6 28 0t28 0`,
  );
  return {
    background: [
      drawSky(
        [0, '#4E9CB8'],
        [0.24, '#BFDCD2'],
        [0.41, '#FFDDA0'],
        [0.42, '#FFEBC0'],
        [0.66, '#6DB2C4'],
      ),
      drawSun({ x: 236, y: 226, radius: 30 }),
      fillPath(
        traceCloud(90, 170, 170) + traceCloud(456, 110, 110),
        createGradient(['#FFFFFFCC', '#FFE9C866']),
      ),
      drawWesterheverLighthouse(),
      fillPath(sandbanks, createGradient(['#CBA98A', '#A3866F'])),
      drawWaterHighlights({ seed: 2, x: 244, y: 300, width: 70, height: 110, color: '#FFFBEBCC' }),
      fillPath(nearSandbank, createGradient(['#C9A176', '#5E4A48'])),
      strokePath(ripples, '#BFE3E688', 3),
      fillEllipse(250, 532, 170, 18, '#3D304466'),
    ],
    subject: drawSeal(),
  };
}
