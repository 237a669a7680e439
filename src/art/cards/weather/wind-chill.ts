import {
  createGradient,
  fillEllipse,
  fillPath,
  getPolarPoint,
  roundCoordinate,
  strokePath,
  traceCircle,
  traceEllipse,
  traceLine,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawSnowCrystals } from '@/art/layers/iceCrystals';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawHills, drawRidge, tracePine } from '@/art/layers/terrain';
import { drawRain } from '@/art/layers/weather';

import type { CardArt } from '../cardArt';

const SCARF_COLOR = '#F59E0B';

function drawFace(): Layer {
  const windblownHair = 'M256 270Q300 262 340 280Q316 284 304 292Q330 296 348 314Q300 322 256 316Z';
  const squintingEyes = 'M138 296l24 10-24 8M232 296l-24 10 24 8';
  return [
    fillPath(windblownHair, '#4A2A1E'),
    fillEllipse(194, 310, 84, 80, createGradient(['#F7CBA5', '#D9966E'], [0, 0], [1, 0])),
    drawGlow({ x: 136, y: 336, radius: 32, color: '#F0454F', opacity: 0.8 }),
    drawGlow({ x: 238, y: 336, radius: 34, color: '#F0454F', opacity: 0.8 }),
    strokePath(squintingEyes, '#3A2018', 5.5),
    fillEllipse(183, 332, 14, 11, '#EE6F66'),
  ];
}

function drawBobbleHat(): Layer {
  const crown = 'M108 256C104 130 280 124 282 256Z';
  const brim = 'M102 246Q194 216 288 246Q296 266 286 286Q194 256 104 286Q94 266 102 246Z';
  const ribs = traceRepeated(
    13,
    (index) => `M${111 + index * 14} ${roundCoordinate(238 + (index - 6) ** 2 * 0.34)}v27`,
  );
  const zigzag = traceLine(
    ...Array.from({ length: 11 }, (_, index): Point => [
      130 + index * 13,
      196 + (index % 2) * 14 + (index - 5) ** 2 * 0.3,
    ]),
  );
  const bobble =
    traceCircle(232, 142, 24) +
    traceRepeated(11, (index) => traceCircle(...getPolarPoint([232, 142], 23, index * 33), 9));
  return [
    fillPath(crown, createGradient(['#FF6B6B', '#B81F43'], [0, 0], [1, 0.4])),
    strokePath(zigzag, '#FFF3DC', 5),
    fillPath(brim + bobble, createGradient(['#FFFFFF', '#D9D3E0'], [0, 0], [1, 0])),
    strokePath(ribs, '#A9A3C077', 3),
  ];
}

function drawCoat(): Layer {
  const coat = 'M48 700V520Q54 420 140 404H250Q336 420 342 520V700Z';
  const quilting = 'M66 466Q194 500 324 466M50 590Q194 620 340 590M194 430V700';
  const foldedArms = ['M316 480Q330 570 240 548L140 510', 'M74 480Q60 580 150 556L250 506'];
  const mittens =
    traceEllipse(116, 494, 30, 24) +
    traceEllipse(274, 490, 30, 25) +
    traceEllipse(252, 470, 10, 15);
  return [
    fillPath(coat, createGradient(['#2FC4B8', '#0E5F78'], [0, 0], [1, 0.5])),
    strokePath(quilting, '#0A465C77', 4),
    foldedArms.map((arm) => [strokePath(arm, '#0C566E', 54), strokePath(arm, '#22A8A8', 46)]),
    fillPath(mittens, '#E5384B'),
  ];
}

function drawScarf(): Layer {
  const tails = ['M260 396C330 440 370 380 446 424', 'M260 380C330 330 380 390 456 322'];
  const fringe =
    'M446 308l20-18M454 317l22-17M462 327l22-14M452 410l24 10M446 422l24 14M440 434l20 16';
  const wrap = 'M100 346Q190 368 286 342Q306 380 282 418Q190 452 104 420Q84 384 100 346Z';
  const folds = 'M104 376Q190 404 288 370M116 404Q190 424 262 406';
  return [
    strokePath(fringe, '#FFE9B8', 5),
    tails.map((tail) => [
      strokePath(tail, SCARF_COLOR, 42, { lineCap: 'butt' }),
      strokePath(tail, '#FFE9B8', 42, { lineCap: 'butt', dashPattern: [12, 26] }),
    ]),
    fillPath(wrap, createGradient(['#FFD04D', '#E07C0A'], [0, 0], [1, 0.6])),
    strokePath(folds, '#B45F0988', 4),
  ];
}

export default function drawWindChill(): CardArt {
  const farGusts =
    'M-10 130Q140 90 300 130T440 110C450 76 400 72 404 104M300 220Q380 240 440 214C480 190 446 160 428 186M340 500Q420 480 510 510';
  const nearGusts = 'M-10 226Q40 210 84 218M-10 310Q30 296 80 306M-10 400Q30 384 70 392';
  return {
    background: [
      drawSky('#23408F', '#5F8FD6', '#CDE5F7', '#CDE5F7'),
      drawRidge({ seed: 4, y: 500, height: 90, fill: '#9FBFE8' }),
      transformLayer(
        { x: 430, y: 570, rotationDeg: 14 },
        fillPath(tracePine(0, 0, 130) + tracePine(-50, 10, 90), '#5F86BF'),
      ),
      drawHills({ seed: 3, y: 570, height: 40, fill: '#EDF5FF' }),
      strokePath(farGusts, '#FFFFFF88', 4),
    ],
    subject: [drawCoat(), drawFace(), drawBobbleHat(), drawScarf()],
    foreground: [
      strokePath(nearGusts, '#FFFFFFAA', 4),
      drawRain({
        seed: 4,
        count: 60,
        bounds: [-20, 60, 500, 500],
        length: 3,
        slant: 9,
        color: '#FFFFFF88',
      }),
      drawSnowCrystals([
        [56, 170, 20],
        [366, 176, 16],
        [440, 268, 12],
      ]),
    ],
  };
}
