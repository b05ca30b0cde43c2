import { AppError, isCancelled } from '@/utils/errors';
import { settingsOf } from '../../settings/settings';
import type { Workspace } from '../../workspace/workspace';

/** Runs work that sends audio to Google. It never starts without consent, and is aborted when that is revoked. */
export async function withConsent<T>(
  workspace: Workspace,
  signal: AbortSignal | undefined,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const settings = settingsOf(workspace);
  await settings.ready;
  const refusal = new AppError('transcription.errors.noConsent');
  const isRevoked = () => !settings.get().consentAt;
  if (isRevoked()) throw refusal;

  const run = new AbortController();
  const follow = () => {
    if (isRevoked() || signal?.aborted || workspace.closed.aborted) run.abort();
  };
  const unsubscribe = settings.subscribe(follow);
  for (const each of [signal, workspace.closed]) each?.addEventListener('abort', follow);
  follow();
  try {
    return await work(run.signal);
  } catch (error) {
    throw isCancelled(error) && isRevoked() && !signal?.aborted ? refusal : error;
  } finally {
    unsubscribe();
    for (const each of [signal, workspace.closed]) each?.removeEventListener('abort', follow);
  }
}
