import { z } from 'zod';
import { isTimeZone } from './days';
import { PLANS, USAGE_KINDS } from './plans';

// Requests are strict, so that nothing else can reach the server. Replies are not, so that they can grow.

export const BODY_LIMIT_BYTES = 16 * 1024;
export const MAX_USAGE_SECONDS = 24 * 60 * 60;

/** The only client that the development issuer signs people in to. */
export const LOCAL_CLIENT_ID = 'local';

export const signInRequestSchema = z.strictObject({
  idToken: z.string().min(1).describe('An OpenID Connect ID token from Google.'),
  timeZone: z
    .string()
    .max(64)
    .refine(isTimeZone, 'Not an IANA time zone')
    .optional()
    .describe('Where midnight falls for the daily limit. Asia/Colombo by default; changes once a week.'),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const accountSchema = z.object({ id: z.uuid(), email: z.string() });
export type Account = z.infer<typeof accountSchema>;

export const signInReplySchema = z.object({
  token: z.string().describe("This device's bearer token."),
  expiresAt: z.iso.datetime(),
  account: accountSchema,
});

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  plan: z.enum(PLANS),
  expiresAt: z.iso.datetime().nullable().describe('When Pro ends, or ended.'),
  timeZone: z.string(),
  today: z.object({ date: z.iso.date(), transcriptions: z.int() }),
  canPurchase: z.boolean().describe('Whether this server takes receipts.'),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const receiptRequestSchema = z.strictObject({ receipt: z.string().min(1) });

export const usageEventSchema = z.strictObject({
  id: z.uuid().describe('Chosen by the app. An event that is sent again counts once.'),
  kind: z.enum(USAGE_KINDS),
  seconds: z.int().min(0).max(MAX_USAGE_SECONDS),
  at: z.iso
    .datetime({ offset: true })
    .optional()
    .describe('When it happened. Outside the past week, the time of arrival counts instead.'),
});
export type UsageEvent = z.infer<typeof usageEventSchema>;

export const ERROR_STATUS = {
  bad_request: 400,
  invalid_id_token: 401,
  invalid_session: 401,
  receipt_invalid: 402,
  receipt_expired: 402,
  daily_limit: 403,
  purchases_unavailable: 403,
  not_found: 404,
  receipt_used: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  sign_in_unavailable: 503,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});
