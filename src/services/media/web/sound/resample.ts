/** Zero crossings of the filter on each side. With a Blackman window, 24 leave aliases over 70 dB down. */
const ZERO_CROSSINGS = 24;
/** The cut-off as a share of the lower Nyquist frequency, which lets the filter's slope end before it. */
const CUT_OFF = 0.89;

const greatestDivisor = (a: number, b: number): number => (b ? greatestDivisor(b, a % b) : a);

export interface Resampler {
  /** The input samples, end exclusive, that output samples `from` to `to` depend on. */
  inputRange(from: number, to: number): [from: number, to: number];
  /** `input` holds exactly that range. */
  run(input: Float32Array, from: number, to: number): Float32Array;
}

/**
 * A windowed-sinc resampler without state: an output sample depends only on its index, so windows that are
 * read apart join exactly. Mediabunny's own interpolates linearly, which folds high notes into speech.
 */
export function createResampler(inputRate: number, outputRate: number): Resampler {
  if (inputRate === outputRate) return { inputRange: (from, to) => [from, to], run: (input) => input };

  const divisor = greatestDivisor(inputRate, outputRate);
  const phases = outputRate / divisor;
  const step = inputRate / divisor;
  const band = CUT_OFF * Math.min(1, outputRate / inputRate);
  const reach = Math.ceil(ZERO_CROSSINGS / band);
  const taps = 2 * reach;

  const weights = new Float32Array(phases * taps).map((_, i) => {
    const distance = (i % taps) - reach + 1 - Math.floor(i / taps) / phases;
    const angle = (Math.PI * distance) / reach;
    const window = 0.42 + 0.5 * Math.cos(angle) + 0.08 * Math.cos(2 * angle);
    return distance ? (window * Math.sin(Math.PI * band * distance)) / (Math.PI * distance) : band;
  });
  const firstTap = (index: number) => Math.floor((index * step) / phases) - reach + 1;

  return {
    inputRange: (from, to) => [firstTap(from), firstTap(to - 1) + taps],
    run(input, from, to) {
      const output = new Float32Array(to - from);
      const origin = firstTap(from);
      for (let index = from; index < to; index++) {
        const at = firstTap(index) - origin;
        const row = ((((index * step) % phases) + phases) % phases) * taps;
        let even = 0;
        let odd = 0;
        for (let tap = 0; tap < taps; tap += 2) {
          even += input[at + tap]! * weights[row + tap]!;
          odd += input[at + tap + 1]! * weights[row + tap + 1]!;
        }
        output[index - from] = even + odd;
      }
      return output;
    },
  };
}
