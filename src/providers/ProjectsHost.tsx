import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { warmUpRenderer } from '@/services/fonts';
import { invoicesOf } from '@/services/invoices';
import { picturesOf } from '@/services/pictures';
import { captionSessionsOf, picturesInUse, sweepProjects } from '@/services/projects';
import { scriptSessionsOf } from '@/services/scripts';
import { logFailure } from '@/utils/log';

/** By then Home has been drawn. */
const WARM_UP_AFTER_MS = 700;

/** Finding unused pictures reads every project, so it waits until the launch is well over. */
const SWEEP_PICTURES_AFTER_MS = 60_000;

/** Saves edits when the app is left, tidies up after a kill, and readies a browser for the editor. */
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

  useEffect(() => {
    const sweep = () =>
      picturesOf(workspace)
        .sweep(() => picturesInUse(workspace))
        .catch((error) => logFailure('sweep pictures', error));
    const timer = setTimeout(() => void sweep(), SWEEP_PICTURES_AFTER_MS);
    return () => clearTimeout(timer);
  }, [workspace]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const warmUp = () => warmUpRenderer(workspace).catch((error) => logFailure('warm up', error));
    const timer = setTimeout(() => void warmUp(), WARM_UP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [workspace]);

  return null;
}
