import { z } from 'zod';
import { createCollection } from '../storage/collection';
import { spanSchema } from '../transcription/checkpoints';
import { perWorkspace } from '../workspace/workspace';

const failureSchema = z.object({
  /** The key of the message that explains it. */
  code: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
  /** Google rejected the key itself. */
  keyInvalid: z.boolean(),
});

const base = z.object({
  id: z.string(),
  projectId: z.string(),
  position: z.number(),
  /** Failed tries since Google last answered. */
  attempts: z.int(),
  progress: z.number().min(0).max(1),
  /** The wording of the captions that the job may replace, or null for any. */
  replaces: z.int().nullable(),
  /** What the project's trim left when it was queued. Absent for the whole video. */
  span: spanSchema.optional(),
  /** Set just before the job saves captions: after a kill, newer ones are then its own, not the user's. */
  saving: z.boolean().optional(),
});

const jobSchema = z.discriminatedUnion('state', [
  base.extend({
    state: z.literal('waiting'),
    pause: z
      .object({
        reason: z.enum(['backoff', 'rateLimited', 'dailyQuota']),
        fromMs: z.number(),
        untilMs: z.number(),
        /** The key of the message for what went wrong. */
        code: z.string(),
      })
      .optional(),
  }),
  base.extend({
    state: z.literal('running'),
    stage: z.enum(['preparing', 'uploading', 'transcribing', 'aligning', 'saving']),
    /** Tells this run from an earlier one, whose late results must change nothing. */
    runId: z.string(),
  }),
  base.extend({
    state: z.literal('done'),
    endedMs: z.number(),
    lighter: z.boolean(),
    missing: z.array(spanSchema),
  }),
  base.extend({ state: z.literal('failed'), endedMs: z.number(), failure: failureSchema }),
  base.extend({ state: z.literal('cancelled'), endedMs: z.number() }),
]);

export type Job = z.infer<typeof jobSchema>;
export type JobIn<State extends Job['state']> = Extract<Job, { state: State }>;
export type ActiveJob = JobIn<'waiting' | 'running'>;
export type Pause = NonNullable<JobIn<'waiting'>['pause']>;

/** Version 1 named a revision, which says nothing of the wording. Revision 0 had no captions. */
const fromVersion1 = (job: unknown) => ({
  ...(job as object),
  replaces: (job as { revision: number }).revision === 0 ? 0 : null,
});

export const jobRecordsOf = perWorkspace((workspace) =>
  createCollection(workspace, 'jobs', { schema: jobSchema, migrations: [fromVersion1] }),
);

export const isActive = (job: Job): job is ActiveJob => job.state === 'waiting' || job.state === 'running';

/** The running job, the waiting ones in their order, and then those that ended, newest first. */
export function inQueueOrder(jobs: Iterable<Job>): Job[] {
  const rank = (job: Job) => (job.state === 'running' ? 0 : job.state === 'waiting' ? 1 : 2);
  const place = (job: Job) => (isActive(job) ? job.position : -job.endedMs);
  return [...jobs].sort((a, b) => rank(a) - rank(b) || place(a) - place(b));
}

const ABOUT_THE_KEYS_PROJECT = ['serviceDisabled', 'projectDenied', 'accountRestricted', 'needsBilling'];

/** The job failed for a reason that lies with the key, and starts again by itself when a key works. */
export const awaitsKey = (job: Job): boolean =>
  job.state === 'failed' &&
  (job.failure.keyInvalid ||
    ABOUT_THE_KEYS_PROJECT.some((kind) => job.failure.code === `google.errors.${kind}`));

export const awaitsReset = (job: Job): boolean => pauseOf(job)?.reason === 'dailyQuota';

/** Whether the user should be told of the state that a run left this job in. A spent day is told once. */
export const isNews = (job: Job, jobs: Iterable<Job>): boolean =>
  job.state === 'done' ||
  job.state === 'failed' ||
  (awaitsReset(job) && ![...jobs].some((other) => other.id !== job.id && awaitsReset(other)));

export const pauseOf = (job: Job): Pause | undefined => (job.state === 'waiting' ? job.pause : undefined);

/**
 * The job to run now, or else when to look again. A rate limit or a backoff holds every job, since the next would
 * meet the same trouble. A spent day holds only its own job: another may use other models.
 */
export function nextTurn(jobs: readonly Job[], nowMs: number): { job?: ActiveJob; atMs?: number } {
  const active = jobs.filter(isActive);
  const pauses = active.flatMap((job) => pauseOf(job) ?? []).filter(({ untilMs }) => untilMs > nowMs);
  const shared = pauses.filter(({ reason }) => reason !== 'dailyQuota');
  const job = shared.length ? undefined : active.find((each) => (pauseOf(each)?.untilMs ?? 0) <= nowMs);
  if (job || !pauses.length) return { job };
  return { atMs: Math.min(...(shared.length ? shared : pauses).map(({ untilMs }) => untilMs)) };
}
