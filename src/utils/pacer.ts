import { throwIfCancelled } from './errors';

export interface WorkOptions {
  signal?: AbortSignal;
  /** Gets the finished share of the work, rising from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Lets long work share the thread with the interface. */
export interface Pacer {
  /** Call between small steps. It yields when a time slice is spent, and throws once cancelled. */
  breathe(): Promise<void> | undefined;
  report(share: number): void;
  /** A pacer whose whole progress is this part of its parent's. */
  part(from: number, to: number): Pacer;
}

const SLICE_MS = 12;

const TIMERS_EVERY_MS = 250;
let timersRanAt = 0;

/**
 * A phone's timer waits for the next display frame, and an idle callback only for more urgent work. But iOS runs
 * no timers while idle callbacks follow one another, so now and then this waits for one.
 */
function nextTaskOnPhone(resume: () => void): void {
  if (Math.abs(Date.now() - timersRanAt) < TIMERS_EVERY_MS) return void requestIdleCallback(resume);
  timersRanAt = Date.now();
  setTimeout(resume, 0);
}

/** Hidden browser tabs slow timers to one a second but leave messages alone. Phones have no messages. */
function nextTask(): Promise<void> {
  return new Promise((resolve) => {
    if (typeof MessageChannel === 'undefined') return nextTaskOnPhone(() => resolve());
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

export function createPacer({ signal, onProgress }: WorkOptions = {}): Pacer {
  let sliceEnd = Date.now() + SLICE_MS;
  let reported = 0;
  const rest = async () => {
    await nextTask();
    throwIfCancelled(signal);
    sliceEnd = Date.now() + SLICE_MS;
  };
  const between = (from: number, to: number): Pacer => {
    const overall = (share: number) => from * (1 - share) + to * share;
    return {
      breathe() {
        throwIfCancelled(signal);
        return Date.now() < sliceEnd ? undefined : rest();
      },
      report(share) {
        const now = overall(Math.min(1, share));
        if (now >= reported + 0.01 || (now === 1 && reported < 1)) onProgress?.((reported = now));
      },
      part: (start, end) => between(overall(start), overall(end)),
    };
  };
  return between(0, 1);
}
