import type { OwnedCards } from '../album/album';
import type { CardTemplate } from '../cards/cardTemplate';
import type { Coordinates } from '../place/place';
import { countDaysBetween, type IsoDate } from '../time';
import { getSeason, type Season } from './season';

export interface SeasonBookInput {
  /** The catalogue in album order. */
  cards: CardTemplate[];
  ownedCards: OwnedCards;
  place: Coordinates;
  /** The local date at `place`. */
  today: IsoDate;
}

export interface SeasonEntry {
  card: CardTemplate;
  /** Whether the card was seen within the page's dates; a sighting on other dates does not count. */
  isCollected: boolean;
}

export type SeasonStatus =
  | { kind: 'upcoming'; daysUntilStart: number }
  /** `daysLeft` includes today, so it is 1 on the last day. */
  | { kind: 'current'; daysLeft: number }
  | { kind: 'ended' };

export interface SeasonPage extends Season {
  status: SeasonStatus;
  /** The cards that complete the page. */
  entries: SeasonEntry[];
  /** The cards outside the completion share. */
  bonusEntries: SeasonEntry[];
  /** The number of collected `entries`. */
  collectedCount: number;
  /** From 0 to 1. */
  completionShare: number;
  isComplete: boolean;
}

export function isCardOnPage({ seasonId }: CardTemplate, season: Season): boolean {
  return seasonId === season.name || seasonId === season.quarter;
}

export function isCollectedInSeason(
  card: CardTemplate,
  season: Season,
  ownedCards: OwnedCards,
): boolean {
  return ownedCards[card.id]?.seasonIndexes.includes(season.index) ?? false;
}

function getSeasonStatus({ startDate, endDate }: Season, today: IsoDate): SeasonStatus {
  if (today < startDate)
    return { kind: 'upcoming', daysUntilStart: countDaysBetween(today, startDate) };
  if (today > endDate) return { kind: 'ended' };
  return { kind: 'current', daysLeft: countDaysBetween(today, endDate) + 1 };
}

export function buildSeasonPage(seasonIndex: number, input: SeasonBookInput): SeasonPage {
  const season = getSeason(seasonIndex, input.place);
  const allEntries = input.cards
    .filter((card) => isCardOnPage(card, season))
    .map((card) => ({ card, isCollected: isCollectedInSeason(card, season, input.ownedCards) }));
  const entries = allEntries.filter(({ card }) => !card.isSeasonBonus);
  const collectedCount = entries.filter(({ isCollected }) => isCollected).length;
  const completionShare = entries.length > 0 ? collectedCount / entries.length : 0;
  return {
    ...season,
    status: getSeasonStatus(season, input.today),
    entries,
    bonusEntries: allEntries.filter(({ card }) => card.isSeasonBonus),
    collectedCount,
    completionShare,
    isComplete: completionShare === 1,
  };
}
