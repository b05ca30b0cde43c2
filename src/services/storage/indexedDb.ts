import { promisifyRequest, type UseStore } from 'idb-keyval';

const startingWith = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const keysOf = (db: UseStore, prefix: string) =>
  db('readonly', (store) => promisifyRequest(store.getAllKeys(startingWith(prefix)))) as Promise<string[]>;

export const entriesOf = <T>(db: UseStore, prefix: string) =>
  db('readonly', async (store) => {
    const [keys, values] = await Promise.all([
      promisifyRequest(store.getAllKeys(startingWith(prefix))),
      promisifyRequest<T[]>(store.getAll(startingWith(prefix))),
    ]);
    return values.map((value, i): [string, T] => [keys[i] as string, value]);
  });
