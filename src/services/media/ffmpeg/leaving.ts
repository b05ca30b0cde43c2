import { Cancelled, throwIfCancelled } from '@/utils/errors';
import { isEncodeFailure } from '../burnIn/checks';
import type { Screen } from './runner';

function untilBack(screen: Screen, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const settle = () => {
      if (screen.isAway() && !signal?.aborted) return;
      unsubscribe();
      signal?.removeEventListener('abort', settle);
      if (signal?.aborted) reject(new Cancelled());
      else resolve();
    };
    const unsubscribe = screen.subscribe(settle);
    signal?.addEventListener('abort', settle);
    settle();
  });
}

/**
 * iOS ends the video chip's sessions when the app leaves the screen, which is no fault of the encoder. Work that
 * fails across such a change runs again at once. Work that fails wholly in the background waits for the return.
 */
export async function despiteLeaving<T>(
  screen: Screen | undefined,
  signal: AbortSignal | undefined,
  work: () => Promise<T>,
): Promise<T> {
  if (!screen) return work();
  while (true) {
    let changed = false;
    const unsubscribe = screen.subscribe(() => (changed = true));
    try {
      return await work();
    } catch (error) {
      throwIfCancelled(signal);
      if (!isEncodeFailure(error) || !(changed || screen.isAway())) throw error;
      if (!changed) await untilBack(screen, signal);
    } finally {
      unsubscribe();
    }
  }
}
