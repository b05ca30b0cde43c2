import type { InputAudioTrack } from 'mediabunny';
import { AppError } from '@/utils/errors';
import { sum } from '@/utils/numbers';
import { createPacer } from '@/utils/pacer';
import { createResampler, type Resampler } from './resample';
import { timedSound } from './timedSound';

/** More than the resampler reaches on either side. */
const MARGIN_SECONDS = 0.02;
/** Output samples that are resampled between two chances for the page to draw. */
const PIECE = 1024;
const SIDE = Math.SQRT1_2;
/** Each channel's share of the left and right speakers, in WebCodecs' order for that number of channels. */
const LEFT = [1, 0];
const RIGHT = [0, 1];
const CENTRE = [SIDE, SIDE];
const BASS = [0, 0];
const REAR = [
  [SIDE, 0],
  [0, SIDE],
];
const LAYOUTS: Record<number, number[][]> = {
  2: [LEFT, RIGHT],
  3: [LEFT, RIGHT, CENTRE],
  4: [LEFT, RIGHT, ...REAR],
  5: [LEFT, RIGHT, CENTRE, ...REAR],
  6: [LEFT, RIGHT, CENTRE, BASS, ...REAR],
  8: [LEFT, RIGHT, CENTRE, BASS, ...REAR, ...REAR],
};

/** For each output channel, the weight of each input channel. They sum to 1, so a mix cannot clip. */
function mixOf(inputChannels: number, outputChannels: number): number[][] {
  const layout = LAYOUTS[inputChannels] ?? Array.from({ length: inputChannels }, () => CENTRE);
  return Array.from({ length: outputChannels }, (_, side) => {
    const shares = layout.map((pair) => (outputChannels === 1 ? pair[0]! + pair[1]! : pair[side]!));
    const total = sum(shares);
    return shares.map((share) => share / total);
  });
}

/**
 * Reads a track at another rate, as one or two channels. Samples are addressed by their index on the
 * timeline, and are silent wherever the track has none.
 */
export function soundReader(
  track: InputAudioTrack,
  sampleRate: number,
  channels: 1 | 2,
  pacer = createPacer(),
) {
  let resampler: Resampler | undefined;

  async function resampled(plane: Float32Array, from: number, to: number): Promise<Float32Array> {
    const output = new Float32Array(to - from);
    const [origin] = resampler!.inputRange(from, to);
    for (let at = from; at < to; at += PIECE) {
      await pacer.breathe();
      const end = Math.min(to, at + PIECE);
      const [first, last] = resampler!.inputRange(at, end);
      output.set(resampler!.run(plane.subarray(first - origin, last - origin), at, end), at - from);
    }
    return output;
  }

  async function read(from: number, to: number): Promise<Float32Array[]> {
    let mixed: Float32Array[] | undefined;
    const samples = timedSound(track, from / sampleRate - MARGIN_SECONDS, to / sampleRate + MARGIN_SECONDS);
    for await (const sample of samples) {
      await pacer.breathe();
      // HE-AAC decodes at twice the rate that its header states.
      resampler ??= createResampler(sample.sampleRate, sampleRate);
      const [first, last] = resampler.inputRange(from, to);
      mixed ??= Array.from({ length: channels }, () => new Float32Array(last - first));
      const at = Math.round(sample.timestamp * sample.sampleRate) - first;
      const begin = Math.max(0, -at);
      const end = Math.min(sample.numberOfFrames, last - first - at);
      if (begin >= end) continue;
      const plane = new Float32Array(sample.numberOfFrames);
      const mix = mixOf(sample.numberOfChannels, channels);
      for (const target of mixed) target.fill(0, at + begin, at + end);
      for (let channel = 0; channel < sample.numberOfChannels; channel++) {
        sample.copyTo(plane, { planeIndex: channel, format: 'f32-planar' });
        mixed.forEach((target, side) => {
          const weight = mix[side]![channel]!;
          for (let i = begin; i < end; i++) target[at + i]! += plane[i]! * weight;
        });
      }
    }
    if (!mixed) return Array.from({ length: channels }, () => new Float32Array(to - from));
    return Promise.all(mixed.map((plane) => resampled(plane, from, to)));
  }

  return (from: number, to: number) =>
    read(from, to).catch((cause) => Promise.reject(new AppError('media.errors.audioFailed', {}, { cause })));
}
