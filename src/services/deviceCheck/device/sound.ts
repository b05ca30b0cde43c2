import { timeText } from '@/captions/alignment';
import { sum } from '@/utils/numbers';
import { compareWords } from '../compare';
import { type DeviceCheck, verdict } from './types';

const SPAN = { startMs: 0, endMs: 6000 };
const STEP_MS = 5;
const STEP_SAMPLES = 16 * STEP_MS;
const SEARCHED_STEPS = 40;
/** About one frame. */
const MOST_LAG_MS = 35;

/** How loud each step is. */
const loudnessOf = (samples: Int16Array) =>
  Array.from({ length: Math.floor(samples.length / STEP_SAMPLES) }, (_, step) =>
    samples
      .subarray(step * STEP_SAMPLES, (step + 1) * STEP_SAMPLES)
      .reduce((total, sample) => total + Math.abs(sample), 0),
  );

const overlap = (a: number[], b: number[], lag = 0) => sum(a.map((value, i) => value * (b[i + lag] ?? 0)));

export const sound: DeviceCheck = {
  id: 'sound',
  async run({ media, sample, burned, signal }) {
    const samples = await media.decodeAudio(sample.file, SPAN, signal);
    const source = loudnessOf(samples);
    const exported = loudnessOf(await media.decodeAudio((await burned()).file, SPAN, signal));
    const overlaps = Array.from({ length: 2 * SEARCHED_STEPS + 1 }, (_, i) =>
      overlap(source, exported, i - SEARCHED_STEPS),
    );
    const best = Math.max(...overlaps);
    const lagMs = (overlaps.indexOf(best) - SEARCHED_STEPS) * STEP_MS;
    const likeness = best / Math.sqrt(overlap(source, source) * overlap(exported, exported)) || 0;
    const upload = await media.encodeSpeech(samples, signal);
    return [
      verdict(
        likeness > 0.95 && Math.abs(lagMs) <= MOST_LAG_MS,
        `The export's sound is ${Math.round(100 * likeness)}% like the source's, and ${lagMs} ms late`,
      ),
      verdict(
        upload.bytes.length > 0,
        `Six seconds for Google are ${upload.bytes.length} bytes of ${upload.mimeType}`,
      ),
    ];
  },
};

export const timing: DeviceCheck = {
  id: 'timing',
  async run({ media, sample: { file, words: truth }, signal }) {
    const { durationMs } = await media.probe(file);
    const text = truth.map((word) => word.text).join(' ');
    const { words } = await timeText((span) => media.decodeAudio(file, span, signal), durationMs, text, {
      signal,
    });
    const { onTime } = compareWords(words, truth);
    return [
      verdict(
        onTime >= 0.8 * truth.length,
        `${onTime} of ${truth.length} words start within 100 ms of the truth`,
      ),
    ];
  },
};
