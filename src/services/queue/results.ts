import { i18n, messageFor } from '@/i18n/i18n';
import { clockTime, formatDuration } from '@/utils/format';
import type { Store } from '@/utils/store';
import { awaitsReset, isActive, isNews, type Job, type JobIn, pauseOf } from './jobs';

const SPANS_LISTED = 3;

/** What the user should know about a finished job's captions. */
export function caveatsOf({ lighter, missing }: Pick<JobIn<'done'>, 'lighter' | 'missing'>): string[] {
  const spans = missing.map(
    ({ startMs, endMs }) => `${formatDuration(startMs)}–${formatDuration(endMs + 999)}`,
  );
  const times = [...spans.slice(0, SPANS_LISTED), ...(spans.length > SPANS_LISTED ? ['…'] : [])].join(', ');
  return [
    ...(missing.length ? [i18n.t('transcription.missing', { times })] : []),
    ...(lighter ? [i18n.t('transcription.lighter')] : []),
  ];
}

/** A job's result in words, for its toast and its notification. */
export function describeResult(job: Job, name: string): { title: string; body: string } {
  if (job.state === 'failed') {
    const body = messageFor(job.failure.code, job.failure.params);
    return { title: i18n.t('queue.result.failed', { name }), body };
  }
  if (job.state === 'done')
    return { title: i18n.t('queue.result.done', { name }), body: caveatsOf(job).join(' ') };
  const time = clockTime(pauseOf(job)?.untilMs ?? 0);
  return { title: i18n.t('queue.result.spent'), body: i18n.t('queue.result.spentText', { time }) };
}

/** Reports each job that finishes, fails or meets a spent day from now on, in whichever tab it ran. */
export function onResult(jobs: Store<readonly Job[]>, report: (job: Job) => void): () => void {
  const dueIds = () => jobs.get().flatMap((job) => (isActive(job) && !awaitsReset(job) ? job.id : []));
  let wereDue = dueIds();
  return jobs.subscribe(() => {
    const changed = jobs.get().filter(({ id }) => wereDue.includes(id));
    wereDue = dueIds();
    for (const job of changed) if (isNews(job, jobs.get())) report(job);
  });
}
