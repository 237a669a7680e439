import {
  createRandomGenerator,
  getPolarPoint,
  interpolatePoint,
  strokePath,
  traceLine,
  tracePolygon,
  traceRepeated,
  type Circle,
  type Color,
  type Layer,
  type Point,
} from '../drawing';

/** Stroke data of a stem from `base` with `pairCount` pairs of side branches at 60°. */
export function traceDendrite(
  base: Point,
  length: number,
  angleDeg: number,
  pairCount = 3,
): string {
  const branches = traceRepeated(pairCount, (index) => {
    const fraction = 0.36 + (0.62 * index) / pairCount;
    const node = getPolarPoint(base, length * fraction, angleDeg);
    const branchLength = length * (1.08 - fraction) * 0.42;
    return traceLine(
      getPolarPoint(node, branchLength, angleDeg - 60),
      node,
      getPolarPoint(node, branchLength, angleDeg + 60),
    );
  });
  return traceLine(base, getPolarPoint(base, length, angleDeg)) + branches;
}

/** Six-armed snow crystals, merged into one shape. The rotation of each derives from its x. */
export function drawSnowCrystals(
  crystals: readonly Circle[],
  strokeWidth = 2,
  color: Color = '#FFFFFF',
): Layer {
  const outlines = crystals.map(([x, y, radius]) =>
    traceRepeated(6, (index) => traceDendrite([x, y], radius, x + index * 60, radius > 36 ? 3 : 2)),
  );
  return strokePath(outlines.join(''), color, strokeWidth);
}

interface IceEdgeOptions {
  seed: number;
  from: Point;
  to: Point;
  count: number;
  /** The length of the longest mark. */
  length: number;
}

/** Tapered spikes along the edge from `from` to `to`; the default `angleDeg` points down. */
export function traceIceSpikes(
  { seed, from, to, count, length }: IceEdgeOptions,
  angleDeg = 90,
): string {
  const getRandom = createRandomGenerator(seed);
  return traceRepeated(count, (index) => {
    const middle = interpolatePoint(from, to, (index + 0.5) / count);
    return tracePolygon(
      interpolatePoint(from, to, Math.max(0, index - 0.2) / count),
      interpolatePoint(from, to, Math.min(count, index + 1.2) / count),
      getPolarPoint(middle, length * getRandom(0.3, 1), angleDeg),
    );
  });
}

/** Stroke data of needles on both sides of the line from `from` to `to`. */
export function traceFrostNeedles({ seed, from, to, count, length }: IceEdgeOptions): string {
  const getRandom = createRandomGenerator(seed);
  const lineAngleDeg = (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
  return traceRepeated(count, (index) => {
    const base = interpolatePoint(from, to, (index + 1) / count);
    const angleDeg = lineAngleDeg + (index % 2 === 0 ? 1 : -1) * getRandom(35, 85);
    return traceLine(base, getPolarPoint(base, length * getRandom(0.45, 1), angleDeg));
  });
}
