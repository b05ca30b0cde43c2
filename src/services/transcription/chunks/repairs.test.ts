import fc from 'fast-check';
import { mergeRepair } from './merge';
import { readTranscript } from '../replies/reply';
import { shifted } from '@/captions/spans';
import { textsOf } from '../testing/recordings';
import { hasForeignScript, spokenText } from '../replies/text';
import { readTimes, repairTimes } from '../replies/times';

test.each([
  ['01:23.450', 83_450],
  ['1:23', 83_000],
  ['00:01:23,450', 83_450],
  ['01:23:450', 83_450],
  ['01:23:45', 83_450],
  ['00:01:23', 83_000],
  ['00:01:23:450', 83_450],
  ['83.45', 83_450],
  ['83450', 83_450],
  ['83.450s', 83_450],
  ['1m23s450ms', 83_450],
  ['[ 01:23 ]', 83_000],
  ['soon', NaN],
])('the time %s is read', (written, timeMs) => {
  const [{ endMs }] = readTimes([{ text: 'a', start: '0', end: written }], 90_000);
  expect(Math.round(endMs)).toBe(timeMs);
});

test('whatever the times, the text keeps its order and lies inside the audio', () => {
  const time = fc.oneof(fc.integer({ min: -5000, max: 400_000 }), fc.constant(NaN));
  const phrases = fc.array(fc.record({ text: fc.string({ minLength: 1 }), startMs: time, endMs: time }));
  fc.assert(
    fc.property(phrases, fc.integer({ min: 500, max: 215_000 }), (given, durationMs) => {
      const repaired = repairTimes(given, durationMs);
      expect(textsOf(repaired)).toEqual(textsOf(given));
      const edges = [0, ...repaired.flatMap(({ startMs, endMs }) => [startMs, endMs]), durationMs];
      expect(edges.every((edge, i) => i === 0 || edge >= edges[i - 1])).toBe(true);
    }),
    { numRuns: 500 },
  );
});

test('a repair fills a hole exactly, however far the old times have drifted', () => {
  const truth = Array.from({ length: 80 }, (_, i) => ({
    text: `w${i}`,
    startMs: 100_000 + i * 400,
    endMs: 100_400 + i * 400,
  }));
  const count = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      count(20, 30),
      count(0, 50),
      count(5, 15),
      count(-8000, 8000),
      (from, lost, context, driftMs) => {
        const old = shifted(
          truth.filter((_, i) => i < from || i >= from + lost),
          driftMs,
        );
        expect(textsOf(mergeRepair(old, truth.slice(from - context, from + lost + context)))).toEqual(
          textsOf(truth),
        );
      },
    ),
  );
});

test('a neighbour that is heard differently the second time is not doubled', () => {
  const said = (text) =>
    text
      .split(' ')
      .flatMap((word, i) => (word === '_' ? [] : { text: word, startMs: i * 400, endMs: i * 400 + 400 }));
  const merged = mergeRepair(
    said('we went to Gaul _ _ _ _ by train today'),
    said('we went to Galle with all our friends by train today'),
  );
  expect(textsOf(merged).join(' ')).toBe('we went to Galle with all our friends by train today');
});

test('lines survive a wrapper, braces in their text and a cut-off end', () => {
  const text =
    '{"lines":[{"text":"a } \\"b\\"","start":1,"end":"2"},{"start":"3"},{"text":"c","start":null},{"text":"d';
  expect(readTranscript({ text, parts: [], finishReason: 'STOP' })).toMatchObject({
    lines: [
      { text: 'a } "b"', start: '1', end: '2' },
      { text: 'c', start: '', end: '' },
    ],
    problem: 'cutShort',
  });
});

test.each([
  ['Speaker 1: ශ්‍රී ලංකාව [music] ලස්සනයි .', 'ශ්‍රී ලංකාව ලස්සනයි.'],
  ['♪ (laughter) …', ''],
  ['Rs. 2,500 (with tax)', 'Rs. 2,500 (with tax)'],
])('the spoken text of %s', (line, spoken) => expect(spokenText(line)).toBe(spoken));

test("Sinhala's neighbours are foreign, and accents, units and emoji are not", () => {
  expect(['வணக்கம்', 'नमस्ते', 'phone ഇത്'].every(hasForeignScript)).toBe(true);
  expect(['ප්‍රශ්න café', '5 µg', 'හරි 👍'].some(hasForeignScript)).toBe(false);
});
