import coastlines from '../../data/generated/coastlines.json';
import {
  clipLayer,
  createAbsoluteGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  getPolarPoint,
  setAlpha,
  traceCircle,
  traceLine,
  tracePolygon,
  traceRepeated,
  type Color,
  type Layer,
  type Point,
  type StopInput,
} from '../drawing';

/** In degrees; east and north are positive. */
export type GeoPoint = readonly [longitude: number, latitude: number];

/** An orthographic view of the Earth, north up, with `center` at `x`, `y`. */
export interface GlobeView {
  x: number;
  y: number;
  radius: number;
  center: GeoPoint;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
const COASTLINE_UNITS_PER_DEGREE = 10;

/** In view box units. Closer vertices are dropped, so a small globe has short path data. */
const MIN_VERTEX_SPACING = 3;

/** Far-side vertices follow a circle of this many radii, in steps of `LIMB_STEP_DEG`. */
const LIMB_OVERSHOOT = 1.02;
const LIMB_STEP_DEG = 8;

/** Returns a unit vector: x points right, y down and z at the viewer. */
function rotateToView(center: GeoPoint, point: GeoPoint): [x: number, y: number, z: number] {
  const longitude = (point[0] - center[0]) * RADIANS_PER_DEGREE;
  const latitude = point[1] * RADIANS_PER_DEGREE;
  const tilt = center[1] * RADIANS_PER_DEGREE;
  const depth = Math.cos(latitude) * Math.cos(longitude);
  return [
    Math.cos(latitude) * Math.sin(longitude),
    Math.sin(tilt) * depth - Math.cos(tilt) * Math.sin(latitude),
    Math.cos(tilt) * depth + Math.sin(tilt) * Math.sin(latitude),
  ];
}

/** Returns the view box position of `point`, also for a point on the far side. */
export function projectPoint(view: GlobeView, point: GeoPoint): Point {
  const [x, y] = rotateToView(view.center, point);
  return [view.x + view.radius * x, view.y + view.radius * y];
}

export function isOnNearSide(view: GlobeView, point: GeoPoint): boolean {
  return rotateToView(view.center, point)[2] >= 0;
}

function decodeRing(values: number[]): GeoPoint[] {
  return Array.from({ length: values.length / 2 }, (_, index) => [
    values[2 * index] / COASTLINE_UNITS_PER_DEGREE,
    values[2 * index + 1] / COASTLINE_UNITS_PER_DEGREE,
  ]);
}

/** Returns the limb points on the shorter arc from the direction of `from` to that of `to`. */
function listLimbPoints({ x, y, radius }: GlobeView, from: Point, to: Point): Point[] {
  const startDeg = Math.atan2(from[1] - y, from[0] - x) / RADIANS_PER_DEGREE;
  const endDeg = Math.atan2(to[1] - y, to[0] - x) / RADIANS_PER_DEGREE;
  const sweepDeg = ((endDeg - startDeg + 540) % 360) - 180;
  const stepDeg = Math.sign(sweepDeg) * LIMB_STEP_DEG;
  return Array.from({ length: Math.floor(Math.abs(sweepDeg) / LIMB_STEP_DEG) }, (_, index) =>
    getPolarPoint([x, y], radius * LIMB_OVERSHOOT, startDeg + (index + 1) * stepDeg),
  );
}

/** Positive for a clockwise polygon. */
function getSignedArea(polygon: Point[]): number {
  return polygon.reduce((area, [x, y], index) => {
    const [nextX, nextY] = polygon[(index + 1) % polygon.length];
    return area + (x * nextY - nextX * y) / 2;
  }, 0);
}

function traceRing(view: GlobeView, ring: GeoPoint[]): string {
  const startIndex = ring.findIndex((vertex) => isOnNearSide(view, vertex));
  if (startIndex === -1) return '';

  const outline = [projectPoint(view, ring[startIndex])];
  for (const vertex of [...ring.slice(startIndex + 1), ...ring.slice(0, startIndex)]) {
    const previous = outline[outline.length - 1];
    const point = projectPoint(view, vertex);
    if (!isOnNearSide(view, vertex)) {
      outline.push(...listLimbPoints(view, previous, point));
    } else if (Math.hypot(point[0] - previous[0], point[1] - previous[1]) >= MIN_VERTEX_SPACING) {
      outline.push(point);
    }
  }
  if (outline.length < 3) return '';

  // A ring around the antipode of `view.center` projects to its complement; a disc inverts it.
  const isInverted = getSignedArea(outline) < -(view.radius ** 2);
  return tracePolygon(...outline) + (isInverted ? traceGlobeDisc(view) : '');
}

export function traceGlobeDisc({ x, y, radius }: GlobeView): string {
  return traceCircle(x, y, radius);
}

/** The land on the near side. It overshoots the limb by 2 %, so clip it to `traceGlobeDisc`. */
export function traceLand(view: GlobeView): string {
  return coastlines.map((values) => traceRing(view, decodeRing(values))).join('');
}

/** The near-side segments of the polyline through `points`. */
function traceGeoLine(view: GlobeView, points: readonly GeoPoint[]): string {
  const runs: Point[][] = [[]];
  for (const point of points) {
    if (isOnNearSide(view, point)) runs[runs.length - 1].push(projectPoint(view, point));
    else runs.push([]);
  }
  return runs.map((run) => (run.length > 1 ? traceLine(...run) : '')).join('');
}

const GRID_LINE_STEP_DEG = 6;

function listAngles(startDeg: number, sweepDeg: number): number[] {
  const length = sweepDeg / GRID_LINE_STEP_DEG + 1;
  return Array.from({ length }, (_, index) => startDeg + index * GRID_LINE_STEP_DEG);
}

export function traceParallel(view: GlobeView, latitude: number): string {
  return traceGeoLine(
    view,
    listAngles(view.center[0] - 180, 360).map((longitude) => [longitude, latitude]),
  );
}

export function traceMeridian(view: GlobeView, longitude: number): string {
  return traceGeoLine(
    view,
    listAngles(-90, 180).map((latitude) => [longitude, latitude]),
  );
}

/** Meridians and parallels at intervals of 30°. */
export function traceGraticule(view: GlobeView): string {
  return (
    traceRepeated(12, (index) => traceMeridian(view, index * 30)) +
    traceRepeated(5, (index) => traceParallel(view, index * 30 - 60))
  );
}

interface GlobeOptions extends GlobeView {
  /** From the lit side to the far limb. */
  oceanStops?: readonly StopInput[];
  /** From the top of the disc to its bottom. */
  landStops?: readonly StopInput[];
  atmosphereColor?: Color;
  /** The direction of the light source, as in `getPolarPoint`; the default is the upper left. */
  lightAngleDeg?: number;
  /** The color, with alpha, of the limb that faces away from the light. */
  shadowColor?: Color;
  /** Drawn above the land and below the shading, clipped to the disc. */
  overlay?: Layer;
}

/** The Earth with its real coastlines, in four shapes plus `overlay`. */
export function drawGlobe({
  oceanStops = ['#5CCBFA', '#1683D8', '#0B3F94'],
  landStops = ['#B5EBA0', '#5CCB7E', '#2A9468'],
  atmosphereColor = '#7DD3FC',
  lightAngleDeg = 220,
  shadowColor = '#050B2EB3',
  overlay = [],
  ...view
}: GlobeOptions): Layer {
  const { x, y, radius } = view;
  const lightCenter = getPolarPoint([0.5, 0.5], 0.22, lightAngleDeg);
  const atmosphere = createRadialGradient([
    [0.86, setAlpha(atmosphereColor, 0.58)],
    [0.92, setAlpha(atmosphereColor, 0.16)],
    [1, setAlpha(atmosphereColor, 0)],
  ]);
  const land = createAbsoluteGradient(landStops, [x, y - radius], [x, y + radius]);
  const shading = createRadialGradient(
    [[0.5, setAlpha(shadowColor, 0)], shadowColor],
    lightCenter,
    0.74,
  );
  return [
    fillCircle(x, y, radius * 1.14, atmosphere),
    fillCircle(x, y, radius, createRadialGradient(oceanStops, lightCenter, 0.74)),
    clipLayer(traceGlobeDisc(view), [fillPath(traceLand(view), land), overlay]),
    fillCircle(x, y, radius, shading),
  ];
}
