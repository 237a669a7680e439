import {
  createGradient,
  fillPath,
  strokePath,
  traceCircle,
  traceCircles,
  traceEllipse,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawRain } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawSplashCrown, drawWaterBeads, traceDrip } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawFrogSide(): Layer {
  const hindLeg = 'M44 60C66 4 116-6 116 30C116 60 96 84 70 94Z';
  const foreleg = 'M50 10Q66 52 36 90';
  const toes = 'M36 90l-20 14M36 90l0 22M36 90l18 16M80 90l14 14M80 90l30 4';
  const toePads = traceCircles([
    [15, 105, 6.5],
    [36, 114, 6.5],
    [55, 107, 6.5],
    [95, 105, 6],
    [112, 94, 6],
  ]);
  return [
    fillPath(hindLeg, createGradient(['#8FDC3C', '#2A8A3A'])),
    strokePath(foreleg, '#25803A', 19),
    strokePath(foreleg, '#74CE3A', 15),
    fillPath(toePads, '#FF9F2E'),
    strokePath(toes, '#FF9F2E', 7),
  ];
}

function drawFrog(): Layer {
  const head = 'M-84-30C-84-62-50-82 0-82S84-62 84-30C84 0 44 16 0 16S-84 0-84-30Z';
  const throat = 'M-74-24Q0 12 74-24Q62 8 40 16Q50 84 0 92Q-50 84-40 16Q-62 8-74-24Z';
  const mouth = 'M-76-26Q0 12 76-26M-11-42v2M11-42v2';
  const traceEyes = (radiusX: number, radiusY = radiusX): string =>
    traceEllipse(-50, -76, radiusX, radiusY) + traceEllipse(50, -76, radiusX, radiusY);
  return transformLayer({ x: 246, y: 408, scale: 1.08 }, [
    fillPath(
      traceEllipse(0, 36, 62, 60) + head + traceEyes(30),
      createGradient(['#C2F54F', '#58BE36', '#25803A'], [0.3, 0], [0.6, 1]),
    ),
    fillPath(throat, createGradient(['#FFFBD6', '#E2DE8A'])),
    drawFrogSide(),
    transformLayer({ isMirrored: true }, drawFrogSide()),
    strokePath(mouth, '#1B5E2E', 3.5),
    fillPath(traceEyes(22), createGradient(['#E11D2E', '#FF8A3D'])),
    fillPath(traceEyes(8, 16), '#1A1016'),
    fillPath(traceCircle(-58, -85, 5) + traceCircle(42, -85, 5), '#FFFFFF'),
  ]);
}

function drawShelterLeaf(): Layer {
  const stalk = 'M420 520Q456 300 396 176';
  const blade = 'M404 180C380 84 160 84 54 270C130 226 200 262 280 240C340 258 440 250 404 180Z';
  const veins =
    'M400 180Q220 140 62 262M340 172Q320 140 284 124M340 172Q346 210 326 240M270 174Q250 150 214 142M270 174Q272 210 250 240M200 188Q182 174 152 174M200 188Q200 220 180 242';
  return [
    strokePath(stalk, '#3E9E48', 10),
    fillPath(blade, createGradient(['#7EDB5A', '#12805A'], [0.3, 0], [0.6, 1])),
    strokePath(veins, '#DDFBA899', 2.6),
  ];
}

export default function drawWarmRain(): CardArt {
  const traceFronds = (base: Point, length: number, startDeg: number): string =>
    traceRepeated(7, (index) => traceLeaf(base, length, startDeg + index * 19, 30));
  const jungle = [
    drawSky('#F7C96B', '#E9A15E', '#2F7F68', '#0A3532'),
    drawGlow({ x: 170, y: 250, radius: 300, color: '#FFF6C4', opacity: 0.85 }),
    fillPath(traceFronds([-20, 440], 220, -90) + traceFronds([520, 80], 200, 90), '#3F8F6A66'),
    fillPath(traceFronds([-10, 620], 230, -100) + traceFronds([510, 610], 240, 170), '#0F5546'),
    drawRain({
      seed: 5,
      count: 130,
      bounds: [0, 0, 510, 580],
      length: 50,
      slant: -0.06,
      color: '#FFFBE699',
    }),
  ];
  const branch = 'M-10 530Q240 484 510 506V538Q240 520-10 568Z';
  const drips = traceDrip(54, 296, 9) + traceDrip(54, 356, 7) + traceDrip(54, 420, 6);
  return {
    background: [jungle, fillPath(branch, createGradient(['#A8683A', '#43261A']))],
    subject: [drawShelterLeaf(), drawFrog()],
    foreground: [
      fillPath(drips, '#F0FFFA'),
      drawSplashCrown({ x: 236, y: 130, scale: 0.55, rotationDeg: -14 }, '#FFFFFFDD'),
      drawWaterBeads(
        [
          [150, 212, 9],
          [300, 204, 11],
          [366, 206, 7],
          [232, 208, 6],
          [300, 146, 6],
        ],
        '#0A4A36',
      ),
    ],
  };
}
