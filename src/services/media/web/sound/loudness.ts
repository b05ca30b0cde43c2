import { sum } from '@/utils/numbers';
import { LOUDNESS } from '../../plan';

/** Sound in stretches of any length, each with a plane for every channel. */
export type Blocks = AsyncIterable<Float32Array[]>;

type Biquad = [b0: number, b1: number, b2: number, a1: number, a2: number];

/** ITU-R BS.1770's weighting for the ear, a shelf and then a high pass, at any sample rate. */
function weighting(sampleRate: number): Biquad[] {
  function filter(hertz: number, q: number, numerator: (k: number, a0: number) => number[]) {
    const k = Math.tan((Math.PI * hertz) / sampleRate);
    const a0 = 1 + k / q + k * k;
    return [...numerator(k, a0), (2 * (k * k - 1)) / a0, (1 - k / q + k * k) / a0] as Biquad;
  }
  const [high, middle, q] = [1.584864701130855, 1.258720930232562, 0.7071752369554196];
  return [
    filter(1681.974450955533, q, (k, a0) =>
      [high + (middle * k) / q + k * k, 2 * (k * k - high), high - (middle * k) / q + k * k].map(
        (b) => b / a0,
      ),
    ),
    filter(38.13547087602444, 0.5003270373238773, () => [1, -2, 1]),
  ];
}

/** Filters in place, going on from `state`. */
function runFilter(samples: Float32Array, [b0, b1, b2, a1, a2]: Biquad, state: Float64Array) {
  let [first, second] = [state[0]!, state[1]!];
  for (let at = 0; at < samples.length; at++) {
    const input = samples[at]!;
    const output = b0 * input + first;
    // The tiny term keeps silence from decaying into subnormal numbers, which are slow.
    first = b1 * input - a1 * output + second + 1e-20;
    second = b2 * input - a2 * output;
    samples[at] = output;
  }
  state.set([first, second]);
}

const lufsOf = (powers: number[]) => -0.691 + 10 * Math.log10(sum(powers) / (powers.length || 1));

/** The integrated loudness in LUFS, gated as BS.1770 says. It overwrites the blocks. */
export async function integratedLoudness(blocks: Blocks, sampleRate: number): Promise<number> {
  const filters = weighting(sampleRate);
  const states = [0, 1].map(() => filters.map(() => new Float64Array(2)));
  const step = sampleRate / 10;
  const energies: number[] = [];
  let position = 0;
  for await (const planes of blocks) {
    planes.forEach((plane, channel) => {
      filters.forEach((filter, index) => runFilter(plane, filter, states[channel]![index]!));
      for (let at = 0; at < plane.length;) {
        const index = Math.floor((position + at) / step);
        let energy = energies[index] ?? 0;
        for (const end = Math.min(plane.length, (index + 1) * step - position); at < end; at++)
          energy += plane[at]! * plane[at]!;
        energies[index] = energy;
      }
    });
    position += planes[0]!.length;
  }
  // Windows of 400 ms, every 100 ms.
  const length = Math.max(0, Math.floor(position / step) - 3);
  const powers = Array.from({ length }, (_, at) => sum(energies.slice(at, at + 4)) / (4 * step));
  const audible = powers.filter((power) => lufsOf([power]) > -70);
  const gate = lufsOf(audible) - 10;
  return lufsOf(audible.filter((power) => lufsOf([power]) > gate));
}

/** The most gain that each sample may have, falling in time for every peak. */
function headroomOf(planes: Float32Array[], gain: number, ceiling: number, fall: number): Float32Array {
  const [left, right] = [planes[0]!, planes.at(-1)!];
  const shares = new Float32Array(left.length);
  for (let at = left.length - 1, share = 1; at >= 0; at--) {
    const peak = Math.max(Math.abs(left[at]!), Math.abs(right[at]!)) * gain;
    shares[at] = share = Math.min(1, share * fall, peak > ceiling ? ceiling / peak : 1);
  }
  return shares;
}

/** Amplifies sound and holds its samples under a ceiling, without delaying it. */
export async function* limited(
  blocks: Blocks,
  sampleRate: number,
  gainDb: number,
  ceilingDb: number,
): Blocks {
  const [gain, ceiling] = [10 ** (gainDb / 20), 10 ** (ceilingDb / 20)];
  const attack = Math.round((LOUDNESS.attackMs * sampleRate) / 1000);
  // The gain can fall by 12 dB within the attack, and by 48 dB within the sound that is held back.
  const [fall, ahead] = [4 ** (1 / attack), 4 * attack];
  const recovery = 1000 / (LOUDNESS.releaseMs * sampleRate);
  let lastShare = 1;

  function limit(planes: Float32Array[], length: number) {
    const shares = headroomOf(planes, gain, ceiling, fall);
    let share = lastShare;
    for (let at = 0; at < length; at++)
      shares[at] = share = Math.min(shares[at]!, share + (1 - share) * recovery);
    lastShare = share;
    return planes.map((plane) => {
      for (let at = 0; at < length; at++) plane[at]! *= shares[at]! * gain;
      return plane.subarray(0, length);
    });
  }

  let held: Float32Array[] = [];
  for await (const block of blocks) {
    const planes = block.map((plane, channel) => {
      const joined = new Float32Array((held[channel]?.length ?? 0) + plane.length);
      joined.set(held[channel] ?? []);
      joined.set(plane, joined.length - plane.length);
      return joined;
    });
    const ready = Math.max(0, planes[0]!.length - ahead);
    held = planes.map((plane) => plane.slice(ready));
    if (ready) yield limit(planes, ready);
  }
  if (held[0]?.length) yield limit(held, held[0].length);
}
