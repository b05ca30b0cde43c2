import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { alignWords, readerOf } from './align';
import { timeText } from './recording';
import { createPronouncer } from './spelling/pronounce';
import { decode, durationOf, edgesOf, mix, roughen, shareOnTime, textsOf } from './testing/fixtures';

const data = (path) => join(__dirname, '../../../../shared/data', path);
const audio = (path) => decode(['-i', data(`${path}.flac`)]);
const json = (path) => JSON.parse(readFileSync(data(`speech/${path}.json`), 'utf8'));
const time = (samples, items) => timeText(readerOf(samples), durationOf(samples), textsOf(items).join(' '));

describe.each(['read-slr30-2241', 'read-slr30-2282'])('natural Sinhala: %s', (clip) => {
  const samples = audio(`speech/${clip}`);
  const phrases = json(`${clip}.phrases`);
  const expectEdges = (words) => {
    expect(shareOnTime(edgesOf(words, phrases), phrases)).toBe(1);
    expect(shareOnTime(edgesOf(words, phrases), phrases, 'endMs')).toBe(1);
  };

  test('phrase edges are within 100 ms, from words spread over the whole clip', async () => {
    const texts = phrases.flatMap(({ text }) => text.split(' '));
    const stepMs = durationOf(samples) / texts.length;
    expectEdges(
      await alignWords(
        samples,
        texts.map((text, at) => ({ text, startMs: at * stepMs, endMs: (at + 1) * stepMs })),
      ),
    );
  });

  test('phrase edges are within 100 ms, from the text alone', async () => {
    const { words, straying } = await time(samples, phrases);
    expectEdges(words);
    expect(straying).toBe(false);
  });
});

describe('read English', () => {
  const samples = audio('speech/read-libri-2033');
  const words = json('read-libri-2033.words');

  test('is aligned under music', async () => {
    const found = await alignWords(mix(samples, audio('noise/music-reno'), 10), roughen(words, 3000));
    expect(shareOnTime(found, words)).toBeGreaterThan(0.87);
  });

  test('matches its own text and not that of another clip', async () => {
    expect((await time(samples, words)).straying).toBe(false);
    expect((await time(samples, json('read-libri-3080.words'))).straying).toBe(true);
  });
});

test.each(['1688', '2033', '2609', '3080', '367'])(
  'reader %s follows their own text, and strays from one with a quarter replaced',
  async (reader) => {
    const samples = audio(`speech/read-libri-${reader}`);
    const words = json(`read-libri-${reader}.words`);
    expect((await time(samples, words)).strays).toEqual([]);
    const quarter = Math.round(words.length / 4);
    words.splice(quarter, quarter, ...json('read-lj050.words').slice(0, quarter));
    expect((await time(samples, words)).straying).toBe(true);
  },
);

test('every Sinhala word of the real sentences has sounds', () => {
  const texts = readFileSync(data('text/sinhala-sentences/prompts.tsv'), 'utf8').match(/[\u0d85-\u0dc6]\S*/g);
  const pronounce = createPronouncer(texts);
  expect(texts.length).toBeGreaterThan(10_000);
  expect(texts.filter((_, at) => pronounce(at).phones.length === 0)).toEqual([]);
});
