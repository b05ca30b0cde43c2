import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { PAID_PLANS, USAGE_KINDS } from '../../contract/plans';

const moment = (name: string) => timestamp(name, { withTimezone: true }).notNull();

export const users = pgTable('users', {
  id: uuid('id').primaryKey(),
  googleSub: text('google_sub').notNull(),
  email: text('email').notNull(),
  emailVerified: boolean('email_verified').notNull(),
  timeZone: text('time_zone').notNull(),
  timeZoneSetAt: moment('time_zone_set_at'),
  createdAt: moment('created_at').defaultNow(),
});

/** Deleting a user deletes every row that it owns. */
const owner = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  { tokenHash: text('token_hash').primaryKey(), userId: owner(), expiresAt: moment('expires_at') },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const paidPlan = pgEnum('paid_plan', PAID_PLANS);

/** An account is Pro while it has a row here that has not expired. */
export const entitlements = pgTable('entitlements', {
  userId: owner().primaryKey(),
  plan: paidPlan('plan').notNull(),
  expiresAt: moment('expires_at'),
  updatedAt: moment('updated_at').defaultNow(),
});

export const purchases = pgTable(
  'purchases',
  {
    id: text('id').primaryKey(),
    userId: owner(),
    plan: paidPlan('plan').notNull(),
    expiresAt: moment('expires_at'),
  },
  (table) => [index('purchases_by_user').on(table.userId)],
);

export const usageKind = pgEnum('usage_kind', USAGE_KINDS);

export const usageEvents = pgTable(
  'usage_events',
  {
    userId: owner(),
    id: uuid('id').notNull(),
    kind: usageKind('kind').notNull(),
    seconds: integer('seconds').notNull(),
    at: moment('at'),
    /** The date of `at` in the account's time zone at the time. */
    day: date('day').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('transcriptions_by_day')
      .on(table.userId, table.day)
      .where(sql`${table.kind} = 'transcribe'`),
  ],
);
