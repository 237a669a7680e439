import {
  createGradient,
  createRadialGradient,
  fillPath,
  interpolatePoint,
  setAlpha,
  traceSparkle,
  type Circle,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { traceBillows } from '@/art/layers/billows';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const CORE: Point = [236, 300];
const WINGS =
  'M226 250C150 250 90 220 40 150C30 290 80 440 210 510C330 560 450 480 470 330C400 350 330 330 290 270Z';
const TRAPEZIUM: Circle[] = [
  [232, 318, 26],
  [262, 304, 15],
  [226, 288, 13],
  [252, 280, 10],
];

/** Nested translucent outlines, which accumulate to a soft-edged cloud. */
function drawGasCloud([x, y, radius]: Circle, colors: readonly Color[]): Layer {
  return colors.map((color, index) => {
    const fraction = index / colors.length;
    const [centerX, centerY] = interpolatePoint([x, y], CORE, fraction);
    const outline = traceRoundedOutline({
      seed: index + x,
      x: centerX,
      y: centerY,
      radius: radius * (1 - fraction * 0.86),
      vertexCount: 30,
      roughness: 0.14,
    });
    return fillPath(
      outline,
      createRadialGradient([
        [0.5, setAlpha(color, 0.75)],
        [1, setAlpha(color, 0.14)],
      ]),
    );
  });
}

function drawDustLanes(): Layer {
  const darkBay = traceBillows(3, [500, 220, 52], [380, 236, 32], [310, 246, 20], [278, 268, 8]);
  const westernLane = traceBillows(6, [-10, 120, 44], [100, 200, 24], [200, 232, 8]);
  const pillars =
    traceBillows(2, [20, 640, 80], [84, 520, 34], [128, 456, 14]) +
    traceBillows(8, [160, 660, 70], [330, 640, 64], [500, 590, 76]) +
    traceBillows(5, [410, 590, 40], [366, 500, 13]);
  return [
    drawRimLitShape({
      pathData: darkBay + westernLane,
      fill: createGradient(['#160C34', '#3A1450']),
      rimColor: '#FF9AA8',
      shadowOffset: [0, -4],
    }),
    drawRimLitShape({
      pathData: pillars,
      fill: createGradient(['#5A1C50', [0.5, '#160C30']]),
      rimColor: '#FFB890',
      shadowOffset: [0, 5],
    }),
  ];
}

export default function drawOrionNebula(): CardArt {
  const filamentCurves: Point[][] = [
    [
      [200, 300],
      [90, 300],
      [50, 190],
    ],
    [
      [210, 350],
      [110, 400],
      [60, 290],
    ],
    [
      [240, 370],
      [270, 500],
      [400, 450],
    ],
    [
      [280, 330],
      [380, 420],
      [460, 330],
    ],
    [
      [220, 360],
      [170, 450],
      [250, 520],
    ],
  ];
  return {
    background: [
      drawSky('#0A0828', '#1E0E44', '#0A0828'),
      drawGlow({ x: 290, y: 140, radius: 190, radiusY: 130, color: '#3C8CFF', opacity: 0.85 }),
      drawGlow({ x: 272, y: 180, radius: 60, color: '#FF9AD0', opacity: 1 }),
    ],
    subject: [
      drawGasCloud(
        [256, 380, 250],
        ['#4A2090', '#7A249C', '#B82C94', '#E8448C', '#FF7A8A', '#FFB0A0', '#A8ECE6', '#F0FFFA'],
      ),
      fillPath(
        filamentCurves.map((curve) => traceTaperedCurve(curve, 30)).join(''),
        createRadialGradient([
          [0.25, '#FFE0E000'],
          [0.7, '#FFC8DC66'],
          [1, '#FF9AC833'],
        ]),
      ),
    ],
    foreground: [
      drawDustLanes(),
      drawStars({ seed: 57, count: 110, bounds: [0, 0, 500, 600] }),
      drawGlow({ x: 240, y: 300, radius: 70, color: '#22B8D8', opacity: 0.7 }),
      drawSparkles([...TRAPEZIUM, [272, 180, 16], [340, 108, 12], [130, 440, 12], [364, 484, 10]]),
    ],
    silhouette: [
      fillPath(WINGS + traceSparkle(240, 380, 84), '#000000', { fillRule: 'evenodd' }),
      drawSparkles([
        [290, 170, 50],
        [390, 240, 30],
      ]),
    ],
  };
}
