import {
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  roundCoordinate,
  strokePath,
  traceCircle,
  traceRepeated,
  type Layer,
} from '@/art/drawing';
import { drawMoon } from '@/art/layers/moon';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawRippleRings } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawWalrus(): Layer {
  const body =
    'M96 478C120 410 190 384 222 330C232 290 236 232 288 218C340 206 376 240 378 290C404 350 410 430 384 490Q240 516 110 500L50 510Q56 490 72 484L40 458Q76 452 96 478Z';
  const flippers =
    'M244 430Q284 430 286 480Q284 508 266 518L192 520Q206 498 236 488ZM350 470L386 450Q394 486 436 502Q400 518 356 506Z';
  const skinFolds =
    'M232 336Q252 372 286 380M214 362Q234 400 280 410M170 408Q160 446 176 480M136 440Q130 466 140 488M372 372Q384 366 390 352';
  const tusks =
    'M292 312Q288 380 308 434Q310 372 312 314ZM340 314Q346 372 348 430Q366 376 360 310Z';
  const muzzle =
    'M326 268C296 256 272 280 276 304C282 328 314 328 326 312C340 328 370 324 374 300C376 276 354 256 326 268Z';
  const whiskers =
    'M298 294l-20 10M304 302l-14 16M312 304l-6 14M296 286l-22 2M352 292l22 8M348 301l15 14M339 304l6 13M354 284l22 0';
  return [
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#B88484', '#6A4A6E', '#33284E'], [0.9, 0], [0.3, 1]),
      rimColor: '#CFF3FF',
      shadowOffset: [-3, 4],
    }),
    fillPath(flippers, createGradient(['#6E4C6E', '#35284C'])),
    strokePath(skinFolds, '#2E214666', 4),
    fillPath(tusks, createGradient(['#E6D6BE', '#FFFFFF'])),
    fillPath(muzzle, createGradient(['#EBC2AE', '#B88A8C'])),
    strokePath(whiskers, '#FFF6EA', 1.8),
    fillPath(
      traceCircle(286, 254, 6.5) +
        traceCircle(354, 250, 6) +
        'M312 266q14-7 28 0q-4 13-14 14q-10-1-14-14Z',
      '#22162E',
    ),
    fillPath(traceCircle(288, 252, 2) + traceCircle(356, 248, 2), '#FFFFFF'),
  ];
}

function drawIceFloe(): Layer {
  const surface = 'M14 512L90 478H400L484 506 440 540 250 552 70 542Z';
  const edge = 'M14 512L484 506V528L440 562 250 574 70 564 14 534Z';
  return [
    fillPath(edge, '#2F7FC0'),
    fillPath(surface, createGradient(['#8FB4EA', [0.6, '#EAF8FF']])),
  ];
}

export default function drawPolarNight(): CardArt {
  const mountains = 'M0 440V330L56 270 110 350 150 322 240 440ZM370 440L450 340 500 386V440Z';
  const moonlitSlopes =
    'M56 270L110 350 128 420 76 360 70 320ZM150 322L240 440H200L164 376ZM450 340L500 386V430L462 384Z';
  const auroraRays = traceRepeated(
    72,
    (index) =>
      `M${index * 7} ${roundCoordinate(206 - index * 1.6 + 22 * Math.sin(index / 6))}v${-70 - ((index * 17) % 40)}`,
  );
  return {
    background: [
      drawSky([0, '#050C33'], [0.34, '#12308A'], [0.54, '#3C74D0'], [0.63, '#F2A9C4']),
      drawStars({ seed: 41, count: 120, bounds: [0, 0, 500, 340] }),
      strokePath(
        auroraRays,
        createGradient(['#5EEAD400', '#5EEAD41A', '#6EF7C899'], [0.35, 0], [0.6, 0.9]),
        5,
      ),
      drawGlow({ x: 424, y: 130, radius: 120, color: '#CFE6FF' }),
      drawMoon({ x: 424, y: 130, radius: 28 }),
      fillPath(mountains, '#3F5FB4'),
      fillPath(moonlitSlopes, '#B4D0FA'),
      fillRect(0, 438, 500, 262, createGradient(['#4A62B8', [0.3, '#10266A'], '#060F38'])),
      drawRippleRings([[250, 556, 270]], '#8FC4FF66'),
      drawIceFloe(),
      fillEllipse(226, 510, 180, 16, '#33479A66'),
    ],
    subject: drawWalrus(),
  };
}
