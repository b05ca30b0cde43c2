import { GoogleError } from '@/api/google/errors';
import { AppError, isCancelled } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import type { Job, JobIn } from './jobs';

export const BACKOFF_MS = [10_000, 60_000, 300_000];

/** The queue shows these as what it is waiting for, and goes on when they are put right. */
const WAITED_OUT = ['transcription.errors.noConsent', 'google.errors.noKey'];

/** What a running job becomes when its work throws. */
export function afterSetback(job: JobIn<'running'>, error: unknown, nowMs: number, online: boolean): Job {
  const waiting = { ...job, state: 'waiting' as const };
  if (isCancelled(error) || (error instanceof AppError && WAITED_OUT.includes(error.code))) return waiting;

  if (error instanceof GoogleError) {
    const { kind, code, retryAtMs } = error;
    if (retryAtMs !== undefined && (kind === 'rateLimited' || kind === 'dailyQuota')) {
      return { ...waiting, pause: { reason: kind, fromMs: nowMs, untilMs: retryAtMs, code } };
    }
    if (error.mayPass && !online) return waiting;
    const delayMs = BACKOFF_MS[job.attempts];
    if (error.mayPass && delayMs !== undefined) {
      const pause = { reason: 'backoff' as const, fromMs: nowMs, untilMs: nowMs + delayMs, code };
      return { ...waiting, attempts: job.attempts + 1, pause };
    }
  }

  if (!(error instanceof AppError)) logFailure('transcribe', error);
  const { code, params } = error instanceof AppError ? error : new AppError('common.errors.unexpected');
  const keyInvalid = error instanceof GoogleError && error.isAboutKey;
  return { ...job, state: 'failed', endedMs: nowMs, failure: { code, params, keyInvalid } };
}
