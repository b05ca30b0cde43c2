import { useWorkspace } from '@/contexts/WorkspaceContext';
import { type Job, queueOf } from '@/services/queue';
import { useStore } from './useStore';

/** The project's transcription job, in whatever state, for as long as the queue lists it. */
export const useProjectJob = (id: string): Job | undefined =>
  useStore(queueOf(useWorkspace()).jobs, (jobs) => jobs.find(({ projectId }) => projectId === id));
