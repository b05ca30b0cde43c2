import fc from 'fast-check';
import { isCancelled } from '@/utils/errors';
import { makeSpeech } from '../../../tests/support/speech';
import { alignInSpan, alignWords, readerOf } from './align';
import {
  chords,
  durationOf,
  expectInOrder,
  mix,
  movedBy,
  pinkNoise,
  roughen,
  shareOnTime,
  silence,
  textsOf,
} from './testing/fixtures';

const speech = makeSpeech({ language: 'mixed', seconds: 30 });

describe('alignWords', () => {
  test.each(['si', 'en', 'mixed'])('finds the starts and ends of drifting %s words', async (language) => {
    const { samples, words } = makeSpeech({ language, seconds: 30 });
    const found = await alignWords(samples, roughen(words, 1500));
    expect(textsOf(found)).toEqual(textsOf(words));
    expect(shareOnTime(found, words)).toBeGreaterThan(0.92);
    expect(shareOnTime(found, words, 'endMs')).toBeGreaterThan(0.88);
    expect(found.filter((word) => word.unsure).length / found.length).toBeLessThan(0.15);
  });

  test.each([
    ['noise', pinkNoise],
    ['music', chords],
  ])('hears through %s', async (_, background) => {
    const found = await alignWords(mix(speech.samples, background(30_000), 10), roughen(speech.words, 1000));
    expect(shareOnTime(found, speech.words)).toBeGreaterThan(0.85);
  });

  test('follows a drift that grows to 20 seconds', async () => {
    const { samples, words } = makeSpeech({ seconds: 480 });
    const found = await alignWords(
      samples,
      movedBy(words, (word) => -Math.round(word.startMs / 24)),
    );
    expect(shareOnTime(found, words)).toBeGreaterThan(0.92);
  });

  test('leaves true times alone', async () => {
    const found = await alignWords(speech.samples, speech.words);
    const kept = found.filter((word, at) => word.startMs === speech.words[at].startMs);
    expect(kept.length / found.length).toBeGreaterThan(0.85);
    expect(shareOnTime(found, speech.words)).toBe(1);
  });

  test('marks misheard words, and keeps their neighbours on time', async () => {
    const isWrong = (at) => at % 8 === 4;
    const heard = speech.words.map((word, at) => (isWrong(at) ? { ...word, text: 'fish' } : word));
    const found = await alignWords(speech.samples, roughen(heard, 500));
    const right = (words) => words.filter((_, at) => !isWrong(at));
    const unsureShare = (words) => words.filter((word) => word.unsure).length / words.length;
    expect(shareOnTime(right(found), right(heard))).toBeGreaterThan(0.88);
    expect(unsureShare(found.filter((_, at) => isWrong(at)))).toBeGreaterThan(0.6);
    expect(unsureShare(right(found))).toBeLessThan(0.15);
  });

  test('steps over words that the transcript leaves out, and gives time to a script it cannot read', async () => {
    const heard = speech.words
      .filter((_, at) => at % 12 !== 5)
      .map((word, at) => (at === 8 ? { ...word, text: 'வணக்கம்' } : word));
    const found = await alignWords(speech.samples, roughen(heard, 500));
    expect(shareOnTime(found, heard)).toBeGreaterThan(0.85);
    expect(found[8].endMs - found[8].startMs).toBeGreaterThan(200);
  });

  test('measures loudness against the words nearby', async () => {
    const { startMs, endMs } = speech.words[10];
    const samples = speech.samples.map((value, at) =>
      at >= startMs * 16 && at < endMs * 16 ? value : value / 4,
    );
    const [plain, stressed] = [
      await alignWords(speech.samples, speech.words),
      await alignWords(samples, speech.words),
    ];
    expect(stressed[10].loudnessDb - plain[10].loudnessDb).toBeCloseTo(12, -0.5);
    expect(Math.abs(stressed[20].loudnessDb - plain[20].loudnessDb)).toBeLessThan(1.5);
  });

  test('keeps the times of words over silence, and is unsure of them', async () => {
    const words = speech.words.slice(0, 5);
    const found = await alignWords(silence(6000), words);
    expect(found).toEqual(words.map((word) => ({ ...word, unsure: true, weak: true, loudnessDb: 0 })));
  });

  test('refuses more words than there are milliseconds', async () => {
    await expect(alignWords(silence(0), speech.words)).rejects.toMatchObject({
      code: 'transcript.errors.tooManyWords',
    });
    expect(await alignWords(silence(0), [])).toEqual([]);
  });

  test('returns the same words in order, whatever the text, times and audio', async () => {
    const time = fc.oneof(fc.integer({ min: -2000, max: 9000 }), fc.double());
    const text = fc.oneof(fc.constantFrom('අපි', 'phone', '2024', '…', '😀'), fc.string({ unit: 'binary' }));
    const words = fc.array(fc.record({ text, startMs: time, endMs: time }), { maxLength: 30 });
    await fc.assert(
      fc.asyncProperty(words, fc.integer({ min: 500, max: 120_000 }), async (rough, length) => {
        const samples = speech.samples.subarray(0, length);
        const found = await alignWords(samples, rough);
        expect(textsOf(found)).toEqual(textsOf(rough));
        expectInOrder(found, { startMs: 0, endMs: durationOf(samples) });
      }),
      { numRuns: 60 },
    );
  });

  test('reports rising progress that ends at 1', async () => {
    const shares = [];
    await alignWords(speech.samples, speech.words, { onProgress: (share) => shares.push(share) });
    expect(shares).toEqual([...new Set(shares)].sort((a, b) => a - b));
    expect(shares.at(-1)).toBe(1);
  });

  test('lets other tasks run, and stops when one of them cancels', async () => {
    let now = 0;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 100));
    const controller = new AbortController();
    const onProgress = () => setImmediate(() => controller.abort());
    const outcome = await alignWords(speech.samples, speech.words, {
      signal: controller.signal,
      onProgress,
    }).catch((error) => error);
    clock.mockRestore();
    expect(isCancelled(outcome)).toBe(true);
  });
});

describe('alignInSpan', () => {
  test('times the words of each cue inside it', async () => {
    const found = [];
    for (let first = 0; first < speech.words.length; first += 5) {
      const cue = speech.words.slice(first, first + 5);
      const span = { startMs: cue[0].startMs - 20, endMs: cue.at(-1).endMs + 20 };
      const words = await alignInSpan(readerOf(speech.samples), span, textsOf(cue));
      expectInOrder(words, span);
      found.push(...words);
    }
    expect(shareOnTime(found, speech.words)).toBeGreaterThan(0.9);
  });

  test('spreads words over a silent span', async () => {
    const span = { startMs: 4003, endMs: 6001 };
    const found = await alignInSpan(readerOf(silence(8000)), span, ['one', 'extraordinary']);
    expect(found).toMatchObject([
      { startMs: 4003, unsure: true },
      { endMs: 6001, unsure: true },
    ]);
    expect(found[1].startMs).toBeLessThan(5000);
  });
});
