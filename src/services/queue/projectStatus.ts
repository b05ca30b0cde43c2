import type { Project } from '@/types/project';
import type { Job } from './jobs';

export type ProjectStatus = 'queued' | 'uploading' | 'transcribing' | 'ready' | 'failed' | 'empty';

/** A project's status is never stored: it follows from its job, if it has one, and from its captions. */
export function projectStatus({ captioned }: Pick<Project, 'captioned'>, job?: Job): ProjectStatus {
  if (job?.state === 'waiting') return 'queued';
  if (job?.state === 'running')
    return job.stage === 'preparing' || job.stage === 'uploading' ? 'uploading' : 'transcribing';
  // A project that has captions stays usable whatever became of a later job.
  if (captioned) return 'ready';
  return job?.state === 'failed' ? 'failed' : 'empty';
}
