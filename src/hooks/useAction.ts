import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useToast } from './useToast';

/** Makes work safe to put behind a button: a second tap is ignored while it runs, and a failure is explained. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => unknown) {
  const { failure } = useToast();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const latest = useRef(work);
  useLayoutEffect(() => {
    latest.current = work;
  });

  const run = useCallback(
    (...args: Args): void => {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      // The work starts within the tap, which browsers require of pickers and popups.
      void (async () => latest.current(...args))()
        .catch(failure)
        .finally(() => {
          running.current = false;
          setBusy(false);
        });
    },
    [failure],
  );

  return { run, busy };
}
