import { use, useEffect, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { wrapDegrees } from '@/domain/numeric';
import { VisibilityContext } from '@/hooks/useLoopProgress';
import { durationsMs } from '@/styles/tokens';

import { useRuntime } from './RuntimeContext';

interface Heading {
  /** Continuous across north: a turn from 350° to 10° ends at 370°. */
  headingDeg: SharedValue<number>;
  hasHeading: boolean;
}

/** Watches the compass while the caller is visible. Only the first reading causes a render. */
export function useHeading(): Heading {
  const { locationProvider } = useRuntime().services;
  const isVisible = use(VisibilityContext);
  const headingDeg = useSharedValue(0);
  const [hasHeading, setHasHeading] = useState(false);

  useEffect(() => {
    if (!isVisible) return;
    let targetDeg = headingDeg.get();
    let isFirstReading = true;
    return locationProvider.watchHeading((readingDeg) => {
      targetDeg += wrapDegrees(readingDeg - targetDeg);
      headingDeg.set(withTiming(targetDeg, { duration: durationsMs.fast, easing: Easing.linear }));
      if (isFirstReading) setHasHeading(true);
      isFirstReading = false;
    });
  }, [headingDeg, isVisible, locationProvider]);

  return { headingDeg, hasHeading };
}
