import type { ParseKeys } from 'i18next';
import type { ErrorCode } from '@contract/api';
import { AppError } from '@/utils/errors';

/** The server's own reason, or that no usable answer came. */
export type BackendFailure = ErrorCode | 'unreachable' | 'slow';

const MESSAGES: Record<BackendFailure, ParseKeys> = {
  unreachable: 'account.errors.unreachable',
  slow: 'account.errors.slow',
  bad_request: 'account.errors.refused',
  too_large: 'account.errors.refused',
  not_found: 'account.errors.server',
  internal: 'account.errors.server',
  unavailable: 'account.errors.server',
  rate_limited: 'account.errors.rateLimited',
  invalid_id_token: 'account.errors.signInRefused',
  sign_in_unavailable: 'account.errors.signInUnavailable',
  invalid_session: 'account.errors.sessionExpired',
  daily_limit: 'account.errors.dailyLimit',
  purchases_unavailable: 'account.errors.purchasesUnavailable',
  receipt_invalid: 'account.errors.receiptInvalid',
  receipt_expired: 'account.errors.receiptExpired',
  receipt_used: 'account.errors.receiptUsed',
};

export class BackendError extends AppError {
  constructor(readonly failure: BackendFailure) {
    super(MESSAGES[failure]);
  }
}

export const failedWith = (error: unknown, ...failures: BackendFailure[]): boolean =>
  error instanceof BackendError && failures.includes(error.failure);
