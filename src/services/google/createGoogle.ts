import { z } from 'zod';
import { createGoogleClient, type GoogleClient, type QuotaMemory } from '@/api/google/client';
import { AppError } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import { aiKeyOf } from '../settings/aiKey';
import { createSingleRecord } from '../storage/singleRecord';
import type { Workspace } from '../workspace/workspace';

const spentSchema = z.object({ keyTag: z.number(), untilMs: z.record(z.string(), z.number()) });

/** Tells one key from the next in 16 bits, which say nothing useful about the key. */
const tagOf = (key: string) =>
  [...key].reduce((tag, letter) => (tag * 31 + letter.charCodeAt(0)) % 65_521, 0);

/** Google, reached with the account's key. Models that have used up their day are remembered across restarts. */
export function createGoogle(
  workspace: Workspace,
  { baseUrl, now }: { baseUrl: string; now?: () => number },
) {
  const aiKey = aiKeyOf(workspace);
  const spent = createSingleRecord(
    workspace,
    'spent-models',
    { schema: spentSchema },
    { keyTag: -1, untilMs: {} },
  );
  let current: { key: string; client: GoogleClient } | undefined;

  function quotasOf(key: string): QuotaMemory {
    const keyTag = tagOf(key);
    const own = (record: z.infer<typeof spentSchema>) => (record.keyTag === keyTag ? record.untilMs : {});
    return {
      spentUntilMs: (model) => own(spent.get())[model],
      markSpent: (model, untilMs) =>
        spent
          .update((record) => ({ keyTag, untilMs: { ...own(record), [model]: untilMs } }))
          .catch((error) => logFailure('remember a spent model', error)),
    };
  }

  return {
    /** The saved key has been read. */
    ready: Promise.all([aiKey.ready, spent.ready]),

    client(): GoogleClient {
      const key = aiKey.get();
      if (!key) throw new AppError('google.errors.noKey');
      if (current?.key !== key) {
        current = { key, client: createGoogleClient({ baseUrl, key, now, quotas: quotasOf(key) }) };
      }
      return current.client;
    },
  };
}
export type Google = ReturnType<typeof createGoogle>;
