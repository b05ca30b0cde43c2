import type { Encoder } from './encoders';

/** The argument that names a run's input pipe. */
export const INPUT_PIPE = 'pipe:0';

export type Program = 'ffmpeg' | 'ffprobe';

export interface Outcome {
  exitCode: number;
  /** The end of the error log. It can quote file names, so it is never shown or logged. */
  log: string;
}

export interface Run {
  finished: Promise<Outcome>;
  /** Settles once the pipe has taken the bytes, which may then be reused. False if the program has ended. */
  write(bytes: Uint8Array): Promise<boolean>;
  endInput(): void;
  stop(): void;
}

/** A name for a file that does not exist yet. */
export interface ScratchFile {
  uri: string;
  sizeBytes(): number;
  bytes(): Promise<Uint8Array>;
  text(): Promise<string>;
  write(content: string | Uint8Array): void;
}

/** Whether the app is in the background. */
export interface Screen {
  isAway(): boolean;
  /** Reports each change, until the function that it returns is called. */
  subscribe(listener: () => void): () => void;
}

/** All that differs between FFmpeg inside the phone app and FFmpeg as a desktop program. */
export interface FFmpegRunner {
  /** In the order to try them. */
  encoders: readonly Encoder[];
  /** How many pieces of an export to work on at once. One can be checked while the next is encoded. */
  lanes: number;
  /** The cores that the lanes share. Without it, FFmpeg chooses its own threads. */
  cores?: number;
  /** The options that hand a codec to the device's decoding chip. */
  hardwareDecoder?: (codec: string) => string[];
  /** Only where leaving the screen ends the work of the chips. */
  screen?: Screen;
  start(program: Program, args: string[], onProgress: (writtenMs: number) => void): Run;
  scratch(extension: string): ScratchFile;
  /** Does nothing if the file is gone. */
  remove(file: { uri: string }): void;
}
