import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync, statSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { ENCODERS } from '@/services/media/ffmpeg/encoders';
import type { FFmpegRunner, Outcome, Program, Run } from '@/services/media/ffmpeg/runner';

const LOG_CHARACTERS = 4000;

/** `FFMPEG_DIR` chooses a build; without it the programs come from the PATH. */
export const programPath = (program: Program, folder = process.env.FFMPEG_DIR ?? ''): string =>
  join(folder, program);

function start(path: string, program: Program, args: string[], onProgress: (writtenMs: number) => void): Run {
  // With one arena for each thread, glibc holds on to tens of megabytes of freed frames.
  const env = { MALLOC_ARENA_MAX: '1', ...process.env };
  const child = spawn(path, program === 'ffmpeg' ? ['-progress', 'pipe:1', ...args] : args, { env });
  let log = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => (log = (log + text).slice(-LOG_CHARACTERS)));
  createInterface(child.stdout).on('line', (line) => {
    const microseconds = /^out_time_us=(\d+)$/.exec(line)?.[1];
    if (microseconds) onProgress(Number(microseconds) / 1000);
  });
  // A broken pipe also reaches the callback of the write that met it.
  child.stdin.on('error', () => undefined);

  return {
    finished: new Promise<Outcome>((resolve, reject) => {
      child.on('close', (code) => resolve({ exitCode: code ?? 1, log }));
      child.on('error', (cause) =>
        reject(new Error(`Cannot run ${path}. Install FFmpeg, or set FFMPEG_DIR.`, { cause })),
      );
    }),
    // A write that fits the pipe calls back without a turn of the event loop, which would starve progress.
    write: (bytes) =>
      new Promise((resolve) => child.stdin.write(bytes, (error) => setImmediate(resolve, !error))),
    endInput: () => void child.stdin.end(),
    stop: () => void child.kill('SIGKILL'),
  };
}

export const desktopRunner = (scratchFolder = tmpdir(), programFolder?: string): FFmpegRunner => ({
  encoders: ENCODERS.desktop(availableParallelism()),
  lanes: 2,
  cores: availableParallelism(),
  start: (program, args, onProgress) => start(programPath(program, programFolder), program, args, onProgress),
  scratch(extension) {
    const path = join(scratchFolder, `.captions-${randomUUID()}.${extension}`);
    return {
      uri: pathToFileURL(path).href,
      sizeBytes: () => statSync(path, { throwIfNoEntry: false })?.size ?? 0,
      bytes: () => readFile(path),
      text: () => readFile(path, 'utf8'),
      write: (content) => writeFileSync(path, content),
    };
  },
  remove: ({ uri }) => rmSync(fileURLToPath(uri), { force: true }),
});
