import earth from '@/data/cards/earth.json';
import europe from '@/data/cards/europe.json';
import moon from '@/data/cards/moon.json';
import northAmerica from '@/data/cards/north-america.json';
import planets from '@/data/cards/planets.json';
import shootingStars from '@/data/cards/shooting-stars.json';
import space from '@/data/cards/space.json';
import sunAndSeasons from '@/data/cards/sun-and-seasons.json';
import weather from '@/data/cards/weather.json';
import yourPlace from '@/data/cards/your-place.json';

import { getRarityLevel, type CardTemplate, type TriggerKind } from './cardTemplate';
import { evaluateCondition, type Measurements } from './condition';

/** Every card in album order. Tests validate the JSON, so it is not validated at launch. */
export const CARDS = [
  yourPlace,
  sunAndSeasons,
  moon,
  planets,
  shootingStars,
  weather,
  space,
  earth,
  europe,
  northAmerica,
].flat() as CardTemplate[];

const CARDS_BY_ID = new Map(CARDS.map((card) => [card.id, card]));

/** Returns `undefined` for an id that was stored by a version with other cards. */
export function findCard(cardId: string): CardTemplate | undefined {
  return CARDS_BY_ID.get(cardId);
}

export function getCard(cardId: string): CardTemplate {
  const card = findCard(cardId);
  if (!card) throw new RangeError(`cardId must be in the catalogue, received "${cardId}"`);
  return card;
}

/** Returns the one-based index of `card` in album order. */
export function getCardNumber(card: CardTemplate): number {
  return CARDS.indexOf(card) + 1;
}

export function compareRarityDescending(first: CardTemplate, second: CardTemplate): number {
  return getRarityLevel(second.rarity) - getRarityLevel(first.rarity);
}

/** Returns the cards whose trigger matches, by descending rarity and then descending priority. */
export function findMatchingCards(kind: TriggerKind, measurements: Measurements): CardTemplate[] {
  return CARDS.filter(
    ({ trigger }) => trigger.kind === kind && evaluateCondition(trigger.condition, measurements),
  ).sort(
    (first, second) =>
      compareRarityDescending(first, second) ||
      (second.priority ?? 0) - (first.priority ?? 0) ||
      getCardNumber(first) - getCardNumber(second),
  );
}
