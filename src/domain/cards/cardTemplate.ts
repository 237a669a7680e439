import type { LocalizedFields } from '../locale/locale';
import type { SeasonId } from '../season/season';

export const THEMES = [
  'your-place',
  'sun-and-seasons',
  'moon',
  'planets',
  'shooting-stars',
  'weather',
  'space',
  'earth',
  'europe',
  'north-america',
] as const;

export type CardTheme = (typeof THEMES)[number];

/** From the most to the least frequent. */
export const RARITIES = ['common', 'uncommon', 'rare', 'epic', 'legendary'] as const;

export type Rarity = (typeof RARITIES)[number];

export type TriggerKind = 'weather' | 'sky' | 'fact' | 'place';

/** Selects the safety line that accompanies a card, event, fact or explainer. */
export type SafetyTopic = 'sun' | 'thunder' | 'wind' | 'ice' | 'cold' | 'heat';

export interface CardTemplate
  extends
    LocalizedFields<'title' | 'description' | 'kidsDescription' | 'hint'>,
    // `reason` says why a weather or sky card was earned; a fact card shows its fact instead.
    Partial<LocalizedFields<'reason'>> {
  id: string;
  theme: CardTheme;
  rarity: Rarity;
  /** `condition` is read by `evaluateCondition`. */
  trigger: { kind: TriggerKind; condition: string };
  /** Among matching cards of equal rarity, the highest value is awarded. The default is 0. */
  priority?: number;
  /** Ids of `RecordField` entries. */
  recordFields: string[];
  artRef: string;
  /** The card's page in every edition of the season book. */
  seasonId: SeasonId | null;
  /** Listed on its season page but excluded from the completion share. */
  isSeasonBonus?: boolean;
  safetyTopic?: SafetyTopic;
}

/** Returns 1 for common to 5 for legendary. */
export function getRarityLevel(rarity: Rarity): number {
  return RARITIES.indexOf(rarity) + 1;
}
