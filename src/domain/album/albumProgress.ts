import type { CardTemplate, CardTheme } from '../cards/cardTemplate';
import { CARDS } from '../cards/catalogue';
import type { OwnedCards } from './album';

export interface Progress {
  foundCount: number;
  totalCount: number;
}

function getProgress(cards: CardTemplate[], ownedCards: OwnedCards): Progress {
  return { foundCount: cards.filter(({ id }) => ownedCards[id]).length, totalCount: cards.length };
}

/** An owned card whose id is not in the catalogue is not counted. */
export function getAlbumProgress(ownedCards: OwnedCards): Progress {
  return getProgress(CARDS, ownedCards);
}

export function getThemeProgress(theme: CardTheme, ownedCards: OwnedCards): Progress {
  const themeCards = CARDS.filter((card) => card.theme === theme);
  return getProgress(themeCards, ownedCards);
}
