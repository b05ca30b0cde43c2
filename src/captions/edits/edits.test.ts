import { captionsOf, textsOf, timesOf, wordsOf } from '../testing/captions';
import { editableText } from '../words';
import * as edit from '.';

const VIDEO_MS = 10_000;
const captions = captionsOf(
  [
    ['ශ්‍රී', 1000, 1300],
    ['ලංකාව', 1300, 1900],
    ['phone', 2100, 2500],
  ],
  [
    ['එක', 2600, 3000],
    ['හොඳයි', 3000, 3600],
  ],
  [
    ['Phone,', 6000, 6500],
    ['phones', 6500, 7000],
  ],
);
const [first, second, third] = captions.segments;
const spansOf = ({ segments }) => segments.map((segment) => [segment.startMs, segment.endMs]);
const code = (name) => `transcript.errors.${name}`;

describe('text', () => {
  const typed = (text) => edit.setSegmentText(captions, first.id, text, VIDEO_MS);
  const firstTimes = (text) => timesOf({ segments: typed(text).segments.slice(0, 1) });

  test('a respelt word keeps its time and id, and the others are untouched', () => {
    const { segments } = typed('ශ්‍රී Lanka phone');
    expect(segments[0].words[1]).toEqual({ ...first.words[1], text: 'Lanka', script: 'latin' });
    expect(segments[0].words[0]).toBe(first.words[0]);
    expect(segments[1]).toBe(second);
  });

  test('a new word takes the silence between its neighbours', () => {
    expect(firstTimes('ශ්‍රී ලංකාව new phone')).toEqual([
      ['ශ්‍රී', 1000, 1300],
      ['ලංකාව', 1300, 1900],
      ['new', 1900, 2100],
      ['phone', 2100, 2500],
    ]);
    expect(firstTimes('අපේ ශ්‍රී ලංකාව phone')[0]).toEqual(['අපේ', 650, 1000]);
  });

  test('with no silence it takes the tail of the word before, and every start stays', () => {
    expect(firstTimes('ශ්‍රී new ලංකාව phone').slice(0, 3)).toEqual([
      ['ශ්‍රී', 1000, 1150],
      ['new', 1150, 1300],
      ['ලංකාව', 1300, 1900],
    ]);
  });

  test('two words joined into one take the time of both', () => {
    expect(firstTimes('ශ්‍රීලංකාව phone')).toEqual([
      ['ශ්‍රීලංකාව', 1000, 1900],
      ['phone', 2100, 2500],
    ]);
  });

  test('a typed line break is kept, and blank lines are not', () => {
    expect(editableText(typed('ශ්‍රී\n\n ලංකාව phone\n').segments[0])).toBe('ශ්‍රී\nලංකාව phone');
  });

  test('spaces change nothing, and no text deletes the segment', () => {
    expect(typed('  ශ්‍රී   ලංකාව phone ')).toBe(captions);
    expect(typed(' ').segments).toEqual([second, third]);
  });

  test('more words than there is time for are refused', () => {
    expect(() => typed('a '.repeat(3000))).toThrow(code('tooManyWords'));
  });

  test('respelling or confirming clears the unsure mark', () => {
    const unsure = {
      ...captions,
      segments: [{ ...first, words: first.words.map((word) => ({ ...word, unsure: true })) }],
    };
    const marks = (edited) => wordsOf(edited).map((word) => word.unsure ?? false);
    expect(marks(edit.setSegmentText(unsure, first.id, 'ශ්‍රී ලංකාවේ phone'))).toEqual([true, false, true]);
    expect(marks(edit.confirmSegment(unsure, first.id))).toEqual([false, false, false]);
  });
});

describe('dragging', () => {
  const drag = (index, edge, toMs) =>
    edit.moveWordEdge(captions, first.id, first.words[index].id, edge, toMs, VIDEO_MS);

  test("an end dragged past the next word's start moves that start to match", () => {
    expect(timesOf(drag(1, 'end', 2250)).slice(1, 3)).toEqual([
      ['ලංකාව', 1300, 2250],
      ['phone', 2250, 2500],
    ]);
  });

  test('the next word is pushed down to 40 ms, and then the drag stops', () => {
    expect(timesOf(drag(1, 'end', 9000)).slice(1, 3)).toEqual([
      ['ලංකාව', 1300, 2460],
      ['phone', 2460, 2500],
    ]);
    expect(timesOf(drag(1, 'start', 0)).slice(0, 2)).toEqual([
      ['ශ්‍රී', 1000, 1040],
      ['ලංකාව', 1040, 1900],
    ]);
  });

  test('the push crosses into the next segment', () => {
    const dragged = drag(2, 'end', 2800);
    expect(spansOf(dragged).slice(0, 2)).toEqual([
      [1000, 2800],
      [2800, 3600],
    ]);
    expect(timesOf(dragged).slice(3, 5)).toEqual([
      ['එක', 2800, 3000],
      ['හොඳයි', 3000, 3600],
    ]);
  });

  test('a whole word keeps its length and stops at the end of the video', () => {
    const moved = edit.moveWord(captions, third.id, third.words[1].id, 99_000, VIDEO_MS);
    expect(timesOf(moved).at(-1)).toEqual(['phones', 9500, 10_000]);
  });
});

describe('typed times', () => {
  const set = (segment, startMs, endMs) =>
    edit.setSegmentTimes(captions, segment.id, { startMs, endMs }, VIDEO_MS);

  test('push the next word only where they overlap it', () => {
    expect(set(first, 1000, 2600).segments[1]).toBe(second);
    expect(timesOf(set(first, 1000, 2700)).slice(2, 4)).toEqual([
      ['phone', 2100, 2500],
      ['එක', 2700, 3000],
    ]);
  });

  test('carry the words along when the caption moves', () => {
    expect(timesOf(set(third, 8000, 9000)).slice(5)).toEqual([
      ['Phone,', 8000, 8500],
      ['phones', 8500, 9000],
    ]);
  });

  test.each([
    ['endBeforeStart', second, 3000, 3000],
    ['endBeforeStart', second, NaN, 3000],
    ['tooEarly', second, 2139, 3600],
    ['tooLate', second, 2600, 6461],
    ['pastVideo', third, 6000, 10_001],
    ['tooManyWords', second, 3000, 3050],
  ])('are refused as %s', (name, segment, startMs, endMs) => {
    expect(() => set(segment, startMs, endMs)).toThrow(code(name));
  });
});

describe('segments', () => {
  test('split and merge undo each other', () => {
    const split = edit.splitSegment(captions, first.id, 2);
    expect(textsOf(split).slice(0, 2)).toEqual(['ශ්‍රී ලංකාව', 'phone']);
    expect(edit.mergeWithNext(split, first.id)).toEqual(captions);
  });

  test('a new caption goes in the first silence that can hold one', () => {
    const span = edit.freeSpanFrom(captions, first.endMs, VIDEO_MS);
    expect(span).toEqual({ startMs: 3600, endMs: 6000 });
    expect(textsOf(edit.addSegment(captions, span, 'අලුත් එකක්', VIDEO_MS))[2]).toBe('අලුත් එකක්');
    expect(edit.freeSpanFrom(captions, 6000, 7100)).toBeNull();
  });

  test('a passage heard again replaces only its own words', () => {
    const heard = [{ text: 'new', startMs: 1950, endMs: 2900 }];
    const replaced = edit.replaceSpan(captions, { startMs: 1900, endMs: 3000 }, heard);
    expect(textsOf(replaced)).toEqual(['ශ්‍රී ලංකාව', 'new', 'හොඳයි', 'Phone, phones']);
  });

  test('lines that were broken into single words are rebuilt on request, with their look', () => {
    const look = { position: { x: 0.5, y: 0.1 } };
    const single = captionsOf(...timesOf(captions).map((word) => [word]));
    single.segments[5].look = look;
    const rebuilt = edit.rebuildLines(single, VIDEO_MS);
    expect(textsOf(rebuilt)).toEqual(['ශ්‍රී ලංකාව phone එක හොඳයි', 'Phone, phones']);
    expect(wordsOf(rebuilt)).toEqual(wordsOf(single));
    expect(rebuilt.segments[1].look).toBe(look);
  });

  test('a late alignment is dropped once its words have been edited', () => {
    const run = [first.words[1]];
    const heard = [{ text: 'ලංකාව', startMs: 1100, endMs: 2000 }];
    expect(timesOf(edit.retimeWords(captions, first.id, run, heard))[1]).toEqual(['ලංකාව', 1300, 2000]);
    const edited = edit.setSegmentText(captions, first.id, 'ශ්‍රී ලංකා phone');
    expect(edit.retimeWords(edited, first.id, run, heard)).toBe(edited);
  });
});
