import type { AudioSample, InputAudioTrack } from 'mediabunny';
import { AppError, isCancelled } from '@/utils/errors';
import { sum } from '@/utils/numbers';
import { createPacer } from '@/utils/pacer';
import { channelsCancel } from '../../plan';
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
  3: [LEFT, RIGHT, CENTRE],
  4: [LEFT, RIGHT, ...REAR],
  5: [LEFT, RIGHT, CENTRE, ...REAR],
  6: [LEFT, RIGHT, CENTRE, BASS, ...REAR],
  8: [LEFT, RIGHT, CENTRE, BASS, ...REAR, ...REAR],
};

/** Writes a sample into the left and right planes, from `at` on. A side's weights sum to 1, so none clips. */
function mixInto(sides: Float32Array[], sample: AudioSample, at: number) {
  const begin = Math.max(0, -at);
  const end = Math.min(sample.numberOfFrames, sides[0]!.length - at);
  if (begin >= end) return;
  const planes = Array.from({ length: sample.numberOfChannels }, (_, planeIndex) => {
    const plane = new Float32Array(sample.numberOfFrames);
    sample.copyTo(plane, { planeIndex, format: 'f32-planar' });
    return plane.subarray(begin, end);
  });
  sides.forEach((side, index) => {
    if (planes.length <= 2) return side.set(planes[index] ?? planes[0]!, at + begin);
    const shares = planes.map((_, channel) => (LAYOUTS[planes.length]?.[channel] ?? CENTRE)[index]!);
    const target = side.subarray(at + begin, at + end).fill(0);
    planes.forEach((plane, channel) => addTo(target, plane, shares[channel]! / sum(shares)));
  });
}

function addTo(target: Float32Array, source: Float32Array, weight = 1) {
  for (let at = 0; at < source.length; at++) target[at]! += source[at]! * weight;
}

function monoOf([left, right]: Float32Array[]): Float32Array {
  const mono = new Float32Array(left!.length);
  addTo(mono, left!, 0.5);
  addTo(mono, right!, channelsCancel(left!, right!) ? -0.5 : 0.5);
  return mono;
}

/**
 * Reads the sum of some tracks at another rate, as one or two channels. Samples are addressed by their index on
 * the file's clock, and are silent wherever the tracks have none.
 */
export function soundReader(
  tracks: InputAudioTrack[],
  sampleRate: number,
  channels: 1 | 2,
  pacer = createPacer(),
) {
  const resamplers = new Map<number, Resampler>();
  function resamplerFrom(rate: number) {
    if (!resamplers.has(rate)) resamplers.set(rate, createResampler(rate, sampleRate));
    return resamplers.get(rate)!;
  }

  /** Left and right, at each rate that the track has there: a broadcast can change it, and HE-AAC misstates it. */
  async function decode(track: InputAudioTrack, from: number, to: number) {
    const byRate = new Map<number, Float32Array[]>();
    for await (const sample of timedSound(
      track,
      from / sampleRate - MARGIN_SECONDS,
      to / sampleRate + MARGIN_SECONDS,
    )) {
      await pacer.breathe();
      const rate = sample.sampleRate;
      const [first, last] = resamplerFrom(rate).inputRange(from, to);
      if (!byRate.has(rate))
        byRate.set(rate, [new Float32Array(last - first), new Float32Array(last - first)]);
      mixInto(byRate.get(rate)!, sample, Math.round(sample.timestamp * rate) - first);
    }
    return byRate;
  }

  async function addResampled(target: Float32Array, plane: Float32Array, resampler: Resampler, from: number) {
    const to = from + target.length;
    const [origin] = resampler.inputRange(from, to);
    for (let at = from; at < to; at += PIECE) {
      await pacer.breathe();
      const end = Math.min(to, at + PIECE);
      const [first, last] = resampler.inputRange(at, end);
      addTo(
        target.subarray(at - from),
        resampler.run(plane.subarray(first - origin, last - origin), at, end),
      );
    }
  }

  async function read(from: number, to: number): Promise<Float32Array[]> {
    const output = Array.from({ length: channels }, () => new Float32Array(to - from));
    for (const track of tracks) {
      for (const [rate, sides] of await decode(track, from, to)) {
        for (const [channel, plane] of (channels === 1 ? [monoOf(sides)] : sides).entries()) {
          await addResampled(output[channel]!, plane, resamplerFrom(rate), from);
        }
      }
    }
    return output;
  }

  return (from: number, to: number) =>
    read(from, to).catch((cause) =>
      Promise.reject(
        isCancelled(cause) ? (cause as Error) : new AppError('media.errors.audioFailed', {}, { cause }),
      ),
    );
}
