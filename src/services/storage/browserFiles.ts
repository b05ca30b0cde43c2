import { createStore, del, delMany, get, set } from 'idb-keyval';
import { AppError } from '@/utils/errors';
import { sum } from '@/utils/numbers';
import { entriesOf, keysOf } from './indexedDb';
import type { FileStore } from './types';
import { explainingFailure } from './writeFailure';

/** More than a private window can store. */
const DISK_ONLY_BYTES = 2 ** 31;

/** A private window keeps a stored Blob as a link to its file, which can vanish. Streaming makes a real copy. */
const detached = async (blob: Blob) =>
  new Blob([blob.size < DISK_ONLY_BYTES ? await new Response(blob.stream()).blob() : blob], {
    type: blob.type,
  });

/** Safari's private windows store no Blob, but they do store plain bytes, in memory. */
type Stored = Blob | { type: string; size: number; bytes: ArrayBuffer };
const MOST_PLAIN_BYTES = 2 ** 29;
const BLOB_REFUSALS = ['UnknownError', 'DataCloneError'];

/** Browsers that guard against fingerprinting give a round figure for the room left, whatever the disk holds. */
const MADE_UP_BYTES = 2 ** 30;

/** Absent in some WebKit browsers. */
const storageManager = () => navigator.storage as StorageManager | undefined;

export function browserFiles(scope: string): FileStore {
  const db = createStore(`studio-files-${scope}`, 'files');
  const urls = new Map<string, string>();
  const inside = (folder: string) => (folder ? `${folder}/` : '');

  function forget(path: string) {
    const url = urls.get(path);
    if (url) URL.revokeObjectURL(url);
    urls.delete(path);
  }

  async function read(path: string): Promise<Blob | undefined> {
    const stored = await get<Stored>(path, db);
    return !stored || stored instanceof Blob ? stored : new Blob([stored.bytes], { type: stored.type });
  }

  async function put(path: string, blob: Blob) {
    const { type, size } = blob;
    const asBytes = async (cause: Error | null) => {
      if (cause && !BLOB_REFUSALS.includes(cause.name)) throw cause;
      if (size > MOST_PLAIN_BYTES) throw new AppError('browser.errors.privateWindow', {}, { cause });
      await set(path, { type, size, bytes: await blob.arrayBuffer() } satisfies Stored, db);
    };
    await explainingFailure(() => set(path, blob, db).catch(asBytes));
    forget(path);
  }

  return {
    readText: async (path) => (await read(path))?.text() ?? null,
    async readBytes(path) {
      const blob = await read(path);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async open(path) {
      const blob = await read(path);
      if (!blob) return null;
      const uri = urls.get(path) ?? URL.createObjectURL(blob);
      urls.set(path, uri);
      return { uri, blob, sizeBytes: blob.size };
    },
    write: (path, content) => put(path, new Blob([content as BlobPart])),
    async adopt(path, source, how) {
      // Without this the browser may clear the projects when the disk runs low.
      void storageManager()?.persist();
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
    usedBytes: async (folder = '') =>
      sum((await entriesOf<Stored>(db, inside(folder))).map(([, { size }]) => size)),
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = (await storageManager()?.estimate()) ?? {};
      return (quota - usage) % MADE_UP_BYTES === 0 && quota > usage ? Infinity : quota - usage;
    },
  };
}
