import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillPath,
  strokePath,
  traceCircle,
  traceEllipse,
  traceScattered,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const RADIUS = 164;
const PLACEMENT: Transform = { x: 254, y: 286, rotationDeg: -22 };
const DARK_SPOTS = traceEllipse(-46, 10, 48, 26) + traceEllipse(66, 86, 17, 9);

function drawIceGiant(): Layer {
  const disc = traceCircle(0, 0, RADIUS);
  const traceLatitude = (y: number): string => `M-180 ${y}Q0 ${y + 56} 180 ${y}`;
  const cirrusStreaks = [
    [-112, 40, 130],
    [-70, 54, 80],
    [10, -66, 120],
    [-100, -84, 90],
    [40, -48, 70],
    [20, 104, 80],
    [50, 30, 90],
  ]
    .map(([x, y, length]) => traceLeaf([x, y], length, -(x + length / 2) * 0.1, 6))
    .join('');
  return [
    fillPath(
      disc,
      createRadialGradient(['#9AE0FA', [0.45, '#3C8CF0'], '#1C34A8'], [0.28, 0.3], 0.8),
    ),
    clipLayer(disc, [
      strokePath([-130, 62, 118].map(traceLatitude).join(''), '#1838B044', 24),
      strokePath([-96, -44, 30, 90].map(traceLatitude).join(''), '#BFF0FF26', 11),
      fillPath(DARK_SPOTS, createRadialGradient(['#101E78', '#1E40B0']), {
        stroke: '#2C5CD088',
        strokeWidth: 8,
      }),
      fillPath(cirrusStreaks, '#FFFFFFDD'),
      fillPath(
        disc,
        createRadialGradient(
          [
            [0.6, '#05082800'],
            [0.95, '#050828E6'],
          ],
          [0.28, 0.3],
          0.82,
        ),
      ),
    ]),
  ];
}

/** `side` is -1 for the half behind the planet and 1 for the half in front of it. */
function drawRingHalves(side: number): Layer {
  const traceHalf = (radius: number): string =>
    `M${-radius * side} 0A${radius} ${radius * 0.3} 0 0 0 ${radius * side} 0`;
  return [
    strokePath(traceHalf(226), '#A8C8FF22', 16, { lineCap: 'butt' }),
    strokePath(traceHalf(212) + traceHalf(246), '#C8DCFFAA', 2.6, { lineCap: 'butt' }),
  ];
}

function drawTritonSurface(): Layer {
  const limb = 'M-10 560Q250 480 510 560V710H-10Z';
  const dimples = traceScattered(
    { seed: 3, count: 34, bounds: [0, 536, 500, 110] },
    (x, y, getRandom) => traceEllipse(x, y, getRandom(10, 26), getRandom(2.5, 5)),
  );
  return drawRimLitShape({
    pathData: limb,
    fill: createGradient(['#E0C2D1', [0.4, '#8F7FB8'], '#2A2458']),
    rimColor: '#FFF0F0',
    shadowOffset: [0, 4],
    markings: fillPath(dimples, '#54468A4D', { stroke: '#FFE9F04D', strokeWidth: 1.5 }),
  });
}

export default function drawNeptune(): CardArt {
  return {
    background: [
      drawSky('#03061C', '#0A1450', '#060A28'),
      drawStars({ seed: 49 }),
      drawGlow({ x: 230, y: 270, radius: 310, color: '#2C6CFF', opacity: 0.8 }),
      drawSun({ x: 52, y: 120, radius: 4 }),
      drawSparkles([[52, 120, 18]]),
    ],
    subject: transformLayer(PLACEMENT, [drawRingHalves(-1), drawIceGiant(), drawRingHalves(1)]),
    foreground: drawTritonSurface(),
    silhouette: transformLayer(PLACEMENT, [
      fillPath(traceCircle(0, 0, RADIUS) + DARK_SPOTS, '#000000', { fillRule: 'evenodd' }),
      strokePath(traceEllipse(0, 0, 230, 69), '#000000', 9),
    ]),
  };
}
