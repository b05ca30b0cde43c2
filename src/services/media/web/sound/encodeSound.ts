import {
  AudioSample,
  AudioSampleSource,
  EncodedPacketSink,
  type InputAudioTrack,
  Mp4OutputFormat,
  Quality,
} from 'mediabunny';
import type { LocalFile } from '@/types/files';
import { AppError, throwIfCancelled } from '@/utils/errors';
import { createPacer } from '@/utils/pacer';
import { type EncodedSound, fadesOf, type SoundTrack } from '../../plan';
import type { Watch } from '../../types';
import type { Source } from '../reading/probe';
import { writeFile } from '../writing/writeFile';
import { type Blocks, integratedLoudness, limited } from './loudness';
import { soundReader } from './readSound';

export const AAC_FRAME = 1024;
/** Each block starts a decoder, and is held in memory. */
const BLOCK_SECONDS = 5;
/** The encoder is fed this much at a time. */
const STEP = 16 * AAC_FRAME;
const BIT_RATE_PACKETS = 500;

/** A broadcast's AAC names its rate and channels in each packet's header, and may change them. */
async function keepsItsFormat(track: InputAudioTrack): Promise<boolean> {
  if ((await track.getDecoderConfig())?.description) return true;
  let format: number | undefined;
  for await (const { data } of new EncodedPacketSink(track).packets()) {
    const stated = (data[2]! << 2) | (data[3]! >> 6);
    if (stated !== (format ??= stated)) return false;
  }
  return true;
}

export const describeTrack = async (track: InputAudioTrack): Promise<SoundTrack> => ({
  copyable: (await track.getCodec()) === 'aac' && (await keepsItsFormat(track)),
  sampleRate: await track.getSampleRate(),
  channels: await track.getNumberOfChannels(),
  bitsPerSecond: (await track.computePacketStats(BIT_RATE_PACKETS)).averageBitrate,
});

/** Fades the part of a block that lies within `length` samples of `edge`, which is counted from its start. */
function fade(plane: Float32Array, edge: number, length: number) {
  for (let at = Math.max(0, edge - length); at < Math.min(plane.length, edge + length); at++) {
    plane[at]! *= Math.abs(at + 0.5 - edge) / length;
  }
}

/** The kept ranges, one after another. Each is placed by its own output time, so rounding never adds up. */
async function* keptSound(source: Source, sound: EncodedSound, signal?: AbortSignal): Blocks {
  const { sampleRate } = sound;
  const samplesIn = (ms: number) => Math.round((ms * sampleRate) / 1000);
  const tracks = sound.tracks.map((index) => source.sounds[index]!);
  const read = soundReader(tracks, sampleRate, sound.channels, createPacer({ signal }));
  for (const range of sound.ranges) {
    const first = samplesIn(source.start * 1000 + range.startMs);
    const last = first + samplesIn(range.outputMs + range.endMs - range.startMs) - samplesIn(range.outputMs);
    const { inMs, outMs } = fadesOf(range, sound.sourceMs);
    for (let from = first; from < last; from += BLOCK_SECONDS * sampleRate) {
      const planes = await read(from, Math.min(last, from + BLOCK_SECONDS * sampleRate));
      for (const plane of planes) {
        fade(plane, first - from, samplesIn(inMs));
        fade(plane, last - from, samplesIn(outMs));
      }
      yield planes;
    }
  }
}

function finishedSound(source: Source, sound: EncodedSound, gainDb: number, signal?: AbortSignal): Blocks {
  const kept = keptSound(source, sound, signal);
  return sound.ceilingDb === undefined ? kept : limited(kept, sound.sampleRate, gainDb, sound.ceilingDb);
}

export const measureLoudness = (source: Source, sound: EncodedSound, gainDb: number, signal?: AbortSignal) =>
  integratedLoudness(finishedSound(source, sound, gainDb, signal), sound.sampleRate);

/** An M4A of mono or stereo AAC, which plays wherever MP4 does. */
export async function encodeSound(
  source: Source,
  sound: EncodedSound,
  gainDb: number,
  { signal }: Watch,
): Promise<LocalFile> {
  // Few browsers encode AAC, and those that do delay it by an amount that they don't report.
  const { registerAacEncoder } = await import('@mediabunny/aac-encoder').catch((cause) =>
    Promise.reject(new AppError('exports.errors.soundEncoderMissing', {}, { cause })),
  );
  registerAacEncoder();

  const { sampleRate, channels: numberOfChannels } = sound;
  return writeFile(new Mp4OutputFormat({ fastStart: false }), async (output) => {
    const track = new AudioSampleSource({
      codec: 'aac',
      quality: new Quality({ bitrate: sound.bitsPerSecond }),
    });
    output.addAudioTrack(track);
    await output.start();
    let written = 0;
    for await (const planes of finishedSound(source, sound, gainDb, signal)) {
      for (let at = 0; at < planes[0]!.length; at += STEP) {
        throwIfCancelled(signal);
        const length = Math.min(STEP, planes[0]!.length - at);
        const data = new Float32Array(length * numberOfChannels);
        planes.forEach((plane, channel) => data.set(plane.subarray(at, at + length), channel * length));
        const timestamp = written / sampleRate;
        const sample = new AudioSample({
          data,
          format: 'f32-planar',
          numberOfChannels,
          sampleRate,
          timestamp,
        });
        await track.add(sample).finally(() => sample.close());
        written += length;
      }
    }
  });
}
