import { execFile } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { makeSpeech } from '../../tests/support/speech';
import { withStandIn } from '../../tests/support/standIn';
import { makeVideo, scratchFolder } from '../../tests/support/videos';
import { compareWords } from '@/services/deviceCheck/compare';

const newKey = withStandIn();

const run = (google, script, args) =>
  new Promise((resolve) => {
    const env = { ...process.env, GEMINI_API_KEY: google.key, GEMINI_BASE_URL: google.url };
    execFile(process.execPath, ['--import', 'tsx', script, ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

async function transcribe(google, video, language = 'mixed') {
  const out = join(scratchFolder(), 'words.json');
  const result = await run(google, 'tools/pipeline/main.ts', [
    'transcribe',
    video,
    '--language',
    language,
    '--out',
    out,
  ]);
  return { ...result, words: existsSync(out) ? JSON.parse(readFileSync(out, 'utf8')) : undefined };
}

test('a video becomes a words file, from one request of small mono 16 kHz audio', async () => {
  const google = newKey();
  const speech = makeSpeech({ seconds: 20 });
  await google.addClip(speech.wavPath, speech.words);
  const { code, words } = await transcribe(
    google,
    makeVideo({ seconds: 20, frameRate: 2, audio: speech.wavPath }),
  );
  expect(code).toBe(0);
  expect(compareWords(words, speech.words)).toMatchObject({ lost: 0, added: 0 });
  const [{ audio }, ...more] = await google.generations();
  expect([audio.channels, audio.sampleRate, more]).toEqual([1, 16_000, []]);
  expect(audio.bytes / (audio.durationMs / 60_000)).toBeLessThan(300_000);
});

test('each failure is one line that names its cause, and leaves no file', async () => {
  const broken = join(scratchFolder(), 'broken.mp4');
  writeFileSync(broken, 'not a video');
  const sample = 'src/assets/sample/sample.mp4';
  const results = await Promise.all([
    transcribe(newKey('invalid'), sample),
    transcribe(newKey(), broken),
    transcribe(newKey(), makeVideo({ seconds: 1, audio: false })),
    transcribe(newKey(), sample, 'tamil'),
  ]);
  expect(results).toEqual(
    [
      /^Key rejected by Google\n$/,
      /^Unsupported video.*\n$/,
      /^This video has no sound.*\n$/,
      /^Usage.*\n$/,
    ].map((line) => ({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(line),
      words: undefined,
    })),
  );
});

test('check:google reports how each model does, and fails where a feature has no model', async () => {
  const google = newKey();
  await google.fail(
    { fault: 'dailyQuota', model: 'gemini-3.8-flash' },
    { fault: 'zeroQuota', model: 'gemini-nano-banana-2.1' },
    { fault: 'modelGone', model: 'gemini-3.8-flash-tts' },
    { fault: 'modelGone', model: 'gemini-3.8-flash-lite-tts' },
  );
  const { code, stdout } = await run(google, 'tools/check-google/main.ts', []);
  expect(stdout).toMatch(/gemini-4-hydrogen: (\d+) of \1 words right, 0 wrong/);
  expect(stdout).toMatch(/gemini-3.8-flash: This key has used today's free requests/);
  expect(stdout).toMatch(/gemini-3.5-transcribe: English [1-9].*Sinhala 0 of/);
  expect(stdout).toMatch(/gemini-nano-banana-2.1: .*needs billing/);
  expect(stdout.match(/^FAIL.*/gm)).toEqual(['FAIL Sinhala voiceover']);
  expect(stdout).not.toContain(google.key);
  expect(code).toBe(1);
});
