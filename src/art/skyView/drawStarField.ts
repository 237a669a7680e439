import { clamp } from '@/domain/numeric';
import type { Constellation, Star } from '@/domain/skyView/starField';

import {
  createRadialGradient,
  fillPath,
  strokePath,
  traceCircle,
  traceLine,
  type Color,
  type Layer,
  type Point,
} from '../drawing';
import { SUBJECT_FIGURE_COLOR } from './palette';
import { isInViewport, type SkyProjection } from './projection';
import { getDistance, isCoveredByDisc, type SkyView } from './skyView';

const MILKY_WAY_PAINT = createRadialGradient(['#C7D2FE24', '#C7D2FE14', '#C7D2FE00']);
const MILKY_WAY_RADIUS_DEG = 17;

const HALO_PAINT = createRadialGradient(['#DBEAFE80', '#DBEAFE1F', '#DBEAFE00']);
const HALO_MAX_MAGNITUDE = 1;
const HALO_RADIUS = 8;

const FAINT_MIN_MAGNITUDE = 3.4;
const ORANGE_MIN_COLOR_INDEX = 1.2;

function getStarColor({ magnitude, colorIndex }: Star): Color {
  if (magnitude >= FAINT_MIN_MAGNITUDE) return '#DBEAFEA6';
  return colorIndex >= ORANGE_MIN_COLOR_INDEX ? '#FFDDB8' : '#F4F8FF';
}

/** Stars shrink in a wide view, where they are closer together. */
function getStarRadius({ magnitude }: Star, scale: number): number {
  return Math.max(0.5, 2.1 - 0.37 * magnitude) * clamp(Math.sqrt(scale / 150), 0.7, 1.2);
}

/** A wide view omits faint stars, which would crowd it. */
function getFaintestMagnitude(scale: number): number {
  return 3.7 + scale / 160;
}

function drawMilkyWay({ scene, projection }: SkyView): Layer {
  return scene.milkyWay.map(({ altitudeDeg, azimuthDeg, brightness }) => {
    const center = projection.projectPosition({ altitudeDeg, azimuthDeg });
    const edge = { azimuthDeg, altitudeDeg: altitudeDeg - MILKY_WAY_RADIUS_DEG };
    const radius = getDistance(center, projection.projectPosition(edge));
    const isDrawable = altitudeDeg <= projection.maxFigureAltitudeDeg && radius < projection.scale;
    if (!isDrawable || !isInViewport(projection, center, radius)) return [];
    const opacity = 0.45 + 0.55 * brightness;
    return fillPath(traceCircle(...center, radius), MILKY_WAY_PAINT, { opacity });
  });
}

function traceFigures(constellations: Constellation[], projection: SkyProjection): string {
  // A longer segment crosses the seam of a panorama or lies behind the observer.
  const maxLength = 1.5 * projection.scale;

  function traceSegment(from: Point, to: Point): string {
    const length = getDistance(from, to);
    return length < maxLength && isInViewport(projection, from, length) ? traceLine(from, to) : '';
  }

  const segments = constellations
    .flatMap(({ lines }) => lines)
    .map((line) => line.map(projection.projectPosition))
    .flatMap((points) => points.slice(1).map((point, index) => traceSegment(points[index], point)));
  return segments.join('');
}

function drawConstellations({ scene, constellations, projection }: SkyView): Layer {
  const subjects = constellations.filter(({ id }) => id === scene.subjectConstellationId);
  return [
    strokePath(traceFigures(constellations, projection), '#93B4F561', 0.8),
    strokePath(traceFigures(subjects, projection), SUBJECT_FIGURE_COLOR, 1.4),
  ].filter(({ pathData }) => pathData !== '');
}

/** The cluster's stars are too faint and too close together to stand out by themselves. */
function drawPleiadesHalo({ scene, projection }: SkyView): Layer {
  return scene.namedStars
    .filter(({ name }) => name === 'Pleiades')
    .map(projection.projectPosition)
    .filter((center) => isInViewport(projection, center, HALO_RADIUS))
    .map((center) => fillPath(traceCircle(...center, HALO_RADIUS), HALO_PAINT));
}

/** Stars of one color are merged into one path. None shows through the Moon's unlit side. */
function drawStars({ scene, projection, discs }: SkyView): Layer {
  const halos: Layer[] = [];
  const pathsByColor = new Map<Color, string>();
  for (const star of scene.stars) {
    if (star.magnitude > getFaintestMagnitude(projection.scale)) continue;
    const center = projection.projectPosition(star);
    if (!isInViewport(projection, center, HALO_RADIUS)) continue;
    if (isCoveredByDisc(discs, center)) continue;
    const color = getStarColor(star);
    const pathData = traceCircle(...center, getStarRadius(star, projection.scale));
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + pathData);
    if (star.magnitude <= HALO_MAX_MAGNITUDE) {
      halos.push(fillPath(traceCircle(...center, HALO_RADIUS), HALO_PAINT));
    }
  }
  return [halos, [...pathsByColor].map(([color, pathData]) => fillPath(pathData, color))];
}

export function drawStarField(view: SkyView): Layer {
  return [drawMilkyWay(view), drawConstellations(view), drawPleiadesHalo(view), drawStars(view)];
}
