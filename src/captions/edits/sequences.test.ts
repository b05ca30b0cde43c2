import fc from 'fast-check';
import { AppError } from '@/utils/errors';
import { createCaptions } from '../create';
import { anySpeech, hourOfCaptions, timingFaults, VOCABULARY, wordsOf } from '../testing/captions';
import * as edit from '.';

const anyText = fc
  .array(fc.constantFrom(...VOCABULARY, '\n'), { maxLength: 6 })
  .map((words) => words.join(' '));
const anyMs = fc.oneof(
  fc.integer({ min: -300, max: 300 }),
  fc.double({ min: -9000, max: 9000, noNaN: true }),
);

function retyped({ segment, at, text, n }) {
  const texts = segment.words.map((word) => word.text);
  texts.splice(at, n % 3, text);
  return texts.join(' ');
}

const moved = ({ segment, a, b }) => ({ startMs: segment.startMs + a, endMs: segment.endMs + b });

/** Each edit, and how many segments it may touch. */
const EDITS = {
  text: [1, (c, o) => edit.setSegmentText(c, o.segment.id, retyped(o), o.durationMs)],
  times: [3, (c, o) => edit.setSegmentTimes(c, o.segment.id, moved(o), o.durationMs)],
  start: [
    2,
    (c, o) => edit.moveWordEdge(c, o.segment.id, o.word.id, 'start', o.word.startMs + o.a, o.durationMs),
  ],
  end: [2, (c, o) => edit.moveWordEdge(c, o.segment.id, o.word.id, 'end', o.word.endMs + o.a, o.durationMs)],
  word: [2, (c, o) => edit.moveWord(c, o.segment.id, o.word.id, o.word.startMs + o.a, o.durationMs)],
  split: [1, (c, o) => edit.splitSegment(c, o.segment.id, o.at)],
  merge: [2, (c, o) => edit.mergeWithNext(c, o.segment.id)],
  add: [
    2,
    (c, o) =>
      edit.addSegment(
        c,
        { startMs: o.segment.endMs + o.a, endMs: o.segment.endMs + o.b },
        o.text,
        o.durationMs,
      ),
  ],
  remove: [1, (c, o) => edit.deleteSegment(c, o.segment.id)],
  align: [1, (c, o) => edit.retimeWords(c, o.segment.id, [o.word], [{ ...o.word, ...moved(o) }])],
  shift: [Infinity, (c, o) => edit.shiftAll(c, o.a, o.durationMs)],
  // එක is also found as the ending of videoඑක, whose letters would then rightly change.
  replace: [
    Infinity,
    (c, o) =>
      o.word.text === 'එක' ? c : edit.replaceAll(c, { text: o.word.text, wholeWords: true }, o.text),
  ],
  rebuild: [Infinity, (c, o) => edit.rebuildLines(c, o.durationMs)],
  passage: [
    Infinity,
    (c, o) => {
      const span = { startMs: o.word.startMs, endMs: Math.min(o.durationMs, o.word.endMs + (o.n % 4000)) };
      return edit.replaceSpan(c, span, [{ text: o.text, ...moved(o) }]);
    },
  ],
};

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  n: fc.nat(),
  a: anyMs,
  b: anyMs,
  text: anyText,
});

function pick(captions, step, durationMs) {
  const segment = captions.segments[step.n % captions.segments.length];
  const at = (step.n >> 8) % segment.words.length;
  return { ...step, segment, at, word: segment.words[at], durationMs };
}

function freeze(value) {
  if (typeof value !== 'object' || value === null || Object.isFrozen(value)) return value;
  Object.values(value).forEach(freeze);
  return Object.freeze(value);
}

const begin = (words) => {
  const durationMs = (words.at(-1)?.endMs ?? 0) + 500;
  return { durationMs, captions: createCaptions(words, { durationMs }) };
};

test('random edits keep every timing rule, change no earlier version and leave other segments alone', () => {
  const applied = new Set();
  fc.assert(
    fc.property(anySpeech, fc.array(anyStep, { maxLength: 30, size: 'max' }), (words, steps) => {
      const { durationMs, captions: original } = begin(words);
      let captions = original;
      for (const step of steps) {
        if (captions.segments.length === 0) return;
        // Undo goes back to an earlier value, which is exact as long as no edit can change one.
        const before = freeze(captions);
        const [mayTouch, apply] = EDITS[step.name];
        try {
          captions = apply(before, pick(before, step, durationMs));
        } catch (error) {
          if (!(error instanceof AppError)) throw error;
        }
        if (captions !== before) applied.add(step.name);
        expect(timingFaults(captions, durationMs)).toEqual([]);
        expect(
          before.segments.filter((each) => !captions.segments.includes(each)).length,
        ).toBeLessThanOrEqual(mayTouch);
        // No edit alters a word's letters, so no joiner is lost.
        expect(wordsOf(captions).filter((word) => !VOCABULARY.includes(word.text))).toEqual([]);
      }
    }),
    { numRuns: 400 },
  );
  expect([...applied].sort()).toEqual(Object.keys(EDITS).sort());
});

test('after a text edit the text is as typed, joiners included, and untouched words keep their times', () => {
  fc.assert(
    fc.property(anySpeech, anyStep, (words, step) => {
      fc.pre(words.length > 0 && words.every((word) => word.endMs - word.startMs >= 40));
      const { durationMs, captions } = begin(words);
      const choice = pick(captions, step, durationMs);
      const { segment, at } = choice;
      const typed = segment.words.map((word) => word.text);
      const fresh = ['නව්‍ය', 'ප්‍රවෘත්ති'].slice(0, step.n % 3);
      const removed = (step.n >> 4) % 2;
      typed.splice(at, removed, ...fresh);
      fc.pre(typed.length > 0);

      const edited = edit.setSegmentText(captions, segment.id, typed.join(' '), durationMs);
      const after = edited.segments.find(({ id }) => id === segment.id).words;
      expect(after.map((word) => word.text)).toEqual(typed);

      const kept = after.filter((word) => !fresh.includes(word.text));
      const shifted = kept.filter((word) => !segment.words.includes(word));
      const roomMs =
        (segment.words[at + removed]?.startMs ?? segment.endMs) -
        (segment.words[at - 1]?.endMs ?? segment.startMs);
      // Only a new word with no time to take disturbs a neighbour.
      expect(shifted.length).toBeLessThanOrEqual(roomMs >= fresh.length * 40 ? 0 : 1 + fresh.length);
    }),
    { numRuns: 500 },
  );
});

test('the times offered for a new caption are accepted', () => {
  fc.assert(
    fc.property(
      anySpeech,
      fc.double({ min: 0, max: 1, noNaN: true }),
      fc.nat(400),
      (words, share, tailMs) => {
        const durationMs = (words.at(-1)?.endMs ?? 1000) + tailMs;
        const captions = createCaptions(words, { durationMs });
        const span = edit.spanForNewSegment(captions, share * durationMs, durationMs);
        fc.pre(span !== null);
        const added = edit.addSegment(captions, span, 'අලුත් caption එකක්', durationMs);
        expect(timingFaults(added, durationMs)).toEqual([]);
      },
    ),
    { numRuns: 300 },
  );
});

test('an edit to a segment that is gone does nothing', () => {
  const captions = hourOfCaptions(30);
  const step = { ...pick(captions, { n: 1, a: 5, b: 5, text: 'x' }, 60_000) };
  step.segment = { ...step.segment, id: 'gone' };
  for (const name of ['text', 'times', 'start', 'word', 'split', 'merge', 'remove', 'align'])
    expect(EDITS[name][1](captions, step)).toBe(captions);
});
