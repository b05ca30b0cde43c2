import { AppError, Cancelled } from '@/utils/errors';
import { createStore } from '@/utils/store';
import { googleOf } from '../google/google';
import { planOf } from '../plan/plan';
import { perWorkspace } from '../workspace/workspace';
import { assetsOf } from './assets';
import type { Asset, AssetKind, Maker } from './model';

export const needsPro = (kind: AssetKind): boolean => kind !== 'voiceover';

/** Runs one job for each tool. A job outlives its screen, and its result joins the tool's list. */
export const toolJobsOf = perWorkspace((workspace) => {
  /** The finished share of each job that is running. */
  const progress = createStore<Partial<Record<AssetKind, number>>>({});
  const running = new Map<AssetKind, AbortController>();
  const report = (kind: AssetKind, share?: number) => progress.set({ ...progress.get(), [kind]: share });
  workspace.closed.addEventListener('abort', () => running.forEach((job) => job.abort()));

  return {
    progress,
    cancel: (kind: AssetKind) => running.get(kind)?.abort(),

    async run(kind: AssetKind, make: Maker): Promise<Asset> {
      if (running.has(kind)) throw new Cancelled();
      const job = new AbortController();
      running.set(kind, job);
      report(kind, 0);
      try {
        const [google, plan] = [googleOf(workspace), planOf(workspace)];
        await Promise.all([google.ready, plan.ready]);
        if (needsPro(kind) && !plan.get().isPro) throw new AppError('home.tools.needsPro');
        const onProgress = (share: number) => running.get(kind) === job && report(kind, share);
        return await assetsOf(workspace).add(await make(google.client(), { signal: job.signal, onProgress }));
      } finally {
        running.delete(kind);
        report(kind, undefined);
      }
    },
  };
});
