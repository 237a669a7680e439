import {
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceCircles,
  tracePolygon,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawSun } from '@/art/layers/sky';

import type { Diagram } from '../diagram';
import { drawArrow, MOTION_COLOR } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';

const SUN_COUNT = 26;

/** The analemma, from a two-term approximation of the equation of time. Its width is exaggerated. */
function getAnalemmaPoint(index: number): Point {
  const angleRad = (2 * Math.PI * index) / SUN_COUNT;
  const offsetMinutes = 9.87 * Math.sin(2 * angleRad) - 7.53 * Math.cos(angleRad);
  return [256 + offsetMinutes * 3, 124 - 96 * Math.sin(angleRad)];
}

function drawSundial(): Layer {
  return transformLayer({ x: 92, y: 250 }, [
    fillPath(
      'M-20 10h40l-6 44 20 18h-68l20-18Z',
      createGradient(['#E9DCC5', '#8F8578'], [0, 0], [1, 0]),
    ),
    fillEllipse(0, 7, 66, 24, '#A8742E'),
    fillEllipse(0, 0, 66, 24, createGradient(['#FFE9A8', '#E9B552'])),
    strokePath('M-58 0h12M58 0h-12M-48 12l10-3M48 12l-10-3M-26 19l6-5M26 19l-6-5', '#7A4A1A', 2.4),
    fillPath('M-4-8H4L0 22Z', '#4A2F1AB3'),
    fillPath('M-3-10L14-48L5 4Z', '#6B3F1A'),
  ]);
}

function drawClockTower(): Layer {
  return transformLayer({ x: 432, y: 150 }, [
    fillRect(-40, -44, 80, 220, createGradient(['#F2B58A', '#B5624A'], [0, 0], [1, 0])),
    fillPath('M-48-42L0-110L48-42ZM-10 100V70a10 10 0 0 1 20 0v30Z', '#3A3F7A'),
    fillPath(traceCircle(0, 0, 31), '#FFFDF5', { stroke: '#3A3F7A', strokeWidth: 4 }),
    strokePath(
      traceRadialTicks({ center: [0, 0], radius: 22, length: 4, count: 12 }),
      '#3A3F7A',
      2,
    ),
    strokePath('M2-15L0 0L21-2', '#1B1F4A', 3.6),
  ]);
}

export default function drawSolarTimeDiagram(): Diagram {
  const sunPositions = Array.from({ length: SUN_COUNT }, (_, index) => getAnalemmaPoint(index));
  return {
    layers: [
      drawBackdrop('#1B3F9E', [0.55, '#4F86D6'], [0.85, '#FFB98A']),
      strokePath(tracePolygon(...sunPositions), '#FFF1B866', 2),
      fillPath(traceCircles(sunPositions.map(([x, y]) => [x, y, 5])), '#FFFBEB', {
        stroke: '#FFD23F8C',
        strokeWidth: 5,
      }),
      drawSun({ x: 290, y: 284, radius: 17, glowColor: '#FF9A5C' }),
      drawArrow(MOTION_COLOR, 5, [266, 268], [232, 268]),
      drawArrow(MOTION_COLOR, 5, [314, 268], [348, 268]),
      drawGround(['#6FB85F', '#1F6048'], [0, 282], [250, 290], [500, 282]),
      drawClockTower(),
      drawBillows({ seed: 2, from: [380, 328], to: [500, 324], radius: 20 }, '#3F9A5C', '#17543F'),
      drawSundial(),
    ],
    markers: [
      [54, 196],
      [432, 278],
      [200, 62],
      [290, 314],
    ],
  };
}
