import type { SafetyTopic } from '@/domain/cards/cardTemplate';
import { getRecordFields } from '@/domain/cards/recordFields';
import { getFactTeaser } from '@/domain/facts/factTeaser';
import type { AwardedCard } from '@/domain/pack/awardedCards';
import { findAwardSafetyTopic } from '@/domain/pack/awardSafetyTopic';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useFactText } from '@/state/useFactText';
import type { Localizer } from '@/translations/localizer';

interface AwardTexts {
  /** New card, sighting count or new tier. */
  headline: string;
  /** Why the card was earned, or the teaser of its fact. */
  reason: string;
  newRecords: string[];
  safetyTopic: SafetyTopic | undefined;
}

function formatHeadline({ t }: Localizer, award: AwardedCard): string {
  const { card, sightings, tier, previousTier } = award;
  if (sightings === 1)
    return t(card.rarity === 'legendary' ? 'pack.reveal.newLegendary' : 'pack.reveal.newCard');
  if (previousTier) return t(tier === 'gold' ? 'pack.reveal.nowGold' : 'pack.reveal.nowSilver');
  return t('pack.reveal.sightings', { sightings });
}

function formatNewRecords(localizer: Localizer, award: AwardedCard): string[] {
  const { t, formatContent, formatQuantity } = localizer;
  return getRecordFields(award.card)
    .filter(({ id }) => award.improvedRecordIds.includes(id))
    .map((field) =>
      t('pack.reveal.newRecord', {
        label: formatContent(field, 'label'),
        value: formatQuantity(Number(award.triggerMeasurements[field.measurement]), field.unit),
      }),
    );
}

export function useAwardTexts(award: AwardedCard): AwardTexts {
  const { card, factId, triggerMeasurements } = award;
  const localizer = useLocalizer();
  const factText = useFactText(factId);
  return {
    headline: formatHeadline(localizer, award),
    reason: factText
      ? getFactTeaser(factText)
      : localizer.formatContent(card, 'reason', triggerMeasurements),
    newRecords: formatNewRecords(localizer, award),
    safetyTopic: findAwardSafetyTopic(award),
  };
}
