import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getCountdown } from '@/domain/season/countdown';
import type { SeasonPage } from '@/domain/season/seasonPage';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useNow } from '@/state/useNow';
import { usePlace } from '@/state/usePlace';
import { radii, spacing } from '@/styles/tokens';

const UNITS = ['days', 'hours', 'minutes'] as const;

/** The summary of a page before its start date. */
export function PageCountdown({ page }: { page: SeasonPage }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { isLargeText } = useDisplay();
  const countdown = getCountdown(page.startDate, useNow(), usePlace().timezone);
  const parts = UNITS.map((unit) => {
    const count = countdown?.[unit] ?? 0;
    return { unit, count, unitName: t(`season.countdown.${unit}`, { count }) };
  });
  const name = t(`season.names.${page.name}`);
  const cardCount = t('season.page.upcomingCardCount', {
    count: page.entries.length,
    date: formatDate(page.startDate, 'dayMonth'),
  });
  const duration = parts.map(({ count, unitName }) => `${count} ${unitName}`).join(', ');

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${cardCount}. ${t('season.countdown.label', { duration })}`}
    >
      <AppText variant="headline">{name}</AppText>
      <AppText variant="detail" color="textSecondary">
        {cardCount}
      </AppText>
      <View style={[styles.tiles, !isLargeText && styles.row]}>
        {parts.map(({ unit, count, unitName }) => (
          <View key={unit} style={[styles.tile, isLargeText ? styles.wideTile : styles.narrowTile]}>
            <AppText variant="headline" color="warning">
              {count}
            </AppText>
            <AppText variant="label">{unitName}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm, marginTop: spacing.md },
  row: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: '#02061759',
  },
  narrowTile: { flex: 1 },
  wideTile: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
});
