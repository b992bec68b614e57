import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'driver-dispatch-catch-up';
// The least that Android allows. Both systems take it as a hint.
const EVERY_MINUTES = 15;
const { Success, Failed } = BackgroundTask.BackgroundTaskResult;

/** Call at module scope: the system may start the app for this task alone, with no screen. */
export function onWakeUp(handle) {
  TaskManager.defineTask(TASK, () =>
    handle().then(
      () => Success,
      () => Failed,
    ),
  );
}

export const askForWakeUps = () => BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
export const stopWakeUps = () => BackgroundTask.unregisterTaskAsync(TASK);
