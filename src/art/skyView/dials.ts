import { FIST_DEG } from '@/domain/skyView/directions';
import type { ThemeColors } from '@/styles/themes';

import {
  fillCircle,
  fillPath,
  formatPoint,
  getPolarPoint,
  setAlpha,
  strokePath,
  traceArc,
  traceLine,
  tracePolygon,
  traceRepeated,
  traceSparkle,
  transformLayer,
  type Color,
  type Drawing,
  type Point,
} from '../drawing';
import { drawGlow } from '../layers/sky';

export const DIAL_SIZE = 124;

const CENTER: Point = [DIAL_SIZE / 2, DIAL_SIZE / 2];
const COMPASS_RADIUS = 44;
const COMPASS_TICK_STEP_DEG = 15;
const BEAM_HALF_ANGLE_DEG = 20;

const QUADRANT_ORIGIN: Point = [16, 110];
const QUADRANT_RADIUS = 94;

function getFaceColor(colors: ThemeColors): Color {
  return setAlpha(colors.silhouette, 0.3);
}

function traceSector(center: Point, radius: number, startDeg: number, endDeg: number): string {
  return `${traceArc(center, radius, startDeg, endDeg)}L${formatPoint(center)}Z`;
}

function traceTick(center: Point, radius: number, length: number, angleDeg: number): string {
  return traceLine(
    getPolarPoint(center, radius - 2, angleDeg),
    getPolarPoint(center, radius - 2 - length, angleDeg),
  );
}

/** A compass with north up and an arrow at `azimuthDeg`. The margin is left free for letters. */
export function drawCompass(azimuthDeg: number, colors: ThemeColors): Drawing {
  const [x, y] = CENTER;
  const ticks = traceRepeated(360 / COMPASS_TICK_STEP_DEG, (index) =>
    traceTick(CENTER, COMPASS_RADIUS, index % 6 === 0 ? 7 : 3, index * COMPASS_TICK_STEP_DEG),
  );
  const beam = traceSector(
    [0, 0],
    COMPASS_RADIUS,
    -90 - BEAM_HALF_ANGLE_DEG,
    -90 + BEAM_HALF_ANGLE_DEG,
  );
  const layers = [
    fillCircle(x, y, COMPASS_RADIUS, getFaceColor(colors)),
    strokePath(ticks, colors.textMuted, 1),
    transformLayer({ x, y, rotationDeg: azimuthDeg }, [
      fillPath(beam, setAlpha(colors.primaryGraphic, 0.35)),
      fillPath(tracePolygon([0, -34], [10, 12], [0, 5], [-10, 12]), colors.accent),
    ]),
  ];
  return { width: DIAL_SIZE, height: DIAL_SIZE, layers };
}

/** A quadrant from the horizon to the zenith, with one tick for each `FIST_DEG`. */
export function drawAltitudeDial(altitudeDeg: number, colors: ThemeColors): Drawing {
  const [originX, originY] = QUADRANT_ORIGIN;
  const [x, y] = getPolarPoint(QUADRANT_ORIGIN, QUADRANT_RADIUS, -altitudeDeg);
  const ticks = traceRepeated(90 / FIST_DEG - 1, (index) =>
    traceTick(QUADRANT_ORIGIN, QUADRANT_RADIUS, 5, -(index + 1) * FIST_DEG),
  );
  const layers = [
    fillPath(traceSector(QUADRANT_ORIGIN, QUADRANT_RADIUS, -90, 0), getFaceColor(colors)),
    fillPath(
      traceSector(QUADRANT_ORIGIN, QUADRANT_RADIUS, -altitudeDeg, 0),
      setAlpha(colors.primaryGraphic, 0.35),
    ),
    strokePath(ticks, colors.textMuted, 1),
    strokePath(traceLine([originX - 10, originY], [DIAL_SIZE - 4, originY]), colors.textMuted, 2),
    strokePath(traceLine(QUADRANT_ORIGIN, [x, y]), colors.accent, 2.5, { dashPattern: [2, 6] }),
    fillCircle(originX, originY, 4, colors.accent),
    drawGlow({ x, y, radius: 14, color: '#FEF3C7' }),
    fillPath(traceSparkle(x, y, 12), '#FFFBEB'),
  ];
  return { width: DIAL_SIZE, height: DIAL_SIZE, layers };
}
