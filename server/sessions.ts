import { hash, randomBytes } from 'node:crypto';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { DAY_MS, dayIn } from '../contract/days';
import type { PaidPlan } from '../contract/plans';
import type { Database } from './database/open';
import { entitlements, sessions, usageEvents, users } from './database/tables';
import { Refusal } from './errors';

const SESSION_MS = 90 * DAY_MS;

/** Who made a request, with all that its answer needs. */
export interface Caller {
  userId: string;
  tokenHash: string;
  timeZone: string;
  isPro: boolean;
  plan: PaidPlan | null;
  proUntil: Date | null;
  today: { date: string; transcriptions: number };
}

export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

export function createSessions(db: Database) {
  // One query answers a whole `GET /entitlement`. Every time zone's today is at most a day behind UTC's.
  const findCaller = db
    .select({
      tokenHash: sessions.tokenHash,
      userId: users.id,
      timeZone: users.timeZone,
      plan: entitlements.plan,
      proUntil: entitlements.expiresAt,
      recentDays: sql<string[]>`array(
        select ${usageEvents.day}::text from ${usageEvents}
        where ${usageEvents.userId} = ${users.id} and ${usageEvents.kind} = 'transcribe'
          and ${usageEvents.day} >= (now() at time zone 'UTC')::date - 1)`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(entitlements, eq(entitlements.userId, users.id))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql`now()`)))
    .prepare('find_caller');

  return {
    /** Each sign-in gets a token of its own, so that one device can sign out and leave the others. */
    async start(userId: string) {
      const token = randomBytes(32).toString('base64url');
      const expiresAt = new Date(Date.now() + SESSION_MS);
      await db.delete(sessions).where(and(eq(sessions.userId, userId), lte(sessions.expiresAt, new Date())));
      await db.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt });
      return { token, expiresAt: expiresAt.toISOString() };
    },

    async end(tokenHash: string) {
      await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },

    async callerOf(authorization = ''): Promise<Caller> {
      const token = /^Bearer ([\w-]+)$/i.exec(authorization)?.[1];
      const [row] = token ? await findCaller.execute({ tokenHash: hashToken(token) }) : [];
      if (!row) throw new Refusal('invalid_session', 'Sign in again.');

      const { userId, tokenHash, timeZone, plan, proUntil, recentDays } = row;
      const now = Date.now();
      const date = dayIn(timeZone, now);
      const today = { date, transcriptions: recentDays.filter((day) => day === date).length };
      const isPro = proUntil !== null && proUntil.getTime() > now;
      return { userId, tokenHash, timeZone, isPro, plan, proUntil, today };
    },
  };
}
