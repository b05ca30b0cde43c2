/** Runs `work` once every earlier call with the same name has settled. */
export type WithLock = <T>(name: string, work: () => Promise<T>) => Promise<T>;

export function createMutex(): WithLock {
  const tails = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(work);
    const release = () => tails.get(name) === tail && tails.delete(name);
    const tail: Promise<unknown> = result.then(release, release);
    tails.set(name, tail);
    return result;
  };
}
