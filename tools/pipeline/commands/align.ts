import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { alignWords } from '@/captions/alignment';
import { SAMPLE_RATE } from '@/captions/model';
import { programPath } from '../../ffmpeg/desktopRunner';

const jobsSchema = z.array(
  z.object({
    audio: z.string(),
    words: z.array(z.object({ text: z.string(), startMs: z.number(), endMs: z.number() })),
  }),
);

export function readSamples(path: string): Int16Array {
  const output = ['-f', 's16le', '-ac', '1', '-ar', String(SAMPLE_RATE), '-'];
  const bytes = execFileSync(programPath('ffmpeg'), ['-v', 'error', '-i', resolve(path), ...output], {
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
  return new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2);
}

/** Prints, for each job in the file, its words with refined times. */
export async function run([jobsPath]: string[]): Promise<void> {
  if (!jobsPath) throw new Error('Usage: pipeline align JOBS.json');
  const jobs = jobsSchema.safeParse(JSON.parse(readFileSync(jobsPath, 'utf8')));
  if (!jobs.success) throw new Error(`${jobsPath} is not a list of jobs: ${z.prettifyError(jobs.error)}`);
  const results = [];
  for (const { audio, words } of jobs.data) results.push(await alignWords(readSamples(audio), words));
  console.log(JSON.stringify(results));
}
