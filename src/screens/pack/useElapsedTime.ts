import { useEffect, useEffectEvent } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** A callback that runs on the JavaScript thread at `atMs` of an animation. */
export interface Cue {
  atMs: number;
  run(): void;
}

interface ElapsedTimeOptions {
  durationMs: number;
  isStarted: boolean;
  cues?: Cue[];
  /** The value until the animation starts. */
  initialMs?: number;
}

/** Returns the milliseconds since `isStarted` became true, counted on the UI thread. */
export function useElapsedTime(options: ElapsedTimeOptions): SharedValue<number> {
  const { durationMs, isStarted, cues = [], initialMs = 0 } = options;
  const elapsedMs = useSharedValue(initialMs);

  const startAnimation = useEffectEvent(() => {
    // With reduced motion the callers animate opacity only, so the clock must still run.
    const config = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    elapsedMs.set(withTiming(durationMs, config));
    return cues.map(({ atMs, run }) => setTimeout(run, atMs));
  });

  useEffect(() => {
    if (!isStarted) return;
    const timeoutIds = startAnimation();
    return () => timeoutIds.forEach(clearTimeout);
  }, [isStarted]);

  return elapsedMs;
}
