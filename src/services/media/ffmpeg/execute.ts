import type { ParseKeys } from 'i18next';
import type { LocalFile } from '@/types/files';
import { AppError, Cancelled, throwIfCancelled } from '@/utils/errors';
import { fileArg, pathOf } from './args';
import type { FFmpegRunner, Program, Run, ScratchFile } from './runner';

/** How long a stopped run may take to end. A hardware encoder that hangs never does. */
const STOP_GRACE_MS = 600;

export interface Task {
  args: string[];
  /** The message for a run that ends badly. */
  failure: ParseKeys;
  /** What to send down the input pipe. Each chunk is taken before the next is asked for. */
  input?: Iterable<Uint8Array>;
  signal?: AbortSignal;
  onProgress?: (writtenMs: number) => void;
}

/** Whether a run failed with this in its log. */
export const failedWith = (error: unknown, words: RegExp): boolean =>
  error instanceof AppError && error.cause instanceof Error && words.test(error.cause.message);

async function feed(run: Run, input: Iterable<Uint8Array>, isStopped: () => boolean) {
  for (const chunk of input) {
    if (!(await run.write(chunk)) || isStopped()) break;
  }
  run.endInput();
}

async function stop(run: Run) {
  run.stop();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const grace = new Promise((resolve) => (timer = setTimeout(resolve, STOP_GRACE_MS)));
  await Promise.race([run.finished.catch(() => undefined), grace]);
  clearTimeout(timer);
}

async function execute(runner: FFmpegRunner, program: Program, task: Task): Promise<void> {
  const { signal } = task;
  throwIfCancelled(signal);
  let stopped = false;
  const run = runner.start(program, ['-v', 'error', ...task.args], (ms) => stopped || task.onProgress?.(ms));
  let onAbort = () => {};
  const aborted = new Promise<never>((_, reject) => (onAbort = () => reject(new Cancelled())));
  signal?.addEventListener('abort', onAbort);
  try {
    const work = Promise.all([run.finished, feed(run, task.input ?? [], () => stopped)]);
    const [{ exitCode, log }] = await Promise.race([work, aborted]);
    const cause = new Error(log);
    if (log.includes('No space left on device')) throw new AppError('media.errors.noSpace', {}, { cause });
    if (exitCode !== 0) throw new AppError(task.failure, {}, { cause });
  } catch (error) {
    stopped = true;
    await stop(run);
    throw error;
  } finally {
    stopped = true;
    signal?.removeEventListener('abort', onAbort);
  }
}

const runFFmpeg = (runner: FFmpegRunner, task: Task, output: ScratchFile): Promise<void> =>
  execute(runner, 'ffmpeg', { ...task, args: ['-nostdin', '-nostats', ...task.args, fileArg(output)] });

/** Lends `work` a way to name scratch files, which are all removed when it ends. */
export async function withScratch<T>(
  runner: FFmpegRunner,
  work: (scratch: FFmpegRunner['scratch']) => Promise<T>,
): Promise<T> {
  const files: ScratchFile[] = [];
  try {
    return await work((extension) => files[files.push(runner.scratch(extension)) - 1]!);
  } finally {
    for (const file of files) runner.remove(file);
  }
}

export function written(file: ScratchFile, content: string | Uint8Array): ScratchFile {
  file.write(content);
  return file;
}

/** Runs FFmpeg for a scratch file that the caller then owns. */
export async function ffmpegFile(runner: FFmpegRunner, extension: string, task: Task): Promise<LocalFile> {
  const output = runner.scratch(extension);
  try {
    await runFFmpeg(runner, task, output);
    return { uri: output.uri, sizeBytes: output.sizeBytes() };
  } catch (error) {
    runner.remove(output);
    throw error;
  }
}

/** Runs FFmpeg for an output small enough to hold in memory. */
export const ffmpegBytes = (runner: FFmpegRunner, extension: string, task: Task): Promise<Uint8Array> =>
  withScratch(runner, async (scratch) => {
    const output = scratch(extension);
    await runFFmpeg(runner, task, output);
    return output.bytes();
  });

export const ffmpegText = (runner: FFmpegRunner, task: Task): Promise<string> =>
  withScratch(runner, async (scratch) => {
    const output = scratch('txt');
    await runFFmpeg(runner, task, output);
    return output.text();
  });

/**
 * The report goes through a file: on a phone, standard output arrives as one log message a character. FFprobe
 * cannot be stopped there either, so it is only ever asked for headers and a few frames.
 */
export const ffprobeText = (runner: FFmpegRunner, task: Task): Promise<string> =>
  withScratch(runner, async (scratch) => {
    const report = scratch('txt');
    await execute(runner, 'ffprobe', { ...task, args: [...task.args, '-o', fileArg(report)] });
    return report.text();
  });

/** Linux takes no single argument over 128 KiB, which the graph for a thousand cuts passes. */
const LONGEST_GRAPH = 100_000;

export const graphArgs = (graph: string, scratch: FFmpegRunner['scratch']): string[] =>
  graph.length > LONGEST_GRAPH
    ? ['-filter_complex_script', pathOf(written(scratch('txt'), graph))]
    : ['-filter_complex', graph];
