import {
  createRandomGenerator,
  formatPoint,
  strokePath,
  traceArc,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Color,
  type Layer,
  type Point,
} from '../drawing';
import { drawGlow } from './sky';

interface MilkyWayBandOptions {
  seed: number;
  x: number;
  y: number;
  /** Clockwise from horizontal. */
  rotationDeg: number;
  color: Color;
  coreColor: Color;
}

/** The Milky Way as seen from the ground, centered on `x`, `y`, in five shapes. */
export function drawMilkyWayBand({
  seed,
  color,
  coreColor,
  ...transform
}: MilkyWayBandOptions): Layer {
  const starDust = traceScattered(
    { seed, count: 280, bounds: [-380, -80, 760, 160] },
    (x, y, getRandom) => `M${formatPoint([x, y * getRandom()])}h.1`,
  );
  return transformLayer(transform, [
    drawGlow({ x: 0, y: 0, radius: 520, radiusY: 150, color, opacity: 0.8 }),
    drawGlow({ x: -70, y: -18, radius: 260, radiusY: 44, color: coreColor }),
    drawGlow({ x: 50, y: 24, radius: 280, radiusY: 36, color: coreColor, opacity: 0.5 }),
    drawGlow({ x: -10, y: 3, radius: 280, radiusY: 16, color: '#0B0A2A', opacity: 0.55 }),
    strokePath(starDust, '#FFFFFFB3', 1.5),
  ]);
}

interface StarTrailOptions {
  seed: number;
  pole: Point;
  /** The radial distance between trails. */
  spacing: number;
  sweepDeg: number;
}

const STAR_TRAIL_COUNT = 56;

/** Stroke data of the arcs that stars trace around the celestial `pole` in a long exposure. */
export function traceStarTrails({ seed, pole, spacing, sweepDeg }: StarTrailOptions): string {
  const getRandom = createRandomGenerator(seed);
  return traceRepeated(STAR_TRAIL_COUNT, (index) => {
    const startDeg = getRandom(0, 360);
    return traceArc(pole, 16 + index * spacing + seed, startDeg, startDeg + sweepDeg);
  });
}
