import { sum } from '@/utils/numbers';
import type { Store } from '@/utils/store';

/**
 * Reports how many tasks' worth of work has been done since the call, which never falls as one task follows
 * another, and how much the running ones have left. Gives a function that stops it.
 */
export function followProgress(
  tasks: Store<ReadonlyMap<string, { share: number }>>,
  report: (done: number, left: number) => void,
): () => void {
  let done = 0;
  let before = tasks.get();
  report(0, 1);
  return tasks.subscribe(() => {
    const now = [...tasks.get()];
    done += sum(now.map(([key, { share }]) => Math.max(0, share - (before.get(key)?.share ?? 0))));
    before = tasks.get();
    if (now.length) report(done, sum(now.map(([, { share }]) => 1 - share)));
  });
}
