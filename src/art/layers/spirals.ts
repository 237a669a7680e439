import {
  createRandomGenerator,
  formatPoint,
  getPolarPoint,
  traceCurve,
  traceRepeated,
  type Point,
} from '../drawing';

interface SpiralOptions {
  center: Point;
  radius: number;
  radiusY?: number;
  startDeg: number;
  turnCount: number;
}

const SPIRAL_STEP_DEG = 30;

/** Stroke data of an Archimedean spiral that runs clockwise from `center` out to `radius`. */
export function traceSpiral({
  center: [x, y],
  radius,
  radiusY = radius,
  startDeg,
  turnCount,
}: SpiralOptions): string {
  const pointCount = Math.round((turnCount * 360) / SPIRAL_STEP_DEG) + 1;
  const points = Array.from({ length: pointCount }, (_, index): Point => {
    const [unitX, unitY] = getPolarPoint(
      [0, 0],
      (index + 1) / pointCount,
      startDeg + index * SPIRAL_STEP_DEG,
    );
    return [x + unitX * radius, y + unitY * radiusY];
  });
  return traceCurve(...points);
}

/** A logarithmic spiral about the origin. */
export interface SpiralArm {
  startDeg: number;
  sweepDeg: number;
  innerRadius: number;
  outerRadius: number;
  /** The ratio of the disc's height to its width: 1 is face-on and 0 is edge-on. */
  axisRatio: number;
}

const SEGMENT_COUNT = 18;

function getArmPoint(arm: SpiralArm, fraction: number, radialOffset: number): Point {
  const radius = arm.innerRadius * (arm.outerRadius / arm.innerRadius) ** fraction;
  const [x, y] = getPolarPoint(
    [0, 0],
    radius + radialOffset,
    arm.startDeg + arm.sweepDeg * fraction,
  );
  return [x, y * arm.axisRatio];
}

/** A band along each of `arms` that tapers from `width` at its middle to 0 at both ends. */
export function traceSpiralArms(arms: readonly SpiralArm[], width: number): string {
  const sampleEdge = (arm: SpiralArm, side: number): Point[] =>
    Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
      const fraction = index / SEGMENT_COUNT;
      return getArmPoint(arm, fraction, (side * width * Math.sin(fraction * Math.PI)) / 2);
    });
  return arms
    .map((arm) => `${traceCurve(...sampleEdge(arm, 1), ...sampleEdge(arm, -1).reverse())}Z`)
    .join('');
}

/** Points within `spread` of `arms`; a stroke with round caps renders them as stars. */
export function traceArmStars(
  arms: readonly SpiralArm[],
  { seed, count, spread }: { seed: number; count: number; spread: number },
): string {
  const getRandom = createRandomGenerator(seed);
  return traceRepeated(count, (index) => {
    const point = getArmPoint(
      arms[index % arms.length],
      Math.sqrt(getRandom()),
      spread * (getRandom() - getRandom()),
    );
    return `M${formatPoint(point)}h0.1`;
  });
}
