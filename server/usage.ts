import { and, eq, ne } from 'drizzle-orm';
import type { UsageEvent } from '../contract/api';
import { DAY_MS, dayIn } from '../contract/days';
import { PLAN_LIMITS } from '../contract/plans';
import type { Database } from './database/open';
import { usageEvents, users } from './database/tables';
import { Refusal } from './errors';
import type { Caller } from './sessions';

type Row = typeof usageEvents.$inferInsert;

/** An event made offline keeps its own time for a week. Any other time is a wrong clock. */
function countedAt({ at }: UsageEvent): number {
  const now = Date.now();
  const claimed = at ? Date.parse(at) : now;
  return claimed <= now && claimed >= now - 7 * DAY_MS ? claimed : now;
}

/** False for an event that is stored already. */
async function add(db: Database, row: Row): Promise<boolean> {
  const added = await db
    .insert(usageEvents)
    .values(row)
    .onConflictDoNothing()
    .returning({ id: usageEvents.id });
  return added.length > 0;
}

const addWithinLimit = (db: Database, row: Row, perDay: number) =>
  db.transaction(async (tx) => {
    // The lock makes an account's transcriptions count in turn, whichever instance takes them.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, row.userId)).for('no key update');
    if (!(await add(tx, row))) return false;
    const others = await tx.$count(
      usageEvents,
      and(
        eq(usageEvents.userId, row.userId),
        eq(usageEvents.day, row.day),
        eq(usageEvents.kind, 'transcribe'),
        ne(usageEvents.id, row.id),
      ),
    );
    if (others >= perDay) throw new Refusal('daily_limit', `This plan has ${perDay} transcriptions a day.`);
    return true;
  });

/** Stores an event once and, when that is committed, answers with the caller's use today. */
export async function recordUsage(db: Database, caller: Caller, event: UsageEvent): Promise<Caller['today']> {
  const { userId, timeZone, isPro, today } = caller;
  const { id, kind, seconds } = event;
  const atMs = countedAt(event);
  const row = { userId, id, kind, seconds, at: new Date(atMs), day: dayIn(timeZone, atMs) };

  const perDay = kind === 'transcribe' ? PLAN_LIMITS[isPro ? 'pro' : 'free'].transcriptionsPerDay : Infinity;
  const added = await (perDay === Infinity ? add(db, row) : addWithinLimit(db, row, perDay));
  const countsToday = added && kind === 'transcribe' && row.day === today.date;
  return countsToday ? { ...today, transcriptions: today.transcriptions + 1 } : today;
}
