import { AppError } from './errors';

/** Notes an unexpected failure by its kind and place alone: messages can quote keys and transcripts. */
export function logFailure(where: string, error: unknown): void {
  const kind = error instanceof AppError ? error.code : error instanceof Error ? error.name : typeof error;
  const frames =
    error instanceof Error ? (error.stack?.split('\n').filter((line) => /^\s+at /.test(line)) ?? []) : [];
  // eslint-disable-next-line no-console
  console.warn([`${where}: ${kind}`, ...frames.slice(0, 5)].join('\n'));
}
