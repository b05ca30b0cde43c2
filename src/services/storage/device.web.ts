import { createStore, del, delMany, get, promisifyRequest, set, type UseStore } from 'idb-keyval';
import { createMutex, type WithLock } from '@/utils/mutex';
import { sum } from '@/utils/numbers';
import { withTabLock } from './tabLock';
import type { FileStore, KeyValues, Secrets, Storage } from './types';
import { explainingFailure } from './writeFailure';

const startingWith = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

const keysOf = (db: UseStore, prefix: string) =>
  db('readonly', (store) => promisifyRequest(store.getAllKeys(startingWith(prefix)))) as Promise<string[]>;

const entriesOf = <T>(db: UseStore, prefix: string) =>
  db('readonly', async (store) => {
    const [keys, values] = await Promise.all([
      promisifyRequest(store.getAllKeys(startingWith(prefix))),
      promisifyRequest<T[]>(store.getAll(startingWith(prefix))),
    ]);
    return values.map((value, i): [string, T] => [keys[i] as string, value]);
  });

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

/** More than a private window can store. */
const DISK_ONLY_BYTES = 2 ** 31;

/** A private window keeps a stored Blob as a link to its file, which can vanish. Streaming makes a real copy. */
const detached = async (blob: Blob) =>
  new Blob([blob.size < DISK_ONLY_BYTES ? await new Response(blob.stream()).blob() : blob], {
    type: blob.type,
  });

function browserFiles(scope: string): FileStore {
  const db = createStore(`studio-files-${scope}`, 'files');
  const urls = new Map<string, string>();
  const inside = (folder: string) => (folder ? `${folder}/` : '');

  function forget(path: string) {
    const url = urls.get(path);
    if (url) URL.revokeObjectURL(url);
    urls.delete(path);
  }

  async function put(path: string, blob: Blob) {
    await explainingFailure(() => set(path, blob, db));
    forget(path);
  }

  return {
    readText: async (path) => (await get<Blob>(path, db))?.text() ?? null,
    async readBytes(path) {
      const blob = await get<Blob>(path, db);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async open(path) {
      const blob = await get<Blob>(path, db);
      if (!blob) return null;
      const uri = urls.get(path) ?? URL.createObjectURL(blob);
      urls.set(path, uri);
      return { uri, blob, sizeBytes: blob.size };
    },
    write: (path, content) => put(path, new Blob([content as BlobPart])),
    async adopt(path, source, how) {
      // Without this the browser may clear the projects when the disk runs low.
      void navigator.storage.persist();
      const blob = source.blob ?? (await (await fetch(source.uri)).blob());
      await put(path, how === 'move' ? blob : await explainingFailure(() => detached(blob)));
      if (how === 'move') URL.revokeObjectURL(source.uri);
    },
    async list(folder) {
      const paths = await keysOf(db, inside(folder));
      return [...new Set(paths.map((path) => path.slice(inside(folder).length).split('/')[0]!))];
    },
    async remove(path) {
      const paths = await keysOf(db, inside(path));
      await Promise.all([del(path, db), delMany(paths, db)]);
      [path, ...paths].forEach(forget);
    },
    usedBytes: async () => sum((await entriesOf<Blob>(db, '')).map(([, blob]) => blob.size)),
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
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
