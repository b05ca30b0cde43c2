import { type Entitlement, MAX_USAGE_SECONDS } from '@contract/api';
import type { UsageKind } from '@contract/plans';
import type { SignedInBackend } from '@/api/backend/client';
import { BackendError, failedWith } from '@/api/backend/errors';
import { logFailure } from '@/utils/log';
import { clamp } from '@/utils/numbers';
import { sessionOf } from '../account/session';
import { createSingleRecord } from '../storage/singleRecord';
import { perWorkspace } from '../workspace/workspace';
import {
  EMPTY_LEDGER,
  LEDGER_KEY,
  type Ledger,
  ledgerSchema,
  planAt,
  type PlanState,
  withEvent,
  withoutPro,
  withSettled,
} from './ledger';

export type { PlanState };

/** How long an action waits for the server's count before it goes by the last one heard. */
const PATIENCE_MS = 3000;

const isSame = (a: PlanState, b: PlanState) =>
  (Object.keys(a) as (keyof PlanState)[]).every((key) => a[key] === b[key]);

/** The account's plan and use, from the server's last answer. It works with the server down. */
export const planOf = perWorkspace((workspace) => {
  const ledger = createSingleRecord(workspace, LEDGER_KEY, { schema: ledgerSchema }, EMPTY_LEDGER);
  const session = sessionOf(workspace);
  const listeners = new Set<() => void>();
  const announce = () => [...listeners].forEach((listener) => listener());
  let latest = planAt(EMPTY_LEDGER, Date.now());
  let nextRefresh: Promise<boolean> | undefined;
  ledger.subscribe(announce);

  /** Calls go one at a time, so that an older answer never replaces a newer one. */
  const inTurn = <T>(work: () => Promise<T>) => workspace.withLock('plan', work);

  /** A late answer must not write to an account that has been deleted. */
  async function save(change: (was: Ledger) => Ledger) {
    if (!workspace.closed.aborted) await ledger.update(change);
  }

  /** An ended session may mean a deleted account, so Pro waits for the next sign-in. */
  const ask = (request: (api: SignedInBackend) => Promise<Entitlement>) =>
    session.call(request).catch(async (error: unknown) => {
      if (failedWith(error, 'invalid_session') && ledger.get().entitlement?.isPro) await save(withoutPro);
      throw error;
    });

  async function fetchEntitlement(request: (api: SignedInBackend) => Promise<Entitlement>) {
    const entitlement = await ask(request);
    await save((was) => ({ ...was, entitlement }));
  }

  async function sendUnsent() {
    for (const event of ledger.get().unsent) {
      const entitlement = await ask((api) =>
        api.postUsage(event).catch((error: unknown) => {
          // The server will never take this event, and it must not hold up the rest.
          if (failedWith(error, 'daily_limit', 'bad_request')) return api.entitlement();
          throw error;
        }),
      );
      await save((was) => withSettled(was, event.id, entitlement));
    }
  }

  async function exchange(): Promise<boolean> {
    nextRefresh = undefined;
    try {
      await ledger.ready;
      await (ledger.get().unsent.length ? sendUnsent() : fetchEntitlement((api) => api.entitlement()));
      return true;
    } catch (error) {
      if (!(error instanceof BackendError)) logFailure('refresh plan', error);
      return false;
    }
  }

  /** Sends what is unsent and reads the plan. Never throws: it gives false where that failed. */
  const refresh = (): Promise<boolean> => (nextRefresh ??= inTurn(exchange));

  const get = (): PlanState => {
    const now = planAt(ledger.get(), Date.now());
    return (latest = isSame(latest, now) ? latest : now);
  };

  return {
    ready: ledger.ready,
    refresh,
    get,

    /** The plan with what other devices have used or bought, if the server says so promptly. Never throws. */
    current: async (): Promise<PlanState> => {
      await ledger.ready;
      await new Promise((resolve) => {
        const timer = setTimeout(resolve, PATIENCE_MS);
        void refresh()
          .then(resolve)
          .finally(() => clearTimeout(timer));
      });
      return get();
    },

    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Time alone changes the plan, at midnight and when Pro ends. This also retries unsent events. */
    tick: () => {
      announce();
      if (ledger.get().unsent.length || !ledger.get().entitlement) void refresh();
    },

    /** Makes a call that answers with the entitlement, and keeps the answer. It throws where the call fails. */
    updateFrom: (request: (api: SignedInBackend) => Promise<Entitlement>) =>
      inTurn(() => fetchEntitlement(request)),

    /** Stores a finished action and sends it behind the caller's back. Never throws. One `id` counts once. */
    recordUsage: async (kind: UsageKind, seconds: number, id: string = workspace.newId()): Promise<void> => {
      try {
        const wholeSeconds = clamp(Math.round(seconds) || 0, 0, MAX_USAGE_SECONDS);
        await save((was) =>
          withEvent(was, { id, kind, seconds: wholeSeconds, at: new Date().toISOString() }),
        );
        void refresh();
      } catch (error) {
        logFailure('record usage', error);
      }
    },
  };
});
