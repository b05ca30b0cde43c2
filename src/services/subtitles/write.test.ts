import fc from 'fast-check';
import { parseSync } from 'subtitle';
import { createCaptions } from '@/captions/create';
import { readSubtitles, SUBTITLE_FORMATS, writePlainText } from '@/captions/subtitles';
import { anySpeech, captionsOf, hourOfCaptions, say, textsOf } from '@/captions/testing/captions';
import { showTrack } from '@/captions/tracks';
import { translated } from '@/captions/tracks/testing/translated';
import { splitWords } from '@/captions/units';
import { ffmpeg } from '../../../tests/support/videos';
import { write } from './testing/write';

const readBack = async (captions, format) => readSubtitles(Buffer.from(await write(captions, format)));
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

test('SRT has numbered cues with commas, and VTT a header and dots', async () => {
  expect(await write(SMALL, 'srt')).toBe(
    '1\n00:00:01,005 --> 00:00:02,500\nශ්‍රී ලංකා phone\n\n2\n00:59:59,000 --> 01:00:00,000\nhi\n\n',
  );
  expect(await write(SMALL, 'vtt')).toBe(
    'WEBVTT\n\n00:00:01.005 --> 00:00:02.500\nශ්‍රී ලංකා phone\n\n00:59:59.000 --> 01:00:00.000\nhi\n\n',
  );
});

test('ordinary punctuation is written to SRT with nothing added', async () => {
  expect(await write(createCaptions(say('Q&A: 1 < 2 {ok} a\\b - c'), {}), 'srt')).toContain(
    '\nQ&A: 1 < 2 {ok} a\\b - c\n',
  );
});

test('files carry full lines unless pages are asked for', async () => {
  const paged = { ...SMALL, wordsPerCaption: 1 };
  for (const format of SUBTITLE_FORMATS) {
    expect(textsOf(await readBack(paged, format))).toEqual(textsOf(SMALL));
    expect((await write(paged, format, { pages: true })).match(/-->|^Dialogue/gm)).toHaveLength(4);
  }
});

describe('with a second language on show', () => {
  const spoken = createCaptions([...say('අද අපි යනවා.'), { text: 'හරිද?', startMs: 3000, endMs: 4000 }], {});
  const both = showTrack(translated(spoken, 'en', ['We go today.', 'All right?']), { second: 'en' });

  test('SRT has it under each caption, and is read back as two tracks', async () => {
    expect(await write(both, 'srt')).toContain('\nඅද අපි යනවා.\nWe go today.\n\n2\n');
    expect((await readBack(both, 'srt')).translation.map(({ text }) => text)).toEqual([
      'We go today.',
      'All right?',
    ]);
  });

  test('plain text comes with or without numbers and times', () => {
    expect(writePlainText(spoken)).toBe('අද අපි යනවා.\nහරිද?\n');
    expect(writePlainText(spoken, { numbers: true })).toBe('1. අද අපි යනවා.\n2. හරිද?\n');
    expect(writePlainText(both, { numbers: true, times: true })).toBe(
      '1. 0:00.00 – 0:00.90\nඅද අපි යනවා.\nWe go today.\n\n2. 0:03.00 – 0:04.00\nහරිද?\nAll right?\n',
    );
  });
});

describe.each(['srt', 'vtt'])('an hour of %s', (format) => {
  const hour = hourOfCaptions();
  const expected = hour.segments.map(({ startMs, endMs }, n) => [startMs, endMs, textsOf(hour)[n]]);
  const cuesOf = (file) =>
    parseSync(file).flatMap(({ type, data }) =>
      type === 'cue' ? [[data.start, data.end, plain(data.text)]] : [],
    );

  test('is read back by FFmpeg, and by an independent parser', async () => {
    const file = await write(hour, format);
    const args = ['-f', format.replace('vtt', 'webvtt'), '-i', '-', '-c:s', 'text', '-f', 'srt', '-'];
    expect(cuesOf(ffmpeg(args, Buffer.from(file)).toString())).toEqual(expected);
    expect(cuesOf(file)).toEqual(expected);
  });
});

describe.each(SUBTITLE_FORMATS)('%s', (format) => {
  const stepMs = format === 'ass' ? 10 : 1;
  const round = (ms) => Math.round(ms / stepMs) * stepMs;
  const spansOf = ({ segments }) => segments.map(({ startMs, endMs }) => [round(startMs), round(endMs)]);

  test('text that looks like markup makes no extra cue in FFmpeg, and comes back as typed', async () => {
    const packets = ffmpeg(
      ['-f', format.replace('vtt', 'webvtt'), '-i', '-', '-map', '0', '-c', 'copy', '-f', 'framecrc', '-'],
      Buffer.from(await write(hostile, format, { frame: { width: 1920, height: 1080 } })),
    );
    expect(packets.toString().match(/^0,/gm)).toHaveLength(HOSTILE.length);
    expect(textsOf(await readBack(hostile, format))).toEqual(HOSTILE);
  });

  test('any text comes back as typed', async () => {
    const piece = fc.oneof(
      fc.constantFrom(...'{}\\<>&;/#-:Nnhi1 \n'.split(''), '-->', 'amp', '<b>', 'ක්‍ර'),
      fc.string({ unit: 'grapheme', maxLength: 1 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(piece, { size: 'medium', maxLength: 30 }), async (pieces) => {
        const text = plain(pieces.join('').normalize('NFC'));
        fc.pre(text !== '');
        expect(textsOf(await readBack(createCaptions(say(text), {}), format)).join(' ')).toBe(text);
      }),
      { numRuns: format === 'ass' ? 200 : 1000 },
    );
  });

  test('cue times come back', async () => {
    await fc.assert(
      fc.asyncProperty(anySpeech, async (words) => {
        fc.pre(words.length > 0);
        const captions = createCaptions(words, {});
        expect(spansOf(await readBack(captions, format))).toEqual(spansOf(captions));
      }),
      { numRuns: 40 },
    );
  });
});
