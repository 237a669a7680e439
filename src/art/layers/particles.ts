import {
  fillPath,
  strokePath,
  traceCircle,
  traceLine,
  traceScattered,
  type Color,
  type Layer,
  type ScatterOptions,
} from '../drawing';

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
