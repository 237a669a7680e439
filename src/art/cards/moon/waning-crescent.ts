import {
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceEllipse,
  traceScattered,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawCloudStreaks, drawFogBand } from '@/art/layers/clouds';
import { drawEyes } from '@/art/layers/eyes';
import { drawMoon } from '@/art/layers/moon';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';
import { drawRippleRings, drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawKingfisher(): Layer {
  const body =
    'M-52-146C-44-186 8-198 36-168C52-152 52-136 58-120C88-86 96-40 96-10L124 52 98 60 58-2C20 10-34-14-46-70Q-52-100-46-120Z';
  const breast = 'M-60-112Q-10-116 14-96Q16-40 70 6L-60 10Z';
  const cheek = 'M-54-148Q-10-158 24-140L20-122Q-14-136-52-134Z';
  const throatAndCollar =
    'M-54-128Q-26-126-10-110Q-32-100-52-106ZM22-142Q44-134 54-116Q32-110 18-122Z';
  const wing = 'M14-106C54-112 88-60 98 10C50-4 0-46 14-106Z';
  const quills = 'M40-56Q60-24 86-4M56-62Q72-36 88-18M28-52Q44-24 70-8';
  const beak = 'M-48-152L-150-150-48-126Z';
  const speckles =
    traceScattered({ seed: 2, count: 16, bounds: [-22, -180, 50, 20] }, (x, y) =>
      traceEllipse(x, y, 3, 1.6),
    ) +
    traceScattered({ seed: 5, count: 12, bounds: [24, -96, 30, 34] }, (x, y) =>
      traceCircle(x, y, 2),
    );
  const feet = 'M6-4l-4 16m4-16l5 17M30-2l-3 16m3-16l7 16';
  return transformLayer({ x: 316, y: 462, rotationDeg: 6, scale: 1.05 }, [
    fillPath(beak, createGradient(['#5A4468', '#1A1430'])),
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#1BB5D9', '#1257A8']),
      rimColor: '#FFE2B8',
      shadowOffset: [3, -1],
      markings: [
        fillPath(breast + cheek, createGradient(['#FFA63D', '#E0552A'])),
        fillPath(throatAndCollar, '#FFF4E6'),
      ],
    }),
    fillPath(wing, createGradient(['#0F86B8', '#123C84'])),
    strokePath(quills, '#4FD6F080', 2.5),
    fillPath(speckles, '#9CF3FF'),
    drawEyes([[-20, -148, 8]]),
    strokePath(feet, '#F0442E', 6),
  ]);
}

export default function drawWaningCrescent(): CardArt {
  const perch = traceTaperedCurve(
    [
      [510, 540],
      [400, 470],
      [300, 480],
      [170, 470],
    ],
    30,
    9,
  );
  const willowLeaves =
    traceLeaf([176, 470], 60, 200, 13) +
    traceLeaf([196, 472], 56, 130, 13) +
    traceLeaf([232, 474], 46, 230, 11) +
    traceLeaf([466, 514], 60, -70, 13);
  return {
    background: [
      drawSky('#25236B', [0.3, '#6A55B0'], [0.52, '#F09AB0'], [0.66, '#FFE2A8']),
      drawStars({ seed: 9, count: 36, bounds: [0, 0, 500, 230] }),
      fillCircle(160, 178, 99, '#5A4CA3'),
      drawGlow({ x: 40, y: 460, radius: 260, color: '#FFF0C2', opacity: 0.95 }),
      drawCloudStreaks(
        [
          [100, 372, 110],
          [440, 250, 90],
        ],
        '#FFD9D199',
      ),
      drawHills({ seed: 5, y: 452, height: 60, fill: '#C98AB8' }),
      drawPines({ seed: 6, fromX: 150, toX: 510, y: 466, height: 64, count: 18, fill: '#9A68AC' }),
      fillRect(0, 460, 500, 240, createGradient(['#FFDDB8', [0.3, '#C47DB4'], '#2E2468'])),
      drawFogBand(460, 50, '#FFF0E0CC'),
      drawWaterHighlights({ seed: 3, x: 90, y: 490, width: 150, height: 90, color: '#FFF3DC99' }),
      drawRippleRings([[250, 570, 90]], '#FFFFFF80'),
    ],
    subject: [
      drawMoon({
        x: 160,
        y: 178,
        radius: 100,
        phaseDeg: 308,
        rotationDeg: -42,
        shadowColor: '#5A52A3',
      }),
      drawRimLitShape({
        pathData: perch,
        fill: '#4A2A48',
        rimColor: '#F5B08F',
        shadowOffset: [0, 4],
      }),
      fillPath(willowLeaves, createGradient(['#4FA08F', '#23566B'])),
      drawKingfisher(),
    ],
    foreground: drawGrassBlades(
      { seed: 4, count: 22, bounds: [-10, 660, 110, 40], height: 230 },
      '#2E1E55',
    ),
  };
}
