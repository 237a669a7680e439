import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  tracePolygon,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawGlowingMoon, traceMoonPhase } from '@/art/layers/moon';
import { drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const DAY_COUNT = 31;
const COLUMN_COUNT = 7;
const PHASE_DEG_PER_DAY = 12;
const CELL_SIZE = 42;
const PAGE = traceRect(-162, 0, 324, 278, 12);
const BINDING_RINGS = traceRepeated(8, (index) => `M${index * 38 - 133} 18q-10-20 2-34`);
const PAGE_TRANSFORM = { x: 232, y: 282, rotationDeg: -4 };

/** Returns the center of the calendar cell of `dayIndex`, relative to the top center of the page. */
function getCellCenter(dayIndex: number): Point {
  const cellIndex = dayIndex + 1;
  return [
    ((cellIndex % COLUMN_COUNT) - 3) * CELL_SIZE,
    76 + Math.floor(cellIndex / COLUMN_COUNT) * CELL_SIZE,
  ];
}

function drawDailyPhase(dayIndex: number): Layer {
  const [x, y] = getCellCenter(dayIndex);
  const phaseDeg = (180 + dayIndex * PHASE_DEG_PER_DAY) % 360;
  return transformLayer({ x, y }, fillPath(traceMoonPhase(14, phaseDeg), '#FFF6CF'));
}

function traceDayDiscs(): string {
  return traceRepeated(DAY_COUNT, (index) => traceCircle(...getCellCenter(index), 15.5));
}

function drawCalendar(): Layer {
  const fullMoonCells = [0, DAY_COUNT - 1].map(getCellCenter);
  return transformLayer(PAGE_TRANSFORM, [
    fillPath(tracePolygon([156, 4], [206, 284], [120, 280]), '#16307A'),
    fillPath(PAGE, createGradient(['#F2F8FF', '#A9C8F5'], [1, 0], [0, 1])),
    fillPath(
      traceRect(-162, 0, 324, 42, 12) + traceRect(-162, 22, 324, 22),
      createGradient(['#1E40AF', '#3B82F6'], [0, 0], [1, 0]),
    ),
    strokePath(BINDING_RINGS, '#FCD34D', 6),
    fillPath(traceDayDiscs(), '#1B3486'),
    Array.from({ length: DAY_COUNT }, (_, index) => drawDailyPhase(index)),
    strokePath(fullMoonCells.map((center) => traceCircle(...center, 22)).join(''), '#F4502F', 6),
  ]);
}

export default function drawBlueMoon(): CardArt {
  return {
    background: [
      drawSky('#06125C', '#123FC4', '#3F9BFF'),
      drawStars({ seed: 14, count: 80 }),
      drawGlowingMoon({
        x: 316,
        y: 186,
        radius: 112,
        glowColor: '#7CC4FF',
        highlightColor: '#F4FAFF',
        limbColor: '#A9D3FF',
        mariaColor: '#4A82DB',
      }),
      drawCloudStreaks(
        [
          [90, 210, 130],
          [450, 320, 100],
        ],
        '#8FC2FF80',
      ),
      drawSparkles([
        [84, 120, 13],
        [148, 156, 7],
      ]),
      drawPines({ seed: 5, fromX: -20, toX: 520, y: 550, height: 170, count: 9, fill: '#12309E' }),
      fillRect(0, 530, 500, 170, createGradient(['#5C8FE8', [0.05, '#2248A8'], '#0A1650'])),
      fillPath(tracePolygon([90, 566], [456, 550], [420, 660], [0, 680]), '#0A165080'),
    ],
    subject: drawCalendar(),
    silhouette: transformLayer(PAGE_TRANSFORM, [
      fillPath(PAGE + traceDayDiscs(), '#FFFFFF', { fillRule: 'evenodd' }),
      strokePath(BINDING_RINGS, '#FFFFFF', 8),
    ]),
  };
}
