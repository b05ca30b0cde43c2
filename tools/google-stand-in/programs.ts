import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = (program: string, args: string[]) =>
  promisify(execFile)(program, args, { encoding: 'buffer', maxBuffer: Infinity });

export const runProgram = async (program: string, args: string[]): Promise<Buffer> =>
  (await run(program, args)).stdout;

/** Runs FFmpeg from file to file: it can neither read MP4 from a pipe nor finish a WAV header in one. */
export async function runFfmpeg(
  args: string[],
  input?: Uint8Array,
): Promise<{ output: Buffer; log: string }> {
  const folder = await mkdtemp(join(tmpdir(), 'stand-in-'));
  try {
    const [source, target] = [join(folder, 'in'), join(folder, 'out')];
    if (input) await writeFile(source, input);
    const ffmpeg = join(process.env.FFMPEG_DIR ?? '', 'ffmpeg');
    const { stderr } = await run(ffmpeg, [
      '-hide_banner',
      '-nostdin',
      ...(input ? ['-i', source] : []),
      ...args,
      target,
    ]);
    return { output: await readFile(target), log: stderr.toString() };
  } finally {
    await rm(folder, { recursive: true });
  }
}
