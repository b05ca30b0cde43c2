import { readFileSync } from 'node:fs';
import { createGoogleClient } from '@/api/google/client';
import { makeSpeech } from '../../tests/support/speech';
import { withStandIn } from '../../tests/support/standIn';
import { makeFile } from '../../tests/support/videos';

const newKey = withStandIn();
const clientOf = (google) => createGoogleClient({ baseUrl: google.url, key: google.key });
let speech;

beforeAll(async () => {
  speech = makeSpeech({ seconds: 20 });
  await newKey().addClip(speech.wavPath, speech.words);
});

async function send(path, mimeType) {
  const google = newKey();
  const inlineData = { mimeType, data: readFileSync(path).toString('base64') };
  const { text } = await clientOf(google).generate('audio', { contents: [{ parts: [{ inlineData }] }] });
  return JSON.parse(text)
    .map((line) => line.text)
    .join(' ');
}

test.each([
  ['speech.m4a', 'audio/m4a'],
  ['speech.ogg', 'audio/ogg'],
])('it answers for the two stretches that %s holds, quiet, noisy and compressed', async (name, mimeType) => {
  const parts = [speech.words.slice(21, 31), speech.words.slice(6, 11)];
  const cuts = parts.map(
    (words, i) =>
      `[0]atrim=${words[0].startMs / 1000 - 0.2}:${words.at(-1).endMs / 1000 + 0.2},asetpts=PTS-STARTPTS[p${i}]`,
  );
  const graph = [
    ...cuts,
    '[p0][p1]concat=v=0:a=1,volume=0.3[s]',
    'anoisesrc=r=16000:a=0.02:c=pink:seed=1[n]',
    '[s][n]amix=duration=first',
  ];
  const path = makeFile(name, ['-i', speech.wavPath, '-filter_complex', graph.join(';'), '-b:a', '24k']);
  expect(await send(path, mimeType)).toBe(
    parts
      .flat()
      .map(({ text }) => text)
      .join(' '),
  );
});

test('it says so when it does not know the audio', async () => {
  const other = makeSpeech({ language: 'en', seconds: 4 });
  expect(await send(other.wavPath, 'audio/wav')).toMatch(/^Stand-in text: this recording is unknown/);
});

test.each(['audio/x-unknown', 'video/mp4'])('it refuses %s', async (mimeType) => {
  await expect(send(speech.wavPath, mimeType)).rejects.toMatchObject({ kind: 'badRequest' });
});

test('speech comes as WAV, and a picture as PNG', async () => {
  const client = clientOf(newKey());
  const contents = [{ parts: [{ text: 'ආයුබෝවන්' }] }];
  const speechConfig = { voiceConfig: { prebuiltVoiceConfig: { voiceName: 'Kore' } } };
  const startOf = ({ parts }) => Buffer.from(parts[0].inlineData.data, 'base64').toString('latin1', 0, 4);
  const spoken = await client.generate('speech', {
    contents,
    generationConfig: { responseModalities: ['AUDIO'], speechConfig },
  });
  const drawn = await client.generate('image', {
    contents,
    generationConfig: { responseModalities: ['IMAGE'] },
  });
  expect([startOf(spoken), startOf(drawn)]).toEqual(['RIFF', '\x89PNG']);
});

test('pages may call the API with the two headers that Google allows, and may not call the controls', async () => {
  const { url } = newKey();
  const allowed = async (address) =>
    (await fetch(address, { method: 'OPTIONS' })).headers.get('access-control-allow-headers');
  expect(await allowed(`${url}/models`)).toBe('content-type,x-goog-api-key');
  expect(await allowed(new URL('/control/faults', url))).toBeNull();
});
