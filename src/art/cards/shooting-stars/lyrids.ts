import {
  createGradient,
  createRandomGenerator,
  fillPath,
  strokePath,
  traceCircle,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Circle,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { getBezierOffsetPoint, traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawConstellationStars } from '@/art/layers/constellations';
import { drawFaintMeteors, drawMeteors } from '@/art/layers/meteorShower';
import { traceBlossoms } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const RADIANT: Point = [356, 150];
const LYRA = {
  vega: [286, 104, 9],
  zeta: [260, 130, 3],
  delta: [230, 138, 3],
  sulafat: [218, 198, 3.5],
  sheliak: [248, 188, 3.5],
} as const;
/** The lyre's paths have their origin at the center of its base; this is its right arm. */
const LYRE_ARM =
  'M30-26C130-44 138-130 92-190C66-224 70-252 92-256Q104-254 100-240Q124-246 116-270C96-300 44-270 52-220C58-180 96-150 78-108Q66-84 26-84Z';
const SOUND_BOX = 'M-66-84Q0-102 66-84Q70-30 24-18L46 0H-46L-24-18Q-70-30-66-84Z';
const BOUGH: Point[] = [
  [-20, 590],
  [160, 510],
  [330, 600],
  [500, 450],
];

function drawLyre(): Layer {
  const gold = createGradient(['#FFE9A3', [0.5, '#EBA93A'], '#A35A22'], [1, 0], [0, 0]);
  const traceAtStrings = (traceMark: (x: number) => string): string =>
    traceRepeated(7, (index) => traceMark(index * 13 - 39));
  return transformLayer({ x: 186, y: 542, rotationDeg: 4, scale: 1.08 }, [
    drawGlow({ x: 0, y: -150, radius: 190, color: '#FFE9A3', opacity: 0.4 }),
    fillPath(traceRect(-88, -232, 176, 13, 6), '#B8702A'),
    [false, true].map((isMirrored) =>
      transformLayer(
        { isMirrored },
        drawRimLitShape({
          pathData: LYRE_ARM,
          fill: gold,
          rimColor: '#FFF8DC',
          shadowOffset: [isMirrored ? 3 : -3, 3],
        }),
      ),
    ),
    fillPath(SOUND_BOX, gold, { stroke: '#8A481C', strokeWidth: 2 }),
    strokePath(
      traceAtStrings((x) => traceLine([x, -226], [x * 0.8, -74])),
      '#FFFBEA',
      2,
    ),
    fillPath(
      traceAtStrings((x) => traceCircle(x, -234, 4)),
      '#FFE9A3',
    ),
    fillPath(traceRect(-40, -78, 80, 8, 4) + traceBlossoms([[0, -46, 17]], 8), '#7A3A1A'),
  ]);
}

function drawCherryBlossoms(seed: number, color: Color): Layer {
  const getRandom = createRandomGenerator(seed);
  const blossoms = [0.06, 0.12, 0.2, 0.6, 0.68, 0.74, 0.8, 0.86, 0.92, 0.97].map(
    (fraction): Circle => {
      const [x, y] = getBezierOffsetPoint(BOUGH, fraction, getRandom(-52, 30));
      return [Math.round(x), Math.round(y), getRandom(15, 27)];
    },
  );
  return [
    fillPath(traceBlossoms(blossoms), color),
    fillPath(traceBlossoms(blossoms, 5, 0.35), '#C2357A'),
  ];
}

export default function drawLyrids(): CardArt {
  return {
    background: [
      drawSky('#081A33', [0.5, '#14506B'], [0.85, '#58A8A3']),
      drawStars({ seed: 203, count: 80 }),
      drawGlow({ x: 286, y: 104, radius: 90, color: '#BFE3FF', opacity: 0.8 }),
      drawFaintMeteors({
        radiant: RADIANT,
        seed: 2,
        count: 9,
        bounds: [20, 40, 470, 380],
        color: '#FFE4F0AA',
      }),
      drawMeteors({
        radiant: RADIANT,
        heads: [
          [56, 186, 5],
          [430, 384, 6],
          [456, 100, 3],
        ],
        colors: ['#FFC2DE'],
        trailFraction: 0.52,
      }),
      drawHills({ seed: 6, y: 580, height: 70, fill: '#1F5C6B' }),
      drawRimLitShape({
        pathData: traceTaperedCurve(BOUGH, 44, 10),
        fill: '#331C33',
        rimColor: '#A8707E',
        shadowOffset: [0, 4],
      }),
    ],
    subject: [
      drawConstellationStars(LYRA, [['vega', 'zeta', 'delta', 'sulafat', 'sheliak', 'zeta']]),
      drawLyre(),
    ],
    foreground: [drawCherryBlossoms(1, '#F08FBA'), drawCherryBlossoms(5, '#FFE0EE')],
  };
}
