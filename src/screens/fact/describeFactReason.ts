import type { DailyFact } from '@/domain/facts/fact';
import { findFactTag } from '@/domain/facts/factTags';
import type { Localizer } from '@/translations/localizer';

/** Returns the selection reason of the fact of the day. An unknown `matchedTag` gets the neutral reason. */
export function describeFactReason(
  { reason, matchedTag }: DailyFact,
  { t, formatContent }: Localizer,
): string {
  const tag = matchedTag === undefined ? undefined : findFactTag(matchedTag);
  if (tag) return formatContent(tag, 'reason');
  return t(reason === 'newCard' ? 'fact.reasons.newCard' : 'fact.reasons.leastRecent');
}
