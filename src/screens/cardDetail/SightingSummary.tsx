import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layoutStyles } from '@/components/layoutStyles';
import type { OwnedCard } from '@/domain/album/album';
import { getTier, GOLD_MIN_SIGHTINGS, isTierUpgrade } from '@/domain/album/tier';
import { findNextTier } from '@/domain/album/tierProgress';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { TIER_STYLES } from '@/styles/cardStyles';
import { radii, spacing } from '@/styles/tokens';

const SIGHTING_NUMBERS = Array.from({ length: GOLD_MIN_SIGHTINGS }, (_, index) => index + 1);

function Statistic({
  label,
  value,
  detail,
}: Record<'label' | 'value' | 'detail', string>): ReactElement {
  const { isLargeText } = useDisplay();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}, ${detail}`}
      style={!isLargeText && layoutStyles.fill}
    >
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <AppText weight="bold" maxFontScale={1.7}>
        {value}
      </AppText>
      <AppText variant="detail" color="textSecondary" maxFontScale={1.7}>
        {detail}
      </AppText>
    </View>
  );
}

/** One segment for each sighting up to gold. A segment that starts a tier has that tier's outline. */
function TierTrack({ ownedCard }: { ownedCard: OwnedCard }): ReactElement {
  const filledStyle = { backgroundColor: TIER_STYLES[ownedCard.tier].accentColor, borderWidth: 0 };
  return (
    <View style={styles.track}>
      {SIGHTING_NUMBERS.map((number) => (
        <View
          key={number}
          style={[
            styles.segment,
            isTierUpgrade(number) && {
              borderWidth: 1.5,
              borderColor: TIER_STYLES[getTier(number)].accentColor,
            },
            number <= ownedCard.sightings && filledStyle,
          ]}
        />
      ))}
    </View>
  );
}

export function SightingSummary({ ownedCard }: { ownedCard: OwnedCard }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { isLargeText } = useDisplay();
  const nextTier = findNextTier(ownedCard.sightings);
  return (
    <View style={styles.summary}>
      <View style={[styles.summary, !isLargeText && styles.row]}>
        <Statistic
          label={t('card.back.firstFound')}
          value={formatDate(ownedCard.firstFoundAt, 'dayMonthYear')}
          detail={ownedCard.firstPlaceLabel}
        />
        <Statistic
          label={t('card.back.seen')}
          value={t('card.back.sightings', { count: ownedCard.sightings })}
          detail={
            nextTier
              ? t(`card.progress.${nextTier.tier}`, { remaining: nextTier.remainingSightings })
              : t('card.progress.complete')
          }
        />
      </View>
      <TierTrack ownedCard={ownedCard} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  track: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 7, borderRadius: radii.round, backgroundColor: '#FFFFFF26' },
});
