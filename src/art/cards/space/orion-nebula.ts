import {
  createGradient,
  createRadialGradient,
  fillPath,
  setAlpha,
  traceSparkle,
  transformLayer,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars, traceRays } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const CORE: Point = [262, 286];
const TRAPEZIUM: Circle[] = [
  [256, 300, 44],
  [222, 268, 19],
  [266, 246, 16],
  [300, 274, 23],
];

/** From the outermost shell of gas to the cavity around the core. */
const SHELL_COLORS = [
  '#3A1F94',
  '#6B24AD',
  '#A32AB0',
  '#DB349E',
  '#FA4F8A',
  '#FF7F7A',
  '#FFB080',
  '#FFE0B0',
  '#A8F5E6',
  '#E0FFFA',
];
const PILLARS =
  traceBillows(2, [30, 660, 90], [84, 520, 42], [120, 450, 22], [150, 404, 24]) +
  traceBillows(8, [190, 680, 70], [226, 560, 28], [240, 496, 17]) +
  traceBillows(5, [330, 700, 70], [470, 640, 84], [410, 520, 36], [372, 446, 20]);
const FIELD_STARS: Circle[] = [
  [110, 130, 22],
  [424, 150, 15],
];
const NEWBORN_STARS: Circle[] = [
  [160, 386, 20],
  [243, 480, 14],
  [364, 428, 17],
];

function drawGasShells(): Layer {
  return SHELL_COLORS.map((color, index) => {
    const radius = 290 - index * 26;
    const outline = traceRoundedOutline({
      seed: index + 3,
      x: 0,
      y: radius * 0.16,
      radius,
      radiusY: radius * 0.8,
      vertexCount: 22,
      roughness: 0.2,
    });
    return transformLayer(
      { x: CORE[0], y: CORE[1], rotationDeg: -32 },
      fillPath(outline, createRadialGradient([[0.5, color], setAlpha(color, 0.2)])),
    );
  });
}

export default function drawOrionNebula(): CardArt {
  const stars = drawSparkles([...TRAPEZIUM, ...NEWBORN_STARS, ...FIELD_STARS]);
  const cloudOutline = traceRoundedOutline({
    seed: 5,
    x: 250,
    y: 330,
    radius: 190,
    vertexCount: 26,
    roughness: 0.22,
  });
  return {
    background: [
      drawSky('#080626', '#170D40', '#0A0828'),
      drawGlow({ x: 110, y: 130, radius: 170, color: '#2F8FF5', opacity: 0.8 }),
      drawGasShells(),
      fillPath(traceRays(CORE, 250, 13), createRadialGradient(['#FFFFFF66', '#FFFFFF00'])),
      drawGlow({ x: 262, y: 286, radius: 110, color: '#3FD9F0', opacity: 0.9 }),
      drawStars({ seed: 44, count: 130, bounds: [0, 0, 500, 600] }),
    ],
    subject: [
      drawRimLitShape({
        pathData: PILLARS,
        fill: createGradient(['#6B2A70', [0.4, '#2E144F'], '#120A2E']),
        rimColor: '#FFB8B0',
        shadowOffset: [1, 7],
      }),
      NEWBORN_STARS.map(([x, y, radius]) =>
        drawGlow({ x, y, radius: radius * 2.6, color: '#FFF3C2', opacity: 0.9 }),
      ),
      stars,
    ],
    silhouette: [
      fillPath(
        cloudOutline +
          traceSparkle(...CORE, 80) +
          traceSparkle(160, 370, 34) +
          traceSparkle(330, 390, 28),
        '#000000',
        { fillRule: 'evenodd' },
      ),
      drawSparkles(FIELD_STARS),
    ],
  };
}
