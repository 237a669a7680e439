import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Surface } from '@/components/Surface';
import { getLocalDate } from '@/domain/time';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useForecast, useForecastRefresh } from '@/state/useForecast';
import { usePlace } from '@/state/usePlace';
import { radii } from '@/styles/tokens';

/** Shown when a request has failed and no cached forecast covers the present. */
export function NoForecastCard(): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { timezone } = usePlace();
  const expiredForecast = useForecast();
  const { isRefreshing, refreshForecast } = useForecastRefresh();
  const message = expiredForecast
    ? t('today.empty.expiredMessage', {
        date: formatDate(getLocalDate(expiredForecast.fetchedAt, timezone), 'dayMonth'),
      })
    : t('today.empty.message');

  return (
    <Surface isTinted style={styles.card}>
      <EmptyState
        expression="sad"
        badgeIcon="cloud-offline"
        title={t('today.empty.title')}
        message={message}
      >
        <Button
          icon="refresh"
          label={t('common.retry')}
          isBusy={isRefreshing}
          onPress={refreshForecast}
        />
      </EmptyState>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, borderRadius: radii.featured },
});
