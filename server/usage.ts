import { and, eq, sql } from 'drizzle-orm';
import type { UsageEvent } from '../contract/api';
import { DAY_MS, dayIn } from '../contract/days';
import { PLAN_LIMITS } from '../contract/plans';
import type { Database } from './database/open';
import { usageEvents, users } from './database/tables';
import { Refusal } from './errors';
import type { Caller } from './sessions';

type Row = typeof usageEvents.$inferInsert;

const FREE_PER_DAY = PLAN_LIMITS.free.transcriptionsPerDay;

/** An event made offline keeps its own time for a week. Any other time is a wrong clock. */
function countedAt({ at }: UsageEvent): number {
  const now = Date.now();
  const claimed = at ? Date.parse(at) : now;
  return claimed <= now && claimed >= now - 7 * DAY_MS ? claimed : now;
}

/** Gives a function that stores an event once, and answers with the caller's use today. */
export function createUsageRecorder(db: Database) {
  const insert = db
    .insert(usageEvents)
    .values({
      userId: sql.placeholder('userId'),
      id: sql.placeholder('id'),
      kind: sql.placeholder('kind'),
      seconds: sql.placeholder('seconds'),
      at: sql.placeholder('at'),
      day: sql.placeholder('day'),
    })
    .onConflictDoNothing()
    .returning({ id: usageEvents.id })
    .prepare('insert_usage');

  /** The lock on the user's row makes simultaneous posts count in turn, whichever instance takes them. */
  const insertWithinLimit = (row: Row) =>
    db.transaction(async (tx) => {
      await tx.select({ id: users.id }).from(users).where(eq(users.id, row.userId)).for('no key update');
      const added = await tx
        .insert(usageEvents)
        .values(row)
        .onConflictDoNothing()
        .returning({ id: usageEvents.id });
      const sameDay = and(
        eq(usageEvents.userId, row.userId),
        eq(usageEvents.day, row.day),
        eq(usageEvents.kind, 'transcribe'),
      );
      if (added.length && (await tx.$count(usageEvents, sameDay)) > FREE_PER_DAY) {
        throw new Refusal('daily_limit', `The Free plan has ${FREE_PER_DAY} transcriptions a day.`);
      }
      return added;
    });

  return async ({ userId, timeZone, isPro, today }: Caller, event: UsageEvent): Promise<Caller['today']> => {
    const atMs = countedAt(event);
    const row = { ...event, userId, at: new Date(atMs), day: dayIn(timeZone, atMs) };
    const isTranscription = event.kind === 'transcribe';
    const added = await (isTranscription && !isPro ? insertWithinLimit(row) : insert.execute(row));
    const countsToday = isTranscription && row.day === today.date;
    return countsToday ? { date: today.date, transcriptions: today.transcriptions + added.length } : today;
  };
}
