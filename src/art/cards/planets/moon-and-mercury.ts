import {
  clipLayer,
  createGradient,
  createRandomGenerator,
  fillCircle,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceCircles,
  traceEllipse,
  tracePolygon,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawMoon } from '@/art/layers/moon';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawGiraffe(): Layer {
  const neckAndHead =
    'M340 700C356 540 366 380 344 256Q318 262 292 266Q262 280 246 264Q234 246 254 232L306 186Q326 166 358 172Q388 184 394 222C420 360 456 500 520 590V700Z';
  const mane = 'M380 190Q402 200 408 226C434 360 468 480 520 560V640L400 500Z';
  const getRandom = createRandomGenerator(5);
  const patches = traceRepeated(30, (index) => {
    const row = Math.floor(index / 3);
    const radius = 13 + row * 1.5;
    const center: Point = [
      352 + ((index % 3) + (row % 2) * 0.5) * radius * 2.2,
      262 + row * (27 + row * 1.5),
    ];
    return tracePolygon(
      ...[30, 90, 150, 210, 270, 330].map((angleDeg) =>
        getPolarPoint(center, radius * getRandom(0.82, 1.1), angleDeg + getRandom(-14, 14)),
      ),
    );
  });
  return [
    strokePath('M332 178L328 142M354 178L360 142', '#C98A48', 10),
    fillPath(mane + traceCircle(328, 138, 9) + traceCircle(361, 138, 9), '#4E2824'),
    drawRimLitShape({
      pathData: neckAndHead,
      fill: createGradient(['#FFDA94', '#C98A54'], [0.2, 0], [0.9, 0.5]),
      rimColor: '#FFF3CF',
      shadowOffset: [3, -1],
    }),
    clipLayer(
      neckAndHead,
      fillPath(
        patches +
          traceCircles([
            [362, 228, 10],
            [340, 238, 7],
            [382, 236, 7],
            [246, 252, 24],
          ]),
        '#9A4E2A',
      ),
    ),
    fillPath(traceLeaf([372, 196], 62, -28, 28), '#8A4A38', { stroke: '#F0C080', strokeWidth: 6 }),
    fillPath(traceEllipse(324, 206, 8, 7) + traceEllipse(254, 244, 4, 2.5), '#24121A'),
    strokePath('M250 262q16 2 32-8M316 200l-7-5M322 198l-4-8', '#24121A', 2),
    fillCircle(321, 204, 2.2, '#FFFFFF'),
  ];
}

export default function drawMoonAndMercury(): CardArt {
  return {
    background: [
      drawSky([0, '#0E2A3E'], [0.4, '#1F5E62'], [0.64, '#8A9A62'], [0.8, '#FFB85A']),
      drawStars({ seed: 83, count: 50, bounds: [0, 0, 500, 300] }),
      drawGlow({ x: 116, y: 214, radius: 140, color: '#F5F9D9', opacity: 0.35 }),
      drawMoon({
        x: 130,
        y: 184,
        radius: 80,
        phaseDeg: 306,
        rotationDeg: -62,
        shadowColor: '#2E5A6A',
      }),
      drawGlowingPlanet({ planet: 'mercury', x: 170, y: 398, radius: 56, sunAngleDeg: 118 }),
      drawBillows({ seed: 4, from: [0, 560], to: [500, 550], radius: 28 }, '#6A7440', '#2E4A34'),
      fillRect(0, 566, 500, 134, '#2E4A34'),
    ],
    subject: drawGiraffe(),
    foreground: [
      drawBillows({ seed: 7, from: [0, 680], to: [520, 640], radius: 76 }, '#1C3E30', '#0A1E1E'),
    ],
  };
}
