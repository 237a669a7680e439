import {
  createRandomGenerator,
  getPolarPoint,
  interpolatePoint,
  traceCurve,
  tracePolygon,
  type Point,
} from '../drawing';

interface OutlineOptions {
  seed: number;
  x: number;
  y: number;
  radius: number;
  radiusY?: number;
  vertexCount?: number;
  /** The maximum deviation of a vertex from the ellipse, as a fraction of its radius. */
  roughness?: number;
}

function generateVertices(options: OutlineOptions): Point[] {
  const { seed, x, y, radius, radiusY = radius, vertexCount = 8, roughness = 0.2 } = options;
  const getRandom = createRandomGenerator(Math.abs(Math.round(seed)));
  return Array.from({ length: vertexCount }, (_, index) => {
    const angleDeg = ((index + getRandom(-0.3, 0.3)) * 360) / vertexCount;
    const [unitX, unitY] = getPolarPoint([0, 0], 1 + getRandom(-roughness, roughness), angleDeg);
    return [x + unitX * radius, y + unitY * radiusY];
  });
}

/** An irregular polygon that approximates an ellipse: a rock or an ice floe. */
export function traceAngularOutline(options: OutlineOptions): string {
  return tracePolygon(...generateVertices(options));
}

/** An irregular closed curve that approximates an ellipse: a pool, a boulder or a gas cloud. */
export function traceRoundedOutline(options: OutlineOptions): string {
  const vertices = generateVertices(options);
  const start = interpolatePoint(vertices[vertices.length - 1], vertices[0], 0.5);
  return `${traceCurve(start, ...vertices, start)}Z`;
}
