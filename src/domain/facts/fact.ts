import type { SafetyTopic } from '../cards/cardTemplate';
import type { Measurements } from '../cards/condition';
import type { LocalizedFields } from '../locale/locale';

export interface Fact extends LocalizedFields<'text' | 'kidsText'> {
  /** Permanent, because the album stores it. */
  id: string;
  cardId: string;
  /** Ids of `FactTag` entries. A sky or weather tag reserves the fact for a matching day. */
  tags: string[];
  /** The name of the formula that computes the values of the texts' placeholders. */
  liveFormula: string | null;
  /** `name` is a proper name, displayed in both languages. `url` is absent for a computed fact. */
  source: { name: string; url?: string };
  safetyTopic?: SafetyTopic;
}

export const FACT_REASONS = ['sky', 'weather', 'newCard', 'place', 'leastRecent'] as const;

export interface DailyFact {
  factId: string;
  reason: (typeof FACT_REASONS)[number];
  /** The matching tag when `reason` is `sky`, `weather` or `place`. */
  matchedTag?: string;
  /** The result of the fact's `liveFormula`; empty for a static fact. */
  liveValues: Measurements;
}
