import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { Surface } from '@/components/Surface';
import { useLocalizer } from '@/hooks/useLocalizer';
import { radii, spacing } from '@/styles/tokens';

const METRIC_COUNT = 4;
const HOUR_COUNT = 6;

/** The placeholder for the featured card while the first forecast loads. */
export function FeaturedSkeleton(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Surface
      accessible
      isTinted
      role="progressbar"
      aria-label={t('today.loading')}
      style={styles.featured}
    >
      <Skeleton width={150} height={26} borderRadius={radii.round} />
      <View style={styles.row}>
        <Skeleton width={96} height={60} borderRadius={radii.button} />
        <View style={styles.column}>
          <Skeleton width="85%" height={20} />
          <Skeleton width="60%" height={14} />
        </View>
      </View>
      <View style={[styles.row, styles.metrics]}>
        {Array.from({ length: METRIC_COUNT }, (_, index) => (
          <View key={index} style={styles.column}>
            <Skeleton height={10} />
            <Skeleton width="65%" height={18} />
          </View>
        ))}
      </View>
    </Surface>
  );
}

/** The placeholder for the hourly card while the first forecast loads. */
export function HourlySkeleton(): ReactElement {
  return (
    <Surface aria-hidden style={styles.hourly}>
      <Skeleton width={120} height={18} />
      <View style={[styles.row, styles.hours]}>
        {Array.from({ length: HOUR_COUNT }, (_, index) => (
          <Skeleton key={index} width={30} height={30} borderRadius={radii.round} />
        ))}
      </View>
      <Skeleton height={72} borderRadius={radii.button} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  featured: { height: 296, gap: spacing.lg, borderRadius: radii.featured },
  hourly: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { flex: 1, gap: spacing.sm },
  metrics: { marginTop: 'auto' },
  hours: { gap: 0, justifyContent: 'space-between' },
});
