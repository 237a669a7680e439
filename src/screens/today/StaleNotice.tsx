import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { getLocalDate } from '@/domain/time';
import type { ForecastCache } from '@/domain/weather/forecast';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useForecastRefresh } from '@/state/useForecast';
import { usePlace } from '@/state/usePlace';

export function StaleNotice({ forecast }: { forecast: ForecastCache }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { timezone } = usePlace();
  const { isRefreshing, refreshForecast } = useForecastRefresh();
  const date = formatDate(getLocalDate(forecast.fetchedAt, timezone), 'weekdayDayMonth');
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      text={t('today.stale', { date })}
      action={{
        label: t(isRefreshing ? 'today.updated.inProgress' : 'common.retry'),
        onPress: refreshForecast,
      }}
    />
  );
}
