import { beginBackgroundTime, endBackgroundTime } from '@modules/ffmpeg';
import { AppState } from 'react-native';
import { shareService } from './shareService';

let release: (() => Promise<void>) | undefined;

/** Runs work with the half minute or so that iOS grants each time the app leaves the screen. */
export const keepRunning = shareService({
  async start() {
    let grant = Promise.resolve(await beginBackgroundTime());
    // A grant that has run out is not renewed by itself.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') grant = grant.then(endBackgroundTime).then(beginBackgroundTime);
    });
    release = () => {
      subscription.remove();
      return grant.then(endBackgroundTime);
    };
  },
  stop: async () => release?.(),
});
