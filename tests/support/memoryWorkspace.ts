import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { AppError } from '@/utils/errors';
import { createMutex } from '@/utils/mutex';

/** What survives a restart. Open two workspaces on one disk for two tabs, or for before and after a kill. */
export function memoryDisk() {
  return {
    records: new Map(),
    files: new Map(),
    /** The addresses of adopted files, so that FFmpeg can still open them. */
    uris: new Map(),
    secrets: new Map(),
    watchers: new Set(),
    withLock: createMutex(),
    full: false,
  };
}

export function memoryWorkspace(disk = memoryDisk()) {
  const closing = new AbortController();
  const tab = {};
  const put = (map, key, value) => {
    if (disk.full) throw new AppError('common.errors.storageFull');
    map.set(key, value);
  };
  const announce = (key) => disk.watchers.forEach((watcher) => watcher.tab !== tab && watcher.listener(key));
  const inside = (folder) =>
    [...disk.files.keys()].filter((path) => !folder || path.startsWith(`${folder}/`));

  return {
    disk,
    accountId: 'test-account',
    newId: randomUUID,
    closed: closing.signal,
    close: () => closing.abort(),
    withLock: (name, work) => disk.withLock(name, work),
    records: {
      get: async (key) => disk.records.get(key) ?? null,
      entries: async (prefix) => [...disk.records].filter(([key]) => key.startsWith(prefix)),
      async set(key, value) {
        put(disk.records, key, value);
        announce(key);
      },
      async remove(keys) {
        for (const key of keys) disk.records.delete(key);
        keys.forEach(announce);
      },
      watch(listener) {
        const watcher = { tab, listener };
        disk.watchers.add(watcher);
        return () => disk.watchers.delete(watcher);
      },
    },
    files: {
      readText: async (path) => disk.files.get(path)?.toString() ?? null,
      readBytes: async (path) => (disk.files.has(path) ? new Uint8Array(disk.files.get(path)) : null),
      open: async (path) =>
        disk.files.has(path)
          ? { uri: disk.uris.get(path) ?? `memory:${path}`, sizeBytes: disk.files.get(path).length }
          : null,
      write: async (path, content) => put(disk.files, path, Buffer.from(content)),
      async adopt(path, { uri }) {
        put(disk.files, path, uri.startsWith('file:') ? readFileSync(fileURLToPath(uri)) : Buffer.from(uri));
        disk.uris.set(path, uri);
      },
      list: async (folder) => [
        ...new Set(inside(folder).map((path) => path.slice(folder ? folder.length + 1 : 0).split('/')[0])),
      ],
      remove: async (path) => [path, ...inside(path)].forEach((each) => disk.files.delete(each)),
      usedBytes: async (folder) =>
        inside(folder).reduce((total, path) => total + disk.files.get(path).length, 0),
      freeBytes: async () => (disk.full ? 0 : 2 ** 40),
    },
    secrets: {
      get: async (name) => disk.secrets.get(name) ?? null,
      set: async (name, value) => put(disk.secrets, name, value),
      remove: async (name) => void disk.secrets.delete(name),
      watch: () => undefined,
    },
  };
}
