import { readFileSync } from 'node:fs';
import { textsOf, timesOf } from '../testing/captions';
import { readSubtitles } from '.';

const read = (name) => readSubtitles(readFileSync(`../shared/data/field/${name}`), { durationMs: 8400 });
const PLAIN = textsOf(read('plain.srt'));

test.each([
  ['youtube-rolling.vtt', PLAIN],
  ['whisper-highlight-words.srt', PLAIN.slice(0, 1)],
  ['resolve-one-hour.srt', PLAIN],
  ['long-fraction.srt', PLAIN],
  ['gemini-colon-ms.srt', PLAIN.slice(0, 2)],
  ['chat-fenced.srt', PLAIN.slice(0, 2)],
  ['aegisub-top.ass', PLAIN.slice(0, 1)],
  ['word-per-cue-zero-length.srt', ['we do not agree']],
  ['number-cue.srt', ['Price:', '500', 'year 2024 was good', '3']],
  ['teams-blank-after-timing.vtt', ['Good morning.', 'Shall we begin?']],
  ['legacy-fm.srt', ['අද අපි ශ්‍රී ලංකාවේ']],
  ['windows-1252.srt', ['It’s a café in Galle…', '“Rs. 500” – that’s all']],
])('%s', (name, texts) => {
  expect(textsOf(read(name))).toEqual(texts);
  expect(read(name).skipped).toBe(0);
});

test.each(['youtube-rolling.vtt', 'whisper-highlight-words.srt'])('%s times each word', (name) => {
  expect(
    timesOf(read(name))
      .slice(0, 6)
      .map(([, startMs]) => startMs),
  ).toEqual([400, 697, 1002, 1536, 1861, 2282]);
  expect(read(name).guessed.size).toBe(0);
});

test('teams-new.vtt keeps the sentence up, and the word said during it', () => {
  const file = read('teams-new.vtt');
  expect(file.segments).toMatchObject([{ startMs: 400, endMs: 6000 }]);
  expect(textsOf(file)[0]).toMatch(/^We should .* yet\. Mm\.$/);
});

test('aegisub-top.ass is placed at the top', () => {
  expect(read('aegisub-top.ass').look.position.y).toBeLessThan(0.25);
});

test('one-bad-byte.srt is refused with its cause', () => {
  expect(() => read('one-bad-byte.srt')).toThrow('subtitles.errors.brokenCharacter');
});
