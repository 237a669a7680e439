import { Body } from 'astronomy-engine';

import { MINUTE_MS, type EpochMs } from '../time';
import { createApparentTrack, createGeometricTrack, TRACK_TOLERANCE_DEG } from './altitudeTrack';
import { findIntervals, listSampleTimes, type Interval, type TimeFunction } from './intervals';
import type { SkyTarget } from './positions';
import type { SkyDay } from './skyDay';
import type { SkyEvent } from './skyEvent';
import type { VisibilityRule } from './visibilityRules';

/** When an event can be seen from a place. */
export type Viewing = Pick<SkyEvent, 'start' | 'peak' | 'end' | 'eveningAt'>;

/**
 * Is greatest at the best moment. `clearanceDeg` is the height of the lowest target above its
 * minimum altitude, and `darkness` is the value of `createDarknessTrack`.
 */
export type ScoreFunction = (time: EpochMs, clearanceDeg: number, darkness: number) => number;

interface ViewingOptions {
  /** The default is the whole night. */
  range?: Interval;
  /** The default weighs altitude against twilight. */
  getScore?: ScoreFunction;
}

interface Sample {
  time: EpochMs;
  score: number;
  window: Interval;
}

export const ZENITH_ALTITUDE_DEG = 90;

const PEAK_STEP_MS = 5 * MINUTE_MS;

/** Returns the parts of `range` in which the center of the Sun is below `maxSunAltitudeDeg`. */
export function findDarkIntervals(
  day: SkyDay,
  maxSunAltitudeDeg: number,
  range: Interval = day.night,
): Interval[] {
  const getSunAltitudeDeg = createGeometricTrack(day, Body.Sun, range);
  return findIntervals(range, (time) => getSunAltitudeDeg(time) < maxSunAltitudeDeg);
}

/** Returns a function that rises from 0 at the rule's maximum Sun altitude to 1 at its ideal. */
export function createDarknessTrack(day: SkyDay, rule: VisibilityRule): TimeFunction {
  const getSunAltitudeDeg = createGeometricTrack(day, Body.Sun);
  const spanDeg = rule.maxSunAltitudeDeg - rule.idealSunAltitudeDeg;
  return (time) => Math.min(1, (rule.maxSunAltitudeDeg - getSunAltitudeDeg(time)) / spanDeg);
}

/** Returns the degrees by which `target` is above the rule's minimum altitude. */
function createClearanceTrack(
  day: SkyDay,
  target: SkyTarget,
  rule: VisibilityRule,
  range?: Interval,
): TimeFunction {
  const getAltitudeDeg = createApparentTrack(day, target, range);
  const minAltitudeDeg = (rule.getMinAltitudeDeg?.(target) ?? 0) + TRACK_TOLERANCE_DEG;
  return (time) => getAltitudeDeg(time) - minAltitudeDeg;
}

function getMinClearanceDeg(clearanceTracks: TimeFunction[], time: EpochMs): number {
  return Math.min(ZENITH_ALTITUDE_DEG, ...clearanceTracks.map((track) => track(time)));
}

const getDefaultScore: ScoreFunction = (_time, clearanceDeg, darkness) => clearanceDeg * darkness;

/** Returns the earliest of the samples with the highest score. */
function selectBestSample(samples: Sample[]): Sample | undefined {
  return samples.reduce((best, sample) => (sample.score > best.score ? sample : best), samples[0]);
}

/** Returns the best window in which all `targets` satisfy `rule`, or `undefined` if none exists. */
export function findNightViewing(
  day: SkyDay,
  targets: SkyTarget[],
  rule: VisibilityRule,
  { range, getScore = getDefaultScore }: ViewingOptions = {},
): Viewing | undefined {
  const clearanceTracks = targets.map((target) => createClearanceTrack(day, target, rule, range));
  let windows = findDarkIntervals(day, rule.maxSunAltitudeDeg, range);
  for (const getClearanceDeg of clearanceTracks) {
    windows = windows.flatMap((window) =>
      findIntervals(window, (time) => getClearanceDeg(time) > 0),
    );
  }

  const getDarkness = createDarknessTrack(day, rule);
  const samples = windows.flatMap((window) =>
    listSampleTimes(window, PEAK_STEP_MS).map((time) => ({
      time,
      score: getScore(time, getMinClearanceDeg(clearanceTracks, time), getDarkness(time)),
      window,
    })),
  );
  const best = selectBestSample(samples);
  if (!best) return undefined;
  if (best.time <= day.eveningEnd) return { ...best.window, peak: best.time };

  const bestInEvening = selectBestSample(samples.filter(({ time }) => time <= day.eveningEnd));
  return { ...best.window, peak: best.time, eveningAt: bestInEvening?.time };
}
