import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircles,
  tracePolygon,
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawToadstool } from '@/art/layers/toadstool';
import { drawPines, tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const RING_RADII = [10, 22, 36, 43, 48, 62, 79, 86, 91, 96, 110, 126, 133, 148, 155, 160];

function traceGrowthRing(radius: number): string {
  const outline = Array.from({ length: 48 }, (_, index) => {
    const angleRad = (index * Math.PI) / 24;
    const distortion =
      1 + 0.03 * Math.sin(3 * angleRad + radius / 70) + 0.018 * Math.sin(7 * angleRad);
    return getPolarPoint(
      [232 + radius * 0.1, 384 - radius * 0.06],
      radius * distortion,
      index * 7.5,
    );
  });
  return tracePolygon(...outline);
}

function drawLogEnd(): Layer {
  const bark = fillPath(
    traceGrowthRing(184),
    createGradient(['#8A5230', '#2E1818'], [0, 0], [1, 1]),
  );
  const barkRidges = strokePath(traceGrowthRing(184), '#3F2218', 12, { dashPattern: [12, 17] });
  const crack = fillPath('M240 392L300 450L322 456L372 502L356 514L314 466L294 458Z', '#4A2618');
  return [
    barkRidges,
    bark,
    fillPath(
      traceGrowthRing(168),
      createRadialGradient(['#D98A45', '#F5C882', '#FFE9B8'], [0.45, 0.52], 0.55),
    ),
    strokePath([29, 70, 118, 140].map(traceGrowthRing).join(''), '#FFF3CF66', 9),
    strokePath(RING_RADII.map(traceGrowthRing).join(''), '#9A5226', 2.8),
    crack,
    fillPath(
      traceGrowthRing(168),
      createGradient(
        [
          [0.45, '#5A241400'],
          [1, '#5A241480'],
        ],
        [0, 0],
        [1, 1],
      ),
    ),
  ];
}

function drawLadybird(): Layer {
  return transformLayer({ x: 334, y: 312, rotationDeg: -40 }, [
    strokePath('M-26-12L26 14M-28 2H28M-26 16L26-12M-4-28l-6-10M4-28l6-10', '#1E1020', 2.4),
    fillCircle(0, -21, 11, '#1E1020'),
    fillEllipse(0, 2, 21, 24, createRadialGradient(['#FF7A5C', '#D9122E'], [0.35, 0.3], 0.7)),
    fillPath(
      traceCircles([
        [-10, -7, 4],
        [10, -7, 4],
        [-12, 8, 3.5],
        [12, 8, 3.5],
        [-6, 18, 3],
        [6, 18, 3],
      ]) + traceRect(-0.8, -22, 1.6, 48),
      '#1E1020',
    ),
  ]);
}

function drawSeedling(): Layer {
  return [
    strokePath('M240 196Q232 156 246 126', '#7FC23D', 6),
    fillPath(
      traceLeaf([244, 132], 74, -28, 34) + traceLeaf([239, 150], 62, 208, 30),
      createGradient(['#D6F56B', '#4FAE3A']),
    ),
    drawBillows({ seed: 3, from: [170, 206], to: [290, 192], radius: 14 }, '#B5E04D', '#3F8A34'),
  ];
}

export default function drawTreeRings(): CardArt {
  return {
    background: [
      drawSky('#F2E3A0', '#5FA58A', '#123A3A'),
      drawPines({
        seed: 2,
        fromX: -30,
        toX: 530,
        y: 420,
        height: 400,
        count: 7,
        fill: '#4F9A8599',
      }),
      drawGlow({ x: 70, y: 90, radius: 280, color: '#FFF6C2', opacity: 0.9 }),
      fillPath(tracePine(10, 560, 520) + tracePine(490, 560, 560), '#1A5A50'),
      drawHills({ seed: 5, y: 540, height: 40, fill: createGradient(['#3F7A3A', '#0C2420']) }),
      fillEllipse(270, 560, 190, 18, '#08181899'),
    ],
    subject: [
      drawLogEnd(),
      drawSeedling(),
      drawLadybird(),
      drawToadstool({ x: 70, y: 562 }),
      drawToadstool({ x: 120, y: 574, scale: 0.6 }),
    ],
    foreground: drawGrassBlades(
      { seed: 3, count: 60, bounds: [130, 572, 370, 24], height: 50 },
      '#2F7038',
    ),
  };
}
