import {
  createAbsoluteGradient,
  fadeLayer,
  fillPath,
  strokePath,
  traceCircle,
  traceEllipse,
  tracePolygon,
  traceRect,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { getBezierOffsetPoint, getBezierPoint, traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawConstellationStars } from '@/art/layers/constellations';
import { drawFaintMeteors, drawMeteors } from '@/art/layers/meteorShower';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const RADIANT: Point = [176, 206];
const NECK: Point[] = [
  [200, 196],
  [280, 80],
  [440, 110],
  [400, 230],
];
const TAIL: Point[] = [
  [402, 224],
  [376, 310],
  [230, 290],
  [250, 500],
  [470, 470],
  [446, 356],
];
const HEAD =
  'M226 176Q196 150 164 168Q150 172 144 190L104 208Q86 200 82 218Q82 236 98 240L166 228L120 262Q124 276 140 272L196 250Q240 232 226 176Z';
const TEETH = 'M104 238l7 13 5-15ZM122 235l6 11 5-13ZM130 255l1-12 8 6Z';
const WHISKERS = 'M94 212Q56 196 62 166T36 132M100 238Q70 256 78 286';
const LEGS =
  'M336 156L340 204L312 222M312 222l-16-8M312 222l-16 8M312 222l-2 18M316 350L362 350L376 376M376 376l16 2M376 376l6 16M376 376l-10 12';
const HORNS: Point[][] = [
  [
    [178, 170],
    [172, 120],
    [212, 92],
  ],
  [
    [198, 170],
    [204, 130],
    [244, 108],
  ],
];
const DRACO = {
  eltanin: [150, 214, 3.5],
  rastaban: [196, 232, 3],
  kuma: [212, 204, 2],
  grumium: [196, 180, 2.5],
  altais: [330, 132, 3.5],
  tyl: [402, 180, 3],
  aldhibah: [356, 286, 3],
  athebyne: [304, 366, 3.5],
  edasich: [336, 428, 3],
  thuban: [408, 424, 3],
  giausar: [446, 360, 3],
} as const;

function traceSpines(
  curve: Point[],
  side: number,
  startDistance: number,
  endDistance: number,
): string {
  return traceRepeated(13, (index) => {
    const fraction = (index + 0.5) / 14;
    const distance = startDistance + (endDistance - startDistance) * fraction;
    return tracePolygon(
      getBezierPoint(curve, fraction - 0.06),
      getBezierOffsetPoint(curve, fraction + 0.03, side * distance),
      getBezierPoint(curve, fraction + 0.06),
    );
  });
}

function drawDragon(): Layer {
  const skin = {
    fill: createAbsoluteGradient(['#34D399', '#0B6B6B'], [100, 120], [400, 460]),
    rimColor: '#D1FFD6',
    shadowOffset: [2, 4],
  } as const;
  const mane = [-40, -10, 20, 50, 80]
    .map((angleDeg) => traceLeaf([196, 208], 78, angleDeg))
    .join('');
  const tailTuft = [-130, -95, -60].map((angleDeg) => traceLeaf([447, 366], 48, angleDeg)).join('');
  const scales = traceRepeated(
    26,
    (index) => `M${200 + (index % 2) * 8} ${100 + index * 14}${'q8 14 16 0'.repeat(16)}`,
  );
  return [
    fillPath(traceSpines(NECK, -1, 44, 48) + traceSpines(TAIL, -1, 48, 14), '#FFB938'),
    strokePath(LEGS, '#1FA383', 11),
    drawRimLitShape({
      ...skin,
      pathData: traceTaperedCurve(NECK, 50, 58) + traceTaperedCurve(TAIL, 58, 8),
      markings: strokePath(scales, '#064E4F66', 1.5),
    }),
    fillPath(mane + tailTuft, '#FF8A3D'),
    fillPath(HORNS.map((horn) => traceTaperedCurve(horn, 15, 2)).join('') + TEETH, '#FFF0C2'),
    drawRimLitShape({ ...skin, pathData: HEAD }),
    strokePath(WHISKERS, '#FFD98A', 2.5),
    fillPath(traceLeaf([154, 198], 30, -28, 16), '#FFF3A3'),
    fillPath(traceEllipse(167, 191, 3, 7) + traceCircle(96, 217, 3), '#10202B'),
    fadeLayer(
      0.85,
      drawConstellationStars(DRACO, [
        [
          'grumium',
          'eltanin',
          'rastaban',
          'kuma',
          'grumium',
          'altais',
          'tyl',
          'aldhibah',
          'athebyne',
          'edasich',
          'thuban',
          'giausar',
        ],
      ]),
    ),
  ];
}

function drawCastle(): Layer {
  const towerTops: Point[] = [
    [70, 500],
    [116, 462],
    [164, 506],
  ];
  const towers = towerTops.map(
    ([x, y]) => traceRect(x - 13, y, 26, 110) + tracePolygon([x - 19, y], [x, y - 40], [x + 19, y]),
  );
  const battlements =
    traceRepeated(8, (index) => traceRect(62 + index * 14, 520, 8, 10)) +
    traceRect(60, 528, 110, 70);
  return [
    fillPath(towers.join('') + battlements + traceEllipse(120, 680, 330, 120), '#240F33'),
    fillPath(towerTops.map(([x, y]) => traceRect(x - 4, y + 10, 8, 15, 4)).join(''), '#FFD27A'),
  ];
}

export default function drawDraconids(): CardArt {
  return {
    background: [
      drawSky('#170C38', [0.45, '#47195C'], [0.7, '#A8356B'], [0.82, '#FF8F5C']),
      drawStars({ seed: 208, count: 60 }),
      drawGlow({ x: 290, y: 250, radius: 270, color: '#34D399', opacity: 0.3 }),
      drawFaintMeteors({
        radiant: RADIANT,
        seed: 6,
        count: 16,
        bounds: [10, 270, 230, 160],
        color: '#FFE0A3CC',
      }),
      drawMeteors({
        radiant: RADIANT,
        heads: [
          [52, 350, 6],
          [126, 386, 4],
          [204, 420, 5],
        ],
        colors: ['#FFC24D'],
        trailFraction: 0.62,
      }),
      drawRidge({ seed: 4, y: 580, height: 70, fill: '#66235A' }),
      drawCastle(),
    ],
    subject: drawDragon(),
  };
}
