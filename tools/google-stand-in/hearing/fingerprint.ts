import { SAMPLE_RATE } from '@/captions/model';

export const FRAME_MS = 20;
export const BANDS = 14;
const HOP = (SAMPLE_RATE * FRAME_MS) / 1000;
const LOWEST_HZ = 180;
const HIGHEST_HZ = 4200;
const SHARPNESS = 5;
/** Sound this far below the loud frames counts as silence, so that codec noise leaves no mark. */
const FLOOR = 10 ** (-28 / 10);
/** All speech rises and falls in every band at once, so most of that common movement is taken out. */
const COMMON_SHARE = 0.6;

/** How each band's level moves from frame to frame. Volume and lossy codecs leave it much as it was. */
export interface Fingerprint {
  frames: number;
  moves: Float32Array;
  /** `energy[n]` sums the squared moves of the first n frames. */
  energy: Float64Array;
}

function bandPowers(samples: Int16Array, frames: number): Float32Array {
  const powers = new Float32Array(frames * BANDS);
  for (let band = 0; band < BANDS; band++) {
    const hertz = LOWEST_HZ * (HIGHEST_HZ / LOWEST_HZ) ** (band / (BANDS - 1));
    const angle = (2 * Math.PI * hertz) / SAMPLE_RATE;
    const alpha = Math.sin(angle) / (2 * SHARPNESS);
    const gain = alpha / (1 + alpha);
    const a1 = (2 * Math.cos(angle)) / (1 + alpha);
    const a2 = (1 - alpha) / (1 + alpha);
    let y1 = 0;
    let y2 = 0;
    for (let frame = 0; frame < frames; frame++) {
      let power = 0;
      for (let i = Math.max(2, frame * HOP); i < (frame + 1) * HOP; i++) {
        // The tiny offset keeps the filter away from denormal numbers, which are slow.
        const y = gain * (samples[i]! - samples[i - 2]!) + a1 * y1 - a2 * y2 + 1e-9;
        y2 = y1;
        y1 = y;
        power += y * y;
      }
      powers[frame * BANDS + band] = power / HOP;
    }
  }
  return powers;
}

export function fingerprint(samples: Int16Array): Fingerprint {
  const frames = Math.floor(samples.length / HOP);
  const powers = bandPowers(samples, frames);
  const floor = (powers.slice().sort()[Math.floor(powers.length * 0.98)] ?? 0) * FLOOR + 1;
  const level = (at: number) => Math.log(powers[at]! + powers[at + BANDS]! + floor);
  const moves = new Float32Array(frames * BANDS);
  const energy = new Float64Array(frames + 1);
  for (let frame = 0; frame < frames; frame++) {
    let squares = 0;
    if (frame >= 2 && frame < frames - 2) {
      const row = moves.subarray(frame * BANDS, (frame + 1) * BANDS);
      let total = 0;
      for (let band = 0; band < BANDS; band++) {
        total += row[band] = level((frame + 1) * BANDS + band) - level((frame - 2) * BANDS + band);
      }
      for (let band = 0; band < BANDS; band++) {
        row[band]! -= (COMMON_SHARE * total) / BANDS;
        squares += row[band]! ** 2;
      }
    }
    energy[frame + 1] = energy[frame]! + squares;
  }
  return { frames, moves, energy };
}

export const energyIn = ({ energy }: Fingerprint, from: number, count: number): number =>
  energy[from + count]! - energy[from]!;

export function product(a: Fingerprint, aFrom: number, b: Fingerprint, bFrom: number, count: number): number {
  const left = a.moves;
  const right = b.moves;
  const end = (aFrom + count) * BANDS;
  let total = 0;
  for (let i = aFrom * BANDS, j = bFrom * BANDS; i < end; i++, j++) total += left[i]! * right[j]!;
  return total;
}
