import { Body } from 'astronomy-engine';

import type { SkyBody } from '@/domain/skyView/skyBodies';
import type { SkyScene } from '@/domain/skyView/skyScene';
import type { Constellation } from '@/domain/skyView/starField';

import { getPolarPoint, type Point } from '../drawing';
import type { SkyProjection } from './projection';

export interface BodyDisc {
  appearance: SkyBody;
  center: Point;
  radius: number;
  /** The clockwise rotation of the direction of the zenith from the top of the view. */
  zenithAngleDeg: number;
}

/** A scene laid out in a viewport. The drawing and the labels are both derived from it. */
export interface SkyView {
  scene: SkyScene;
  projection: SkyProjection;
  discs: BodyDisc[];
  constellations: Constellation[];
}

const PLANET_RADII = { Venus: 5, Jupiter: 4.4, Mars: 3.6, Saturn: 3.4, Mercury: 3, Uranus: 2.4 };

const MIN_DISC_GAP = 5;
const TRUE_MOON_RADIUS_DEG = 0.26;

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function isCoveredByDisc(discs: BodyDisc[], point: Point): boolean {
  return discs.some(({ center, radius }) => getDistance(center, point) < radius);
}

/** Clockwise from the +x axis, as in `getPolarPoint`. */
function getDirectionDeg(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

/**
 * Discs are larger than in reality. One that has risen is moved above the horizon, and one that an
 * earlier disc would cover is moved outwards in its true direction.
 */
function layOutDiscs(bodies: SkyBody[], projection: SkyProjection, moonRadius: number): BodyDisc[] {
  const discs: BodyDisc[] = [];
  for (const appearance of bodies) {
    const { body, altitudeDeg, azimuthDeg } = appearance;
    const radius = body === Body.Sun || body === Body.Moon ? moonRadius : PLANET_RADII[body];
    const trueCenter = projection.projectPosition(appearance);
    const pointBelow = projection.projectPosition({ azimuthDeg, altitudeDeg: altitudeDeg - 1 });
    const clearance = radius * Math.min(1, altitudeDeg / TRUE_MOON_RADIUS_DEG);
    const raisedCenter: Point = [
      trueCenter[0],
      Math.min(trueCenter[1], projection.horizonY - clearance),
    ];
    const center = discs.reduce((point, other) => {
      const minDistance = other.radius + radius + MIN_DISC_GAP;
      if (getDistance(other.center, point) >= minDistance) return point;
      const directionDeg = getDirectionDeg(
        projection.projectPosition(other.appearance),
        trueCenter,
      );
      return getPolarPoint(other.center, minDistance, directionDeg);
    }, raisedCenter);
    const zenithAngleDeg = getDirectionDeg(pointBelow, trueCenter) + 90;
    discs.push({ appearance, center, radius, zenithAngleDeg });
  }
  return discs;
}

/** `moonRadius` is also the radius of the Sun. */
export function createSkyView(
  scene: SkyScene,
  projection: SkyProjection,
  moonRadius: number,
): SkyView {
  return {
    scene,
    projection,
    discs: layOutDiscs(scene.bodies, projection, moonRadius),
    constellations: scene.constellations.filter(
      ({ center }) => center.altitudeDeg <= projection.maxFigureAltitudeDeg,
    ),
  };
}
