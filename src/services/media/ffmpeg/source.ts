import { SOUND_ONLY_FRAME } from '@/captions/framing';
import type { LocalFile } from '@/types/files';
import type { VideoInfo } from '@/types/video';
import { AppError } from '@/utils/errors';
import { inputArgs, secondsArg, seekArgs } from './args';
import { displayedSize } from './orientation';
import { readPackets } from './packets';
import type { FFmpegRunner } from './runner';
import type { Stream, Streams } from './streams';

/** Its picture is in a colour space that only Dolby's own metadata turns into anything viewable. */
const DOLBY_VISION_WITHOUT_BASE = 5;

export interface OpenFile extends Streams {
  file: LocalFile;
}

/** A file with a picture or a sound that FFmpeg can decode. */
export interface Source extends OpenFile {
  info: VideoInfo & { startMs: number };
}

/**
 * Opens a file on the playback timeline. Left alone, FFmpeg picks its own zero, which depends on the
 * container and on the streams in use.
 */
export const timelineInputArgs = (source: OpenFile, seekSeconds = 0): string[] => [
  ...['-copyts', '-itsoffset', secondsArg(-source.startSeconds)],
  ...seekArgs(source, seekSeconds),
  ...inputArgs(source.file),
];

function pictureOf(video: Stream) {
  if (video.side_data_list.some(({ dv_profile }) => dv_profile === DOLBY_VISION_WITHOUT_BASE)) {
    throw new AppError('media.errors.dolbyVisionOnly');
  }
  const frameRate = [video.avg_frame_rate, video.r_frame_rate].find((rate) => rate > 0 && rate < 1000) ?? 30;
  return { ...displayedSize(video), frameRate };
}

export async function sourceOf(runner: FFmpegRunner, open: OpenFile, signal?: AbortSignal): Promise<Source> {
  const { video, sounds, startSeconds } = open;
  if (open.unreadablePicture || !(video ?? sounds[0])) throw new AppError('media.errors.unsupported');
  const picture = video ? pictureOf(video) : { ...SOUND_ONLY_FRAME, soundOnly: true };
  // A recording that was written as a stream, as browsers do, states no length.
  const streams = video ? [video, ...sounds] : sounds;
  const durationSeconds =
    open.durationSeconds || (await readPackets(runner, open, { streams }, signal)).endUs / 1e6;
  const info = {
    ...picture,
    durationMs: Math.round(durationSeconds * 1000),
    startMs: Math.round(startSeconds * 1000),
    hasAudio: sounds.length > 0,
    ...(sounds.length > 1 && { soundTracks: sounds.length }),
  };
  if (info.durationMs < 1) throw new AppError('media.errors.unsupported');
  return { ...open, durationSeconds, info };
}
