import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { parseSync } from 'subtitle';
import { controlStandIn } from '../tools/google-stand-in/control';
import { startGoogleStandIn } from '../tools/google-stand-in/server';
import { CORPUS_JOBS, corpusVideo, expectCaptioned } from './support/corpusJobs';
import { scratchFolder } from './support/videos';

let standIn;
beforeAll(async () => (standIn = await startGoogleStandIn()));
afterAll(() => standIn.close());

test.each(CORPUS_JOBS)('captions $speech over $video through the pipeline runner', async (job) => {
  const { video, words } = corpusVideo(job);
  const google = controlStandIn(standIn.url);
  await google.addClip(video, words);
  const env = { ...process.env, GEMINI_API_KEY: google.key, GEMINI_BASE_URL: standIn.url };
  const pipeline = (...args) => promisify(execFile)('npm', ['run', '-s', 'pipeline', '--', ...args], { env });
  const folder = scratchFolder();
  const [json, srt, mp4] = ['words.json', 'out.srt', 'out.mp4'].map((name) => join(folder, name));

  await pipeline('transcribe', video, '--language', job.language, '--out', json);
  await pipeline('export', '--captions', json, '--video', video, '--out', srt);
  await pipeline('export', '--captions', json, '--video', video, '--out', mp4);

  const cues = parseSync(readFileSync(srt, 'utf8')).map((node) => node.data);
  expectCaptioned(expect, { video, mp4, cues, words });
});
