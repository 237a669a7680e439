import { useMemo } from 'react';

import { includesDate } from '@/domain/album/dateRanges';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { predictNewCardDates, type NewCardDates } from '@/domain/skyView/newCardDates';
import { addDays, type IsoDate } from '@/domain/time';

import { useObservable, useRuntime } from './RuntimeContext';
import { useOwnedCards } from './useAlbum';
import { useToday } from './useNow';

/** Returns the date of the first pack that can still be opened. */
export function useNextPackDate(): IsoDate {
  const { openedDateRanges } = useObservable(useRuntime().database.album);
  const today = useToday();
  return includesDate(openedDateRanges, today) ? addDays(today, 1) : today;
}

export function useNewCardDates(events: SkyEvent[] | null): NewCardDates {
  const ownedCards = useOwnedCards();
  const nextPackDate = useNextPackDate();
  return useMemo(
    () => predictNewCardDates(events ?? [], nextPackDate, ownedCards),
    [events, nextPackDate, ownedCards],
  );
}
