import { useMemo, type ReactElement } from 'react';

import type { ForecastCache } from '@/domain/weather/forecast';
import { isDaylight } from '@/domain/weather/sunTimes';
import { findHour, getUpcomingHours } from '@/domain/weather/weatherAt';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useNow } from '@/state/useNow';
import { usePlace } from '@/state/usePlace';

import { ForecastCard } from '../ForecastCard';
import { HourStrip } from './HourStrip';

const HOUR_COUNT = 24;

interface HourlyCardProps {
  forecast: ForecastCache;
  /** Whether `forecast.current` is recent. The first hour then shows it, like the featured card. */
  isCurrent: boolean;
}

export function HourlyCard({ forecast, isCurrent }: HourlyCardProps): ReactElement | null {
  const { t } = useLocalizer();
  const place = usePlace();
  const now = useNow();
  const startTime = findHour(forecast, now)?.time;
  const hours = useMemo(() => {
    if (startTime === undefined) return null;
    const { temp, code } = forecast.current;
    const [firstHour, ...laterHours] = getUpcomingHours(forecast, startTime, HOUR_COUNT);
    return [isCurrent ? { ...firstHour, temp, code } : firstHour, ...laterHours];
  }, [forecast, isCurrent, startTime]);

  return (
    hours && (
      <ForecastCard title={t('today.hours.title', { count: hours.length })}>
        <HourStrip hours={hours} startsNow={isCurrent} isFirstHourDay={isDaylight(place, now)} />
      </ForecastCard>
    )
  );
}
