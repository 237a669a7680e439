import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceCircles,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawRain } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawRippleRings } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const TAIL_BASE: Point = [250, 440];

function traceEyespots(radius: number): string {
  return [
    [186, 13],
    [140, 10],
    [96, 7],
  ]
    .map(([distance, count]) =>
      traceRepeated(count, (index) =>
        traceCircle(
          ...getPolarPoint(TAIL_BASE, distance, 168 + (index * 204) / (count - 1)),
          radius * (0.5 + distance / 372),
        ),
      ),
    )
    .join('');
}

function drawPeacockTail(): Layer {
  const feathers = traceRepeated(25, (index) =>
    traceLeaf(TAIL_BASE, index % 2 === 0 ? 228 : 212, 168 + index * 8.5, 50),
  );
  return [
    fillPath(feathers, createRadialGradient(['#0B4A4A', '#129468', '#8FDB5A'], [0.5, 0.8], 0.75)),
    strokePath(
      traceRadialTicks({
        center: TAIL_BASE,
        radius: 30,
        length: 176,
        count: 25,
        startDeg: 168,
        stepDeg: 8.5,
      }),
      '#E3F5A066',
      1.4,
    ),
    fillPath(traceEyespots(18), '#F2B63D'),
    fillPath(traceEyespots(12.5), '#2FE0D0'),
    fillPath(traceEyespots(7), '#1A1F8A'),
  ];
}

function drawPeacockBody(): Layer {
  const body = fillPath(
    'M250 514C196 506 200 440 228 410C244 390 230 360 236 338C242 316 272 318 274 340C262 356 266 384 280 410C304 450 300 506 250 514Z',
    createGradient(['#35B4FF', '#1450E0', '#141F8A'], [0, 0], [1, 0]),
  );
  const crest = [
    strokePath('M252 324L238 300M253 324L252 295M255 324L266 299', '#BFF0FF', 2),
    fillPath(
      traceCircles([
        [238, 299, 4.5],
        [252, 294, 4.5],
        [266, 298, 4.5],
      ]),
      '#5CCBFF',
    ),
  ];
  return [
    strokePath('M238 508V546l-10 4M262 508V546l10 4', '#D9B98A', 4.5),
    fillPath('M271 333L292 343L269 347Z', '#FFD98A'),
    body,
    crest,
    fillEllipse(260, 336, 8, 5, '#FFFFFF'),
    fillCircle(261, 336, 3, '#10123A'),
  ];
}

export default function drawMonsoon(): CardArt {
  const palace =
    'M0 420V230H18Q14 196 44 180L47 160L50 180Q80 196 76 230H90V420ZM410 420V210H424Q420 172 452 156L455 134L458 156Q490 172 486 210H500V420Z';

  return {
    background: [
      drawSky([0, '#232A55'], [0.3, '#6B6FA0'], [0.55, '#F5C99A']),
      drawGlow({ x: 250, y: 290, radius: 260, color: '#FFE9B0', opacity: 0.7 }),
      fillPath(palace, createGradient(['#C9788A', '#8A5A86'])),
      fillPath('M34 290V256a13 13 0 0 1 26 0v34ZM442 270V236a13 13 0 0 1 26 0v34Z', '#FFD98A'),
      drawBillows({ seed: 3, from: [0, 90], to: [500, 70], radius: 60 }, '#2E3566', '#6B6FA5'),
      drawBillows({ seed: 8, from: [0, 20], to: [500, 20], radius: 58 }, '#171C42', '#3A4178'),
      drawBillows({ seed: 5, from: [0, 450], to: [500, 450], radius: 64 }, '#3F7F72', '#123F48'),
      fillRect(0, 484, 500, 216, createGradient(['#5E9A9E', '#12284A'])),
      drawRippleRings(
        [
          [250, 550, 80],
          [84, 536, 40],
          [420, 548, 46],
        ],
        '#DFFAF599',
      ),
      drawRain({ seed: 2, count: 130, bounds: [0, 70, 520, 440], length: 52 }),
    ],
    subject: [drawPeacockTail(), drawPeacockBody()],
    foreground: drawRain({
      seed: 9,
      count: 34,
      bounds: [0, 160, 520, 380],
      length: 56,
      strokeWidth: 2,
    }),
  };
}
