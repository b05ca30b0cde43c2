import { beginBackgroundTime, continuedWork, endBackgroundTime } from '@modules/ffmpeg';
import { AppState } from 'react-native';
import { currentWorkspace } from '../account/currentWorkspace';
import { tasksOf } from '../tasks';
import { shareService, type WorkLabel } from './shareService';
import { followProgress } from './workProgress';

let grant = 0;
let stopFollowing: (() => void) | undefined;

/** Only an app on screen may ask, and what has run out is not renewed by itself. */
async function askForTime({ title, text }: WorkLabel) {
  const spent = grant;
  grant = await beginBackgroundTime();
  if (spent) await endBackgroundTime(spent);
  if (AppState.currentState === 'active') await continuedWork.begin(title, text);
}

/** Runs work out of sight: to its end from iOS 26, and before that for the half minute or so that iOS grants. */
export const keepRunning = shareService({
  async start(label) {
    const workspace = await currentWorkspace();
    if (workspace) {
      stopFollowing = followProgress(
        tasksOf(workspace),
        (done, left) => void continuedWork.report(done, left),
      );
    }
    await askForTime(label);
  },
  onStartable: (listener) => AppState.addEventListener('change', (state) => state === 'active' && listener()),
  relabel: askForTime,
  async stop() {
    stopFollowing?.();
    await continuedWork.end();
    await endBackgroundTime(grant);
    grant = 0;
  },
});
