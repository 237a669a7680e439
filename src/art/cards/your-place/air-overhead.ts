import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircles,
  traceRect,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { traceCloud } from '@/art/layers/clouds';
import { drawExplorerChild } from '@/art/layers/explorerChild';
import { drawDots } from '@/art/layers/particles';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawCloudElephant(): Layer {
  const body = fillPath(
    'M128 262C124 196 190 170 256 184C280 150 350 156 364 208Q372 240 392 228Q406 216 398 186Q410 170 424 182C442 240 408 282 356 270Q342 284 324 288L320 366Q298 376 276 366L270 324Q236 332 206 322L200 366Q176 376 154 366Q150 330 140 310Q128 290 128 262Z',
    createGradient(['#FFFFFF', '#EAF3FF', '#9FB8EE'], [0.8, 0], [0.3, 1]),
  );
  const farLegs = fillPath(
    traceRect(196, 300, 38, 64, 12) + traceRect(246, 300, 38, 64, 12),
    '#8CA4E0',
  );
  const ear = fillPath(
    'M304 190C262 160 226 200 242 246C254 286 296 282 306 244Z',
    createGradient(['#A9BCF0', '#F9DCEB'], [0, 0], [1, 0]),
  );
  const tusk = fillPath('M346 258Q366 292 394 284Q370 278 360 254Z', '#FFE9B0');
  const toenails = fillPath(
    traceCircles([
      [166, 364, 5],
      [178, 366, 5],
      [190, 364, 5],
      [287, 364, 5],
      [299, 366, 5],
      [311, 364, 5],
    ]),
    '#FFFFFF',
  );
  return [
    farLegs,
    strokePath('M132 246Q108 262 110 296', '#C4D4F7', 6),
    body,
    ear,
    tusk,
    toenails,
    fillCircle(334, 212, 5, '#26306B'),
    fillCircle(330, 236, 10, '#FF9FB866'),
  ];
}

export default function drawAirOverhead(): CardArt {
  const airColumn = fillPath(
    'M214 440L110 380V0H390V380L286 440Z',
    createGradient(['#BFE9FF0D', '#D6F3FF59']),
  );
  const molecules = [
    drawDots({ seed: 1, count: 24, bounds: [116, 40, 268, 200], color: '#FFFFFF80', maxRadius: 3 }),
    drawDots({
      seed: 2,
      count: 70,
      bounds: [116, 240, 268, 140],
      color: '#FFFFFF80',
      maxRadius: 3,
    }),
  ];
  const cloudPlatform = drawBillows(
    { seed: 3, from: [134, 392], to: [366, 392], radius: 27 },
    '#FFFFFF',
    '#B4CBF5',
  );

  return {
    background: [
      drawSky([0, '#141A66'], [0.3, '#2F6FDC'], [0.62, '#7FD0F5'], [0.78, '#FFF0CF']),
      drawStars({ seed: 21, count: 40, bounds: [0, 0, 500, 150] }),
      airColumn,
      strokePath('M110 380V0M390 380V0', '#FFFFFF73', 2, { dashPattern: [8, 9] }),
      molecules,
      fillPath(traceCloud(40, 470, 130) + traceCloud(460, 440, 120), '#FFFFFFA6'),
      drawHills({ seed: 4, y: 550, height: 56, fill: '#7CC9A0' }),
      drawPines({ seed: 4, fromX: 370, toX: 500, y: 572, height: 70, count: 4, fill: '#23805E' }),
      fillEllipse(250, 680, 380, 126, createGradient(['#7FD05A', [0.5, '#14603E']])),
    ],
    subject: [
      cloudPlatform,
      drawCloudElephant(),
      drawExplorerChild({
        x: 250,
        y: 560,
        scale: 0.72,
        coatColor: '#FF5A47',
        hatColor: '#FFC531',
        leftArm: [
          [-42, -152],
          [-42, -198],
        ],
        rightArm: [
          [44, -152],
          [44, -198],
        ],
      }),
    ],
  };
}
