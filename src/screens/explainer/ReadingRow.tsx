import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { layoutStyles } from '@/components/layoutStyles';
import type { ReadingTopic } from '@/domain/explainers/readingFormat';
import type { Reading } from '@/domain/explainers/readings';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { metricColors, spacing } from '@/styles/tokens';
import type { Localizer } from '@/translations/localizer';

/** A value that leaves its label less than this wraps onto its own line. */
const MIN_LABEL_WIDTH = 115;

const CLOUD_COLOR = '#7C8BA1';

const TOPIC_ICONS: Record<ReadingTopic, { name: IconName; color: string }> = {
  temperature: { name: 'thermometer', color: metricColors.temperature },
  precipitation: { name: 'rainy', color: metricColors.precipitation },
  snow: { name: 'snow', color: metricColors.precipitation },
  thunder: { name: 'thunderstorm', color: metricColors.night },
  cloud: { name: 'cloud', color: CLOUD_COLOR },
  wind: { name: 'navigate', color: metricColors.wind },
  humidity: { name: 'water', color: metricColors.humidity },
  sun: { name: 'sunny', color: metricColors.sun },
  earth: { name: 'earth', color: metricColors.wind },
  moon: { name: 'moon', color: metricColors.night },
  planet: { name: 'planet', color: metricColors.night },
};

function formatReading({ value, unit }: Reading, { t, formatQuantity }: Localizer): string {
  if (unit !== 'nightsAhead') return formatQuantity(value, unit);
  return value === 0 ? t('explainer.tonight') : t('explainer.daysAhead', { count: value });
}

export function ReadingRow({ reading }: { reading: Reading }): ReactElement {
  const localizer = useLocalizer();
  const { fontScale, isLargeText } = useDisplay();
  const label = localizer.t(`explainer.readings.${reading.id}`);
  const value = formatReading(reading, localizer);
  const icon = <Icon {...TOPIC_ICONS[reading.topic]} />;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={!isLargeText && styles.row}
    >
      {!isLargeText && icon}
      <AppText
        variant="detail"
        color="textSecondary"
        maxFontScale={1.65}
        style={!isLargeText && [layoutStyles.fill, { minWidth: MIN_LABEL_WIDTH * fontScale }]}
      >
        {label}
      </AppText>
      <View style={styles.valueRow}>
        {isLargeText && icon}
        <AppText weight="bold" maxFontScale={1.45} style={styles.value}>
          {value}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  value: { flexShrink: 1 },
});
