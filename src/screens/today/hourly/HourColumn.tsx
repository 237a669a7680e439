import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeatherSymbolView } from '@/art/symbols/WeatherSymbolView';
import { AppText } from '@/components/AppText';
import { getLocalDate, getLocalHour } from '@/domain/time';
import type { HourlyWeather } from '@/domain/weather/forecast';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/styles/tokens';

import { PrecipitationChance } from '../PrecipitationChance';
import { describeChance, describeConditions, joinClauses } from '../weatherSentences';

export const CURVE_HEIGHT = 52;

/** The distance from a point of the curve up to its temperature. */
const LABEL_GAP = 7;

interface HourColumnProps {
  hour: HourlyWeather;
  timezone: string;
  isDay: boolean;
  width: number;
  /** The y coordinate of this hour's point on the curve. */
  pointY: number;
  isNow: boolean;
}

/** One hour. It leaves `CURVE_HEIGHT` free above its last line for the curve behind it. */
export function HourColumn(props: HourColumnProps): ReactElement {
  const { hour, timezone, isDay, width, pointY, isNow } = props;
  const localizer = useLocalizer();
  const { t, formatDate, formatHour, formatTemperature, formatTime } = localizer;
  const { isLargeText } = useDisplay();
  const isMidnight = getLocalHour(hour.time, timezone) < 1;
  const nowText = isNow && t('today.hours.now');
  const highlightedText =
    nowText || (isMidnight && formatDate(getLocalDate(hour.time, timezone), 'weekdayShort'));
  const label = joinClauses(
    `${nowText || formatTime(hour.time, timezone)}: ${describeConditions(hour, isDay, localizer)}`,
    describeChance(hour, localizer),
  );

  return (
    <View accessible role="group" aria-label={label} style={[styles.column, { width }]}>
      <AppText
        variant="caption"
        weight={highlightedText ? 'bold' : 'regular'}
        color={highlightedText ? 'text' : 'textMuted'}
        style={styles.time}
      >
        {highlightedText || formatHour(hour.time, timezone)}
      </AppText>
      <WeatherSymbolView code={hour.code} isDay={isDay} size={isLargeText ? 44 : 30} />
      <AppText
        variant="detail"
        weight="bold"
        style={{ marginTop: pointY - LABEL_GAP, marginBottom: CURVE_HEIGHT - pointY + LABEL_GAP }}
      >
        {formatTemperature(hour.temp)}
      </AppText>
      <PrecipitationChance percent={hour.precipProb} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  time: { marginBottom: spacing.xs },
});
