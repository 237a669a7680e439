import { interpolatePoint, traceCurve, type Point } from '../drawing';

const SEGMENTS_PER_CURVE_DEGREE = 3;

/** Evaluates the Bézier curve with `controlPoints` at `fraction`, from 0 to 1. */
export function getBezierPoint(controlPoints: readonly Point[], fraction: number): Point {
  if (controlPoints.length === 1) return controlPoints[0];
  const reducedPoints = controlPoints
    .slice(1)
    .map((point, index) => interpolatePoint(controlPoints[index], point, fraction));
  return getBezierPoint(reducedPoints, fraction);
}

/** Returns the point `distance` to the right of the curve's direction at `fraction`. */
export function getBezierOffsetPoint(
  controlPoints: readonly Point[],
  fraction: number,
  distance: number,
): Point {
  const [x, y] = getBezierPoint(controlPoints, fraction);
  const [nextX, nextY] = getBezierPoint(controlPoints, fraction + 0.001);
  const scale = distance / Math.hypot(nextX - x, nextY - y);
  return [x - (nextY - y) * scale, y + (nextX - x) * scale];
}

/** A clockwise outline of a branch, horn or tail along the Bézier curve with `controlPoints`. */
export function traceTaperedCurve(
  controlPoints: readonly Point[],
  startWidth: number,
  endWidth = 1,
): string {
  const segmentCount = (controlPoints.length - 1) * SEGMENTS_PER_CURVE_DEGREE;
  const sampleEdge = (side: number): Point[] =>
    Array.from({ length: segmentCount + 1 }, (_, index) => {
      const fraction = index / segmentCount;
      const width = startWidth + (endWidth - startWidth) * fraction;
      return getBezierOffsetPoint(controlPoints, fraction, (side * width) / 2);
    });
  const returnEdge = traceCurve(...sampleEdge(1).reverse()).replace('M', 'L');
  return `${traceCurve(...sampleEdge(-1))}${returnEdge}Z`;
}
