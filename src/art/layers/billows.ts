import {
  createGradient,
  createRandomGenerator,
  fillPath,
  getPolarPoint,
  interpolatePoint,
  traceCircle,
  traceRepeated,
  type Layer,
  type Point,
  type StopInput,
} from '../drawing';

interface BillowOptions {
  seed: number;
  from: Point;
  to: Point;
  /** The radius of the largest lobe. */
  radius: number;
}

/** A chain of overlapping round lobes from `from` to `to`: a cloud bank, a hedge or spray. */
export function traceBillows({ seed, from, to, radius }: BillowOptions): string {
  const getRandom = createRandomGenerator(seed);
  const stepCount = Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / (radius * 0.8));
  return traceRepeated(stepCount + 1, (index) => {
    const [x, y] = interpolatePoint(from, to, index / stepCount);
    const center: Point = [x, y + radius * getRandom(-0.25, 0.25)];
    const lobeRadius = radius * getRandom(0.6, 1);
    const secondaryCenter = getPolarPoint(center, lobeRadius * 0.8, getRandom(0, 360));
    return traceCircle(...center, lobeRadius) + traceCircle(...secondaryCenter, lobeRadius * 0.48);
  });
}

/** Fills `traceBillows(options)` with a top-to-bottom gradient. */
export function drawBillows(options: BillowOptions, ...stops: StopInput[]): Layer {
  return fillPath(traceBillows(options), createGradient(stops));
}
