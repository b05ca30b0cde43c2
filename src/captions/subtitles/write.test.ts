import { parse as parseAss } from 'ass-compiler/dist/ass-compiler.js';
import fc from 'fast-check';
import { parseSync } from 'subtitle';
import { ffmpeg } from '../../../tests/support/videos';
import { createCaptions } from '../create';
import { bundledFont } from '../styles/fonts';
import { DEFAULT_LOOK } from '../styles/presets';
import { anySpeech, captionsOf, hourOfCaptions, say, textsOf, timesOf } from '../testing/captions';
import { splitWords } from '../units';
import { readSubtitles, SUBTITLE_FORMATS, writeSubtitles } from '.';

const OPTIONS = { frame: { width: 1080, height: 1920 }, fontFamily: (id) => bundledFont(id).family };
const write = (captions, format) => writeSubtitles(captions, format, OPTIONS);
const readBack = (captions, format) => readSubtitles(Buffer.from(write(captions, format)));
const plain = (text) => splitWords(text.replaceAll('\u2060', '')).join(' ');

const SMALL = captionsOf(
  [
    ['ශ්‍රී', 1005, 1300],
    ['ලංකා', 1400, 1900],
    ['phone', 1900, 2500],
  ],
  [['hi', 3_599_000, 3_600_000]],
);
const HOSTILE = [
  '{\\b1}bold{\\b0}',
  '{a note}',
  'C:\\New\\home\\',
  '<i>x</i> <3 >',
  'AT&T &amp; &#10;',
  '00:00:01,000 --> 00:00:02,000',
  '7',
  'NOTE',
  '{y:i}a',
  '\\{\\}',
];
const hostile = captionsOf(
  ...HOSTILE.map((text, n) =>
    text.split(' ').map((word, at) => [word, n * 1000 + at * 200, n * 1000 + at * 200 + 200]),
  ),
);

test('SRT has numbered cues with commas, and VTT a header and dots', () => {
  expect(write(SMALL, 'srt')).toBe(
    '1\n00:00:01,005 --> 00:00:02,500\nශ්‍රී ලංකා phone\n\n2\n00:59:59,000 --> 01:00:00,000\nhi\n\n',
  );
  expect(write(SMALL, 'vtt')).toBe(
    'WEBVTT\n\n00:00:01.005 --> 00:00:02.500\nශ්‍රී ලංකා phone\n\n00:59:59.000 --> 01:00:00.000\nhi\n\n',
  );
});

test('ordinary punctuation is written to SRT with nothing added', () => {
  expect(write(createCaptions(say('Q&A: 1 < 2 {ok} a\\b - c'), {}), 'srt')).toContain(
    '\nQ&A: 1 < 2 {ok} a\\b - c\n',
  );
});

test('ASS carries the style, position, fonts, line breaks and a \\k for each word', () => {
  const style = { ...DEFAULT_LOOK.style, color: '#112233', highlight: '#FF000080' };
  const [first, second] = SMALL.segments;
  const words = [first.words[0], { ...first.words[1], breakAfter: true }, first.words[2]];
  const segments = [
    { ...first, words },
    { ...second, look: { style, position: { x: 0.25, y: 0.1 } } },
  ];
  const { styles, events } = parseAss(write({ ...SMALL, segments }, 'ass'));

  expect(styles.style).toMatchObject([
    { Name: 'Default', Fontname: 'Noto Sans Sinhala', Spacing: '0', Alignment: '5' },
    { Name: 'Style2', PrimaryColour: '&H7F0000FF', SecondaryColour: '&H00332211', Spacing: '0' },
  ]);
  const tags = (event, name) =>
    event.Text.parsed.flatMap((part) => part.tags).flatMap((tag) => tag[name] ?? []);
  const [one, two] = events.dialogue;
  expect(one.Text.combined).toBe('ශ්‍රී ලංකා\\Nphone');
  expect(tags(one, 'k')).toEqual([39, 50, 60]);
  expect(tags(one, 'fn')).toEqual(['Poppins']);
  expect([two.Style, tags(two, 'pos')]).toEqual(['Style2', [270, 192]]);
});

test("a font's name can't break out of its field or tag", () => {
  const file = writeSubtitles(SMALL, 'ass', { ...OPTIONS, fontFamily: () => 'a,b}\n{\\p1' });
  expect(parseAss(file).styles.style[0].Fontname).toBe('a b p1');
});

describe.each(SUBTITLE_FORMATS)('%s', (format) => {
  const stepMs = format === 'ass' ? 10 : 1;
  const round = (ms) => Math.round(ms / stepMs) * stepMs;
  const spansOf = ({ segments }) => segments.map(({ startMs, endMs }) => [round(startMs), round(endMs)]);
  const cuesOf = (file) =>
    parseSync(file).flatMap(({ type, data }) =>
      type === 'cue' ? [[data.start, data.end, plain(data.text)]] : [],
    );
  const viaFFmpeg = (captions) =>
    cuesOf(
      ffmpeg(
        ['-f', format.replace('vtt', 'webvtt'), '-i', '-', '-c:s', 'text', '-f', 'srt', '-'],
        Buffer.from(write(captions, format)),
      ).toString(),
    );
  const hour = hourOfCaptions();
  const expected = spansOf(hour).map((span, n) => [...span, textsOf(hour)[n]]);

  test('an hour is read back by FFmpeg', () => {
    expect(viaFFmpeg(hour)).toEqual(expected);
  });

  test('an hour is read back by an independent parser', () => {
    const file = write(hour, format);
    const ofAss = ({ Start, End, Text }) => [
      round(Start * 1000),
      round(End * 1000),
      Text.combined.replaceAll('\\N', ' '),
    ];
    expect(format === 'ass' ? parseAss(file).events.dialogue.map(ofAss) : cuesOf(file)).toEqual(expected);
  });

  test('text that looks like markup makes no extra cue in FFmpeg, and comes back as typed', () => {
    const packets = ffmpeg(
      ['-f', format.replace('vtt', 'webvtt'), '-i', '-', '-map', '0', '-c', 'copy', '-f', 'framecrc', '-'],
      Buffer.from(write(hostile, format)),
    );
    expect(packets.toString().match(/^0,/gm)).toHaveLength(HOSTILE.length);
    expect(textsOf(readBack(hostile, format))).toEqual(HOSTILE);
  });

  test('any text comes back as typed', () => {
    const piece = fc.oneof(
      fc.constantFrom(...'{}\\<>&;/#-:Nnhi1 \n'.split(''), '-->', 'amp', '<b>', 'ක්‍ර'),
      fc.string({ unit: 'grapheme', maxLength: 1 }),
    );
    fc.assert(
      fc.property(fc.array(piece, { size: 'medium', maxLength: 30 }), (pieces) => {
        const text = plain(pieces.join('').normalize('NFC'));
        fc.pre(text !== '');
        expect(textsOf(readBack(createCaptions(say(text), {}), format)).join(' ')).toBe(text);
      }),
      { numRuns: 1000 },
    );
  });

  test('cue times come back', () => {
    fc.assert(
      fc.property(anySpeech, (words) => {
        fc.pre(words.length > 0);
        const captions = createCaptions(words, {});
        expect(spansOf(readBack(captions, format))).toEqual(spansOf(captions));
      }),
    );
  });
});

test("our own ASS gives back its words' starts and its look", () => {
  const captions = { ...hourOfCaptions(200), look: { ...DEFAULT_LOOK, position: { x: 0.5, y: 0.25 } } };
  const read = readBack(captions, 'ass');
  expect(timesOf(read).map(([, startMs]) => startMs)).toEqual(
    timesOf(captions).map(([, startMs]) => startMs),
  );
  const { outline, ...style } = captions.look.style;
  expect(read.look).toMatchObject({ position: captions.look.position, style });
  expect(read.look.style.outline.widthEm).toBeCloseTo(outline.widthEm);
});
