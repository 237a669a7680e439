import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircle,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawDots } from '@/art/layers/particles';
import { drawSky, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const CAMEL =
  'M-92-150C-84-186-56-186-40-208Q-16-236 10-206Q26-182 50-172C76-160 88-176 92-206Q92-236 112-240L110-250L122-242Q140-242 158-230Q166-216 152-213L126-212C126-160 100-122 52-120L48-72L62-10L72 0H50L33-68L26-114Q-16-106-46-126L-70-72L-74-10L-64 0H-86L-86-74L-78-108Q-94-124-92-150Z';

function drawCamel(): Layer {
  const farLegs = strokePath('M20-124L10-68L-6-6h10M-60-130L-50-72L-30-6h10', '#6B3024', 11);
  const blanket = fillPath(
    'M-56-192Q-16-250 24-188L20-146H-52Z',
    createGradient(['#1FA5B8', '#1A4A9A']),
  );
  const tassels = fillPath(
    traceRepeated(6, (index) => traceCircle(-49 + index * 13.4, -139, 4.5)),
    '#F0353C',
  );
  return transformLayer({ x: 240, y: 532, scale: 1.15, isMirrored: true }, [
    farLegs,
    strokePath('M-90-156Q-108-130-100-96', '#6B3024', 5),
    transformLayer({ x: 2.5, y: -2 }, fillPath(CAMEL, '#FFF0C2')),
    fillPath(CAMEL, createGradient(['#8A4028', '#C9763A'], [0, 0], [1, 0])),
    blanket,
    strokePath('M-52-160l9-10 9 10 9-10 9 10 9-10 9 10 9-10 9 10', '#FFE08A', 3),
    tassels,
    strokePath('M142-236L138-213Q90-130 20-180', '#B81F3A', 2.2),
    fillCircle(126, -231, 2.8, '#24100E'),
  ]);
}

function drawDustPlume(): Layer {
  return [
    fillPath(
      'M520 420C380 400 330 250 200 240S40 200-20 150V40C100 130 220 70 340 150S460 250 520 250Z',
      createGradient(['#FFD9A01A', '#F29A4DCC'], [0, 0], [1, 0]),
    ),
    drawBillows({ seed: 3, from: [340, 230], to: [520, 170], radius: 62 }, '#FFD08A', '#E8843F'),
    drawBillows({ seed: 6, from: [330, 370], to: [520, 290], radius: 76 }, '#F7B060', '#C95F36'),
    strokePath(
      'M330 170C240 100 140 150 60 104M290 206C200 150 130 200 30 160M420 290Q340 270 290 236',
      '#FFF0CFA6',
      3,
      { dashPattern: [70, 18, 4, 18] },
    ),
    drawDots({
      seed: 4,
      count: 130,
      bounds: [0, 90, 420, 230],
      color: '#FFE9BFB3',
      maxRadius: 2.2,
    }),
  ];
}

export default function drawSaharaDust(): CardArt {
  const dunes = [
    fillPath(
      'M0 420Q80 400 140 372Q260 440 500 400V700H0Z',
      createGradient(['#FFC46B', '#D9743A']),
    ),
    fillPath('M140 372Q120 420 220 470L500 480V400Q260 440 140 372Z', '#B8503A99'),
    fillPath(
      'M0 480Q200 500 400 446Q450 470 500 476V700H0Z',
      createGradient(['#FFC060', '#C25A2E', '#5E2428']),
    ),
    fillPath('M400 446Q370 520 500 580V476Q450 470 400 446Z', '#9A3F3699'),
  ];

  return {
    background: [
      drawSky([0, '#3A7F9E'], [0.3, '#D9B48F'], [0.55, '#FFC878']),
      drawSun({ x: 96, y: 196, radius: 38 }),
      drawDustPlume(),
      dunes,
      fillEllipse(280, 534, 130, 9, '#6B242866'),
    ],
    subject: drawCamel(),
    foreground: strokePath(
      'M20 548q50-14 100 0M60 574q60-14 130 0M300 570q50-12 100 2',
      '#FFD9984D',
      3,
    ),
  };
}
