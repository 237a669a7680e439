import { StorageError } from '@/storage/storageError';

import { loadStorage } from './loadStorage';
import { prepareDailyPack } from './prepareDailyPack';
import { publishWidgetSnapshot } from './publishWidgetSnapshot';
import { refreshForecast } from './refreshForecast';
import { resolvePlace } from './resolvePlace';
import type { Runtime } from './runtime';
import { syncReminders } from './syncReminders';

/**
 * `foreground` and `userRefresh` update the device's position; the others use the stored place.
 * `userRefresh` also requests a forecast when the cache is recent.
 */
export type JobTrigger = 'foreground' | 'userRefresh' | 'hourChange' | 'placeChange' | 'background';

type JobStep = (runtime: Runtime) => Promise<void>;

/** The steps that copy the stored state to the operating system. */
const PUBLISH_STEPS: JobStep[] = [syncReminders, publishWidgetSnapshot];

/** Runs every step, also after one has failed, and returns the errors. */
async function runSteps(runtime: Runtime, steps: JobStep[]): Promise<unknown[]> {
  const errors: unknown[] = [];
  for (const runStep of steps) {
    await runStep(runtime).catch((error) => errors.push(error));
  }
  return errors;
}

/** Runs the steps that depend on the place. Each is idempotent, so runs may overlap. */
async function runPlaceSteps(runtime: Runtime, trigger: JobTrigger): Promise<unknown[]> {
  const { place } = runtime.database;
  const placeId = place.getState()?.id;
  const errors = await runSteps(runtime, [
    () => refreshForecast(runtime, trigger === 'userRefresh'),
  ]);
  // The forecast is drawn before the pack is built.
  await runtime.services.yieldToEventLoop();
  // The run for the new place builds the pack, after its own forecast has arrived.
  if (place.getState()?.id !== placeId) return errors;
  return [...errors, ...(await runSteps(runtime, [prepareDailyPack, ...PUBLISH_STEPS]))];
}

/**
 * Updates the place, forecast, pack, reminders and widgets. Resolves to whether every step
 * succeeded; it never rejects. Nothing is written while any stored value is unreadable.
 */
export async function runDailyJob(runtime: Runtime, trigger: JobTrigger): Promise<boolean> {
  if (!(await loadStorage(runtime))) return false;

  const shouldLocate = trigger === 'foreground' || trigger === 'userRefresh';
  const errors = [
    ...(await runSteps(runtime, shouldLocate ? [resolvePlace] : [])),
    ...(await runPlaceSteps(runtime, trigger)),
  ];
  if (trigger !== 'background' && errors.some((error) => error instanceof StorageError)) {
    // The job runs again by itself, whereas a user action is lost without its retry.
    runtime.session.setState(({ failedOperation }) => ({
      failedOperation: failedOperation ?? (() => runDailyJob(runtime, trigger)),
    }));
  }
  return errors.length === 0;
}

/** Repeats the last steps of the daily job after a change of settings, language or units. */
export async function republishState(runtime: Runtime): Promise<void> {
  if (runtime.session.getState().isStorageLoaded) await runSteps(runtime, PUBLISH_STEPS);
}
