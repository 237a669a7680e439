import type { Place } from '@/domain/place/place';
import { createEventCache, type EventCache } from '@/domain/skyView/eventCache';

let latestEntry: { key: string; cache: EventCache } | undefined;

/** Returns the event cache for `place`. It is kept until the coordinates or the zone change. */
export function getEventCache(place: Place): EventCache {
  const key = `${place.latRounded},${place.lonRounded},${place.timezone}`;
  if (latestEntry?.key !== key) latestEntry = { key, cache: createEventCache(place) };
  return latestEntry.cache;
}
