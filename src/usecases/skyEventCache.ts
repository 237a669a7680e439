import type { Place } from '@/domain/place/place';
import { createEventCache, type EventCache } from '@/domain/skyView/eventCache';

const cachesByPlace = new WeakMap<Place, EventCache>();

/** Returns the one event cache that this process has for `place`. */
export function getEventCache(place: Place): EventCache {
  const cache = cachesByPlace.get(place) ?? createEventCache(place);
  cachesByPlace.set(place, cache);
  return cache;
}
