import { readdirSync, readFileSync } from 'node:fs';
import { readTranscript } from '@/services/transcription/replies/reply';
import { readTimes } from '@/services/transcription/replies/times';
import { withStandIn } from '../../../tests/support/standIn';
import { createGoogleClient } from './client';

const FOLDER = '../shared/reference/gemini-samples';
const newKey = withStandIn();

const FAILURES = {
  '200-empty-part.json': 'emptyReply',
  '200-prompt-blocked.json': 'refused',
  '400-key-expired.json': 'keyRejected',
  '400-key-invalid.json': 'keyRejected',
  '400-region.json': 'region',
  '401-key-type.json': 'keyRejected',
  '403-key-leaked.json': 'keyLeaked',
  '403-project-denied.json': 'projectDenied',
  '403-service-disabled.json': 'serviceDisabled',
  '404-model-closed.json': 'noModel',
  '404-model-unknown.json': 'noModel',
  '429-interactions-limit-zero.json': 'needsBilling',
  '429-interactions-per-day.json': 'dailyQuota',
  '429-limit-zero.json': 'needsBilling',
  '429-per-day.json': 'dailyQuota',
  '429-per-minute.json': 'rateLimited',
  '500-internal.json': 'outage',
  '503-high-demand.json': 'overloaded',
};

async function replay(file, wrap = (body) => body) {
  const google = newKey();
  const body = wrap(JSON.parse(readFileSync(`${FOLDER}/${file}`, 'utf8')));
  await google.fail({ fault: 'replay', status: parseInt(file), body });
  const client = createGoogleClient({ baseUrl: google.url, key: google.key });
  return client.generate('text', { contents: [{ parts: [{ text: 'Hello' }] }] });
}

test('every published body is covered, apart from streams, which the app never asks for', () => {
  const files = readdirSync(FOLDER).filter((file) => file.endsWith('.json'));
  expect(files.sort()).toEqual(
    [...Object.keys(FAILURES), '200-text.json', '200-transcribe-words.json'].sort(),
  );
});

test.each(Object.entries(FAILURES))('%s is read as %s', async (file, kind) => {
  await expect(replay(file)).rejects.toMatchObject({ kind });
  if (!file.startsWith('200')) await expect(replay(file, (body) => [body])).rejects.toMatchObject({ kind });
});

test('a text reply gives its text', async () => {
  expect((await replay('200-text.json')).text).toContain('Mountain View');
});

test("the dedicated model's reply gives timed words", async () => {
  const { lines } = readTranscript(await replay('200-transcribe-words.json'));
  expect(readTimes(lines, 1000)).toEqual([
    { text: 'Hello', startMs: 100, endMs: 450 },
    { text: 'world', startMs: 500, endMs: 850 },
  ]);
});
