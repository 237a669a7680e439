import { Body } from 'astronomy-engine';

import type { Coordinates } from '../place/place';
import type { HorizontalPosition } from '../sky/positions';
import type { SkyEvent } from '../sky/skyEvent';
import { getDefaultTarget } from './directions';
import type { Night } from './night';
import type { Planet } from './skyBodies';
import { getLitFraction, type SkyScene } from './skyScene';
import type { ConstellationId } from './starCatalogue';
import type { Constellation } from './starField';

export type Headline =
  | { kind: 'event'; event: SkyEvent }
  | { kind: 'planets'; planets: Planet[]; hasMoon: boolean }
  | { kind: 'constellation'; constellationId: ConstellationId }
  | { kind: 'polarDay' | 'whiteNight' | 'crescent' | 'moonlight' | 'stars' };

const MAX_CRESCENT_LIT_FRACTION = 0.4;
const MIN_CONSTELLATION_ALTITUDE_DEG = 20;

/** Selects the most notable sight of `night`, which `scene` shows. */
export function selectHeadline(night: Night, scene: SkyScene, events: SkyEvent[]): Headline {
  const majorEvents = events.filter(
    ({ packDate, significance, visibleHere, kind }) =>
      packDate === night.date && significance === 'major' && visibleHere && kind !== 'solarEclipse',
  );
  const event = majorEvents.find(({ kind }) => kind === 'lunarEclipse') ?? majorEvents.at(0);
  if (event) return { kind: 'event', event };
  if (night.kind === 'polarDay' || night.kind === 'whiteNight') return { kind: night.kind };

  const moon = scene.bodies.find((item) => item.body === Body.Moon);
  const planets = scene.bodies.flatMap(({ body }) =>
    body === Body.Sun || body === Body.Moon ? [] : body,
  );
  if (planets.length > 0) return { kind: 'planets', planets, hasMoon: moon !== undefined };
  if (moon) {
    return { kind: getLitFraction(moon) < MAX_CRESCENT_LIT_FRACTION ? 'crescent' : 'moonlight' };
  }
  const constellation = findFeaturedConstellation(scene);
  return constellation
    ? { kind: 'constellation', constellationId: constellation.id }
    : { kind: 'stars' };
}

function findFeaturedConstellation({ constellations }: SkyScene): Constellation | undefined {
  return constellations.find(({ center }) => center.altitudeDeg >= MIN_CONSTELLATION_ALTITUDE_DEG);
}

/** Returns the positions, at least one, that a view of `scene` must contain to show its headline. */
export function listFeaturedTargets(scene: SkyScene, place: Coordinates): HorizontalPosition[] {
  const sun = scene.bodies.find(({ body }) => body === Body.Sun);
  if (sun) return [sun];
  if (scene.bodies.length > 0) return scene.bodies;
  return [findFeaturedConstellation(scene)?.center ?? getDefaultTarget(place)];
}
