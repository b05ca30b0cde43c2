import { eq, lt } from 'drizzle-orm';
import type { PaidPlan } from '../contract/plans';
import type { Database } from './database/open';
import { entitlements, purchases } from './database/tables';
import { Refusal } from './errors';

export interface Period {
  plan: PaidPlan;
  expiresAt: Date;
}

/** Says what a receipt bought, under the store's own id for the purchase, or refuses it. */
export type ReceiptReader = (receipt: string) => Promise<Period & { id: string }>;

/** Makes an account Pro for a period, unless it already is for longer. Gives the period that now holds. */
export async function extendPro(db: Database, userId: string, { plan, expiresAt }: Period): Promise<Period> {
  await db
    .insert(entitlements)
    .values({ userId, plan, expiresAt })
    .onConflictDoUpdate({
      target: entitlements.userId,
      set: { plan, expiresAt, updatedAt: new Date() },
      setWhere: lt(entitlements.expiresAt, expiresAt),
    });
  const [held] = await db.select().from(entitlements).where(eq(entitlements.userId, userId));
  return held!;
}

function requireCurrent({ expiresAt }: Period) {
  if (expiresAt <= new Date()) throw new Refusal('receipt_expired', 'This purchase has run out.');
}

/** A purchase belongs to the first account that shows it. Shown again there, it adds no time. */
export const redeem = (db: Database, userId: string, purchase: Period & { id: string }): Promise<Period> =>
  db.transaction(async (tx) => {
    requireCurrent(purchase);
    await tx
      .insert(purchases)
      .values({ ...purchase, userId })
      .onConflictDoNothing();
    const [first] = await tx.select().from(purchases).where(eq(purchases.id, purchase.id));
    if (first?.userId !== userId) throw new Refusal('receipt_used', 'Another account has used this receipt.');
    requireCurrent(first);
    return extendPro(tx, userId, first);
  });
