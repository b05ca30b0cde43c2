import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { captionSessionsOf } from '@/services/projects/captionSession';
import { sweepProjects } from '@/services/projects/upkeep';
import { logFailure } from '@/utils/log';

/** Saves edits when the app is left, and tidies up after a kill. */
export function ProjectsHost() {
  const workspace = useWorkspace();

  useEffect(() => {
    sweepProjects(workspace).catch((error) => logFailure('sweep projects', error));
    const sessions = captionSessionsOf(workspace);
    const leaving = AppState.addEventListener(
      'change',
      (state) => state !== 'active' && void sessions.flush(),
    );
    if (Platform.OS !== 'web') return () => leaving.remove();

    const beforeUnload = (event: BeforeUnloadEvent) => {
      if (sessions.allSaved()) return;
      void sessions.flush();
      event.preventDefault();
    };
    addEventListener('beforeunload', beforeUnload);
    return () => {
      leaving.remove();
      removeEventListener('beforeunload', beforeUnload);
    };
  }, [workspace]);

  return null;
}
