import { sql } from 'drizzle-orm';
import type { UsageEvent } from '../contract/api';
import { DAY_MS, dayIn } from '../contract/days';
import { PLAN_LIMITS } from '../contract/plans';
import { batched } from './database/batched';
import type { Database } from './database/open';
import { usageEvents, users } from './database/tables';
import { Refusal } from './errors';
import type { Caller } from './sessions';

interface Post {
  /** Under its columns' names, since it travels as JSON. */
  row: Required<UsageEvent> & { user_id: string; day: string };
  transcriptionsPerDay: number;
}

type Outcome = 'added' | 'repeated' | 'overLimit' | 'accountGone';

/** An event made offline keeps its own time for a week. Any other time is a wrong clock. */
function countedAt({ at }: UsageEvent): number {
  const now = Date.now();
  const claimed = at ? Date.parse(at) : now;
  return claimed <= now && claimed >= now - 7 * DAY_MS ? claimed : now;
}

const asTable = (posts: Post[]) =>
  sql`json_populate_recordset(null::${usageEvents}, ${JSON.stringify(posts.map(({ row }) => row))}::text::json)`;

/** Makes each account's posts count in turn, whichever instance takes them. One order rules out deadlock. */
async function lockAccounts(tx: Database, posts: Post[]): Promise<Set<string>> {
  const locked = await tx
    .select({ id: users.id })
    .from(users)
    .where(sql`${users.id} = any(${sql.param(posts.map(({ row }) => row.user_id))})`)
    .orderBy(users.id)
    .for('no key update');
  return new Set(locked.map(({ id }) => id));
}

const readStored = (tx: Database, posts: Post[]) =>
  tx
    .select({
      isStored: sql<
        true | null
      >`(select true from ${usageEvents} e where e.user_id = post.user_id and e.id = post.id)`,
      transcriptions: sql<number>`(select count(*)::int from ${usageEvents} e
        where post.kind = 'transcribe' and e.kind = 'transcribe' and e.user_id = post.user_id and e.day = post.day)`,
    })
    .from(sql`${asTable(posts)} with ordinality post`)
    .orderBy(sql`ordinality`);

async function store(tx: Database, posts: Post[]): Promise<Outcome[]> {
  const accounts = await lockAccounts(tx, posts);
  const stored = await readStored(tx, posts);
  const addedEvents = new Set<string>();
  const countByDay = new Map<string, number>();

  const outcomes = posts.map(({ row, transcriptionsPerDay }, i): Outcome => {
    const { isStored, transcriptions } = stored[i]!;
    const [event, day] = [row.user_id + row.id, row.user_id + row.day];
    if (!accounts.has(row.user_id)) return 'accountGone';
    if (isStored || addedEvents.has(event)) return 'repeated';
    if (row.kind === 'transcribe') {
      const count = countByDay.get(day) ?? transcriptions;
      if (count >= transcriptionsPerDay) return 'overLimit';
      countByDay.set(day, count + 1);
    }
    addedEvents.add(event);
    return 'added';
  });

  const added = posts.filter((_, i) => outcomes[i] === 'added');
  if (added.length) await tx.execute(sql`insert into ${usageEvents} select * from ${asTable(added)}`);
  return outcomes;
}

/** Gives a function that stores an event once and, when that is committed, answers with the caller's use today. */
export function createUsageRecorder(db: Database) {
  const post = batched((posts: Post[]) => db.transaction((tx) => store(tx, posts)));

  return async ({ userId, timeZone, isPro, today }: Caller, event: UsageEvent): Promise<Caller['today']> => {
    const { transcriptionsPerDay } = PLAN_LIMITS[isPro ? 'pro' : 'free'];
    const { id, kind, seconds } = event;
    const atMs = countedAt(event);
    const day = dayIn(timeZone, atMs);
    const row = {
      user_id: userId,
      id: id.toLowerCase(),
      kind,
      seconds,
      at: new Date(atMs).toISOString(),
      day,
    };

    const outcome = await post({ row, transcriptionsPerDay });
    if (outcome === 'accountGone') throw new Refusal('invalid_session', 'The account has been deleted.');
    if (outcome === 'overLimit') {
      throw new Refusal('daily_limit', `This plan has ${transcriptionsPerDay} transcriptions a day.`);
    }
    const countsToday = outcome === 'added' && kind === 'transcribe' && day === today.date;
    return countsToday ? { date: day, transcriptions: today.transcriptions + 1 } : today;
  };
}
