import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { WeatherSymbolView } from '@/art/symbols/WeatherSymbolView';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { LinkSurface } from '@/components/LinkSurface';
import { SafetyNotice } from '@/components/SafetyNotice';
import { Sheet } from '@/components/Sheet';
import { StatTile, StatTileGrid } from '@/components/StatTile';
import { Surface } from '@/components/Surface';
import { getConditionMessageKey } from '@/domain/weather/conditionLabel';
import { DAYTIME, getDayHours, isInPeriod } from '@/domain/weather/daySummary/dayHours';
import type { DailyWeather, Forecast } from '@/domain/weather/forecast';
import { findHazard } from '@/domain/weather/hazards';
import { hasDaylight } from '@/domain/weather/sunTimes';
import { findHour } from '@/domain/weather/weatherAt';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { useNow } from '@/state/useNow';
import { usePlace } from '@/state/usePlace';
import { spacing } from '@/styles/tokens';

import { HourStrip } from '../hourly/HourStrip';
import { formatHighAndLow, listDayMetrics } from '../metrics';
import { useOpenExplainer, type ExplainerSubject } from '../useOpenExplainer';
import { describeHighAndLow, joinClauses } from '../weatherSentences';
import { NewCardLegend } from './NewCardMark';

function DaySummary({ day, onPress }: { day: DailyWeather; onPress(): void }): ReactElement {
  const localizer = useLocalizer();
  const { colors } = useTheme();
  const isDay = hasDaylight(day, usePlace());
  const condition = localizer.t(getConditionMessageKey(day, isDay));
  return (
    <LinkSurface
      isTinted
      label={joinClauses(condition, describeHighAndLow(day, localizer))}
      accessibilityHint={localizer.t('today.explainHint')}
      thumbnail={<WeatherSymbolView code={day.code} isDay={isDay} size={52} />}
      trailingIcon={<Icon name="help-circle" size={26} color={colors.primary} />}
      onPress={onPress}
    >
      <AppText variant="heading">{condition}</AppText>
      <AppText variant="detail" color="textSecondary">
        {formatHighAndLow(day, localizer)}
      </AppText>
    </LinkSurface>
  );
}

interface DaySheetProps {
  forecast: Forecast;
  day: DailyWeather;
  hasNewCard: boolean;
  onClose(): void;
}

export function DaySheet({ forecast, day, hasNewCard, onClose }: DaySheetProps): ReactElement {
  const localizer = useLocalizer();
  const place = usePlace();
  const openExplainer = useOpenExplainer();
  const currentHour = findHour(forecast, useNow());
  const hours = useMemo(
    () => getDayHours(forecast.hourly, day.date, place),
    [forecast, day, place],
  );
  const currentIndex = hours.findIndex(({ time }) => time === currentHour?.time);
  const morningIndex = hours.findIndex((hour) => isInPeriod(hour, DAYTIME));

  /** The sheet is a modal window, which would cover the explainer. */
  function closeAndExplain(subject: ExplainerSubject): void {
    onClose();
    openExplainer(subject);
  }

  return (
    <Sheet title={localizer.formatDate(day.date, 'weekdayDayMonth')} onClose={onClose}>
      <DaySummary day={day} onPress={() => closeAndExplain({ code: day.code, temp: day.max })} />
      <SafetyNotice topic={findHazard(hours)} />
      {hours.length > 0 && (
        <Surface style={styles.hours}>
          <HourStrip hours={hours} initialIndex={currentIndex >= 0 ? currentIndex : morningIndex} />
        </Surface>
      )}
      <StatTileGrid>
        {listDayMetrics(day, hours, place, localizer).map((metric) => (
          <StatTile
            key={metric.label}
            {...metric}
            value={metric.value ?? localizer.t('weather.missingValue')}
            onPress={() => closeAndExplain(metric)}
          />
        ))}
      </StatTileGrid>
      {hasNewCard && <NewCardLegend />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hours: { paddingHorizontal: 0, paddingVertical: spacing.md },
});
