import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceEllipse,
  traceRepeated,
  type Layer,
} from '@/art/drawing';
import { drawFogBand } from '@/art/layers/clouds';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';
import { drawRippleRings, drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawHeron(): Layer {
  const neckAndHead =
    'M286 352C250 316 268 282 296 250Q312 226 296 218L268 212Q262 196 278 186C306 172 338 196 334 232C330 268 296 288 322 316Z';
  const body =
    'M280 330C300 296 356 302 392 346Q428 392 446 444L410 428Q330 430 294 378L282 404 280 372 268 390Q266 356 280 330Z';
  const wing = 'M316 330C370 310 418 380 440 434L408 414 410 426C346 412 306 376 316 330Z';
  return [
    strokePath('M346 410L352 480 344 566M368 418L396 470 360 492l-4 16', '#2A3358', 5.5),
    fillPath('M274 192L196 196 272 212Z', '#F7B23E'),
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#F1ECF5', '#8A98C4'], [0, 0], [0.8, 1]),
      rimColor: '#FFE9C9',
      shadowOffset: [3, 0],
    }),
    fillPath(neckAndHead, createGradient(['#FFF8F0', '#D2D4E8'], [0, 0], [1, 0])),
    fillPath(wing, createGradient(['#7F92C4', '#36427A'], [0, 0], [1, 1])),
    strokePath(
      'M336 346Q366 362 392 398M330 366Q350 388 380 404M358 340Q388 360 410 394',
      '#C9D5F580',
      2.5,
    ),
    fillPath('M288 188Q320 176 372 212Q332 196 300 198Z' + traceCircle(283, 198, 3.6), '#1E2448'),
    strokePath('M300 256Q272 290 278 322', '#36427A', 2.5, { dashPattern: [7, 8] }),
  ];
}

export default function drawMorningVenus(): CardArt {
  const lilyPads = fillPath(
    traceEllipse(70, 560, 44, 9) + traceEllipse(206, 584, 38, 8) + traceEllipse(20, 590, 36, 8),
    '#2A5E70',
  );
  const waterLily = fillPath(
    traceRepeated(5, (index) => traceLeaf([72, 558], 32, 206 + index * 32)),
    '#FFD9E6',
  );
  return {
    background: [
      drawSky([0, '#27478F'], [0.36, '#6C9AD4'], [0.56, '#CFD3EA'], [0.66, '#FFDDC0']),
      drawGlowingPlanet({
        planet: 'venus',
        x: 122,
        y: 172,
        radius: 62,
        sunAngleDeg: 110,
        shadowColor: '#4A5EA8',
      }),
      drawPines({ seed: 9, fromX: -10, toX: 510, y: 466, height: 96, count: 22, fill: '#94A4D0' }),
      fillRect(0, 456, 500, 244, createGradient(['#FBDDCE', [0.35, '#8AA8D8'], '#2A4484'])),
      drawFogBand(456, 90, '#FFF1EAE6'),
      drawWaterHighlights({ seed: 5, x: 122, y: 480, width: 90, height: 70, color: '#FFFBEA' }),
      drawRippleRings([[344, 566, 74]], '#FFFFFFA6'),
      lilyPads,
      waterLily,
    ],
    subject: drawHeron(),
    foreground: drawGrassBlades(
      { seed: 4, count: 16, bounds: [440, 680, 70, 20], height: 280 },
      '#1C2E5A',
    ),
  };
}
