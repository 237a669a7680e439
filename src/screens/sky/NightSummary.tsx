import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelledValue, type LabelledValueProps } from '@/components/sky/LabelledValue';
import { findClearestPeriod } from '@/domain/skyView/cloudOutlook';
import type { Night } from '@/domain/skyView/night';
import type { EpochMs } from '@/domain/time';
import type { Forecast } from '@/domain/weather/forecast';
import { useDisplay } from '@/hooks/useDisplay';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/styles/tokens';
import type { Localizer } from '@/translations/localizer';
import { formatInterval } from '@/translations/skyTexts';

export function describeDarkness(
  localizer: Localizer,
  night: Night,
  timezone: string,
): LabelledValueProps {
  const { t } = localizer;
  if (night.darkestPeriod) {
    const value = formatInterval(localizer, night.darkestPeriod, timezone);
    return { icon: 'moon', label: t('sky.tonight.darkest'), value };
  }
  const kind = night.kind === 'polarDay' ? 'polarDay' : 'whiteNight';
  return {
    icon: 'sunny',
    label: t(`sky.tonight.kinds.${kind}`),
    value: t('sky.tonight.neverDark'),
  };
}

/** Describes the clouds during the rest of the night's viewing period. */
export function describeClouds(
  localizer: Localizer,
  { viewingPeriod }: Night,
  timezone: string,
  forecast: Forecast | null,
  now: EpochMs,
): LabelledValueProps {
  const { t } = localizer;
  const window = { start: Math.max(now, viewingPeriod.start), end: viewingPeriod.end };
  const period = findClearestPeriod(forecast, window);
  if (period && (period.start > window.start || period.end < window.end)) {
    const value = formatInterval(localizer, period, timezone);
    return { icon: 'cloudy-night', label: t('sky.tonight.clearest'), value };
  }
  return {
    icon: period ? 'cloudy-night' : 'cloud-offline',
    label: t('sky.tonight.cloudsLabel'),
    value: t(period ? `sky.tonight.allNight.${period.outlook}` : 'sky.tonight.noForecast'),
  };
}

export function NightSummary({ stats }: { stats: LabelledValueProps[] }): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useDisplay();
  return (
    <View style={[styles.summary, !isLargeText && styles.row, { borderColor: colors.inset }]}>
      {stats.map((stat) => (
        <View key={stat.label} style={!isLargeText && styles.column}>
          <LabelledValue {...stat} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  // Yoga resolves this percentage against the card's width, which includes the summary's margins.
  column: { flexGrow: 1, minWidth: '40%' },
});
