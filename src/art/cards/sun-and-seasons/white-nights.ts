import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircles,
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

/** The left half of a raised bascule bridge, with the middle of the channel at x = 0. */
function drawBridgeHalf(isMirrored: boolean): Layer {
  const raisedLeaf = 'M-172 452L-74 170-60 176Q-84 330-118 470Z';
  const truss = 'M-162 440L-116 420-142 384-102 360-122 326-90 304-103 270-78 250-86 218-68 204';
  const pier = 'M-196 446H-112V462H-118L-108 540H-200L-190 462H-196Z';
  const approachSpan = 'M-250 448H-190V506Q-216 474-250 470Z';
  return transformLayer({ x: 250, isMirrored }, [
    strokePath(
      'M-140 358l-30-10M-108 266l-30-10M-80 186l-30-10M-214 448v-42M-181 446L-84 168',
      '#2E4A6E',
      3,
    ),
    fillPath(raisedLeaf + approachSpan, createGradient(['#3F7F8E', '#23405E'])),
    strokePath(truss, '#9ED6D0', 2.5),
    strokePath('M-60 176Q-84 330-114 450', '#FFE29A', 5),
    fillPath(pier, createGradient(['#4E4A78', '#B08E9C'], [0, 0], [1, 0])),
    fillPath(
      traceCircles([
        [-173, 347, 5],
        [-141, 255, 5],
        [-113, 175, 5],
        [-214, 402, 6],
      ]),
      '#FFFBE0',
      { stroke: '#FFD87066', strokeWidth: 10 },
    ),
  ]);
}

function drawCathedral(): Layer {
  const skyline =
    'M0 484V462H180V450H226V416H234V388H266V416H274V444H292V426q10-26 20 0V456H500V484Z';
  const spire = 'M234 388Q234 370 244 364V348L250 226 256 348V364Q266 370 266 388Z';
  return [
    fillPath(skyline, '#AE9CC6'),
    fillPath(
      spire + traceRect(246, 396, 8, 16, 4) + traceRect(245, 426, 10, 20, 5),
      createGradient(['#FFE08A', '#E09A32'], [0, 0], [1, 0]),
    ),
  ];
}

function drawSailingShip(): Layer {
  const sails = 'M246 456Q224 490 220 524H246ZM252 446Q286 484 284 524H252Z';
  return [
    fillPath(sails, createGradient(['#FF5A64', '#C81E48'])),
    fillPath('M210 528H294L282 544H222Z', '#2E2E58'),
  ];
}

export default function drawWhiteNights(): CardArt {
  const river = fillRect(
    0,
    482,
    500,
    218,
    createGradient(['#FFEBDC', [0.35, '#B4B6E4'], '#4E5E9E']),
  );
  return {
    background: [
      drawSky([0, '#8FA8DE'], [0.28, '#CFD0F2'], [0.5, '#FBE0EA'], [0.68, '#FFF8DC']),
      drawGlow({ x: 250, y: 470, radius: 280, color: '#FFFFFF', opacity: 0.9 }),
      drawCloudStreaks(
        [
          [120, 110, 130],
          [390, 140, 120],
          [40, 290, 80],
          [470, 310, 80],
        ],
        '#FFFFFF8C',
      ),
      drawDistantBirds(
        [
          [236, 136, 16],
          [276, 112, 11],
        ],
        '#5C6A9E',
      ),
      drawCathedral(),
      river,
      [96, 404].map((x) =>
        drawWaterHighlights({ seed: x, x, y: 546, width: 130, height: 90, color: '#4E4A7899' }),
      ),
      drawWaterHighlights({ seed: 2, x: 252, y: 552, width: 70, height: 60, color: '#E0446299' }),
    ],
    subject: [drawBridgeHalf(false), drawBridgeHalf(true), drawSailingShip()],
  };
}
