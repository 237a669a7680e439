import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MIN_TOUCH_TARGET, spacing } from '@/styles/tokens';

import { MISSING_VALUE_MARK, type Metric } from '../metrics';
import { useIsNarrow } from '../useIsNarrow';

/** The width of the longest label with its icon at the default text size. */
const MIN_GRID_CELL_WIDTH = 80;
const ICON_SIZE = 13;

interface MetricRowProps {
  metrics: Metric[];
  onSelect(metric: Metric): void;
}

/** One row of metrics, or a grid where a row does not fit. */
export function MetricRow({ metrics, onSelect }: MetricRowProps): ReactElement {
  const { t } = useLocalizer();
  const { fontScale } = useDisplay();
  const isGrid = useIsNarrow();
  const gridStyle = isGrid && [styles.gridCell, { minWidth: MIN_GRID_CELL_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      {metrics.map((metric) => (
        <Touchable
          key={metric.label}
          label={`${metric.spokenLabel}: ${metric.value ?? t('weather.missingValue')}`}
          accessibilityHint={t('today.explainHint')}
          onPress={() => onSelect(metric)}
          style={[styles.cell, gridStyle]}
        >
          <View style={styles.label}>
            <Icon name={metric.icon} size={ICON_SIZE * fontScale} color={metric.iconColor} />
            <AppText variant="caption" weight="medium" color="textMuted">
              {metric.label}
            </AppText>
          </View>
          <AppText weight="bold">{metric.value ?? MISSING_VALUE_MARK}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  cell: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    gap: 2,
  },
  gridCell: { flexBasis: '45%', flexGrow: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
