import {
  createGradient,
  fillPath,
  strokePath,
  traceCircles,
  traceEllipse,
  transformLayer,
  type Color,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawPerson } from '@/art/layers/person';
import { drawGlow, drawSky, drawSun, traceRays } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const SUNRISE: Point = [250, 470];

function drawSunPath(): Layer {
  const hourMarks = traceCircles([
    [44, 337, 9],
    [93, 226, 11],
    [162, 138, 13],
    [338, 138, 13],
    [407, 226, 11],
    [456, 337, 9],
  ]);
  return [
    strokePath('M10 480C90-16 410-16 490 480', '#FFFFFFCC', 3, { dashPattern: [1, 10] }),
    fillPath(hourMarks, '#FFF4BE'),
    drawSun({ x: 250, y: 110, radius: 32 }),
  ];
}

function drawTrilithon(transform: Transform, topColor: Color, baseColor: Color): Layer {
  const uprights =
    'M-102 0L-99-90-92-140-90-204H-30L-26-130-29-70-24 0ZM26 0L30-80 26-150 32-204H90L97-120 96-60 104 0Z';
  const lintel = 'M-104-200L-107-228-98-242-20-246 60-243 102-246 108-230 104-200 10-197Z';
  const litFaces =
    'M-30-198L-26-130-29-70-24 0H-36L-39-80-35-140-38-198ZM32-198L26-150 30-80 26 0H37L39-84 35-146 39-198ZM-98-242L-20-246 60-243 102-246 105-239-20-240-101-237Z';
  const cracks =
    'M-78-178l4 36-6 22M-62-92l-5 34 4 26M62-170l6 40-4 20M80-76l-6 42M-60-226l30 4M30-216l42-6M-88-197h48M42-197h46';
  const lichen =
    traceEllipse(-80, -60, 8, 13) +
    traceEllipse(-56, -150, 6, 9) +
    traceEllipse(56, -48, 7, 14) +
    traceEllipse(-6, -222, 14, 6);
  return transformLayer(transform, [
    fillPath(uprights + lintel, createGradient([topColor, baseColor])),
    fillPath(litFaces, '#FFC470'),
    strokePath(cracks, '#2E142E4D', 3),
    fillPath(lichen, '#FFD9A01F'),
  ]);
}

export default function drawLongestDay(): CardArt {
  const sky = drawSky([0, '#0877C2'], [0.34, '#5CC4F0'], [0.56, '#FDF0B8'], [0.72, '#FDB93C']);
  const plain = fillPath(
    'M0 502Q250 484 500 502V700H0Z',
    createGradient(['#E8B53A', [0.3, '#8C9A2C'], '#2C4A22']),
  );
  const shadows = fillPath(
    'M142 546H225L180 700H-20ZM277 546H360L520 700H320ZM16 522H56L-60 590V550ZM444 522H484L560 550V590ZM80 522H120L0 620V574ZM380 522H420L500 574V620Z',
    '#2B1B3080',
  );
  return {
    background: [
      sky,
      fillPath(traceRays(SUNRISE, 620, 22), '#FFFFFF1C'),
      drawSunPath(),
      drawCloudStreaks(
        [
          [80, 388, 90],
          [430, 372, 80],
        ],
        '#FFFFFF99',
      ),
      drawSun({ x: 250, y: 464, radius: 40 }),
      drawDistantBirds(
        [
          [214, 226, 13],
          [256, 206, 10],
          [286, 238, 8],
        ],
        '#1E4E7A',
      ),
      plain,
      shadows,
    ],
    subject: [
      drawTrilithon({ x: 68, y: 524, scale: 0.5 }, '#B8684E', '#7A3F3C'),
      drawTrilithon({ x: 432, y: 524, scale: 0.5, isMirrored: true }, '#B8684E', '#7A3F3C'),
      drawTrilithon({ x: 250, y: 548, scale: 1.06 }, '#84445A', '#3A1C38'),
    ],
    foreground: [
      drawGlow({ x: 250, y: 464, radius: 120, color: '#FFE9A8', opacity: 0.7 }),
      drawPerson({ x: 250, y: 556, height: 64, pose: 'cheering', color: '#3A1C38' }),
    ],
  };
}
