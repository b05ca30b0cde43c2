import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { invoicesOf } from '@/services/invoices/invoices';
import { captionSessionsOf } from '@/services/projects/captionSession';
import { sweepProjects } from '@/services/projects/upkeep';
import { scriptSessionsOf } from '@/services/scripts/session';
import { logFailure } from '@/utils/log';

/** Saves edits when the app is left, and tidies up after a kill. */
export function ProjectsHost() {
  const workspace = useWorkspace();

  useEffect(() => {
    sweepProjects(workspace).catch((error) => logFailure('sweep projects', error));
    const editing = [
      captionSessionsOf(workspace),
      scriptSessionsOf(workspace),
      invoicesOf(workspace).sessions,
    ];
    const flush = () => editing.forEach((sessions) => void sessions.flush());
    const leaving = AppState.addEventListener('change', (state) => state !== 'active' && flush());
    if (Platform.OS !== 'web') return () => leaving.remove();

    const beforeUnload = (event: BeforeUnloadEvent) => {
      if (editing.every((sessions) => sessions.allSaved())) return;
      flush();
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
