import type { Workspace } from '../workspace/workspace';
import { type Job, jobRecordsOf } from './jobs';

/** Held while a job changes state, so that a cancel in one tab and a finish in another never cross. */
export const JOBS_LOCK = 'queue:jobs';

/** Stores what `change` makes of a job. Gives undefined where the job is gone, or `change` gave undefined. */
export function changeJob(
  workspace: Workspace,
  id: string,
  change: (job: Job) => Job | undefined | Promise<Job | undefined>,
): Promise<Job | undefined> {
  const records = jobRecordsOf(workspace);
  return workspace.withLock(JOBS_LOCK, async () => {
    if (workspace.closed.aborted) return undefined;
    await records.reload();
    const job = records.get().items.get(id);
    const changed = job && (await change(job));
    if (changed) await records.put(changed);
    return changed;
  });
}
