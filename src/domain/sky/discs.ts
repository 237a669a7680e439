import { RAD2DEG } from 'astronomy-engine';

import { clamp } from '../numeric';

export const SUN_RADIUS_KM = 695_700;
export const MOON_RADIUS_KM = 1737;

/** An eclipsed disc and the disc or shadow that covers it. */
export interface DiscPair {
  radiusDeg: number;
  coverRadiusDeg: number;
  /** The angle between the two centers. */
  separationDeg: number;
}

export function getAngularRadiusDeg(radiusKm: number, distanceKm: number): number {
  return Math.asin(radiusKm / distanceKm) * RAD2DEG;
}

/** Returns the separation at which the partial phase begins and ends. */
export function getOuterContactDeg({ radiusDeg, coverRadiusDeg }: DiscPair): number {
  return radiusDeg + coverRadiusDeg;
}

/** Returns the separation at which the total or annular phase begins and ends. */
export function getInnerContactDeg({ radiusDeg, coverRadiusDeg }: DiscPair): number {
  return Math.abs(radiusDeg - coverRadiusDeg);
}

/** Returns the area of the circle with `radius` that lies beyond the two circles' common chord. */
function getSegmentArea(radius: number, otherRadius: number, separation: number): number {
  const cosine = (separation ** 2 + radius ** 2 - otherRadius ** 2) / (2 * separation * radius);
  // Clamping covers disjoint and nested circles, whose segments are empty or complete.
  const angle = 2 * Math.acos(clamp(cosine, -1, 1));
  return (radius ** 2 * (angle - Math.sin(angle))) / 2;
}

/** Returns the covered fraction of the disc's diameter, which is 1 or more in totality. */
export function getEclipseMagnitude(discs: DiscPair): number {
  return (getOuterContactDeg(discs) - discs.separationDeg) / (2 * discs.radiusDeg);
}

/** Returns the covered share of an eclipsed disc's area: 100 in totality, otherwise 1 to 99. */
export function getObscurationPercent(discs: DiscPair): number {
  if (getEclipseMagnitude(discs) >= 1) return 100;
  const { radiusDeg, coverRadiusDeg, separationDeg } = discs;
  const coveredArea =
    getSegmentArea(radiusDeg, coverRadiusDeg, separationDeg) +
    getSegmentArea(coverRadiusDeg, radiusDeg, separationDeg);
  return clamp(Math.round((100 * coveredArea) / (Math.PI * radiusDeg ** 2)), 1, 99);
}
