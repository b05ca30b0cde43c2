import { sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  type Entitlement,
  entitlementSchema,
  ERROR_STATUS,
  type ErrorCode,
  errorReplySchema,
  receiptRequestSchema,
  signInReplySchema,
  signInRequestSchema,
  usageEventSchema,
} from '../contract/api';
import { deleteAccount, upsertAccount } from './accounts';
import type { Config } from './config';
import type { Database } from './database/open';
import { type ReceiptReader, redeem } from './entitlements';
import { Refusal } from './errors';
import { createIdTokenVerifier } from './idTokens';
import { type Caller, createSessions } from './sessions';
import { recordUsage } from './usage';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need a session. */
    caller: Caller;
  }
}

/** The documented replies for a route's refusals. */
const refusals = (...codes: ErrorCode[]) =>
  Object.fromEntries(
    codes.map((code) => {
      const alike = codes.filter((other) => ERROR_STATUS[other] === ERROR_STATUS[code]);
      return [ERROR_STATUS[code], errorReplySchema.describe(alike.join(', '))];
    }),
  );

const security = [{ session: [] }];
const done = { 204: z.null().describe('Done'), ...refusals('invalid_session') };

export interface Services {
  config: Config;
  db: Database;
  readReceipt?: ReceiptReader;
}

export const routes: FastifyPluginAsyncZod<Services> = async (app, { config, db, readReceipt }) => {
  const verifyIdToken = createIdTokenVerifier(config);
  const sessions = createSessions(db);

  app.decorateRequest('caller');
  // This runs after the rate limit and before the body is read.
  const preParsing = async (request: FastifyRequest) => {
    request.caller = await sessions.callerOf(request.headers.authorization);
  };

  const entitlementOf = ({ isPro, plan, proUntil, timeZone, today }: Caller): Entitlement => ({
    isPro,
    plan: isPro && plan ? plan : 'none',
    expiresAt: proUntil?.toISOString() ?? null,
    timeZone,
    today,
    canPurchase: readReceipt !== undefined,
  });

  app.get('/health', {
    schema: {
      summary: 'Check the server and its database',
      response: { 200: z.object({ ok: z.boolean() }), ...refusals('unavailable') },
    },
    async handler() {
      await db.execute(sql`select 1`);
      return { ok: true };
    },
  });

  app.post('/auth/google', {
    config: { rateLimit: { max: Math.ceil(config.requestsPerMinute / 10) } },
    schema: {
      summary: 'Exchange a Google ID token for a session',
      body: signInRequestSchema,
      response: {
        200: signInReplySchema,
        ...refusals('bad_request', 'invalid_id_token', 'sign_in_unavailable'),
      },
    },
    async handler({ body }) {
      const account = await upsertAccount(db, await verifyIdToken(body.idToken), body.timeZone);
      return { ...(await sessions.start(account.id)), account };
    },
  });

  app.post('/auth/sign-out', {
    preParsing,
    schema: { summary: "End this device's session", security, response: done },
    async handler({ caller }, reply) {
      await sessions.end(caller.tokenHash);
      return reply.status(204).send(null);
    },
  });

  app.get('/entitlement', {
    preParsing,
    schema: {
      summary: "Read the plan and today's use",
      security,
      response: { 200: entitlementSchema, ...refusals('invalid_session') },
    },
    handler: async ({ caller }) => entitlementOf(caller),
  });

  app.post('/entitlement/verify', {
    preParsing,
    schema: {
      summary: 'Turn a receipt into Pro',
      security,
      body: receiptRequestSchema,
      response: {
        200: entitlementSchema,
        ...refusals('bad_request', 'invalid_session', 'purchases_unavailable'),
        ...refusals('receipt_invalid', 'receipt_expired', 'receipt_used'),
      },
    },
    async handler({ caller, body }) {
      if (!readReceipt) throw new Refusal('purchases_unavailable', 'This server takes no receipts.');
      const { plan, expiresAt } = await redeem(db, caller.userId, await readReceipt(body.receipt));
      return entitlementOf({ ...caller, isPro: true, plan, proUntil: expiresAt });
    },
  });

  app.post('/usage', {
    preParsing,
    schema: {
      summary: 'Record a finished action',
      security,
      body: usageEventSchema,
      response: { 200: entitlementSchema, ...refusals('bad_request', 'invalid_session', 'daily_limit') },
    },
    handler: async ({ caller, body }) =>
      entitlementOf({ ...caller, today: await recordUsage(db, caller, body) }),
  });

  app.delete('/account', {
    preParsing,
    schema: { summary: 'Delete the account and every row that it owns', security, response: done },
    async handler({ caller }, reply) {
      await deleteAccount(db, caller.userId);
      return reply.status(204).send(null);
    },
  });
};
