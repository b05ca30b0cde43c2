import { logFailure } from '@/utils/log';
import { createMutex } from '@/utils/mutex';

/** What the system shows while the app works in the background. */
export interface WorkLabel {
  title: string;
  text: string;
}

export interface Service {
  /** Gives false where the system would not allow it yet. */
  start(label: WorkLabel): Promise<void | false>;
  /** Reports when it is worth asking the system again. */
  onStartable?(listener: () => void): void;
  relabel?(label: WorkLabel): Promise<void>;
  stop(): Promise<void>;
}

export type KeepRunning = <T>(label: WorkLabel, work: () => Promise<T>) => Promise<T>;

/** One service for any number of jobs: it runs while any does. Where the system refuses it, the work goes on. */
export function shareService(service: Service): KeepRunning {
  const holders: WorkLabel[] = [];
  const inTurn = createMutex();
  let running = false;

  const settle = () =>
    inTurn('service', async () => {
      const label = holders[holders.length - 1];
      if (label && running) return service.relabel?.(label);
      if (running) await service.stop();
      running = label !== undefined && (await service.start(label)) !== false;
    }).catch((error) => logFailure('keep running', error));
  service.onStartable?.(() => void settle());

  return async (label, work) => {
    const holder = { ...label };
    holders.push(holder);
    try {
      await settle();
      return await work();
    } finally {
      holders.splice(holders.indexOf(holder), 1);
      await settle();
    }
  };
}
