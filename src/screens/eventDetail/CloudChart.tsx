import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { CloudHour } from '@/domain/skyView/cloudOutlook';
import type { EpochMs } from '@/domain/time';
import { useContentWidth, useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { spacing } from '@/styles/tokens';

const TRACK_HEIGHT = 56;
const LABEL_WIDTH = 42;
const MAX_FONT_SCALE = 1.4;

interface CloudChartProps {
  hours: CloudHour[];
  peak: EpochMs;
  timezone: string;
}

/** One bar of cloud cover for each hour. An outline marks the hour of `peak`. */
export function CloudChart({ hours, peak, timezone }: CloudChartProps): ReactElement {
  const { t, formatHour, formatQuantity, formatTime } = useLocalizer();
  const styles = useStyles();
  const labelWidth = LABEL_WIDTH * Math.min(useDisplay().fontScale, MAX_FONT_SCALE);
  const columnWidth = (useContentWidth() - 2 * spacing.lg) / hours.length;
  const labelStep = Math.ceil(labelWidth / columnWidth);
  const peakIndex = hours.findLastIndex(({ start }) => start <= peak);

  function formatCloudCover({ cloudCover }: CloudHour): string {
    return cloudCover === undefined ? '–' : formatQuantity(cloudCover, 'percent');
  }

  function renderLabel(text: string, index: number): ReactElement {
    const isPeak = index === peakIndex;
    return (
      <AppText
        variant="caption"
        weight={isPeak ? 'bold' : 'regular'}
        color={isPeak ? 'text' : 'textMuted'}
        align="center"
        maxFontScale={MAX_FONT_SCALE}
        style={{ width: labelWidth }}
      >
        {text}
      </AppText>
    );
  }

  const hourTexts = hours.map(
    (hour) => `${formatTime(hour.start, timezone)} ${formatCloudCover(hour)}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('sky.clouds.chartDescription', { hours: hourTexts.join(', ') })}
      style={styles.chart}
    >
      {hours.map((hour, index) => {
        const hasLabels = (index - peakIndex) % labelStep === 0;
        return (
          <View key={hour.start} style={styles.column}>
            {hasLabels && renderLabel(formatCloudCover(hour), index)}
            <View style={[styles.track, index === peakIndex && styles.peakTrack]}>
              <View style={[styles.bar, { height: `${hour.cloudCover ?? 0}%` }]} />
            </View>
            {hasLabels && renderLabel(formatHour(hour.start, timezone), index)}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    chart: { flexDirection: 'row' },
    column: {
      flex: 1,
      minWidth: 0,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
    },
    track: {
      width: '78%',
      maxWidth: 44,
      height: TRACK_HEIGHT,
      justifyContent: 'flex-end',
      borderRadius: 5,
      overflow: 'hidden',
      backgroundColor: colors.background,
    },
    peakTrack: { borderWidth: 2, borderColor: colors.primaryGraphic },
    bar: { backgroundColor: colors.textMuted },
  }),
);
