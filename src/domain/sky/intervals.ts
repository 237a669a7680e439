import { MINUTE_MS, type EpochMs } from '../time';

export interface Interval {
  start: EpochMs;
  end: EpochMs;
}

export type TimeFunction = (time: EpochMs) => number;

const COARSE_STEP_MS = 20 * MINUTE_MS;

/** `end` is exclusive, so exactly one of two adjacent intervals includes `time`. */
export function includesTime({ start, end }: Interval, time: EpochMs): boolean {
  return start <= time && time < end;
}

export function getMidpoint({ start, end }: Interval): EpochMs {
  return Math.round((start + end) / 2);
}

export function createIntervalAround(time: EpochMs, radiusMs: number): Interval {
  return { start: Math.round(time - radiusMs), end: Math.round(time + radiusMs) };
}

export function padInterval({ start, end }: Interval, paddingMs: number): Interval {
  return { start: start - paddingMs, end: end + paddingMs };
}

export function intersectIntervals(first: Interval, second: Interval): Interval | undefined {
  const start = Math.max(first.start, second.start);
  const end = Math.min(first.end, second.end);
  return start < end ? { start, end } : undefined;
}

/** Returns `start`, the multiples of `stepMs` after it, and `end`. */
export function listSampleTimes({ start, end }: Interval, stepMs: number): EpochMs[] {
  const times = [start];
  for (let time = (Math.floor(start / stepMs) + 1) * stepMs; time < end; time += stepMs) {
    times.push(time);
  }
  times.push(end);
  return times;
}

/**
 * Returns the parts of `range` in which `predicate` holds, to the minute. A part that is shorter
 * than `COARSE_STEP_MS` and touches neither end of `range` can be missed.
 */
export function findIntervals(range: Interval, predicate: (time: EpochMs) => boolean): Interval[] {
  const intervals: Interval[] = [];
  let openStart = predicate(range.start) ? range.start : undefined;
  let previousTime = range.start;

  for (const time of listSampleTimes(range, COARSE_STEP_MS)) {
    if (predicate(time) !== (openStart !== undefined)) {
      const step = { start: previousTime, end: time };
      const matchingTimes = listSampleTimes(step, MINUTE_MS).filter(predicate);
      if (openStart === undefined) {
        openStart = Math.min(...matchingTimes);
      } else {
        intervals.push({ start: openStart, end: Math.max(...matchingTimes) });
        openStart = undefined;
      }
    }
    previousTime = time;
  }
  if (openStart !== undefined) intervals.push({ start: openStart, end: range.end });
  return intervals.filter(({ start, end }) => start < end);
}
