import type { LocalFile } from '@/types/files';
import type { VideoInfo } from '@/types/video';
import { AppError } from '@/utils/errors';
import { inputArgs, secondsArg } from './args';
import { ffprobeText } from './execute';
import type { FFmpegRunner } from './runner';
import type { Stream, Streams } from './streams';

/** Its picture is in a colour space that only Dolby's own metadata turns into anything viewable. */
const DOLBY_VISION_WITHOUT_BASE = 5;

/** A file with a picture that FFmpeg can decode. */
export interface Source extends Streams {
  file: LocalFile;
  video: Stream;
  info: VideoInfo & { startMs: number };
}

const sideData = (stream: Stream, key: 'rotation' | 'dv_profile') =>
  stream.side_data_list.find((entry) => entry[key] !== undefined)?.[key];

export const rotationOf = (video: Stream): number | undefined => sideData(video, 'rotation');

function displayedSize(video: Stream) {
  const width = Math.max(1, Math.round((video.width ?? 0) * (video.sample_aspect_ratio || 1)));
  const height = video.height ?? 0;
  const sideways = Math.abs(rotationOf(video) ?? 0) % 180 === 90;
  return sideways ? { width: height, height: width } : { width, height };
}

export interface FrameList {
  /** When each frame shows, in order, in seconds from the start of playback. */
  times: Float64Array;
  endSeconds: number;
}

/** Reads every frame's time from the container, without decoding. */
export async function listFrames(
  runner: FFmpegRunner,
  { file, video, startSeconds }: Pick<Source, 'file' | 'video' | 'startSeconds'>,
  signal?: AbortSignal,
): Promise<FrameList> {
  const text = await ffprobeText(runner, {
    args: [
      ...['-select_streams', String(video.index), '-show_entries', 'packet=pts,dts,duration,flags'],
      ...['-of', 'csv=p=0', ...inputArgs(file)],
    ],
    failure: 'media.errors.damaged',
    signal,
  });
  const times: number[] = [];
  let endSeconds = 0;
  for (const line of text.split('\n')) {
    const [pts, dts, duration, flags] = line.split(',');
    // "D" marks a frame that an edit list trims away. AVI has no presentation times.
    if (!flags || flags.includes('D')) continue;
    const seconds = Number(pts === 'N/A' ? dts : pts) * video.time_base - startSeconds;
    if (Number.isNaN(seconds)) continue;
    times.push(seconds);
    endSeconds = Math.max(endSeconds, seconds + (Number(duration) || 0) * video.time_base);
  }
  return { times: Float64Array.from(times).sort(), endSeconds };
}

export async function sourceOf(
  runner: FFmpegRunner,
  file: LocalFile,
  streams: Streams,
  signal?: AbortSignal,
): Promise<Source> {
  const { video, startSeconds } = streams;
  if (!video) throw new AppError('media.errors.unsupported');
  if (sideData(video, 'dv_profile') === DOLBY_VISION_WITHOUT_BASE) {
    throw new AppError('media.errors.dolbyVisionOnly');
  }
  // A recording that was written as a stream, as browsers do, states no length.
  const durationSeconds =
    streams.durationSeconds || (await listFrames(runner, { file, video, startSeconds }, signal)).endSeconds;
  const info = {
    ...displayedSize(video),
    durationMs: Math.round(durationSeconds * 1000),
    startMs: Math.round(startSeconds * 1000),
    frameRate: [video.avg_frame_rate, video.r_frame_rate].find((rate) => rate > 0 && rate < 1000) ?? 30,
    hasAudio: streams.audio !== undefined,
  };
  if (info.durationMs < 1) throw new AppError('media.errors.unsupported');
  return { ...streams, durationSeconds, file, video, info };
}

/**
 * Opens a file on the playback timeline. Left alone, FFmpeg picks its own zero, which depends on the
 * container and on the streams in use.
 */
export function timelineInputArgs(file: LocalFile, { startSeconds }: Streams, seekSeconds = 0): string[] {
  const seek = ['-seek_timestamp', '1', '-noaccurate_seek', '-ss', secondsArg(startSeconds + seekSeconds)];
  return [
    '-copyts',
    '-itsoffset',
    secondsArg(-startSeconds),
    ...(seekSeconds > 0 ? seek : []),
    ...inputArgs(file),
  ];
}
