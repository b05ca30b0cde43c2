import { useEffect, useState } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { recordingsOf, type Take } from '@/services/recording';

/** A script's takes, and the one that is open. */
export function useTakes(scriptId: string) {
  const { failure } = useToast();
  const recordings = recordingsOf(useWorkspace());
  const changes = useStore(recordings.changes);
  const [all, setAll] = useState<Take[]>([]);
  const [chosen, choose] = useState<Take>();
  useEffect(() => {
    let current = true;
    recordings.list(scriptId).then((takes) => current && setAll(takes), failure);
    return () => void (current = false);
  }, [recordings, scriptId, changes, failure]);
  return { all, open: all.find(({ startedAtMs }) => startedAtMs === chosen?.startedAtMs), choose };
}
