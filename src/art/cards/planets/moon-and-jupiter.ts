import {
  createGradient,
  fillPath,
  fillRect,
  formatPoint,
  strokePath,
  traceCircles,
  traceRepeated,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawMoon } from '@/art/layers/moon';
import { drawDots } from '@/art/layers/particles';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawRippleRings, drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawWhaleTail(): Layer {
  const flukes =
    'M204 570C222 510 226 470 214 444C150 440 76 410 52 324C100 356 170 332 226 366Q242 376 250 392Q258 374 276 364C330 332 400 352 448 318C428 406 352 438 288 444C278 474 286 520 310 570Z';
  const paleMarkings =
    'M52 324C100 356 170 332 226 366Q236 410 214 436C150 432 80 404 52 324ZM448 318C400 352 330 332 276 364Q266 410 288 436C352 430 424 400 448 318Z';
  const runoff = traceRepeated(18, (index) => {
    const offset = (index % 2 === 0 ? -1 : 1) * (52 + index * 7.4);
    return `M${formatPoint([250 + offset, 446 - (offset / 22) ** 2])}v${44 + ((index * 29) % 60)}`;
  });
  return [
    strokePath(runoff, createGradient(['#E0F7FFE6', '#E0F7FF1A']), 2.6, {
      dashPattern: [22, 7, 3, 7],
    }),
    drawRimLitShape({
      pathData: flukes,
      fill: createGradient(['#24407A', '#0A1438']),
      rimColor: '#D9F0FF',
      shadowOffset: [0, 4],
    }),
    fillPath(
      paleMarkings,
      createGradient(
        ['#E3F2FF', [0.4, '#4E74B400'], [0.6, '#4E74B400'], '#E3F2FF'],
        [0, 0],
        [1, 0],
      ),
    ),
    fillPath(
      traceCircles([
        [150, 384, 4],
        [172, 396, 3],
        [196, 390, 5],
        [320, 392, 4],
        [346, 380, 5],
        [366, 378, 2.5],
      ]),
      '#B4D2F099',
    ),
  ];
}

export default function drawMoonAndJupiter(): CardArt {
  return {
    background: [
      drawSky([0, '#061A4A'], [0.42, '#0F4C9A'], [0.7, '#4FB4DC']),
      drawStars({ seed: 86, count: 80, bounds: [0, 0, 500, 400] }),
      drawGlow({ x: 136, y: 196, radius: 170, color: '#DBEAFE', opacity: 0.5 }),
      drawMoon({
        x: 130,
        y: 196,
        radius: 80,
        phaseDeg: 125,
        rotationDeg: 14,
        shadowColor: '#143A7E',
      }),
      drawGlowingPlanet({
        planet: 'jupiter',
        x: 356,
        y: 176,
        radius: 70,
        sunAngleDeg: 14,
        tiltDeg: 6,
      }),
      fillRect(0, 490, 500, 210, createGradient(['#1F78B8', [0.5, '#08245A']])),
      [100, 390].map((x) =>
        drawWaterHighlights({ seed: x, x, y: 496, width: 120, height: 50, color: '#E6F6FFB3' }),
      ),
      drawRippleRings([[256, 570, 190]], '#BFE8FF99'),
    ],
    subject: drawWhaleTail(),
    foreground: [
      drawBillows({ seed: 3, from: [186, 568], to: [330, 568], radius: 15 }, '#FFFFFF', '#7FBEEA'),
      drawDots({ seed: 4, count: 34, bounds: [150, 516, 210, 50], maxRadius: 3, color: '#E6F6FF' }),
    ],
  };
}
