import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import type { Pace } from '@/captions/speaking/pace';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useLoaded } from '@/hooks/useLoaded';
import { useStore } from '@/hooks/useStore';
import { libraryOf, paceOf, type ScriptSession, scriptSessionsOf } from '@/services/scripts';
import { AppError } from '@/utils/errors';
import { logFailure } from '@/utils/log';

/** The user's pace, learned again whenever the screen comes into view. */
export function usePace(): Pace {
  const pace = paceOf(useWorkspace());
  useFocusEffect(
    useCallback(() => void pace.refresh().catch((error) => logFailure('learn pace', error)), [pace]),
  );
  return useStore(pace);
}

export function useScript(scriptId: string): { value?: ScriptSession; error?: unknown } {
  const workspace = useWorkspace();
  const { summaries } = libraryOf(workspace);
  const deleted = useStore(summaries, ({ loaded, items }) => loaded && !items.has(scriptId));
  const opened = useLoaded(
    useCallback(async () => {
      if (deleted) throw new AppError('scripts.errors.missing');
      return scriptSessionsOf(workspace).open(scriptId);
    }, [workspace, scriptId, deleted]),
  );
  const session = opened.value;
  useEffect(() => () => void session?.flush(), [session]);
  return opened;
}
