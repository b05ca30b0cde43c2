import { clamp } from '@/utils/numbers';
import { GoogleError, type GoogleErrorKind } from './errors';
import { nextQuotaReset } from './quotaReset';
import { errorReplySchema } from './wire';

const RATE_LIMIT_PAUSE_MS = 60_000;
const LONGEST_PAUSE_MS = 3_600_000;

type Problem = NonNullable<ReturnType<typeof problemIn>>;
const problemIn = (body: unknown) => errorReplySchema.safeParse(body).data?.error;

/** The order matters: a zero quota also lists daily and minute violations, and a daily one may advise seconds. */
function readQuota({ message, details }: Problem, nowMs: number): GoogleError {
  if (/\blimit: 0\b/.test(message)) return new GoogleError('needsBilling');
  const quotas = details.flatMap(({ violations = [] }) => violations.map(({ quotaId = '' }) => quotaId));
  if (quotas.length ? quotas.some((id) => id.includes('PerDay')) : /per day/i.test(message)) {
    return new GoogleError('dailyQuota', nextQuotaReset(nowMs));
  }
  const advisedMs = details.map(({ retryDelay = '' }) => Math.ceil(parseFloat(retryDelay) * 1000) || 0);
  return new GoogleError(
    'rateLimited',
    nowMs + clamp(Math.max(...advisedMs), RATE_LIMIT_PAUSE_MS, LONGEST_PAUSE_MS),
  );
}

function kindOf(status: number, { message, status: name, details }: Problem): GoogleErrorKind {
  const hasReason = (pattern: RegExp) => details.some(({ reason = '' }) => pattern.test(reason));
  if (status === 401 || hasReason(/^API_KEY_INVALID$/)) return 'keyRejected';
  if (status === 402) return 'needsBilling';
  if (status === 404) return 'noModel';
  if (status === 403) {
    if (/leaked/i.test(message)) return 'keyLeaked';
    if (hasReason(/^SERVICE_DISABLED$/)) return 'serviceDisabled';
    return hasReason(/^API_KEY_.*BLOCKED$/) ? 'keyRestricted' : 'projectDenied';
  }
  if (name === 'FAILED_PRECONDITION') return /location/i.test(message) ? 'region' : 'needsBilling';
  if (/\bAPI key\b/i.test(message)) return 'keyRejected';
  return /payload size/i.test(message) ? 'tooLarge' : 'badRequest';
}

/** Names the cause of a reply whose HTTP status is not 200. */
export function readFailure(status: number, body: unknown, nowMs: number): GoogleError {
  const problem = problemIn(body);
  if (status === 429) return readQuota(problem ?? { message: '', details: [] }, nowMs);
  if (status === 503) return new GoogleError('overloaded');
  if (status >= 500) return new GoogleError('outage');
  if (status === 413) return new GoogleError('tooLarge');
  if (status === 408) return new GoogleError('timedOut');
  // Without Google's envelope the reply came from something in between, such as a hotel's sign-in page.
  return new GoogleError(problem ? kindOf(status, problem) : 'unreachable');
}
