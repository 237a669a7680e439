import {
  createGradient,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceCircles,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '../drawing';
import { drawGlow, drawSparkles } from '../layers/sky';

export const EMBLEM_GOLD = '#FDE68A';

const RING_RADIUS = 124;
const TICK_COUNT = 60;

function traceTicks(): string {
  return traceRepeated(TICK_COUNT, (index) => {
    const angleDeg = (index * 360) / TICK_COUNT;
    const outerRadius = RING_RADIUS + (index % 5 === 0 ? 25 : 19);
    return traceLine(
      getPolarPoint([0, 0], RING_RADIUS + 13, angleDeg),
      getPolarPoint([0, 0], outerRadius, angleDeg),
    );
  });
}

/** The Sun behind a cloud inside a dial, centered on the origin, with a radius of 150. */
export function drawEmblem(): Layer {
  const cloud =
    traceCircles([
      [-50, 29, 30],
      [-12, 3, 39],
      [36, 31, 28],
    ]) + traceRect(-50, 20, 86, 39);
  return [
    drawGlow({ x: 0, y: 0, radius: 210, color: '#7DD3FC', opacity: 0.42 }),
    strokePath(traceCircle(0, 0, RING_RADIUS), EMBLEM_GOLD, 3),
    strokePath(traceTicks(), EMBLEM_GOLD, 2, { opacity: 0.8 }),
    drawGlow({ x: 27, y: -23, radius: 100, color: '#FDE68A', opacity: 0.7 }),
    fillCircle(27, -23, 50, createGradient(['#FDE68A', '#FB7C1E'])),
    transformLayer({ x: 2, y: 5 }, fillPath(cloud, '#0B2A6B38')),
    fillPath(cloud, createGradient(['#FFFFFF', '#BAE6FD'])),
    drawSparkles(
      [
        [-61, -55, 19],
        [82, 46, 11],
      ],
      EMBLEM_GOLD,
    ),
  ];
}
