import type { PaidPlan } from '@contract/plans';
import type { PlanState } from '../plan/plan';

export interface Product {
  plan: PaidPlan;
  currency: string;
  priceCents: number;
}

export type BillingStatus = Pick<PlanState, 'isPro' | 'plan' | 'expiresAt'>;

/** A store that sells Pro. The server has the last word: a refusal throws, and the plan stays as it was. */
export interface Billing {
  /** Empty where nothing is for sale. */
  getProducts(): Promise<Product[]>;
  purchase(plan: PaidPlan): Promise<BillingStatus>;
  /** Shows the server this account's purchases again, and reads its plan. */
  restore(): Promise<BillingStatus>;
  currentStatus(): Promise<BillingStatus>;
}
