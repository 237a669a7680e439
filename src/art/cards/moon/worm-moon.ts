import {
  clipLayer,
  createGradient,
  fillPath,
  strokePath,
  traceCircle,
  traceCircles,
  traceEllipse,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawCrocus } from '@/art/layers/crocus';
import { drawGlowingMoon } from '@/art/layers/moon';
import { drawDots } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const WORM =
  'M92 528C130 570 170 546 196 506S260 470 286 506S370 530 358 460C352 420 326 400 336 360C342 334 330 316 310 322';
const WORM_HEAD: Point = [310, 322];
const ROBIN =
  'M258 238Q250 208 220 212Q196 218 190 250Q150 270 128 312L70 330L80 348L142 340Q180 372 224 350Q268 322 256 262Z';
const ROBIN_BREAST = 'M262 256Q226 256 214 284Q200 320 160 350L230 380L280 320Z';
const ROBIN_WING = 'M202 270Q214 318 112 332Q148 272 202 270Z';
const ROBIN_BEAK = 'M254 234L284 250L254 250Z';
const ROBIN_LEGS = 'M186 356l4 30h14M208 354l6 34h14';
const SOIL = 'M0 400Q120 376 250 392T500 384V700H0Z';
const SUBSOIL = 'M0 540Q140 580 280 540T500 520V700H0Z';
const CROCUS_CORMS = traceEllipse(45, 413, 9, 8) + traceEllipse(425, 428, 13, 11);
const MELTING_SNOW =
  'M0 388Q60 368 150 378q22 8-4 14q-30 0-40 10q-20 6-40-2L0 410ZM370 392Q430 378 500 372V400q-40 12-70 4t-60-12Z';
const ROOTS =
  'M44 418q-14 24-12 50M48 418q10 22 6 44M422 440q-18 30-8 64M426 440q4 40 22 60M430 438q22 10 30 34';

function drawWorm(): Layer {
  const [headX, headY] = WORM_HEAD;
  return [
    strokePath(WORM, '#B9506B', 27),
    transformLayer({ y: -2 }, strokePath(WORM, createGradient(['#FFA9A8', '#E9798A']), 21)),
    strokePath(WORM, '#9E3E5C70', 26, { dashPattern: [2, 10], lineCap: 'butt' }),
    fillPath(
      traceCircles([
        [headX - 2, headY - 10, 7],
        [headX + 12, headY - 11, 7],
      ]),
      '#FFFFFF',
    ),
    fillPath(
      traceCircles([
        [headX - 4, headY - 12, 3.4],
        [headX + 10, headY - 13, 3.4],
      ]),
      '#1F0F12',
    ),
  ];
}

function drawRobin(): Layer {
  return [
    strokePath(ROBIN_LEGS, '#4A2C24', 4),
    fillPath(ROBIN_BEAK, '#F5A623'),
    drawRimLitShape({
      pathData: ROBIN,
      fill: createGradient(['#2B2B3D', '#5C5C70']),
      rimColor: '#C9D9B8',
      shadowOffset: [-1, 3],
      markings: fillPath(ROBIN_BREAST, createGradient(['#FF8A3D', '#B83A1E'])),
    }),
    fillPath(ROBIN_WING, createGradient(['#6B6B80', '#2B2B3D'])),
    fillPath(traceCircle(236, 234, 5.5), '#0F0F1A', { stroke: '#FFFFFF', strokeWidth: 2 }),
  ];
}

export default function drawWormMoon(): CardArt {
  return {
    background: [
      drawSky('#0B2B3A', [0.3, '#1F6A6A'], [0.56, '#B5DDA4']),
      drawStars({ seed: 21, count: 50, bounds: [0, 0, 500, 260] }),
      drawGlowingMoon({
        x: 300,
        y: 180,
        radius: 96,
        glowColor: '#E6F7C4',
        limbColor: '#E3EBC0',
        mariaColor: '#7FA08C',
      }),
      drawHills({ seed: 5, y: 390, height: 60, fill: '#4C9580' }),
      drawRimLitShape({
        pathData: SOIL,
        fill: createGradient(['#5E3728', '#2A1618']),
        rimColor: '#7CC47A',
        shadowOffset: [0, 10],
      }),
      fillPath(SUBSOIL, '#24121666'),
      drawDots({
        seed: 3,
        count: 70,
        bounds: [0, 420, 500, 240],
        color: '#A8765466',
        maxRadius: 7,
      }),
      clipLayer(SOIL, strokePath(WORM, '#1F0F12', 42)),
      strokePath(ROOTS, '#E4C79A', 2),
      fillPath(MELTING_SNOW, '#E4F5EE'),
    ],
    subject: [
      drawCrocus({ x: 42, y: 354, scale: 0.3, rotationDeg: -3 }, '#DCC0FF', '#6B3FC4'),
      drawCrocus({ x: 433, y: 346, scale: 0.42, rotationDeg: 6 }, '#DCC0FF', '#6B3FC4'),
      fillPath(CROCUS_CORMS, '#C99A63'),
      drawRobin(),
      drawWorm(),
    ],
  };
}
