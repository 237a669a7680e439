import {
  createGradient,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceRepeated,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceCloud } from '@/art/layers/clouds';
import { drawConstellationFigure, drawConstellationStars } from '@/art/layers/constellations';
import { drawDots } from '@/art/layers/particles';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const STARS = {
  regulus: [356, 366, 8],
  eta: [358, 312, 3.5],
  algieba: [324, 276, 5.5],
  adhafera: [332, 234, 3.5],
  rasalas: [392, 200, 3.5],
  epsilon: [412, 226, 4],
  zosma: [178, 276, 5],
  chertan: [178, 336, 4],
  denebola: [82, 346, 6],
} satisfies Record<string, Circle>;

const LION =
  'M136 282Q190 256 268 272L256 250 276 242 268 212 292 210 294 178 318 184 332 154 350 168 378 150 386 168 414 164 412 184' +
  'Q434 196 440 218L470 242Q474 258 462 268L446 272 456 280Q448 298 424 292L426 322 410 318 406 356 392 348 384 384 410 440 432 448Q440 464 422 466H392' +
  'L346 400 334 452 352 460Q356 474 340 474H306L300 384Q250 384 206 364L198 400 214 446 232 452Q238 466 222 466H192L162 404 132 420 126 456 142 462Q146 474 130 474H102' +
  'L100 406Q122 380 118 312Q104 320 94 348Q78 382 50 360Q36 346 38 322Q20 304 38 274Q62 298 50 322Q50 352 68 354Q80 350 86 328Q100 292 136 282Z';
const MANE_AND_FACE_LINES =
  'M408 188Q372 200 372 244Q380 284 422 292M384 204q-14-20-22 0q0 14 12 16M420 228l12 4M460 238l-4 12 12 4M446 272l-20-4M340 196Q306 230 308 262M292 250Q284 300 316 340L322 322 346 356M350 256Q350 290 384 322M206 364Q214 320 190 300';

function drawBlossomBranch(): Layer {
  const blossomCenters: Point[] = [
    [34, 120],
    [82, 138],
    [112, 100],
    [156, 128],
    [200, 96],
    [62, 178],
  ];
  const petals = blossomCenters
    .map((center) =>
      traceRepeated(5, (index) =>
        traceCircle(...getPolarPoint(center, 9, index * 72 + center[0]), 7),
      ),
    )
    .join('');
  return [
    strokePath('M-10 140Q90 130 200 96M40 134L62 178M110 120L156 128', '#1A0E2A', 6),
    fillPath(petals, '#FBB6D8'),
    fillPath(blossomCenters.map((center) => traceCircle(...center, 3.5)).join(''), '#C2306E'),
  ];
}

function drawOrchard(): Layer {
  const trees: Circle[] = [
    [54, 518, 26],
    [160, 540, 17],
    [262, 546, 14],
    [354, 538, 18],
    [452, 522, 25],
  ];
  const trunks = trees
    .map(([x, y, radius]) => `M${x} ${y}v${radius * 2.5}m0 ${-radius}l${radius * 0.5} ${-radius}`)
    .join('');
  const crowns = trees
    .map(([x, y, radius]) => traceCloud(x, y + radius * 0.7, radius * 4))
    .join('');
  return [
    drawHills({ seed: 7, y: 570, height: 60, peakCount: 2, fill: '#5A2462' }),
    drawHills({
      seed: 2,
      y: 584,
      height: 16,
      peakCount: 2,
      fill: createGradient(['#3A7A68', '#14243A']),
    }),
    strokePath(trunks, '#24103A', 5),
    fillPath(crowns, createGradient(['#FFD3E8', '#E070AE'])),
    drawDots({ seed: 5, count: 50, bounds: [0, 490, 500, 100], maxRadius: 2.4, color: '#FFEAF4' }),
  ];
}

export default function drawLeo(): CardArt {
  const pattern = drawConstellationStars(STARS, [
    [
      'epsilon',
      'rasalas',
      'adhafera',
      'algieba',
      'eta',
      'regulus',
      'chertan',
      'denebola',
      'zosma',
      'algieba',
    ],
    ['zosma', 'chertan'],
  ]);
  return {
    background: [
      drawSky('#24104A', '#4E1A66', '#C2508A'),
      drawGlow({ x: 340, y: 270, radius: 230, color: '#F59E0B', opacity: 0.4 }),
      drawStars({ seed: 62, count: 120 }),
    ],
    subject: [drawConstellationFigure(LION, MANE_AND_FACE_LINES, '#FFC247'), pattern],
    foreground: [drawOrchard(), drawBlossomBranch()],
    silhouette: fillPath(LION, '#FFFFFF'),
  };
}
