import {
  createGradient,
  fillCircle,
  fillPath,
  mixColors,
  strokePath,
  traceCircle,
  traceCircles,
  traceCurve,
  traceEllipse,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawMoon } from '@/art/layers/moon';
import { drawDots } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

/** Atlas, Pleione, Alcyone, Merope, Electra, Celaeno, Maia and Taygeta, north up. */
const PLEIADES: Circle[] = [
  [226, 216, 24],
  [224, 190, 14],
  [316, 208, 34],
  [364, 246, 24],
  [428, 206, 26],
  [434, 166, 14],
  [388, 150, 25],
  [416, 120, 21],
];
const DRESS_COLORS = ['#FF6B81', '#FFB03D', '#4FDDC0', '#FFE9A8', '#7FB8FF', '#F58AE0', '#FF8A54'];
const SKIN_COLOR = '#D9925E';
const HAIR_COLOR = '#241230';

/** Seven girls who hold hands along the crest of the hill. */
function drawSevenSisters(): Layer {
  const waists = DRESS_COLORS.map((_, index): Point => [
    58 + index * 64,
    458 + 3.5 * (index - 3) ** 2,
  ]);
  const traceEach = (traceFigure: (x: number, y: number, index: number) => string): string =>
    waists.map(([x, y], index) => traceFigure(x, y, index)).join('');
  const legs = traceEach(
    (x, y, index) =>
      `M${x - 6} ${y + 20}v36h-4M${x + 6} ${y + 20}${index % 2 === 0 ? 'l14 14-6 16' : 'l3 36h4'}`,
  );
  const arms = traceEach((x, y, index) =>
    traceCurve(
      [x - 32, y - 36 - 3.5 * (index - 3)],
      [x, y - 8],
      [x + 32, y - 36 + 3.5 * (index - 3)],
    ),
  );
  const hair = traceEach(
    (x, y, index) =>
      traceCircle(x, y - 44, 13) +
      (index % 2 === 0
        ? traceCircles([
            [x - 15, y - 52, 6],
            [x + 15, y - 52, 6],
          ])
        : traceCircle(x, y - 61, 7)),
  );
  const dresses = waists.map(([x, y], index) =>
    fillPath(
      `M${x - 8} ${y - 29}h16l1 20q14 14 18 34q-27 12-54 0q4-20 18-34Z`,
      createGradient([DRESS_COLORS[index], mixColors(DRESS_COLORS[index], '#5A2A80', 0.45)]),
    ),
  );
  const faces = traceEach((x, y) => traceEllipse(x, y - 40, 10.5, 10));
  const eyesAndSmiles = traceEach((x, y) => `M${x - 4} ${y - 43}v1m8-1v1m-7 5q3 3 6 0`);
  return [
    strokePath(legs, HAIR_COLOR, 6.5),
    strokePath(arms, SKIN_COLOR, 6.5),
    dresses,
    fillPath(hair, HAIR_COLOR),
    fillPath(faces, SKIN_COLOR),
    strokePath(eyesAndSmiles, HAIR_COLOR, 2),
  ];
}

export default function drawMoonAndPleiades(): CardArt {
  const hill = 'M-10 570Q250 456 510 570V710H-10Z';
  return {
    background: [
      drawSky('#050A33', [0.35, '#14298A'], [0.62, '#4F4FB8'], [0.78, '#F5A8B8']),
      drawStars({ seed: 19, count: 110, bounds: [0, 0, 500, 400] }),
      PLEIADES.map(([x, y, radius]) =>
        drawGlow({ x, y, radius: radius * 3, color: '#5AB0FF', opacity: 0.75 }),
      ),
      fillCircle(106, 256, 77, '#2F3F9E'),
      drawRidge({ seed: 2, y: 540, height: 60, fill: '#8F6AB8', peakCount: 4 }),
      drawRimLitShape({
        pathData: hill,
        fill: createGradient(['#23307A', '#0B0F33']),
        rimColor: '#9FB8FF',
        shadowOffset: [0, 3],
      }),
      drawDots({
        seed: 3,
        count: 40,
        bounds: [20, 556, 460, 60],
        color: '#CFE6FF99',
        maxRadius: 2.6,
      }),
    ],
    subject: [
      drawMoon({
        x: 106,
        y: 256,
        radius: 78,
        phaseDeg: 58,
        rotationDeg: 44,
        shadowColor: '#2F3F9E',
      }),
      drawSparkles(PLEIADES),
      drawSevenSisters(),
    ],
  };
}
