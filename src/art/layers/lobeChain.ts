import { createRandomGenerator, traceCircle, traceRepeated, type Circle } from '../drawing';

/**
 * Overlapping circles that interpolate the position and radius of consecutive `keyCircles`, with
 * seeded jitter: a cloud bank, a steam column, foam or foliage.
 */
export function traceLobeChain(seed: number, ...keyCircles: Circle[]): string {
  const getRandom = createRandomGenerator(seed);
  return traceRepeated(keyCircles.length - 1, (segmentIndex) => {
    const [fromX, fromY, fromRadius] = keyCircles[segmentIndex];
    const [toX, toY, toRadius] = keyCircles[segmentIndex + 1];
    const length = Math.hypot(toX - fromX, toY - fromY);
    const stepCount = Math.ceil((2.2 * length) / (fromRadius + toRadius));
    return traceRepeated(stepCount + 1, (index) => {
      const fraction = index / stepCount;
      const radius = fromRadius + (toRadius - fromRadius) * fraction;
      return traceCircle(
        fromX + (toX - fromX) * fraction + radius * getRandom(-0.3, 0.3),
        fromY + (toY - fromY) * fraction + radius * getRandom(-0.3, 0.3),
        radius * getRandom(0.75, 1.15),
      );
    });
  });
}
