import {
  createGradient,
  fillPath,
  getPolarPoint,
  roundCoordinate,
  strokePath,
  traceCircle,
  traceLine,
  traceScattered,
  type Circle,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { traceSpiral } from '@/art/layers/spirals';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const HALOED_STARS: Circle[] = [
  [400, 136, 44],
  [216, 104, 26],
  [62, 150, 24],
  [444, 330, 24],
  [226, 386, 30],
];

/** Dashed concentric spirals that imitate brush strokes. */
function drawSkySwirl(center: Point, radius: number): Layer {
  return ['#3F73DBAA', '#8FD0F5B0', '#2A4FB8', '#E3F3E0A0'].map((color, armIndex) => {
    const spiral = traceSpiral({ center, radius, startDeg: armIndex * 90, turnCount: 1.9 });
    return strokePath(spiral, color, 5, { dashPattern: [20 + armIndex * 5, 11] });
  });
}

function drawSkyStrokes(seed: number, color: Color): Layer {
  const strokes = traceScattered({ seed, count: 90, bounds: [-20, 0, 520, 480] }, (x, y) =>
    traceLine([x, y], getPolarPoint([x, y], 28, 26 * Math.sin(x / 70 + y / 160))),
  );
  return strokePath(strokes, color, 5);
}

function drawHaloedStars(): Layer {
  const halos = HALOED_STARS.map(
    ([x, y, radius]) => traceCircle(x, y, radius * 0.86) + traceCircle(x, y, radius * 1.2),
  ).join('');
  return [
    HALOED_STARS.map(([x, y, radius]) =>
      drawGlow({ x, y, radius: radius * 2.4, color: '#FFE680', opacity: 1 }),
    ),
    strokePath(halos, '#FFE680C0', 3.6, { dashPattern: [13, 9] }),
    drawSparkles(HALOED_STARS, '#FFFDEB'),
  ];
}

function drawCypress(): Layer {
  const outline =
    'M44 620C20 540 62 500 52 440C48 400 78 380 74 330C72 290 100 260 98 196C122 250 108 290 126 330C140 366 124 390 140 420Q150 400 150 376C172 430 158 470 174 510Q190 570 170 620Z';
  const foliageStrokes = traceScattered(
    { seed: 3, count: 22, bounds: [84, 370, 40, 220] },
    (x, y) => `M${roundCoordinate(104 + (x - 104) * (y / 110 - 2.4))} ${y}q-8-14 0-26t0-24`,
  );
  return [
    fillPath(outline, createGradient(['#06161F', '#0F3A3D'], [0, 0], [1, 0])),
    strokePath(foliageStrokes, '#2F7F6B88', 3),
  ];
}

export default function drawStarryNight(): CardArt {
  const church = 'M312 590V506l15-84 15 84v84Z';
  return {
    background: [
      drawSky('#0A1250', '#17359A', '#3F86C9', '#3F86C9'),
      drawSkyStrokes(2, '#4F86E855'),
      drawSkyStrokes(5, '#0A125044'),
      drawSkySwirl([250, 244], 108),
      drawSkySwirl([366, 322], 52),
      drawStars({ seed: 12, count: 90 }),
      drawHills({ seed: 3, y: 520, height: 80, peakCount: 2, fill: '#22459A' }),
      drawHills({ seed: 6, y: 550, height: 50, fill: '#172F75' }),
      fillPath(church, '#0C1745'),
      drawBuildingRow({
        seed: 4,
        y: 590,
        height: 56,
        count: 11,
        fill: '#0C1745',
        windowColor: '#FFD95A',
      }),
    ],
    subject: [drawHaloedStars(), drawCypress()],
    foreground: drawHills({ seed: 2, y: 590, height: 12, fill: '#081230' }),
    silhouette: [
      drawCypress(),
      strokePath(
        traceSpiral({ center: [270, 270], radius: 108, startDeg: 0, turnCount: 2.5 }),
        '#000000',
        16,
      ),
      drawSparkles(HALOED_STARS.map(([x, y, radius]) => [x, y, radius * 1.4])),
    ],
  };
}
