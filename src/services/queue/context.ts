import type { Project } from '@/types/project';
import type { Store } from '@/utils/store';
import type { Transcriber } from '../transcription/project';
import type { Job } from './jobs';
import type { Allowance } from './limits';

export interface Clock {
  now(): number;
  /** Calls back once that time has come. It gives a function that cancels the call. */
  at(timeMs: number, callback: () => void): () => void;
}

/** Everything outside storage that the queue depends on. */
export interface QueueContext extends Transcriber {
  clock: Clock;
  online: Store<boolean>;
  plan: {
    ready: Promise<void>;
    get(): Allowance;
    /** With what other devices have used today. */
    current(): Promise<Allowance>;
    recordUsage(kind: 'transcribe', seconds: number, id: string): Promise<void>;
  };
  /** Called once for each result, in the tab that ran the job. */
  announce(job: Job, project: Project): Promise<void>;
}

/** Timers stand still while a device sleeps, so a long wait looks at the time again this often. */
const LONGEST_TIMER_MS = 30_000;

export const systemClock: Clock = {
  now: Date.now,
  at(timeMs, callback) {
    const wait = () => setTimeout(look, Math.min(LONGEST_TIMER_MS, timeMs - Date.now()));
    const look = () => (Date.now() >= timeMs ? callback() : void (timer = wait()));
    let timer = wait();
    return () => clearTimeout(timer);
  },
};
