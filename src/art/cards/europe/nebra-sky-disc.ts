import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillPath,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircle,
  traceCurve,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceAngularOutline, traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const CENTER: Point = [250, 316];
const RADIUS = 196;
const GOLD = createGradient(['#FFF4B8', '#F5C03C', '#B9791A'], [0.1, 0], [0.9, 1]);
const STAR_POSITIONS: Point[] = [
  [170, 172],
  [222, 148],
  [134, 214],
  [192, 216],
  [338, 176],
  [112, 268],
  [104, 340],
  [128, 394],
  [176, 408],
  [232, 398],
  [274, 366],
  [268, 300],
  [306, 322],
  [286, 420],
  [230, 436],
  [346, 220],
  [352, 408],
  [140, 444],
];

function traceGoldInlays(): string {
  const fullMoon = traceCircle(186, 308, 58);
  const crescent = 'M300 250A70 70 0 1 1 290 388A84 84 0 0 0 300 250Z';
  const pleiades =
    traceCircle(272, 206, 7) +
    traceRepeated(6, (index) => traceCircle(...getPolarPoint([272, 206], 22, index * 60 + 12), 7));
  return (
    fullMoon + crescent + pleiades + STAR_POSITIONS.map(([x, y]) => traceCircle(x, y, 7.5)).join('')
  );
}

function drawDisc(): Layer {
  const outline = traceRoundedOutline({
    seed: 3,
    x: CENTER[0],
    y: CENTER[1],
    radius: RADIUS,
    vertexCount: 50,
    roughness: 0.012,
  });
  const tracePatina = (seed: number): string =>
    traceScattered({ seed, count: 13, bounds: [60, 120, 380, 390] }, (x, y, getRandom) =>
      traceRoundedOutline({ seed: x, x, y, radius: getRandom(12, 44), roughness: 0.5 }),
    );
  const rimHoles = traceRepeated(39, (index) =>
    traceCircle(...getPolarPoint(CENTER, RADIUS - 8, (index * 360) / 39), 2.6),
  );
  const sunBoat = traceArc([244, 366], 116, 48, 136);
  return [
    drawRimLitShape({
      pathData: outline,
      fill: createRadialGradient(['#3FA58E', '#1B6A66', '#0E3A44'], [0.3, 0.25], 0.85),
      rimColor: '#B4F0D2',
      shadowOffset: [3, 4],
    }),
    clipLayer(outline, [
      fillPath(tracePatina(2), '#7FDDB422'),
      fillPath(tracePatina(9), '#06283426'),
    ]),
    fillPath(rimHoles, '#0A1A24'),
    transformLayer({ x: 2, y: 3 }, fillPath(traceGoldInlays(), '#06222ACC')),
    fillPath(traceGoldInlays(), GOLD),
    strokePath(traceArc(CENTER, 173, -42, 40) + sunBoat, GOLD, 17, { lineCap: 'butt' }),
    strokePath(
      traceArc([244, 366], 113, 48, 136) +
        traceArc([244, 366], 119, 48, 136) +
        traceCircle(186, 308, 52),
      '#8A561466',
      1.4,
    ),
  ];
}

export default function drawNebraSkyDisc(): CardArt {
  const soilMound = 'M0 520Q70 486 140 504Q250 524 350 502Q430 484 500 516V700H0Z';
  const stones = traceScattered(
    { seed: 4, count: 12, bounds: [0, 530, 500, 90] },
    (x, y, getRandom) =>
      traceAngularOutline({ seed: x, x, y, radius: getRandom(8, 22), radiusY: 8 }),
  );
  const grass = [20, 430]
    .map((left) =>
      traceScattered(
        { seed: left, count: 16, bounds: [left - 20, 516, 90, 14] },
        (x, y, getRandom) =>
          traceCurve([x, y], [x, y - 40], [x + getRandom(-24, 24), y - getRandom(44, 84)]),
      ),
    )
    .join('');
  return {
    background: [
      drawSky([0, '#150F2E'], [0.4, '#4A1F4A'], [0.6, '#B8483E'], [0.72, '#F9A64A']),
      drawStars({ seed: 31, count: 70, bounds: [0, 0, 500, 340] }),
      drawPines({ seed: 2, fromX: -20, toX: 520, y: 530, height: 170, count: 13, fill: '#54233C' }),
      drawGlow({ x: 250, y: 316, radius: 330, color: '#FFD27A', opacity: 0.9 }),
    ],
    subject: drawDisc(),
    foreground: [
      fillPath(soilMound, createGradient(['#4A2828', '#170E18'])),
      fillPath(stones, createGradient(['#8A5A44', '#3A2228'])),
      strokePath(grass, '#26141F', 3),
      drawSparkles([
        [150, 268, 26],
        [356, 268, 15],
      ]),
    ],
    silhouette: fillPath(traceCircle(...CENTER, RADIUS) + traceGoldInlays(), '#000000', {
      fillRule: 'evenodd',
    }),
  };
}
