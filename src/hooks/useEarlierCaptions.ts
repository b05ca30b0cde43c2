import { useCallback } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { type CaptionSession, projectsOf } from '@/services/projects';
import { useLoaded } from './useLoaded';

/** The project's earlier captions, newest first, with any that were replaced a moment ago. */
export function useEarlierCaptions(session: CaptionSession) {
  const projects = projectsOf(useWorkspace());
  return useLoaded(
    useCallback(() => session.flush().then(() => projects.earlier(session.id).list()), [projects, session]),
  );
}
