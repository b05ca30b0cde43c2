import fc from 'fast-check';
import { createCaptions } from '../create';
import { anySpeech, captionsOf, textsOf, timesOf, timingFaults } from '../testing/captions';
import {
  addCuts,
  applyCuts,
  keepOnly,
  keptRanges,
  outputLength,
  outputTime,
  restoreCuts,
  restoreSpan,
  setTrim,
  sourceTime,
  trimOf,
} from '.';

const LENGTH = 10_000;
const cut = (startMs, endMs, reason = 'words') => ({ startMs, endMs, reason });
const spans = ({ cuts }) => keptRanges(cuts, LENGTH).map(({ startMs, endMs }) => [startMs, endMs]);
const TALK = captionsOf(
  [
    ['අද', 1000, 1400],
    ['um', 1500, 1900],
    ['අපි', 2000, 2400],
  ],
  [['wrong', 4000, 4500]],
  [
    ['phone', 6000, 6500],
    ['එක', 6500, 7000],
  ],
);

test('cut words leave the output, and the rest move up by what was cut before them', () => {
  const captions = addCuts(TALK, [cut(1450, 1950), cut(3000, 5500)], LENGTH);
  expect(timesOf(applyCuts(captions, LENGTH))).toEqual([
    ['අද', 1000, 1400],
    ['අපි', 1500, 1900],
    ['phone', 3000, 3500],
    ['එක', 3500, 4000],
  ]);
  expect(textsOf(captions)).toEqual(['අද um අපි', 'wrong', 'phone එක']);
});

test('titles follow the cuts, and one that is wholly cut goes', () => {
  const title = (id, startMs, endMs) => ({ id, startMs, endMs });
  const titled = { ...TALK, titles: [title('across', 2000, 7000), title('inside', 3500, 5000)] };
  expect(applyCuts(addCuts(titled, [cut(3000, 5500)], LENGTH), LENGTH).titles).toEqual([
    title('across', 2000, 4500),
  ]);
});

test('overlapping cuts are restored one at a time, and the last leaves the document as it began', () => {
  const captions = addCuts(TALK, [cut(2500, 3900, 'pause'), cut(3000, 5500)], LENGTH);
  expect(spans(captions)).toEqual([
    [0, 2500],
    [5500, LENGTH],
  ]);
  expect(spans(restoreCuts(captions, ({ reason }) => reason === 'words'))).toEqual([
    [0, 2500],
    [3900, LENGTH],
  ]);
  expect(restoreCuts(captions, () => true)).toStrictEqual(TALK);
});

test('restoring a stretch inside a trim leaves the handle before it', () => {
  const restored = restoreSpan(setTrim(TALK, { startMs: 5000, endMs: 8000 }, LENGTH), cut(900, 2500));
  expect(spans(restored)).toEqual([
    [900, 2500],
    [5000, 8000],
  ]);
  expect(trimOf(restored, LENGTH)).toEqual({ startMs: 900, endMs: 8000 });
});

test('cutting everything is refused, in one step or several', () => {
  expect(() => keepOnly(TALK, [], LENGTH)).toThrow('cuts.errors.everything');
  const half = addCuts(TALK, [cut(0, 5000)], LENGTH);
  expect(() => addCuts(half, [cut(5000, 99_000)], LENGTH)).toThrow('cuts.errors.everything');
  expect(() => setTrim(half, { startMs: 0, endMs: 4000 }, LENGTH)).toThrow('cuts.errors.everything');
});

test('any cuts leave valid captions, and a time map that goes both ways', () => {
  const anyCuts = fc.array(fc.tuple(fc.integer({ min: 300, max: 60_000 }), fc.nat(3000)), { maxLength: 30 });
  fc.assert(
    fc.property(anySpeech, anyCuts, fc.nat(), (words, wanted, pick) => {
      const durationMs = (words.at(-1)?.endMs ?? 0) + 1000;
      const cuts = wanted.map(([startMs, lengthMs]) => cut(startMs, startMs + lengthMs));
      const captions = addCuts(createCaptions(words, { durationMs }), cuts, durationMs);
      const kept = keptRanges(captions.cuts, durationMs);
      expect(timingFaults(applyCuts(captions, durationMs), outputLength(kept))).toEqual([]);
      const outputMs = pick % outputLength(kept);
      const sourceMs = sourceTime(kept, outputMs);
      expect(cuts.filter(({ startMs, endMs }) => startMs <= sourceMs && sourceMs < endMs)).toEqual([]);
      expect(outputTime(kept, sourceMs)).toBe(outputMs);
    }),
  );
});
