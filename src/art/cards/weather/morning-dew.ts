import {
  createGradient,
  createRandomGenerator,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  formatPoint,
  getPolarPoint,
  interpolatePoint,
  strokePath,
  traceCircle,
  traceLine,
  traceRepeated,
  transformLayer,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawDots } from '@/art/layers/particles';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSparkles } from '@/art/layers/sky';
import { drawWaterBeads } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const HUB: Point = [250, 306];
const SPOKE_COUNT = 11;
const RING_RADII = [40, 66, 94, 124, 156, 192];

function getWebPoint(spokeIndex: number, radius: number): Point {
  return getPolarPoint(HUB, radius, 12 + (spokeIndex * 360) / SPOKE_COUNT);
}

/** The control point of the thread that sags between `spokeIndex` and the next spoke. */
function getSagPoint(spokeIndex: number, radius: number): Point {
  const [x, y] = getWebPoint(spokeIndex + 0.5, radius * 0.86);
  return [x, y + radius * 0.07];
}

function traceWeb(spokeLength: number): string {
  const spokes = traceRepeated(SPOKE_COUNT, (index) =>
    traceLine(HUB, getWebPoint(index, spokeLength)),
  );
  const rings = RING_RADII.map(
    (radius) =>
      `M${formatPoint(getWebPoint(0, radius))}` +
      traceRepeated(
        SPOKE_COUNT,
        (index) =>
          `Q${formatPoint(getSagPoint(index, radius))} ${formatPoint(getWebPoint(index + 1, radius))}`,
      ),
  );
  return spokes + rings.join('');
}

function generateDewdrops(): Circle[] {
  const getRandom = createRandomGenerator(4);
  return RING_RADII.slice(1).flatMap((radius) =>
    Array.from({ length: SPOKE_COUNT }, (_, index): Circle => {
      const fraction = getRandom(0.1, 0.9);
      const control = getSagPoint(index, radius);
      const [x, y] = interpolatePoint(
        interpolatePoint(getWebPoint(index, radius), control, fraction),
        interpolatePoint(control, getWebPoint(index + 1, radius), fraction),
        fraction,
      );
      return [x, y + 2, getRandom(3, 4 + radius / 22)];
    }),
  );
}

function drawSpider(): Layer {
  const legs = strokePath(
    'M4 8L26-8L30-34M5 11L30 6L44-6M5 14L30 24L38 46M3 17L16 34L14 58',
    '#2B1712',
    3.6,
  );
  const crossMarking = 'M0-28V-4M-8-19H8';
  return transformLayer({ x: HUB[0], y: HUB[1] - 4 }, [
    legs,
    transformLayer({ isMirrored: true }, legs),
    fillCircle(0, 14, 11, '#4A2415'),
    fillEllipse(0, -14, 18, 22, createGradient(['#FFB454', '#A8451A'], [1, 0], [0, 1])),
    strokePath(crossMarking, '#FFF6DC', 3.4, { dashPattern: [2, 5] }),
    fillPath(traceCircle(-4, 18, 2.6) + traceCircle(4, 18, 2.6), '#FFFFFF'),
  ]);
}

function drawGrassStalks(): Layer {
  const stalks = 'M30 700Q-6 340 44 40M474 700Q506 360 462 50';
  const seedHeads = traceRepeated(
    12,
    (index) =>
      traceLeaf([43 - index * 1.3, 44 + index * 9], 36, index % 2 === 0 ? -115 : -45, 11) +
      traceLeaf([463 + index * 1.2, 54 + index * 9], 36, index % 2 === 0 ? -135 : -65, 11),
  );
  return [strokePath(stalks, '#134536', 7), fillPath(seedHeads, '#1F5A3C')];
}

export default function drawMorningDew(): CardArt {
  const meadow = [
    fillRect(
      0,
      0,
      500,
      700,
      createGradient(
        ['#D9C95A', [0.3, '#3F8F55'], [0.62, '#0F554F'], '#07262F'],
        [0.9, 0],
        [0.3, 1],
      ),
    ),
    drawGlow({ x: 420, y: 100, radius: 220, color: '#FFF6C4', opacity: 0.95 }),
    drawDots({ seed: 3, count: 26, bounds: [0, 40, 500, 520], maxRadius: 28, color: '#F5FFC414' }),
    drawGrassBlades({ seed: 6, count: 24, bounds: [0, 690, 500, 10], height: 340 }, '#2F855F55'),
  ];
  return {
    background: meadow,
    subject: [
      strokePath(traceWeb(440), '#F0FFF4A0', 1.3),
      strokePath(traceWeb(210), '#F5FFFADD', 3.8, { dashPattern: [0.1, 9, 0.1, 13] }),
      drawWaterBeads(generateDewdrops(), '#06302C'),
      drawSpider(),
    ],
    foreground: [
      drawGrassStalks(),
      drawGrassBlades({ seed: 9, count: 40, bounds: [0, 700, 500, 5], height: 200 }, '#0C3A30'),
      drawSparkles(
        [
          [...getWebPoint(9, 156), 24],
          [...getWebPoint(4, 124), 14],
          [...getWebPoint(0, 192), 16],
        ],
        '#FFFBE0',
      ),
    ],
    silhouette: [strokePath(traceWeb(226), '#FFFFFF', 7), drawSpider()],
  };
}
