import {
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircles,
  type Circle,
  type Layer,
} from '../drawing';
import { drawSun } from './sky';

interface SunPathOptions {
  horizonY: number;
  /** The height of the Sun above `horizonY` at noon. */
  height: number;
  /** The distance from sunrise to sunset. */
  width: number;
}

const NOON_X = 250;
const SUN_MARK_ANGLES_DEG = [200, 224, 246, 294, 316, 340];

/** The Sun's daily arc with the Sun at noon, centered on the card, in four shapes. */
export function drawSunPath({ horizonY, height, width }: SunPathOptions): Layer {
  const arc = `M${NOON_X - width / 2} ${horizonY}a${width / 2} ${height} 0 0 1 ${width} 0`;
  const marks = SUN_MARK_ANGLES_DEG.map((angleDeg): Circle => {
    const [unitX, unitY] = getPolarPoint([0, 0], 1, angleDeg);
    return [NOON_X + (unitX * width) / 2, horizonY + unitY * height, 11];
  });
  return [
    strokePath(arc, '#FFFFFFCC', 3, { dashPattern: [1, 10] }),
    fillPath(traceCircles(marks), '#FFF3B8', { stroke: '#FFF3B84D', strokeWidth: 10 }),
    drawSun({ x: NOON_X, y: horizonY - height, radius: 30 }),
  ];
}
