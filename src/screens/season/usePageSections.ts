import { useMemo } from 'react';

import type { CardMark, GridHeading, GridItem, GridSection } from '@/components/cardGrid/gridTypes';
import type { IconName } from '@/components/Icon';
import type { SeasonName } from '@/domain/season/season';
import type { SeasonEntry, SeasonPage } from '@/domain/season/seasonPage';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useOwnedCards } from '@/state/useAlbum';

const SEASON_ICONS: Record<SeasonName, IconName> = {
  winter: 'snow',
  spring: 'flower',
  summer: 'sunny',
  autumn: 'leaf',
};

/** Returns the counted cards of `page`, then its bonus cards. */
export function usePageSections(page: SeasonPage): GridSection[] {
  const { t } = useLocalizer();
  const ownedCards = useOwnedCards();

  return useMemo(() => {
    const uncountedMark: CardMark = page.status.kind === 'current' ? 'findAgain' : 'notCounted';

    function createItem({ card, isCollected }: SeasonEntry): GridItem {
      const tier = ownedCards[card.id]?.tier;
      return { card, tier, mark: tier && (isCollected ? 'counted' : uncountedMark) };
    }

    function createSection(
      key: string,
      entries: SeasonEntry[],
      heading: Omit<GridHeading, 'progress'>,
    ): GridSection {
      const foundCount = entries.filter(({ isCollected }) => isCollected).length;
      return {
        key,
        heading: { ...heading, progress: { foundCount, totalCount: entries.length } },
        items: entries.map(createItem),
      };
    }

    return [
      createSection('counted', page.entries, {
        icon: SEASON_ICONS[page.name],
        title: t(`season.cardHeadings.${page.name}`),
      }),
      createSection('bonus', page.bonusEntries, { icon: 'star', title: t('season.bonusHeading') }),
    ];
  }, [page, ownedCards, t]);
}
