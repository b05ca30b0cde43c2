import { SAMPLE_RATE, type Span } from '@/captions/model';
import { clamp } from '@/utils/numbers';
import { channelsCancel, chosenTracks } from '../plan';
import { fileArg } from './args';
import { ffmpegBytes, withScratch } from './execute';
import { type FFmpegRunner, INPUT_PIPE } from './runner';
import { soundOriginSeconds, timedSoundFilters, withSoundInput } from './soundInput';
import type { OpenFile } from './source';
import type { Stream } from './streams';

const SPEECH_BITS_PER_SECOND = 24_000;
/** Enough of a voice to tell whether left and right oppose each other. */
const COMPARING_RATE = 2000;
const DIFFERENCE = 'aformat=channel_layouts=stereo,pan=mono|c0=0.5*c0-0.5*c1';

const samplesIn = (ms: number) => Math.round((ms * SAMPLE_RATE) / 1000);
const asSamples = (bytes: Uint8Array) => new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length >> 1);

/** One track as mono, from `soundOriginSeconds` on. */
function decodeTrack(
  runner: FFmpegRunner,
  source: OpenFile,
  track: Stream,
  span: Span,
  signal?: AbortSignal,
) {
  return withSoundInput(runner, source, [track], span, signal, (input, [stream]) =>
    withScratch(runner, async (scratch) => {
      const timed = timedSoundFilters(span, track.sample_rate!);
      const output = (filters: string[], channels: number, rate: number) => [
        ...['-map', stream!, '-af', [timed, ...filters, `aresample=${rate}`].join(',')],
        ...['-ac', String(channels), '-ar', String(rate), '-f', 's16le'],
      ];
      const decode = async (args: string[]) =>
        asSamples(
          await ffmpegBytes(runner, 'pcm', {
            args: [...input, ...args],
            failure: 'media.errors.audioFailed',
            signal,
          }),
        );
      if (track.channels === 1) return decode(output([], 1, SAMPLE_RATE));

      // Mixing in JavaScript would take a phone seconds, so FFmpeg mixes and also gives a little to judge by.
      const pair = scratch('pcm');
      const sum = await decode([
        ...output([], 2, COMPARING_RATE),
        fileArg(pair),
        ...output([], 1, SAMPLE_RATE),
      ]);
      const both = asSamples(await pair.bytes());
      return channelsCancel(both, both.subarray(1), 2) ? decode(output([DIFFERENCE], 1, SAMPLE_RATE)) : sum;
    }),
  );
}

export async function decodeAudio(
  runner: FFmpegRunner,
  source: OpenFile,
  span: Span,
  signal?: AbortSignal,
  track?: number,
): Promise<Int16Array> {
  const samples = new Int16Array(Math.max(0, samplesIn(span.endMs - span.startMs)));
  if (samples.length === 0 || span.endMs <= 0) return samples;
  const lead = samplesIn(span.startMs - soundOriginSeconds(span) * 1000);
  const offset = Math.max(0, -lead);
  for (const [count, index] of chosenTracks(source.sounds.length, track).entries()) {
    const decoded = await decodeTrack(runner, source, source.sounds[index]!, span, signal);
    const wanted = decoded.subarray(Math.max(0, lead), lead + samples.length);
    if (count === 0) samples.set(wanted, offset);
    else {
      for (let at = 0; at < wanted.length; at++)
        samples[offset + at] = clamp(samples[offset + at]! + wanted[at]!, -32_768, 32_767);
    }
  }
  return samples;
}

/** M4A rather than bare AAC, because it tells the decoder to skip the encoder's 64 ms of lead-in. */
export async function encodeSpeech(runner: FFmpegRunner, samples: Int16Array, signal?: AbortSignal) {
  const bytes = await ffmpegBytes(runner, 'm4a', {
    args: [
      ...['-f', 's16le', '-ar', String(SAMPLE_RATE), '-ac', '1', '-i', INPUT_PIPE],
      ...['-c:a', 'aac', '-b:a', String(SPEECH_BITS_PER_SECOND)],
      ...['-movflags', '+faststart', '-f', 'ipod'],
    ],
    input: [new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength)],
    failure: 'media.errors.audioFailed',
    signal,
  });
  return { bytes, mimeType: 'audio/m4a' };
}
