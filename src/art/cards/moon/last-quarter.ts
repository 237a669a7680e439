import {
  createGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircles,
  type Circle,
  type Layer,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawCloudStreaks, drawFogBand } from '@/art/layers/clouds';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawMoon } from '@/art/layers/moon';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const ROOSTER =
  'M232 250Q236 226 260 230Q284 236 286 274Q292 306 322 308Q346 306 360 290Q378 340 336 372L322 392H300L292 376Q236 360 234 312Q234 286 242 268Z';
const COMB_AND_WATTLE: Circle[] = [
  [238, 224, 9],
  [252, 215, 11],
  [268, 219, 10],
  [279, 231, 8],
  [232, 268, 8],
  [234, 277, 7],
];
const BEAK = 'M236 240L210 240L230 251L213 259L238 260Z';
const HACKLES = 'M220 220H300V300l-16-8-2 22-16-16-8 22-10-22-20 14Z';
const WING =
  'M272 322Q310 308 350 328Q340 338 328 338Q336 344 318 350Q320 358 300 358Q274 350 272 322Z';
const ARROW = 'M190 424L228 408V420H384L398 406H432L418 424L432 442H398L384 428H228V440Z';
const POLE_AND_LEGS = 'M312 424V520M304 390l2 32M320 390l-2 32';
const SPIRE = 'M312 486Q290 610 200 700H424Q334 610 312 486Z';

function drawWeathercock(): Layer {
  const gold = createGradient(['#FFE9A3', [0.45, '#F0A030'], '#A8501E'], [0, 0.2], [1, 0.8]);
  const tailFeathers = [0, 1, 2, 3, 4].map((index) =>
    fillPath(
      traceTaperedCurve(
        [
          [346, 316 + index * 7],
          [350 + index * 10, 176 + index * 34],
          [470 - index * 8, 200 + index * 28],
          [456 - index * 13, 296 + index * 22],
        ],
        26,
        2,
      ),
      index % 2 === 0 ? '#12626B' : '#2A9D8F',
    ),
  );
  return [
    strokePath(POLE_AND_LEGS, '#6B3A22', 6),
    tailFeathers,
    fillPath(traceCircles(COMB_AND_WATTLE), '#E23B36'),
    fillPath(BEAK, '#E8891C'),
    drawRimLitShape({
      pathData: ROOSTER,
      fill: createGradient(['#E0672A', '#8A2E1E'], [0, 0], [1, 1]),
      rimColor: '#FFF0C2',
      shadowOffset: [4, 0],
      markings: fillPath(HACKLES, gold),
    }),
    fillPath(WING, gold),
    fillCircle(251, 244, 4, '#2B1418'),
    fillPath(ARROW, createGradient(['#D9822B', '#7A3A1E'], [0, 0], [1, 0])),
    fillCircle(312, 470, 17, gold),
  ];
}

export default function drawLastQuarter(): CardArt {
  return {
    background: [
      drawSky('#2C93B8', [0.4, '#7CCBD6'], [0.68, '#FFF0C2'], '#FFC98F'),
      drawGlow({ x: -30, y: 440, radius: 320, color: '#FFF6CF', opacity: 0.95 }),
      drawCloudStreaks(
        [
          [90, 400, 120],
          [410, 150, 110],
        ],
        '#FFFFFF99',
      ),
      drawHills({ seed: 4, y: 530, height: 50, fill: '#A9D1B0' }),
      drawFogBand(540, 70, '#FFF6DC'),
      drawHills({ seed: 9, y: 580, height: 50, peakCount: 2, fill: '#6FB08A' }),
      drawBuildingRow({
        seed: 4,
        y: 700,
        height: 120,
        count: 8,
        fill: '#B8654A',
        windowColor: '#FFE9B8',
      }),
      drawRimLitShape({
        pathData: SPIRE,
        fill: '#17565E',
        rimColor: '#7FD6BC',
        shadowOffset: [22, 0],
      }),
      drawDistantBirds(
        [
          [70, 452, 12],
          [108, 474, 8],
        ],
        '#3F7580',
      ),
    ],
    subject: [
      drawMoon({
        x: 146,
        y: 186,
        radius: 102,
        phaseDeg: 270,
        rotationDeg: -20,
        highlightColor: '#FFFFFF',
        limbColor: '#F2FAFA',
        mariaColor: '#4FA6C4',
        shadowColor: '#5CB4CA',
      }),
      drawWeathercock(),
    ],
  };
}
