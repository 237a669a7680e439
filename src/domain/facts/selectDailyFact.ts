import type { OwnedCards } from '../album/album';
import type { CardTemplate } from '../cards/cardTemplate';
import { getCard } from '../cards/catalogue';
import type { Place } from '../place/place';
import { getSeason, type Season } from '../season/season';
import { getSeasonIndex } from '../season/seasonIndex';
import { isCardOnPage, isCollectedInSeason } from '../season/seasonPage';
import { addDays, type IsoDate } from '../time';
import { FACT_REASONS, type DailyFact, type Fact } from './fact';
import { FACTS } from './factCatalogue';
import { createFactHistory } from './factHistory';
import { FACT_TAGS, findMatchingTags, type FactTag, type TagContext } from './factTags';
import { computeLiveValues } from './liveFormulas';

export interface DailyFactInput extends TagContext {
  place: Place;
  date: IsoDate;
  ownedCards: OwnedCards;
  /** For each fact id, the last date on which it was the fact of the day. */
  factShownDates: Record<string, IsoDate>;
}

type Match = Pick<DailyFact, 'reason' | 'matchedTag'>;

/** Compared element by element; the lowest key is selected. `false` sorts before `true`. */
type SortKey = (boolean | number | IsoDate)[];

interface Candidate {
  fact: Fact;
  match: Match;
  sortKey: SortKey;
}

const FACT_COOLDOWN_DAYS = 300;
const CARD_COOLDOWN_DAYS = 21;

/** Sorts before every date. */
const NEVER_SHOWN = '';

/** Sky and weather tags by ascending priority. */
const RESERVING_TAG_IDS = FACT_TAGS.filter(({ kind }) => kind !== 'place')
  .map(({ id }) => id)
  .reverse();

function matchFact(fact: Fact, matchingTags: FactTag[], ownedCards: OwnedCards): Match {
  const tag = matchingTags.find(({ id }) => fact.tags.includes(id));
  if (tag && tag.kind !== 'place') return { reason: tag.kind, matchedTag: tag.id };
  if (!ownedCards[fact.cardId]) return { reason: 'newCard' };
  return tag ? { reason: 'place', matchedTag: tag.id } : { reason: 'leastRecent' };
}

/**
 * Returns a negative rank for a fact that matches the day's sky or weather, 0 for a fact without
 * such tags, and a positive rank for a fact that is reserved for another day. The magnitude is the
 * tag's priority, so a full-moon fact is first at full moon and among the last on other days.
 */
function getTagRank(fact: Fact, { matchedTag = '' }: Match): number {
  const matchedPriority = RESERVING_TAG_IDS.indexOf(matchedTag) + 1;
  if (matchedPriority > 0) return -matchedPriority;
  return fact.tags.reduce((rank, id) => Math.max(rank, RESERVING_TAG_IDS.indexOf(id) + 1), 0);
}

/**
 * Returns -1 for a card that the page of `season` still needs, 1 for a card that another page needs,
 * and otherwise 0. Deferring the latter keeps its facts out of their cooldown for that page.
 */
function getSeasonRank(card: CardTemplate, season: Season, ownedCards: OwnedCards): number {
  if (!card.seasonId || card.isSeasonBonus) return 0;
  if (!isCardOnPage(card, season)) return 1;
  return isCollectedInSeason(card, season, ownedCards) ? 0 : -1;
}

function createCandidates(input: DailyFactInput): Candidate[] {
  const { place, date, ownedCards, factShownDates } = input;
  const season = getSeason(getSeasonIndex(date), place);
  const history = createFactHistory(factShownDates, date);
  const matchingTags = findMatchingTags(input);
  const factCooldownStart = addDays(date, -FACT_COOLDOWN_DAYS);
  const cardCooldownStart = addDays(date, -CARD_COOLDOWN_DAYS);

  return FACTS.map((fact) => {
    const card = getCard(fact.cardId);
    const match = matchFact(fact, matchingTags, ownedCards);
    const factDate = history.datesByFactId.get(fact.id) ?? NEVER_SHOWN;
    const cardDate = history.datesByCardId.get(fact.cardId) ?? NEVER_SHOWN;
    const themeDate = history.datesByTheme.get(card.theme) ?? NEVER_SHOWN;
    const tagRank = getTagRank(fact, match);
    const seasonRank = getSeasonRank(card, season, ownedCards);
    const sortKey = [
      // A pack that is rebuilt after a move keeps its fact.
      factDate !== date,
      // Facts in their cooldown come after all others, the least recently shown first.
      factDate >= factCooldownStart ? factDate : NEVER_SHOWN,
      // Tags do not reserve the facts of a card that the current page needs.
      seasonRank < 0 ? Math.min(tagRank, 0) : tagRank,
      FACT_REASONS.indexOf(match.reason),
      ownedCards[fact.cardId] !== undefined,
      // A theme starts with its first fact in every season.
      themeDate === NEVER_SHOWN ? -Infinity : seasonRank,
      tagRank,
      factDate,
      cardDate >= cardCooldownStart ? cardDate : NEVER_SHOWN,
      themeDate,
    ];
    return { fact, match, sortKey };
  });
}

/** Returns the candidate with the lower sort key, or `first` if the keys are equal. */
function selectPreferredCandidate(first: Candidate, second: Candidate): Candidate {
  const index = first.sortKey.findIndex((value, keyIndex) => value !== second.sortKey[keyIndex]);
  return index >= 0 && second.sortKey[index] < first.sortKey[index] ? second : first;
}

/**
 * Selects a fact that is true at `place` on `date`: a match on the sky, then on the weather, then a
 * card not yet found, then a match on the place, then a card that the current season page needs,
 * then the least recently shown.
 */
export function selectDailyFact(input: DailyFactInput): DailyFact {
  let candidates = createCandidates(input);
  while (candidates.length > 0) {
    const { fact, match } = candidates.reduce(selectPreferredCandidate);
    // Formulas are the expensive step, so only the preferred candidate's is evaluated.
    const liveValues = computeLiveValues(fact, input.place, input.date);
    if (liveValues) return { factId: fact.id, ...match, liveValues };
    candidates = candidates.filter((candidate) => candidate.fact !== fact);
  }
  throw new RangeError(`FACTS has no fact that is true at ${input.place.id} on ${input.date}`);
}
