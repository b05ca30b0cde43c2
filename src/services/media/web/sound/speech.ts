import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  canEncodeAudio,
  OggOutputFormat,
  Output,
  Quality,
  WavOutputFormat,
} from 'mediabunny';
import { SAMPLE_RATE, type Span } from '@/captions/model';
import type { LocalFile } from '@/types/files';
import { throwIfCancelled } from '@/utils/errors';
import { clamp } from '@/utils/numbers';
import { createPacer } from '@/utils/pacer';
import { chosenTracks } from '../../plan';
import { soundTracksOf, startOf } from '../reading/input';
import { withKeptInput } from '../reading/keptInput';
import { soundReader } from './readSound';

/** Bounds memory. */
const BLOCK = 10 * SAMPLE_RATE;
const SPEECH_BITS_PER_SECOND = 32_000;

export const decodeAudio = (
  file: LocalFile,
  span: Span,
  signal?: AbortSignal,
  track?: number,
): Promise<Int16Array> =>
  withKeptInput(file, signal, async (input) => {
    const first = Math.round(((await startOf(input)) + span.startMs / 1000) * SAMPLE_RATE);
    const samples = new Int16Array(Math.round(((span.endMs - span.startMs) * SAMPLE_RATE) / 1000));
    const all = await soundTracksOf(input);
    const tracks = chosenTracks(all.length, track).map((index) => all[index]!);
    const read = soundReader(tracks, SAMPLE_RATE, 1, createPacer({ signal }));
    for (let at = 0; at < samples.length; at += BLOCK) {
      const [mono] = await read(first + at, first + Math.min(samples.length, at + BLOCK));
      for (let i = 0; i < mono!.length; i++) {
        samples[at + i] = clamp(Math.round(mono![i]! * 32768), -32768, 32767);
      }
    }
    return samples;
  });

/** Opus in Ogg, or WAV in a browser that has no Opus encoder. */
export async function encodeSpeech(samples: Int16Array, signal?: AbortSignal) {
  const shape = { numberOfChannels: 1, sampleRate: SAMPLE_RATE };
  const quality = new Quality({ bitrate: SPEECH_BITS_PER_SECOND });
  const opus = await canEncodeAudio('opus', { ...shape, quality });
  const target = new BufferTarget();
  const output = new Output({ format: opus ? new OggOutputFormat() : new WavOutputFormat(), target });
  const source = new AudioSampleSource(opus ? { codec: 'opus', quality } : { codec: 'pcm-s16' });
  output.addAudioTrack(source);
  try {
    await output.start();
    for (let at = 0; at < samples.length; at += SAMPLE_RATE) {
      throwIfCancelled(signal);
      const data = samples.slice(at, at + SAMPLE_RATE);
      const sample = new AudioSample({ ...shape, data, format: 's16', timestamp: at / SAMPLE_RATE });
      await source.add(sample).finally(() => sample.close());
    }
    await output.finalize();
  } catch (error) {
    await output.cancel();
    throw error;
  }
  return { bytes: new Uint8Array(target.buffer!), mimeType: opus ? 'audio/ogg' : 'audio/wav' };
}
