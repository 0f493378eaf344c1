import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'quadside.refresh';

// The shortest interval that Android accepts. Both systems treat it as a lower bound.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at module level in the entry point: the system can start the app without a user interface. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export function registerBackgroundTask(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

export function unregisterBackgroundTask(): Promise<void> {
  return unregisterTaskAsync(TASK_NAME);
}
