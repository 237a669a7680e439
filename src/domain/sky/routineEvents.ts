import type { IsoDate } from '../time';
import { createSkyEvent, type EventDraft } from './createSkyEvent';
import type { SkyDay } from './skyDay';
import type { SkyEvent } from './skyEvent';

/** In the order of `Date.prototype.getUTCDay`. */
const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

export type Weekday = (typeof WEEKDAYS)[number];

export function getWeekday(date: IsoDate): Weekday {
  return WEEKDAYS[new Date(date).getUTCDay()];
}

/** Returns the weekly repeat of an event that lasts for weeks, or no event if it is not visible. */
export function listRoutineEvent(
  day: SkyDay,
  draft: Omit<EventDraft, 'maximumAt' | 'significance'>,
): SkyEvent[] {
  if (!draft.viewing) return [];
  return [
    createSkyEvent(day, { ...draft, significance: 'routine', maximumAt: draft.viewing.peak }),
  ];
}
