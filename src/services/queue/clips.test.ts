import { clipOf, trimOf } from '@/captions/cuts';
import { shiftAll } from '@/captions/edits';
import { captionsOf, timingFaults, wordsOf } from '@/captions/testing/captions';
import { withStandIn } from '../../../tests/support/standIn';
import { makeSpeech } from '../../../tests/support/speech';
import { textsOf } from '../transcription/testing/recordings';
import { openApp } from './testing/app';

const newKey = withStandIn();
const durationMs = 600_000;
const PASSAGE = { startMs: 400_000, endMs: 404_000 };
let speech;

beforeAll(async () => {
  speech = makeSpeech({ seconds: 4 });
  await newKey().addClip(speech.wavPath, speech.words);
});

test('a clip of a long source is transcribed within the Free limit, and only its own sound is sent', async () => {
  const app = await openApp(newKey(), { plan: { isPro: false } });
  const samples = new Int16Array(durationMs * 16);
  samples.set(speech.samples, PASSAGE.startMs * 16);
  const id = await app.addProject('clip', { samples });
  const talk = shiftAll(captionsOf([['misheard', 401_000, 402_000]]), 100, durationMs);
  const before = captionsOf([['Before.', 1000, 2000]]).segments;
  const clip = clipOf(talk, PASSAGE, durationMs);
  await app.projects.changeCaptions(id, () => ({ ...clip, segments: [...before, ...clip.segments] }));
  await app.queue.enqueue(id);
  await app.queue.drain();

  const captions = await app.projects.readCaptions(id);
  expect(await app.captionWords(id)).toEqual(['Before.', ...textsOf(speech.words)]);
  expect(Math.abs(wordsOf(captions)[1].startMs - PASSAGE.startMs - speech.words[0].startMs)).toBeLessThan(
    150,
  );
  expect([timingFaults(captions, durationMs), trimOf(captions, durationMs)]).toEqual([[], PASSAGE]);
  expect(captions.shift).toBeUndefined();
  expect(
    app.decoded.filter(({ span }) => span.startMs < PASSAGE.startMs || span.endMs > PASSAGE.endMs),
  ).toEqual([]);
});

test('only the sound track that was chosen is sent', async () => {
  const app = await openApp(newKey());
  const id = await app.addProject('two tracks', speech);
  await app.projects.changeCaptions(id, (captions) => ({ ...captions, sound: { track: 1 } }));
  await app.queue.enqueue(id);
  await app.queue.drain();
  expect(new Set(app.decoded.map(({ track }) => track))).toEqual(new Set([1]));
});
