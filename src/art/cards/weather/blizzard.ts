import {
  clipLayer,
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceCircles,
  traceRepeated,
  traceScattered,
  type Circle,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawDots, drawRain } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const CAB_FRONT = 'M140 470V270Q140 196 246 196T352 270V470Z';
const WINDSCREENS = 'M160 318V280Q162 258 186 256H238V318ZM254 318V256H306Q330 258 332 280V318Z';
const HEADLAMPS: Circle[] = [
  [246, 226, 17],
  [174, 388, 14],
  [318, 388, 14],
];

function drawLocomotive(): Layer {
  const side = 'M330 214L504 349V486L350 500Z';
  const sideWindows = 'M364 274l24 15v48l-24-10ZM404 300l20 13v40l-20-8ZM438 322l16 10v34l-16-7Z';
  const chevron = 'M140 334L246 372L352 334V356L246 396L140 356Z';
  const roofSnow =
    'M140 252Q140 184 246 184Q310 184 340 212L504 341v14L340 242Q320 222 290 228Q246 214 206 228Q164 222 140 252Z';
  const driver = traceCircle(292, 290, 11) + 'M272 318q2-18 20-18t20 18Z';
  return [
    fillPath(side, createGradient(['#7F1D2E', '#6F7F9E'], [0, 0], [1, 0])),
    fillPath(CAB_FRONT, createGradient(['#F0503F', '#B01F30'], [0, 0], [1, 0.6])),
    fillPath(WINDSCREENS + sideWindows, createGradient(['#FFE3A0', '#E8963D']), {
      stroke: '#3A1424',
      strokeWidth: 4,
    }),
    fillPath(driver, '#3A1424'),
    fillPath(chevron, '#FFF3DC'),
    fillPath(roofSnow, '#EDF4FD'),
  ];
}

function drawPlough(): Layer {
  const leftBlade = 'M236 428L100 408Q130 470 96 530L230 572Q244 500 236 428Z';
  const rightBlade = 'M236 428L388 408Q360 470 392 530L230 572Q244 500 236 428Z';
  const warningStripes = traceRepeated(
    4,
    (index) => `M80 ${500 + index * 52}L238 ${400 + index * 52}L400 ${500 + index * 52}`,
  );
  return [
    fillPath(leftBlade, '#FFD23D'),
    fillPath(rightBlade, '#DB9A14'),
    clipLayer(leftBlade + rightBlade, strokePath(warningStripes, '#20263D', 19)),
  ];
}

function drawHeadlights(): Layer {
  return [
    HEADLAMPS.map(([x, y, radius]) =>
      drawGlow({ x, y, radius: radius * 6, color: '#FFE9A8', opacity: 0.95 }),
    ),
    fillPath(traceCircles(HEADLAMPS), '#FFFFFF', { stroke: '#FFC857', strokeWidth: 3 }),
  ];
}

export default function drawBlizzard(): CardArt {
  const gusts = traceScattered(
    { seed: 3, count: 16, bounds: [-160, 20, 500, 480] },
    (x, y, getRandom) => traceLeaf([x, y], getRandom(240, 400), 16, getRandom(8, 30)),
  );
  const thrownSnow = [
    drawBillows({ seed: 2, from: [4, 380], to: [70, 540], radius: 56 }, '#FFFFFF', '#A9BDDD'),
    drawBillows({ seed: 7, from: [490, 410], to: [420, 544], radius: 56 }, '#FFFFFF', '#A9BDDD'),
    fillRect(0, 580, 500, 120, '#B9CAE5'),
    drawBillows({ seed: 4, from: [0, 580], to: [500, 584], radius: 42 }, '#FFFFFF', '#B9CAE5'),
  ];
  return {
    background: [
      drawSky('#1F2B47', '#566A8F', '#A9BAD3', '#DCE6F5'),
      drawPines({
        seed: 4,
        fromX: -20,
        toX: 520,
        y: 500,
        height: 330,
        count: 6,
        fill: '#3A4C7044',
      }),
      fillPath(gusts, '#FFFFFF26'),
    ],
    subject: [drawLocomotive(), drawPlough(), drawHeadlights()],
    silhouette: [
      fillPath(CAB_FRONT + WINDSCREENS + traceCircles(HEADLAMPS), '#FFFFFF', {
        fillRule: 'evenodd',
      }),
      drawPlough(),
    ],
    foreground: [
      thrownSnow,
      drawRain({
        seed: 5,
        count: 130,
        bounds: [-50, 0, 540, 560],
        length: 16,
        slant: 3.4,
        color: '#FFFFFF99',
        strokeWidth: 1.8,
      }),
      drawDots({ seed: 8, count: 130, bounds: [0, 0, 500, 560], maxRadius: 3.4 }),
    ],
  };
}
