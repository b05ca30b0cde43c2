import { makeSpeech } from '../../../tests/support/speech';
import { readerOf } from '../alignment';
import { chords, mix } from '../alignment/testing/fixtures';
import { createCaptions } from '../create';
import { totalLength, within } from '../spans';
import { spanOf } from '../timing';
import {
  addCuts,
  createListener,
  cutsAround,
  findPauses,
  isCut,
  keptRanges,
  removePauses,
  restorePassage,
  setTrim,
  spanAround,
  wordsOf,
} from '.';

const durationMs = 30_000;
const { words, samples } = makeSpeech({ seconds: 30, pauseMs: 1500 });
const TALK = createCaptions(words, { durationMs });
const recordingOf = (sound) => ({ durationMs, listen: createListener(readerOf(sound), durationMs) });
const clean = recordingOf(samples);

const lostOf = (captions, word) => totalLength(within(captions.cuts ?? [], word));
const cutTexts = (captions) =>
  wordsOf(captions)
    .filter((word) => isCut(keptRanges(captions.cuts, durationMs), word))
    .map(({ text }) => text);
const cutWords = async (captions, from, to) =>
  addCuts(
    captions,
    await cutsAround(captions, [{ ...spanOf(words.slice(from, to)), reason: 'words' }], clean),
    durationMs,
  );
async function restoreWords(captions, from, to) {
  const passage = spanOf(words.slice(from, to));
  return restorePassage(captions, passage, await spanAround(captions, passage, clean), durationMs);
}
const tighten = async (captions, { listen } = clean, longerThanMs = 500) =>
  removePauses(captions, await findPauses(captions, listen, durationMs), longerThanMs, durationMs);

describe.each([
  ['in a still room', clean],
  ['under music', recordingOf(mix(samples, chords(8000), 10))],
])('removing pauses %s', (_, recording) => {
  test('takes most of each pause and nothing of any word', async () => {
    const tight = await tighten(TALK, recording);
    expect(words.filter((word) => lostOf(tight, word) > 0)).toEqual([]);
    const pauses = words
      .slice(1)
      .map((word, at) => ({ startMs: words[at].endMs, endMs: word.startMs }))
      .filter(({ startMs, endMs }) => endMs - startMs > 1000);
    expect(pauses.length).toBeGreaterThan(3);
    for (const pause of pauses) expect(lostOf(tight, pause)).toBeGreaterThan(1000);
  });

  test('keeps a sentence that has no caption', async () => {
    const tight = await tighten({ ...TALK, segments: TALK.segments.filter((_, at) => at !== 2) }, recording);
    expect(words.filter((word) => lostOf(tight, word) > 0)).toEqual([]);
  });
});

test('a longer threshold gives back the pauses under it', async () => {
  const loose = await tighten(await tighten(TALK), clean, 2500);
  expect(loose.cuts?.filter(({ endMs }) => endMs < durationMs) ?? []).toEqual([]);
});

test('cutting any word takes all of its sound and none of its neighbours', async () => {
  for (let at = 0; at < 14; at++) {
    const captions = await cutWords(TALK, at, at + 1);
    expect(words.filter((word) => lostOf(captions, word) > 0)).toEqual([words[at]]);
    expect(words[at].endMs - words[at].startMs - lostOf(captions, words[at])).toBeLessThan(45);
  }
});

test('cutting a sentence leaves one short pause where it was', async () => {
  const captions = await cutWords(TALK, 6, 11);
  const [first, second] = keptRanges(captions.cuts, durationMs);
  expect(first.endMs - words[5].endMs + words[11].startMs - second.startMs).toBeLessThan(400);
});

test('words cut one after another make one join, and come back one at a time', async () => {
  const captions = await cutWords(await cutWords(await cutWords(TALK, 1, 2), 3, 4), 2, 3);
  expect(keptRanges(captions.cuts, durationMs)).toHaveLength(2);
  const middle = await restoreWords(captions, 2, 3);
  expect([cutTexts(middle), lostOf(middle, words[2])]).toEqual([[words[1].text, words[3].text], 0]);
  expect((await restoreWords(middle, 1, 4)).cuts).toBeUndefined();
});

test('restoring a sentence leaves its pauses short, and the trim where it was', async () => {
  const tight = await tighten(setTrim(TALK, { startMs: 0, endMs: 20_000 }, durationMs));
  const restored = await restoreWords(await cutWords(tight, 6, 11), 6, 11);
  expect(restored.cuts).toEqual(tight.cuts);
});

test('pauses are sought only inside the trim, so a clip does not listen to its whole source', async () => {
  const trim = { startMs: 25_000, endMs: 29_000 };
  const asked = [];
  const listen = (span) => (asked.push(span), clean.listen(span));
  const pauses = await findPauses(setTrim(TALK, trim, durationMs), listen, durationMs);
  expect(asked).toEqual([trim]);
  expect(pauses.length).toBeGreaterThan(0);
  expect(totalLength(within(pauses, trim))).toBe(totalLength(pauses));
});
