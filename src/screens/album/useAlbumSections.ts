import { useMemo } from 'react';

import { THEME_ICONS } from '@/components/card/themeIcons';
import type { GridItem, GridSection } from '@/components/cardGrid/gridTypes';
import { filterCards, type AlbumFilter } from '@/domain/album/albumFilter';
import { getThemeProgress } from '@/domain/album/albumProgress';
import { createCardSearch } from '@/domain/cards/cardSearch';
import { THEMES, type CardTemplate } from '@/domain/cards/cardTemplate';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useOwnedCards } from '@/state/useAlbum';

export interface AlbumQuery {
  filter: AlbumFilter;
  /** `null` while the search is closed. An open search covers every card and ignores `filter`. */
  searchText: string | null;
}

/** Returns one section for each theme with a card that matches the query. */
export function useAlbumSections({ filter, searchText }: AlbumQuery): GridSection[] {
  const { t, formatContent } = useLocalizer();
  const ownedCards = useOwnedCards();
  const searchCards = useMemo(
    () =>
      createCardSearch(
        (card) => `${formatContent(card, 'title')} ${t(`card.themes.${card.theme}`)}`,
      ),
    [formatContent, t],
  );

  return useMemo(() => {
    function createItem(card: CardTemplate): GridItem {
      const ownedCard = ownedCards[card.id];
      const mark = ownedCard?.isNew ? 'new' : undefined;
      return { card, tier: ownedCard?.tier, mark, isTitleVisible: searchText !== null };
    }

    const cards = searchText === null ? filterCards(filter, ownedCards) : searchCards(searchText);
    return THEMES.map((theme) => ({
      key: theme,
      heading: {
        icon: THEME_ICONS[theme],
        title: t(`card.themes.${theme}`),
        progress: getThemeProgress(theme, ownedCards),
      },
      items: cards.filter((card) => card.theme === theme).map(createItem),
    })).filter(({ items }) => items.length > 0);
  }, [filter, searchText, searchCards, ownedCards, t]);
}
