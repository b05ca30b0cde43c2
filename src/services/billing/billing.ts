import { z } from 'zod';
import { writeLocalReceipt } from '@contract/localReceipt';
import { PAID_PLANS } from '@contract/plans';
import { failedWith } from '@/api/backend/errors';
import { PRICE_CENTS, PRICE_CURRENCY } from '@/config/prices';
import { AppError } from '@/utils/errors';
import { planOf } from '../plan/plan';
import { createSingleRecord } from '../storage/singleRecord';
import { perWorkspace } from '../workspace/workspace';
import type { Billing } from './types';

const isRefusal = (error: unknown) =>
  failedWith(error, 'receipt_invalid', 'receipt_expired', 'receipt_used', 'purchases_unavailable');

/** The local store: it takes no money, and writes receipts that only a development server accepts. */
export const billingOf = perWorkspace((workspace): Billing => {
  const plan = planOf(workspace);
  const receipts = createSingleRecord(workspace, 'receipts', { schema: z.array(z.string()) }, []);
  const readPlan = () => plan.updateFrom((api) => api.entitlement());

  async function currentStatus() {
    await plan.ready;
    const { isPro, plan: name, expiresAt } = plan.get();
    return { isPro, plan: name, expiresAt };
  }

  /** A receipt is kept until the server refuses it, so that Restore can finish a purchase that was cut off. */
  async function redeem(receipt: string) {
    try {
      await plan.updateFrom((api) => api.verifyReceipt(receipt));
    } catch (error) {
      if (isRefusal(error)) await receipts.update((kept) => kept.filter((each) => each !== receipt));
      throw error;
    }
  }

  /** Shows the server every kept receipt and reads the plan. Gives the last refusal, if there was one. */
  async function settle(): Promise<Error | undefined> {
    await receipts.ready;
    let refusal: Error | undefined;
    for (const receipt of receipts.get()) {
      await redeem(receipt).catch((error: Error) => {
        if (!isRefusal(error)) throw error;
        refusal = error;
      });
    }
    await readPlan();
    return refusal;
  }

  return {
    currentStatus,

    async getProducts() {
      await plan.ready;
      if (plan.get().canPurchase === null) await readPlan();
      if (!plan.get().canPurchase) return [];
      return PAID_PLANS.map((name) => ({
        plan: name,
        currency: PRICE_CURRENCY,
        priceCents: PRICE_CENTS[name],
      }));
    },

    purchase: (name) =>
      workspace.withLock('billing', async () => {
        // Nothing is sold while the server is away, or to an account that has paid already, here or elsewhere.
        await settle();
        if (plan.get().isPro) return currentStatus();
        const receipt = writeLocalReceipt({
          id: workspace.newId(),
          plan: name,
          purchasedAt: new Date().toISOString(),
        });
        await receipts.update((kept) => [...kept, receipt]);
        await redeem(receipt).catch((cause: unknown) => {
          throw isRefusal(cause) ? cause : new AppError('account.errors.purchaseUnconfirmed', {}, { cause });
        });
        return currentStatus();
      }),

    restore: () =>
      workspace.withLock('billing', async () => {
        const refusal = await settle();
        if (refusal && !plan.get().isPro) throw refusal;
        return currentStatus();
      }),
  };
});
