import { holds } from '@/captions/spans';
import { makeSpeech } from '../../../tests/support/speech';
import { compareWords } from '@/services/deviceCheck/compare';
import { textsOf } from './testing/recordings';
import { answering, linesOf, transcribeWith } from './testing/replies';

const { words, samples } = makeSpeech({ seconds: 24, silences: [{ startMs: 19_000, endMs: 20_800 }] });
const third = Math.floor(words.length / 3);

describe.each([
  ['first third', 0, third],
  ['middle third', third, 2 * third],
  ['last third', 2 * third, words.length],
  ['fifth and sixth words', 4, 6],
])('when Google skips the %s', (_, from, to) => {
  const given = words.filter((_, at) => at < from || at >= to);

  test.each([
    ['nothing', []],
    ['a sound label', [{ text: '[inaudible]', start: '0:00.000', end: '0:03.000' }]],
  ])('and answers the repair with %s, a gap holds that speech', async (_, repair) => {
    const transcript = await transcribeWith(answering(linesOf(given), repair), samples);
    expect(textsOf(transcript.words)).toEqual(textsOf(given));
    expect(compareWords(transcript.words, given).onTime / given.length).toBeGreaterThan(0.85);
    expect(transcript.gaps).toHaveLength(1);
    const held = words.filter((word) => holds(transcript.gaps[0], word));
    expect(words.slice(from, to)).toEqual(expect.arrayContaining(held));
    // A short word at the edge may be taken for a part of its neighbour.
    expect(held.length).toBeGreaterThanOrEqual(to - from - 1);
  });
});

test('a whole transcript has no gaps, though it has pauses', async () => {
  expect((await transcribeWith(answering(linesOf(words)), samples)).gaps).toEqual([]);
});

test('a line invented in a pause is left out of the words, and kept in a gap there', async () => {
  const lines = linesOf(words);
  const at = lines.findIndex(({ start }) => start >= '0:20');
  lines.splice(at, 0, { text: 'Thanks for watching, please subscribe.', start: '0:19.300', end: '0:20.400' });
  const transcript = await transcribeWith(answering(lines), samples);
  expect(textsOf(transcript.words)).toEqual(textsOf(words));
  expect(transcript.gaps.map(({ dropped }) => textsOf(dropped).join(' '))).toEqual([
    'Thanks for watching, please subscribe.',
  ]);
  expect(holds({ startMs: 18_000, endMs: 20_900 }, transcript.gaps[0])).toBe(true);
});
