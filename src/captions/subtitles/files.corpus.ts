import { readFileSync } from 'node:fs';
import { DEFAULT_LOOK } from '../styles/presets';
import { textsOf, timingFaults } from '../testing/captions';
import { readSubtitles } from '.';

const read = (name) => readSubtitles(readFileSync(`../shared/data/subtitles/${name}`));
const numbered = (word, from, to) =>
  Array.from({ length: to - from + 1 }, (_, n) => word + (from + n)).join(' ');

test.each([
  ['example-in-carriage-return.srt', 3, 0, /^Did one of the last/],
  ['example-in-carriage-return.vtt', 3, 0, /^Did one of the last/],
  ['example-in-html-entities.srt', 3, 331, /desert, & the .*\|Go, then,\|.*other < worlds/],
  ['example-in-html-entities.vtt', 3, 331, /desert, & the .*\|Go, then,\|.*other < worlds/],
  ['example-in-styled.srt', 10, 17_985, /^\[instrumental music\]\|[^<]*\|x\^3 \* x = 100$/],
  ['missing-sequence-in.srt', 6, 99_000, /^\(deep rumbling\)\|MAN: How/],
  ['example-in-non-utf8.srt', 6, 99_000, /^\(deep rumbling\)\|MAN: How/],
])('go-astisub/%s', (name, count, startMs, text) => {
  const file = read(`go-astisub/${name}`);
  expect([file.segments.length, file.segments[0].startMs, file.skipped]).toEqual([count, startMs, 0]);
  expect(textsOf(file).join('|')).toMatch(text);
});

test('python-ass/test.ass, whose five lines show at once', () => {
  const [text, ...rest] = textsOf(read('python-ass/test.ass'));
  expect(text).toBe(
    `${'this is a test '.repeat(3)}${[2, 8, 4, 6].map((n) => `this is a line at \\an${n}`).join(' ')}`,
  );
  expect(rest).toEqual([]);
});

test.each([
  ['arrows', numbered('text', 0, 5), 4],
  ['entities', '& & & & < > a\u200Eb a\u200Fb " © && &1 &1; &< &<c &; ∲ ⫅̸ ∉ ¬ ¬ ¬it;', 3],
  ['header-space', 'text', 0],
  ['header-tab', 'text', 0],
  ['ids', numbered('text', 0, 4), 0],
  ['newlines', numbered('text', 0, 3), 0],
  ['settings-multiple', 'text0 text1', 0],
  // There, "invalid" names a setting. The standard keeps the cue.
  ['settings-position', `${numbered('text', 0, 7)} ${numbered('invalid', 8, 21)}`, 0],
  ['settings-size', `${numbered('text', 0, 6)} ${numbered('invalid', 7, 15)}`, 0],
  ['stylesheets', 'text', 0],
  ['timings-60', 'text1 text2', 4],
  ['timings-omitted-hours', numbered('text', 0, 2), 0],
  ['whitespace-chars', numbered('text', 0, 2), 1],
])('w3c-webvtt/%s.vtt', (name, text, skipped) => {
  const file = read(`w3c-webvtt/${name}.vtt`);
  expect([textsOf(file).join(' '), file.skipped]).toEqual([text, skipped]);
  expect(timingFaults({ segments: file.segments, look: DEFAULT_LOOK, wordsPerCaption: null })).toEqual([]);
});

test('w3c-webvtt/timings-negative.vtt keeps only its cue of no length', () => {
  expect(textsOf(read('w3c-webvtt/timings-negative.vtt'))).toEqual(['text0']);
});

test.each(['signature-bom', 'signature-no-newline'])('w3c-webvtt/%s.vtt has no cue to show', (name) => {
  expect(() => read(`w3c-webvtt/${name}.vtt`)).toThrow('subtitles.errors.noCues');
});
