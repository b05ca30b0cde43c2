import FFT from 'fft.js';
import type { Pacer } from '@/utils/pacer';
import { SAMPLE_RATE, type ReadAudio } from '../../model';

export const FRAME_MS = 20;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;

/** Power per frame in each band, lowest band first. */
export type Spectrum = Float32Array[];

/**
 * Formants lie under 4 kHz, so only that half of the signal is transformed, at half the sample rate.
 * The upper half holds friction alone, and two bands describe it.
 */
const EDGES_HZ = [90, 220, 340, 470, 620, 780, 970, 1190, 1440, 1720, 2030, 2400, 2840, 3340, 3900];
const FORMANT_BANDS = EDGES_HZ.length - 1;
export const BAND_COUNT = FORMANT_BANDS + 2;

const SIZE = 256;
const HOP = (FRAME_MS * SAMPLES_PER_MS) / 2;
const OVERHANG = (SIZE - HOP) / 2;
const EDGE_BINS = EDGES_HZ.map((hz) => Math.round((hz * SIZE * 2) / SAMPLE_RATE));
const WINDOW = Array.from({ length: SIZE }, (_, at) => Math.sin((Math.PI * (at + 0.5)) / SIZE) ** 1.5);
/** Bring both kinds of band to the mean square of the samples. */
const BIN_SCALE = 2 / (SIZE * WINDOW.reduce((total, weight) => total + weight * weight, 0));
const FRICTION_SCALE = 1 / (2 * HOP);
/** About the rounding noise of 16-bit samples. It keeps logarithms finite in digital silence. */
const LEAST_POWER = 0.01;

const STEP_FRAMES = 25;
const FILTER_REACH = 6;
const PADDING = 2 * OVERHANG + FILTER_REACH;

const fft = new FFT(SIZE);
const windowed = new Array<number>(SIZE).fill(0.5);
const bins = new Array<number>(2 * SIZE).fill(0.5);
const padded = new Int16Array(2 * (STEP_FRAMES * HOP + PADDING));
const lower = new Int32Array(STEP_FRAMES * HOP + 2 * OVERHANG);
const upper = new Int32Array(lower.length);

/** A half-band filter in whole numbers, which an interpreter handles fastest. */
function splitHalves(x: Int16Array, low: Int32Array, high: Int32Array): void {
  for (let out = 0, at = FILTER_REACH, count = low.length; out < count; out++, at += 2) {
    const sides =
      (150 * (x[at - 1]! + x[at + 1]!) - 25 * (x[at - 3]! + x[at + 3]!) + 3 * (x[at - 5]! + x[at + 5]!)) >> 8;
    low[out] = (x[at]! + sides) >> 1;
    high[out] = (x[at]! - sides) >> 1;
  }
}

function measureFrame(offset: number, spectrum: Spectrum, frame: number): void {
  const [input, output, weights, low, high] = [windowed, bins, WINDOW, lower, upper];
  for (let at = 0; at < 256; at++) input[at] = low[offset + at]! * weights[at]!;
  fft.realTransform(output, input);
  for (let band = 0; band < FORMANT_BANDS; band++) {
    let power = 0;
    for (let at = 2 * EDGE_BINS[band]!, end = 2 * EDGE_BINS[band + 1]!; at < end; at++)
      power += output[at]! * output[at]!;
    spectrum[band]![frame] = power * BIN_SCALE + LEAST_POWER;
  }
  // Halving the rate mirrors the upper half: differences keep 4 to 6 kHz, and sums 6 to 8 kHz.
  let differences = 0;
  let sums = 0;
  for (let at = offset + OVERHANG, end = at + HOP; at < end; at += 2) {
    const difference = high[at]! - high[at + 1]!;
    const total = high[at]! + high[at + 1]!;
    differences += difference * difference;
    sums += total * total;
  }
  spectrum[FORMANT_BANDS]![frame] = differences * FRICTION_SCALE + LEAST_POWER;
  spectrum[FORMANT_BANDS + 1]![frame] = sums * FRICTION_SCALE + LEAST_POWER;
}

/** Measures half a second from `firstFrame`, which begins at the sample `start`. */
function measureStep(samples: Int16Array, start: number, spectrum: Spectrum, firstFrame: number): void {
  const from = start - PADDING;
  padded.fill(0).set(samples.subarray(Math.max(0, from), from + padded.length), Math.max(0, -from));
  splitHalves(padded, lower, upper);
  const count = Math.min(STEP_FRAMES, frameCount(spectrum) - firstFrame);
  for (let frame = 0; frame < count; frame++) measureFrame(frame * HOP, spectrum, firstFrame + frame);
}

export const frameCount = (spectrum: Spectrum): number => spectrum[0]!.length;

const emptySpectrum = (durationMs: number): Spectrum =>
  Array.from({ length: BAND_COUNT }, () => new Float32Array(Math.ceil(durationMs / FRAME_MS)));

const READ_MS = 30_000;

/** Reads a recording a piece at a time. An hour's spectrum takes 12 MB. */
export async function readSpectrum(
  readAudio: ReadAudio,
  durationMs: number,
  pacer: Pacer,
): Promise<Spectrum> {
  const spectrum = emptySpectrum(durationMs);
  for (let pieceMs = 0; pieceMs < durationMs; pieceMs += READ_MS) {
    const startMs = Math.max(0, pieceMs - FRAME_MS);
    const samples = await readAudio({ startMs, endMs: Math.min(durationMs, pieceMs + READ_MS + FRAME_MS) });
    for (let ms = pieceMs; ms < Math.min(durationMs, pieceMs + READ_MS); ms += STEP_FRAMES * FRAME_MS) {
      measureStep(samples, (ms - startMs) * SAMPLES_PER_MS, spectrum, ms / FRAME_MS);
      await pacer.breathe();
      pacer.report(ms / durationMs);
    }
  }
  return spectrum;
}

const TO_DB = 10 / Math.LN10;

/** The level, in decibels per frame, of the bands that begin between two frequencies. */
export function levelsBetween(spectrum: Spectrum, fromHz: number, toHz: number): Float32Array {
  const levels = new Float32Array(frameCount(spectrum));
  const { length } = levels;
  [...EDGES_HZ, 6000].forEach((hz, band) => {
    if (hz < fromHz || hz >= toHz) return;
    const powers = spectrum[band]!;
    for (let at = 0; at < length; at++) levels[at]! += powers[at]!;
  });
  for (let at = 0; at < length; at++) levels[at] = TO_DB * Math.log(levels[at]!);
  return levels;
}

export const sliceSpectrum = (spectrum: Spectrum, from: number, to: number): Spectrum =>
  spectrum.map((band) => band.subarray(Math.max(0, from), to));
