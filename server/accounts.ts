import { createHash } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Account } from '../contract/api';
import { DEFAULT_TIME_ZONE } from '../contract/days';
import type { Database } from './database/open';
import { users } from './database/tables';
import type { Identity } from './idTokens';

/**
 * Devices file their projects under this id. It follows from the subject (a version 8 UUID), so that
 * work stays reachable after the account is deleted on another device and made again.
 */
const idOf = (subject: string) =>
  createHash('sha256')
    .update(`account:${subject}`)
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

/** Finds or makes the account. Its time zone moves once a week at most, or each move would start a new day. */
export async function upsertAccount(db: Database, identity: Identity, timeZone?: string): Promise<Account> {
  const { subject, email, emailVerified } = identity;
  const moved = (column: PgColumn) => sql`case
    when ${users.timeZone} <> excluded.time_zone and ${users.timeZoneSetAt} <= now() - interval '7 days'
    then excluded.${sql.identifier(column.name)} else ${column} end`;
  const move = timeZone ? { timeZone: moved(users.timeZone), timeZoneSetAt: moved(users.timeZoneSetAt) } : {};

  const [account] = await db
    .insert(users)
    .values({
      id: idOf(subject),
      googleSub: subject,
      email,
      emailVerified,
      timeZone: timeZone ?? DEFAULT_TIME_ZONE,
      timeZoneSetAt: new Date(),
    })
    .onConflictDoUpdate({ target: users.id, set: { email, emailVerified, ...move } })
    .returning({ id: users.id, email: users.email });
  return account!;
}

export const accountsWithVerifiedEmail = (db: Database, email: string): Promise<Account[]> =>
  db
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(and(eq(users.emailVerified, true), sql`lower(${users.email}) = lower(${email})`));

export async function deleteAccount(db: Database, userId: string): Promise<void> {
  await db.delete(users).where(eq(users.id, userId));
}
