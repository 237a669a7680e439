import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The library keeps the options of the first registration, so new options need a new name. */
const TASK_NAME = 'daily-job';

/** A lower bound. The system chooses the time, and runs the task only with a network connection. */
const MIN_INTERVAL_MIN = 120;

/**
 * Call at start-up: the library unregisters a task that is not defined when the system starts it.
 * `runJob` resolves to whether it succeeded.
 */
export function registerBackgroundTask(runJob: () => Promise<boolean>): void {
  defineTask(TASK_NAME, async () =>
    (await runJob()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MIN }).catch(() => {
    // The app is correct without background runs, and the next launch registers again.
  });
}
