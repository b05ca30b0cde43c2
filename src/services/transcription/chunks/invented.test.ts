import { spread } from '@/captions/timing';
import { roughWordsOf } from '../replies/roughWords';
import { judgeLines } from './invented';

const OPENING = 'we walked along the river until the evening came';
const SUSPECT = 'thanks for watching and goodbye';
const lineOf = (text, line, startMs, endMs) =>
  spread(
    text.split(' ').map((word) => ({ text: word, line })),
    { startMs, endMs },
  );

/** Judges a line that takes about 2 s to say, and follows 3 s of sure speech. */
function verdict({ claimedMs, foundMs, weak, soundMs = 20_000, overlaps = false }) {
  const opening = lineOf(OPENING, { overlaps: false }, 0, 3000);
  const line = { overlaps };
  const found = lineOf(SUSPECT, line, 3000, 3000 + foundMs).map((word, at) => ({
    ...word,
    weak: at < weak,
  }));
  const { invented, doubtful } = judgeLines(
    [...opening, ...lineOf(SUSPECT, line, 3000, 3000 + claimedMs)],
    [...opening, ...found],
    { sound: [{ startMs: 0, endMs: 3000 + soundMs }] },
  );
  return invented.has(line) ? 'dropped' : doubtful.has(line) ? 'marked' : 'kept';
}

test.each([
  ['over silence', 'dropped', { claimedMs: 2000, foundMs: 2000, weak: 5, soundMs: 0 }],
  [
    'crushed, and claimed over a long stretch of music',
    'dropped',
    { claimedMs: 8000, foundMs: 500, weak: 2 },
  ],
  ['crushed, and claimed in a brief pause', 'dropped', { claimedMs: 800, foundMs: 500, weak: 2 }],
  ['crushed, but timed as a true line would be', 'marked', { claimedMs: 2000, foundMs: 500, weak: 4 }],
  ['by a faint second speaker', 'marked', { claimedMs: 2000, foundMs: 500, weak: 5, soundMs: 1000 }],
  ['that is talked over', 'marked', { claimedMs: 200, foundMs: 500, weak: 5, overlaps: true }],
  ['that is hurried', 'kept', { claimedMs: 1000, foundMs: 1000, weak: 1 }],
  ['with two misheard words', 'kept', { claimedMs: 2000, foundMs: 2000, weak: 2 }],
])('a line %s is %s', (_, expected, signs) => {
  expect(verdict(signs)).toBe(expected);
});

test('lines that Google times over each other are known as such after their times are repaired', async () => {
  const lines = [
    { text: 'one', start: '0', end: '2.1' },
    { text: 'two', start: '2', end: '5' },
    { text: 'three', start: '2.5', end: '4' },
  ];
  const audio = { samples: new Int16Array(), bounds: { startMs: 0, endMs: 5000 } };
  const { words } = await roughWordsOf({ lines }, audio, { languageMode: 'en', anyAlphabet: true });
  expect(words.map(({ line }) => line.overlaps)).toEqual([false, true, true]);
});
