import type { SkyEvent } from '../sky/skyEvent';
import type { EpochMs } from '../time';

/** Returns the next event that is visible only from other places, preferring a major one. */
export function findDistantEvent(events: SkyEvent[], now: EpochMs): SkyEvent | undefined {
  const distantEvents = events.filter(({ visibleHere, end }) => !visibleHere && end > now);
  return distantEvents.find(({ significance }) => significance === 'major') ?? distantEvents.at(0);
}
