import { SAMPLE_RATE, type Span } from '@/captions/model';
import type { LocalFile } from '@/types/files';
import { AUDIO_BITS_PER_SECOND } from '../outputPlan';
import { ffmpegBytes } from './execute';
import { type FFmpegRunner, INPUT_PIPE } from './runner';
import { timelineInputArgs } from './source';
import type { Stream, Streams } from './streams';

/** Decoders and resamplers need some sound on each side of the samples that count. */
const MARGIN_MS = 250;
const SPEECH_BITS_PER_SECOND = 24_000;

/** Fills gaps with silence and drops overlaps, so that counting samples from 0 tells the time. */
const FOLLOW_TIMESTAMPS = 'aresample=async=1:min_comp=0.00001:min_hard_comp=0.02:first_pts=0';

const samplesIn = (ms: number) => Math.round((ms * SAMPLE_RATE) / 1000);

export async function decodeAudio(
  runner: FFmpegRunner,
  file: LocalFile,
  streams: Streams,
  span: Span,
  signal?: AbortSignal,
): Promise<Int16Array> {
  const samples = new Int16Array(Math.max(0, samplesIn(span.endMs - span.startMs)));
  if (!streams.audio || samples.length === 0 || span.endMs <= 0) return samples;

  // A whole second falls on a sample at every rate, so neighbouring windows resample in step.
  const originSeconds = Math.max(0, Math.floor((span.startMs - MARGIN_MS) / 1000));
  const lead = samplesIn(span.startMs - originSeconds * 1000);
  const filters = [
    `atrim=start=${originSeconds}:end=${(span.endMs + MARGIN_MS) / 1000}`,
    `asetpts=PTS-round(${originSeconds}/TB)`,
    `${FOLLOW_TIMESTAMPS}:out_sample_rate=${streams.audio.sample_rate}`,
    `aresample=${SAMPLE_RATE}`,
  ];
  const bytes = await ffmpegBytes(runner, 'pcm', {
    args: [
      ...timelineInputArgs(file, streams, originSeconds - MARGIN_MS / 1000),
      ...['-map', `0:${streams.audio.index}`, '-af', filters.join(',')],
      ...['-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 's16le'],
    ],
    failure: 'media.errors.audioFailed',
    signal,
  });
  const wanted = bytes.subarray(Math.max(0, lead) * 2, (lead + samples.length) * 2);
  new Uint8Array(samples.buffer).set(wanted, Math.max(0, -lead) * 2);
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

/** An export's sound. AAC is copied, unless a smaller file was asked for and it is a large part of it. */
export function soundtrackArgs(audio: Stream | undefined, smaller: boolean): string[] {
  if (!audio) return [];
  const map = ['-map', `0:${audio.index}`];
  const tooLarge = smaller && (audio.bit_rate ?? Infinity) > AUDIO_BITS_PER_SECOND * 1.1;
  if (audio.codec_name === 'aac' && !tooLarge) return [...map, '-c:a', 'copy'];
  return [
    ...[...map, '-af', FOLLOW_TIMESTAMPS, '-c:a', 'aac'],
    ...['-ac', audio.channels === 1 ? '1' : '2', '-ar', audio.sample_rate === 44_100 ? '44100' : '48000'],
    ...['-b:a', String(AUDIO_BITS_PER_SECOND * (smaller ? 1 : 1.5))],
  ];
}
