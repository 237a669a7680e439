import {
  clipLayer,
  createGradient,
  createRadialGradient,
  createRandomGenerator,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceCircles,
  traceEllipse,
  tracePolygon,
  traceRect,
  traceRepeated,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawMoon } from '@/art/layers/moon';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const MOON = { x: 160, y: 222, radius: 112 };
/** The Earth's umbra is about 2.6 lunar radii wide at the distance of the Moon. */
const UMBRA: Circle = [470, 310, 290];
const GIRAFFE =
  'M250 268Q252 250 278 242Q306 226 322 204Q350 186 378 208Q396 228 400 270Q420 440 500 590V700H388Q384 480 350 296Q322 296 290 296Q262 302 254 288L276 280Q254 282 250 268Z';
const EAR = 'M376 214Q394 180 434 180Q426 220 384 228Z';
const OSSICONES = 'M342 200L340 160M362 202L370 162';
const MANE = 'M394 232Q404 260 406 290Q428 440 500 578';
const ACACIA_TRUNK = 'M130 560q6-40-6-60l-44-28M126 506l12-40M128 516l56-42';

function drawEclipsedMoon(): Layer {
  const umbraFill = createRadialGradient([
    [0.7, '#8A2E1CE6'],
    [0.92, '#2E1424F0'],
    [1, '#2E142400'],
  ]);
  return [
    drawGlow({ x: 110, y: 210, radius: 220, color: '#FFE9C7', opacity: 0.65 }),
    drawMoon(MOON),
    clipLayer(
      traceCircle(MOON.x, MOON.y, MOON.radius + 0.5),
      fillCircle(UMBRA[0], UMBRA[1], UMBRA[2] + 16, umbraFill),
    ),
  ];
}

function drawGiraffe(): Layer {
  const getRandom = createRandomGenerator(4);
  const patches = traceRepeated(30, (index) => {
    const rowIndex = Math.floor(index / 3);
    const center: Point = [
      352 + (index % 3) * 38 + rowIndex * 5.5,
      280 + rowIndex * 39 + (index % 3) * -16,
    ];
    return tracePolygon(
      ...[0, 60, 120, 180, 240, 300].map((angleDeg) =>
        getPolarPoint(center, getRandom(14, 20), angleDeg + getRandom(-14, 14)),
      ),
    );
  });
  return [
    strokePath(MANE, '#6B2F1C', 16, { dashPattern: [5, 2], lineCap: 'butt' }),
    strokePath(OSSICONES, '#D9964A', 10),
    fillPath(
      traceCircles([
        [340, 158, 8],
        [371, 160, 8],
      ]),
      '#6B2F1C',
    ),
    drawRimLitShape({
      pathData: GIRAFFE,
      fill: createGradient(['#F5BE6B', '#B8692F']),
      rimColor: '#FFF0CF',
      shadowOffset: [3, 2],
      markings: [
        fillPath(
          patches +
            traceCircles([
              [330, 266, 8],
              [356, 246, 8],
              [310, 272, 5],
              [378, 238, 6],
            ]),
          '#8A3F1F',
        ),
        drawGlow({ x: 256, y: 274, radius: 56, color: '#6B2F1C', opacity: 0.9 }),
      ],
    }),
    fillPath(EAR, '#A8572A', { stroke: '#F5BE6B', strokeWidth: 5 }),
    fillPath(traceLeaf([320, 236], 26, -20, 15) + traceLeaf([262, 262], 13, -30), '#24101A'),
    fillCircle(329, 230, 2.4, '#FFFFFF'),
  ];
}

export default function drawPartialLunarEclipse(): CardArt {
  const acaciaCrown =
    traceEllipse(130, 460, 62, 15) + traceEllipse(78, 472, 44, 10) + traceEllipse(186, 474, 46, 10);
  return {
    background: [
      drawSky('#101638', [0.45, '#33306B'], [0.7, '#8F4F7A'], [0.8, '#D9825F']),
      drawStars({ seed: 16 }),
      drawEclipsedMoon(),
      strokePath(traceCircle(...UMBRA), '#FFC9A866', 2, { dashPattern: [2, 10] }),
      drawHills({ seed: 3, y: 550, height: 40, peakCount: 2, fill: '#7A3F5E' }),
      strokePath(ACACIA_TRUNK, '#2B1733', 6),
      fillPath(acaciaCrown + traceRect(0, 556, 500, 144), '#2B1733'),
      drawGrassBlades({ seed: 2, count: 50, bounds: [0, 560, 500, 4], height: 26 }, '#2B1733'),
    ],
    subject: drawGiraffe(),
  };
}
