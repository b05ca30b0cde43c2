import fc from 'fast-check';
import { createCaptions } from '../create';
import { captionsSchema } from '../model';
import { anySpeech, captionsOf, timesOf, timingFaults } from '../testing/captions';
import { setSegmentText, shiftAll } from '.';

const VIDEO_MS = 3000;
const captions = {
  ...captionsOf(
    [
      ['අද', 20, 200],
      ['අපි', 200, 700],
    ],
    [['යනවා', 1000, 2900]],
  ),
  cuts: [{ id: 'cut', reason: 'pause', startMs: 700, endMs: 1000 }],
  tracks: [
    {
      id: 'en',
      entries: [{ startMs: 20, endMs: 2900, text: 'We go today' }],
    },
  ],
};
const stepped = (from, steps, durationMs = VIDEO_MS) =>
  steps.reduce((held, byMs) => shiftAll(held, byMs, durationMs), from);
const five = (byMs) => Array(5).fill(byMs);

test('five steps earlier and five later change nothing, even across a restart', () => {
  const earlier = stepped(captions, five(-100));
  expect(earlier.shift.totalMs).toBe(-500);
  expect(timesOf(earlier)).toEqual([
    ['අද', 0, 40],
    ['අපි', 40, 200],
    ['යනවා', 500, 2400],
  ]);
  const reopened = captionsSchema.parse(JSON.parse(JSON.stringify(earlier)));
  expect(stepped(reopened, five(100))).toEqual(captions);
});

test('translations follow their sentences, and cuts stay with the picture', () => {
  const later = shiftAll(captions, 100, VIDEO_MS);
  expect(later.tracks[0].entries).toMatchObject([{ startMs: 120, endMs: 3000 }]);
  expect(later.cuts).toBe(captions.cuts);
});

test('a squeezed word that is respelt still gets its time back', () => {
  const earlier = stepped(captions, five(-100));
  const respelt = setSegmentText(earlier, earlier.segments[0].id, 'හෙට අපි');
  expect(timesOf(stepped(respelt, five(100)))[0]).toEqual(['හෙට', 20, 200]);
});

test('any steps keep the timing rules, and are undone by their sum', () => {
  fc.assert(
    fc.property(
      anySpeech,
      fc.array(fc.integer({ min: -5000, max: 5000 }), { maxLength: 6 }),
      (words, steps) => {
        const durationMs = (words.at(-1)?.endMs ?? 0) + 100;
        const original = createCaptions(words, { durationMs });
        const shifted = stepped(original, steps, durationMs);
        expect(timingFaults(shifted, durationMs)).toEqual([]);
        expect(shiftAll(shifted, -(shifted.shift?.totalMs ?? 0), durationMs)).toEqual(original);
      },
    ),
  );
});
