import {
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  getPolarPoint,
  interpolatePoint,
  strokePath,
  traceCircle,
  traceLine,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawDots } from '@/art/layers/particles';
import { drawPerson } from '@/art/layers/person';
import { traceBlossoms, traceLeaf } from '@/art/layers/plants';
import { drawSky, traceRays } from '@/art/layers/sky';
import { drawSunPath } from '@/art/layers/sunPath';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const WREATH_CENTERS: Point[] = [
  [154, 330],
  [346, 330],
];
const WREATH_RADIUS = 46;

function drawMidsummerPole(): Layer {
  const beams: [Point, Point][] = [
    [
      [250, 556],
      [250, 180],
    ],
    [
      [140, 246],
      [360, 246],
    ],
  ];
  const garlandPoints = [
    ...beams.flatMap(([from, to], beamIndex) => {
      const count = beamIndex === 0 ? 24 : 14;
      return Array.from({ length: count }, (_, index) =>
        interpolatePoint(from, to, (index + 0.5) / count),
      );
    }),
    ...WREATH_CENTERS.flatMap((center) =>
      Array.from({ length: 16 }, (_, index) => getPolarPoint(center, WREATH_RADIUS, index * 22.5)),
    ),
  ];
  const frame =
    beams.map((beam) => traceLine(...beam)).join('') +
    WREATH_CENTERS.map(([x, y]) => `${traceCircle(x, y, WREATH_RADIUS)}M${x} 246v38`).join('');
  const traceLeaves = (startDeg: number): string =>
    garlandPoints.map((point, index) => traceLeaf(point, 22, startDeg + index * 137)).join('');
  const listFlowers = (offset: number): Circle[] =>
    garlandPoints
      .filter((_, index) => index % 6 === offset)
      .map(([x, y]) => [Math.round(x), Math.round(y), 12]);
  return [
    strokePath(frame, '#14603F', 13),
    fillPath(traceLeaves(0), '#1F8A4A'),
    fillPath(traceLeaves(170), createGradient(['#A8E05E', '#4FB04F'])),
    fillPath(traceBlossoms(listFlowers(0)), '#FFFFFF'),
    fillPath(traceBlossoms(listFlowers(3)), '#FF5A7F'),
    fillPath(
      [...listFlowers(0), ...listFlowers(3)].map(([x, y]) => traceCircle(x, y, 3.6)).join(''),
      '#FFC21F',
    ),
  ];
}

export default function drawLongestDay(): CardArt {
  const leftRibbon = 'M244 380C220 460 170 420 138 478';
  const rightRibbon = 'M256 380C280 460 330 420 362 478';
  const dancer = { y: 566, height: 90, pose: 'cheering', color: '#4A2A24' } as const;
  return {
    background: [
      drawSky('#0F78D1', [0.42, '#62C4F5'], [0.7, '#E9FAE0']),
      fillPath(traceRays([250, 108], 620, 14), '#FFFFFF1A'),
      drawSunPath({ horizonY: 490, height: 382, width: 470 }),
      drawHills({ seed: 4, y: 490, height: 40, fill: '#8FC9B8' }),
      fillRect(0, 488, 500, 40, createGradient(['#BDEBF5', '#4FB0DB'])),
      drawHills({
        seed: 7,
        y: 530,
        height: 20,
        fill: createGradient(['#A8DB5E', [0.4, '#3F9A4A'], '#14503A']),
      }),
      fillEllipse(250, 558, 44, 7, '#14503A66'),
      drawDots({ seed: 3, count: 60, bounds: [0, 540, 500, 80], color: '#FFFBE0', maxRadius: 3.2 }),
    ],
    subject: [
      strokePath(leftRibbon, '#FFC21F', 6),
      strokePath(rightRibbon, '#FF5A7F', 6),
      drawMidsummerPole(),
      drawPerson({ ...dancer, x: 116, coatColor: '#F0453D', skinColor: '#F5C29E' }),
      drawPerson({
        ...dancer,
        x: 384,
        coatColor: '#FFFFFF',
        skinColor: '#B9744A',
        isMirrored: true,
      }),
    ],
  };
}
