import { z } from 'zod';
import { type Entitlement, entitlementSchema, usageEventSchema } from '@contract/api';
import { dayIn, DEFAULT_TIME_ZONE } from '@contract/days';
import { PLAN_LIMITS, type PlanLimits } from '@contract/plans';

/** One record, so that an event leaves `unsent` in the same write that counts it in `entitlement`. */
export const ledgerSchema = z.object({
  entitlement: entitlementSchema.nullable(),
  unsent: z.array(usageEventSchema.required()),
  /** The latest events that the server has answered, so that recording one again adds nothing. */
  settledIds: z.array(z.string()),
});
export type Ledger = z.infer<typeof ledgerSchema>;

export const LEDGER_KEY = 'plan';
export const EMPTY_LEDGER: Ledger = { entitlement: null, unsent: [], settledIds: [] };

export interface PlanState {
  isPro: boolean;
  plan: Entitlement['plan'];
  /** When Pro ends, or ended. */
  expiresAt: string | null;
  limits: PlanLimits;
  /** Includes transcriptions that the server has not heard of yet. */
  transcriptionsToday: number;
  /** Null until the server has answered once. */
  canPurchase: boolean | null;
  unsentEvents: number;
}

/** What the last answer means now: Pro holds until it expires, and the count starts again at midnight. */
export function planAt({ entitlement, unsent }: Ledger, nowMs: number): PlanState {
  const timeZone = entitlement?.timeZone ?? DEFAULT_TIME_ZONE;
  const today = dayIn(timeZone, nowMs);
  const expiresAt = entitlement?.expiresAt ?? null;
  const isPro = entitlement?.isPro === true && expiresAt !== null && Date.parse(expiresAt) > nowMs;
  // A device whose clock is behind the server's still owes the server's count.
  const counted = entitlement && entitlement.today.date >= today ? entitlement.today.transcriptions : 0;
  const waiting = unsent.filter(
    ({ kind, at }) => kind === 'transcribe' && dayIn(timeZone, Date.parse(at)) === today,
  );
  return {
    isPro,
    plan: isPro ? entitlement.plan : 'none',
    expiresAt,
    limits: PLAN_LIMITS[isPro ? 'pro' : 'free'],
    transcriptionsToday: counted + waiting.length,
    canPurchase: entitlement?.canPurchase ?? null,
    unsentEvents: unsent.length,
  };
}

export const withEvent = (ledger: Ledger, event: Ledger['unsent'][number]): Ledger =>
  ledger.settledIds.includes(event.id) || ledger.unsent.some(({ id }) => id === event.id)
    ? ledger
    : { ...ledger, unsent: [...ledger.unsent, event] };

/** For a device that the server no longer knows. The day's count stands, so that this frees no transcription. */
export const withoutPro = ({ entitlement, ...ledger }: Ledger): Ledger => ({
  ...ledger,
  entitlement: entitlement && { ...entitlement, isPro: false, plan: 'none', expiresAt: null },
});

export const withSettled = (ledger: Ledger, id: string, entitlement: Entitlement): Ledger => ({
  entitlement,
  unsent: ledger.unsent.filter((event) => event.id !== id),
  settledIds: [...ledger.settledIds.slice(-99), id],
});
