import { useWorkspace } from '@/contexts/WorkspaceContext';
import { planOf, type PlanState } from '@/services/plan';
import { useStore } from './useStore';

export const usePlan = (): PlanState => useStore(planOf(useWorkspace()));
