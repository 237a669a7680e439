import {
  createGradient,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircles,
  traceLine,
  traceRepeated,
  traceScattered,
  type Circle,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawGlowingMoon } from '@/art/layers/moon';
import {
  drawGrassBlades,
  drawScatteredLeaves,
  traceBlossoms,
  traceLeaf,
} from '@/art/layers/plants';
import { drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const WREATH_CENTER: Point = [250, 310];
const WREATH_RADIUS = 168;

function getWreathBlossoms(anglesDeg: number[], radius: number, radialOffset = 0): Circle[] {
  return anglesDeg.map((angleDeg) => {
    const [x, y] = getPolarPoint(WREATH_CENTER, WREATH_RADIUS + radialOffset, angleDeg);
    return [Math.round(x), Math.round(y), radius];
  });
}

function traceWreathLeaves(tiltDeg: number, length: number): string {
  return traceRepeated(22, (index) => {
    const angleDeg = (index * 360) / 22;
    return traceLeaf(
      getPolarPoint(WREATH_CENTER, WREATH_RADIUS, angleDeg),
      length + (index % 3) * 8,
      angleDeg + tiltDeg,
    );
  });
}

function drawFlowers(
  blossoms: Circle[],
  petalCount: number,
  [outerColor, innerColor, centerColor]: Color[],
): Layer {
  return [
    fillPath(traceBlossoms(blossoms, petalCount), outerColor, {
      stroke: innerColor,
      strokeWidth: 1.2,
    }),
    fillPath(traceBlossoms(blossoms, petalCount, 0.58), innerColor),
    fillPath(traceCircles(blossoms.map(([x, y, radius]) => [x, y, radius * 0.22])), centerColor),
  ];
}

function drawWreath(): Layer {
  return [
    fillPath(traceWreathLeaves(42, 64), createGradient(['#1F8A66', '#146049'])),
    fillPath(traceWreathLeaves(122, 44), '#A4DE83'),
    fillPath(traceWreathLeaves(80, 56), '#48B273'),
    drawFlowers(getWreathBlossoms([8, 172, 232, 308], 29), 5, ['#FFD84D', '#F5A623', '#8A4A12']),
    drawFlowers(getWreathBlossoms([32, 148, 270], 39), 12, ['#FFFFFF', '#D5E4F0', '#FFC233']),
    drawFlowers(getWreathBlossoms([192, 214, 250, 290, 326, 348], 16, 6), 5, [
      '#7DB8FF',
      '#D2E7FF',
      '#FFE066',
    ]),
    drawFlowers(getWreathBlossoms([58, 122], 46, 4), 7, ['#F9A8D4', '#E0569F', '#FFF0B3']),
    drawFlowers(getWreathBlossoms([90], 62, 8), 6, ['#FF6B57', '#D12F3F', '#33122B']),
  ];
}

function drawOrchard(): Layer {
  const bough = traceTaperedCurve(
    [
      [-20, 120],
      [140, 40],
      [320, 110],
      [520, 30],
    ],
    30,
    12,
  );
  const blossoms = traceScattered(
    { seed: 6, count: 18, bounds: [0, 20, 500, 80] },
    (x, y, getRandom) => traceBlossoms([[x, y, getRandom(8, 15)]]),
  );
  return [
    drawHills({
      seed: 3,
      y: 540,
      height: 70,
      peakCount: 2,
      fill: createGradient(['#2C8F6E', '#0B4A44']),
    }),
    drawScatteredLeaves({ seed: 4, count: 44, bounds: [0, 0, 500, 90] }, 46, '#12594A'),
    fillPath(bough, '#3D2E2B'),
    strokePath(traceLine([226, 146], [250, 68], [274, 146]), '#F58CB8', 7),
    fillPath(blossoms, '#F9D5E5'),
  ];
}

export default function drawFlowerMoon(): CardArt {
  const ribbons =
    traceTaperedCurve(
      [
        [240, 510],
        [200, 600],
        [150, 520],
        [90, 596],
      ],
      22,
      6,
    ) +
    traceTaperedCurve(
      [
        [260, 510],
        [300, 610],
        [360, 520],
        [420, 580],
      ],
      22,
      6,
    );
  return {
    background: [
      drawSky('#04201F', '#0B4A44', '#15705A'),
      drawStars({ seed: 41, count: 20 }),
      drawGlowingMoon({
        x: WREATH_CENTER[0],
        y: WREATH_CENTER[1] - 6,
        radius: 104,
        glowColor: '#F4F9B8',
        limbColor: '#F1E7B5',
        mariaColor: '#9BA078',
      }),
      drawOrchard(),
      drawGrassBlades({ seed: 2, count: 28, bounds: [0, 700, 500, 4], height: 200 }, '#06332E'),
      fillPath(ribbons, createGradient(['#C23B7A', '#FFA8CB'])),
    ],
    subject: drawWreath(),
    foreground: drawSparkles(
      [
        [52, 120, 9],
        [452, 132, 7],
        [456, 500, 10],
        [40, 486, 6],
      ],
      '#FFF3A8',
    ),
  };
}
