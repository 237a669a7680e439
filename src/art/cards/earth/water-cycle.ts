import {
  clipLayer,
  createGradient,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceArc,
  traceEllipse,
  traceRect,
  type Layer,
} from '@/art/drawing';
import { traceCloud } from '@/art/layers/clouds';
import { drawDots, drawRain } from '@/art/layers/particles';
import { traceArrowTip } from '@/art/layers/scaleMarks';
import { drawGlow, drawSky, drawSun } from '@/art/layers/sky';
import { tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const DROP = 'M250 84C290 170 424 260 424 384A174 174 0 0 1 76 384C76 260 210 170 250 84Z';

function drawLandscape(): Layer {
  const mountain = fillPath(
    'M190 470L262 372L280 386L324 320L430 440V520H190Z',
    createGradient(['#8FA5DE', '#3F4A96'], [0, 0], [1, 0]),
  );
  const snowCap = fillPath('M324 320L362 363L340 356L328 376L314 354L294 365Z', '#FFFFFF');
  const meadow = fillPath(
    'M170 472Q260 410 430 420V560H260Q280 500 170 472Z',
    createGradient(['#9BE06B', '#1F8A56']),
  );
  const river = fillPath(
    'M326 376C310 410 350 420 336 446S280 460 250 504L226 490C260 446 316 452 322 436S304 410 326 376Z',
    '#BFF0FF',
  );
  const vapour = strokePath(
    'M126 440q-14-20 0-40t0-44M164 430q-14-24 0-48t4-50M202 424q-12-20 0-42t12-50',
    '#FFFFFF',
    5,
  );
  const vapourTips = fillPath(
    traceArrowTip([122, 350], 13, -112) +
      traceArrowTip([165, 326], 13, -104) +
      traceArrowTip([214, 326], 13, -90),
    '#FFFFFF',
  );
  return [
    fillPath(DROP, createGradient(['#3FB4F5', '#7FD4FA', '#FFD9A0', '#FFE9B8'])),
    drawSun({ x: 164, y: 276, radius: 26, color: '#FFE45C' }),
    fillRect(70, 452, 360, 110, createGradient(['#25B9E0', '#0F4FA8'])),
    clipLayer(traceRect(70, 300, 360, 172), mountain),
    snowCap,
    meadow,
    river,
    fillPath(
      tracePine(366, 470, 52) + tracePine(340, 500, 44) + tracePine(392, 456, 38),
      '#11664A',
    ),
    strokePath(
      'M108 474q10-7 20 0t20 0M150 506q10-7 20 0t20 0M196 534q10-7 20 0t20 0',
      '#FFFFFF99',
      3,
    ),
    vapour,
    vapourTips,
    drawRain({
      seed: 3,
      count: 40,
      bounds: [256, 268, 106, 70],
      color: '#1459C4',
      length: 18,
      strokeWidth: 2.5,
    }),
    fillPath(traceCloud(292, 272, 160), createGradient(['#FFFFFF', '#C2D4F5'])),
  ];
}

export default function drawWaterCycle(): CardArt {
  const cycleArrows = [
    strokePath(
      traceArc([250, 356], 214, 160, 238) + traceArc([250, 356], 214, -58, 20),
      '#9FF5EC',
      7,
    ),
    fillPath(
      traceArrowTip(getPolarPoint([250, 356], 214, 238), 20, 328) +
        traceArrowTip(getPolarPoint([250, 356], 214, 20), 20, 110),
      '#9FF5EC',
    ),
  ];

  return {
    background: [
      drawSky('#06304F', '#0B6F85', '#07304F'),
      drawGlow({ x: 250, y: 370, radius: 300, color: '#5FF0E0', opacity: 0.6 }),
      drawDots({
        seed: 2,
        count: 26,
        bounds: [0, 20, 500, 500],
        color: '#BFF7FF24',
        maxRadius: 16,
      }),
      strokePath(
        traceEllipse(250, 580, 120, 16) +
          traceEllipse(250, 584, 200, 32) +
          traceEllipse(250, 590, 290, 52),
        '#9FF5EC59',
        2.5,
      ),
    ],
    subject: [
      clipLayer(DROP, drawLandscape()),
      strokePath(DROP, '#E6FDFF', 4),
      strokePath('M232 146Q214 180 180 214', '#FFFFFFB3', 7),
      cycleArrows,
    ],
  };
}
