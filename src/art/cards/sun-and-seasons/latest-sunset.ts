import {
  createGradient,
  fillPath,
  fillRect,
  formatPoint,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceLine,
  traceRect,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawPerson } from '@/art/layers/person';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const HUB: Point = [236, 272];
const WHEEL_RADIUS = 166;
const CABIN_COUNT = 12;
const CABIN_COLORS = ['#14B8B0', '#FFF0C8', '#E11D62'];
const STEEL_COLOR = '#4A1A52';

function getCabinPivot(index: number): Point {
  return getPolarPoint(HUB, WHEEL_RADIUS, 15 + (index * 360) / CABIN_COUNT);
}

function drawFerrisWheel(): Layer {
  const spokes = traceRepeated(CABIN_COUNT, (index) => traceLine(HUB, getCabinPivot(index)));
  const rims = traceCircle(...HUB, WHEEL_RADIUS) + traceCircle(...HUB, 112);
  const canopies = traceRepeated(
    CABIN_COUNT,
    (index) =>
      `M${formatPoint(getCabinPivot(index))}q16 0 21 13h-5v14h-3v-14h-26v14h-3v-14h-5q5-13 21-13Z`,
  );
  const cabins = CABIN_COLORS.map((color, colorIndex) =>
    fillPath(
      traceRepeated(
        CABIN_COUNT / CABIN_COLORS.length,
        (index) =>
          `M${formatPoint(getCabinPivot(index * CABIN_COLORS.length + colorIndex))}m-20 25h40q0 20-20 20t-20-20Z`,
      ),
      color,
      { stroke: STEEL_COLOR, strokeWidth: 2 },
    ),
  );
  return [
    strokePath(spokes + traceCircle(...HUB, 52), STEEL_COLOR, 3.5),
    strokePath(rims, STEEL_COLOR, 8),
    strokePath(rims, '#FFF2A8', 4.5, { dashPattern: [0.1, 14] }),
    strokePath('M150 506L236 272 322 506', STEEL_COLOR, 12),
    fillPath(canopies, STEEL_COLOR),
    cabins,
    fillPath(traceCircle(...HUB, 19), '#FFD45C', { stroke: STEEL_COLOR, strokeWidth: 7 }),
  ];
}

function drawPier(): Layer {
  const piles = traceRepeated(
    8,
    (index) => `M${14 + index * 56} 600V516l-56 60M${14 + index * 56} 576l-56-60`,
  );
  const railing = 'M0 490H412' + traceRepeated(24, (index) => `M${index * 18 - 2} 490v16`);
  return [
    strokePath(piles, '#34143F', 5),
    strokePath(railing, STEEL_COLOR, 2),
    drawRimLitShape({
      pathData: traceRect(0, 506, 420, 14),
      fill: '#34143F',
      rimColor: '#FFD08A',
      shadowOffset: [-2, 2],
    }),
    drawPerson({ x: 378, y: 506, height: 48, pose: 'pointing', color: '#34143F' }),
  ];
}

export default function drawLatestSunset(): CardArt {
  const sky = drawSky([0, '#8A4FC0'], [0.24, '#F56E9A'], [0.48, '#FF9E5E'], [0.68, '#FFDE7A']);
  const sea = fillRect(0, 476, 500, 224, createGradient(['#F79A78', [0.3, '#2C9AA8'], '#143F6A']));
  return {
    background: [
      sky,
      drawCloudStreaks(
        [
          [90, 130, 120],
          [420, 200, 110],
          [60, 400, 90],
        ],
        '#FFD9B080',
      ),
      drawSun({ x: 420, y: 462, radius: 54 }),
      sea,
      drawWaterHighlights({ seed: 4, x: 430, y: 484, width: 120, height: 120, color: '#FFEDB8' }),
      drawDistantBirds(
        [
          [440, 120, 15],
          [466, 152, 10],
        ],
        STEEL_COLOR,
      ),
    ],
    subject: drawFerrisWheel(),
    foreground: drawPier(),
  };
}
