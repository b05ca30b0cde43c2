import { createStore, delMany, get, set } from 'idb-keyval';
import { createMutex, type WithLock } from '@/utils/mutex';
import { browserFiles } from './browserFiles';
import { entriesOf } from './indexedDb';
import { withTabLock } from './tabLock';
import type { KeyValues, Secrets, Storage } from './types';
import { explainingFailure } from './writeFailure';

function browserRecords(scope: string): KeyValues {
  const db = createStore(`studio-records-${scope}`, 'records');
  const tabs = new BroadcastChannel(`studio-records-${scope}`);
  return {
    get: async (key) => (await get<string>(key, db)) ?? null,
    entries: (prefix) => entriesOf<string>(db, prefix),
    async set(key, value) {
      await explainingFailure(() => set(key, value, db));
      tabs.postMessage(key);
    },
    async remove(keys) {
      await delMany(keys, db);
      for (const key of keys) tabs.postMessage(key);
    },
    watch(listener) {
      const onMessage = (event: MessageEvent<string>) => listener(event.data);
      tabs.addEventListener('message', onMessage);
      return () => tabs.removeEventListener('message', onMessage);
    },
  };
}

function browserSecrets(scope: string): Secrets {
  const keyOf = (name: string) => `studio/${scope}/${name}`;
  const remove = async (name: string) => {
    sessionStorage.removeItem(keyOf(name));
    localStorage.removeItem(keyOf(name));
  };
  return {
    get: async (name) => sessionStorage.getItem(keyOf(name)) ?? localStorage.getItem(keyOf(name)),
    async set(name, value, { remember }) {
      await explainingFailure(async () =>
        (remember ? localStorage : sessionStorage).setItem(keyOf(name), value),
      );
      (remember ? sessionStorage : localStorage).removeItem(keyOf(name));
    },
    remove,
    endsWithTab: (name) => sessionStorage.getItem(keyOf(name)) !== null,
    watch: (name, listener) => addEventListener('storage', ({ key }) => key === keyOf(name) && listener()),
  };
}

/** A tab's own calls line up first, so that one which has to ask again keeps its place. */
function browserLocks(scope: string): WithLock {
  const inTurn = createMutex();
  return (name, work) => inTurn(name, () => withTabLock(`${scope}/${name}`, 'exclusive', work));
}

export const openStorage = (scope: string): Storage => ({
  records: browserRecords(scope),
  files: browserFiles(scope),
  secrets: browserSecrets(scope),
  withLock: browserLocks(scope),
});
