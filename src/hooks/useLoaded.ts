import { useEffect, useState } from 'react';

interface Loaded<T> {
  value?: T;
  error?: unknown;
}

/** The result of a memoised load: empty while it runs, and never the result of an earlier one. */
export function useLoaded<T>(load: () => Promise<T>): Loaded<T> {
  const [result, setResult] = useState<Loaded<T> & { of?: unknown }>({});
  useEffect(() => {
    let current = true;
    load().then(
      (value) => current && setResult({ of: load, value }),
      (error: unknown) => current && setResult({ of: load, error }),
    );
    return () => {
      current = false;
    };
  }, [load]);
  return result.of === load ? result : {};
}
