import {
  createGradient,
  fillEllipse,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceLine,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceLeaf } from '@/art/layers/leavesAndGrass';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawHills, drawPines } from '@/art/layers/terrain';
import { drawDots } from '@/art/layers/weather';

import type { CardArt } from '../cardArt';

function drawOwlFace(): Layer {
  const facialDisc =
    'M0-76C-20-104-62-94-62-54C-62-22-26-8 0-18C26-8 62-22 62-54C62-94 20-104 0-76Z';
  const brows = 'M-50-88Q-14-84 0-54Q14-84 50-88';
  const beak = 'M0-54Q13-44 0-22Q-13-44 0-54Z';
  const traceEyes = (radius: number, offset = 0): string =>
    traceCircle(-28 + offset, -56 - offset, radius) +
    traceCircle(28 + offset, -56 - offset, radius);
  return [
    fillPath(facialDisc, createGradient(['#EBD9C3', '#A48E94']), {
      stroke: '#2A2244',
      strokeWidth: 3,
    }),
    fillPath(traceEyes(17), createGradient(['#F97316', '#FDE047']), {
      stroke: '#2A2244',
      strokeWidth: 2.5,
    }),
    fillPath(traceEyes(10, 1) + beak, '#14102B'),
    fillPath(traceEyes(3.4, 5), '#FFFFFF'),
    strokePath(brows, '#F8F1E7', 5),
  ];
}

function drawOwl(): Layer {
  const tail = 'M-28 100L-22 170Q0 182 22 170L28 100Z';
  const body =
    'M-34-104Q0-114 34-104Q46-126 68-140Q70-112 60-92Q80-60 66-22C92 30 66 112 0 124C-66 112-92 30-66-22Q-80-60-60-92Q-70-112-68-140Q-46-126-34-104Z';
  const wings =
    'M-66-18C-96 30-80 100-44 134C-40 80-36 20-66-18ZM66-18C96 30 80 100 44 134C40 80 36 20 66-18Z';
  const breastStreaks = traceRepeated(20, (index) =>
    traceLeaf(
      [-30 + (index % 4) * 18 + (Math.floor(index / 4) % 2) * 7, 6 + Math.floor(index / 4) * 19],
      16,
      90,
      5,
    ),
  );
  const wingBars = traceRepeated(
    4,
    (index) =>
      `M${-76 + index * 2} ${24 + index * 20}q12 10 24 6M${76 - index * 2} ${24 + index * 20}q-12 10-24 6`,
  );
  const rimLight =
    'M-30-105Q0-114 34-104Q46-126 68-140Q70-112 60-92Q80-60 66-20C90 20 84 70 66 106';
  const talons = 'M-30 118v16M-21 119v18M-12 120v15M30 116v16M21 117v18M12 118v15';
  return transformLayer({ x: 240, y: 340, scale: 1.08 }, [
    fillPath(tail, '#33294F'),
    fillPath(body, createGradient(['#8E7488', '#3D3158'], [1, 0], [0, 0.8])),
    fillEllipse(0, 52, 48, 64, createGradient(['#CDB8AE', '#75648A'])),
    fillPath(wings + breastStreaks, '#3A2E57'),
    strokePath(wingBars, '#9C88AE', 3),
    strokePath(rimLight, '#B9E6FF', 2.4),
    drawOwlFace(),
    strokePath(talons, '#E8B565', 7),
  ]);
}

function drawBranch(): Layer {
  const limb =
    'M-10 500Q120 466 250 470Q360 470 450 420Q400 474 330 486Q380 492 414 520Q350 498 280 494Q120 496-10 540Z';
  const needleCenters: Point[] = [
    [446, 424],
    [408, 516],
    [70, 492],
    [392, 456],
  ];
  const needles = needleCenters.map((center) =>
    traceRepeated(11, (index) => traceLine(center, getPolarPoint(center, 40, -150 + index * 19))),
  );
  return [
    strokePath(needles.join(''), '#0D2F3F', 2.6),
    fillPath(limb, createGradient(['#3A3660', '#0D1230'])),
  ];
}

export default function drawStarryNight(): CardArt {
  const sky = drawSky('#070B2E', '#182470', '#1F68A0', '#5FD0C5');
  const milkyWay = transformLayer({ x: 290, y: 230, rotationDeg: -52 }, [
    drawGlow({ x: 0, y: 0, radius: 460, radiusY: 150, color: '#A78BFA', opacity: 0.8 }),
    drawGlow({ x: 60, y: 0, radius: 340, radiusY: 56, color: '#FCE7F3', opacity: 0.7 }),
    drawDots({ seed: 2, count: 130, bounds: [-340, -56, 660, 112], maxRadius: 1.4 }),
  ]);
  const brightStars = drawSparkles(
    [
      [80, 140, 20],
      [430, 270, 16],
      [226, 108, 12],
      [56, 340, 11],
      [390, 120, 10],
      [120, 250, 7],
    ],
    '#FFF8DC',
  );
  return {
    background: [
      sky,
      milkyWay,
      drawStars({ seed: 12, count: 130 }),
      brightStars,
      drawHills({ seed: 3, y: 600, height: 60, fill: '#17507A' }),
      drawPines({ seed: 4, fromX: -20, toX: 520, y: 710, height: 190, count: 12, fill: '#0B2244' }),
    ],
    subject: [drawBranch(), drawOwl()],
  };
}
