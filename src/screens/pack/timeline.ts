/** `[start, end]` in milliseconds from the start of an animation. */
export type Interval = readonly [startMs: number, endMs: number];

/** Returns 0 before `interval`, 1 from its end and the elapsed fraction within it. */
export function getProgress(elapsedMs: number, interval: Interval): number {
  'worklet';
  const [startMs, endMs] = interval;
  if (elapsedMs >= endMs) return 1;
  return elapsedMs <= startMs ? 0 : (elapsedMs - startMs) / (endMs - startMs);
}

export function easeOut(progress: number): number {
  'worklet';
  return 1 - (1 - progress) ** 3;
}

export function easeInOut(progress: number): number {
  'worklet';
  return progress * progress * (3 - 2 * progress);
}

/** Rises from 0 to 1 and returns to 0 as `progress` runs from 0 to 1. */
export function getPulse(progress: number): number {
  'worklet';
  return 4 * progress * (1 - progress);
}
