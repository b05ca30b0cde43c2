import type { Span } from '@/captions/model';
import { fileArg, secondsArg } from './args';
import { failedWith, ffmpegFile } from './execute';
import type { FFmpegRunner } from './runner';
import { type OpenFile, timelineInputArgs } from './source';
import type { Stream } from './streams';

/** Decoders and resamplers need some sound on each side of the samples that count. */
const MARGIN_MS = 250;
/** Makes FFmpeg fail where a sound changes its rate or channels. Otherwise its filters would start over there. */
export const STEADY_SOUND = ['-reinit_filter:a', '0'];

/** A whole second falls on a sample at every rate, so neighbouring windows resample in step. */
export const soundOriginSeconds = ({ startMs }: Span): number =>
  Math.max(0, Math.floor((startMs - MARGIN_MS) / 1000));

const endSecondsOf = ({ endMs }: Span) => (endMs + MARGIN_MS) / 1000;

/** Gives a span's sound from its origin. Gaps become silence and overlaps go, so counting samples tells the time. */
export const timedSoundFilters = (span: Span, sampleRate: number): string =>
  [
    `atrim=start=${soundOriginSeconds(span)}:end=${endSecondsOf(span)}`,
    `asetpts=PTS-round(${soundOriginSeconds(span)}/TB)`,
    `aresample=async=1:min_comp=0.00001:min_hard_comp=0.02:first_pts=0:rematrix_maxval=1:out_sample_rate=${sampleRate}`,
  ].join(',');

/**
 * Lends `work` the arguments that open a span of some tracks, and each track's name in them. Where a track turns out
 * to change its rate or channels, `work` runs again on a steady copy.
 */
export async function withSoundInput<T>(
  runner: FFmpegRunner,
  source: OpenFile,
  tracks: readonly Stream[],
  span: Span,
  signal: AbortSignal | undefined,
  work: (input: string[], streams: string[]) => Promise<T>,
): Promise<T> {
  const input = [
    // A transport stream times only some packets, and FFmpeg would time the rest by the sound's first rate.
    ...(source.container === 'mpegts' ? ['-fflags', '+nofillin'] : []),
    ...timelineInputArgs(source, soundOriginSeconds(span) - MARGIN_MS / 1000),
  ];
  const streams = tracks.map(({ index }) => `0:${index}`);
  try {
    return await work([...STEADY_SOUND, ...input], streams);
  } catch (error) {
    if (!failedWith(error, /Changing audio frame properties/)) throw error;
  }
  const copy = await ffmpegFile(runner, 'mka', {
    args: [
      ...[...input, ...streams.flatMap((stream) => ['-map', stream])],
      ...['-to', secondsArg(endSecondsOf(span)), '-ac', '2', '-ar', '48000', '-c:a', 'pcm_s16le'],
      ...['-avoid_negative_ts', 'disabled', '-f', 'matroska'],
    ],
    failure: 'media.errors.audioFailed',
    signal,
  });
  try {
    return await work(
      ['-copyts', '-i', fileArg(copy)],
      tracks.map((_, index) => `0:${index}`),
    );
  } finally {
    runner.remove(copy);
  }
}
