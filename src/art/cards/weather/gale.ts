import {
  createGradient,
  createRandomGenerator,
  fillPath,
  getPolarPoint,
  strokePath,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawGrassBlades, drawScatteredLeaves, traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

/** Foliage that fans out downwind from `origin` and breaks up into single leaves. */
function drawCrown(seed: number, origin: Point, length: number, colors: Color[]): Layer {
  const getRandom = createRandomGenerator(seed);
  const leaves = traceRepeated(60, (index) => {
    const fraction = index / 60;
    const spreadDeg = getRandom(-1, 1) * (62 - 50 * fraction);
    const base = getPolarPoint(origin, length * fraction, spreadDeg - 8);
    return traceLeaf(
      base,
      62 - 34 * fraction,
      spreadDeg * 0.5 + getRandom(-26, 10),
      24 - 12 * fraction,
    );
  });
  return fillPath(leaves, createGradient(colors), { stroke: '#6F242255', strokeWidth: 1 });
}

function drawBentTree(): Layer {
  const trunk =
    'M70 560Q112 500 116 430C122 330 160 256 250 206L256 216Q196 262 174 322Q230 280 330 276L330 286Q220 304 166 376Q230 350 310 362V370Q210 374 160 430Q152 500 186 566Z';
  const barkHighlight = 'M104 520Q122 480 122 430C128 350 152 290 200 246';
  return [
    drawCrown(2, [176, 286], 230, ['#C2451F', '#6F2422']),
    fillPath(trunk, createGradient(['#5F4038', '#231A24'], [0, 0], [0.6, 0])),
    strokePath(barkHighlight, '#D9B88A88', 3),
    drawCrown(5, [186, 226], 240, ['#FFD04D', '#E8701C']),
    drawCrown(7, [240, 366], 180, ['#F5962E', '#A8341F']),
    drawCrown(9, [262, 284], 190, ['#FBB13C', '#D1521C']),
  ];
}

function drawInvertedUmbrella(): Layer {
  const canopy = 'M0 0Q-30-10-42-48Q-26-38-16-52Q0-40 16-52Q26-38 42-48Q30-10 0 0Z';
  const shaftAndRibs = 'M0-20V52q0 10-9 10t-9-9M0 18L-32-26M0 18L32-26M0 0L-16-52M0 0L16-52';
  return transformLayer({ x: 396, y: 458, rotationDeg: 68 }, [
    fillPath(canopy, createGradient(['#4FC3F7', '#1D5FC2'])),
    strokePath(shaftAndRibs, '#171C33', 2.6),
  ]);
}

export default function drawGale(): CardArt {
  const gusts =
    'M-10 150Q120 110 260 124T440 100C456 70 410 56 408 86M-10 250Q60 220 140 226M-10 340Q40 320 104 326M190 470Q250 490 300 462C330 440 300 414 284 436M200 506Q340 520 510 500';
  const scudClouds = traceScattered(
    { seed: 6, count: 14, bounds: [-200, 40, 560, 400] },
    (x, y, getRandom) => traceLeaf([x, y], getRandom(260, 420), -7, getRandom(20, 50)),
  );
  const hill = 'M0 536Q160 530 500 590V700H0Z';
  return {
    background: [
      drawSky('#1B2A40', '#3F6373', '#B9C4A8', '#E8DDB0'),
      drawGlow({ x: 20, y: 430, radius: 280, color: '#FFF0BD' }),
      fillPath(scudClouds, '#16243A33'),
      drawHills({ seed: 3, y: 550, height: 60, peakCount: 2, fill: '#5F827F' }),
      strokePath(gusts, '#FFFFFF88', 3.2),
    ],
    subject: [drawBentTree(), drawInvertedUmbrella()],
    foreground: [
      fillPath(hill, createGradient(['#566B35', '#17281F'])),
      drawGrassBlades(
        { seed: 3, count: 60, bounds: [-40, 566, 520, 50], height: 46, slant: 1.2 },
        '#9AA64F',
      ),
      drawScatteredLeaves({ seed: 8, count: 34, bounds: [200, 90, 300, 440] }, 22, '#FBB13C'),
      drawScatteredLeaves({ seed: 3, count: 18, bounds: [0, 100, 500, 420] }, 24, '#DB5224'),
    ],
  };
}
