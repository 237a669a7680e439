/**
 * Writes `src/data/generated/coastlines.json` from Natural Earth's 1:110m land polygons (public
 * domain). Each ring is a flat list of longitude and latitude pairs in tenths of a degree; outer
 * rings are clockwise and holes are anticlockwise.
 */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { MultiPolygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

const OUTPUT_PATH = path.join(__dirname, '../src/data/generated/coastlines.json');
const UNITS_PER_DEGREE = 10;

/** In square degrees. This threshold keeps the output under 25 KB. */
const MIN_TRIANGLE_AREA = 0.16;
const MIN_VERTEX_COUNT = 4;

/** Returns the eastward and northward offset of `to` from `from`, in degrees of arc. */
function getOffset(from: Position, to: Position): Position {
  const longitudeDelta = ((to[0] - from[0] + 540) % 360) - 180;
  return [longitudeDelta * Math.cos((from[1] * Math.PI) / 180), to[1] - from[1]];
}

/** Returns the area of the triangle formed by `ring[index]` and its two neighbours. */
function getTriangleArea(ring: Position[], index: number): number {
  const previous = getOffset(ring[index], ring[(index + ring.length - 1) % ring.length]);
  const next = getOffset(ring[index], ring[(index + 1) % ring.length]);
  return Math.abs(previous[0] * next[1] - previous[1] * next[0]) / 2;
}

/** Visvalingam–Whyatt simplification. The result omits the closing vertex of `closedRing`. */
function simplifyRing(closedRing: Position[]): Position[] {
  const ring = closedRing.slice(0, -1);
  while (ring.length >= MIN_VERTEX_COUNT) {
    const areas = ring.map((_, index) => getTriangleArea(ring, index));
    const minArea = Math.min(...areas);
    if (minArea >= MIN_TRIANGLE_AREA) break;
    ring.splice(areas.indexOf(minArea), 1);
  }
  return ring;
}

const topology: Topology<{ land: GeometryCollection }> = JSON.parse(
  readFileSync(require.resolve('world-atlas/land-110m.json'), 'utf8'),
);
const rings = feature(topology, topology.objects.land)
  .features.flatMap(({ geometry }) => (geometry as MultiPolygon).coordinates.flat())
  .map(simplifyRing)
  .filter((ring) => ring.length >= MIN_VERTEX_COUNT)
  .map((ring) => ring.flat().map((degrees) => Math.round(degrees * UNITS_PER_DEGREE)));

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, `${JSON.stringify(rings)}\n`);
