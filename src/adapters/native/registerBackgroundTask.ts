import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

const TASK_NAME = 'background-refresh';
const MINIMUM_INTERVAL_MINUTES = 60;

/** Call it while the bundle loads: a background launch mounts no component. */
export function registerBackgroundTask(
  runTask: () => Promise<void>,
): Promise<void> {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK_NAME, {
    minimumInterval: MINIMUM_INTERVAL_MINUTES,
  });
}
