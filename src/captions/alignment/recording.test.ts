import { makeSpeech } from '../../../tests/support/speech';
import { readerOf } from './align';
import { alignRecording, timeText } from './recording';
import {
  chords,
  concat,
  durationOf,
  edgesOf,
  expectInOrder,
  movedBy,
  roughen,
  shareOnTime,
  silence,
  speakSentences,
  textsOf,
} from './testing/fixtures';

const script = makeSpeech({ language: 'si', seconds: 30 });
const other = makeSpeech({ language: 'en', seconds: 15 });
const ending = makeSpeech({ language: 'mixed', seconds: 20 });
const time = (samples, words) => timeText(readerOf(samples), durationOf(samples), textsOf(words).join(' '));
const coveredMs = (strays, startMs, endMs) =>
  strays.reduce(
    (sum, stray) => sum + Math.max(0, Math.min(endMs, stray.endMs) - Math.max(startMs, stray.startMs)),
    0,
  );

test('alignRecording reads a long recording in short pieces, all inside it', async () => {
  const { samples, words } = makeSpeech({ seconds: 100 });
  const readAudio = jest.fn(readerOf(samples));
  const found = await alignRecording(readAudio, 100_000, roughen(words, 6000));
  expect(shareOnTime(found, words)).toBeGreaterThan(0.92);
  for (const [{ startMs, endMs }] of readAudio.mock.calls) {
    expect(startMs >= 0 && endMs <= 100_000 && endMs - startMs < 31_000).toBe(true);
  }
});

describe('timeText', () => {
  test('times a text that is followed, after a musical opening and a long silence', async () => {
    const result = await time(concat(chords(20_000), silence(200_000), script.samples), script.words);
    expect(
      shareOnTime(
        result.words,
        movedBy(script.words, () => 220_000),
      ),
    ).toBeGreaterThan(0.92);
    expect(result).toMatchObject({ matched: 1, strays: [], straying: false });
  });

  test.each([
    [
      'en-us+f3',
      190,
      [
        'It cost 1,250 dollars in 1998.',
        'Um, I think the BBC said 45%.',
        'Uh, we waited 3.5 hours.',
        'Then everybody went home.',
      ],
    ],
    [
      'en-gb+m3',
      130,
      ['Nobody expected such a storm.', 'The roads closed at 7.', 'Please share this with your friends.'],
    ],
    ['si+f1', 165, ['මම පොත් ගොඩක් ගත්තා.', 'අද අපි කතා කරන්නේ ක්‍රිකට් ගැන.', 'හෙට උදේ ආයෙත් හමුවෙමු.']],
  ])('finds the sentences of running speech by the voice %s', async (voice, pace, sentences) => {
    const { samples, spans } = speakSentences(voice, sentences, pace);
    const { words } = await timeText(readerOf(samples), durationOf(samples), sentences.join('\n'));
    expect(shareOnTime(edgesOf(words, spans), spans)).toBe(1);
    expect(shareOnTime(edgesOf(words, spans), spans, 'endMs')).toBe(1);
  });

  test('says where the speaker adds to the text, and times the rest', async () => {
    const truth = [...script.words, ...movedBy(ending.words, () => 45_000)];
    const { words, strays, straying } = await time(
      concat(script.samples, other.samples, ending.samples),
      truth,
    );
    expect(shareOnTime(words, truth)).toBeGreaterThan(0.9);
    expect(coveredMs(strays, 30_000, 45_000)).toBeGreaterThan(11_000);
    expect(coveredMs(strays, 0, 29_000) + coveredMs(strays, 46_000, 65_000)).toBe(0);
    expect(straying).toBe(true);
  });

  test('keeps a passage that was never said, marks it, and times the rest', async () => {
    const text = [...script.words, ...other.words, ...ending.words];
    const { words, strays, straying } = await time(concat(script.samples, ending.samples), text);
    expect(textsOf(words)).toEqual(textsOf(text));
    expectInOrder(words, { startMs: 0, endMs: 50_000 });
    const unsaid = words.splice(script.words.length, other.words.length);
    expect(unsaid.filter((word) => word.unsure).length / unsaid.length).toBeGreaterThan(0.85);
    expect(shareOnTime(words, [...script.words, ...movedBy(ending.words, () => 30_000)])).toBeGreaterThan(
      0.9,
    );
    expect(coveredMs(strays, 28_000, 32_000)).toBeGreaterThan(0);
    expect(straying).toBe(true);
  });

  test('tells when the text belongs to another recording', async () => {
    const { words, matched, straying } = await time(other.samples, script.words);
    expectInOrder(words, { startMs: 0, endMs: 15_000 });
    expect(matched).toBeLessThan(0.5);
    expect(straying).toBe(true);
  });

  test('matches nothing in silence, or with no text', async () => {
    const result = await time(silence(30_000), script.words);
    expectInOrder(result.words, { startMs: 0, endMs: 30_000 });
    expect(result).toMatchObject({ matched: 0, straying: true });
    expect(await time(script.samples, [])).toMatchObject({ words: [], matched: 0 });
  });
});
