import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
  type Layer,
} from '@/art/drawing';
import { drawSnowCrystals } from '@/art/layers/iceCrystals';
import { drawGlowingMoon } from '@/art/layers/moon';
import { drawPerson } from '@/art/layers/person';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawHills, drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const DOME = 'M70 530C70 410 150 346 240 346S410 410 410 530Q240 566 70 530Z';
const PORCH = 'M252 556V510C252 420 404 420 404 510V556Z';
const DOORWAY = 'M288 556V514C288 456 380 456 380 514V556Z';
const DOME_JOINTS =
  'M76 486Q160 510 256 506M94 440Q190 466 290 456M128 396Q240 426 352 396M176 362Q240 378 304 362M366 446l20-6' +
  'M116 497l-3 40M178 505l-1 40M146 452l-8 48M212 460l-2 46M176 407l-12 47M246 412v47M312 405l10 36M214 370l-8 40M276 368l12 40';
const PORCH_JOINTS =
  'M254 516h34M266 470l30 18M308 445l10 28M356 446l-8 27M392 472l-20 16M380 516h24';

function drawIgloo(): Layer {
  return [
    drawRimLitShape({
      pathData: DOME,
      fill: createGradient(['#E6F7FF', '#6FA8D6']),
      rimColor: '#FFFFFF',
      shadowOffset: [0, 6],
      markings: [
        drawGlow({ x: 270, y: 520, radius: 190, color: '#FFD98A', opacity: 0.85 }),
        strokePath(DOME_JOINTS, createGradient(['#5F9ACB', '#FFF0B8']), 4),
      ],
    }),
    drawRimLitShape({
      pathData: PORCH,
      fill: createGradient(['#F5FBFF', '#FFDDA0']),
      rimColor: '#5F8FC0',
      shadowOffset: [7, 2],
    }),
    strokePath(PORCH_JOINTS, '#C9A078', 3),
    fillPath(DOORWAY, createRadialGradient(['#FFF8D1', '#FFB23D', '#E0641E'], [0.5, 0.9], 0.9)),
  ];
}

export default function drawColdMoon(): CardArt {
  const halo = createRadialGradient([
    [0.78, '#FFB8A000'],
    [0.84, '#FFD9C266'],
    [0.88, '#D1F5FF80'],
    [1, '#8FD9FF00'],
  ]);
  const doorLight = 'M288 554H380L470 660H250Z';
  const moon = { x: 250, y: 196, radius: 92 };
  return {
    background: [
      drawSky('#04142B', [0.4, '#0B4060'], [0.68, '#3FA3B5']),
      drawStars({ seed: 12, count: 90, bounds: [0, 0, 500, 420] }),
      fillCircle(moon.x, moon.y, 196, halo),
      drawGlowingMoon({
        ...moon,
        highlightColor: '#FFFFFF',
        limbColor: '#D1E8F5',
        mariaColor: '#6A94B8',
        glowColor: '#9FE0F5',
      }),
      drawRidge({
        seed: 5,
        y: 480,
        height: 110,
        fill: createGradient(['#C2EBF5', [0.3, '#2F7FA3']]),
      }),
      drawHills({
        seed: 2,
        y: 506,
        height: 30,
        fill: createGradient(['#D1EEFA', [0.4, '#6FA3CF'], '#1F3F78']),
      }),
      fillEllipse(236, 552, 210, 26, '#2A549466'),
      fillPath(doorLight, createGradient(['#FFD98ACC', '#FFD98A00'])),
    ],
    subject: drawIgloo(),
    foreground: [
      drawPerson({
        x: 334,
        y: 556,
        height: 66,
        pose: 'pointing',
        color: '#5A2420',
        isMirrored: true,
      }),
      drawSnowCrystals([
        [56, 330, 20],
        [452, 300, 15],
        [440, 400, 10],
      ]),
      drawSparkles([
        [50, 540, 8],
        [170, 580, 7],
        [460, 530, 9],
      ]),
    ],
    silhouette: [
      fillCircle(moon.x, moon.y, moon.radius, '#000000'),
      strokePath(DOME + DOME_JOINTS + PORCH + PORCH_JOINTS, '#000000', 13),
      fillPath(DOORWAY, '#000000'),
    ],
  };
}
