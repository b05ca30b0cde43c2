import { createGoogleClient } from '@/api/google/client';
import { GoogleError } from '@/api/google/errors';
import { AppError, throwIfCancelled } from '@/utils/errors';
import { aiKeyOf } from '../settings/aiKey';
import type { Workspace } from '../workspace/workspace';

interface Options {
  baseUrl: string;
  remember: boolean;
  signal?: AbortSignal;
}

/** Saves a key only once Google has accepted it. A key that is out of requests for now is still a good key. */
export async function testAndSaveKey(
  workspace: Workspace,
  typed: string,
  { baseUrl, remember, signal }: Options,
): Promise<{ quota?: GoogleError }> {
  const key = typed.trim();
  if (!key) throw new AppError('account.key.empty');
  let quota: GoogleError | undefined;
  try {
    await createGoogleClient({ baseUrl, key }).testKey({ signal });
  } catch (error) {
    if (!(error instanceof GoogleError && error.isAboutQuota)) throw error;
    quota = error;
  }
  throwIfCancelled(signal);
  throwIfCancelled(workspace.closed);
  await aiKeyOf(workspace).save(key, { remember });
  return { quota };
}
