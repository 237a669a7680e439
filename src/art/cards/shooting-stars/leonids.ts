import {
  createGradient,
  createRadialGradient,
  fillEllipse,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircles,
  traceRepeated,
  transformLayer,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawFaintMeteors, drawMeteors } from '@/art/layers/meteorShower';
import { drawPerson } from '@/art/layers/person';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const RADIANT: Point = [250, 270];
/** The lion's paths have their origin at `RADIANT`. */
const FACE =
  'M0-78Q44-84 68-48Q86-6 62 40Q50 62 34 76Q24 104 0 104T-34 76Q-50 62-62 40Q-86-6-68-48Q-44-84 0-78Z';
const NOSE_BRIDGE = 'M-14-30Q0-52 14-30L24 30H-24Z';
const NOSE = 'M-23 26Q0 18 23 26Q18 42 0 50Q-18 42-23 26Z';
const MOUTH = 'M0 48V62M-34 68Q-14 78 0 62Q14 78 34 68';
const EYES = 'M18-12Q26-32 52-26Q46-6 24-12L19 2ZM-18-12Q-26-32-52-26Q-46-6-24-12L-19 2Z';
const ONLOOKERS = [
  { x: 150, height: 64, pose: 'pointing' },
  { x: 350, height: 54, pose: 'cheering' },
] as const;

function drawManeRing(
  length: number,
  offsetDeg: number,
  innerColor: Color,
  outerColor: Color,
): Layer {
  const locks = traceRepeated(18, (index) =>
    traceLeaf([0, 8], length * (index % 2 === 0 ? 1 : 0.92), index * 20 + offsetDeg, length * 0.32),
  );
  return fillPath(
    locks,
    createRadialGradient([
      [0.5, innerColor],
      [1, outerColor],
    ]),
  );
}

function drawLion(): Layer {
  const traceEars = (radius: number): string =>
    traceCircles([
      [-62, -66, radius],
      [62, -66, radius],
    ]);
  return transformLayer({ x: RADIANT[0], y: RADIANT[1] }, [
    drawManeRing(180, 0, '#E8742A', '#FFE9A3'),
    drawManeRing(154, 10, '#A83A24', '#F59A33'),
    drawManeRing(128, 0, '#571A2A', '#B84A26'),
    fillPath(traceEars(23), '#F0AE4F'),
    fillPath(traceEars(13), '#6B2626'),
    fillPath(FACE, createRadialGradient(['#FFDD8A', '#DB8A33'], [0.45, 0.35], 0.65)),
    fillPath(NOSE_BRIDGE, createGradient(['#D9822E00', '#C26A26'])),
    fillPath(
      traceCircles([
        [-19, 54, 22],
        [19, 54, 22],
        [0, 82, 20],
      ]),
      '#FFF3D6',
    ),
    fillPath(EYES, '#B8F5C4', { stroke: '#3D1420', strokeWidth: 3.5 }),
    fillPath(
      NOSE +
        traceCircles([
          [-34, -19, 6],
          [34, -19, 6],
        ]),
      '#3D1420',
    ),
    strokePath(MOUTH, '#3D1420', 3.5),
  ]);
}

/** The mane is a ring here, so that the face remains visible in one flat color. */
function drawLionSilhouette(): Layer {
  const locks = traceRepeated(24, (index) =>
    traceLeaf(getPolarPoint([0, 8], 78, index * 15), 110, index * 15, 52),
  );
  return transformLayer({ x: RADIANT[0], y: RADIANT[1] }, [
    fillPath(locks, '#FFFFFF'),
    fillPath(EYES + NOSE, '#FFFFFF'),
    strokePath(MOUTH, '#FFFFFF', 6),
  ]);
}

export default function drawLeonids(): CardArt {
  return {
    background: [
      drawSky('#0F0F3D', [0.5, '#2E1F7A'], [0.82, '#6B4AB8']),
      drawGlow({ x: RADIANT[0], y: RADIANT[1], radius: 330, color: '#FFB84D', opacity: 0.9 }),
      drawFaintMeteors({
        radiant: RADIANT,
        seed: 8,
        count: 110,
        bounds: [-20, -10, 540, 570],
        color: '#FFEFC2D9',
      }),
      drawFaintMeteors({
        radiant: RADIANT,
        seed: 19,
        count: 70,
        bounds: [-20, -10, 540, 570],
        color: '#8FF5DBB3',
      }),
      drawMeteors({
        radiant: RADIANT,
        heads: [
          [56, 104, 5],
          [450, 112, 5],
          [44, 430, 5],
          [456, 444, 6],
          [262, 36, 4],
        ],
        colors: ['#8FF5DB', '#FFE08A'],
      }),
      drawBuildingRow({
        seed: 5,
        y: 610,
        height: 84,
        count: 11,
        fill: '#33226B',
        windowColor: '#FFD27A',
      }),
      fillEllipse(250, 660, 380, 104, '#140E33'),
      ONLOOKERS.map((onlooker) => drawPerson({ ...onlooker, y: 562, color: '#140E33' })),
    ],
    subject: drawLion(),
    silhouette: drawLionSilhouette(),
  };
}
