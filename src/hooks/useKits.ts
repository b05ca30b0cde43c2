import { useMemo } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { inNameOrder, type Kit, kitsOf } from '@/services/kits';
import { projectsOf } from '@/services/projects';
import { useStore } from './useStore';

export function useKits(): Kit[] {
  const { items } = useStore(kitsOf(useWorkspace()).records);
  return useMemo(() => inNameOrder(items), [items]);
}

/** The kit that a project was last given, for its colours and its title preset. */
export function useProjectKit(projectId: string): Kit | undefined {
  const workspace = useWorkspace();
  const kitId = useStore(projectsOf(workspace).records, ({ items }) => items.get(projectId)?.kitId);
  return useStore(kitsOf(workspace).records, ({ items }) => items.get(kitId ?? ''));
}
