import type { Backend, SignedInBackend } from '@/api/backend/client';
import { BackendError, failedWith } from '@/api/backend/errors';
import { createStore } from '@/utils/store';
import { perWorkspace } from '../workspace/workspace';

export const SESSION_SECRET = 'session';

/** A workspace's line to our server. Until it is connected, the server counts as unreachable. */
export const sessionOf = perWorkspace(({ secrets, closed }) => {
  const expired = createStore(false);
  let backend: Backend | undefined;

  return {
    /** The server no longer knows this device. Everything local still works. */
    expired: { get: expired.get, subscribe: expired.subscribe },

    connect(to: Backend) {
      backend = to;
    },

    async call<T>(request: (api: SignedInBackend) => Promise<T>): Promise<T> {
      if (!backend || closed.aborted) throw new BackendError('unreachable');
      // Read each time, since another tab may have signed in again.
      const token = await secrets.get(SESSION_SECRET);
      expired.set(token === null);
      if (token === null) throw new BackendError('invalid_session');
      try {
        return await request(backend.as(token));
      } catch (error) {
        if (failedWith(error, 'invalid_session') && (await secrets.get(SESSION_SECRET)) === token) {
          await secrets.remove(SESSION_SECRET);
          expired.set(true);
        }
        throw error;
      }
    },
  };
});
