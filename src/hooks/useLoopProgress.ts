import { createContext, use, useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useDisplay } from './useDisplay';

/** `false` inside a screen or section that is mounted but not visible. */
export const VisibilityContext = createContext(true);

/**
 * Returns a value that repeats from 0 to 1 on the UI thread every `periodMs`, for idle animation.
 * It stays at 0 with reduced motion and while the caller is not visible.
 */
export function useLoopProgress(periodMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  const { isReducedMotion } = useDisplay();
  const isRunning = use(VisibilityContext) && !isReducedMotion;

  useEffect(() => {
    if (!isRunning) return;
    progress.set(withRepeat(withTiming(1, { duration: periodMs, easing: Easing.linear }), -1));
    return () => {
      cancelAnimation(progress);
      progress.set(0);
    };
  }, [isRunning, periodMs, progress]);

  return progress;
}
