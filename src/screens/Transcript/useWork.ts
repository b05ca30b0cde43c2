import { useCallback, useRef, useState } from 'react';
import type { WorkOptions } from '@/utils/pacer';

/** Long work with a progress bar and a way to stop it. Starting more stops what was running. */
export function useWork() {
  const [share, setShare] = useState<number | null>(null);
  const running = useRef<AbortController | null>(null);
  const stop = useCallback(() => running.current?.abort(), []);

  async function run<T>(work: (options: Required<WorkOptions>) => Promise<T>): Promise<T> {
    stop();
    const own = new AbortController();
    running.current = own;
    const show = (value: number | null) => running.current === own && setShare(value);
    show(0);
    try {
      return await work({ signal: own.signal, onProgress: (done) => show(Math.round(done * 100) / 100) });
    } finally {
      show(null);
    }
  }

  return { share, run, stop };
}
