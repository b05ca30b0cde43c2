import { clockTime } from '@/utils/format';
import { AppError } from '@/utils/errors';

export type GoogleErrorKind =
  | 'keyRejected'
  | 'keyLeaked'
  | 'keyRestricted'
  | 'keyMalformed'
  | 'projectDenied'
  | 'serviceDisabled'
  | 'accountRestricted'
  | 'region'
  | 'noModel'
  | 'needsBilling'
  | 'dailyQuota'
  | 'rateLimited'
  | 'overloaded'
  | 'outage'
  | 'unreachable'
  | 'timedOut'
  | 'tooLarge'
  | 'badRequest'
  | 'refused'
  | 'recitation'
  | 'emptyReply'
  | 'badReply';

const KEY_KINDS: GoogleErrorKind[] = ['keyRejected', 'keyLeaked', 'keyRestricted', 'keyMalformed'];
const QUOTA_KINDS: GoogleErrorKind[] = ['needsBilling', 'dailyQuota', 'rateLimited'];
const PASSING_KINDS: GoogleErrorKind[] = [
  'overloaded',
  'outage',
  'unreachable',
  'timedOut',
  'emptyReply',
  'badReply',
];

/** A failed call to Google. It holds neither Google's message nor the request, since both can quote the key. */
export class GoogleError extends AppError {
  constructor(
    readonly kind: GoogleErrorKind,
    /** When a `rateLimited` or `dailyQuota` call can be made again, in epoch milliseconds. */
    readonly retryAtMs?: number,
  ) {
    super(`google.errors.${kind}`, retryAtMs === undefined ? {} : { time: clockTime(retryAtMs) });
    this.name = 'GoogleError';
  }

  /** Only another key will help. */
  get isAboutKey(): boolean {
    return KEY_KINDS.includes(this.kind);
  }

  /** Google accepted the key, but has no requests left for it. */
  get isAboutQuota(): boolean {
    return QUOTA_KINDS.includes(this.kind);
  }

  /** The same call may well work a little later. */
  get mayPass(): boolean {
    return PASSING_KINDS.includes(this.kind);
  }
}

export const failedAs = (error: unknown, kinds: readonly GoogleErrorKind[]): error is GoogleError =>
  error instanceof GoogleError && kinds.includes(error.kind);
