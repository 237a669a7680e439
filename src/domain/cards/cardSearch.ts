import { createSearchKey } from '../place/searchKey';
import type { CardTemplate } from './cardTemplate';
import { CARDS, getCardNumber } from './catalogue';

interface IndexEntry {
  card: CardTemplate;
  cardNumber: number;
  wordKeys: string[];
}

function listWordKeys(text: string): string[] {
  return text
    .split(/\s+/)
    .map(createSearchKey)
    .filter((key) => key !== '');
}

/** A term matches anywhere in a word, because German titles are compounds: `mond` in `Schneemond`. */
function matchesTerm({ cardNumber, wordKeys }: IndexEntry, term: string): boolean {
  return Number(term) === cardNumber || wordKeys.some((key) => key.includes(term));
}

/**
 * Returns a search over the card numbers and the result of `getSearchableText`. A card must match
 * every word of `searchText`, and a blank `searchText` matches every card.
 */
export function createCardSearch(
  getSearchableText: (card: CardTemplate) => string,
): (searchText: string) => CardTemplate[] {
  // The first search builds the index, so opening the album does not.
  let index: IndexEntry[] | undefined;

  return function searchCards(searchText) {
    if (searchText.trim() === '') return CARDS;
    const terms = listWordKeys(searchText);
    if (terms.length === 0) return [];
    index ??= CARDS.map((card) => ({
      card,
      cardNumber: getCardNumber(card),
      wordKeys: listWordKeys(getSearchableText(card)),
    }));
    return index
      .filter((entry) => terms.every((term) => matchesTerm(entry, term)))
      .map(({ card }) => card);
  };
}
