import {
  createAbsoluteGradient,
  createGradient,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceCurve,
  traceEllipse,
  tracePolygon,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawRain } from '@/art/layers/particles';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const SOCK_SEGMENT_COUNT = 5;

function drawWindsock(): Layer {
  const segments = Array.from({ length: SOCK_SEGMENT_COUNT }, (_, index) => {
    const radius = 58 - index * 7;
    const outline = `M${index * 56} ${-radius}q28-2 56 7q20 ${radius - 7} 0 ${2 * radius - 14}q-28 9-56 7q20 ${-radius} 0 ${-2 * radius}Z`;
    return fillPath(
      outline,
      createGradient(
        index % 2 === 0 ? ['#FF9A55', '#F5452F', '#A81F35'] : ['#FFFFFF', '#FFF3E3', '#B4AEC9'],
      ),
    );
  });
  const bridle = 'M0-58L-52 0L0 58M-52 0H-12';
  return transformLayer({ x: 172, y: 262, rotationDeg: 4 }, [
    segments,
    fillPath(traceEllipse(0, 0, 15, 58), '#6B1428', { stroke: '#E3E9F5', strokeWidth: 5 }),
    strokePath(bridle, '#E3E9F5', 3),
  ]);
}

function drawMast(): Layer {
  return fillPath(
    tracePolygon([113, 220], [125, 220], [130, 580], [108, 580]) + traceCircle(119, 214, 13),
    createGradient(['#7F8AB0', '#FFF3DC'], [0, 0], [1, 0]),
  );
}

/** Blue triangles on a line: the weather map symbol of a cold front. */
function drawPennantLine(): Layer {
  const getLinePoint = (fraction: number): Point => [
    124 + 340 * fraction,
    390 + 270 * fraction - 96 * fraction ** 2,
  ];
  const pennants = traceRepeated(5, (index) => {
    const start = 0.06 + index * 0.18;
    return tracePolygon(
      getLinePoint(start),
      getPolarPoint(getLinePoint(start + 0.06), 44, -48 - index * 5),
      getLinePoint(start + 0.12),
    );
  });
  const line = traceCurve(...Array.from({ length: 11 }, (_, index) => getLinePoint(index / 10)));
  return [
    fillPath(pennants, createGradient(['#4FA9FF', '#1D4FD8']), {
      stroke: '#E3F0FF',
      strokeWidth: 2,
    }),
    strokePath(line, '#1D4FD8', 5),
  ];
}

export default function drawColdFront(): CardArt {
  const shelfCloud = [
    fillRect(0, 0, 320, 600, createGradient(['#22346B', '#22346B99', '#22346B00'], [0, 0], [1, 0])),
    drawRain({ seed: 4, count: 90, bounds: [-20, 300, 170, 220], slant: 0.35, color: '#C7DBFF88' }),
    drawBillows(
      { seed: 3, from: [10, 300], to: [400, 30], radius: 74 },
      '#FFE9D1',
      '#8F9AC9',
      '#4F5F9A',
    ),
    drawBillows({ seed: 6, from: [-10, 256], to: [330, 10], radius: 76 }, '#7F8AC0', '#34457F'),
    drawBillows({ seed: 8, from: [-20, 176], to: [230, -6], radius: 80 }, '#46558F', '#222F63'),
    drawBillows({ seed: 2, from: [-20, 80], to: [110, -4], radius: 84 }, '#161E47', '#222C5C'),
  ];
  return {
    background: [
      drawSky('#4FA9DB', [0.4, '#9AD1DB'], [0.72, '#FFD18A']),
      drawSun({ x: 440, y: 410, radius: 28 }),
      shelfCloud,
      drawHills({
        seed: 4,
        y: 540,
        height: 50,
        fill: createAbsoluteGradient(['#22385F', '#C2C966'], [60, 0], [460, 0]),
      }),
    ],
    subject: [drawPennantLine(), drawMast(), drawWindsock()],
    foreground: [
      drawHills({ seed: 7, y: 566, height: 12, peakCount: 2, fill: '#27504F' }),
      drawGrassBlades(
        { seed: 5, count: 60, bounds: [-20, 572, 520, 30], height: 36, slant: 0.9 },
        '#4F855A',
      ),
    ],
  };
}
