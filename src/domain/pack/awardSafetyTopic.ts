import type { SafetyTopic } from '../cards/cardTemplate';
import { findFact } from '../facts/factCatalogue';
import type { AwardedCard } from './awardedCards';

/** The topic of the award's fact takes precedence over that of its card. */
export function findAwardSafetyTopic({ card, factId }: AwardedCard): SafetyTopic | undefined {
  const fact = factId === undefined ? undefined : findFact(factId);
  return fact?.safetyTopic ?? card.safetyTopic;
}
