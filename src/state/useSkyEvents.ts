import { startTransition, useEffect, useState } from 'react';

import { MAX_PACK_DATE_SHIFT_DAYS, type SkyEvent } from '@/domain/sky/skyEvent';
import type { EventCache } from '@/domain/skyView/eventCache';
import { LISTED_DAY_COUNT } from '@/domain/skyView/eventList';
import { addDays, type IsoDate } from '@/domain/time';
import { getEventCache } from '@/usecases/skyEventCache';

import { useToday } from './useNow';
import { usePlace } from './usePlace';

/**
 * Computes one date of the range in each task, so that frames and touches are handled in between.
 * Returns `null` at first; after a change of range, it returns the previous events until done.
 */
function useSkyEvents(startDate: IsoDate, dayCount: number): SkyEvent[] | null {
  const cache = getEventCache(usePlace());
  const [result, setResult] = useState<{ cache: EventCache; events: SkyEvent[] }>();

  useEffect(() => {
    let timerId = setTimeout(runStep, 0);
    function runStep(): void {
      const events = cache.readEvents(startDate, dayCount);
      if (events) return startTransition(() => setResult({ cache, events }));
      cache.computeNextDate(startDate, dayCount);
      timerId = setTimeout(runStep, 0);
    }
    return () => clearTimeout(timerId);
  }, [cache, startDate, dayCount]);

  return result?.cache === cache ? result.events : null;
}

/** Returns the events of the next `LISTED_DAY_COUNT` dates and of the night that began yesterday. */
export function useUpcomingSkyEvents(): SkyEvent[] | null {
  return useSkyEvents(addDays(useToday(), -1), LISTED_DAY_COUNT + 1);
}

/** Returns the events of yesterday and today, in the first render if they are cached. */
export function useCurrentNightEvents(): SkyEvent[] | null {
  const yesterday = addDays(useToday(), -1);
  const cachedEvents = getEventCache(usePlace()).readEvents(yesterday, 2);
  const computedEvents = useSkyEvents(yesterday, 2);
  return cachedEvents ?? computedEvents;
}

/** Returns the event as seen from the current place. `date` must be a valid date. */
export function useSkyEvent(eventId: string, date: IsoDate): SkyEvent | 'loading' | 'notFound' {
  const cachedEvents = getEventCache(usePlace()).readEvents(date, 1);
  const nearbyEvents = useSkyEvents(
    addDays(date, -MAX_PACK_DATE_SHIFT_DAYS),
    2 * MAX_PACK_DATE_SHIFT_DAYS + 1,
  );
  const event = (nearbyEvents ?? cachedEvents)?.find(({ id }) => id === eventId);
  return event ?? (nearbyEvents ? 'notFound' : 'loading');
}
