import { createCaptions } from '../create';
import { addSegment, deleteSegment } from '../edits';
import { captionsSchema, textOf } from '../model';
import { dismissGap, fillGap, gapsAmong, openGaps, restoreDropped } from '.';

const said = (text, fromMs, eachMs = 400) =>
  text
    .split(' ')
    .map((word, at) => ({ text: word, startMs: fromMs + at * eachMs, endMs: fromMs + (at + 1) * eachMs }));
const span = (startMs, endMs) => ({ startMs, endMs });
const words = [...said('we went to Galle', 0), ...said('and came home', 8000)];
const withGaps = (missing, dropped = []) => ({
  ...createCaptions(words, { durationMs: 10_000 }),
  gaps: gapsAmong(words, missing, dropped),
});
const textIn = (captions) => captions.segments.map(textOf).join(' ');

test('all that is missing between two words is one gap, which overlaps neither', () => {
  const line = said('thanks for watching', 5000);
  expect(gapsAmong(words, [span(1500, 3000), span(6500, 8100), span(9300, 9900)], [line, line])).toEqual([
    { ...span(1600, 8000), dropped: line },
    span(9300, 9900),
  ]);
});

test('a dropped line that a repair heard again is no gap', () => {
  expect(gapsAmong(words, [], [said('And came home.', 7000)])).toEqual([]);
});

test('typing into a gap shrinks it, and deleting that caption opens it again', () => {
  const typed = addSegment(withGaps([span(2000, 7500)]), span(2000, 4000), 'by train', 10_000);
  expect(openGaps(typed)).toEqual([span(4000, 7500)]);
  expect(openGaps(addSegment(typed, span(4000, 7300), 'at dawn', 10_000))).toEqual([]);
  expect(openGaps(deleteSegment(typed, typed.segments[1].id))).toEqual([span(2000, 7500)]);
});

test('a passage asked for again leaves only the gaps that it still has', () => {
  const captions = withGaps([span(2000, 7500), span(9300, 9900)]);
  const filled = fillGap(captions, span(2000, 7500), {
    words: said('by train', 2000),
    gaps: [span(5000, 7500)],
  });
  expect(textIn(filled)).toBe('we went to Galle by train and came home');
  expect(openGaps(filled)).toEqual([span(5000, 7500), span(9300, 9900)]);
});

test('dismissing takes one gap and no words', () => {
  const captions = withGaps([span(2000, 7500), span(9300, 9900)]);
  expect(dismissGap(captions, captions.gaps[0])).toEqual({ ...captions, gaps: [span(9300, 9900)] });
});

test.each([
  ['in a pause', said('by train', 3000), 'we went to Galle by train and came home'],
  ['inside a caption', said('all really', 380, 20), 'we all really went to Galle and came home'],
  ['crushed against the next caption', said('at night', 7960, 20), 'we went to Galle at night and came home'],
  ['before the first word', said('so then', 0, 10), 'so then we went to Galle and came home'],
  ['after the last word', said('very late', 9200, 10), 'we went to Galle and came home very late'],
])('a line dropped %s comes back in its place', (_, line, text) => {
  const captions = withGaps([], [line]);
  const restored = restoreDropped(captions, openGaps(captions)[0]);
  expect(textIn(restored)).toBe(text);
  expect(openGaps(restored)).toEqual([]);
  expect(captionsSchema.safeParse(restored).success).toBe(true);
  const edges = restored.segments.flatMap((segment) => [
    segment.startMs,
    ...segment.words.flatMap(({ startMs, endMs }) => [startMs, endMs]),
    segment.endMs,
  ]);
  expect(edges).toEqual([...edges].sort((a, b) => a - b));
});
