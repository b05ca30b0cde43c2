import { useMemo } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { type Cutter, cutterOf } from '@/services/cutting';
import type { OpenProject } from './useCaptionSession';

export function useCutter({ project, session }: Pick<OpenProject, 'project' | 'session'>): Cutter {
  const workspace = useWorkspace();
  return useMemo(() => cutterOf(workspace, project, session), [workspace, project, session]);
}
