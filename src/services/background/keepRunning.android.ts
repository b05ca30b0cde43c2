import BackgroundService from 'react-native-background-actions';
import { AppState } from 'react-native';
import { shareService, type WorkLabel } from './shareService';

const START_WAIT_MS = 3000;

const wording = ({ title, text }: WorkLabel) => ({ taskTitle: title, taskDesc: text });

/** Resolves once the service is in the foreground: Android ends an app that stops one before then. */
const startService = (label: WorkLabel) =>
  new Promise<void>((resolve, failed) => {
    const timer = setTimeout(resolve, START_WAIT_MS);
    const started = () => resolve(clearTimeout(timer));
    // The task only keeps JavaScript's timers alive, so it lasts until the service is stopped.
    const task = () => new Promise<void>(() => started());
    BackgroundService.start(task, {
      ...wording(label),
      taskName: 'work',
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      foregroundServiceType: ['dataSync'],
    }).catch(failed);
  });

/** Runs work under a foreground service, so that it goes on when the app leaves the screen. */
export const keepRunning = shareService({
  // Android lets only a visible app start one.
  start: async (label) => AppState.currentState === 'active' && startService(label),
  onStartable: (listener) => AppState.addEventListener('change', (state) => state === 'active' && listener()),
  relabel: (label) => BackgroundService.updateNotification(wording(label)),
  stop: () => BackgroundService.stop(),
});
