import { makeSpeech } from '../../../tests/support/speech';
import { silence, textsOf } from '../alignment/testing/fixtures';
import { captionsSchema } from '../model';
import { recut } from './testing/recut';

let talk, other, at;

beforeAll(() => {
  talk = makeSpeech({ seconds: 20 });
  other = makeSpeech({ language: 'en', seconds: 3 });
  /** Just before a word, and never on a frame's edge. */
  at = (index) => talk.words[index].startMs - 13;
});

test('words follow a cut that drops a passage and adds an opening, and both are named', async () => {
  const parts = [other.samples, [0, at(8)], [at(14), 20_000]];
  const { onTime, ghosts, lost, added, captions } = await recut(talk, parts, {
    change: (samples) => samples.map((sample) => sample / 3),
  });
  expect([onTime, ghosts]).toEqual([1, 0]);
  expect(lost.map(({ text }) => text)).toEqual([textsOf(talk.words.slice(8, 14)).join(' ')]);
  expect(added).toHaveLength(1);
  expect(Math.abs(added[0].startMs - other.words[0].startMs)).toBeLessThan(100);
  expect(Math.abs(added[0].endMs - other.words.at(-1).endMs)).toBeLessThan(150);
  expect(captionsSchema.parse(captions).gaps).toEqual(added);
});

test('a passage that was moved to the front is captioned there', async () => {
  const { onTime, found, lost, added } = await recut(talk, [
    [at(16), at(21)],
    [0, at(16)],
  ]);
  expect([onTime, added, lost.length]).toEqual([1, [], 1]);
  expect(textsOf(found)).toEqual(textsOf([...talk.words.slice(16, 21), ...talk.words.slice(0, 16)]));
});

test('cuts, titles and translations follow, and no cut swallows what was added', async () => {
  const span = (from, to) => ({ startMs: talk.words[from].startMs, endMs: talk.words[to].endMs });
  const title = { id: 't', text: 'Sale', preset: 'price', position: { x: 0.5, y: 0.2 }, scale: 1 };
  const fields = {
    cuts: [{ id: 'c', reason: 'words', ...span(12, 15) }],
    titles: [
      { ...title, ...span(16, 18) },
      { ...title, id: 'gone', ...span(0, 2) },
    ],
    tracks: [{ id: 'en', entries: [0, 6].map((from) => ({ text: 'x', ...span(from, from + 4) })) }],
  };
  const { captions } = await recut(talk, [[at(6), at(14)], other.samples, [at(14), 20_000]], { fields });
  const near = ({ startMs, endMs }, byMs) => ({
    startMs: expect.closeTo(startMs + byMs, -2),
    endMs: expect.closeTo(endMs + byMs, -2),
  });
  const [before, after] = [-at(6), 3000 - at(6)];
  expect(captions.cuts).toMatchObject([near(span(12, 13), before), near(span(14, 15), after)]);
  expect(captions.titles).toMatchObject([
    near(span(16, 18), after),
    { id: 'gone', startMs: expect.closeTo(0, -2) },
  ]);
  expect(captions.tracks[0].entries).toMatchObject([near(span(6, 10), before)]);
});

test.each([
  ['another recording', () => makeSpeech({ language: 'en', seconds: 20 }).samples],
  ['silence', () => silence(5000)],
])('no word is found in %s', async (_, samples) => {
  expect((await recut(talk, [samples()])).found).toEqual([]);
});
