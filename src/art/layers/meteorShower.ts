import {
  createAbsoluteGradient,
  fillPath,
  formatPoint,
  interpolatePoint,
  roundCoordinate,
  setAlpha,
  traceArc,
  traceScattered,
  type Circle,
  type Color,
  type Layer,
  type Point,
  type ScatterOptions,
  type StopInput,
} from '../drawing';
import { drawGlow } from './sky';

/** A trail with a round `head` that covers `trailFraction` of the distance back to `radiant`. */
function traceMeteor(radiant: Point, [x, y, radius]: Circle, trailFraction: number): string {
  const directionDeg = (Math.atan2(y - radiant[1], x - radiant[0]) * 180) / Math.PI;
  const tail = interpolatePoint([x, y], radiant, trailFraction);
  return `${traceArc([x, y], roundCoordinate(radius), directionDeg - 89, directionDeg + 89)}L${formatPoint(tail)}Z`;
}

interface MeteorOptions {
  radiant: Point;
  heads: readonly Circle[];
  /** Repeats if it is shorter than `heads`. */
  colors: readonly Color[];
  /** As in `traceMeteor`. */
  trailFraction?: number;
}

/** Bright meteors that move away from `radiant`, in three shapes each. */
export function drawMeteors({ radiant, heads, colors, trailFraction = 0.7 }: MeteorOptions): Layer {
  return heads.map(([x, y, radius], index) => {
    const color = colors[index % colors.length];
    const tail = interpolatePoint([x, y], radiant, trailFraction);
    const drawTrail = (width: number, stops: StopInput[]): Layer =>
      fillPath(
        traceMeteor(radiant, [x, y, width], trailFraction),
        createAbsoluteGradient(stops, [x, y], tail),
      );
    return [
      drawGlow({ x, y, radius: radius * 8, color, opacity: 0.85 }),
      drawTrail(radius * 1.9, [setAlpha(color, 0.45), setAlpha(color, 0)]),
      drawTrail(radius, [[0.08, '#FFFFFF'], [0.45, color], setAlpha(color, 0.15)]),
    ];
  });
}

/** Opaque, widened trails for a silhouette, which omits the translucent `drawMeteors`. */
export function drawMeteorSilhouettes(radiant: Point, heads: readonly Circle[]): Layer {
  const trails = heads.map(([x, y, radius]) => traceMeteor(radiant, [x, y, radius * 2.5], 0.8));
  return fillPath(trails.join(''), '#FFFFFF');
}

interface FaintMeteorOptions extends ScatterOptions {
  radiant: Point;
  color: Color;
}

/** Thin meteors with their heads inside `bounds`, merged into one shape. */
export function drawFaintMeteors({ radiant, color, ...scatter }: FaintMeteorOptions): Layer {
  const trails = traceScattered(scatter, (x, y, getRandom) =>
    traceMeteor(radiant, [x, y, getRandom(0.9, 1.9)], getRandom(0.2, 0.4)),
  );
  return fillPath(trails, color);
}
