import type { CardTheme } from '../cards/cardTemplate';
import { getCard } from '../cards/catalogue';
import type { IsoDate } from '../time';
import { FACTS } from './factCatalogue';

/** The last date on which each fact, card and theme was shown; absent if it never was. */
export interface FactHistory {
  datesByFactId: Map<string, IsoDate>;
  datesByCardId: Map<string, IsoDate>;
  datesByTheme: Map<CardTheme, IsoDate>;
}

function setLatestDate<Key>(dates: Map<Key, IsoDate>, key: Key, date: IsoDate): void {
  const storedDate = dates.get(key);
  if (!storedDate || storedDate < date) dates.set(key, date);
}

/** Dates after `today` were stored while the clock was set ahead, and are ignored. */
export function createFactHistory(
  factShownDates: Partial<Record<string, IsoDate>>,
  today: IsoDate,
): FactHistory {
  const history: FactHistory = {
    datesByFactId: new Map(),
    datesByCardId: new Map(),
    datesByTheme: new Map(),
  };
  for (const { id, cardId } of FACTS) {
    const shownDate = factShownDates[id];
    if (!shownDate || shownDate > today) continue;
    history.datesByFactId.set(id, shownDate);
    setLatestDate(history.datesByCardId, cardId, shownDate);
    setLatestDate(history.datesByTheme, getCard(cardId).theme, shownDate);
  }
  return history;
}
