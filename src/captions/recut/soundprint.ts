import FFT from 'fft.js';
import type { Pacer } from '@/utils/pacer';
import { type ReadAudio, SAMPLE_RATE } from '../model';

export const FRAME_MS = 10;
export const CODE_BITS = 16;

/** A recording as one code and one level for each frame. Codes survive encoding, a change of volume and soft music. */
export interface Soundprint {
  codes: Uint16Array;
  decibels: Float32Array;
}

/** Speech is told apart well enough below 2 kHz, where the transform is a quarter of the work. */
const DECIMATION = 4;
const RATE = SAMPLE_RATE / DECIMATION;
const WINDOW = 256;
const HOP = (RATE * FRAME_MS) / 1000;
const HALF_WINDOW_MS = (WINDOW / 2 / RATE) * 1000;
const [LOWEST_HZ, HIGHEST_HZ] = [170, 1900];
/** A bit says how two neighbouring bands have moved against each other over this many frames. */
const LAG = 3;
const FRAMES_PER_READ = 6000;

const EDGES = Array.from({ length: CODE_BITS + 2 }, (_, band) =>
  Math.round(((LOWEST_HZ * (HIGHEST_HZ / LOWEST_HZ) ** (band / (CODE_BITS + 1))) / RATE) * WINDOW),
);
const HANN = Float32Array.from({ length: WINDOW }, (_, at) => Math.sin((Math.PI * at) / WINDOW) ** 2);

/** The samples of the windows around some frames. */
async function samplesFor(readAudio: ReadAudio, first: number, count: number): Promise<Float32Array> {
  const wantedMs = first * FRAME_MS - HALF_WINDOW_MS;
  const startMs = Math.max(0, wantedMs);
  const heard = await readAudio({ startMs, endMs: (first + count) * FRAME_MS + HALF_WINDOW_MS });
  const samples = new Float32Array(count * HOP + WINDOW);
  let to = ((startMs - wantedMs) * RATE) / 1000;
  for (let at = 0; at + DECIMATION <= heard.length; at += DECIMATION)
    samples[to++] = heard[at]! + heard[at + 1]! + heard[at + 2]! + heard[at + 3]!;
  return samples;
}

export async function soundprintOf(
  readAudio: ReadAudio,
  durationMs: number,
  pacer: Pacer,
): Promise<Soundprint> {
  const frames = Math.ceil(durationMs / FRAME_MS);
  const print = { codes: new Uint16Array(frames), decibels: new Float32Array(frames) };
  const fft = new FFT(WINDOW);
  const [windowed, bins] = [new Float64Array(WINDOW), new Float64Array(2 * WINDOW)];
  const slopes = new Float64Array(LAG * CODE_BITS);

  function describe(frame: number) {
    fft.realTransform(bins, windowed);
    let [code, total, below] = [0, 1, 0];
    for (let band = 0; band <= CODE_BITS; band++) {
      let energy = 0;
      for (let bin = 2 * EDGES[band]!; bin < 2 * EDGES[band + 1]!; bin++) energy += bins[bin]! * bins[bin]!;
      total += energy;
      if (band > 0) {
        const at = (frame % LAG) * CODE_BITS + band - 1;
        code = (code << 1) | Number(energy - below > slopes[at]!);
        slopes[at] = energy - below;
      }
      below = energy;
    }
    print.codes[frame] = code;
    print.decibels[frame] = 10 * Math.log10(total);
  }

  for (let first = 0; first < frames; first += FRAMES_PER_READ) {
    const count = Math.min(FRAMES_PER_READ, frames - first);
    const samples = await samplesFor(readAudio, first, count);
    for (let index = 0; index < count; index++) {
      for (let at = 0; at < WINDOW; at++) windowed[at] = samples[index * HOP + at]! * HANN[at]!;
      describe(first + index);
      if (index % 32 === 0) await pacer.breathe();
    }
    pacer.report((first + count) / frames);
  }
  return print;
}
