import {
  createGradient,
  createRadialGradient,
  createRandomGenerator,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceLine,
  traceRepeated,
  traceSparkle,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceFrostNeedles } from '@/art/layers/iceCrystals';
import { drawSky, drawSparkles, drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines, tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const TWIGS: [from: Point, to: Point][] = [
  [
    [-10, 150],
    [170, 216],
  ],
  [
    [170, 216],
    [320, 230],
  ],
  [
    [320, 230],
    [456, 196],
  ],
  [
    [90, 187],
    [190, 104],
  ],
  [
    [230, 222],
    [336, 118],
  ],
  [
    [320, 230],
    [424, 316],
  ],
  [
    [60, 176],
    [96, 320],
  ],
  [
    [170, 216],
    [232, 320],
  ],
];

const BERRIES: Circle[] = [
  [196, 376, 33],
  [276, 366, 35],
  [238, 426, 37],
];

function drawFrostedBranch(): Layer {
  const wood = TWIGS.map((twig) => traceLine(...twig)).join('');
  const traceNeedles = (seed: number, length: number): string =>
    TWIGS.map(([from, to], index) =>
      traceFrostNeedles({ seed: seed + index, from, to, count: 40, length }),
    ).join('');
  return [
    strokePath(traceNeedles(1, 32), '#BBD2FF', 3),
    strokePath(wood, '#FFFFFF', 15),
    strokePath(traceNeedles(20, 24), '#FFFFFF', 2.6),
    strokePath(wood, '#43304F', 7),
  ];
}

function drawBerry([x, y, radius]: Circle): Layer {
  const getRandom = createRandomGenerator(x);
  const frostCrown = traceRepeated(17, (index) => {
    const angleDeg = 170 + index * 11;
    return traceLine(
      getPolarPoint([x, y], radius - getRandom(1, 7), angleDeg),
      getPolarPoint([x, y], radius + getRandom(4, 13), angleDeg),
    );
  });
  return [
    fillCircle(
      x,
      y,
      radius,
      createRadialGradient(['#FF9A85', '#EB2748', '#8F0F3A'], [0.7, 0.6], 0.75),
    ),
    fillPath(traceSparkle(x + 3, y + radius * 0.6, 9), '#4A0F2A'),
    strokePath(frostCrown, '#FFFFFF', 3),
  ];
}

export default function drawHoarfrost(): CardArt {
  const berryStalks = 'M232 318Q204 326 198 350M232 318Q266 318 274 340M232 318L238 396';
  const landscape = [
    drawSky('#1B3594', [0.35, '#4F78DB'], [0.6, '#C3BDF2'], [0.76, '#FFE3C2']),
    drawSun({ x: 396, y: 490, radius: 34, glowColor: '#FFE9C2' }),
    drawHills({ seed: 2, y: 540, height: 44, peakCount: 2, fill: '#C0BDEE' }),
    drawPines({ seed: 5, fromX: -10, toX: 170, y: 560, height: 100, count: 6, fill: '#9A9FE0' }),
    drawHills({
      seed: 5,
      y: 564,
      height: 30,
      peakCount: 2,
      fill: createGradient(['#F5F3FF', '#8F9FE0']),
    }),
    fillPath(tracePine(466, 610, 170), '#7F88D1'),
  ];
  return {
    background: landscape,
    subject: [drawFrostedBranch(), strokePath(berryStalks, '#43304F', 4), BERRIES.map(drawBerry)],
    foreground: drawSparkles([
      [400, 130, 20],
      [340, 400, 13],
      [110, 400, 11],
      [456, 370, 9],
      [250, 110, 10],
      [314, 340, 15],
    ]),
  };
}
