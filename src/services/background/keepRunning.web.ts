import { withTabLock } from '../storage/tabLock';
import { shareService } from './shareService';

let release: (() => void) | undefined;

/** Runs work while holding a Web Lock, which keeps a browser from freezing or discarding the hidden tab. */
export const keepRunning = shareService({
  async start() {
    const held = new Promise<void>((resolve) => (release = resolve));
    void withTabLock('working', 'shared', () => held);
  },
  stop: async () => release?.(),
});
