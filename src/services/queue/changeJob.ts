import type { Project } from '@/types/project';
import { projectsOf } from '../projects/projects';
import type { Workspace } from '../workspace/workspace';
import { type Job, jobRecordsOf } from './jobs';

/** Held while a job changes state, so that a cancel in one tab and a finish in another never cross. */
export const JOBS_LOCK = 'queue:jobs';

function statusOf(job: Job, project: Project): Project['status'] {
  if (job.state === 'waiting') return 'queued';
  if (job.state === 'running')
    return ['preparing', 'uploading'].includes(job.stage) ? 'uploading' : 'transcribing';
  // A project that has captions stays usable whatever became of a later job.
  return job.state === 'failed' && project.revision === 0 ? 'failed' : 'ready';
}

/** Makes a project's status tell what its job is doing. */
export async function showOnProject(workspace: Workspace, job: Job): Promise<void> {
  const projects = projectsOf(workspace);
  const project = projects.records.get().items.get(job.projectId);
  if (!project) return;
  const status = statusOf(job, project);
  const failure = status === 'failed' && job.state === 'failed' ? job.failure : undefined;
  if (status !== project.status || failure?.code !== project.error)
    await projects.update(project.id, { status, error: failure?.code, errorParams: failure?.params });
}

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
    if (!changed) return undefined;
    await showOnProject(workspace, changed);
    await records.put(changed);
    return changed;
  });
}
