import { trimOf } from '@/captions/cuts';
import { lengthOf } from '@/captions/timing';
import type { VideoInfo } from '@/types/video';
import { logFailure } from '@/utils/log';
import { createStore, type Store } from '@/utils/store';
import { projectsOf } from '../projects/projects';
import { aiKeyOf } from '../settings/aiKey';
import { settingsOf } from '../settings/settings';
import { projectCheckpoints } from '../transcription/checkpoints';
import { changeJob, JOBS_LOCK } from './changeJob';
import type { QueueContext } from './context';
import { awaitsKey, inQueueOrder, isActive, type Job, type JobIn, jobRecordsOf, pauseOf } from './jobs';
import { type Allowance, checkPlan, PlanRefusal } from './limits';
import { onResult } from './results';
import { createScheduler } from './scheduler';
import { mayReplace, wordingOf } from './wording';

/** The transcription queue of one account. A project has at most one job. */
export function createQueue(context: QueueContext) {
  const { workspace, plan, clock } = context;
  const records = jobRecordsOf(workspace);
  const projects = projectsOf(workspace);
  const aiKey = aiKeyOf(workspace);
  const jobs = createStore<readonly Job[]>(inQueueOrder(records.get().items.values()));
  records.subscribe(() => jobs.set(inQueueOrder(records.get().items.values())));
  const scheduler = createScheduler(context, jobs);
  const ready = Promise.all([
    records.ready,
    projects.records.ready,
    plan.ready,
    settingsOf(workspace).ready,
    aiKey.ready,
  ]);
  let started: Promise<void> | undefined;

  const locked = <T>(work: () => Promise<T>) =>
    workspace.withLock(JOBS_LOCK, async () => {
      await ready;
      await records.reload();
      return work();
    });

  const check = (allowance: Allowance, videos: readonly VideoInfo[]) =>
    checkPlan(allowance, jobs.get().filter(isActive).length, videos);

  /** Adds a project's job at the end. Saved chunks of a job that failed or was cancelled are used again. */
  async function add(projectId: string, allowance: Allowance): Promise<void> {
    const { project, captions } = await projects.read(projectId);
    const earlier = jobs.get().find((job) => job.projectId === projectId);
    if (earlier && isActive(earlier)) return;
    const span = trimOf(captions, project.video.durationMs);
    check(allowance, [{ ...project.video, durationMs: lengthOf(span) }]);
    const isResumed = earlier && earlier.state !== 'done';
    if (earlier && !isResumed) {
      await projectCheckpoints(workspace, projectId).clear();
      await records.remove(earlier.id);
    }
    await records.put({
      id: isResumed ? earlier.id : workspace.newId(),
      projectId,
      state: 'waiting',
      position: Math.max(0, ...jobs.get().map(({ position }) => position)) + 1,
      attempts: 0,
      progress: 0,
      replaces: wordingOf(captions),
      ...(lengthOf(span) < project.video.durationMs && { span }),
    });
  }

  const enqueue = (projectId: string): Promise<void> => locked(() => add(projectId, plan.get()));

  /** Queues a failed or cancelled job again, or ends a job's wait for its next try. */
  async function retry(id: string): Promise<void> {
    const job = records.get().items.get(id);
    if (job?.state === 'failed' || job?.state === 'cancelled') return enqueue(job.projectId);
    await changeJob(workspace, id, (each) =>
      each.state === 'waiting' ? { ...each, pause: undefined } : undefined,
    );
  }

  /** A job that was let into the queue once gets its place back, though not past the day's limit. */
  async function readmit(job: JobIn<'failed'>) {
    // Captions made since then are the user's work: only Retry, which asks, may replace them.
    if (!mayReplace(job, await projects.readCaptions(job.projectId))) return;
    const { limits, ...allowance } = plan.get();
    await add(job.projectId, { ...allowance, limits: { ...limits, queueSize: Infinity } }).catch(
      (error: unknown) => {
        if (!(error instanceof PlanRefusal)) throw error;
        return records.put({ ...job, failure: { code: error.code, params: {}, keyInvalid: false } });
      },
    );
  }

  /** A key has just been accepted, so whatever waited for another key or another day can go on. */
  async function resumeWaiting() {
    if (!jobs.get().some((job) => pauseOf(job) ?? awaitsKey(job))) return;
    await plan.current();
    await locked(async () => {
      for (const job of [...jobs.get()].sort((a, b) => a.position - b.position)) {
        if (job.state === 'waiting' && job.pause) await records.put({ ...job, pause: undefined });
        if (job.state === 'failed' && awaitsKey(job)) await readmit(job);
      }
    });
  }

  const start = (): Promise<void> =>
    (started ??= ready.then(() => {
      const resume = () => void resumeWaiting().catch((error) => logFailure('resume jobs', error));
      aiKey.onSave(resume);
      onResult(jobs, (job) => job.state === 'done' && resume());
      scheduler.start();
    }));

  return {
    /** In the order that the Queue screen shows. */
    jobs: jobs as Store<readonly Job[]>,
    /** Why no job can run, or null. */
    hold: scheduler.hold,
    /** How many jobs' records cannot be read. Their projects keep the chunks that were finished. */
    lost: { get: () => records.get().damaged.length, subscribe: records.subscribe },
    dismissLost: () =>
      locked(async () => {
        for (const id of records.get().damaged) await records.remove(id);
      }),
    ready,
    start,
    enqueue,
    retry,

    /** Throws unless these videos can be queued: a PlanRefusal where Pro would allow them. */
    async check(videos: readonly VideoInfo[]): Promise<void> {
      const [allowance] = await Promise.all([plan.current(), ready]);
      check(allowance, videos);
    },

    /** Runs whatever is due, and resolves when every job has ended or must wait. */
    drain: () => start().then(() => scheduler.drain()),

    async cancel(id: string): Promise<void> {
      await changeJob(workspace, id, (job) =>
        isActive(job) ? { ...job, state: 'cancelled', endedMs: clock.now() } : undefined,
      );
    },

    /** Puts the waiting jobs in this order. Any that are not named go last. */
    reorder: (ids: readonly string[]): Promise<void> =>
      locked(async () => {
        const waiting = jobs.get().filter(({ state }) => state === 'waiting');
        const rank = ({ id }: Job) => (ids.includes(id) ? ids.indexOf(id) : ids.length);
        const ordered = [...waiting].sort((a, b) => rank(a) - rank(b));
        for (const [i, job] of ordered.entries()) {
          if (job !== waiting[i]) await records.put({ ...job, position: waiting[i]!.position });
        }
      }),

    /** Takes finished and cancelled jobs off the list. Failed ones stay, to be retried or dismissed. */
    clearFinished: (): Promise<void> =>
      locked(async () => {
        for (const job of jobs.get())
          if (!isActive(job) && job.state !== 'failed') await records.remove(job.id);
      }),

    dismiss: (id: string): Promise<void> =>
      locked(async () => {
        const job = records.get().items.get(id);
        if (job && !isActive(job)) await records.remove(id);
      }),
  };
}
export type Queue = ReturnType<typeof createQueue>;
