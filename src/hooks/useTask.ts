import { useCallback, useEffect, useId } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { tasksOf, type Work } from '@/services/tasks';
import { useStore } from './useStore';

/**
 * Starts, follows and cancels long work. `status` is undefined while none runs. A task with a key carries on
 * when its screen is left; one without belongs to the component, and stops with it.
 */
export function useTask(sharedKey?: string) {
  const tasks = tasksOf(useWorkspace());
  const ownKey = useId();
  const key = sharedKey ?? ownKey;
  useEffect(() => () => tasks.cancel(ownKey), [tasks, ownKey]);
  return {
    status: useStore(tasks, (all) => all.get(key)),
    run: useCallback(<T>(work: Work<T>) => tasks.run(key, work), [tasks, key]),
    cancel: useCallback(() => tasks.cancel(key), [tasks, key]),
  };
}
export type Task = ReturnType<typeof useTask>;
