import { type Burn, burnTask } from '@/services/exports';
import type { TaskStatus } from '@/services/tasks';
import { useTask } from './useTask';

/** How far a burn has come, in this tab or roughly in another. Undefined while it waits for its turn. */
export function useBurnStatus(burn: Burn): TaskStatus | undefined {
  const { status } = useTask(burnTask(burn));
  return status ?? (burn.starts > 0 ? { share: burn.share } : undefined);
}
