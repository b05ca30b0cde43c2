import { useWorkspace } from '@/contexts/WorkspaceContext';
import { aiKeyOf } from '@/services/settings';
import { useStore } from './useStore';

export const useHasKey = (): boolean => useStore(aiKeyOf(useWorkspace()), (key) => key !== null);
