import type { GoogleClient } from '@/api/google/client';
import { failedAs } from '@/api/google/errors';
import { throwIfCancelled } from '@/utils/errors';
import type { TaskControls } from '../tasks';

export type TranslationStage = 'translating' | 'rateLimited' | 'offline';

const OFFLINE_RETRY_MS = 10_000;
/** A key that is still limited after this many pauses is not going to recover by waiting. */
const MOST_PAUSES = 5;

export type Wait = (ms: number, signal: AbortSignal) => Promise<void>;

const sleep: Wait = (ms, signal) =>
  new Promise((resolve) => {
    const wake = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', wake);
      resolve();
    };
    const timer = setTimeout(wake, ms);
    signal.addEventListener('abort', wake);
  });

/** A client that waits out a per-minute limit or a lost network, and says so through the task's stage. */
export const patientClient = (
  client: Pick<GoogleClient, 'generate'>,
  { signal, onStage }: Pick<TaskControls, 'signal' | 'onStage'>,
  wait = sleep,
): Pick<GoogleClient, 'generate'> => ({
  async generate(...call) {
    for (let pauses = 0; ;) {
      throwIfCancelled(signal);
      try {
        const generated = await client.generate(...call);
        onStage('translating');
        return generated;
      } catch (error) {
        if (!failedAs(error, ['rateLimited', 'unreachable'])) throw error;
        if (error.kind === 'rateLimited' && ++pauses > MOST_PAUSES) throw error;
        onStage(error.kind === 'rateLimited' ? 'rateLimited' : 'offline');
        await wait(error.retryAtMs ? error.retryAtMs - Date.now() : OFFLINE_RETRY_MS, signal);
      }
    }
  },
});
