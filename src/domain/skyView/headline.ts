import { Body } from 'astronomy-engine';

import type { Coordinates } from '../place/place';
import type { HorizontalPosition } from '../sky/positions';
import type { SkyEvent } from '../sky/skyEvent';
import type { EpochMs } from '../time';
import { getDefaultTarget } from './directions';
import type { Night } from './night';
import type { Planet } from './skyBodies';
import { getLitFraction, type SkyScene } from './skyScene';
import type { ConstellationId } from './starCatalogue';
import type { Constellation } from './starField';

export type Headline =
  | { kind: 'planets'; planets: Planet[]; hasMoon: boolean }
  | { kind: 'constellation'; constellationId: ConstellationId }
  | { kind: 'polarDay' | 'whiteNight' | 'crescent' | 'moonlight' | 'stars' };

const MAX_CRESCENT_LIT_FRACTION = 0.4;
const MIN_CONSTELLATION_ALTITUDE_DEG = 20;

/** Returns the major event of `night` that has not ended. An eclipse outranks its full moon. */
export function findFeaturedEvent(
  night: Night,
  events: SkyEvent[],
  now: EpochMs,
): SkyEvent | undefined {
  const majorEvents = events
    .filter(({ packDate, end }) => packDate === night.date && end > now)
    .filter(({ significance, visibleHere }) => significance === 'major' && visibleHere)
    .filter(({ kind }) => kind !== 'solarEclipse');
  return majorEvents.find(({ kind }) => kind === 'lunarEclipse') ?? majorEvents.at(0);
}

/** Selects the most notable sight in `scene`, for a night without a featured event. */
export function selectHeadline(night: Night, scene: SkyScene): Headline {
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
  // The sky is too bright for constellations, so the twilight itself is the subject.
  if (scene.constellations.length === 0) return [scene.lightSource];
  return [findFeaturedConstellation(scene)?.center ?? getDefaultTarget(place)];
}
