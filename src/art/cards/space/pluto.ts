import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircle,
  traceCircles,
  traceScattered,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const DISC = traceCircle(240, 350, 180);
const HEART =
  'M268 350C250 306 184 310 182 366C180 412 226 440 250 490C290 462 366 446 372 384C376 330 300 314 268 350Z';

function drawDwarfPlanet(): Layer {
  const darkRegions = [
    [104, 424, 98, 52],
    [180, 470, 56, 32],
    [404, 446, 54, 38],
  ]
    .map(([x, y, radius, radiusY]) =>
      traceRoundedOutline({ seed: x, x, y, radius, radiusY, vertexCount: 22, roughness: 0.22 }),
    )
    .join('');
  const mottling = traceScattered(
    { seed: 3, count: 26, bounds: [70, 220, 340, 130] },
    (x, y, getRandom) =>
      traceRoundedOutline({
        seed: x,
        x,
        y,
        radius: getRandom(14, 40),
        radiusY: 10,
        roughness: 0.5,
      }),
  );
  const craters = traceCircles([
    [124, 310, 14],
    [160, 262, 9],
    [100, 356, 7],
    [330, 262, 11],
    [146, 350, 6],
    [130, 426, 11],
    [368, 306, 7],
  ]);
  const iceCells =
    'M196 366l20-10 20 12 20-8M216 356l2-24M236 368l-2 26-24 8M234 394l22 14 14-16M256 408l-4 30-16 4';
  return drawRimLitShape({
    pathData: DISC,
    fill: createGradient(['#EAD8B4', [0.35, '#D0A070'], [0.65, '#B8724C'], '#B89A88']),
    rimColor: '#FFF4E0',
    shadowOffset: [3, 3],
    markings: [
      fillPath(mottling, '#96583833'),
      strokePath(darkRegions, '#8A402C88', 14),
      fillPath(darkRegions, '#5A2420'),
      fillPath(craters, '#6A342866', { stroke: '#F5DCB888', strokeWidth: 2 }),
      fillPath(HEART, createGradient(['#FFFCF0', '#F5DCC4'], [0.2, 0], [1, 0.6]), {
        stroke: '#FFEBD066',
        strokeWidth: 9,
      }),
      strokePath(iceCells, '#D0AC9077', 2),
      fillPath(
        DISC,
        createRadialGradient(
          [
            [0.62, '#140C3000'],
            [1, '#140C30DD'],
          ],
          [0.36, 0.34],
          0.74,
        ),
      ),
    ],
  });
}

function drawCharon(): Layer {
  const disc = traceCircle(412, 144, 52);
  return [
    fillPath(disc, createRadialGradient(['#D8D0D4', '#7C748C', '#1E1838'], [0.3, 0.3], 0.8)),
    clipLayer(disc, [
      drawGlow({ x: 406, y: 100, radius: 50, radiusY: 30, color: '#7A2A1E', opacity: 1 }),
      strokePath('M360 160l30-4 20-10 24 2 30-14', '#2E264866', 3),
    ]),
  ];
}

function drawNewHorizons(): Layer {
  return transformLayer({ x: 98, y: 140, rotationDeg: -30 }, [
    strokePath('M-22 12H-62', '#6A7090', 12, { lineCap: 'butt', dashPattern: [6, 1] }),
    fillPath('M-26 2H30L36 26L-4 32L-26 22Z', createGradient(['#FFE08A', '#B8700E'])),
    fillPath('M-28-14H34Q22 6 3 6T-28-14Z', createGradient(['#FFFFFF', '#98A0C0'])),
    strokePath('M-8-14L3-32L14-14', '#E2E8F0', 2),
  ]);
}

export default function drawPluto(): CardArt {
  const haze = fillCircle(
    240,
    350,
    208,
    createRadialGradient([
      [0.85, '#6CB4FFBB'],
      [0.91, '#6CB4FF33'],
      [1, '#6CB4FF00'],
    ]),
  );
  return {
    background: [
      drawSky('#0C0824', '#26144A', '#0C0824'),
      drawGlow({ x: 60, y: 520, radius: 300, color: '#B8408C', opacity: 0.4 }),
      drawStars({ seed: 51, count: 130, bounds: [0, 0, 500, 620] }),
      haze,
    ],
    subject: [drawCharon(), drawDwarfPlanet(), drawNewHorizons()],
    silhouette: [
      drawCharon(),
      fillPath(DISC + HEART, '#000000', { fillRule: 'evenodd' }),
      drawNewHorizons(),
    ],
  };
}
