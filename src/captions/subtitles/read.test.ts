import fc from 'fast-check';
import { AppError } from '@/utils/errors';
import { DEFAULT_LOOK } from '../styles/presets';
import { hourOfCaptions, textsOf, timesOf, timingFaults } from '../testing/captions';
import { write } from '@/services/subtitles/testing/write';
import { SUBTITLE_FORMATS } from '.';
import { cuesOf as cues, read } from './testing/files';

const code = (name) => `subtitles.errors.${name}`;
const srt = (...rows) =>
  rows.map(([start, end, text], n) => `${n + 1}\n00:00:${start} --> 00:00:${end}\n${text}\n`).join('\n');
const ass = (...events) =>
  `[Script Info]\nPlayResX: 1000\nPlayResY: 500\n\n[Events]\n${events.map((text) => `Dialogue: 0,0:00:01.00,0:00:03.00,Default,,0,0,0,,${text}\n`).join('')}`;

const SRT = srt(['01,000', '02,500', 'ශ්‍රී ලංකා\nphone එක'], ['03,000', '04,000', '42']);
const CUES = [
  [1000, 2500, 'ශ්‍රී ලංකා\nphone එක'],
  [3000, 4000, '42'],
];

describe('the same cues are read', () => {
  test.each([
    ['as written', SRT],
    ['with a byte-order mark', `\uFEFF${SRT}`],
    ['in UTF-16, little-endian', Buffer.from(`\uFEFF${SRT}`, 'utf16le')],
    ['in UTF-16, big-endian', Buffer.from(`\uFEFF${SRT}`, 'utf16le').swap16()],
    ['with Windows line ends', SRT.replaceAll('\n', '\r\n')],
    ['with old Mac line ends', SRT.replaceAll('\n', '\r')],
    ['with spaces after each line', SRT.replaceAll('\n', ' \t\n')],
    ['with no blank lines', SRT.replaceAll('\n\n', '\n')],
    ['with a blank line after every line', SRT.replaceAll('\n', '\n\n')],
    ['with no numbers', SRT.replace(/^[12]\n/gm, '')],
    ['with a title', `My video\n\n${SRT}`],
    ['with dots and short fractions', SRT.replace('02,500', '02.5')],
    ["with a word processor's arrow", SRT.replaceAll('-->', '–>')],
    ['as VTT', `WEBVTT - a title\n\nNOTE made by hand\n\n${SRT.replaceAll(',', '.')}`],
    ['as VTT with no blank lines', `WEBVTT\n${SRT.replace(/^[12]\n/gm, '').replaceAll('\n\n', '\n')}`],
    ['as VTT with spaces after each line', `WEBVTT\n\n${SRT}`.replaceAll('\n', ' \n')],
  ])('%s', (_, file) => {
    expect(cues(file)).toEqual(CUES);
    expect(read(file).skipped).toBe(0);
  });
});

test('tags go, and text that only resembles them stays', () => {
  const text = '{\\an8}<i>a</i> <font color="red">&amp;</font> 1 < 2 > 0 <3 {ok} AT&T a --> b';
  expect(cues(srt(['01,000', '02,000', text]))[0][2]).toBe('a & 1 < 2 > 0 <3 {ok} AT&T a --> b');
  expect(
    cues('WEBVTT\n\n00:01.000 --> 00:02.000 line:0\n \n<v Nimal>a<00:00:01.500><c> &lt;b&gt;</c>')[0][2],
  ).toBe('a <b>');
});

test('broken cues are skipped and counted, and their text joins no other cue', () => {
  const file = `${srt(['01,000', '02,000', 'good'], ['05,000', '04,000', 'backwards'], ['06,000', '61,000', 'no such time'], ['07,000', '08,000', ''])}
5\nsoon until later\nno times\n\n6\n00:00:09,000 --> 00:00:10,000\nalso good\n\n7\n00:00:1`;
  expect(textsOf(read(file))).toEqual(['good', 'also good']);
  expect(read(file).skipped).toBe(5);
  expect(read('WEBVTT\n\n00:01.000 --> 00:02.000\na\n\n00:0x.000 --> 00:04.000\nb\n').skipped).toBe(1);
});

test.each([
  ['notSubtitles', 'an empty file', ''],
  ['notSubtitles', 'prose', 'Chapter\n\n1\nWe met at 10:30 --> then left.\n'],
  ['notSubtitles', 'a page', '<html><!-- 1:00 --></html>'],
  ['notSubtitles', 'a picture', Buffer.from('89504e470d0a1a0a', 'hex')],
  ['tooMuchText', 'over 100,000 words', srt(['01,000', '02,000', 'a '.repeat(100_001)])],
  ['noCues', 'a word with no end', srt(['01,000', '02,000', 'a'.repeat(501)])],
  ['noCues', 'a header alone', 'WEBVTT\n'],
])('%s is the cause for %s', (name, _, file) => {
  expect(() => read(file)).toThrow(code(name));
});

describe('overlapping cues lose no text', () => {
  test('one that runs into the next ends there', () => {
    expect(cues(srt(['03,000', '05,000', 'two'], ['01,000', '03,500', 'one']))).toEqual([
      [1000, 3000, 'one'],
      [3000, 5000, 'two'],
    ]);
  });

  test('two that start together become one, a line each, and an exact repeat counts once', () => {
    const file = srt(['01,000', '03,000', 'one'], ['01,000', '03,000', 'one'], ['01,100', '04,000', 'two']);
    expect(cues(file)).toEqual([[1000, 4000, 'one\ntwo']]);
  });

  test('however they lie', () => {
    const time = (ms) => (ms / 1000).toFixed(3).padStart(6, '0');
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.nat(5000), fc.integer({ min: 1, max: 4000 })), { minLength: 1, size: 'medium' }),
        (spans) => {
          const { segments } = read(
            srt(...spans.map(([start, length], n) => [time(start), time(start + length), `cue${n} x`])),
          );
          expect(timingFaults({ segments, look: DEFAULT_LOOK, wordsPerCaption: null })).toEqual([]);
          expect(
            textsOf({ segments })
              .join(' ')
              .match(/cue\d+/g)
              .sort(),
          ).toEqual(spans.map((_, n) => `cue${n}`).sort());
        },
      ),
    );
  });
});

test("cues are cut at the video's end, and those after it are counted", () => {
  expect(read(SRT, { durationMs: 2000 })).toMatchObject({
    segments: [{ startMs: 1000, endMs: 2000 }],
    pastEnd: 1,
  });
  expect(() => read(SRT, { durationMs: 900 })).toThrow(code('pastEnd'));
});

describe('ASS', () => {
  test('keeps commas and breaks, and drops tags, comments and drawings', () => {
    expect(cues(ass('{\\b1}One, two{a note}\\Nthree\\hfour{\\p1}m 0 0 l 9 9{\\p0}'))).toEqual([
      [1000, 3000, 'One, two\nthree four'],
    ]);
  });

  test('times words by their karaoke syllables', () => {
    const file = read(ass('{\\k20}{\\k30}කො{\\kf20}හොමද {\\K50}ඔයාට'));
    expect(timesOf(file)).toEqual([
      ['කොහොමද', 1200, 1700],
      ['ඔයාට', 1700, 2200],
    ]);
    expect(file.guessed.size).toBe(0);
    expect(read(ass('no karaoke')).guessed.size).toBe(1);
  });

  test('follows its Format line', () => {
    expect(
      cues(
        '[Events]\nFormat: End, Start, Text\nComment: 0:00:09.00,0:00:08.00,no\nDialogue: 0:00:02.00,0:00:01.50,yes',
      ),
    ).toEqual([[1500, 2000, 'yes']]);
  });

  test('gives its position as shares of the frame', () => {
    expect(read(ass('{\\pos(250,400)}a')).look.position).toEqual({ x: 0.25, y: 0.8 });
  });
});

test.each(SUBTITLE_FORMATS)('a damaged %s file gives valid captions or a named cause', async (format) => {
  const whole = await write(hourOfCaptions(40), format);
  const junk = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom(
      '\n',
      '\n\n',
      '-->',
      '{',
      '}',
      '\\',
      '<',
      '&#0;',
      ',',
      ':',
      '-1',
      '999999999',
      '{\\k99999}',
      '\u2060',
      '1e999',
    ),
  );
  const damage = fc.array(fc.tuple(fc.nat(whole.length), fc.nat(30), junk), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(damage, fc.integer({ min: 1, max: 20_000 }), (changes, durationMs) => {
      const file = changes.reduce(
        (text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut),
        whole,
      );
      try {
        const { segments, look = DEFAULT_LOOK } = read(file, { durationMs });
        expect(timingFaults({ segments, look, wordsPerCaption: null }, durationMs)).toEqual([]);
      } catch (error) {
        if (!(error instanceof AppError && error.code.startsWith('subtitles.'))) throw error;
      }
    }),
    { numRuns: 500 },
  );
});
