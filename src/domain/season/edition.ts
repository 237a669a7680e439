import type { IsoDate } from '../time';
import { CALENDAR_QUARTERS, SEASONS_PER_EDITION } from './season';
import { getSeasonIndex } from './seasonIndex';
import { buildSeasonPage, type SeasonBookInput, type SeasonPage } from './seasonPage';

/** One year of the season book, from 1 December to 30 November. */
export interface Edition {
  /** 1 for the First Edition. */
  number: number;
  startDate: IsoDate;
  /** Inclusive. */
  endDate: IsoDate;
  pages: SeasonPage[];
}

/** Returns the latest edition that can be read on `today`: 1 until the second edition starts. */
export function getCurrentEditionNumber(today: IsoDate): number {
  return Math.max(1, Math.floor(getSeasonIndex(today) / SEASONS_PER_EDITION) + 1);
}

export function buildEdition(editionNumber: number, input: SeasonBookInput): Edition {
  const firstSeasonIndex = (editionNumber - 1) * SEASONS_PER_EDITION;
  const pages = CALENDAR_QUARTERS.map((_, pageIndex) =>
    buildSeasonPage(firstSeasonIndex + pageIndex, input),
  );
  return {
    number: editionNumber,
    startDate: pages[0].startDate,
    endDate: pages[pages.length - 1].endDate,
    pages,
  };
}
