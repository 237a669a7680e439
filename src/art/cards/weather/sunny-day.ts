import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircle,
  traceRepeated,
  traceScattered,
  type Layer,
  type Point,
  type ScatterOptions,
} from '@/art/drawing';
import { drawBee } from '@/art/layers/bee';
import { traceCloud } from '@/art/layers/clouds';
import { traceLeaf } from '@/art/layers/plants';
import { drawSky, drawSun, traceRays } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const FLOWER_CENTER: Point = [226, 312];
const GOLDEN_ANGLE_DEG = 137.508;
const PETAL_COUNT = 18;

function tracePetals(offsetDeg: number, length: number, width: number): string {
  return traceRepeated(PETAL_COUNT, (index) => {
    const angleDeg = offsetDeg + (index * 360) / PETAL_COUNT;
    const base = getPolarPoint(FLOWER_CENTER, 52, angleDeg);
    return traceLeaf(base, length + (index % 3) * 5, angleDeg + (index % 4) * 2, width);
  });
}

function drawFlowerHead(): Layer {
  const seeds = traceRepeated(170, (index) =>
    traceCircle(
      ...getPolarPoint(FLOWER_CENTER, 5.1 * Math.sqrt(index), index * GOLDEN_ANGLE_DEG),
      1.4 + index / 95,
    ),
  );
  return [
    fillPath(
      tracePetals(10, 114, 38),
      createRadialGradient([[0.4, '#B4500A'], '#F59E0B', '#FBB315']),
    ),
    fillPath(
      tracePetals(0, 108, 34),
      createGradient(['#FFF59D', '#FFD21F', '#F9A80E'], [0.9, 0], [0.2, 1]),
    ),
    fillPath(tracePetals(0, 70, 7), '#E07C0A77'),
    fillCircle(...FLOWER_CENTER, 74, createRadialGradient(['#2B140A', '#4A220D', '#7C3A10'])),
    fillPath(seeds, createGradient(['#FCC55A', '#8F4A16'], [0.9, 0], [0.2, 0.9])),
    strokePath(traceArc(FLOWER_CENTER, 73, 250, 380), '#FFE9A3', 3),
  ];
}

function drawStalk(): Layer {
  const stem = 'M226 380Q204 520 236 700';
  const leaves =
    'M222 552C236 480 330 462 412 520C360 530 320 600 250 576ZM216 530C190 470 110 462 44 532C96 530 140 580 196 552Z';
  const veins =
    'M222 558Q300 510 396 520M270 536l24-32M290 530l22 28M216 534Q140 496 60 526M164 516l-18-24M146 514l-14 28';
  return [
    strokePath(stem, '#2F7D32', 17),
    fillPath(leaves, createGradient(['#8BC934', '#1F6B35'], [0.6, 0], [0.5, 1])),
    strokePath(veins, '#D3F08A99', 2.4),
  ];
}

function drawField(): Layer {
  const scatter: ScatterOptions = { seed: 4, count: 50, bounds: [0, 520, 500, 130] };
  return [
    drawHills({ seed: 3, y: 505, height: 60, peakCount: 2, fill: '#8FD0B5' }),
    drawHills({ seed: 8, y: 516, height: 20, fill: createGradient(['#BCD648', '#1D5B2E']) }),
    fillPath(
      traceScattered(scatter, (x, y) => traceCircle(x, y, (y - 495) / 9)),
      '#FFD21F',
    ),
    fillPath(
      traceScattered(scatter, (x, y) => traceCircle(x, y, (y - 495) / 22)),
      '#6B3410',
    ),
  ];
}

export default function drawSunnyDay(): CardArt {
  const sky = drawSky('#1583DB', '#5FC3F2', '#E3F7F0', '#FFF7D1');
  const rays = fillPath(traceRays([396, 128], 760, 14), '#FFFFFF1A');
  const sun = drawSun({ x: 396, y: 128, radius: 44, glowColor: '#FFF6B8' });
  const clouds = fillPath(traceCloud(50, 456, 140) + traceCloud(450, 460, 120), '#FFFFFFC0');
  return {
    background: [sky, rays, sun, clouds, drawField()],
    subject: [drawStalk(), drawFlowerHead(), drawBee({ x: 432, y: 356, rotationDeg: 14 })],
  };
}
