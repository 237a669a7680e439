import {
  clipLayer,
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  type Layer,
} from '@/art/drawing';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';
import { drawPines, tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawFox(): Layer {
  const body =
    'M278 520L288 500 286 420C266 394 266 362 276 338Q250 326 226 292L232 284 280 280Q292 266 310 264L334 216Q350 240 348 270L378 240Q386 280 364 312C366 350 384 372 406 408C436 456 432 500 410 520Z';
  const bib =
    'M228 294Q272 316 318 306Q340 318 330 340Q326 390 292 430C266 398 264 364 276 338Q250 326 228 294Z';
  const forelegs = 'M286 424H312L306 520H278L288 500ZM318 424H346L334 520H312Z';
  const tail =
    'M410 470C470 480 466 556 384 560C320 564 250 560 200 512C250 524 280 500 330 510Q400 526 410 470Z';
  return [
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#FF8E3C', '#A02E22'], [0.1, 0.2], [1, 0.8]),
      rimColor: '#FFD2A0',
      shadowOffset: [3, 2],
    }),
    fillPath(bib, createGradient(['#FFF6E8', '#E8BFB0'])),
    fillPath(
      'M334 230L340 266 322 266ZM373 256Q374 280 360 294L354 278Z' +
        traceCircle(229, 288, 6.5) +
        traceLeaf([282, 292], 20, -6, 9),
      '#2E1424',
    ),
    fillPath(forelegs, createGradient(['#2E142400', [0.6, '#2E1424']])),
    strokePath('M400 440Q352 444 356 500', '#7A221E80', 3.5),
    drawRimLitShape({
      pathData: tail,
      fill: createGradient(['#F57A30', '#A83222']),
      rimColor: '#FFC48A',
      shadowOffset: [1, 3],
    }),
    clipLayer(
      tail,
      fillPath('M190 500H262L280 520 260 526 282 540 262 544 276 566H190Z', '#FFF0E0'),
    ),
  ];
}

export default function drawEveningMars(): CardArt {
  const boulder = drawRimLitShape({
    pathData: 'M130 700L168 560 220 520H460L500 544V700Z',
    fill: '#2A1630',
    rimColor: '#A8504A',
    shadowOffset: [4, 2],
  });
  return {
    background: [
      drawSky([0, '#1A1030'], [0.4, '#4A1A44'], [0.62, '#96304A'], [0.76, '#E8683E']),
      drawStars({ seed: 75, count: 80, bounds: [0, 0, 500, 380] }),
      drawGlowingPlanet({
        planet: 'mars',
        x: 140,
        y: 184,
        radius: 82,
        sunAngleDeg: 100,
        tiltDeg: -15,
      }),
      drawRidge({ seed: 4, y: 530, height: 80, fill: '#822C48' }),
      drawPines({ seed: 3, fromX: -20, toX: 520, y: 590, height: 150, count: 14, fill: '#4A1A3C' }),
      fillRect(0, 570, 500, 130, '#4A1A3C'),
      fillPath(tracePine(34, 680, 310) + tracePine(112, 690, 210), '#22102A'),
      boulder,
    ],
    subject: drawFox(),
  };
}
