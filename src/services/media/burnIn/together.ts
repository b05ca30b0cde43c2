import { isCancelled, throwIfCancelled } from '@/utils/errors';

/** Runs tasks side by side. The first failure stops the others, and is thrown once they have all ended. */
export async function together(
  tasks: ((signal: AbortSignal) => Promise<unknown>)[],
  signal?: AbortSignal,
): Promise<void> {
  throwIfCancelled(signal);
  const stopper = new AbortController();
  const stop = () => stopper.abort();
  signal?.addEventListener('abort', stop);
  const failures: unknown[] = [];
  await Promise.all(
    tasks.map((task) =>
      task(stopper.signal).catch((error) => {
        failures.push(error);
        stop();
      }),
    ),
  );
  signal?.removeEventListener('abort', stop);
  throwIfCancelled(signal);
  if (failures.length) throw failures.find((error) => !isCancelled(error)) ?? failures[0];
}
