import fc from 'fast-check';
import { createCaptions } from './create';
import { buildSegments, wrapLines } from './lines';
import { textOf } from './model';
import { anySpeech, lineFaults, say, spoken, timesOf, timingFaults } from './testing/captions';
import { createWord } from './words';

const texts = (words, options?) => buildSegments(words, options).map(textOf);
const spans = (words, options?) => buildSegments(words, options).map((each) => [each.startMs, each.endMs]);
const wrapped = (words) => wrapLines(words.map(createWord)).map((line) => textOf({ words: line }));

test('a gap of 400 ms holds a segment together and 401 ms parts it', () => {
  expect(
    texts(
      spoken([
        ['one', 900],
        ['two', 900, 400],
      ]),
    ),
  ).toEqual(['one two']);
  expect(
    texts(
      spoken([
        ['one', 900],
        ['two', 900, 401],
      ]),
    ),
  ).toEqual(['one', 'two']);
});

test('a line wraps after 42 characters, and only a third line starts a segment', () => {
  const line = `${'a'.repeat(20)} ${'b'.repeat(21)}`;
  expect(wrapped(say(line))).toEqual([line]);
  expect(wrapped(say(`${line}b`))).toHaveLength(2);
  expect(texts(say(`${line} ${line}`, 500))).toHaveLength(1);
  expect(texts(say(`${line} ${line} c`, 500))).toHaveLength(2);
});

test('Sinhala is counted in units, not code points', () => {
  const fifteen = 'ක්‍රී'.repeat(15);
  expect(wrapped(say(`${fifteen} ${fifteen}ක`))).toHaveLength(1);
  expect(wrapped(say(`${fifteen}ක ${fifteen}ක`))).toHaveLength(2);
});

test('seven seconds fit one segment and more does not', () => {
  expect(texts(say('1 2 3 4 5 6 7', 1000))).toHaveLength(1);
  expect(texts(say('1 2 3 4 5 6 7', 1001))).toHaveLength(2);
});

test('lines are balanced, and break at punctuation near the middle', () => {
  expect(wrapped(say('one two six ten one two six ten one two six ten'))).toEqual([
    'one two six ten one two',
    'six ten one two six ten',
  ]);
  expect(wrapped(say('When you get home, please water all those plants'))[0]).toBe('When you get home,');
});

test('a Sinhala particle stays on the line of its word', () => {
  expect(wrapped(say('මම ඊයේ ගත්ත අලුත් Samsung phone එක හරිම ලස්සනයි කියලා හැමෝම කිව්වා'))[1]).not.toMatch(/^එක/);
});

test('segments part at the end of a sentence, or else at a pause', () => {
  const first = 'We reached Kandy just before the rain began';
  const second = 'then everyone ran inside looking for hot tea';
  expect(texts(say(`${first}. ${second}`))).toEqual([`${first}.`, second]);
  const paused = `Yes ${first} ${second}`
    .split(' ')
    .map((text) => [text, 300, text === 'everyone' ? 350 : 0]);
  expect(texts(spoken(paused))[1]).toMatch(/^everyone/);
});

test('a short segment grows into the silence after it, then before it, and never overlaps', () => {
  expect(spans(spoken([['hi', 200, 1000]]))).toEqual([[1000, 1800]]);
  expect(spans(spoken([['hi', 200, 1000]]), { durationMs: 1300 })).toEqual([[500, 1300]]);
  expect(
    spans(
      spoken([
        ['hi', 200],
        ['there', 900, 450],
      ]),
    ),
  ).toEqual([
    [0, 650],
    [650, 1550],
  ]);
});

test('any speech gives segments that keep every rule, with each word at its own time', () => {
  fc.assert(
    fc.property(anySpeech, fc.nat(1000), (words, tailMs) => {
      const durationMs = (words.at(-1)?.endMs ?? 0) + tailMs;
      const captions = createCaptions(words, { durationMs });
      expect([...timingFaults(captions, durationMs), ...lineFaults(captions.segments, durationMs)]).toEqual(
        [],
      );
      expect(timesOf(captions)).toEqual(words.map((word) => [word.text, word.startMs, word.endMs]));
    }),
    { numRuns: 300 },
  );
});

test('times that overlap, run backwards or leave the video are repaired, and no word is lost', () => {
  const time = fc.double({ min: -2000, max: 30_000, noNaN: true });
  const entry = fc.record({ text: fc.constantFrom('a', ' ශ්‍රී ලංකා ', ''), startMs: time, endMs: time });
  fc.assert(
    fc.property(fc.array(entry), (entries) => {
      const captions = createCaptions(entries, { durationMs: 20_000 });
      expect([...timingFaults(captions, 20_000), ...lineFaults(captions.segments, 20_000)]).toEqual([]);
      expect(timesOf(captions).map(([text]) => text)).toEqual(
        entries.flatMap((each) => each.text.match(/\S+/g) ?? []),
      );
    }),
    { numRuns: 300 },
  );
});
