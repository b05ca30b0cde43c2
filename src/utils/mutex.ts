import { Mutex } from 'async-mutex';

/** Runs `work` once every earlier call with the same name has settled. */
export type WithLock = <T>(name: string, work: () => Promise<T>) => Promise<T>;

export function createMutex(): WithLock {
  const held = new Map<string, Mutex>();
  return (name, work) => {
    const mutex = held.get(name) ?? new Mutex();
    held.set(name, mutex);
    return mutex.runExclusive(work).finally(() => {
      if (!mutex.isLocked() && held.get(name) === mutex) held.delete(name);
    });
  };
}
