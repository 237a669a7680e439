import {
  createGradient,
  createRandomGenerator,
  fillPath,
  getPolarPoint,
  interpolatePoint,
  traceCircle,
  traceRepeated,
  type Circle,
  type Layer,
  type Point,
  type RandomGenerator,
  type StopInput,
} from '../drawing';

/**
 * Overlapping round lobes that interpolate the position and radius of consecutive `keyCircles`,
 * with seeded jitter: a cloud bank, a steam column, foam or foliage.
 */
export function traceBillows(seed: number, ...keyCircles: Circle[]): string {
  const getRandom = createRandomGenerator(seed);
  return traceRepeated(keyCircles.length - 1, (segmentIndex) => {
    const [fromX, fromY, fromRadius] = keyCircles[segmentIndex];
    const [toX, toY, toRadius] = keyCircles[segmentIndex + 1];
    const spacing = (fromRadius + toRadius) * 0.4;
    const stepCount = Math.ceil(Math.hypot(toX - fromX, toY - fromY) / spacing);
    return traceRepeated(stepCount + 1, (index) => {
      const fraction = index / stepCount;
      const [x, y] = interpolatePoint([fromX, fromY], [toX, toY], fraction);
      return traceLobe([x, y, fromRadius + (toRadius - fromRadius) * fraction], getRandom);
    });
  });
}

function traceLobe([x, y, maxRadius]: Circle, getRandom: RandomGenerator): string {
  const center: Point = [x, y + maxRadius * getRandom(-0.25, 0.25)];
  const radius = maxRadius * getRandom(0.6, 1);
  const secondaryCenter = getPolarPoint(center, radius * 0.8, getRandom(0, 360));
  return traceCircle(...center, radius) + traceCircle(...secondaryCenter, radius * 0.48);
}

interface BillowOptions {
  seed: number;
  from: Point;
  to: Point;
  /** The radius of the largest lobe. */
  radius: number;
}

/** A straight row of billows, filled with a top-to-bottom gradient. */
export function drawBillows(
  { seed, from, to, radius }: BillowOptions,
  ...stops: StopInput[]
): Layer {
  return fillPath(traceBillows(seed, [...from, radius], [...to, radius]), createGradient(stops));
}
