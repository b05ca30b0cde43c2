import fc from 'fast-check';
import { addCuts, applyCuts } from '../cuts';
import { deleteSegment, mergeWithNext, setSegmentText, shiftAll, splitSegment } from '../edits';
import { layersOf } from '../layers';
import { buildSegments } from '../lines';
import { textOf } from '../model';
import { captionsOf, hourOfCaptions, lineFaults, timesOf, wordsOf } from '../testing/captions';
import {
  importTrack,
  keyOf,
  passagesOf,
  removeTrack,
  romanise,
  segmentsOfTrack,
  showTrack,
  wordPassage,
} from '.';
import { translated } from './testing/translated';

const VIDEO_MS = 12_000;
const timed = (text, fromMs) =>
  text.split(' ').map((word, n) => [word, fromMs + n * 400, fromMs + n * 400 + 400]);
const SPOKEN = captionsOf(
  timed('මම හෙට', 1000),
  timed('ගෙදර යනවා.', 2300),
  timed('ම්ම් ඔයා එනවද?', 5000),
  timed('Thank you.', 8000),
);
const PROJECT = translated(SPOKEN, 'en', ['I am going home tomorrow.', 'Are you coming?', 'Thank you.']);
const ids = PROJECT.segments.map(({ id }) => id);

const states = (captions) => passagesOf(captions, captions.tracks[0]).map(({ state }) => state);
const shown = (captions, id = 'en') =>
  segmentsOfTrack(captions, id).map((each) => [each.startMs, each.endMs, textOf(each)]);
const cut = (startMs, endMs, reason = 'words') => addCuts(PROJECT, [{ startMs, endMs, reason }], VIDEO_MS);
const FRESH = ['fresh', 'fresh', 'fresh'];

test('a sentence is translated whole, and shows for as long as it is spoken', () => {
  expect(shown(PROJECT)).toEqual([
    [1000, 3100, 'I am going home tomorrow.'],
    [5000, 6200, 'Are you coming?'],
    [8000, 8800, 'Thank you.'],
  ]);
});

test('a long translation keeps the line rules inside its span', () => {
  const long =
    'I am going all the way home to my village tomorrow morning, as I told you the other day at work.';
  const segments = segmentsOfTrack(translated(SPOKEN, 'en', [long]), 'en');
  expect(segments.map(textOf).join(' ')).toBe(long);
  expect([segments.length, segments[0].startMs, segments[1].endMs]).toEqual([2, 1000, 3100]);
  expect(lineFaults(segments)).toEqual([]);
});

describe('a track keeps in step', () => {
  test('through a split, a merge and a shift', () => {
    const merged = mergeWithNext(PROJECT, ids[1]);
    for (const edited of [splitSegment(PROJECT, ids[2], 1), merged]) expect(states(edited)).toEqual(FRESH);
    expect(shown(merged)[1]).toEqual([5000, 6200, 'Are you coming?']);
    expect(shown(shiftAll(PROJECT, 2500, VIDEO_MS))[1]).toEqual([7500, 8700, 'Are you coming?']);
  });

  test.each([
    ['a respelt word', 0, 'මම අද'],
    ['a new first word', 0, 'ඉතින් මම හෙට'],
    ['a new last word', 1, 'ගෙදර යනවා නේ.'],
    ['a lost last word', 1, 'ගෙදර.'],
  ])('and marks only the sentence with %s as stale', (_, index, text) => {
    const edited = setSegmentText(PROJECT, ids[index], text);
    expect(states(edited)).toEqual(['stale', 'fresh', 'fresh']);
    expect(passagesOf(edited, edited.tracks[0])[0].source).toContain(text);
  });

  test('when a sentence is deleted, or one is added', () => {
    expect(shown(deleteSegment(PROJECT, ids[2])).map(([startMs]) => startMs)).toEqual([1000, 8000]);
    expect(states(setSegmentText(PROJECT, ids[3], 'Thank you. Bye.'))).toEqual([...FRESH, 'missing']);
  });

  test('when the same speech is transcribed again', () => {
    const words = wordsOf(SPOKEN).map(({ text, startMs, endMs }) => ({
      text,
      startMs: startMs + 60,
      endMs: endMs + 60,
    }));
    expect(states({ ...PROJECT, segments: buildSegments(words) })).toEqual(FRESH);
  });

  test('through cuts: a cut sentence goes, half of one is stale, and an "um" changes nothing', () => {
    expect(states(cut(4000, 7000))).toEqual(['fresh', 'cut', 'fresh']);
    expect(shown(applyCuts(cut(4000, 7000), VIDEO_MS))).toEqual([
      [1000, 3100, 'I am going home tomorrow.'],
      [5000, 5800, 'Thank you.'],
    ]);
    const half = cut(1400, 1800);
    expect(passagesOf(half, half.tracks[0])[0]).toMatchObject({ state: 'stale', source: 'මම ගෙදර යනවා.' });
    expect(states(applyCuts(half, VIDEO_MS))).toEqual(['stale', 'fresh', 'fresh']);
    expect(states(applyCuts(cut(5000, 5400, 'filler'), VIDEO_MS))).toEqual(FRESH);
  });

  test('through any edits: each word lies in one passage, and captions never overlap', () => {
    const start = translated(hourOfCaptions(60), 'en', (source, n) => n % 5 && `line ${n}`);
    const edits = [
      (captions, { id }) => deleteSegment(captions, id),
      (captions, { id }) => mergeWithNext(captions, id),
      (captions, { id }) => splitSegment(captions, id, 1),
      (captions, { id }) => setSegmentText(captions, id, 'new. words here'),
      (captions) => shiftAll(captions, 700, 3_600_000),
      () => start,
    ];
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(5), fc.nat()), { maxLength: 5 }), (steps) => {
        let captions = start;
        for (const [edit, at] of steps) {
          try {
            captions = edits[edit](captions, captions.segments[at % captions.segments.length]);
          } catch {
            // An edit that is refused changes nothing.
          }
          expect(passagesOf(captions, captions.tracks[0]).flatMap(({ words }) => words)).toEqual(
            wordsOf(captions),
          );
          const matched = (entries) => passagesOf(captions, { entries }).filter(({ entry }) => entry);
          expect(matched(captions.tracks[0].entries)).toEqual(matched([...captions.tracks[0].entries]));
          const times = shown(captions).flatMap(([startMs, endMs]) => [startMs, endMs]);
          expect(times).toEqual([...times].sort((a, b) => a - b));
        }
      }),
    );
  });

  test('and an edit leaves the other captions of a translation as the same objects', () => {
    const edited = setSegmentText(PROJECT, ids[0], 'මම අද');
    expect(segmentsOfTrack(edited, 'en')[1]).toBe(segmentsOfTrack(PROJECT, 'en')[1]);
  });
});

test("the user's wording makes a stale line fresh, and emptying it makes it missing", () => {
  const stale = setSegmentText(PROJECT, ids[0], 'මම අද');
  const key = keyOf(passagesOf(stale, stale.tracks[0])[0]);
  const worded = wordPassage(stale, 'en', key, ' I go  today. ');
  expect(passagesOf(worded, worded.tracks[0])[0]).toMatchObject({
    state: 'fresh',
    entry: { text: 'I go today.', edited: true },
  });
  expect(states(wordPassage(stale, 'en', key, ' '))[0]).toBe('missing');
});

test('an imported track keeps its own times, and follows the speech from then on', () => {
  const cues = [
    { startMs: 0, endMs: 700, text: 'காலி' },
    { startMs: 900, endMs: 3500, text: 'நான் நாளை\nவீட்டுக்குப் போகிறேன்.' },
  ];
  const { id, captions } = importTrack(SPOKEN, cues);
  expect(id).toBe('ta');
  expect(shown(captions, 'ta').map(([startMs, endMs]) => [startMs, endMs])).toEqual([
    [0, 700],
    [900, 3500],
  ]);
  expect(states(captions)).toEqual(['fresh', 'fresh', 'missing', 'missing']);
  expect(states(setSegmentText(captions, ids[0], 'මම අද'))[1]).toBe('stale');
  expect(shown(shiftAll(captions, 100, VIDEO_MS), 'ta')[1][0]).toBe(1000);
});

test('any track shows as the main caption or the second line, until it is removed', () => {
  const both = showTrack(PROJECT, { second: 'en' });
  expect(layersOf(both).second.map(textOf)[1]).toBe('Are you coming?');
  const swapped = showTrack(both, { main: 'en' });
  expect(swapped.show).toEqual({ main: 'en', second: 'spoken' });
  expect(layersOf(swapped).segments[1].id).toBe(ids[2]);
  expect(removeTrack(swapped, 'en').show).toEqual({ main: 'spoken', second: null });
});

describe('Singlish', () => {
  test.each([
    ['මම හෙට ගෙදර යනවා', 'mama heta gedara yanawa'],
    ['ආයුබෝවන්, කොහොමද?', 'ayubowan, kohomada?'],
    ['ශ්‍රී ලංකාවේ ප්‍රශ්න', 'sri lankawe prashna'],
    ['හොඳයි ස්තූතියි තමයි', 'hondai sthuthiyi thamai'],
    ['කෘෂි විද්‍යාව කොළඹ', 'krushi widyawa kolamba'],
    ['iPhone එකක් videoඑක Rs.2,500යි 👨‍👩‍👧', 'iPhone ekak videoeka Rs.2,500yi 👨‍👩‍👧'],
  ])('%s is %s', (sinhala, singlish) => {
    expect(romanise(sinhala)).toBe(singlish);
  });

  test('goes word for word, and keeps to two lines', () => {
    const hour = hourOfCaptions(400);
    const segments = segmentsOfTrack(hour, 'singlish');
    expect(timesOf({ segments })).toEqual(
      timesOf(hour).map(([text, ...times]) => [romanise(text), ...times]),
    );
    expect(lineFaults(segments).filter((fault) => /line/.test(fault))).toEqual([]);
  });
});
