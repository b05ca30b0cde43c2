import { i18n } from '@/i18n/i18n';
import { logFailure } from '@/utils/log';
import type { KeepRunning } from '../background/shareService';
import type { Clock } from './context';
import type { Queue } from './createQueue';
import { awaitsReset, isActive } from './jobs';

/** The app stays awake through a tunnel, but not through a night in airplane mode. */
const OFFLINE_PATIENCE_MS = 10 * 60_000;

/**
 * Keeps the app running while the queue has work that is due soon, between jobs and through short pauses too:
 * once in the background, an app may not ask again. It gives a function that stops it.
 */
export function stayAwake(queue: Queue, keepRunning: KeepRunning, clock: Clock): () => void {
  let release: (() => void) | undefined;
  let cancelPatience: (() => void) | undefined;
  let gaveUp = false;
  let stopped = false;

  function isWanted(): boolean {
    const hold = queue.hold.get();
    if (stopped || (hold !== null && (hold !== 'network' || gaveUp))) return false;
    return queue.jobs.get().some((job) => isActive(job) && !awaitsReset(job));
  }

  function follow(): void {
    if (!isWanted()) {
      release?.();
      release = undefined;
    } else if (!release) {
      const released = new Promise<void>((resolve) => (release = resolve));
      const label = { title: i18n.t('queue.working.title'), text: i18n.t('queue.working.text') };
      // The last job's notification goes out after its state has changed.
      keepRunning(label, () => released.then(queue.drain)).catch((error) => logFailure('stay awake', error));
    }
  }

  function followHold(): void {
    cancelPatience?.();
    gaveUp = false;
    if (queue.hold.get() === 'network' && !stopped) {
      cancelPatience = clock.at(clock.now() + OFFLINE_PATIENCE_MS, () => {
        gaveUp = true;
        follow();
      });
    }
    follow();
  }

  const stops = [queue.jobs.subscribe(follow), queue.hold.subscribe(followHold)];
  followHold();
  return () => {
    stopped = true;
    [...stops, followHold].forEach((stop) => stop());
  };
}
