import { logFailure } from '@/utils/log';
import { createStore, type Store } from '@/utils/store';
import { decodeStored, encodeStored, type Format } from './format';
import type { Storage } from './types';

export interface CollectionState<T> {
  loaded: boolean;
  items: ReadonlyMap<string, T>;
  /** Ids of records that could not be read. They stay in storage, untouched. */
  damaged: readonly string[];
}

/** Records of one kind, mirrored in memory. A change shows only once it is stored, in other tabs too. */
export interface Collection<T> extends Store<CollectionState<T>> {
  ready: Promise<void>;
  put(item: T): Promise<void>;
  /** Changes the stored record under a lock. Gives undefined, and writes nothing, when it is gone. */
  update(id: string, change: (item: T) => T): Promise<T | undefined>;
  remove(id: string): Promise<void>;
  /** The record as it is stored now, which another tab may just have changed. */
  read(id: string): Promise<T | undefined>;
  /** Whether storage holds the record now, readable or not. */
  isStored(id: string): Promise<boolean>;
  /** A record as the text that is stored, and back. */
  encode: (item: T) => string;
  decode: (text: string) => T;
  /** Reads every record again, for work that another tab may just have changed. */
  reload(): Promise<void>;
}

export function createCollection<T extends { id: string }>(
  { records, withLock }: Pick<Storage, 'records' | 'withLock'>,
  name: string,
  format: Format<T>,
): Collection<T> {
  const prefix = `${name}/`;
  const state = createStore<CollectionState<T>>({ loaded: false, items: new Map(), damaged: [] });
  const locked = <R>(work: () => Promise<R>) => withLock(`records:${name}`, work);

  function mirror(base: Omit<CollectionState<T>, 'loaded'>, entries: [key: string, text: string | null][]) {
    const items = new Map(base.items);
    const damaged = new Set(base.damaged);
    for (const [key, text] of entries) {
      const id = key.slice(prefix.length);
      damaged.delete(id);
      try {
        if (text === null) items.delete(id);
        else items.set(id, decodeStored(format, text));
      } catch (error) {
        items.delete(id);
        damaged.add(id);
        logFailure(`read ${name}`, error);
      }
    }
    state.set({ loaded: true, items, damaged: [...damaged] });
  }

  async function write(item: T) {
    const text = encodeStored(format, format.schema.parse(item));
    await records.set(prefix + item.id, text);
    mirror(state.get(), [[prefix + item.id, text]]);
  }

  const reload = () =>
    locked(async () => mirror({ items: new Map(), damaged: [] }, await records.entries(prefix)));

  records.watch((key) => {
    if (!key.startsWith(prefix)) return;
    locked(async () => {
      const text = await records.get(key);
      mirror(state.get(), [[key, text]]);
    }).catch((error) => logFailure(`follow ${name}`, error));
  });

  return {
    get: state.get,
    subscribe: state.subscribe,
    ready: reload(),
    reload,
    async read(id) {
      const text = await records.get(prefix + id);
      return text === null ? undefined : decodeStored(format, text);
    },
    encode: (item) => encodeStored(format, item),
    decode: (text) => decodeStored(format, text),
    isStored: async (id) => (await records.get(prefix + id)) !== null,
    put: (item) => locked(() => write(item)),
    update: (id, change) =>
      locked(async () => {
        const text = await records.get(prefix + id);
        if (text === null) return undefined;
        const changed = change(decodeStored(format, text));
        await write(changed);
        return changed;
      }),
    remove: (id) =>
      locked(async () => {
        await records.remove([prefix + id]);
        mirror(state.get(), [[prefix + id, null]]);
      }),
  };
}
