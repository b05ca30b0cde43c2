import { Cancelled } from '@/utils/errors';
import { createStore } from '@/utils/store';
import { perWorkspace } from '../workspace/workspace';
import { timeLeftEstimator } from './timeLeft';

/** What a task is handed, to report its progress and to learn that it should stop. */
export interface TaskControls {
  signal: AbortSignal;
  /** Takes the finished share, from 0 to 1. */
  onProgress: (share: number) => void;
  /** Names the step under way, in the task's own terms. */
  onStage: (stage: string) => void;
}

export type Work<T> = (controls: TaskControls) => Promise<T>;

export interface TaskStatus {
  share: number;
  stage?: string;
  /** An estimate, once the pace is known. */
  leftMs?: number;
}

const PROGRESS_EVERY_MS = 200;

/**
 * Runs long work, and holds the status of each running task by its key. A task outlives the screen that began
 * it and stops at sign-out. Once it is cancelled or replaced, its reports change nothing.
 */
export function createTasks(closed: AbortSignal) {
  const statuses = createStore<ReadonlyMap<string, TaskStatus>>(new Map());
  const running = new Map<string, AbortController>();

  function show(key: string, status?: TaskStatus) {
    const next = new Map(statuses.get());
    if (status) next.set(key, status);
    else next.delete(key);
    statuses.set(next);
  }

  function cancel(key: string): void {
    const task = running.get(key);
    if (!task) return;
    running.delete(key);
    task.abort();
    show(key);
  }
  closed.addEventListener('abort', () => [...running.keys()].forEach(cancel));

  /**
   * Cancels any task of that key, and starts the work at once. Work that fails after a cancel throws `Cancelled`;
   * work that still gives a result, such as a first draft, keeps it.
   */
  async function run<T>(key: string, work: Work<T>): Promise<T> {
    if (closed.aborted) throw new Cancelled();
    running.get(key)?.abort();
    const task = new AbortController();
    running.set(key, task);
    const isCurrent = () => running.get(key) === task;
    const report = (fields: Partial<TaskStatus>) =>
      void (isCurrent() && show(key, { share: 0, ...statuses.get().get(key), ...fields }));
    const estimate = timeLeftEstimator();
    let shownAtMs = 0;

    show(key, { share: 0 });
    try {
      return await work({
        signal: task.signal,
        onStage: (stage) => report({ stage }),
        onProgress(share) {
          const leftMs = estimate(share);
          if (share < 1 && Math.abs(Date.now() - shownAtMs) < PROGRESS_EVERY_MS) return;
          shownAtMs = Date.now();
          report({ share, leftMs });
        },
      });
    } catch (error) {
      throw task.signal.aborted ? new Cancelled() : error;
    } finally {
      if (isCurrent()) {
        running.delete(key);
        show(key);
      }
    }
  }

  /** Resolves once no task has that key. */
  const ended = (key: string) =>
    new Promise<void>((resolve) => {
      if (!running.has(key)) return resolve();
      const unsubscribe = statuses.subscribe(() => running.has(key) || resolve(unsubscribe()));
    });

  return { get: statuses.get, subscribe: statuses.subscribe, run, cancel, ended };
}

export const tasksOf = perWorkspace((workspace) => createTasks(workspace.closed));
