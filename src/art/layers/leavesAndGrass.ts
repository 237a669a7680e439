import {
  fillPath,
  formatPoint,
  getPolarPoint,
  traceScattered,
  type Layer,
  type Paint,
  type Point,
  type ScatterOptions,
} from '../drawing';

/** A pointed leaf, petal or feather from `base`; `angleDeg` is as in `getPolarPoint`. */
export function traceLeaf(
  base: Point,
  length: number,
  angleDeg: number,
  width = length * 0.4,
): string {
  const middle = getPolarPoint(base, length * 0.48, angleDeg);
  const tip = formatPoint(getPolarPoint(base, length, angleDeg));
  const leftControl = formatPoint(getPolarPoint(middle, width, angleDeg - 90));
  const rightControl = formatPoint(getPolarPoint(middle, width, angleDeg + 90));
  return `M${formatPoint(base)}Q${leftControl} ${tip}Q${rightControl} ${formatPoint(base)}Z`;
}

/** Leaves of up to `length` at seeded positions and angles. */
export function drawScatteredLeaves(options: ScatterOptions, length: number, fill: Paint): Layer {
  const leaves = traceScattered(options, (x, y, getRandom) =>
    traceLeaf([x, y], length * getRandom(0.6, 1), getRandom(0, 360)),
  );
  return fillPath(leaves, fill);
}

interface GrassOptions extends ScatterOptions {
  /** The height of the tallest blade. */
  height: number;
  /** Mean horizontal offset of a tip per unit of height. */
  slant?: number;
}

/** Curved blades whose roots lie inside `options.bounds`. */
export function drawGrassBlades(options: GrassOptions, fill: Paint): Layer {
  const { height, slant = 0 } = options;
  const blades = traceScattered(options, (x, y, getRandom) => {
    const rise = height * getRandom(0.45, 1);
    const tip = formatPoint([x + rise * (slant + getRandom(-0.35, 0.35)), y - rise]);
    const rightX = x + 2 + rise * 0.06;
    const controlY = y - rise * 0.6;
    return `M${x} ${y}Q${formatPoint([x, controlY])} ${tip}Q${formatPoint([rightX, controlY])} ${formatPoint([rightX, y])}Z`;
  });
  return fillPath(blades, fill);
}
