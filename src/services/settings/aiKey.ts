import { createStore } from '@/utils/store';
import { perWorkspace } from '../workspace/workspace';

const SECRET = 'ai-key';

/** The user's Google key, or null. It goes to Google and nowhere else. */
export const aiKeyOf = perWorkspace(({ secrets }) => {
  const key = createStore<string | null>(null);
  const read = () => secrets.get(SECRET).then(key.set);
  secrets.watch(SECRET, () => void read());
  return {
    get: key.get,
    subscribe: key.subscribe,
    ready: read(),
    async save(value: string, options: { remember: boolean }) {
      await secrets.set(SECRET, value, options);
      key.set(value);
    },
    async remove() {
      await secrets.remove(SECRET);
      key.set(null);
    },
  };
});
