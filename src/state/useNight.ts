import { useMemo } from 'react';

import { computeCurrentNight, findFeaturedHour, type Night } from '@/domain/skyView/night';
import type { EpochMs } from '@/domain/time';

import { usePlace } from './usePlace';
import { useSkyTime } from './useSkyTime';

interface CurrentNight {
  night: Night;
  /** The result of `useSkyTime`. */
  now: EpochMs;
  featuredHour: EpochMs | undefined;
}

export function useNight(): CurrentNight {
  const place = usePlace();
  const now = useSkyTime();
  return useMemo(() => {
    const night = computeCurrentNight(place, now);
    return { night, now, featuredHour: findFeaturedHour(night, now, place.timezone) };
  }, [place, now]);
}
