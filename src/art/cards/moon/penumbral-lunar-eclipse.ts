import {
  clipLayer,
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceCircles,
  type Circle,
  type Layer,
} from '@/art/drawing';
import { drawFogBand } from '@/art/layers/clouds';
import { drawGlowingMoon } from '@/art/layers/moon';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const MOON_DISC: Circle = [196, 220, 136];
const CABLES = 'M0 392L500 262M0 402L500 272';
const HANGER = 'M322 308L378 294M350 302q22 30 0 60v26M314 390l36-28 36 28';
const CABIN = 'M304 386H396Q414 388 418 440Q418 500 394 506H306Q282 500 282 440Q286 388 304 386Z';
const CABIN_WINDOWS =
  'M304 402H326V448H294Q294 416 304 402ZM334 402H366V448H334ZM374 402H396Q406 416 406 448H374Z';
const PEAKS = 'M0 500L70 420L110 462L150 440L240 560L330 530L440 560L500 470V700H0Z';
const SNOWFIELDS =
  'M70 420L110 462L92 458L100 500L72 468L62 480ZM150 440L240 560L186 520L180 540L156 484ZM500 470V540L476 526L440 560Z';

function drawShadedMoon(): Layer {
  const [x, y, radius] = MOON_DISC;
  return [
    drawGlowingMoon({ x, y, radius, glowColor: '#B9C2D6', limbColor: '#F0E9DB' }),
    fillCircle(
      x,
      y,
      radius + 0.5,
      createGradient(
        ['#2E2226D9', [0.3, '#5C463F8C'], [0.72, '#8A735F00']],
        [0.12, 0.12],
        [0.85, 0.85],
      ),
    ),
  ];
}

function drawCableCar(): Layer {
  const passengers = traceCircles([
    [312, 428, 8],
    [312, 450, 13],
    [350, 422, 9],
    [350, 448, 16],
  ]);
  return [
    strokePath(HANGER, '#141826', 7),
    fillPath(
      traceCircles([
        [326, 305, 10],
        [374, 293, 10],
      ]),
      '#141826',
      { stroke: '#C9D1E0', strokeWidth: 2 },
    ),
    drawRimLitShape({
      pathData: CABIN,
      fill: createGradient(['#E8503F', '#8A1F2E']),
      rimColor: '#FFD9C7',
      shadowOffset: [3, 3],
      markings: fillRect(280, 464, 140, 9, '#FFF0E0'),
    }),
    fillPath(CABIN_WINDOWS, createGradient(['#FFF3C4', '#FFBE5C'])),
    clipLayer(CABIN_WINDOWS, fillPath(passengers, '#5C2A30')),
  ];
}

export default function drawPenumbralLunarEclipse(): CardArt {
  return {
    background: [
      drawSky('#11141F', [0.45, '#333B54'], [0.8, '#8A8FA8']),
      drawStars({ seed: 15, count: 70 }),
      drawShadedMoon(),
      drawRidge({
        seed: 8,
        y: 540,
        height: 110,
        peakCount: 4,
        fill: createGradient(['#9AA3BF', [0.4, '#656E8F']]),
      }),
      fillPath(PEAKS, createGradient(['#3D4566', '#1A1F36'])),
      fillPath(SNOWFIELDS, '#DDE3F0'),
      drawFogBand(580, 120, '#C3C8DBB3'),
      strokePath(CABLES, '#141826', 3),
    ],
    subject: drawCableCar(),
    silhouette: [drawShadedMoon(), strokePath(CABLES, '#141826', 3), drawCableCar()],
  };
}
