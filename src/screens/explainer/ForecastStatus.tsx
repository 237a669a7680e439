import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import type { ForecastProblem } from '@/domain/explainers/readings';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useForecastRefresh } from '@/state/useForecast';
import { spacing } from '@/styles/tokens';

/** A notice for `problem`, or a skeleton while the forecast loads. */
export function ForecastStatus({ problem }: { problem: ForecastProblem }): ReactElement {
  const { t } = useLocalizer();
  const { hasFailed, isRefreshing, refreshForecast } = useForecastRefresh();

  if (isRefreshing || (problem === 'missing' && !hasFailed)) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('explainer.forecast.loading')}
        style={styles.skeleton}
      >
        <Skeleton height={22} />
        <Skeleton height={22} width="70%" />
      </View>
    );
  }
  return (
    <Notice
      tone="info"
      icon="cloud-offline"
      text={t(`explainer.forecast.${problem}`)}
      action={{ label: t('explainer.forecast.refresh'), onPress: refreshForecast }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
});
