import { describeError, i18n } from '@/i18n/i18n';
import { AppError, throwIfCancelled } from '@/utils/errors';
import type { Check, Result } from './types';

export const causeOf = (error: unknown): string =>
  error instanceof AppError ? describeError(error) : error instanceof Error ? error.message : String(error);

interface Options {
  signal?: AbortSignal;
  onResult: (result: Result) => void;
}

/** Runs checks in turn, and times each. */
export async function runChecks<Tools>(
  checks: readonly Check<Tools>[],
  tools: Tools,
  { signal, onResult }: Options,
) {
  for (const check of checks) {
    const startedMs = Date.now();
    const found = await check.run(tools).then(
      (lines) => ({ passed: true, lines }),
      (error: unknown) => ({ passed: false, lines: [causeOf(error)] }),
    );
    throwIfCancelled(signal);
    onResult({ id: check.id, ...found, ms: Date.now() - startedMs });
    if (check.essential && !found.passed) return;
  }
}

export function resultText({ id, passed, lines, ms }: Result): string {
  const name = i18n.t(`deviceCheck.checks.${id}`, { lng: 'en' });
  const details = [...lines.flatMap((line) => line.split('\n')), `Took ${(ms / 1000).toFixed(1)} s`];
  return [`${passed ? 'ok  ' : 'FAIL'} ${name}`, ...details].join('\n    ');
}
