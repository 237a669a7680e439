import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceArc,
  traceCircles,
  traceEllipse,
  type Layer,
} from '@/art/drawing';
import { drawFogBand } from '@/art/layers/clouds';
import { traceArrowTip } from '@/art/layers/scaleMarks';
import { drawSky, drawSun, traceRays } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const COPPER = createGradient(['#2A1A3A', '#6B2C34', '#D9742E'], [0, 0.2], [1, 0.8]);

function drawRooster(): Layer {
  const tail = fillPath(
    'M222 262C206 170 140 130 92 178C132 164 160 184 172 208C136 180 88 200 78 246C108 216 142 220 164 240C128 232 100 258 104 296C122 266 150 262 172 272Q146 282 146 312Q176 280 212 296Z',
    createGradient(['#1FA08E', '#143A52'], [0, 0], [1, 1]),
  );
  const body = fillPath(
    'M186 250Q236 262 262 222C270 190 270 156 300 150Q324 150 326 176C326 200 346 226 338 262C330 300 296 316 272 320L262 340L246 320Q196 310 186 250Z',
    COPPER,
  );
  const combAndWattle = fillPath(
    traceCircles([
      [284, 148, 11],
      [295, 136, 12],
      [311, 135, 11],
      [322, 146, 8],
    ]) + traceEllipse(329, 190, 8, 14),
    '#F0353C',
  );
  const beak = fillPath('M322 158L350 152L330 168L348 174L324 178Z', '#FFC23D');
  const hackles = fillPath(
    'M278 178Q300 196 324 190Q336 216 338 238L322 228L316 246L302 230L290 246L282 226L262 232Q274 204 278 178Z',
    createGradient(['#D9742E', '#FFD066'], [0, 0], [1, 0]),
  );
  const wing = fillPath('M298 258Q290 302 240 298L208 268Q256 276 270 250Z', '#3A1C36');
  return [
    tail,
    combAndWattle,
    beak,
    body,
    hackles,
    wing,
    fillCircle(311, 165, 3.5, '#FFF3D0'),
    strokePath('M338 240Q342 292 284 317', '#FFE3A0', 3),
  ];
}

function drawVane(): Layer {
  const arrow = traceArrowTip([400, 356], 26, 2) + 'M76 330h42l18 17-18 17H76l14-17Z';
  return [
    strokePath('M260 330V506M110 347L396 356M176 446L344 414M204 408L318 454', '#2E1A38', 7),
    fillPath(arrow, COPPER),
    strokePath(traceEllipse(260, 430, 62, 18), '#2E1A38', 4),
    fillPath(
      traceCircles([
        [260, 388, 15],
        [176, 446, 9],
        [344, 414, 8],
        [204, 408, 8],
        [318, 454, 9],
      ]),
      createRadialGradient(['#FFF0A8', '#C9702A'], [0.8, 0.6], 0.8),
    ),
  ];
}

export default function drawSunriseDirection(): CardArt {
  const cupola = [
    fillPath(
      'M260 490Q236 600 0 650V700H500V650Q284 600 260 490Z',
      createGradient(['#17384A', '#2A6F72', '#8FD0A8'], [0, 0], [1, 0]),
    ),
    strokePath('M260 496Q250 580 200 630M260 496Q270 580 320 630', '#0E263666', 3),
  ];

  return {
    background: [
      drawSky([0, '#6FB4E0'], [0.3, '#FBC7C0'], [0.55, '#FFC56B'], [0.7, '#FF9548']),
      fillPath(traceRays([410, 478], 760, 20), '#FFF6D624'),
      drawSun({ x: 410, y: 478, radius: 46 }),
      strokePath(
        traceArc([70, 492], 26, 180, 360) + traceArc([170, 492], 26, 180, 360),
        '#FFF6D6',
        3,
        { dashPattern: [2, 8] },
      ),
      drawHills({ seed: 7, y: 504, height: 26, fill: '#D9737A' }),
      drawFogBand(520, 60, '#FFE0B8B3'),
      drawHills({ seed: 2, y: 570, height: 54, fill: '#7A4470' }),
      cupola,
    ],
    subject: [drawVane(), drawRooster()],
  };
}
