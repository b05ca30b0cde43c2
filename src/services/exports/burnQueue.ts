import { isCancelled } from '@/utils/errors';
import { createStore } from '@/utils/store';
import type { Watch } from '../media/types';
import type { ExportRecord } from './history';
import type { PresetId } from './presets';
import { timeLeftEstimator } from '../tasks/timeLeft';

export type Burn = { projectId: string; preset: PresetId } & (
  | { state: 'waiting' }
  | { state: 'running'; share: number; leftMs?: number }
  | { state: 'done'; record: ExportRecord }
  | { state: 'failed'; error: unknown }
);

export const isUnderWay = (burn: Burn | undefined): burn is Extract<Burn, { state: 'waiting' | 'running' }> =>
  burn?.state === 'waiting' || burn?.state === 'running';

interface Steps {
  burn: (projectId: string, preset: PresetId, watch: Required<Watch>) => Promise<ExportRecord>;
  /** Wraps a whole run of burns: Android lets a foreground service start only while the app is in view. */
  keepRunning: (work: () => Promise<void>) => Promise<void>;
  closed: AbortSignal;
}

const PROGRESS_EVERY_MS = 250;

/** Burns projects one after another. It holds each project's latest burn, by project id, while the app runs. */
export function createBurnQueue({ burn, keepRunning, closed }: Steps) {
  const burns = createStore<ReadonlyMap<string, Burn>>(new Map());
  let current: { projectId: string; stop: AbortController } | undefined;
  let draining = false;

  const show = (value: Burn) => burns.set(new Map(burns.get()).set(value.projectId, value));
  const nextWaiting = () => [...burns.get().values()].find(({ state }) => state === 'waiting');

  /** Stops a burn, or forgets a finished one. */
  function cancel(projectId: string) {
    if (current?.projectId === projectId) current.stop.abort();
    burns.set(new Map([...burns.get()].filter(([id]) => id !== projectId)));
  }

  async function run({ projectId, preset }: Burn) {
    const stop = new AbortController();
    current = { projectId, stop };
    const report = (value: Burn) => stop.signal.aborted || show(value);
    const estimate = timeLeftEstimator();
    let shownAtMs = 0;
    const onProgress = (share: number) => {
      const leftMs = estimate(share);
      if (Date.now() - shownAtMs < PROGRESS_EVERY_MS) return;
      shownAtMs = Date.now();
      report({ projectId, preset, state: 'running', share, leftMs });
    };
    report({ projectId, preset, state: 'running', share: 0 });
    try {
      const record = await burn(projectId, preset, { signal: stop.signal, onProgress });
      report({ projectId, preset, state: 'done', record });
    } catch (error) {
      if (!isCancelled(error)) report({ projectId, preset, state: 'failed', error });
      else if (!stop.signal.aborted) cancel(projectId);
    } finally {
      stop.abort();
    }
  }

  async function drain() {
    draining = true;
    try {
      await keepRunning(async () => {
        for (let next = nextWaiting(); next; next = nextWaiting()) await run(next);
      });
    } catch (error) {
      for (let next = nextWaiting(); next; next = nextWaiting()) show({ ...next, state: 'failed', error });
    }
    draining = false;
    // One may have been added while the background service was stopping.
    if (nextWaiting()) void drain();
  }

  closed.addEventListener('abort', () => [...burns.get().keys()].forEach(cancel));

  return {
    get: burns.get,
    subscribe: burns.subscribe,
    cancel,
    /** Does nothing for a project that is already waiting or running. */
    start(projectId: string, preset: PresetId) {
      if (closed.aborted || isUnderWay(burns.get().get(projectId))) return;
      cancel(projectId);
      show({ projectId, preset, state: 'waiting' });
      if (!draining) void drain();
    },
  };
}
