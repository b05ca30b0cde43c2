import { createContext, useContext } from 'react';
import type { Workspace } from '@/services/workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

/** The signed-in account's data. Only screens behind Sign-in may ask for it. */
export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace needs a signed-in account');
  return workspace;
}
