import { wrapDegrees } from '@/domain/numeric';
import type { SkyBody } from '@/domain/skyView/skyBodies';
import type { SkyScene } from '@/domain/skyView/skyScene';

import type { Drawing, Point } from '../drawing';
import { drawSkyView } from './drawSkyView';
import { createPanoramaProjection, createViewport, GROUND_HEIGHT } from './projection';
import { createSkyView, getDistance, type SkyView } from './skyView';

/** Each tile is a bitmap on Android, so the panorama is split into several. */
export const TILE_COUNT = 6;
export const TILE_SPAN_DEG = 360 / TILE_COUNT;

/** The left edge of the first tile. It is between two compass points, so it divides neither. */
const SEAM_AZIMUTH_DEG = 22.5;

const ZENITH_MARGIN = 28;
const MOON_RADIUS = 17;
const TAP_RADIUS = 36;

/** Tiles overlap by this much, so that no gap shows between them at a fractional offset. */
const TILE_OVERLAP = 1;

function getScale(height: number): number {
  return (height - GROUND_HEIGHT - ZENITH_MARGIN) / 2;
}

export function getUnitsPerDegree(height: number): number {
  return (getScale(height) * Math.PI) / 180;
}

/** Returns the azimuth of the left edge of a tile. */
export function getTileAzimuthDeg(tileIndex: number): number {
  return SEAM_AZIMUTH_DEG + tileIndex * TILE_SPAN_DEG;
}

function createView(scene: SkyScene, width: number, height: number, azimuthDeg: number): SkyView {
  const viewport = createViewport(width, height);
  const projection = createPanoramaProjection(viewport, wrapDegrees(azimuthDeg), getScale(height));
  return createSkyView(scene, projection, MOON_RADIUS);
}

/** Returns all 360° as one view, in which labels can be laid out across the tiles' edges. */
export function createFullPanorama(scene: SkyScene, height: number): SkyView {
  return createView(scene, 360 * getUnitsPerDegree(height), height, SEAM_AZIMUTH_DEG + 180);
}

export function drawPanoramaTile(scene: SkyScene, height: number, tileIndex: number): Drawing {
  const unitsPerDegree = getUnitsPerDegree(height);
  const width = Math.ceil(TILE_SPAN_DEG * unitsPerDegree) + TILE_OVERLAP;
  const azimuthDeg = getTileAzimuthDeg(tileIndex) + width / 2 / unitsPerDegree;
  return drawSkyView(createView(scene, width, height, azimuthDeg));
}

interface PanoramaWindow {
  width: number;
  height: number;
  azimuthDeg: number;
}

/** Returns the body nearest to `point` in `window`, if it is within `TAP_RADIUS`. */
export function findBodyAt(
  scene: SkyScene,
  { width, height, azimuthDeg }: PanoramaWindow,
  point: Point,
): SkyBody | undefined {
  return createView(scene, width, height, azimuthDeg)
    .discs.filter(({ center }) => getDistance(center, point) <= TAP_RADIUS)
    .map((disc) => ({ ...disc, edgeDistance: getDistance(disc.center, point) - disc.radius }))
    .sort((first, second) => first.edgeDistance - second.edgeDistance)
    .at(0)?.appearance;
}
