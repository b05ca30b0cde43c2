import { randomUUID } from 'expo-crypto';
import { createBackend } from '@/api/backend/client';
import { deployment } from '@/config/deployment';
import { AppError } from '@/utils/errors';
import { openStorage } from '../storage/device';
import type { Workspace } from '../workspace/workspace';
import { type Accounts, createAccounts } from './accounts';
import { requestIdToken } from './idToken';

let accounts: Accounts | undefined;

/** Made at first use, since the web build learns its addresses after its modules load. */
export const deviceAccounts = (): Accounts =>
  (accounts ??= createAccounts({
    backend: createBackend({ baseUrl: deployment.apiUrl }),
    openStorage,
    newId: randomUUID,
    async requestIdToken() {
      if (!deployment.apiUrl) throw new AppError('account.errors.noServer');
      return requestIdToken();
    },
  }));

/** The signed-in account's workspace, for work that runs with no screen. */
export async function currentWorkspace(): Promise<Workspace | null> {
  await deviceAccounts().ready;
  return deviceAccounts().get().workspace;
}
