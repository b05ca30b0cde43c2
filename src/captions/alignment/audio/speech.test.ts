import { makeSpeech } from '../../../../tests/support/speech';
import { readerOf } from '../align';
import { findSpeechIn, frameLevels } from './speech';
import { chords, durationOf, mix, pinkNoise, silence } from '../testing/fixtures';

const { samples, words } = makeSpeech({ seconds: 40, silences: [{ startMs: 10_000, endMs: 25_000 }] });
const findSpeech = (sound) => findSpeechIn(readerOf(sound), durationOf(sound));
const overlaps = (spans, { startMs, endMs }) =>
  spans.some((span) => span.startMs < endMs && span.endMs > startMs);

test.each([
  ['a quiet room', () => samples],
  ['a faint recording', () => samples.map((value) => value / 40)],
  ['noise', () => mix(samples, pinkNoise(40_000), 5)],
  ['music', () => mix(samples, chords(40_000), 10)],
])('finds every word and the long pause in %s', async (_, make) => {
  const spans = await findSpeech(make());
  expect(words.filter((word) => !overlaps(spans, word))).toEqual([]);
  expect(overlaps(spans, { startMs: 13_000, endMs: 22_000 })).toBe(false);
});

test('starts and ends with the speech, and splits at the pauses between sentences', async () => {
  const spans = await findSpeech(samples);
  expect(Math.abs(spans[0].startMs - words[0].startMs)).toBeLessThan(80);
  const { endMs } = words.find((word) => word.text.endsWith('.'));
  expect(Math.abs(spans[0].endMs - endMs)).toBeLessThan(80);
});

test.each([
  ['nothing', () => silence(0)],
  ['silence', () => silence(5000)],
  ['steady noise', () => pinkNoise(20_000)],
  ['held chords', () => chords(20_000)],
])('finds no speech in %s', async (_, make) => expect(await findSpeech(make())).toEqual([]));

test('frameLevels gives decibels under full scale for each 10 ms, the last one short', () => {
  const levels = frameLevels(new Int16Array(400).fill(3277, 160));
  expect([...levels].map(Math.round)).toEqual([-100, -20, -20]);
});
