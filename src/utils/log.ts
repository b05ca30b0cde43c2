import { AppError } from './errors';

const MOST_CAUSES = 4;

/** An error's kind, then those of its causes. */
function kindsOf(error: unknown, left = MOST_CAUSES): string[] {
  if (!(error instanceof Error)) return [typeof error];
  const kind = error instanceof AppError ? error.code : error.name;
  // The browser words these itself, and nothing else tells why a codec failed.
  const said = /^(Encoding|NotSupported|Operation)Error$/.test(error.name) ? ` (${error.message})` : '';
  return [kind + said, ...(error.cause && left ? kindsOf(error.cause, left - 1) : [])];
}

/** Notes an unexpected failure by its kind and place alone: messages can quote keys and transcripts. */
export function logFailure(where: string, error: unknown): void {
  const frames =
    error instanceof Error ? (error.stack?.split('\n').filter((line) => /^\s+at /.test(line)) ?? []) : [];
  // eslint-disable-next-line no-console
  console.warn([`${where}: ${kindsOf(error).join(', from ')}`, ...frames.slice(0, 5)].join('\n'));
}
