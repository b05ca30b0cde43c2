import { i18n, messageFor } from '@/i18n/i18n';
import { formatDuration } from '@/utils/format';
import type { Store } from '@/utils/store';
import { isActive, type Job, type JobIn } from './jobs';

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
export function describeResult(job: JobIn<'done' | 'failed'>, name: string): { title: string; body: string } {
  return job.state === 'done'
    ? { title: i18n.t('queue.result.done', { name }), body: caveatsOf(job).join(' ') }
    : {
        title: i18n.t('queue.result.failed', { name }),
        body: messageFor(job.failure.code, job.failure.params),
      };
}

/** Reports each job that finishes or fails from now on, in whichever tab it ran. */
export function onResult(
  jobs: Store<readonly Job[]>,
  report: (job: JobIn<'done' | 'failed'>) => void,
): () => void {
  const activeIds = () =>
    new Set(
      jobs
        .get()
        .filter(isActive)
        .map(({ id }) => id),
    );
  let wereActive = activeIds();
  return jobs.subscribe(() => {
    const ended = jobs.get().filter(({ id }) => wereActive.has(id));
    wereActive = activeIds();
    for (const job of ended) if (job.state === 'done' || job.state === 'failed') report(job);
  });
}
