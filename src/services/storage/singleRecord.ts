import { logFailure } from '@/utils/log';
import { createStore, type Store } from '@/utils/store';
import { decodeStored, encodeStored, type Format } from './format';
import type { Storage } from './types';

/** One stored value, such as the settings. It holds its default until `ready`, and where it is damaged. */
export interface SingleRecord<T> extends Store<T> {
  ready: Promise<void>;
  update(change: (value: T) => T): Promise<void>;
}

export function createSingleRecord<T>(
  { records, withLock }: Pick<Storage, 'records' | 'withLock'>,
  key: string,
  format: Format<T>,
  initial: T,
): SingleRecord<T> {
  const state = createStore(initial);
  const locked = (work: () => Promise<void>) => withLock(`record:${key}`, work);

  async function read(): Promise<T> {
    const text = await records.get(key);
    if (text === null) return initial;
    try {
      return decodeStored(format, text);
    } catch (error) {
      logFailure(`read ${key}`, error);
      // The next save would replace it, so it is set aside first.
      await records.set(`damaged/${key}`, text).catch((cause) => logFailure(`set aside ${key}`, cause));
      return initial;
    }
  }

  const reload = () => locked(async () => state.set(await read()));
  records.watch((changed) => {
    if (changed === key) reload().catch((error) => logFailure(`follow ${key}`, error));
  });

  return {
    get: state.get,
    subscribe: state.subscribe,
    ready: reload(),
    update: (change) =>
      locked(async () => {
        const value = format.schema.parse(change(await read()));
        await records.set(key, encodeStored(format, value));
        state.set(value);
      }),
  };
}
