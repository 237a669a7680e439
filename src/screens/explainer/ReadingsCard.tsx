import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Surface } from '@/components/Surface';
import { getReadings, type ReadingId } from '@/domain/explainers/readings';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useForecast } from '@/state/useForecast';
import { useNow } from '@/state/useNow';
import { usePlace } from '@/state/usePlace';
import { spacing } from '@/styles/tokens';

import { ForecastStatus } from './ForecastStatus';
import { ReadingRow } from './ReadingRow';

export function ReadingsCard({ readingIds }: { readingIds: ReadingId[] }): ReactElement {
  const { t } = useLocalizer();
  const place = usePlace();
  const now = useNow();
  const forecast = useForecast();
  const { readings, forecastProblem } = useMemo(
    () => getReadings(readingIds, { place, now, forecast }),
    [readingIds, place, now, forecast],
  );
  return (
    <Surface isTinted style={styles.card}>
      <AppText role="heading" variant="label" color="textMuted">
        {t('explainer.todayAt', { place: place.label })}
      </AppText>
      {readings.map((reading) => (
        <ReadingRow key={reading.id} reading={reading} />
      ))}
      {forecastProblem && <ForecastStatus problem={forecastProblem} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
