import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceEllipse,
  traceRepeated,
  traceSparkle,
  transformLayer,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawConstellationStars } from '@/art/layers/constellations';
import { drawFaintMeteors, drawMeteors, drawMeteorSilhouettes } from '@/art/layers/meteorShower';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { tracePalm } from '@/art/layers/trees';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const RADIANT: Point = [262, 250];
const METEOR_HEADS: Circle[] = [
  [70, 456, 7],
  [44, 336, 4],
  [168, 486, 5],
  [250, 440, 3.5],
  [60, 190, 3],
];
/** The jar's paths have their origin at the center of its mouth. */
const WATER_JAR =
  'M-40 0H40Q22 16 26 44Q84 62 78 116Q68 176 22 204L34 222H-34L-22 204Q-68 176-78 116Q-84 62-26 44Q-22 16-40 0Z';
const HANDLES = 'M28 22Q92 4 66 76M-28 22Q-92 4-66 76';
const WATER_JAR_ASTERISM = {
  zeta: [0, 150, 4],
  eta: [0, 62, 4],
  pi: [-30, 176, 3],
  sadachbia: [30, 176, 3],
} as const;
const BEACH = 'M-10 602Q200 540 510 548V710H-10Z';

function drawWaterJar(): Layer {
  const starFrieze = traceRepeated(7, (index) => traceSparkle(index * 26 - 78, 112, 13));
  return transformLayer({ x: 250, y: 262, rotationDeg: -124 }, [
    drawGlow({ x: 0, y: 110, radius: 190, color: '#5EEAD4', opacity: 0.45 }),
    strokePath(HANDLES, '#E8844F', 10),
    drawRimLitShape({
      pathData: WATER_JAR,
      fill: createGradient(['#FFB066', '#B8433A'], [0, 0], [1, 0]),
      rimColor: '#FFF0D1',
      shadowOffset: [4, 1],
      markings: [fillRect(-90, 92, 180, 40, '#14306B'), fillPath(starFrieze, '#FFD98A')],
    }),
    drawConstellationStars(WATER_JAR_ASTERISM, [
      ['pi', 'zeta', 'sadachbia'],
      ['zeta', 'eta'],
    ]),
    fillPath(traceEllipse(0, 0, 40, 12), '#F0FFFC', { stroke: '#FFC98F', strokeWidth: 5 }),
    drawGlow({ x: 0, y: -6, radius: 80, color: '#E0FFF8', opacity: 0.9 }),
  ]);
}

export default function drawEtaAquariids(): CardArt {
  return {
    background: [
      drawSky('#0B1A4F', [0.4, '#1C4A94'], [0.64, '#4A86B8'], [0.76, '#FFC79B']),
      drawStars({ seed: 204, count: 70, bounds: [0, 0, 500, 360] }),
      drawCloudStreaks(
        [
          [300, 490, 130],
          [70, 510, 90],
        ],
        '#FFD9C299',
      ),
      fillRect(0, 526, 500, 174, createGradient(['#7FC2CF', [0.4, '#1C5C8F']])),
      drawWaterHighlights({ seed: 2, x: 170, y: 534, width: 260, height: 50, color: '#FFE3C2AA' }),
      fillPath(BEACH, '#1A2447', { stroke: '#D6F5F5', strokeWidth: 3 }),
      fillPath(
        tracePalm([450, 570], [416, 410], 74) + tracePalm([380, 570], [346, 484], 46),
        '#121A3A',
      ),
      drawFaintMeteors({
        radiant: RADIANT,
        seed: 3,
        count: 36,
        bounds: [20, 290, 230, 200],
        color: '#C7FFF4CC',
      }),
      drawMeteors({
        radiant: RADIANT,
        heads: METEOR_HEADS,
        colors: ['#7DF5E0'],
        trailFraction: 0.88,
      }),
    ],
    subject: drawWaterJar(),
    silhouette: [drawWaterJar(), drawMeteorSilhouettes(RADIANT, METEOR_HEADS)],
  };
}
