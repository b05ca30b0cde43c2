import { useCallback, useEffect } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { type CaptionSession, captionSessionsOf, projectsOf } from '@/services/projects';
import type { LocalFile } from '@/types/files';
import type { Project } from '@/types/project';
import { AppError } from '@/utils/errors';
import { useLoaded } from './useLoaded';
import { useStore } from './useStore';

export interface OpenProject {
  /** As it was when the screen opened: autosaves do not re-render the screen. */
  project: Project;
  video: LocalFile;
  session: CaptionSession;
}

/** Opens a project for editing. Until `value` is there, show `<Pending error={error} />`. */
export function useCaptionSession(projectId: string): { value?: OpenProject; error?: unknown } {
  const workspace = useWorkspace();
  const projects = projectsOf(workspace);
  // It changes when the project is deleted or given its video again.
  const videoPath = useStore(projects.records, ({ items }) => items.get(projectId)?.videoPath);

  const opened = useLoaded(
    useCallback(async () => {
      await projects.records.ready;
      const project = projects.records.get().items.get(projectId);
      if (!project) throw new AppError('common.errors.projectMissing');
      const [video, session] = await Promise.all([
        projects.openVideo({ videoPath: videoPath ?? project.videoPath }),
        captionSessionsOf(workspace).open(projectId),
      ]);
      return { project, video, session };
    }, [workspace, projects, projectId, videoPath]),
  );

  const session = opened.value?.session;
  useEffect(() => () => void session?.flush(), [session]);
  return opened;
}
