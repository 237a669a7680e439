import type { ReactElement } from 'react';

import { getLocalDate, type EpochMs } from '@/domain/time';
import { isStale, type ForecastCache } from '@/domain/weather/forecast';
import { useLocalizer } from '@/hooks/useLocalizer';

import { Notice } from '../Notice';

interface StaleOutlookNoticeProps {
  forecast: ForecastCache | null;
  now: EpochMs;
  timezone: string;
}

/** Labels cloud outlooks that come from a stale forecast; otherwise it renders nothing. */
export function StaleOutlookNotice(props: StaleOutlookNoticeProps): ReactElement | null {
  const { forecast, now, timezone } = props;
  const { t, formatDate } = useLocalizer();
  if (!forecast || !isStale(forecast, now)) return null;
  if (!forecast.hourly.some(({ time }) => time > now)) return null;
  const date = formatDate(getLocalDate(forecast.fetchedAt, timezone), 'dayMonth');
  return <Notice icon="cloud-offline" text={t('sky.clouds.stale', { date })} />;
}
