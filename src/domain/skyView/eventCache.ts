import { z } from 'zod/v3';

import { findSkyEvents } from '../sky/findSkyEvents';
import type { SkyPlace } from '../sky/skyDay';
import type { SkyEvent } from '../sky/skyEvent';
import { listDatesFrom, type IsoDate } from '../time';

/** The sky events of one place, computed one date at a time and at most once for each date. */
export interface EventCache {
  /** Returns the events of the range sorted by `peak`, or `null` if a date is not computed yet. */
  readEvents(startDate: IsoDate, dayCount: number): SkyEvent[] | null;
  /** Computes the first missing date of the range, if there is one. */
  computeNextDate(startDate: IsoDate, dayCount: number): void;
}

const supportedDateSchema = z.string().date().startsWith('20');

/** Whether `text` is a calendar date from 2000 to 2099. */
export function isSupportedDate(text: string): boolean {
  return supportedDateSchema.safeParse(text).success;
}

export function createEventCache(place: SkyPlace): EventCache {
  const eventsByDate = new Map<IsoDate, SkyEvent[]>();
  return {
    readEvents(startDate, dayCount) {
      const days = listDatesFrom(startDate, dayCount).map((date) => eventsByDate.get(date));
      if (!days.every((events) => events !== undefined)) return null;
      return days.flat().sort((first, second) => first.peak - second.peak);
    },
    computeNextDate(startDate, dayCount) {
      const missingDate = listDatesFrom(startDate, dayCount).find(
        (date) => !eventsByDate.has(date),
      );
      if (missingDate) eventsByDate.set(missingDate, findSkyEvents(place, missingDate, 1));
    },
  };
}
