import { findSkyEvents } from '@/domain/sky/findSkyEvents';
import type { SkyPlace } from '@/domain/sky/skyDay';
import type { SkyEventKind } from '@/domain/sky/skyEvent';
import { MINUTE_MS } from '@/domain/time';

/** Returns the only event of `kind` with the pack date `date`. */
export function getOnlyEvent(kind: SkyEventKind, place: SkyPlace, date: string) {
  const events = findSkyEvents(place, date, 1, [kind]);
  if (events.length !== 1) {
    throw new RangeError(`expected 1 ${kind} event on ${date}, received ${events.length}`);
  }
  return events[0];
}

export function getErrorMinutes(actual: number | undefined, expectedIsoTime: string) {
  return Math.abs(Number(actual) - Date.parse(expectedIsoTime)) / MINUTE_MS;
}
