import { BackendError } from '@/api/backend/errors';
import { createAccounts } from '@/services/account/accounts';
import { memoryWorkspace } from '../support/memoryWorkspace';

const ACCOUNT = { id: '6f0c1f0e-3a51-4c59-9d55-0b8a4e1c7a10', email: 'creator@example.com' };

/** Starts the app's accounts on the device's own storage and one account's, with no server but for signing in. */
export async function launch(device, account) {
  const accounts = createAccounts({
    backend: {
      signIn: async () => ({ token: 'a session', account: ACCOUNT }),
      as() {
        throw new BackendError('unreachable');
      },
    },
    openStorage: (scope) => ({ device: memoryWorkspace(device), [ACCOUNT.id]: account })[scope],
    newId: account.newId,
    requestIdToken: async () => 'an id token',
  });
  await accounts.ready;
  return accounts;
}
