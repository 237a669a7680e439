import {
  fillPath,
  strokePath,
  traceCircle,
  traceLine,
  traceRect,
  traceScattered,
  type Circle,
  type Color,
  type Layer,
  type ScatterOptions,
} from '../drawing';

/** Lobes of a cumulus cloud of width 1 whose base is centered on the origin. */
const CUMULUS_LOBES: Circle[] = [
  [-0.39, -0.11, 0.11],
  [-0.23, -0.18, 0.15],
  [-0.02, -0.27, 0.2],
  [0.2, -0.19, 0.16],
  [0.38, -0.12, 0.12],
];

/** A flat-based cumulus cloud whose base is centered on `x`, `y`. */
export function traceCloud(x: number, y: number, width: number): string {
  const lobes = CUMULUS_LOBES.map(([offsetX, offsetY, radius]) =>
    traceCircle(x + offsetX * width, y + offsetY * width, radius * width),
  );
  return lobes.join('') + traceRect(x - width * 0.39, y - width * 0.14, width * 0.77, width * 0.14);
}

interface RainOptions extends ScatterOptions {
  color?: Color;
  /** The length of the longest streak. */
  length?: number;
  /** Horizontal offset per unit of fall; a negative value slants to the left. */
  slant?: number;
  strokeWidth?: number;
}

export function drawRain(options: RainOptions): Layer {
  const { color = '#E0F2FE80', length = 34, slant = -0.22, strokeWidth = 1.6 } = options;
  const streaks = traceScattered(options, (x, y, getRandom) => {
    const fall = length * getRandom(0.45, 1);
    return traceLine([x, y], [x + fall * slant, y + fall]);
  });
  return strokePath(streaks, color, strokeWidth);
}

interface DotOptions extends ScatterOptions {
  color?: Color;
  maxRadius?: number;
}

/** Scattered circles: snow, hail, dust or spray. */
export function drawDots(options: DotOptions): Layer {
  const { color = '#FFFFFF', maxRadius = 4 } = options;
  const dots = traceScattered(options, (x, y, getRandom) =>
    traceCircle(x, y, maxRadius * getRandom(0.35, 1)),
  );
  return fillPath(dots, color);
}
