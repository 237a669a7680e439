import type { OwnedCards } from '../album/album';
import { getCard } from '../cards/catalogue';
import type { Place } from '../place/place';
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

function createCandidates(input: DailyFactInput): Candidate[] {
  const { date, ownedCards, factShownDates } = input;
  const history = createFactHistory(factShownDates, date);
  const matchingTags = findMatchingTags(input);
  const factCooldownStart = addDays(date, -FACT_COOLDOWN_DAYS);
  const cardCooldownStart = addDays(date, -CARD_COOLDOWN_DAYS);

  return FACTS.map((fact) => {
    const match = matchFact(fact, matchingTags, ownedCards);
    const factDate = history.datesByFactId.get(fact.id) ?? NEVER_SHOWN;
    const cardDate = history.datesByCardId.get(fact.cardId) ?? NEVER_SHOWN;
    const themeDate = history.datesByTheme.get(getCard(fact.cardId).theme) ?? NEVER_SHOWN;
    const sortKey = [
      // A pack that is rebuilt after a move keeps its fact.
      factDate !== date,
      // Facts in their cooldown come after all others, the least recently shown first.
      factDate >= factCooldownStart ? factDate : NEVER_SHOWN,
      getTagRank(fact, match),
      FACT_REASONS.indexOf(match.reason),
      ownedCards[fact.cardId] !== undefined,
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
 * card not yet found, then a match on the place, then the least recently shown.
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
