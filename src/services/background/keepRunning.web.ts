import { shareService } from './shareService';

let release: (() => void) | undefined;

/** Runs work while holding a Web Lock, which keeps a browser from freezing or discarding the hidden tab. */
export const keepRunning = shareService({
  async start() {
    const held = new Promise<void>((resolve) => (release = resolve));
    void navigator.locks.request('studio/working', { mode: 'shared' }, () => held);
  },
  stop: async () => release?.(),
});
