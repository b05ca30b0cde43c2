import { AppError } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import { createStore, type Store } from '@/utils/store';
import { projectsOf } from '../projects/projects';
import { aiKeyOf } from '../settings/aiKey';
import { settingsOf } from '../settings/settings';
import { changeJob } from './changeJob';
import type { QueueContext } from './context';
import { type Job, jobRecordsOf, nextTurn } from './jobs';
import { runJob } from './runJob';

/** What keeps every job waiting. */
export type Hold = 'consent' | 'key' | 'network' | 'storage';

/** Held by the one tab that is running a job. A job marked as running without it was interrupted. */
const RUN_LOCK = 'queue:run';
const STORAGE_RETRY_MS = 30_000;

/** Runs jobs one at a time, whenever one is due and nothing holds the queue. */
export function createScheduler(context: QueueContext, jobs: Store<readonly Job[]>) {
  const { workspace, clock, online } = context;
  const [records, projects] = [jobRecordsOf(workspace), projectsOf(workspace).records];
  const [settings, aiKey] = [settingsOf(workspace), aiKeyOf(workspace)];
  const hold = createStore<Hold | null>(null);
  let storageRetryMs = 0;
  let working: Promise<void> | undefined;
  let stirred = false;
  let cancelTimer: (() => void) | undefined;

  function currentHold(): Hold | null {
    if (!settings.get().consentAt) return 'consent';
    if (!aiKey.get()) return 'key';
    if (!online.get()) return 'network';
    return clock.now() < storageRetryMs ? 'storage' : null;
  }

  const markedRunning = () => jobs.get().filter(({ state }) => state === 'running');
  const due = () => (currentHold() ? undefined : nextTurn(jobs.get(), clock.now()).job);

  function dropJobsOfDeletedProjects() {
    const isGone = ({ projectId }: Job) => !projects.get().items.has(projectId);
    for (const job of jobs.get().filter(isGone)) {
      // Another tab may have made the project a moment ago, so storage has the last word.
      projects
        .isStored(job.projectId)
        .then((exists) => (exists ? undefined : records.remove(job.id)))
        .catch((error) => logFailure('drop a job', error));
    }
  }

  async function takeTurn() {
    await Promise.all([records.reload(), projects.reload()]);
    const job = due();
    if (job) return projects.get().items.has(job.projectId) ? runJob(context, job) : records.remove(job.id);
    for (const { id } of markedRunning()) {
      await changeJob(workspace, id, (each) =>
        each.state === 'running' ? { ...each, state: 'waiting' } : undefined,
      );
    }
  }

  async function work() {
    const isNeeded = () => clock.now() >= storageRetryMs && (due() || markedRunning().length);
    try {
      while (!workspace.closed.aborted && isNeeded()) await workspace.withLock(RUN_LOCK, takeTurn);
    } catch (error) {
      // A job that fails says so itself, so this is a failure to store anything at all.
      if (!(error instanceof AppError)) logFailure('run the queue', error);
      storageRetryMs = clock.now() + STORAGE_RETRY_MS;
      stirred = true;
    }
  }

  function wake(): void {
    cancelTimer?.();
    if (workspace.closed.aborted) return;
    hold.set(currentHold());
    const atMs = hold.get() === 'storage' ? storageRetryMs : nextTurn(jobs.get(), clock.now()).atMs;
    if (atMs !== undefined) cancelTimer = clock.at(atMs, wake);
    stirred = working !== undefined;
    working ??= work().then(() => {
      working = undefined;
      if (stirred) wake();
    });
  }

  return {
    hold: hold as Store<Hold | null>,

    start(): void {
      const stops = [jobs, settings, aiKey, online].map((store) => store.subscribe(wake));
      stops.push(projects.subscribe(dropJobsOfDeletedProjects));
      workspace.closed.addEventListener('abort', () => [...stops, wake].forEach((stop) => stop()));
      dropJobsOfDeletedProjects();
      wake();
    },

    /** Runs whatever is due, and resolves when every job has ended or must wait. */
    async drain(): Promise<void> {
      wake();
      while (working) await working;
    },
  };
}
