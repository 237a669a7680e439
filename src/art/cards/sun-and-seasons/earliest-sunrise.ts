import {
  createGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceArc,
  traceRect,
  traceRepeated,
  type Layer,
} from '@/art/drawing';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSun, traceRays } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawRooster(): Layer {
  const rearTail =
    'M196 340C190 220 110 150 46 214C110 196 140 250 146 292C110 240 44 252 28 322C66 280 110 300 134 336C96 320 56 352 60 412C84 366 130 364 170 392Z';
  const frontTail =
    'M200 344C206 250 170 178 112 170C160 210 170 262 166 306C140 252 88 232 52 262C110 262 140 310 152 348C120 330 84 350 92 432C108 384 140 376 180 396Z';
  const body =
    'M160 326Q220 340 262 290L350 270C384 330 362 394 304 416L288 450H270L262 428 246 450H228L218 418Q166 396 160 326Z';
  const hackles =
    'M300 164Q330 148 346 176C342 220 366 250 366 304L348 288 342 322 322 298 308 332 294 302 270 326 268 298 240 312C282 262 270 200 300 164Z';
  const comb =
    'M298 182C272 184 266 162 284 158C264 142 282 122 298 138C292 110 320 106 322 132C334 112 354 128 338 160Q314 156 298 182Z';
  const wattle = 'M342 186C366 196 368 226 352 226Q332 222 334 194Z';
  const openBeak = 'M336 158L372 146 350 172 378 176 342 188Z';
  const wing = 'M304 336C312 384 254 410 178 376L200 370 176 354 204 352 192 338Q260 312 304 336Z';
  return [
    drawRimLitShape({
      pathData: rearTail,
      fill: createGradient(['#14506A', '#10233F']),
      rimColor: '#FFE9A8',
      shadowOffset: [-2, 3],
    }),
    fillPath(frontTail, createGradient(['#22B59A', '#0F4A5E'])),
    strokePath(
      'M238 446L242 492M280 446L284 492M226 498l16-6 20 4M270 498l14-6 22 4',
      '#D9821E',
      8,
    ),
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#9A2C22', '#3C1428'], [0.8, 0], [0.3, 1]),
      rimColor: '#FFF0B8',
      shadowOffset: [-4, 0],
    }),
    fillPath(wing, createGradient(['#E0582A', '#7C1F26'])),
    strokePath(
      'M284 352Q256 372 214 366M270 340Q246 352 216 350M286 372Q264 388 232 384',
      '#FFAE5C99',
      2.5,
    ),
    fillPath(openBeak, '#F59E0B'),
    fillPath(hackles, createGradient(['#F9A62B', '#D9501E'])),
    strokePath('M304 214Q300 256 284 288M322 226Q322 262 312 296M340 244l6 30', '#FFD978', 3),
    fillPath(comb + wattle, '#E11D3A'),
    fillCircle(322, 176, 5, '#2A1020'),
  ];
}

export default function drawEarliestSunrise(): CardArt {
  const sky = drawSky([0, '#4CC3C9'], [0.3, '#CDEFCB'], [0.52, '#FFE98A'], [0.72, '#FFB347']);
  const barn = [
    fillPath(
      'M392 490V456L404 438 424 430 444 438 456 456V490ZM460 490V436a10 10 0 0 1 20 0v54Z',
      '#C8603E',
    ),
    strokePath('M412 488V462h24v26l-24-26m24 0l-24 26', '#FFE7C2', 2),
  ];
  const fence =
    traceRect(-10, 498, 520, 24) +
    traceRect(-10, 566, 520, 24) +
    'M46 700V484l18-16 18 16V700ZM340 700V510h36V700Z';
  const crowArcs = strokePath(
    traceRepeated(3, (index) => traceArc([362, 164], 36 + index * 22, -42, 18)),
    '#FFFFFF',
    5,
  );
  return {
    background: [
      sky,
      fillPath(traceRays([330, 450], 640, 16), '#FFFFFF38'),
      drawSun({ x: 330, y: 452, radius: 96 }),
      drawHills({ seed: 5, y: 496, height: 36, fill: '#B9BC4E' }),
      barn,
      drawHills({ seed: 2, y: 560, height: 50, fill: createGradient(['#6FA23C', '#1F5236']) }),
      drawRimLitShape({
        pathData: fence,
        fill: '#5A3028',
        rimColor: '#FFD58A',
        shadowOffset: [-2, 4],
      }),
      crowArcs,
    ],
    subject: drawRooster(),
  };
}
