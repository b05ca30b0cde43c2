import { readdirSync, readFileSync } from 'node:fs';
import { sum } from '@/utils/numbers';
import { writeWav } from '../../../tests/support/speech';
import { withStandIn } from '../../../tests/support/standIn';
import { compareWords } from '@/services/deviceCheck/compare';
import { desktopMedia } from '../../../tools/ffmpeg/desktopMedia';
import { decode } from '../../../tools/google-stand-in/hearing/decode';
import { transcribeSamples } from './testing/recordings';

const DATA = '../shared/data';
const newKey = withStandIn();
const samplesOf = async (path) => (await decode(readFileSync(path))).samples;
const clips = [];

beforeAll(async () => {
  for (const file of readdirSync(`${DATA}/speech`).filter((name) => name.endsWith('.words.json'))) {
    const path = `${DATA}/speech/${file.replace('.words.json', '.flac')}`;
    const words = JSON.parse(readFileSync(`${DATA}/speech/${file}`, 'utf8'));
    await newKey().addClip(path, words);
    clips.push({ name: file, words, samples: await samplesOf(path) });
  }
});

async function score(some, fault = 'none') {
  const rows = [];
  for (const { samples, words } of some) {
    const google = newKey();
    await google.fail({ fault, times: 1 });
    const transcript = await transcribeSamples(google, samples, { encodeSpeech: desktopMedia.encodeSpeech });
    const sure = transcript.words.filter(({ unsure }) => !unsure);
    rows.push({
      ...compareWords(transcript.words, words),
      addedAsSure: compareWords(sure, words).added,
      requests: (await google.generations()).length,
    });
  }
  const total = (field) => sum(rows.map((row) => row[field]));
  const words = total('found') + total('lost');
  return {
    rows,
    wrong: (total('lost') + total('added')) / words,
    onTime: total('onTime') / words,
    requests: total('requests') / some.length,
  };
}

test('real speech keeps every word, mostly on time, at about a request a clip', async () => {
  const result = await score(clips);
  expect(result.wrong).toBeLessThan(0.005);
  expect(result.onTime).toBeGreaterThan(0.85);
  expect(result.requests).toBeLessThan(1.35);
});

test.each(['truncate', 'loop', 'skip', 'wrongScript', 'safety', 'beyondEnd'])(
  'real speech comes through %s with under 2% of its words wrong',
  async (fault) => {
    const result = await score(
      clips.filter((_, i) => i % 2),
      fault,
    );
    expect(result.wrong).toBeLessThan(0.02);
    expect(result.onTime).toBeGreaterThan(0.8);
  },
);

test('a line invented in the widest pause is dropped or else marked unsure, and no true word goes with it', async () => {
  const { rows } = await score(clips, 'invent');
  expect(sum(rows.map(({ lost }) => lost))).toBe(0);
  expect(rows.filter(({ added }) => added === 0).length).toBeGreaterThanOrEqual(9);
  expect(sum(rows.map(({ addedAsSure }) => addedAsSure))).toBe(0);
});

test('speech under music, after an opening of music alone, is neither skipped nor added to', async () => {
  const music = await samplesOf(`${DATA}/noise/music-reno.flac`);
  const loudness = (samples) =>
    Math.sqrt(samples.reduce((total, value) => total + value ** 2, 0) / samples.length);
  const OPENING_MS = 8000;
  const mixes = [];
  for (const { samples, words } of clips.filter(({ name }) => /talk|spliced|lj050/.test(name))) {
    const gain = loudness(samples) / loudness(music) / 3;
    const mix = {
      samples: new Int16Array(samples.length + OPENING_MS * 16).map(
        (_, i) => ((samples[i - OPENING_MS * 16] ?? 0) + gain * music[i % music.length]) / 2,
      ),
      words: words.map((word) => ({
        ...word,
        startMs: word.startMs + OPENING_MS,
        endMs: word.endMs + OPENING_MS,
      })),
    };
    await newKey().addClip(writeWav(mix.samples), mix.words);
    mixes.push(mix);
  }
  const result = await score(mixes);
  expect(result.wrong).toBeLessThan(0.01);
  expect(result.onTime).toBeGreaterThan(0.75);
  expect(result.requests).toBeLessThanOrEqual(2);
});
