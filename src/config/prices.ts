import type { PaidPlan } from '@contract/plans';

export const PRICE_CURRENCY = 'LKR';

/** What the local store asks for each plan, in cents. */
export const PRICE_CENTS: Record<PaidPlan, number> = { monthly: 990_00, yearly: 8_900_00 };
