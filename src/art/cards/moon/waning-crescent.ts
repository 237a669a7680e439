import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceRect,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawFogBand } from '@/art/layers/clouds';
import { drawMoon } from '@/art/layers/moon';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawRippleRings, drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const HERON =
  'M290 232Q304 212 328 220Q350 232 338 266Q322 296 330 314Q346 310 368 322Q424 352 446 436L420 426L426 442Q380 436 346 412Q300 384 298 330Q298 296 316 262Q320 246 290 244Z';
const WING = 'M336 336Q396 326 446 436Q350 420 336 336Z';
const WING_FEATHERS = 'M360 360q20 36 54 56M378 356q18 30 42 50M304 350l-8 36M310 366l-4 34';
const BILL = 'M294 229L230 238L294 246Z';
const CREST = 'M304 224Q340 206 384 246Q342 224 314 232Z';
const LEGS = 'M362 418l6 58-6 62M384 428l18 44-44 18-6 14';
const CATTAILS: Point[] = [
  [34, 400],
  [70, 448],
  [104, 486],
  [474, 440],
];

function drawHeron(): Layer {
  return [
    strokePath(LEGS, '#3D2A4F', 5),
    fillPath(BILL, '#FFB547'),
    drawRimLitShape({
      pathData: HERON,
      fill: createGradient(['#E3DDF5', '#6A629E']),
      rimColor: '#FFF0D6',
      shadowOffset: [3, 0],
    }),
    fillPath(WING, createGradient(['#5F5C9E', '#2A2657'])),
    strokePath(WING_FEATHERS, '#BDB5E3', 2),
    fillPath(CREST + traceCircle(303, 233, 3), '#211C45'),
  ];
}

function drawReeds(): Layer {
  return [
    drawGrassBlades({ seed: 3, count: 20, bounds: [-10, 700, 130, 0], height: 280 }, '#3A2C5E'),
    strokePath(CATTAILS.map(([x, y]) => `M${x} ${y - 16}V700`).join(''), '#2A2048', 3),
    fillPath(CATTAILS.map(([x, y]) => traceRect(x - 7, y, 14, 52, 7)).join(''), '#4F2A45'),
  ];
}

export default function drawWaningCrescent(): CardArt {
  return {
    background: [
      drawSky('#2B2F73', [0.3, '#6D62AD'], [0.52, '#E79BB0'], [0.66, '#FFDDB0']),
      drawStars({ seed: 9, count: 24, bounds: [270, 0, 230, 190] }),
      drawGlow({ x: 40, y: 460, radius: 240, color: '#FFF0B8', opacity: 0.9 }),
      drawBillows({ seed: 4, from: [170, 466], to: [520, 450], radius: 28 }, '#B07FAD', '#E8B0B8'),
      fillRect(0, 464, 500, 236, createGradient(['#FFD6B8', [0.35, '#C487B0'], '#3F3A80'])),
      drawFogBand(466, 60, '#FFEBDDCC'),
      drawRippleRings([[362, 538, 62]], '#FFF0E0B3'),
      drawWaterHighlights({ seed: 3, x: 368, y: 550, width: 60, height: 70, color: '#4F407F99' }),
    ],
    subject: [
      drawMoon({
        x: 160,
        y: 184,
        radius: 96,
        phaseDeg: 312,
        rotationDeg: -44,
        limbColor: '#FFEFD1',
        shadowColor: '#5C559E',
      }),
      drawHeron(),
    ],
    foreground: drawReeds(),
  };
}
