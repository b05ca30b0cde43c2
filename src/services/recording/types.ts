import type { LocalFile } from '@/types/files';

export type Facing = 'front' | 'back';

/** A stretch of a video file. Joined in order, the parts so far always play. */
export interface Part extends LocalFile {
  extension: string;
}

export interface RecordOptions {
  /** Aborting it ends the take normally. */
  stop: AbortSignal;
  maxBytes: number;
  maxMs: number;
  /** A phone gives one part, at the end. A browser gives one every few seconds. */
  onPart: (part: Part) => void;
}

/** Films with a camera that is on, until it is stopped, interrupted or at a limit. */
export type Recorder = (options: RecordOptions) => Promise<void>;

export const VIDEO_BIT_RATE = 8_000_000;
