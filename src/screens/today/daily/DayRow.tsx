import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeatherSymbolView } from '@/art/symbols/WeatherSymbolView';
import { AppText } from '@/components/AppText';
import { layoutStyles } from '@/components/layoutStyles';
import { Touchable } from '@/components/Touchable';
import type { IsoDate } from '@/domain/time';
import { getConditionMessageKey } from '@/domain/weather/conditionLabel';
import type { DailyWeather } from '@/domain/weather/forecast';
import { hasDaylight } from '@/domain/weather/sunTimes';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { usePlace } from '@/state/usePlace';
import { MIN_TOUCH_TARGET, spacing } from '@/styles/tokens';

import { PrecipitationChance } from '../PrecipitationChance';
import { useIsNarrow } from '../useIsNarrow';
import { describeChance, describeHighAndLow, joinClauses } from '../weatherSentences';
import { NEW_CARD_MARK_SIZE, NewCardMark } from './NewCardMark';
import { RangeBar, type TemperatureRange } from './RangeBar';

/** Widths at the default text size. */
const MIN_ONE_LINE_WIDTH = 300;
const NAME_WIDTH = 44;
const CHANCE_WIDTH = 44;
const TEMPERATURE_WIDTH = 31;

interface DayRowProps {
  day: DailyWeather;
  isToday: boolean;
  hasNewCard: boolean;
  /** Whether any row of the list has a new card, so that all rows reserve space for its mark. */
  hasMarkColumn: boolean;
  scale: TemperatureRange;
  onSelect(date: IsoDate): void;
}

/** One day in one line, or in two where one does not fit. */
export const DayRow = memo(function DayRow(props: DayRowProps): ReactElement {
  const { day, isToday, hasNewCard, hasMarkColumn, scale, onSelect } = props;
  const localizer = useLocalizer();
  const { t, formatDate, formatTemperature } = localizer;
  const { fontScale, isLargeText } = useDisplay();
  const isNarrow = useIsNarrow(MIN_ONE_LINE_WIDTH);
  const styles = useStyles();
  const isDay = hasDaylight(day, usePlace());
  const todayText = isToday && t('today.days.today');
  const label = joinClauses(
    `${todayText || formatDate(day.date, 'weekdayDayMonth')}: ${t(getConditionMessageKey(day, isDay))}`,
    describeHighAndLow(day, localizer),
    describeChance(day, localizer),
    hasNewCard && t('today.days.newCard'),
  );
  const temperatureStyle = { minWidth: TEMPERATURE_WIDTH * fontScale };

  return (
    <Touchable
      label={label}
      accessibilityHint={t('today.days.detailsHint')}
      pressedScale={0.98}
      onPress={() => onSelect(day.date)}
      style={[styles.row, isNarrow ? styles.twoLines : styles.line]}
    >
      <View style={styles.line}>
        <AppText
          size={15}
          weight="medium"
          style={[isNarrow && styles.twoLineName, { minWidth: NAME_WIDTH * fontScale }]}
        >
          {todayText || formatDate(day.date, 'weekdayShort')}
        </AppText>
        <WeatherSymbolView code={day.code} isDay={isDay} size={isLargeText ? 44 : 30} />
        <View style={{ minWidth: CHANCE_WIDTH * fontScale }}>
          <PrecipitationChance percent={day.precipProb} />
        </View>
      </View>
      <View style={[styles.line, !isNarrow && layoutStyles.fill]}>
        <AppText
          size={15}
          color="textMuted"
          align={isNarrow ? 'left' : 'right'}
          style={temperatureStyle}
        >
          {formatTemperature(day.min)}
        </AppText>
        <RangeBar range={day} scale={scale} />
        <AppText size={15} weight="bold" align="right" style={temperatureStyle}>
          {formatTemperature(day.max)}
        </AppText>
        {hasMarkColumn && (
          <View style={{ width: NEW_CARD_MARK_SIZE * fontScale }}>
            {hasNewCard && <NewCardMark />}
          </View>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.lg },
    line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    twoLines: { paddingVertical: spacing.sm, borderTopWidth: 1, borderColor: colors.divider },
    // In one line, `flexGrow` would make Yoga stretch the content-sized parent across the whole row.
    twoLineName: { flexGrow: 1 },
  }),
);
