import {
  fillPath,
  formatPoint,
  getPolarPoint,
  traceRepeated,
  traceScattered,
  type Circle,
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

/** Flowers with `petalCount` rounded petals; each flower's `x` also sets its rotation. */
export function traceBlossoms(blossoms: readonly Circle[], petalCount = 5, scale = 1): string {
  const spreadDeg = 190 / petalCount;
  const controlRatio = (scale * 4) / 3 / Math.cos((spreadDeg * Math.PI) / 180);
  const outlines = blossoms.map(([x, y, radius]) =>
    traceRepeated(petalCount, (index) => {
      const angleDeg = x + (index * 360) / petalCount;
      const controls = [-spreadDeg, spreadDeg].map((offsetDeg) =>
        formatPoint(getPolarPoint([x, y], radius * controlRatio, angleDeg + offsetDeg)),
      );
      return `M${x} ${y}C${controls.join(' ')} ${x} ${y}Z`;
    }),
  );
  return outlines.join('');
}
