import type { ParseKeys } from 'i18next';

export type ErrorParams = Record<string, string | number>;

/** A failure the user can act on. Its code is the key of the message that explains it. */
export class AppError extends Error {
  constructor(
    readonly code: ParseKeys,
    readonly params: ErrorParams = {},
    options?: { cause?: unknown },
  ) {
    super(code, options);
    this.name = 'AppError';
  }
}

/** The user stopped the work. It is an ordinary outcome and is never shown as an error. */
export class Cancelled extends Error {
  override name = 'AbortError';
}

export const isCancelled = (error: unknown): boolean =>
  typeof error === 'object' && error !== null && 'name' in error && error.name === 'AbortError';

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) throw new Cancelled();
}
