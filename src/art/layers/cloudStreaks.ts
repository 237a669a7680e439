import { fillPath, type Circle, type Layer, type Paint } from '../drawing';
import { traceLeaf } from './leavesAndGrass';

/** Thin clouds with pointed ends; the radius of each of `streaks` is half of its length. */
export function drawCloudStreaks(streaks: readonly Circle[], fill: Paint): Layer {
  const outlines = streaks.map(
    ([x, y, radius]) =>
      traceLeaf([x - radius, y], radius * 2, 0, radius * 0.11) +
      traceLeaf([x - radius * 0.4, y - radius * 0.08], radius * 1.1, 0, radius * 0.11),
  );
  return fillPath(outlines.join(''), fill);
}
