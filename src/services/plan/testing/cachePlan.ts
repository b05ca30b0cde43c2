import { DAY_MS, dayIn, DEFAULT_TIME_ZONE } from '@contract/days';
import { encodeStored } from '../../storage/format';
import { EMPTY_LEDGER, LEDGER_KEY, ledgerSchema } from '../ledger';

/** Stores a server's answer for a workspace. Call it before the first `planOf(workspace)`. */
export function cachePlan(workspace, { isPro = false, transcriptionsToday = 0, canPurchase = true } = {}) {
  const entitlement = {
    isPro,
    plan: isPro ? 'monthly' : 'none',
    expiresAt: isPro ? new Date(Date.now() + 30 * DAY_MS).toISOString() : null,
    timeZone: DEFAULT_TIME_ZONE,
    today: { date: dayIn(DEFAULT_TIME_ZONE, Date.now()), transcriptions: transcriptionsToday },
    canPurchase,
  };
  return workspace.records.set(
    LEDGER_KEY,
    encodeStored({ schema: ledgerSchema }, { ...EMPTY_LEDGER, entitlement }),
  );
}
