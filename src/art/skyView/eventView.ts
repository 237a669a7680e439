import { clamp } from '@/domain/numeric';
import type { SkyEvent, SkyEventKind } from '@/domain/sky/skyEvent';
import type { EventScene } from '@/domain/skyView/eventScene';

import { createEquirectangularProjection, fitProjection, type Viewport } from './projection';
import { createSkyView, getDistance, type SkyView } from './skyView';

/** The radius of the Moon or the Sun in the events whose subject it is. */
const SUBJECT_RADII: Partial<Record<SkyEventKind, number>> = {
  moonPhase: 36,
  goldenHandle: 38,
  fullMoon: 40,
  lunarEclipse: 42,
  solarEclipse: 38,
  moonConjunction: 20,
  sunTimeExtreme: 20,
};

const DEFAULT_RADIUS = 14;
const LABEL_MARGIN = 24;
const FIGURE_MARGIN = 4;

const MIN_MOON_RADIUS = 7;
const STAR_CLUSTER_RADIUS = 5;

/** Frames the targets of `event` in the part of `viewport` below `topInset`. */
export function createEventView(
  event: SkyEvent,
  { scene, targets }: EventScene,
  viewport: Viewport,
  topInset: number,
): SkyView {
  const radius = SUBJECT_RADII[event.kind] ?? DEFAULT_RADIUS;
  if (scene.sunPath) {
    const chart = createEquirectangularProjection(viewport, targets[0].azimuthDeg, topInset);
    return createSkyView(scene, chart, radius);
  }

  const figure = scene.constellations.find(({ id }) => id === scene.subjectConstellationId);
  const margin = figure ? FIGURE_MARGIN : radius + LABEL_MARGIN;
  const projection = fitProjection(viewport, figure?.lines.flat() ?? targets, {
    side: margin,
    top: topInset + margin,
  });
  if (event.kind !== 'moonConjunction' || !event.skyCoordinates) {
    return createSkyView(scene, projection, radius);
  }
  // Unlike a planet, a star cluster is not moved aside, so the Moon must be small enough.
  const [moon, cluster] = targets.map(projection.projectPosition);
  const clearRadius = getDistance(moon, cluster) - STAR_CLUSTER_RADIUS;
  return createSkyView(scene, projection, clamp(clearRadius, MIN_MOON_RADIUS, radius));
}
