import { z } from 'zod';
import { type Account, accountSchema } from '@contract/api';
import type { Backend } from '@/api/backend/client';
import { failedWith } from '@/api/backend/errors';
import { logFailure } from '@/utils/log';
import { createStore } from '@/utils/store';
import { planOf } from '../plan/plan';
import { aiKeyOf } from '../settings/aiKey';
import { createSingleRecord } from '../storage/singleRecord';
import type { Storage } from '../storage/types';
import type { Workspace } from '../workspace/workspace';
import { SESSION_SECRET, sessionOf } from './session';

export interface AccountState {
  status: 'loading' | 'signedOut' | 'signedIn';
  account: Account | null;
  workspace: Workspace | null;
  sessionExpired: boolean;
}

interface Dependencies {
  backend: Backend;
  openStorage: (scope: string) => Storage;
  newId: () => string;
  /** Shows Google's sign-in, and throws `Cancelled` if the user closes it. */
  requestIdToken: () => Promise<string>;
}

const deviceSchema = z.object({
  current: accountSchema.nullable(),
  /** Wiped again at the next launch, in case the wipe was cut short or late work wrote after it. */
  deletedIds: z.array(z.string()),
});

const SIGNED_OUT: AccountState = {
  status: 'signedOut',
  account: null,
  workspace: null,
  sessionExpired: false,
};

/** A time zone that the server does not know must not keep the user out. */
const startSession = (backend: Backend, idToken: string) =>
  backend
    .signIn({ idToken, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone })
    .catch((error: unknown) => {
      if (failedWith(error, 'bad_request')) return backend.signIn({ idToken });
      throw error;
    });

/** Who is signed in on this device, and their workspace. Starting needs no server, and tabs stay in step. */
export function createAccounts({ backend, openStorage, newId, requestIdToken }: Dependencies) {
  const state = createStore<AccountState>({ ...SIGNED_OUT, status: 'loading' });
  const device = createSingleRecord(
    openStorage('device'),
    'account',
    { schema: deviceSchema },
    { current: null, deletedIds: [] },
  );
  const storages = new Map<string, Storage>();
  let closing = new AbortController();
  let wiping = Promise.resolve();
  let signingIn: Promise<void> | undefined;

  /** One for each account, so that its locks outlast a sign-out. */
  function storageOf(accountId: string): Storage {
    if (!storages.has(accountId)) storages.set(accountId, openStorage(accountId));
    return storages.get(accountId)!;
  }

  const workspaceOf = (accountId: string): Workspace => ({
    ...storageOf(accountId),
    accountId,
    newId,
    closed: closing.signal,
  });

  async function wipe(workspace: Workspace) {
    const { records, files, secrets } = workspace;
    await aiKeyOf(workspace).remove();
    await secrets.remove(SESSION_SECRET);
    await records.remove((await records.entries('')).map(([key]) => key));
    await files.remove('');
  }

  function open(account: Account) {
    const workspace = workspaceOf(account.id);
    const session = sessionOf(workspace);
    session.connect(backend);
    session.expired.subscribe(() => {
      if (!workspace.closed.aborted) state.set({ ...state.get(), sessionExpired: session.expired.get() });
    });
    state.set({ status: 'signedIn', account, workspace, sessionExpired: false });
    void planOf(workspace).refresh();
  }

  function followDevice() {
    const { current, deletedIds } = device.get();
    const { workspace } = state.get();
    if (current && current.id === workspace?.accountId) {
      state.set({ ...state.get(), account: current });
      void planOf(workspace).refresh();
      return;
    }
    closing.abort();
    closing = new AbortController();
    if (current) open(current);
    else state.set(SIGNED_OUT);
    if (workspace && deletedIds.includes(workspace.accountId)) {
      wiping = wipe(workspace).catch((error) => logFailure('wipe account', error));
    }
  }

  const forgetDeleted = (id: string, ids: string[]) => ids.filter((each) => each !== id);

  async function start() {
    await device.ready;
    for (const id of device.get().deletedIds) {
      await wipe(workspaceOf(id));
      await device.update((was) => ({ ...was, deletedIds: forgetDeleted(id, was.deletedIds) }));
    }
  }

  async function signIn() {
    const { token, account } = await startSession(backend, await requestIdToken());
    await wiping;
    await storageOf(account.id).secrets.set(SESSION_SECRET, token, { remember: true });
    await device.update((was) => ({
      current: account,
      deletedIds: forgetDeleted(account.id, was.deletedIds),
    }));
  }

  async function eraseDevice(): Promise<void> {
    const { workspace } = state.get();
    if (!workspace) return;
    const markDeleted = () =>
      device.update((was) => ({ current: null, deletedIds: [...was.deletedIds, workspace.accountId] }));
    // On a full disk, only the wipe makes room for the mark.
    await markDeleted().catch(() => wipe(workspace).then(markDeleted));
    await wiping;
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    ready: start()
      .catch((error) => logFailure('open account', error))
      .then(() => {
        device.subscribe(followDevice);
        followDevice();
      }),

    /** With an expired session, signing in to the same account keeps the open workspace. */
    signIn: (): Promise<void> => (signingIn ??= signIn().finally(() => (signingIn = undefined))),

    /** Projects and the key stay for the account's next sign-in. It works offline. */
    signOut: async (): Promise<void> => {
      const { workspace } = state.get();
      if (!workspace) return;
      const token = await workspace.secrets.get(SESSION_SECRET);
      await workspace.secrets.remove(SESSION_SECRET);
      await device.update((was) => ({ ...was, current: null }));
      // Unheard, the server keeps a session whose token nobody holds until it expires.
      if (token)
        backend
          .as(token)
          .signOut()
          .catch(() => undefined);
    },

    /** Nothing local goes until the server has deleted its rows. */
    deleteAccount: async (): Promise<void> => {
      const { workspace } = state.get();
      if (!workspace) return;
      await sessionOf(workspace).call((api) => api.deleteAccount());
      await eraseDevice();
    },

    /** Wipes this device alone and signs out, for when the server no longer knows it. */
    eraseDevice,
  };
}

export type Accounts = ReturnType<typeof createAccounts>;
