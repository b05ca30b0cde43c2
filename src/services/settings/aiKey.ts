import { createStore } from '@/utils/store';
import { perWorkspace } from '../workspace/workspace';

const SECRET = 'ai-key';

/** The user's Google key, or null. It goes to Google and nowhere else. */
export const aiKeyOf = perWorkspace(({ secrets }) => {
  const key = createStore<string | null>(null);
  const endsWithTab = createStore(false);
  const saves = createStore(0);
  const hold = (value: string | null) => {
    endsWithTab.set(secrets.endsWithTab?.(SECRET) ?? false);
    key.set(value);
    if (value) saves.set(saves.get() + 1);
  };
  const read = () => secrets.get(SECRET).then(hold);
  secrets.watch(SECRET, () => void read());
  return {
    get: key.get,
    subscribe: key.subscribe,
    /** Reports every save, even of the same key, which may have been put right at Google. */
    onSave: saves.subscribe,
    endsWithTab: { get: endsWithTab.get, subscribe: endsWithTab.subscribe },
    ready: read(),
    async save(value: string, options: { remember: boolean }) {
      await secrets.set(SECRET, value, options);
      hold(value);
    },
    async remove() {
      await secrets.remove(SECRET);
      hold(null);
    },
  };
});
