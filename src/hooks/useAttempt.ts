import { useState } from 'react';
import { haptic } from '@/services/haptics';
import { AppError, isCancelled } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import { useAction } from './useAction';

/** `useAction` for work whose failure stays on the screen, until the next try, instead of in a toast. */
export function useAttempt<Args extends unknown[]>(work: (...args: Args) => unknown) {
  const [error, setError] = useState<unknown>();
  const action = useAction(async (...args: Args) => {
    setError(undefined);
    try {
      await work(...args);
    } catch (failure) {
      if (isCancelled(failure)) return;
      if (!(failure instanceof AppError)) logFailure('attempt', failure);
      haptic('error');
      setError(failure);
    }
  });
  return { ...action, error, clearError: () => setError(undefined) };
}
