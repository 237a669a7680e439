import { useMemo, useState } from 'react';

import { CARDS } from '@/domain/cards/catalogue';
import { buildEdition, getCurrentEditionNumber, type Edition } from '@/domain/season/edition';
import type { SeasonPage } from '@/domain/season/seasonPage';
import { useOwnedCards } from '@/state/useAlbum';
import { useToday } from '@/state/useNow';
import { usePlace } from '@/state/usePlace';

interface SeasonBook {
  /** From the current edition to the First Edition. */
  editions: Edition[];
  edition: Edition;
  page: SeasonPage;
  selectEdition(edition: Edition): void;
  /** `seasonIndex` is a `SeasonPage.index`. */
  selectPage(seasonIndex: number): void;
}

function getDefaultPage({ pages }: Edition): SeasonPage {
  return pages.find(({ status }) => status.kind === 'current') ?? pages[0];
}

/** The book is open at today's page and follows the date, unless the user has selected another. */
export function useSeasonBook(): SeasonBook {
  const ownedCards = useOwnedCards();
  const place = usePlace();
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const editions = useMemo(() => {
    const editionCount = getCurrentEditionNumber(today);
    return Array.from({ length: editionCount }, (_, index) =>
      buildEdition(editionCount - index, { cards: CARDS, ownedCards, place, today }),
    );
  }, [ownedCards, place, today]);

  const isSelected = ({ index }: SeasonPage): boolean => index === selectedIndex;
  const defaultPage = getDefaultPage(editions[0]);
  const edition = editions.find(({ pages }) => pages.some(isSelected)) ?? editions[0];

  function selectPage(seasonIndex: number): void {
    setSelectedIndex(seasonIndex === defaultPage.index ? null : seasonIndex);
  }

  return {
    editions,
    edition,
    page: edition.pages.find(isSelected) ?? defaultPage,
    selectEdition: (selectedEdition) => selectPage(getDefaultPage(selectedEdition).index),
    selectPage,
  };
}
