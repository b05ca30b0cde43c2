export const PAID_PLANS = ['monthly', 'yearly'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];
export const PLANS = [...PAID_PLANS, 'none'] as const;

export const PLAN_MONTHS: Record<PaidPlan, number> = { monthly: 1, yearly: 12 };

export const USAGE_KINDS = ['transcribe', 'voiceover', 'script', 'image', 'parallax', 'export'] as const;
export type UsageKind = (typeof USAGE_KINDS)[number];

export interface PlanLimits {
  /** Infinity where there is no daily cap. */
  transcriptionsPerDay: number;
  clipMs: number;
  queueSize: number;
}

export const PLAN_LIMITS = {
  free: { transcriptionsPerDay: 3, clipMs: 3 * 60_000, queueSize: 2 },
  pro: { transcriptionsPerDay: Infinity, clipMs: 60 * 60_000, queueSize: 20 },
} as const satisfies Record<string, PlanLimits>;
