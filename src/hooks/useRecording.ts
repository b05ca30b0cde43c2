import { useMemo } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { type CaptionSession, projectsOf, readAudioOf } from '@/services/projects';
import type { Recording } from '@/services/subtitles';

/** The length and sound of the video behind a session. */
export function useRecording(session: CaptionSession): Recording {
  const workspace = useWorkspace();
  return useMemo(() => {
    const project = projectsOf(workspace).records.get().items.get(session.id);
    return {
      durationMs: project?.video.durationMs ?? 0,
      readAudio: project?.video.hasAudio ? readAudioOf(workspace, project, workspace.closed, session) : null,
    };
  }, [workspace, session]);
}
