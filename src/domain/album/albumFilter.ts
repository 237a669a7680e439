import type { CardTemplate, CardTheme, Rarity } from '../cards/cardTemplate';
import { CARDS } from '../cards/catalogue';
import type { OwnedCards } from './album';
import type { Tier } from './tier';

/** A `null` criterion matches every card. */
export interface AlbumFilter {
  theme: CardTheme | null;
  rarity: Rarity | null;
  tier: Tier | null;
}

export const EMPTY_FILTER: AlbumFilter = { theme: null, rarity: null, tier: null };

export function isFilterActive(filter: AlbumFilter): boolean {
  return Object.values(filter).some((criterion) => criterion !== null);
}

/** Returns the cards that meet every criterion, in album order. Only a found card has a tier. */
export function filterCards(
  { theme, rarity, tier }: AlbumFilter,
  ownedCards: OwnedCards,
): CardTemplate[] {
  return CARDS.filter(
    (card) =>
      (theme === null || card.theme === theme) &&
      (rarity === null || card.rarity === rarity) &&
      (tier === null || ownedCards[card.id]?.tier === tier),
  );
}
