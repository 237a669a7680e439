import { useEffect, useReducer } from 'react';

import type { CardTemplate } from '@/domain/cards/cardTemplate';
import {
  createOccurrenceSearch,
  type Occurrence,
  type OccurrenceSearch,
} from '@/domain/cards/occurrenceSearch';
import type { Place } from '@/domain/place/place';
import type { IsoDate } from '@/domain/time';

import { useNextPackDate } from './useNewCardDates';
import { usePlace } from './usePlace';

const SLICE_BUDGET_MS = 10;

/** One entry for each card, replaced when the place or the first pack date changes. */
const searchCache = new Map<CardTemplate, { key: string; search: OccurrenceSearch }>();

function getSearch(card: CardTemplate, place: Place, firstPackDate: IsoDate): OccurrenceSearch {
  const key = `${place.id} ${place.timezone} ${firstPackDate}`;
  const entry = searchCache.get(card);
  if (entry?.key === key) return entry.search;
  const search = createOccurrenceSearch(card, place, firstPackDate);
  searchCache.set(card, { key, search });
  return search;
}

/**
 * Returns the next chance of the sky card `card` at the current place. The search starts after
 * `delayMs`, runs in tasks of `SLICE_BUDGET_MS`, and resumes where an earlier caller left it.
 */
export function useNextOccurrence(card: CardTemplate, delayMs: number): Occurrence {
  const search = getSearch(card, usePlace(), useNextPackDate());
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const isSearching = (): boolean => search.getResult().status === 'searching';
    function runSlice(): void {
      const deadline = performance.now() + SLICE_BUDGET_MS;
      while (isSearching() && performance.now() < deadline) search.examineNextDate();
      if (isSearching()) timerId = setTimeout(runSlice);
      else forceRender();
    }
    let timerId = setTimeout(runSlice, delayMs);
    return () => clearTimeout(timerId);
  }, [search, delayMs]);

  return search.getResult();
}
