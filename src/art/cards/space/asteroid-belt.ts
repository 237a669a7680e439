import {
  createGradient,
  createRadialGradient,
  createRandomGenerator,
  fillCircle,
  fillPath,
  strokePath,
  traceCircles,
  traceEllipse,
  traceRepeated,
  transformLayer,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { getBezierOffsetPoint } from '@/art/layers/bezierCurves';
import { traceAngularOutline, traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSparkles, drawStars, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

/** Positions and radii as fractions of the asteroid's radius. */
const CRATERS: Circle[] = [
  [-0.34, -0.2, 0.24],
  [0.3, 0.16, 0.18],
  [0.1, -0.42, 0.11],
  [-0.16, 0.38, 0.12],
  [0.58, -0.18, 0.09],
  [-0.66, 0.18, 0.08],
  [0.02, -0.04, 0.05],
];

function drawAsteroid([x, y, radius]: Circle, rotationDeg: number): Layer {
  const outline = traceRoundedOutline({
    seed: x,
    x: 0,
    y: 0,
    radius,
    radiusY: radius * 0.78,
    vertexCount: 17,
    roughness: 0.14,
  });
  const traceCraters = (offset: number): string =>
    traceCircles(
      CRATERS.map(([craterX, craterY, size]): Circle => [
        (craterX + size * offset) * radius,
        (craterY + size * offset) * radius,
        size * radius * (1 - offset * 0.9),
      ]),
    );
  return transformLayer({ x, y, rotationDeg }, [
    drawRimLitShape({
      pathData: outline,
      fill: createRadialGradient(['#E0B490', [0.5, '#8E6A6C'], '#3A2C50'], [0.2, 0.15], 0.9),
      rimColor: '#FFEBC4',
      shadowOffset: [radius * 0.035, radius * 0.035],
      markings: [
        fillPath(traceCraters(0), '#43304C'),
        fillPath(traceCraters(0.22), createGradient(['#D0A488', '#745A68'], [0, 0], [1, 1])),
      ],
    }),
    fillPath(
      outline,
      createRadialGradient(
        [
          [0.62, '#100C2C00'],
          [0.85, '#100C2CAA'],
        ],
        [0.25, 0.2],
        0.9,
      ),
    ),
  ]);
}

function traceBelt(seed: number, count: number, maxRadius: number): string {
  const orbit: Point[] = [
    [60, 70],
    [760, 90],
    [560, 440],
    [-60, 600],
  ];
  const getRandom = createRandomGenerator(seed);
  return traceRepeated(count, (index) => {
    const nearness = 0.2 + index / count;
    const [x, y] = getBezierOffsetPoint(orbit, index / count, nearness * getRandom(-90, 90));
    return traceAngularOutline({
      seed: index,
      x,
      y,
      radius: maxRadius * nearness * getRandom(0.4, 1),
      vertexCount: 6,
    });
  });
}

export default function drawAsteroidBelt(): CardArt {
  const dustBand = 'M60 70C760 90 560 440-60 600';
  return {
    background: [
      drawSky('#0B1030', '#1B2450', '#0C0C26'),
      drawStars({ seed: 43, count: 60 }),
      [50, 100, 150].map((width) =>
        strokePath(dustBand, createGradient(['#E0A87800', '#E0A87818']), width),
      ),
      strokePath(traceEllipse(84, 160, 70, 24) + traceEllipse(84, 168, 130, 48), '#93C5FD44', 1.4),
      drawSun({ x: 84, y: 156, radius: 17 }),
      drawSparkles([[84, 156, 46]], '#FFFBEB'),
      fillCircle(206, 152, 5, '#F8764A'),
      fillPath(traceBelt(2, 90, 4.5), '#A88C8C'),
      drawRimLitShape({
        pathData: traceBelt(6, 22, 17),
        fill: '#5E4A68',
        rimColor: '#E8C0A0',
        shadowOffset: [3, 3],
      }),
    ],
    subject: [
      drawAsteroid([404, 196, 44], 24),
      drawAsteroid([246, 360, 158], -18),
      drawAsteroid([76, 506, 52], 12),
      drawAsteroid([421, 516, 38], -40),
    ],
  };
}
