import { TIER_STYLES } from '@/styles/cardStyles';

import {
  createGradient,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircle,
  tracePolygon,
  type Drawing,
  type Point,
} from '../drawing';
import { drawSparkles } from '../layers/sky';

const CENTER: Point = [50, 42];
const RIBBONS = 'M30 62L16 92L30 89L37 100L50 70ZM70 62L84 92L70 89L63 100L50 70Z';

function traceStar(tipCount: number, outerRadius: number, innerRadius: number): string {
  const points = Array.from({ length: 2 * tipCount }, (_, index) =>
    getPolarPoint(
      CENTER,
      index % 2 === 0 ? outerRadius : innerRadius,
      (index * 180) / tipCount - 90,
    ),
  );
  return tracePolygon(...points);
}

/** The gold rosette of a complete page. */
export function drawMedal(): Drawing {
  const metal = createGradient(TIER_STYLES.gold.frameColors, [0, 0], [1, 1]);
  const layers = [
    fillPath(RIBBONS, createGradient(['#9F1239', '#F43F5E'])),
    fillPath(traceStar(18, 39, 34), metal, { stroke: metal, strokeWidth: 3 }),
    fillCircle(...CENTER, 28, createGradient(['#B4750F', '#F2BC3C'], [0, 0], [1, 1])),
    strokePath(traceCircle(...CENTER, 28), '#FFF3C4', 1.5),
    fillPath(traceStar(5, 19, 8.5), '#FFFBEB', { stroke: '#FFFBEB', strokeWidth: 2 }),
    drawSparkles(
      [
        [90, 10, 9],
        [8, 70, 6],
      ],
      '#FFF3C4',
    ),
  ];
  return { width: 100, height: 100, layers };
}
