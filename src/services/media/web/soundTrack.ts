import {
  AudioSample,
  AudioSampleSource,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  type InputAudioTrack,
  type Output,
  Quality,
} from 'mediabunny';
import { AppError } from '@/utils/errors';
import { soundReader } from './readSound';
import type { Stretch } from './stretches';

/** Adds a track to the output. Each step of the result writes a little of it and gives the time reached. */
export type AddSound = (output: Output) => Promise<AsyncGenerator<number, void>>;

const AAC_FRAME = 1024;
/** An AAC frame needs the one before it. The output's edit list hides what lies before time 0. */
const LEAD_IN_SECONDS = 0.1;
const BLOCK_SECONDS = 5;

/** The source's AAC packets, untouched. The output starts where the stretch does. */
export const copiedSound =
  (track: InputAudioTrack, { from: start, to: end }: Stretch): AddSound =>
  async (output) => {
    const source = new EncodedAudioPacketSource('aac');
    const { packetCount } = await track.computePacketStats();

    // The muxer may fill gaps with packets of silence.
    const room = Math.ceil(((end - start) * (await track.getSampleRate())) / AAC_FRAME);
    output.addAudioTrack(source, { maximumPacketCount: Math.max(packetCount, room) + 16 });
    const decoderConfig = (await track.getDecoderConfig())!;

    return (async function* () {
      for await (const packet of new EncodedPacketSink(track).packets()) {
        const timestamp = packet.timestamp - start;
        if (timestamp < -LEAD_IN_SECONDS) continue;
        if (packet.timestamp >= end) break;
        await source.add(packet.clone({ timestamp }), { decoderConfig });
        yield timestamp;
      }
      source.close();
    })();
  };

/** Mono or stereo AAC, which plays wherever MP4 does. */
export const encodedSound =
  (track: InputAudioTrack, { from: start, to: end }: Stretch, bitsPerSecond: number): AddSound =>
  async (output) => {
    // Few browsers encode AAC, and those that do delay it by an amount that they don't report.
    const { registerAacEncoder } = await import('@mediabunny/aac-encoder').catch((cause) =>
      Promise.reject(new AppError('exports.errors.soundEncoderMissing', {}, { cause })),
    );
    registerAacEncoder();

    const sampleRate = (await track.getSampleRate()) === 44_100 ? 44_100 : 48_000;
    const numberOfChannels = (await track.getNumberOfChannels()) === 1 ? 1 : 2;
    const first = Math.round(start * sampleRate);
    const last = Math.round(end * sampleRate);
    const read = soundReader(track, sampleRate, numberOfChannels);
    const source = new AudioSampleSource({ codec: 'aac', quality: new Quality({ bitrate: bitsPerSecond }) });
    output.addAudioTrack(source, { maximumPacketCount: Math.ceil((last - first) / AAC_FRAME) + 16 });

    return (async function* () {
      const block = BLOCK_SECONDS * sampleRate;
      const step = 8 * AAC_FRAME;
      for (let from = first; from < last; from += block) {
        const planes = await read(from, Math.min(last, from + block));
        for (let at = 0; at < planes[0]!.length; at += step) {
          const pieces = planes.map((plane) => plane.subarray(at, at + step));
          const data = new Float32Array(pieces[0]!.length * numberOfChannels);
          pieces.forEach((piece, channel) => data.set(piece, channel * piece.length));
          const timestamp = (from + at - first) / sampleRate;
          const sample = new AudioSample({
            data,
            format: 'f32-planar',
            numberOfChannels,
            sampleRate,
            timestamp,
          });
          await source.add(sample).finally(() => sample.close());
          yield timestamp;
        }
      }
    })();
  };
