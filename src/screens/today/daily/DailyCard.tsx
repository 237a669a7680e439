import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '@/domain/time';
import type { Forecast } from '@/domain/weather/forecast';
import { findNewCardDates, predictWeatherCards } from '@/domain/weather/newCardDates';
import { getUpcomingDays } from '@/domain/weather/weatherAt';
import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { useOwnedCards } from '@/state/useAlbum';
import { useToday } from '@/state/useNow';
import { usePackStatus } from '@/state/usePack';
import { usePlace } from '@/state/usePlace';
import { spacing } from '@/styles/tokens';

import { ForecastCard } from '../ForecastCard';
import { DayRow } from './DayRow';
import { DaySheet } from './DaySheet';
import { NewCardLegend } from './NewCardMark';

export function DailyCard({ forecast }: { forecast: Forecast }): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  const place = usePlace();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const days = useMemo(() => getUpcomingDays(forecast, today), [forecast, today]);
  const scale = useMemo(
    () => ({
      min: Math.min(...days.map(({ min }) => min)),
      max: Math.max(...days.map(({ max }) => max)),
    }),
    [days],
  );
  const predictedCardIds = useMemo(() => predictWeatherCards(forecast, place), [forecast, place]);
  const newCardDates = findNewCardDates(predictedCardIds, useOwnedCards(), today, usePackStatus());
  const selectedDay = days.find(({ date }) => date === selectedDate);

  return (
    <ForecastCard title={t('today.days.title', { count: days.length })}>
      {days.map((day) => (
        <DayRow
          key={day.date}
          day={day}
          isToday={day.date === today}
          hasNewCard={newCardDates.includes(day.date)}
          hasMarkColumn={newCardDates.length > 0}
          scale={scale}
          onSelect={setSelectedDate}
        />
      ))}
      {newCardDates.length > 0 && (
        <View style={styles.legend}>
          <NewCardLegend />
        </View>
      )}
      {selectedDay && (
        <DaySheet
          forecast={forecast}
          day={selectedDay}
          hasNewCard={newCardDates.includes(selectedDay.date)}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </ForecastCard>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    legend: {
      marginTop: spacing.xs,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
      borderTopWidth: 1,
      borderColor: colors.divider,
    },
  }),
);
