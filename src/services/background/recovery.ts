import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { logFailure } from '@/utils/log';
import { currentWorkspace } from '../account/currentWorkspace';
import { queueOf } from '../queue/queue';
import { loadInterfaceLanguage } from '../settings/interfaceLanguage';

const TASK = 'resume-queue';
const SHORTEST_INTERVAL_MINUTES = 15;

// The system may start the app for this alone, with no screen, so it is defined as the bundle loads.
TaskManager.defineTask(TASK, async () => {
  try {
    const [workspace] = await Promise.all([currentWorkspace(), loadInterfaceLanguage()]);
    if (workspace) await queueOf(workspace).drain();
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch (error) {
    logFailure('resume the queue', error);
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

/** Asks the system to wake the app now and then, for as long as there are jobs that it may have to resume. */
export function setRecovery(wanted: boolean): void {
  const change = wanted
    ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK);
  change.catch((error) => logFailure('schedule recovery', error));
}
