/** Builders of SVG path data. Concatenate their results to merge marks into one shape. */
import { createRandomGenerator, type RandomGenerator } from './random';
import type { Circle, Point } from './types';

/** `[x, y, width, height]` in view box units. */
export type Bounds = readonly [x: number, y: number, width: number, height: number];

/** Rounds to one decimal, which keeps path data short for the native parser. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatPoint([x, y]: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/** Returns the point at `distance` from `origin`; `angleDeg` is clockwise from the +x axis. */
export function getPolarPoint(origin: Point, distance: number, angleDeg: number): Point {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [origin[0] + distance * Math.cos(angleRad), origin[1] + distance * Math.sin(angleRad)];
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** Clockwise, like `traceRect`, so overlapping ellipses and rectangles fill as a union. */
export function traceEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${formatPoint([radiusX, radiusY])} 0 1 1`;
  const diameter = 2 * roundCoordinate(radiusX);
  return `M${formatPoint([x - radiusX, y])}${arc} ${diameter} 0${arc} ${-diameter} 0Z`;
}

export function traceCircle(x: number, y: number, radius: number): string {
  return traceEllipse(x, y, radius, radius);
}

export function traceCircles(circles: readonly Circle[]): string {
  return circles.map((circle) => traceCircle(...circle)).join('');
}

export function traceRect(
  x: number,
  y: number,
  width: number,
  height: number,
  cornerRadius = 0,
): string {
  const innerWidth = roundCoordinate(width - 2 * cornerRadius);
  const innerHeight = roundCoordinate(height - 2 * cornerRadius);
  const traceCorner = (signX: number, signY: number): string =>
    cornerRadius === 0
      ? ''
      : `a${cornerRadius} ${cornerRadius} 0 0 1 ${signX * cornerRadius} ${signY * cornerRadius}`;
  return (
    `M${formatPoint([x + cornerRadius, y])}h${innerWidth}${traceCorner(1, 1)}` +
    `v${innerHeight}${traceCorner(-1, 1)}h${-innerWidth}${traceCorner(-1, -1)}` +
    `v${-innerHeight}${traceCorner(1, -1)}Z`
  );
}

export function traceLine(...points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function tracePolygon(...points: Point[]): string {
  return `${traceLine(...points)}Z`;
}

/** An open quadratic spline from the first to the last point; the others are control points. */
export function traceCurve(...points: Point[]): string {
  const segments = points.slice(1, -1).map((point, index) => {
    const midpoint = interpolatePoint(point, points[index + 2], 0.5);
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return `M${formatPoint(points[0])}${segments.join('')}L${formatPoint(points[points.length - 1])}`;
}

/** A clockwise circular arc of less than 360°; angles are as in `getPolarPoint`. */
export function traceArc(center: Point, radius: number, startDeg: number, endDeg: number): string {
  const start = formatPoint(getPolarPoint(center, radius, startDeg));
  const end = formatPoint(getPolarPoint(center, radius, endDeg));
  return `M${start}A${radius} ${radius} 0 ${endDeg - startDeg > 180 ? 1 : 0} 1 ${end}`;
}

/** A four-pointed star with concave sides. */
export function traceSparkle(x: number, y: number, radius: number): string {
  const sides = [0, 90, 180, 270].map((angleDeg) => {
    const control = getPolarPoint([x, y], radius * 0.18, angleDeg + 45);
    return `Q${formatPoint(control)} ${formatPoint(getPolarPoint([x, y], radius, angleDeg + 90))}`;
  });
  return `M${formatPoint([x + radius, y])}${sides.join('')}Z`;
}

/** Concatenates `traceMark(0)` to `traceMark(count - 1)`. */
export function traceRepeated(count: number, traceMark: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => traceMark(index)).join('');
}

export interface ScatterOptions {
  seed: number;
  count: number;
  bounds: Bounds;
}

/** Concatenates `count` marks at seeded pseudo-random positions inside `bounds`. */
export function traceScattered(
  { seed, count, bounds: [left, top, width, height] }: ScatterOptions,
  traceMark: (x: number, y: number, getRandom: RandomGenerator) => string,
): string {
  const getRandom = createRandomGenerator(seed);
  return traceRepeated(count, () =>
    traceMark(
      roundCoordinate(getRandom(left, left + width)),
      roundCoordinate(getRandom(top, top + height)),
      getRandom,
    ),
  );
}
