import { convertToRadians, wrapDegrees } from '@/domain/numeric';
import type { HorizontalPosition } from '@/domain/sky/positions';

import type { Point } from '../drawing';

export interface Viewport {
  width: number;
  height: number;
  horizonY: number;
}

export interface SkyProjection extends Viewport {
  /** The direction at the horizontal center. */
  azimuthDeg: number;
  /** View box units per radian at the center of the horizon. */
  scale: number;
  /** A constellation above this altitude is too distorted to draw. */
  maxFigureAltitudeDeg: number;
  projectPosition(position: HorizontalPosition): Point;
}

const PANORAMA_MAX_FIGURE_ALTITUDE_DEG = 70;

const CHART_FIELD_OF_VIEW_DEG = 320;

/** Stands for the direction behind the observer, whose image is at infinity. */
const DISTANT_POINT: Point = [1e9, 0];

const AZIMUTH_STEP_DEG = 5;

/** The limit of `scale` as a fraction of the width, for a field of view of at least 75°. */
const MAX_RELATIVE_SCALE = 0.74;

/** The band below the horizon, which holds the compass points. */
export const GROUND_HEIGHT = 30;

export function createViewport(width: number, height: number): Viewport {
  return { width, height, horizonY: height - GROUND_HEIGHT };
}

/** The stereographic projection about a point on the horizon. It preserves shapes. */
export function createStereographicProjection(
  viewport: Viewport,
  azimuthDeg: number,
  scale: number,
): SkyProjection {
  function projectPosition(position: HorizontalPosition): Point {
    const altitude = convertToRadians(position.altitudeDeg);
    const offset = convertToRadians(position.azimuthDeg - azimuthDeg);
    const divisor = 1 + Math.cos(altitude) * Math.cos(offset);
    if (divisor === 0) return DISTANT_POINT;
    return [
      viewport.width / 2 + (2 * scale * Math.cos(altitude) * Math.sin(offset)) / divisor,
      viewport.horizonY - (2 * scale * Math.sin(altitude)) / divisor,
    ];
  }
  return { ...viewport, azimuthDeg, scale, maxFigureAltitudeDeg: 90, projectPosition };
}

/** Braun's cylindrical projection, whose views can be joined. The zenith is 2 × `scale` high. */
export function createPanoramaProjection(
  viewport: Viewport,
  azimuthDeg: number,
  scale: number,
): SkyProjection {
  return {
    ...viewport,
    azimuthDeg,
    scale,
    maxFigureAltitudeDeg: PANORAMA_MAX_FIGURE_ALTITUDE_DEG,
    projectPosition: (position) => [
      viewport.width / 2 + scale * convertToRadians(wrapDegrees(position.azimuthDeg - azimuthDeg)),
      viewport.horizonY - 2 * scale * Math.tan(convertToRadians(position.altitudeDeg) / 2),
    ],
  };
}

/** A chart of nearly the whole sky, on which the Sun's paths of different dates are comparable. */
export function createEquirectangularProjection(
  viewport: Viewport,
  azimuthDeg: number,
  zenithY: number,
): SkyProjection {
  const { width, horizonY } = viewport;
  const scale = width / convertToRadians(CHART_FIELD_OF_VIEW_DEG);
  const panorama = createPanoramaProjection(viewport, azimuthDeg, scale);
  return {
    ...panorama,
    projectPosition: (position) => [
      panorama.projectPosition(position)[0],
      horizonY - ((horizonY - zenithY) * position.altitudeDeg) / 90,
    ],
  };
}

/**
 * Returns the stereographic view that shows `targets`, at least one, at the largest scale that keeps
 * them inside `margins`.
 */
export function fitProjection(
  viewport: Viewport,
  targets: HorizontalPosition[],
  margins: { side: number; top: number },
): SkyProjection {
  const halfWidth = viewport.width / 2;

  function getMaxScale(azimuthDeg: number): number {
    const { projectPosition } = createStereographicProjection(viewport, azimuthDeg, 1);
    const scales = targets
      .map(projectPosition)
      .flatMap(([x, y]) => [
        (halfWidth - margins.side) / Math.abs(x - halfWidth),
        (viewport.horizonY - margins.top) / Math.abs(viewport.horizonY - y),
      ]);
    return Math.min(...scales);
  }

  const azimuthsDeg = Array.from(
    { length: 360 / AZIMUTH_STEP_DEG },
    (_, index) => targets[0].azimuthDeg + index * AZIMUTH_STEP_DEG,
  );
  const scales = azimuthsDeg.map(getMaxScale);
  const bestScale = Math.max(...scales);
  return createStereographicProjection(
    viewport,
    azimuthsDeg[scales.indexOf(bestScale)] % 360,
    Math.min(bestScale, MAX_RELATIVE_SCALE * viewport.width),
  );
}

/** Whether `point` is within `margin` of the viewport. */
export function isInViewport({ width, height }: Viewport, [x, y]: Point, margin = 0): boolean {
  return x >= -margin && x <= width + margin && y >= -margin && y <= height + margin;
}
